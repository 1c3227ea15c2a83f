// Package events tells the subscribers of an account, on every instance, that it changed.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	broadcastInterval = 50 * time.Millisecond
	broadcastTimeout  = time.Second
)

// broadcast is the Redis message between instances.
type broadcast struct {
	InstanceID uuid.UUID   `json:"instanceId"`
	UserIDs    []uuid.UUID `json:"userIds"`
}

// Broker delivers signals without a payload; subscribers read the new state from PostgreSQL.
// Delivery within the instance does not depend on Redis.
type Broker struct {
	client     *redis.Client
	channel    string
	logger     *slog.Logger
	instanceID uuid.UUID

	mutex          sync.Mutex
	subscribers    map[uuid.UUID][]chan struct{}
	pendingUserIDs map[uuid.UUID]struct{}
}

// NewBroker returns a Broker. Run connects it to the other instances.
func NewBroker(client *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		client:         client,
		channel:        namespace + ":events",
		logger:         logger,
		instanceID:     uuid.New(),
		subscribers:    map[uuid.UUID][]chan struct{}{},
		pendingUserIDs: map[uuid.UUID]struct{}{},
	}
}

// Subscribe returns a channel that signals each change of userID. Unread signals merge into one.
func (b *Broker) Subscribe(userID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[userID] = append(b.subscribers[userID], subscriber)

	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.subscribers[userID] = slices.DeleteFunc(b.subscribers[userID],
			func(other chan struct{}) bool { return other == subscriber })
		if len(b.subscribers[userID]) == 0 {
			delete(b.subscribers, userID)
		}
	}
}

// Publish signals the subscribers of userID. It never waits for Redis.
func (b *Broker) Publish(userID uuid.UUID) {
	b.signalSubscribers(userID)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.pendingUserIDs[userID] = struct{}{}
}

// Run exchanges broadcasts with the other instances until ctx is cancelled.
func (b *Broker) Run(ctx context.Context) {
	subscription := b.client.Subscribe(ctx, b.channel)
	defer subscription.Close()
	messages := subscription.Channel()
	ticks := time.Tick(broadcastInterval)

	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case message := <-messages:
			err = b.receiveBroadcast(message.Payload)
		case <-ticks:
			err = b.sendBroadcast(ctx)
		}
		if err != nil && ctx.Err() == nil {
			b.logger.Warn("event broadcast failed", "error", err)
		}
	}
}

func (b *Broker) sendBroadcast(ctx context.Context) error {
	b.mutex.Lock()
	userIDs := slices.Collect(maps.Keys(b.pendingUserIDs))
	clear(b.pendingUserIDs)
	b.mutex.Unlock()
	if len(userIDs) == 0 {
		return nil
	}

	payload, err := json.Marshal(broadcast{InstanceID: b.instanceID, UserIDs: userIDs})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, broadcastTimeout)
	defer cancel()
	return b.client.Publish(ctx, b.channel, payload).Err()
}

func (b *Broker) receiveBroadcast(payload string) error {
	var message broadcast
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		return err
	}
	if message.InstanceID != b.instanceID {
		for _, userID := range message.UserIDs {
			b.signalSubscribers(userID)
		}
	}
	return nil
}

func (b *Broker) signalSubscribers(userID uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscriber := range b.subscribers[userID] {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}

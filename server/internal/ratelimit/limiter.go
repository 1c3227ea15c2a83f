// Package ratelimit counts requests in fixed windows: in Redis, or per instance while it is down.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	redisTimeout = 500 * time.Millisecond
	// After a failure Redis is skipped for this long, so that few requests wait for redisTimeout.
	redisRetryDelay = 5 * time.Second
)

// addScript adds ARGV[1] to a counter whose window is ARGV[2] ms, and returns its count and TTL.
var addScript = redis.NewScript(`
	redis.call("SET", KEYS[1], 0, "NX", "PX", ARGV[2])
	return {redis.call("INCRBY", KEYS[1], ARGV[1]), redis.call("PTTL", KEYS[1])}`)

// Rule allows each subject, such as an email or an IP address, MaxCount requests per Window.
type Rule struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// ExceededError is the error of a request beyond a rule's MaxCount.
type ExceededError struct {
	Rule       Rule
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("rate limit %s allows %d requests per %s", e.Rule.Name, e.Rule.MaxCount, e.Rule.Window)
}

// Limiter enforces rules. Its methods take no context: a client that disconnects must neither
// skip the count nor be mistaken for a Redis failure.
type Limiter struct {
	client    *redis.Client
	namespace string
	secret    []byte
	logger    *slog.Logger

	localCounters  memoryCounters
	redisRetryAtMs atomic.Int64
}

// NewLimiter returns a Limiter. Subjects are hashed with secret, so Redis stores no address.
func NewLimiter(client *redis.Client, namespace, secret string, logger *slog.Logger) *Limiter {
	return &Limiter{
		client:        client,
		namespace:     namespace,
		secret:        []byte(secret),
		logger:        logger,
		localCounters: memoryCounters{counters: map[string]counter{}},
	}
}

// Consume counts one request of subject. The only error is *ExceededError.
func (l *Limiter) Consume(rule Rule, subject string) error {
	if current := l.addToCounter(rule, subject, 1); current.count > rule.MaxCount {
		return &ExceededError{Rule: rule, RetryAfter: time.Until(current.expiresAt)}
	}
	return nil
}

// Refund reverses one Consume. A limit on failures consumes before the attempt and refunds a
// success, so that concurrent attempts cannot exceed it.
func (l *Limiter) Refund(rule Rule, subject string) {
	l.addToCounter(rule, subject, -1)
}

// Reset deletes the counter of subject.
func (l *Limiter) Reset(rule Rule, subject string) {
	key := l.getKey(rule, subject)
	l.localCounters.deleteCounter(key)
	l.tryRedis(func(ctx context.Context) error { return l.client.Del(ctx, key).Err() })
}

func (l *Limiter) addToCounter(rule Rule, subject string, delta int) counter {
	key := l.getKey(rule, subject)
	var reply []int64
	isSuccessful := l.tryRedis(func(ctx context.Context) (err error) {
		reply, err = addScript.Run(ctx, l.client, []string{key}, delta, rule.Window.Milliseconds()).Int64Slice()
		return err
	})
	if !isSuccessful {
		return l.localCounters.addToCounter(key, delta, rule.Window)
	}
	count, ttl := int(reply[0]), time.Duration(reply[1])*time.Millisecond
	return counter{count: count, expiresAt: time.Now().Add(ttl)}
}

func (l *Limiter) tryRedis(runCommand func(context.Context) error) (isSuccessful bool) {
	if time.Now().UnixMilli() < l.redisRetryAtMs.Load() {
		return false
	}
	ctx, cancel := context.WithTimeout(context.Background(), redisTimeout)
	defer cancel()
	if err := runCommand(ctx); err != nil {
		l.redisRetryAtMs.Store(time.Now().Add(redisRetryDelay).UnixMilli())
		l.logger.Warn("Redis failed; rate limits apply per instance", "error", err)
		return false
	}
	return true
}

func (l *Limiter) getKey(rule Rule, subject string) string {
	mac := hmac.New(sha256.New, l.secret)
	fmt.Fprintf(mac, "rate-limit:%s", subject)
	return fmt.Sprintf("%s:rate-limit:%s:%x", l.namespace, rule.Name, mac.Sum(nil))
}

package ratelimit

import (
	"maps"
	"sync"
	"time"
)

const evictionInterval = time.Minute

type counter struct {
	count     int
	expiresAt time.Time
}

// memoryCounters holds this instance's counters while Redis is down.
type memoryCounters struct {
	mutex          sync.Mutex
	counters       map[string]counter
	nextEvictionAt time.Time
}

func (m *memoryCounters) addToCounter(key string, delta int, window time.Duration) counter {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	now := time.Now()
	if now.After(m.nextEvictionAt) {
		maps.DeleteFunc(m.counters, func(_ string, c counter) bool { return now.After(c.expiresAt) })
		m.nextEvictionAt = now.Add(evictionInterval)
	}

	current := m.counters[key]
	if now.After(current.expiresAt) {
		current = counter{expiresAt: now.Add(window)}
	}
	current.count += delta
	m.counters[key] = current
	return current
}

func (m *memoryCounters) deleteCounter(key string) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	delete(m.counters, key)
}

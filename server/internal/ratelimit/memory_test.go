package ratelimit

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestMemoryCounterRestartsAfterWindow(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		memory := memoryCounters{counters: map[string]counter{}}
		memory.addToCounter("key", 5, time.Second)

		time.Sleep(2 * time.Second)

		assert.Equal(t, 1, memory.addToCounter("key", 1, time.Second).count)
	})
}

func TestMemoryEvictsOnlyExpiredCounters(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		memory := memoryCounters{counters: map[string]counter{}}
		memory.addToCounter("expired", 1, time.Second)
		memory.addToCounter("active", 1, time.Hour)

		time.Sleep(2 * evictionInterval)

		assert.Equal(t, 2, memory.addToCounter("active", 1, time.Hour).count)
		assert.NotContains(t, memory.counters, "expired")
	})
}

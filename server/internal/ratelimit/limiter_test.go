package ratelimit

import (
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const subject = "owner@example.com"

var testRule = Rule{Name: "test", MaxCount: 1, Window: time.Hour}

func createLimiter(t *testing.T) (*Limiter, *miniredis.Miniredis) {
	redisServer := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	t.Cleanup(func() { client.Close() })
	return NewLimiter(client, "namespace", "secret", slog.New(slog.DiscardHandler)), redisServer
}

func TestRejectedRequestsDoNotExtendWindow(t *testing.T) {
	limiter, redisServer := createLimiter(t)
	require.NoError(t, limiter.Consume(testRule, subject))
	redisServer.FastForward(testRule.Window / 2)
	require.Error(t, limiter.Consume(testRule, subject))

	redisServer.FastForward(testRule.Window / 2)

	assert.NoError(t, limiter.Consume(testRule, subject))
}

func TestRetryAfterIsRemainderOfWindow(t *testing.T) {
	limiter, redisServer := createLimiter(t)
	require.NoError(t, limiter.Consume(testRule, subject))
	redisServer.FastForward(20 * time.Minute)

	var exceeded *ExceededError
	require.ErrorAs(t, limiter.Consume(testRule, subject), &exceeded)

	assert.Equal(t, 40*time.Minute, exceeded.RetryAfter.Round(time.Minute))
}

func TestRedisKeyDoesNotContainSubject(t *testing.T) {
	limiter, redisServer := createLimiter(t)

	require.NoError(t, limiter.Consume(testRule, subject))

	require.Len(t, redisServer.Keys(), 1)
	assert.NotContains(t, redisServer.Keys()[0], subject)
}

func TestRequestsSkipRedisAfterFailure(t *testing.T) {
	limiter, redisServer := createLimiter(t)
	redisServer.SetError("ERR failure")
	require.NoError(t, limiter.Consume(testRule, subject))
	redisServer.SetError("")
	commandCount := redisServer.CommandCount()

	assert.Error(t, limiter.Consume(testRule, subject))

	assert.Equal(t, commandCount, redisServer.CommandCount())
}

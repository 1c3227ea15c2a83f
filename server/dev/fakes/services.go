// Package fakes replaces the external services for the dev entry, the tests and the benchmarks.
package fakes

import (
	"fmt"
	"net/http/httptest"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"golang.org/x/crypto/bcrypt"

	"midstride/server/internal/config"
)

const (
	bucketName         = "midstride-photos"
	redisClockInterval = time.Second
	// A browser test suite sends all its requests from one address.
	maxRequestCount = 1_000_000
	// Several dev servers and test packages share PostgreSQL's 100 connections.
	maxConnectionCount = 4
)

// Services is an in-process Redis and S3, each on an ephemeral loopback port.
type Services struct {
	redis     *miniredis.Miniredis
	s3Backend *s3mem.Backend
	s3Server  *httptest.Server
	stopped   chan struct{}
}

// StartServices starts Redis and S3, with an empty photo bucket.
func StartServices() (*Services, error) {
	s3Backend := s3mem.New()
	if err := s3Backend.CreateBucket(bucketName); err != nil {
		return nil, fmt.Errorf("create bucket %s: %w", bucketName, err)
	}
	redis, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start miniredis: %w", err)
	}
	services := &Services{
		redis:     redis,
		s3Backend: s3Backend,
		s3Server:  httptest.NewServer(gofakes3.New(s3Backend).Server()),
		stopped:   make(chan struct{}),
	}
	go services.advanceRedisClock()
	return services, nil
}

// Stop closes both servers and discards their contents.
func (s *Services) Stop() {
	close(s.stopped)
	s.s3Server.Close()
	s.redis.Close()
}

// CreateSettings returns development settings that use these services and databaseURL.
func (s *Services) CreateSettings(databaseURL string) config.App {
	return config.App{
		TokenSecret: "midstride-development-token-secret",
		BcryptCost:  bcrypt.MinCost,
		JobInterval: 30 * time.Second,
		Database:    config.Database{URL: databaseURL, MaxConnections: maxConnectionCount, Timeout: 10 * time.Second},
		Redis:       config.Redis{URL: "redis://" + s.redis.Addr(), Namespace: "midstride"},
		S3: config.S3{
			Endpoint:        s.s3Server.URL,
			Region:          "local",
			Bucket:          bucketName,
			AccessKeyID:     "development",
			SecretAccessKey: "development",
		},
		RateLimits: config.RateLimits{
			FailedLoginsPerEmail: maxRequestCount,
			FailedLoginsPerIP:    maxRequestCount,
			RegistrationsPerIP:   maxRequestCount,
			ResetsPerEmail:       maxRequestCount,
			ResetsPerIP:          maxRequestCount,
			EstimatesPerUser:     maxRequestCount,
		},
	}
}

// CountObjects returns the number of objects in the photo bucket.
func (s *Services) CountObjects() (int, error) {
	objects, err := s.s3Backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return 0, fmt.Errorf("list bucket %s: %w", bucketName, err)
	}
	return len(objects.Contents), nil
}

// advanceRedisClock expires keys, which miniredis does only through FastForward.
func (s *Services) advanceRedisClock() {
	ticks := time.Tick(redisClockInterval)
	for {
		select {
		case <-ticks:
			s.redis.FastForward(redisClockInterval)
		case <-s.stopped:
			return
		}
	}
}

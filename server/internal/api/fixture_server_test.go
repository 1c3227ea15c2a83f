package api_test

import (
	"context"
	"crypto/rand"
	"log"
	"log/slog"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"midstride/server/dev/fakes"
	"midstride/server/dev/localdb"
	"midstride/server/internal/app"
	"midstride/server/internal/config"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// databaseURL is this package's database. Tests run sequentially and empty it when they end.
var databaseURL string

func TestMain(m *testing.M) {
	temporaryURL, dropDatabase, err := localdb.CreateTemporary()
	if err != nil {
		log.Fatal(err)
	}
	databaseURL = temporaryURL
	m.Run()
	if err := dropDatabase(); err != nil {
		log.Fatal(err)
	}
}

// testServer is one instance on real PostgreSQL, and on real Redis if REDIS_URL is set.
type testServer struct {
	t        *testing.T
	settings config.App
	adapters app.Adapters
	services *fakes.Services
	mailer   *fakes.Mailer
	redis    *redis.Client
	logPath  string
	instance *app.App
	url      string
}

// startServer returns a running server with the default settings and adapters.
func startServer(t *testing.T) *testServer {
	server := createServer(t)
	server.startInstance()
	return server
}

// createServer returns a server whose settings and adapters may change until startInstance.
func createServer(t *testing.T) *testServer {
	services, err := fakes.StartServices()
	require.NoError(t, err)
	t.Cleanup(services.Stop)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { logFile.Close() })

	mailer := fakes.NewMailer(slog.New(slog.DiscardHandler))
	server := &testServer{
		t:        t,
		settings: services.CreateSettings(databaseURL),
		adapters: app.Adapters{
			Mailer:    mailer,
			Estimator: fakes.Estimator{},
			Logger:    slog.New(slog.NewJSONHandler(logFile, nil)),
		},
		services: services,
		mailer:   mailer,
		logPath:  logFile.Name(),
	}
	server.connectRedis()
	t.Cleanup(func() { server.executeSQL("TRUNCATE records; DELETE FROM users; DELETE FROM photos") })
	return server
}

func (s *testServer) connectRedis() {
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		s.settings.Redis = config.Redis{URL: redisURL, Namespace: "midstride-test-" + rand.Text()}
	}
	options, err := redis.ParseURL(s.settings.Redis.URL)
	require.NoError(s.t, err)
	s.redis = redis.NewClient(options)
	s.t.Cleanup(func() {
		defer s.redis.Close()
		for _, key := range s.listRedisKeys("") {
			require.NoError(s.t, s.redis.Del(context.Background(), key).Err())
		}
		require.NoError(s.t, s.redis.SRem(context.Background(), "asynq:queues", s.settings.Redis.Namespace).Err())
	})
}

func (s *testServer) startInstance() {
	instance, err := app.Start(s.t.Context(), s.settings, s.adapters)
	require.NoError(s.t, err)
	s.t.Cleanup(instance.Stop)
	httpServer := httptest.NewServer(instance.Handler)
	s.t.Cleanup(httpServer.Close)
	s.instance, s.url = instance, httpServer.URL
}

// startSecondInstance returns another instance on the same PostgreSQL, Redis and S3.
func (s *testServer) startSecondInstance() *testServer {
	second := *s
	second.startInstance()
	return &second
}

func (s *testServer) executeSQL(statement string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, localdb.ExecuteSQL(databaseURL, statement, arguments...))
}

// countRows counts the rows of source, a table name with an optional WHERE clause.
func (s *testServer) countRows(source string, arguments ...any) (rowCount int) {
	s.t.Helper()
	ctx := s.t.Context()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(s.t, err)
	defer connection.Close(ctx)
	require.NoError(s.t, connection.QueryRow(ctx, "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}

func (s *testServer) countObjects() int {
	objectCount, err := s.services.CountObjects()
	require.NoError(s.t, err)
	return objectCount
}

// listRedisKeys returns the keys of this server's namespace that contain substring.
func (s *testServer) listRedisKeys(substring string) []string {
	keys, err := s.redis.Keys(context.Background(), "*"+s.settings.Redis.Namespace+"*"+substring+"*").Result()
	require.NoError(s.t, err)
	return keys
}

func (s *testServer) readLog() string {
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

func waitUntil(t *testing.T, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "condition is false after waitTimeout=%s", waitTimeout)
	}
}

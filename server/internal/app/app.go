// Package app assembles the server from its packages, for the release and dev entries alike.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"

	"github.com/redis/go-redis/v9"

	"midstride/server/internal/api"
	"midstride/server/internal/auth"
	"midstride/server/internal/config"
	"midstride/server/internal/database"
	"midstride/server/internal/estimate"
	"midstride/server/internal/events"
	"midstride/server/internal/jobs"
	"midstride/server/internal/mail"
	"midstride/server/internal/photos"
	"midstride/server/internal/ratelimit"
	"midstride/server/internal/records"
)

// Adapters holds the services that differ between entry points.
type Adapters struct {
	Mailer    mail.Mailer
	Estimator estimate.Estimator
	Logger    *slog.Logger
}

// App is one running instance, without its listener.
type App struct {
	Handler  http.Handler
	Auth     *auth.Service
	Jobs     *jobs.Runner
	cleanups []func()
}

// Start migrates the database and starts the background work. Only PostgreSQL has to be reachable.
func Start(ctx context.Context, settings config.App, adapters Adapters) (*App, error) {
	app := &App{}
	if err := app.startServices(ctx, settings, adapters); err != nil {
		app.Stop()
		return nil, err
	}
	return app, nil
}

// Stop closes the WebSockets, the background work and the connections, in that order.
func (a *App) Stop() {
	for _, cleanup := range slices.Backward(a.cleanups) {
		cleanup()
	}
	a.cleanups = nil
}

func (a *App) startServices(ctx context.Context, settings config.App, adapters Adapters) error {
	logger, namespace := adapters.Logger, settings.Redis.Namespace

	db, pool, err := database.Open(ctx, settings.Database)
	if err != nil {
		return err
	}
	a.addCleanup(func() { pool.Close() })

	redisClient, err := a.openRedis(settings.Redis.URL)
	if err != nil {
		return err
	}
	a.Auth, err = auth.NewService(db, adapters.Mailer, settings.TokenSecret, settings.BcryptCost)
	if err != nil {
		return err
	}
	photoStore := photos.NewStore(db, settings.S3)

	everyInterval := "@every " + settings.JobInterval.String()
	a.Jobs, err = jobs.StartRunner(redisClient, namespace, []jobs.Job{
		{Name: jobs.SendResetCodes, CronSpec: everyInterval, Run: a.Auth.SendResetCodes},
		{Name: jobs.DeleteDetachedPhotos, CronSpec: everyInterval, Run: photoStore.DeleteDetachedPhotos},
		{Name: jobs.DetachUnreferencedPhotos, CronSpec: "@hourly", Run: photoStore.DetachUnreferencedPhotos},
		{Name: jobs.DeleteExpiredSessions, CronSpec: "@daily", Run: a.Auth.DeleteExpiredSessions},
	}, logger)
	if err != nil {
		return err
	}
	a.addCleanup(a.Jobs.Stop)

	server, err := api.NewServer(settings, api.Dependencies{
		DB:        db,
		Auth:      a.Auth,
		Records:   records.NewStore(db),
		Photos:    photoStore,
		Estimator: adapters.Estimator,
		Events:    a.startBroker(redisClient, namespace, logger),
		Jobs:      a.Jobs,
		Limiter:   ratelimit.NewLimiter(redisClient, namespace, settings.TokenSecret, logger),
		Logger:    logger,
	})
	if err != nil {
		return err
	}
	a.addCleanup(server.CloseSockets)
	a.Handler = server
	return nil
}

func (a *App) openRedis(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// Without this option, reads and writes ignore context deadlines.
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	a.addCleanup(func() { client.Close() })
	return client, nil
}

func (a *App) startBroker(client *redis.Client, namespace string, logger *slog.Logger) *events.Broker {
	broker := events.NewBroker(client, namespace, logger)
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { broker.Run(ctx) })
	a.addCleanup(func() {
		cancel()
		group.Wait()
	})
	return broker
}

func (a *App) addCleanup(cleanup func()) {
	a.cleanups = append(a.cleanups, cleanup)
}

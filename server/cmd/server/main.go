// Command server is the release entry of the Midstride API. docs/deployment.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"midstride/server/internal/app"
	"midstride/server/internal/config"
	"midstride/server/internal/estimate"
	"midstride/server/internal/mail"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := runServer(ctx, env.ToMap(os.Environ()), logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	instance, err := app.Start(ctx, settings.App, app.Adapters{
		Mailer:    mailer,
		Estimator: estimate.New(settings.Estimator),
		Logger:    logger,
	})
	if err != nil {
		return err
	}
	defer instance.Stop()

	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT=%d: %w", settings.Port, err)
	}
	logger.Info("listening", "port", settings.Port)
	return app.Serve(ctx, listener, instance.Handler)
}

// redisLogger sends go-redis's own messages to slog.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}

// Command dev runs the API for development. It needs only PostgreSQL: Redis, S3, mail and the
// estimator are fakes in this process.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"midstride/server/dev/fakes"
	"midstride/server/dev/localdb"
	"midstride/server/internal/app"
	"midstride/server/internal/auth"
)

const (
	defaultPort  = "8080"
	testEmail    = "demo@midstride.test"
	testPassword = "midstride-demo"
)

func main() {
	isTemporary := flag.Bool("temporary-database", false, "use a new database and drop it on exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A parent that exits first closes the output pipes; a write must not prevent the cleanup.
	signal.Ignore(syscall.SIGPIPE)

	run := runOnPersistentDatabase
	if *isTemporary {
		run = runOnTemporaryDatabase
	}
	if err := run(ctx); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runOnPersistentDatabase(ctx context.Context) error {
	databaseURL, err := localdb.CreateIfMissing()
	if err != nil {
		return err
	}
	return runServer(ctx, databaseURL)
}

func runOnTemporaryDatabase(ctx context.Context) error {
	databaseURL, dropDatabase, err := localdb.CreateTemporary()
	if err != nil {
		return err
	}
	err = runServer(ctx, databaseURL)
	return errors.Join(err, dropDatabase())
}

func runServer(ctx context.Context, databaseURL string) error {
	services, err := fakes.StartServices()
	if err != nil {
		return err
	}
	defer services.Stop()

	store, mailer := newSwitchStore(), fakes.NewMailer(slog.Default())
	instance, err := app.Start(ctx, services.CreateSettings(databaseURL), app.Adapters{
		Mailer:    mailer,
		Estimator: store,
		// A line for each request would scroll Expo's output out of the shared terminal.
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	defer instance.Stop()

	_, err = instance.Auth.Register(ctx, testEmail, testPassword)
	if err != nil && !errors.Is(err, auth.ErrEmailTaken) {
		return fmt.Errorf("register test login: %w", err)
	}

	port := cmp.Or(os.Getenv("PORT"), defaultPort)
	listener, err := net.Listen("tcp", ":"+port)
	if err != nil {
		return fmt.Errorf("listen on PORT=%s: %w", port, err)
	}
	fmt.Printf("Midstride API listening on http://localhost:%d\n", listener.Addr().(*net.TCPAddr).Port)
	fmt.Printf("Test login: %s / %s\n", testEmail, testPassword)
	return app.Serve(ctx, listener, newRouter(instance.Handler, store, mailer))
}

// Package database opens and migrates PostgreSQL, and classifies its errors.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"midstride/server/internal/config"
	"midstride/server/migrations"
)

const (
	maxIdleTime             = time.Minute
	migrationLockRetrySec   = 1
	migrationLockRetryCount = 300
)

// Open connects and applies pending migrations. The caller closes the returned pool.
func Open(ctx context.Context, settings config.Database) (*gorm.DB, *sql.DB, error) {
	db, err := gorm.Open(postgres.Open(settings.URL), &gorm.Config{
		// GORM's logger prints query parameters, which hold emails and health values.
		Logger:                    logger.Discard,
		TranslateError:            true,
		SkipDefaultTransaction:    true,
		DisableAutomaticPing:      true,
		DefaultContextTimeout:     settings.Timeout,
		DefaultTransactionTimeout: settings.Timeout,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	if err := CheckConnection(ctx, db); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	return db, pool, nil
}

// applyMigrations holds an advisory lock, so that instances may start concurrently.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockTimeout(migrationLockRetrySec, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(
		goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// CheckConnection returns an error unless PostgreSQL answers within the statement timeout.
func CheckConnection(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// IsUnavailable reports whether err is an outage, overload or timeout, and so worth a retry.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return pgerrcode.IsConnectionException(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) ||
			pgerrcode.IsOperatorIntervention(serverError.Code) ||
			pgerrcode.IsTransactionRollback(serverError.Code) ||
			serverError.Code == pgerrcode.ReadOnlySQLTransaction
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, sql.ErrTxDone) ||
		errors.Is(err, pgconn.ErrConnClosed)
}

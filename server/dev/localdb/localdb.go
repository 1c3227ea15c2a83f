// Package localdb creates databases for the dev entry, the tests and the benchmarks.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL          = "postgres://localhost:5432/midstride_dev?sslmode=disable"
	maintenanceDatabase = "postgres"
	connectTimeout      = 10 * time.Second
)

// CreateIfMissing returns DATABASE_URL or its default, after creating that database if needed.
func CreateIfMissing() (databaseURL string, err error) {
	baseURL, err := getBaseURL()
	if err != nil {
		return "", err
	}
	err = ExecuteSQL(baseURL.String(), "SELECT 1")
	if hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		err = createDatabase(baseURL, strings.TrimPrefix(baseURL.Path, "/"))
	}
	// Another dev server may have created it concurrently.
	if err != nil && !hasErrorCode(err, pgerrcode.DuplicateDatabase, pgerrcode.UniqueViolation) {
		return "", err
	}
	return baseURL.String(), nil
}

// CreateTemporary creates a uniquely named database on the server of DATABASE_URL.
func CreateTemporary() (databaseURL string, dropDatabase func() error, err error) {
	baseURL, err := getBaseURL()
	if err != nil {
		return "", nil, err
	}
	name := "midstride_temporary_" + strings.ToLower(rand.Text())
	if err := createDatabase(baseURL, name); err != nil {
		return "", nil, err
	}
	return replaceDatabase(baseURL, name), func() error {
		return ExecuteSQL(replaceDatabase(baseURL, maintenanceDatabase), "DROP DATABASE "+name+" WITH (FORCE)")
	}, nil
}

// ExecuteSQL runs statement on a connection of its own.
func ExecuteSQL(databaseURL, statement string, arguments ...any) error {
	ctx := context.Background()
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, databaseURL)
	if err != nil {
		return connectionError{err}
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement, arguments...)
	return err
}

// connectionError prints on one line; pgx prints a line for each address that it tried.
type connectionError struct {
	cause error
}

func (e connectionError) Error() string {
	return "cannot connect to PostgreSQL; start it or set DATABASE_URL: " +
		strings.Join(strings.Fields(e.cause.Error()), " ")
}

func (e connectionError) Unwrap() error { return e.cause }

func getBaseURL() (url.URL, error) {
	baseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || baseURL.Scheme == "" {
		return url.URL{}, fmt.Errorf("DATABASE_URL must be a URL such as %s", defaultURL)
	}
	return *baseURL, nil
}

func createDatabase(baseURL url.URL, name string) error {
	statement := "CREATE DATABASE " + pgx.Identifier{name}.Sanitize()
	err := ExecuteSQL(replaceDatabase(baseURL, maintenanceDatabase), statement)
	if hasErrorCode(err, pgerrcode.InsufficientPrivilege) {
		return fmt.Errorf("the role of DATABASE_URL needs CREATEDB: %w", err)
	}
	return err
}

func replaceDatabase(baseURL url.URL, name string) string {
	baseURL.Path = "/" + name
	return baseURL.String()
}

func hasErrorCode(err error, codes ...string) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && slices.Contains(codes, serverError.Code)
}

package database

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/dev/localdb"
	"midstride/server/internal/config"
	"midstride/server/migrations"
)

func TestConcurrentInstancesApplyEachMigrationOnce(t *testing.T) {
	databaseURL, dropDatabase, err := localdb.CreateTemporary()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	migrationFiles, err := migrations.Files.ReadDir(".")
	require.NoError(t, err)

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() {
			db, pool, err := Open(t.Context(), config.Database{URL: databaseURL, MaxConnections: 2, Timeout: time.Minute})
			if !assert.NoError(t, err) {
				return
			}
			defer pool.Close()

			var appliedCount int64
			assert.NoError(t, db.Table("goose_db_version").Where("version_id > 0").Count(&appliedCount).Error)
			assert.EqualValues(t, len(migrationFiles), appliedCount)
		})
	}
	group.Wait()
}

func TestIsUnavailableSeparatesOutagesFromDefects(t *testing.T) {
	for code, expected := range map[string]bool{
		pgerrcode.AdminShutdown:          true,
		pgerrcode.TooManyConnections:     true,
		pgerrcode.DiskFull:               true,
		pgerrcode.ReadOnlySQLTransaction: true,
		pgerrcode.SyntaxError:            false,
		pgerrcode.UniqueViolation:        false,
	} {
		err := fmt.Errorf("query: %w", &pgconn.PgError{Code: code})

		assert.Equal(t, expected, IsUnavailable(err), "code = %s", code)
	}
}

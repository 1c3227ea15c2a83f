package localdb

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreateIfMissingRecreatesDroppedDatabase(t *testing.T) {
	databaseURL, dropDatabase, err := CreateTemporary()
	require.NoError(t, err)
	require.NoError(t, dropDatabase())
	require.Error(t, ExecuteSQL(databaseURL, "SELECT 1"))
	t.Setenv("DATABASE_URL", databaseURL)

	_, err = CreateIfMissing()

	require.NoError(t, err)
	assert.NoError(t, ExecuteSQL(databaseURL, "SELECT 1"))
	assert.NoError(t, dropDatabase())
}

func TestUnreachableDatabaseIsOneLineNamingVariable(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			connection.Close()
		}
	}()
	t.Setenv("DATABASE_URL", "postgres://"+listener.Addr().String()+"/midstride")

	_, err = CreateIfMissing()

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

// Package postgrestest gives each test its own database on a real PostgreSQL server.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/postgres"
)

const defaultServerURL = "postgres:///postgres"

// NewStore returns a Store on a new, migrated database that is dropped when the test ends.
func NewStore(tb testing.TB) *postgres.Store {
	tb.Helper()
	return OpenStore(tb, CreateDatabase(tb))
}

// OpenStore returns a Store on databaseURL that is closed when the test ends.
func OpenStore(tb testing.TB, databaseURL string) *postgres.Store {
	tb.Helper()
	store, err := postgres.Open(tb.Context(), databaseURL)
	require.NoError(tb, err)
	tb.Cleanup(store.Close)
	return store
}

// CreateDatabase returns the URL of a new, migrated database that is dropped when the test ends.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL := CreateEmptyDatabase(tb)
	store := OpenStore(tb, databaseURL)
	defer store.Close()
	require.NoError(tb, store.Migrate())
	return databaseURL
}

// CreateEmptyDatabase is CreateDatabase without the schema. The server is the one in TEST_DATABASE_URL,
// or else the local one. The test fails when the server does not answer.
func CreateEmptyDatabase(tb testing.TB) string {
	tb.Helper()
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL)
	databaseURL, err := url.Parse(serverURL)
	require.NoError(tb, err, "TEST_DATABASE_URL must be a postgres:// URL")

	name := "groundtrack_test_" + strings.ToLower(rand.Text())
	ExecuteStatement(tb, serverURL, "CREATE DATABASE "+name)
	tb.Cleanup(func() { ExecuteStatement(tb, serverURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// ExecuteStatement runs the SQL statement on a connection of its own to databaseURL.
func ExecuteStatement(tb testing.TB, databaseURL, statement string) {
	tb.Helper()
	// The test's own context is canceled before its cleanup functions run.
	ctx := context.WithoutCancel(tb.Context())
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(tb, err, "start PostgreSQL, or set TEST_DATABASE_URL to a role that may create databases")
	_, err = connection.Exec(ctx, statement)
	require.NoError(tb, connection.Close(ctx))
	require.NoError(tb, err, statement)
}

package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/postgres/postgrestest"
)

func TestRepeatedMigrationKeepsRecords(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	publishRecords(t, store, buildPublication())

	require.NoError(t, store.Migrate())

	assert.Equal(t, 2, loadRevision(t, store))
}

func TestMissingSchemaErrorNamesTheRemedy(t *testing.T) {
	t.Parallel()
	store := postgrestest.OpenStore(t, postgrestest.CreateEmptyDatabase(t))

	_, err := store.LoadLatestRevision(t.Context())

	assert.ErrorContains(t, err, `run "groundtrack migrate"`)
}

package postgres_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/postgres"
	"groundtrack/server/internal/postgres/postgrestest"
)

var (
	occurredAt = time.Date(2024, time.January, 15, 13, 5, 0, 0, time.UTC)
	now        = occurredAt.Add(24 * time.Hour)
)

func importEvents(t *testing.T, store *postgres.Store, events ...event.Event) event.ImportCounts {
	t.Helper()
	counts, err := store.ApplyImport(t.Context(), event.ImportBatch{Origin: event.OriginWikipedia, Events: events})
	require.NoError(t, err)
	return counts
}

func saveState(t *testing.T, store *postgres.Store, origin event.Origin, state map[string]json.RawMessage) {
	t.Helper()
	_, err := store.ApplyImport(t.Context(), event.ImportBatch{Origin: origin, State: state})
	require.NoError(t, err)
}

func TestRepeatedImportCreatesNoRevision(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	imported := eventtest.BuildEvent("wp-1", occurredAt)
	importEvents(t, store, imported)
	imported.UpdatedAt = now

	actual := importEvents(t, store, imported)

	assert.Equal(t, event.ImportCounts{Unchanged: 1}, actual)
	assert.Equal(t, 1, loadRevision(t, store))
}

func TestImportIsReplacedByEarlierEditorRecord(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	edited := eventtest.BuildEvent("editor-1", occurredAt)
	imported := eventtest.BuildEvent("wp-1", occurredAt)
	imported.Sources = edited.Sources
	publishRecords(t, store, event.Publication{Events: []event.Event{edited}})

	importEvents(t, store, imported)

	actual, err := store.LoadRecord(t.Context(), "wp-1")
	require.NoError(t, err)
	assert.Equal(t, "editor-1", actual.ReplacedBy)
}

func TestFailedImportStoresNothing(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)

	_, err := store.ApplyImport(t.Context(), event.ImportBatch{
		Origin: event.OriginWikipedia,
		Events: []event.Event{eventtest.BuildEvent("wp-1", occurredAt)},
		State:  map[string]json.RawMessage{"page": json.RawMessage(`{malformed`)},
	})

	require.Error(t, err)
	_, err = store.LoadRecord(t.Context(), "wp-1")
	assert.ErrorIs(t, err, event.ErrNotFound)
}

func TestImportStateIsMergedByKey(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	saveState(t, store, event.OriginEODI, map[string]json.RawMessage{"kept": []byte(`1`), "updated": []byte(`2`)})
	saveState(t, store, event.OriginEODI, map[string]json.RawMessage{"updated": []byte(`{"b":1,"a":2}`)})

	actual, err := store.LoadImportState(t.Context(), event.OriginEODI)

	require.NoError(t, err)
	assert.Equal(t, map[string]json.RawMessage{"kept": []byte(`1`), "updated": []byte(`{"b":1,"a":2}`)}, actual)
}

func TestImportStateIsSeparatePerOrigin(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	saveState(t, store, event.OriginEODI, map[string]json.RawMessage{"etag": []byte(`1`)})

	actual, err := store.LoadImportState(t.Context(), event.OriginWikipedia)

	require.NoError(t, err)
	assert.Equal(t, map[string]json.RawMessage{}, actual)
}

func TestImportLockExcludesSecondHolder(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	release, _, err := store.TryLockImport(t.Context())
	require.NoError(t, err)
	defer release()

	_, acquired, err := store.TryLockImport(t.Context())

	require.NoError(t, err)
	assert.False(t, acquired)
}

func TestImportLockIsFreeAfterRelease(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	release, _, err := store.TryLockImport(t.Context())
	require.NoError(t, err)
	release()

	release, acquired, err := store.TryLockImport(t.Context())

	require.NoError(t, err)
	require.True(t, acquired)
	release()
}

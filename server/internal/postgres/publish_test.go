package postgres_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/postgres"
	"groundtrack/server/internal/postgres/postgrestest"
)

func buildPublication() event.Publication {
	return event.Publication{
		Events:  []event.Event{eventtest.BuildEvent("rs-1", occurredAt)},
		Straits: []event.Strait{eventtest.BuildStrait(event.StraitClosed, occurredAt)},
	}
}

func publishRecords(t *testing.T, store *postgres.Store, publication event.Publication) []event.Change {
	t.Helper()
	changes, err := store.Publish(t.Context(), publication, now)
	require.NoError(t, err)
	return changes
}

func loadRevision(t *testing.T, store *postgres.Store) int {
	t.Helper()
	revision, err := store.LoadLatestRevision(t.Context())
	require.NoError(t, err)
	return int(revision)
}

func TestRepeatedPublicationCreatesNoRevision(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	publishRecords(t, store, buildPublication())
	expected := loadRevision(t, store)

	publishRecords(t, store, buildPublication())

	assert.Equal(t, expected, loadRevision(t, store))
}

func TestPreviewReportsWhatPublishThenDoes(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)

	actual, err := store.PreviewPublication(t.Context(), buildPublication(), now)

	require.NoError(t, err)
	assert.Equal(t, publishRecords(t, store, buildPublication()), actual)
}

func TestFailedPublicationStoresNothing(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	publication := buildPublication()
	publication.Straits[0].Note = "PostgreSQL rejects \x00"

	_, err := store.Publish(t.Context(), publication, now)

	require.Error(t, err)
	assert.Zero(t, loadRevision(t, store))
}

func TestEveryRevisionIsKept(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	store := postgrestest.OpenStore(t, databaseURL)
	publication := buildPublication()
	publishRecords(t, store, publication)
	publication.Events[0].Severity = 4
	publishRecords(t, store, publication)
	require.NoError(t, store.Retract(t.Context(), "rs-1", "Withdrawn.", now))

	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	var actual []string
	require.NoError(t, connection.QueryRow(t.Context(), `
		SELECT array_agg(concat(record ->> 'status', ' ', record -> 'body' -> 'severity') ORDER BY number)
		FROM revisions WHERE record_id = 'rs-1'`).Scan(&actual))

	assert.Equal(t, []string{"published 3", "published 4", "retracted 4"}, actual)
}

func TestRetractRejectsUnknownID(t *testing.T) {
	t.Parallel()

	err := postgrestest.NewStore(t).Retract(t.Context(), "missing", "Withdrawn.", now)

	assert.ErrorIs(t, err, event.ErrNotFound)
}

func TestRetractRejectsStraitWithoutStatus(t *testing.T) {
	t.Parallel()

	err := postgrestest.NewStore(t).Retract(t.Context(), "suez", "Withdrawn.", now)

	assert.EqualError(t, err, "retract suez: no status has been published for this strait")
}

func TestRetractedStraitIsUnknown(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	publishRecords(t, store, buildPublication())

	require.NoError(t, store.Retract(t.Context(), "suez", "Withdrawn.", now))

	straits, err := store.LoadStraits(t.Context())
	require.NoError(t, err)
	expected := event.Strait{ID: "suez", Name: "Suez Canal", Status: event.StraitUnknown, ChangedAt: now, Note: "Withdrawn."}
	assert.Contains(t, straits.ListCurrent(), expected)
}

func TestIdenticalStraitStaysRetracted(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	publishRecords(t, store, buildPublication())
	require.NoError(t, store.Retract(t.Context(), "suez", "Withdrawn.", now))

	actual := publishRecords(t, store, buildPublication())

	assert.Contains(t, actual, event.Change{ID: "suez", Outcome: event.OutcomeStillRetracted})
}

func TestNewStatusReinstatesRetractedStrait(t *testing.T) {
	t.Parallel()
	store := postgrestest.NewStore(t)
	publishRecords(t, store, buildPublication())
	require.NoError(t, store.Retract(t.Context(), "suez", "Withdrawn.", now))
	expected := eventtest.BuildStrait(event.StraitOpen, now)

	publishRecords(t, store, event.Publication{Straits: []event.Strait{expected}})

	straits, err := store.LoadStraits(t.Context())
	require.NoError(t, err)
	assert.Contains(t, straits.ListCurrent(), expected)
}

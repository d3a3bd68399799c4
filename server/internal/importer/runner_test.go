package importer_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/importer/importertest"
	"groundtrack/server/internal/postgres/postgrestest"
)

var now = time.Date(2024, time.March, 10, 15, 30, 0, 0, time.UTC)

type fakeSource func(ctx context.Context, job *importer.Job) error

func (fakeSource) Origin() event.Origin {
	return event.OriginWikipedia
}

func (f fakeSource) Import(ctx context.Context, job *importer.Job) error {
	return f(ctx, job)
}

func createCommittingSource(events ...event.Event) fakeSource {
	return func(ctx context.Context, job *importer.Job) error {
		return job.CommitBatch(ctx, importer.Batch{Events: events})
	}
}

func createRunner(store importer.Store, sources ...importer.Source) *importer.Runner {
	return &importer.Runner{Store: store, Sources: sources, BuildID: "build-1", Now: time.Now, Logger: slog.New(slog.DiscardHandler)}
}

func TestFailedSourceDoesNotStopOthers(t *testing.T) {
	t.Parallel()
	failing := fakeSource(func(context.Context, *importer.Job) error { return errors.New("unreachable") })
	runner := createRunner(postgrestest.NewStore(t), failing, createCommittingSource(eventtest.BuildEvent("a", now)))

	actual, err := runner.Run(t.Context(), importer.AllDays)

	require.NoError(t, err)
	require.EqualError(t, actual[0].Err, "unreachable")
	assert.Equal(t, 1, actual[1].Added)
}

func TestPanicInSourceBecomesItsError(t *testing.T) {
	t.Parallel()
	source := fakeSource(func(context.Context, *importer.Job) error { panic("index out of range") })

	actual := importertest.NewFixture(t, source, now).RunImport(importer.AllDays)

	assert.ErrorContains(t, actual.Err, "panic: index out of range")
}

func TestSecondReplicaDoesNotImportConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	secondReplica := createRunner(postgrestest.OpenStore(t, databaseURL), createCommittingSource())
	firstReplica := createRunner(postgrestest.OpenStore(t, databaseURL), fakeSource(func(ctx context.Context, _ *importer.Job) error {
		_, err := secondReplica.Run(ctx, importer.AllDays)
		return err
	}))

	actual, err := firstReplica.Run(t.Context(), importer.AllDays)

	require.NoError(t, err)
	assert.ErrorIs(t, actual[0].Err, importer.ErrAlreadyRunning)
}

func TestInvalidEventIsSkippedWithoutItsBatch(t *testing.T) {
	t.Parallel()
	invalid := eventtest.BuildEvent("invalid", now)
	invalid.Sources[0].URL = "javascript:alert(1)"
	fixture := importertest.NewFixture(t, createCommittingSource(invalid, eventtest.BuildEvent("valid", now)), now)

	actual := fixture.ImportAll()

	assert.Equal(t, map[string]int{"failed validation": 1}, actual.SkippedCounts)
	assert.Equal(t, "valid", fixture.LoadOnlyEvent().ID)
}

func TestDayCountSetsFirstDay(t *testing.T) {
	t.Parallel()
	var actual string
	fixture := importertest.NewFixture(t, fakeSource(func(_ context.Context, job *importer.Job) error {
		actual = job.FirstDay.Format(time.RFC3339)
		return nil
	}), now)

	for dayCount, expected := range map[int]string{
		7:                "2024-03-03T00:00:00Z",
		1_000_000:        "2024-01-01T00:00:00Z",
		importer.AllDays: "2024-01-01T00:00:00Z",
	} {
		fixture.RunImport(dayCount)

		assert.Equal(t, expected, actual, "dayCount %d", dayCount)
	}
}

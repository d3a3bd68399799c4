// Package importertest runs import sources against a real database, on a clock that the test controls.
package importertest

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/postgres"
	"groundtrack/server/internal/postgres/postgrestest"
)

// Fixture is one source with its own empty database.
type Fixture struct {
	Store *postgres.Store
	// Now is the time at which the next import starts.
	Now time.Time
	// BuildID is the build that runs the next import.
	BuildID string

	tb     testing.TB
	source importer.Source
}

// NewFixture creates a Fixture whose database is dropped when the test ends.
func NewFixture(tb testing.TB, source importer.Source, now time.Time) *Fixture {
	tb.Helper()
	return &Fixture{Store: postgrestest.NewStore(tb), Now: now, BuildID: "build-1", tb: tb, source: source}
}

// CreateRunner returns a Runner for the fixture's source, database and clock.
func (f *Fixture) CreateRunner() *importer.Runner {
	return &importer.Runner{
		Store:   f.Store,
		Sources: []importer.Source{f.source},
		BuildID: f.BuildID,
		Now:     func() time.Time { return f.Now },
		Logger:  slog.New(slog.NewTextHandler(f.tb.Output(), nil)),
	}
}

// RunImport imports the last dayCount days and returns the source's result, which may hold an error.
func (f *Fixture) RunImport(dayCount int) importer.Result {
	f.tb.Helper()
	results, err := f.CreateRunner().Run(f.tb.Context(), dayCount)
	require.NoError(f.tb, err)
	return results[0]
}

// ImportAll imports the whole archive, and fails the test if the source fails.
func (f *Fixture) ImportAll() importer.Result {
	f.tb.Helper()
	result := f.RunImport(importer.AllDays)
	require.NoError(f.tb, result.Err)
	return result
}

// ImportAfter advances the clock by delay and calls ImportAll.
func (f *Fixture) ImportAfter(delay time.Duration) importer.Result {
	f.tb.Helper()
	f.Now = f.Now.Add(delay)
	return f.ImportAll()
}

// LoadEvents returns the published events, oldest first.
func (f *Fixture) LoadEvents() []event.Event {
	f.tb.Helper()
	listings, err := f.Store.ListEvents(f.tb.Context(), postgres.EventFilter{})
	require.NoError(f.tb, err)
	var events []event.Event
	for _, listing := range listings {
		record, err := f.Store.LoadRecord(f.tb.Context(), listing.ID)
		require.NoError(f.tb, err)
		if record.Status == event.StatusPublished {
			events = append(events, record.Event)
		}
	}
	return events
}

// LoadOnlyEvent returns the published event, and fails the test unless there is exactly one.
func (f *Fixture) LoadOnlyEvent() event.Event {
	f.tb.Helper()
	events := f.LoadEvents()
	require.Len(f.tb, events, 1)
	return events[0]
}

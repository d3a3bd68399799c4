package snapshot_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/payload"
	"groundtrack/server/internal/postgres"
	"groundtrack/server/internal/postgres/postgrestest"
	"groundtrack/server/internal/snapshot"
)

var archivedAt = time.Date(2024, time.January, 15, 13, 5, 0, 0, time.UTC)

// fixture is a Refresher on its own database, with a clock that the test sets.
type fixture struct {
	t           *testing.T
	databaseURL string
	store       *postgres.Store
	refresher   *snapshot.Refresher
	now         time.Time
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, databaseURL: postgrestest.CreateDatabase(t), now: time.Date(2026, time.March, 10, 12, 0, 0, 0, time.UTC)}
	f.store = postgrestest.OpenStore(t, f.databaseURL)
	f.refresher = f.newRefresher()
	return f
}

func (f *fixture) newRefresher() *snapshot.Refresher {
	return snapshot.NewRefresher(f.store, func() time.Time { return f.now })
}

func (f *fixture) refreshSnapshot() *snapshot.Snapshot {
	f.t.Helper()
	require.NoError(f.t, f.refresher.Refresh(f.t.Context()))
	return f.refresher.GetCurrent()
}

func (f *fixture) publishEvents(events ...event.Event) *snapshot.Snapshot {
	f.t.Helper()
	_, err := f.store.Publish(f.t.Context(), event.Publication{Events: events}, f.now)
	require.NoError(f.t, err)
	return f.refreshSnapshot()
}

func (f *fixture) retractEvent(id string) *snapshot.Snapshot {
	f.t.Helper()
	require.NoError(f.t, f.store.Retract(f.t.Context(), id, "Withdrawn.", f.now))
	return f.refreshSnapshot()
}

func (f *fixture) applyImport(batch event.ImportBatch) *snapshot.Snapshot {
	f.t.Helper()
	batch.Origin = event.OriginWikipedia
	_, err := f.store.ApplyImport(f.t.Context(), batch)
	require.NoError(f.t, err)
	return f.refreshSnapshot()
}

type feedBody struct {
	Events  []event.Event
	Fronts  []event.Front
	Straits []event.Strait
}

func decodePayload[T any](t *testing.T, body payload.Payload) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal(body.Content, &value))
	return value
}

func listIDs(events []event.Event) []string {
	var ids []string
	for _, e := range events {
		ids = append(ids, e.ID)
	}
	return ids
}

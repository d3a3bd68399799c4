package httpapi_test

import (
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/httpapi"
	"groundtrack/server/internal/postgres/postgrestest"
	"groundtrack/server/internal/snapshot"
	"groundtrack/server/internal/website"
)

var (
	occurredAt = time.Date(2024, time.January, 15, 13, 5, 0, 0, time.UTC)
	// now keeps an event of occurredAt in the feed, and is late enough to set staleSince.
	now = occurredAt.Add(50 * time.Hour)
)

// loadSnapshot returns the snapshot of a database with events, the retracted event "retracted" and a strait status.
func loadSnapshot(t *testing.T, events ...event.Event) *snapshot.Snapshot {
	t.Helper()
	store := postgrestest.NewStore(t)
	_, err := store.Publish(t.Context(), event.Publication{
		Events:  append(events, eventtest.BuildEvent("retracted", occurredAt)),
		Straits: []event.Strait{eventtest.BuildStrait(event.StraitRestricted, occurredAt)},
	}, now)
	require.NoError(t, err)
	require.NoError(t, store.Retract(t.Context(), "retracted", "The outlet withdrew its report.", now))

	refresher := snapshot.NewRefresher(store, func() time.Time { return now })
	require.NoError(t, refresher.Refresh(t.Context()))
	return refresher.GetCurrent()
}

// newHandler accepts nil for current, as before the first load, and for websiteFiles, as without a website.
func newHandler(current *snapshot.Snapshot, websiteFiles fstest.MapFS) http.Handler {
	options := httpapi.Options{
		GetSnapshot: func() *snapshot.Snapshot { return current },
		PublicURL:   "https://groundtrack.example",
		Logger:      slog.New(slog.DiscardHandler),
	}
	if websiteFiles != nil {
		options.Website = website.NewFiles(websiteFiles)
	}
	return httpapi.NewHandler(options)
}

// sendGet takes header's keys in canonical form.
func sendGet(t *testing.T, handler http.Handler, path string, header http.Header) *httptest.ResponseRecorder {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	maps.Copy(request.Header, header)
	return sendRequest(handler, request)
}

func sendRequest(handler http.Handler, request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

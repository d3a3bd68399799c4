package main

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestImportScheduleStoresEvents(t *testing.T) {
	fixture := createImportFixture(t)
	t.Setenv("IMPORT_SCHEDULE", "@every 1s")

	stop, err := startImportSchedule(t.Context(), fixture.store, slog.New(slog.DiscardHandler))

	require.NoError(t, err)
	defer stop()
	assert.Eventually(t, func() bool { return fixture.countEvents() > 0 }, time.Minute, 50*time.Millisecond)
}

func TestStoppingImportScheduleCancelsRunningImport(t *testing.T) {
	fixture := createImportFixture(t)
	requestReceived := make(chan struct{})
	stalledWiki := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		close(requestReceived)
		<-request.Context().Done()
	}))
	defer stalledWiki.Close()
	t.Setenv("WIKIPEDIA_API_URL", stalledWiki.URL)
	t.Setenv("IMPORT_SCHEDULE", "@every 1s")
	var log strings.Builder
	stop, err := startImportSchedule(t.Context(), fixture.store, slog.New(slog.NewTextHandler(&log, nil)))
	require.NoError(t, err)
	<-requestReceived

	stop()

	assert.Contains(t, log.String(), "import canceled by shutdown")
}

func TestUnsetImportScheduleNeedsNoPublisher(t *testing.T) {
	t.Setenv("IMPORT_SCHEDULE", "")
	t.Setenv("WIKIPEDIA_API_URL", "")
	t.Setenv("EODI_URL", "")

	_, err := startImportSchedule(t.Context(), nil, slog.New(slog.DiscardHandler))

	assert.NoError(t, err)
}

func TestInvalidImportScheduleIsRejected(t *testing.T) {
	for expression, expected := range map[string]string{
		"hourly":     `IMPORT_SCHEDULE must be a cron expression such as "*/10 * * * *", got "hourly"`,
		"0 0 30 2 *": `IMPORT_SCHEDULE must match a date that exists, got "0 0 30 2 *"`,
	} {
		t.Setenv("IMPORT_SCHEDULE", expression)

		_, err := startImportSchedule(t.Context(), nil, slog.New(slog.DiscardHandler))

		assert.ErrorContains(t, err, expected)
	}
}

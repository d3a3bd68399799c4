package main

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
)

func TestImportEndsWithCountsAndSkipReasons(t *testing.T) {
	actual, err := createImportFixture(t).runImport("--days", "2")

	require.NoError(t, err)
	expected := "wikipedia: 3 added, 0 changed, 0 removed, 0 unchanged, 0 overridden by editors, 3 skipped\n" +
		"       3  no physical action\n"
	assert.Equal(t, expected, actual)
}

func TestImportLogsProgressWithoutTerminal(t *testing.T) {
	var output strings.Builder
	progress := newImportProgress(&output, slog.New(slog.NewTextHandler(&output, nil)))

	progress.showCount(event.OriginWikipedia, 50, 120)

	assert.Contains(t, output.String(), "source=wikipedia done=50 total=120")
}

func TestRepeatedImportWritesNoRevision(t *testing.T) {
	fixture := createImportFixture(t)
	_, err := fixture.runImport("--days", "2")
	require.NoError(t, err)
	expected, err := fixture.store.LoadLatestRevision(t.Context())
	require.NoError(t, err)

	_, err = fixture.runImport("--days", "2")

	require.NoError(t, err)
	actual, err := fixture.store.LoadLatestRevision(t.Context())
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestImportReportsFailedPublisherInOneLine(t *testing.T) {
	fixture := createImportFixture(t)
	publisher := httptest.NewServer(http.NotFoundHandler())
	defer publisher.Close()
	t.Setenv("EODI_URL", publisher.URL+"/ucrania.json")

	_, err := fixture.runImport("--days", "2")

	assert.EqualError(t, err, "import eodi: GET "+publisher.Listener.Addr().String()+"/ucrania.json: unexpected HTTP status 404")
}

func TestImportRejectsDayCountBelowOne(t *testing.T) {
	_, err := createImportFixture(t).runImport("--days", "0")

	assert.EqualError(t, err, "--days must be at least 1, got 0")
}

func TestImportRejectsPublisherURLWithoutScheme(t *testing.T) {
	fixture := createImportFixture(t)
	t.Setenv("EODI_URL", "example.org/ucrania.json")

	_, err := fixture.runImport()

	assert.EqualError(t, err, `EODI_URL must be an http:// or https:// URL, got "example.org/ucrania.json"`)
}

func TestImportRequiresPublisherURL(t *testing.T) {
	fixture := createImportFixture(t)
	t.Setenv("WIKIPEDIA_API_URL", "")

	_, err := fixture.runImport()

	assert.ErrorContains(t, err, "set WIKIPEDIA_API_URL, EODI_URL or both")
}

package httpapi_test

import (
	"net/http"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/snapshot"
)

func TestEventPageDescribesEvent(t *testing.T) {
	t.Parallel()
	handler := newHandler(loadSnapshot(t, eventtest.BuildEvent("rs-1", occurredAt)), websiteFiles)

	actual := sendGet(t, handler, "/e/rs-1", nil).Body.String()

	assert.Contains(t, actual, `"og:title" content="Missile strikes a cargo ship"`)
	assert.Contains(t, actual, `"og:description" content="15 Jan 2024. A missile hit a cargo ship, which sailed on."`)
	assert.Contains(t, actual, `"og:url" content="https://groundtrack.example/e/rs-1"`)
}

func TestEventPageNamesReasonForAbsentEvent(t *testing.T) {
	t.Parallel()
	loaded := loadSnapshot(t)

	for expectedTitle, test := range map[string]struct {
		current        *snapshot.Snapshot
		path           string
		expectedStatus int
	}{
		"This event was retracted": {loaded, "/e/retracted", http.StatusGone},
		"Event not found":          {loaded, "/e/unknown", http.StatusNotFound},
		"Temporarily unavailable":  {nil, "/e/rs-1", http.StatusServiceUnavailable},
	} {
		actual := sendGet(t, newHandler(test.current, websiteFiles), test.path, nil)

		assert.Equal(t, test.expectedStatus, actual.Code, expectedTitle)
		assert.Contains(t, actual.Body.String(), "<title>"+expectedTitle)
	}
}

func TestEventPageIs500WithoutHomePage(t *testing.T) {
	assert.Equal(t, http.StatusInternalServerError, sendGet(t, newHandler(nil, fstest.MapFS{}), "/e/rs-1", nil).Code)
}

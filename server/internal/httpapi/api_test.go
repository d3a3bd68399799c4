package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event/eventtest"
)

func TestOutdatedFileKeyRedirectsToCurrentOne(t *testing.T) {
	t.Parallel()
	current := loadSnapshot(t, eventtest.BuildEvent("rs-1", occurredAt))

	actual := sendGet(t, newHandler(current, nil), "/days/2024-01-15-outdated.json", nil)

	assert.Equal(t, "/days/"+current.Days["2024-01-15"].FileKey+".json", actual.Header().Get("Location"))
}

func TestRetractedEventAnswersWithNote(t *testing.T) {
	t.Parallel()

	actual := sendGet(t, newHandler(loadSnapshot(t), nil), "/events/retracted.json", nil)

	assert.JSONEq(t, `{"id": "retracted", "note": "The outlet withdrew its report."}`, actual.Body.String())
}

func TestAPICacheControl(t *testing.T) {
	t.Parallel()
	current := loadSnapshot(t, eventtest.BuildEvent("rs-1", occurredAt))
	dayPath := "/days/" + current.Days["2024-01-15"].FileKey + ".json"

	for path, expected := range map[string]string{
		"/feed":                  "no-cache",
		"/days/index.json":       "no-cache",
		"/events/rs-1.json":      "no-cache",
		"/search/2024.json":      "no-cache",
		dayPath:                  "public, max-age=31536000, immutable",
		"/days/2024-01-15.json":  "no-store",
		"/days/2024-01-16.json":  "no-store",
		"/events/retracted.json": "no-store",
		"/readyz":                "no-store",
	} {
		assert.Equal(t, expected, sendGet(t, newHandler(current, nil), path, nil).Header().Get("Cache-Control"), path)
	}
}

func TestLivenessNeedsNoSnapshot(t *testing.T) {
	assert.Equal(t, http.StatusOK, sendGet(t, newHandler(nil, nil), "/healthz", nil).Code)
}

func TestReadinessNeedsSnapshot(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusServiceUnavailable, sendGet(t, newHandler(nil, nil), "/readyz", nil).Code)
	assert.Equal(t, http.StatusOK, sendGet(t, newHandler(loadSnapshot(t), nil), "/readyz", nil).Code)
}

package httpapi_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/httpapi"
	"groundtrack/server/internal/snapshot"
)

func TestAnyOriginMayReadBodyAndETag(t *testing.T) {
	t.Parallel()

	actual := sendGet(t, newHandler(loadSnapshot(t), nil), "/feed", nil).Header()

	assert.Equal(t, "*", actual.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "ETag", actual.Get("Access-Control-Expose-Headers"))
}

func TestPreflightAllowsConditionalRequests(t *testing.T) {
	actual := sendRequest(newHandler(nil, nil), httptest.NewRequestWithContext(t.Context(), http.MethodOptions, "/feed", nil))

	assert.Equal(t, http.StatusNoContent, actual.Code)
	assert.Contains(t, actual.Header().Get("Access-Control-Allow-Headers"), "If-None-Match")
}

func TestWriteMethodsAreRejected(t *testing.T) {
	for _, method := range []string{http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		actual := sendRequest(newHandler(nil, nil), httptest.NewRequestWithContext(t.Context(), method, "/events/rs-1.json", nil))

		assert.Equal(t, http.StatusMethodNotAllowed, actual.Code, method)
	}
}

func TestWebsitePathsAre404WithoutWebsite(t *testing.T) {
	for _, path := range []string{"/", "/e/rs-1"} {
		assert.Equal(t, http.StatusNotFound, sendGet(t, newHandler(nil, nil), path, nil).Code, path)
	}
}

func TestPanicIsLoggedWithoutClientAddress(t *testing.T) {
	var output strings.Builder
	handler := httpapi.NewHandler(httpapi.Options{
		GetSnapshot: func() *snapshot.Snapshot { panic("snapshot is corrupt") },
		Logger:      slog.New(slog.NewTextHandler(&output, nil)),
	})
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/feed", nil)

	// net/http logs any other panic value together with request.RemoteAddr.
	assert.PanicsWithValue(t, http.ErrAbortHandler, func() { sendRequest(handler, request) })

	assert.Contains(t, output.String(), "snapshot is corrupt")
	assert.NotContains(t, output.String(), request.RemoteAddr)
}

package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event/eventtest"
	"groundtrack/server/internal/snapshot"
)

func loadSpecification(t *testing.T) *openapi3.T {
	t.Helper()
	specification, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	require.NoError(t, specification.Validate(t.Context()))
	// Clients must ignore unknown fields, but the server must send none.
	for _, schema := range specification.Components.Schemas {
		schema.Value.AdditionalProperties.Has = new(false)
	}
	return specification
}

// assertDocumented checks that response has expectedStatus, and that openapi.yaml describes it for path.
func assertDocumented(t *testing.T, path string, expectedStatus int, response *httptest.ResponseRecorder) {
	t.Helper()
	router, err := gorillamux.NewRouter(loadSpecification(t))
	require.NoError(t, err)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	route, pathParameters, err := router.FindRoute(request)
	require.NoError(t, err, path)

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Code,
		Header:                 response.Header(),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	assert.Equal(t, expectedStatus, response.Code, path)
	assert.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body.Bytes())), path)
}

// loadExample returns a snapshot and, for each route, a path that exists in it.
func loadExample(t *testing.T) (*snapshot.Snapshot, []string) {
	t.Helper()
	minimal := eventtest.BuildEvent("minimal", occurredAt)
	minimal.Impact, minimal.Hardware = nil, nil
	current := loadSnapshot(t, minimal, eventtest.BuildCompleteEvent("complete", occurredAt))
	dayPath := "/days/" + current.Days["2024-01-15"].FileKey + ".json"
	paths := []string{"/feed", "/days/index.json", dayPath, "/events/complete.json", "/search/2024.json"}
	require.Len(t, paths, loadSpecification(t).Paths.Len(), "each route in openapi.yaml needs a path")
	return current, paths
}

func TestSuccessfulResponsesMatchSpecification(t *testing.T) {
	t.Parallel()
	current, paths := loadExample(t)

	for _, path := range paths {
		assertDocumented(t, path, http.StatusOK, sendGet(t, newHandler(current, nil), path, nil))
	}
}

func TestResponsesWithoutEventsMatchSpecification(t *testing.T) {
	t.Parallel()
	handler := newHandler(loadSnapshot(t), nil)

	for _, path := range []string{"/feed", "/days/index.json"} {
		assertDocumented(t, path, http.StatusOK, sendGet(t, handler, path, nil))
	}
}

func TestEveryRouteAnswers304ToItsETag(t *testing.T) {
	t.Parallel()
	current, paths := loadExample(t)
	handler := newHandler(current, nil)

	for _, path := range paths {
		etag := sendGet(t, handler, path, nil).Header().Get("ETag")

		assertDocumented(t, path, http.StatusNotModified, sendGet(t, handler, path, http.Header{"If-None-Match": {etag}}))
	}
}

func TestEveryRouteAnswers503WithoutSnapshot(t *testing.T) {
	t.Parallel()
	_, paths := loadExample(t)

	for _, path := range paths {
		assertDocumented(t, path, http.StatusServiceUnavailable, sendGet(t, newHandler(nil, nil), path, nil))
	}
}

func TestResponsesForAbsentResourcesMatchSpecification(t *testing.T) {
	t.Parallel()
	current, _ := loadExample(t)

	for path, expectedStatus := range map[string]int{
		"/days/2024-01-15-outdated.json": http.StatusTemporaryRedirect,
		"/days/2024-01-16.json":          http.StatusNotFound,
		"/days/x.json":                   http.StatusNotFound,
		"/events/unknown.json":           http.StatusNotFound,
		"/events/retracted.json":         http.StatusGone,
		"/search/2023.json":              http.StatusNotFound,
	} {
		assertDocumented(t, path, expectedStatus, sendGet(t, newHandler(current, nil), path, nil))
	}
}

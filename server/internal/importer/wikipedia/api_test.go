package wikipedia

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/importer/wikipedia/extract"
)

func createAPIClient(t *testing.T, buildReply func(query url.Values) string) apiClient {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, buildReply(request.URL.Query()))
	}))
	t.Cleanup(server.Close)
	return NewSource(server.URL, "ops@example.org").api
}

func TestQuerySendsMaxlag(t *testing.T) {
	queries := make(chan url.Values, 1)
	client := createAPIClient(t, func(query url.Values) string {
		queries <- query
		return `{"query": {"pages": [{"title": "A"}]}}`
	})

	_, err := client.fetchGeotags(t.Context(), []string{"A"})

	require.NoError(t, err)
	assert.Equal(t, "5", (<-queries).Get("maxlag"))
}

func TestFetchGeotagsFollowsNormalizationAndRedirect(t *testing.T) {
	client := createAPIClient(t, func(url.Values) string {
		return `{"query": {
			"normalized": [{"from": "old_name", "to": "Old name"}],
			"redirects": [{"from": "Old name", "to": "New name"}],
			"pages": [{"title": "New name", "coordinates": [{"lat": 1, "lon": 2, "type": "city", "dim": "1000"}]}]}}`
	})

	actual, err := client.fetchGeotags(t.Context(), []string{"old_name"})

	require.NoError(t, err)
	assert.Equal(t, map[string]extract.Geotag{"old_name": {Lat: 1, Lon: 2, Type: "city", Dim: "1000"}}, actual)
}

func TestFetchGeotagsOmitsTitlesWithoutCoordinates(t *testing.T) {
	for title, reply := range map[string]string{
		"Untagged":  `{"query": {"pages": [{"title": "Untagged"}]}}`,
		"Missing":   `{"query": {"pages": [{"title": "Missing", "missing": true}]}}`,
		"<Invalid>": `{"query": {"pages": [{"title": "<Invalid>", "invalid": true}]}}`,
		"fr:Ville":  `{"query": {"interwiki": [{"title": "fr:Ville", "iw": "fr"}]}}`,
	} {
		client := createAPIClient(t, func(url.Values) string { return reply })

		actual, err := client.fetchGeotags(t.Context(), []string{title})

		require.NoError(t, err, title)
		assert.Empty(t, actual, title)
	}
}

func TestQueryMergesContinuedReplies(t *testing.T) {
	client := createAPIClient(t, func(query url.Values) string {
		if query.Get("cocontinue") == "2|7" && query.Get("continue") == "||" {
			return `{"query": {"pages": [{"title": "A"}, {"title": "B", "coordinates": [{"lat": 3, "lon": 4}]}]}}`
		}
		return `{"continue": {"cocontinue": "2|7", "continue": "||"},
			"query": {"pages": [{"title": "A", "coordinates": [{"lat": 1, "lon": 2}]}, {"title": "B"}]}}`
	})

	actual, err := client.fetchGeotags(t.Context(), []string{"A", "B"})

	require.NoError(t, err)
	assert.Equal(t, map[string]extract.Geotag{"A": {Lat: 1, Lon: 2}, "B": {Lat: 3, Lon: 4}}, actual)
}

func TestFetchRevisionsRejectsUnusableReply(t *testing.T) {
	for expected, reply := range map[string]string{
		`API error "readonly": Maintenance`:           `{"error": {"code": "readonly", "info": "Maintenance"}}`,
		"decode reply":                                `<html>Sign in</html>`,
		"reply has no pages":                          `{"batchcomplete": true}`,
		`reply has no revision of "A"`:                `{"query": {"pages": [{"title": "A"}]}}`,
		"continuation is incomplete after 50 replies": `{"continue": {"continue": "||"}, "query": {"pages": [{"title": "A"}]}}`,
	} {
		client := createAPIClient(t, func(url.Values) string { return reply })

		_, err := client.fetchRevisions(t.Context(), []string{"A"})

		assert.ErrorContains(t, err, expected)
	}
}

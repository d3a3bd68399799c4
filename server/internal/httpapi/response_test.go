package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGzipBodyDecompressesToPlainBody(t *testing.T) {
	t.Parallel()
	handler := newHandler(loadSnapshot(t), nil)
	expected := sendGet(t, handler, "/feed", nil).Body.Bytes()

	reader, err := gzip.NewReader(sendGet(t, handler, "/feed", http.Header{"Accept-Encoding": {"gzip"}}).Body)
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestContentEncodingFollowsAcceptEncoding(t *testing.T) {
	t.Parallel()
	handler := newHandler(loadSnapshot(t), nil)

	for acceptEncoding, expected := range map[string]string{
		"gzip, deflate, br": "gzip",
		"br, GZIP;q=0.5":    "gzip",
		"gzip; q=1.0":       "gzip",
		"gzip;q=0":          "",
		"gzip;q=0.000":      "",
		"br":                "",
		"":                  "",
	} {
		actual := sendGet(t, handler, "/feed", http.Header{"Accept-Encoding": {acceptEncoding}}).Header()

		assert.Equal(t, expected, actual.Get("Content-Encoding"), acceptEncoding)
		assert.Equal(t, "Accept-Encoding", actual.Get("Vary"), acceptEncoding)
	}
}

func TestStatusFollowsIfNoneMatch(t *testing.T) {
	t.Parallel()
	handler := newHandler(loadSnapshot(t), nil)
	etag := sendGet(t, handler, "/feed", nil).Header().Get("ETag")

	for ifNoneMatch, expected := range map[string]int{
		strings.TrimPrefix(etag, "W/"): http.StatusNotModified,
		`"other", ` + etag:             http.StatusNotModified,
		"*":                            http.StatusNotModified,
		`W/"other"`:                    http.StatusOK,
	} {
		assert.Equal(t, expected, sendGet(t, handler, "/feed", http.Header{"If-None-Match": {ifNoneMatch}}).Code, ifNoneMatch)
	}
}

package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
)

var websiteFiles = fstest.MapFS{
	"index.html":                   {Data: []byte(`<!--link-preview--><meta property="og:image" content="/preview.png" /><!--/link-preview-->`)},
	"404.html":                     {Data: []byte("not-found page")},
	"globe/index.html":             {Data: []byte("globe page")},
	"assets/home-1a2.js":           {Data: []byte("script")},
	"basemap/0/0/0.mvt":            {Data: []byte("vector tile")},
	"basemap/hillshade/0/0/0.webp": {Data: []byte("raster tile")},
}

func getWebsitePath(t *testing.T, path string) *httptest.ResponseRecorder {
	t.Helper()
	return sendGet(t, newHandler(nil, websiteFiles), path, nil)
}

func TestHomePageNamesPreviewImageByAbsoluteURL(t *testing.T) {
	assert.Contains(t, getWebsitePath(t, "/").Body.String(), `content="https://groundtrack.example/preview.png"`)
}

func TestDirectoryServesItsIndexPage(t *testing.T) {
	assert.Equal(t, "globe page", getWebsitePath(t, "/globe/").Body.String())
}

func TestDirectoryWithoutSlashRedirectsWithQuery(t *testing.T) {
	assert.Equal(t, "/globe/?day=2024-01-15", getWebsitePath(t, "/globe?day=2024-01-15").Header().Get("Location"))
}

func TestUnknownPathServesNotFoundPage(t *testing.T) {
	for _, path := range []string{"/missing", "/assets/"} {
		actual := getWebsitePath(t, path)

		assert.Equal(t, http.StatusNotFound, actual.Code, path)
		assert.Equal(t, "not-found page", actual.Body.String(), path)
	}
}

func TestMissingTileIs404WithoutPage(t *testing.T) {
	actual := getWebsitePath(t, "/basemap/9/0/0.mvt")

	assert.Equal(t, http.StatusNotFound, actual.Code)
	assert.Equal(t, "application/json", actual.Header().Get("Content-Type"))
}

func TestWebsiteCacheControl(t *testing.T) {
	for path, expected := range map[string]string{
		"/":                             "no-cache",
		"/assets/home-1a2.js":           "public, max-age=31536000, immutable",
		"/assets/missing.js":            "no-store",
		"/basemap/0/0/0.mvt":            "public, max-age=604800",
		"/basemap/hillshade/0/0/0.webp": "public, max-age=604800",
	} {
		assert.Equal(t, expected, getWebsitePath(t, path).Header().Get("Cache-Control"), path)
	}
}

func TestPagesLoadOnlyFromOwnOrigin(t *testing.T) {
	for _, path := range []string{"/", "/globe/", "/e/rs-1"} {
		assert.Contains(t, getWebsitePath(t, path).Header().Get("Content-Security-Policy"), "default-src 'self';", path)
	}
}

func TestOnlyGlobePageMayBeFramedByOtherOrigins(t *testing.T) {
	assert.Contains(t, getWebsitePath(t, "/").Header().Get("Content-Security-Policy"), "frame-ancestors 'self'")
	assert.NotContains(t, getWebsitePath(t, "/globe/").Header().Get("Content-Security-Policy"), "frame-ancestors")
}

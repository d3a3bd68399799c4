package website_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/website"
)

func renderPage(t *testing.T, preview website.LinkPreview) string {
	t.Helper()
	page, err := website.InsertLinkPreview([]byte(`<head><!--link-preview--><title>Home</title><!--/link-preview--></head>`), preview)
	require.NoError(t, err)
	return string(page)
}

func TestLinkPreviewReplacesOnlyTextBetweenMarkers(t *testing.T) {
	actual := renderPage(t, website.LinkPreview{Title: "Drone intercepted"})

	assert.Regexp(t, `(?s)^<head>\s*<title>Drone intercepted · Groundtrack</title>.*</head>$`, actual)
	assert.NotContains(t, actual, "Home")
}

func TestLinkPreviewEscapesText(t *testing.T) {
	actual := renderPage(t, website.LinkPreview{Title: `<img src=x onerror="x">`, Description: "A & B"})

	assert.NotContains(t, actual, "<img")
	assert.Contains(t, actual, `"og:title" content="&lt;img src=x onerror=&#34;x&#34;&gt;"`)
	assert.Contains(t, actual, `"og:description" content="A &amp; B"`)
}

func TestLinkPreviewOmitsURLsWithoutPublicURL(t *testing.T) {
	assert.NotRegexp(t, "og:url|og:image|canonical", renderPage(t, website.LinkPreview{EventID: "rs-1"}))
}

func TestLinkPreviewRequiresMarkers(t *testing.T) {
	_, err := website.InsertLinkPreview([]byte("<head></head>"), website.LinkPreview{})

	assert.ErrorContains(t, err, "page lacks <!--link-preview-->")
}

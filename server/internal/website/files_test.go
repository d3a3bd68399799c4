package website_test

import (
	"io/fs"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/website"
)

func TestLoadFileRereadsModifiedFile(t *testing.T) {
	directory := fstest.MapFS{"index.html": {Data: []byte("old")}}
	files := website.NewFiles(directory)
	_, err := files.LoadFile("index.html")
	require.NoError(t, err)
	directory["index.html"] = &fstest.MapFile{Data: []byte("new"), ModTime: time.Now()}

	actual, err := files.LoadFile("index.html")

	require.NoError(t, err)
	assert.Equal(t, "new", string(actual.Payload.Content))
}

func TestLoadFileOmitsHiddenFilesAndDirectories(t *testing.T) {
	files := website.NewFiles(fstest.MapFS{".env": {}, ".git/config": {}, "assets/.DS_Store": {}})

	for _, name := range []string{".env", ".git/config", "assets/.DS_Store", "assets"} {
		_, err := files.LoadFile(name)

		assert.ErrorIs(t, err, fs.ErrNotExist, name)
	}
}

func TestLoadFileReadsWellKnownDirectory(t *testing.T) {
	_, err := website.NewFiles(fstest.MapFS{".well-known/security.txt": {}}).LoadFile(".well-known/security.txt")

	assert.NoError(t, err)
}

func TestContentTypeFollowsExtension(t *testing.T) {
	for name, expected := range map[string]string{
		"index.html": "text/html; charset=utf-8",
		"0.mvt":      "application/vnd.mapbox-vector-tile",
		"font.woff2": "font/woff2",
		"LICENSE":    "application/octet-stream",
	} {
		actual, err := website.NewFiles(fstest.MapFS{name: {}}).LoadFile(name)

		require.NoError(t, err)
		assert.Equal(t, expected, actual.ContentType)
	}
}

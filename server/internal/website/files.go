// Package website reads the built website and renders what the server adds to it.
package website

import (
	"cmp"
	"fmt"
	"io/fs"
	"mime"
	"path"
	"strings"
	"sync"
	"time"

	"groundtrack/server/internal/payload"
)

// contentTypes covers the extensions that the mime package knows only from optional system tables.
var contentTypes = map[string]string{
	".mvt":         "application/vnd.mapbox-vector-tile",
	".webmanifest": "application/manifest+json",
	".woff":        "font/woff",
	".woff2":       "font/woff2",
}

// File is one file of the website, ready to send.
type File struct {
	Payload     payload.Payload
	ContentType string

	modifiedAt time.Time
}

// Files reads and compresses each file once, and again only after it changes on disk.
type Files struct {
	directory fs.FS
	mutex     sync.RWMutex
	cache     map[string]File
}

// NewFiles returns the Files in directory.
func NewFiles(directory fs.FS) *Files {
	return &Files{directory: directory, cache: map[string]File{}}
}

// LoadFile returns the file at the slash-separated path name.
// The error wraps fs.ErrNotExist unless name is a regular file that is not hidden.
func (f *Files) LoadFile(name string) (File, error) {
	info, err := fs.Stat(f.directory, name)
	if err != nil || !info.Mode().IsRegular() || isHidden(name) {
		return File{}, fmt.Errorf("load website file %q: %w", name, fs.ErrNotExist)
	}

	f.mutex.RLock()
	file, found := f.cache[name]
	f.mutex.RUnlock()
	if found && file.modifiedAt.Equal(info.ModTime()) && int64(len(file.Payload.Content)) == info.Size() {
		return file, nil
	}

	content, err := fs.ReadFile(f.directory, name)
	if err != nil {
		return File{}, err
	}
	file = File{Payload: payload.New(content), ContentType: getContentType(name), modifiedAt: info.ModTime()}
	f.mutex.Lock()
	f.cache[name] = file
	f.mutex.Unlock()
	return file, nil
}

func isHidden(name string) bool {
	return strings.Contains("/"+strings.TrimPrefix(name, ".well-known/"), "/.")
}

func getContentType(name string) string {
	extension := path.Ext(name)
	return cmp.Or(contentTypes[extension], mime.TypeByExtension(extension), "application/octet-stream")
}

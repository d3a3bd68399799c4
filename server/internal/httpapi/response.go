package httpapi

import (
	"encoding/json"
	"net/http"
	"strconv"
	"strings"

	"groundtrack/server/internal/payload"
)

const contentTypeJSON = "application/json"

// Cache-Control values.
const (
	cacheNever      = "no-store"
	cacheRevalidate = "no-cache"
	cacheOneWeek    = "public, max-age=604800"
	cacheImmutable  = "public, max-age=31536000, immutable"
)

// writePayload answers 304 if the client holds body, and otherwise 200 with body.
func writePayload(w http.ResponseWriter, r *http.Request, body payload.Payload, contentType, cacheControl string) {
	// The ETag is weak because the plain and the gzip form share it.
	etag := `W/"` + body.Hash + `"`
	header := w.Header()
	header.Set("Etag", etag)
	header.Set("Cache-Control", cacheControl)
	header.Set("Vary", "Accept-Encoding")
	if matchesETag(r.Header.Get("If-None-Match"), etag) {
		w.WriteHeader(http.StatusNotModified)
		return
	}

	content := body.Content
	if body.Gzip != nil && acceptsGzip(r.Header.Get("Accept-Encoding")) {
		header.Set("Content-Encoding", "gzip")
		content = body.Gzip
	}
	writeContent(w, http.StatusOK, contentType, content)
}

func matchesETag(ifNoneMatch, etag string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, strings.TrimPrefix(etag, "W/"))
}

func acceptsGzip(acceptEncoding string) bool {
	for item := range strings.SplitSeq(acceptEncoding, ",") {
		coding, parameter, _ := strings.Cut(item, ";")
		if strings.EqualFold(strings.TrimSpace(coding), "gzip") {
			quality, hasQuality := strings.CutPrefix(strings.TrimSpace(parameter), "q=")
			return !hasQuality || strings.Trim(quality, "0.") != ""
		}
	}
	return false
}

func writeContent(w http.ResponseWriter, status int, contentType string, content []byte) {
	header := w.Header()
	header.Set("Content-Type", contentType)
	header.Set("Content-Length", strconv.Itoa(len(content)))
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = w.Write(content)
}

func writeObject(w http.ResponseWriter, status int, object map[string]string) {
	w.Header().Set("Cache-Control", cacheNever)
	// Encoding a map of strings cannot fail.
	encoded, _ := json.Marshal(object)
	writeContent(w, status, contentTypeJSON, encoded)
}

func writeError(w http.ResponseWriter, status int, message string) {
	writeObject(w, status, map[string]string{"error": message})
}

func writeRedirect(w http.ResponseWriter, location string) {
	w.Header().Set("Cache-Control", cacheNever)
	w.Header().Set("Location", location)
	w.Header().Set("Content-Length", "0")
	w.WriteHeader(http.StatusTemporaryRedirect)
}

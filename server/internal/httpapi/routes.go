// Package httpapi serves the snapshot and the website over HTTP.
package httpapi

import (
	"encoding/json"
	"net/http"
	"strings"
	"time"

	"groundtrack/server/internal/snapshot"
)

// NewHandler returns the route table. getSnapshot returns the current snapshot.
func NewHandler(getSnapshot func() *snapshot.Snapshot, websiteDirectory string) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /feed", func(w http.ResponseWriter, r *http.Request) {
		writeBody(w, r, getSnapshot().Feed)
	})
	mux.HandleFunc("GET /days/index.json", func(w http.ResponseWriter, r *http.Request) {
		writeBody(w, r, getSnapshot().DayIndex)
	})
	mux.HandleFunc("GET /days/{file}", func(w http.ResponseWriter, r *http.Request) {
		fileKey := strings.TrimSuffix(r.PathValue("file"), ".json")
		day, found := getSnapshot().Days[fileKey[:min(len(fileKey), len(time.DateOnly))]]
		switch {
		case !found:
			writeNotFound(w)
		case day.FileKey != fileKey:
			http.Redirect(w, r, "/days/"+day.FileKey+".json", http.StatusTemporaryRedirect)
		default:
			writeBody(w, r, day.Body)
		}
	})
	mux.HandleFunc("GET /events/{file}", func(w http.ResponseWriter, r *http.Request) {
		body, found := getSnapshot().Events[strings.TrimSuffix(r.PathValue("file"), ".json")]
		if !found {
			writeNotFound(w)
			return
		}
		writeBody(w, r, body)
	})
	mux.HandleFunc("OPTIONS /", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Access-Control-Allow-Headers", "If-None-Match")
		w.WriteHeader(http.StatusNoContent)
	})
	if websiteDirectory != "" {
		mux.Handle("GET /", http.FileServer(http.Dir(websiteDirectory)))
	}
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Access-Control-Allow-Origin", "*")
		w.Header().Set("Access-Control-Expose-Headers", "ETag")
		mux.ServeHTTP(w, r)
	})
}

func writeBody(w http.ResponseWriter, r *http.Request, body snapshot.Body) {
	etag := `W/"` + body.Hash + `"`
	w.Header().Set("ETag", etag)
	w.Header().Set("Cache-Control", "no-cache")
	w.Header().Set("Vary", "Accept-Encoding")
	if r.Header.Get("If-None-Match") == etag {
		w.WriteHeader(http.StatusNotModified)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	content := body.JSON
	if strings.Contains(r.Header.Get("Accept-Encoding"), "gzip") {
		w.Header().Set("Content-Encoding", "gzip")
		content = body.Gzip
	}
	_, _ = w.Write(content)
}

func writeNotFound(w http.ResponseWriter) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(http.StatusNotFound)
	_ = json.NewEncoder(w).Encode(map[string]string{"error": "not found"})
}

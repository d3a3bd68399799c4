// Package httpapi serves the snapshot and the website over HTTP.
package httpapi

import (
	"log/slog"
	"net/http"
	"runtime/debug"

	"groundtrack/server/internal/payload"
	"groundtrack/server/internal/snapshot"
	"groundtrack/server/internal/website"
)

// Options holds the dependencies of the routes.
type Options struct {
	// GetSnapshot returns nil until a snapshot is loaded.
	GetSnapshot func() *snapshot.Snapshot
	// Website is nil when only the API is served.
	Website *website.Files
	// PublicURL is the website's origin without a trailing slash, or empty.
	PublicURL string
	// AssociationFiles is keyed by URL path.
	AssociationFiles map[string]payload.Payload
	Logger           *slog.Logger
}

type handler struct {
	Options
	mux *http.ServeMux
}

// NewHandler returns the route table.
func NewHandler(options Options) http.Handler {
	mux := http.NewServeMux()
	h := &handler{Options: options, mux: mux}

	mux.HandleFunc("GET /feed", h.requireSnapshot(serveFeed))
	mux.HandleFunc("GET /days/index.json", h.requireSnapshot(serveDayIndex))
	mux.HandleFunc("GET /days/{file}", h.requireSnapshot(serveDay))
	mux.HandleFunc("GET /events/{file}", h.requireSnapshot(serveEvent))
	mux.HandleFunc("GET /search/{file}", h.requireSnapshot(serveSearchYear))
	mux.HandleFunc("GET /healthz", serveLiveness)
	mux.HandleFunc("GET /readyz", h.requireSnapshot(serveReadiness))
	mux.HandleFunc("OPTIONS /", servePreflight)
	for path, file := range options.AssociationFiles {
		mux.HandleFunc("GET "+path, func(w http.ResponseWriter, r *http.Request) {
			writePayload(w, r, file, contentTypeJSON, cacheRevalidate)
		})
	}
	if options.Website == nil {
		mux.HandleFunc("GET /", serveUnknownRoute)
	} else {
		mux.HandleFunc("GET /{$}", h.serveHomePage)
		mux.HandleFunc("GET /e/{eventId}", h.serveEventPage)
		mux.HandleFunc("GET /", h.serveWebsiteFile)
	}
	return h
}

func (h *handler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	// net/http would log a panic together with the client's address.
	defer func() {
		if cause := recover(); cause != nil {
			h.Logger.ErrorContext(r.Context(), "handler panicked", "route", r.Pattern, "cause", cause, "stack", string(debug.Stack()))
			panic(http.ErrAbortHandler)
		}
	}()

	header := w.Header()
	header.Set("Access-Control-Allow-Origin", "*")
	header.Set("Access-Control-Expose-Headers", "ETag")
	header.Set("X-Content-Type-Options", "nosniff")
	h.mux.ServeHTTP(w, r)
}

func servePreflight(w http.ResponseWriter, _ *http.Request) {
	header := w.Header()
	header.Set("Access-Control-Allow-Methods", "GET, HEAD")
	header.Set("Access-Control-Allow-Headers", "If-None-Match, Cache-Control")
	header.Set("Access-Control-Max-Age", "86400")
	w.WriteHeader(http.StatusNoContent)
}

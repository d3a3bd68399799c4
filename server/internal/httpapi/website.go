package httpapi

import (
	"errors"
	"io/fs"
	"net/http"
	"net/url"
	"strings"

	"groundtrack/server/internal/payload"
	"groundtrack/server/internal/website"
)

const indexPage = "index.html"

const contentSecurityPolicy = "default-src 'self'; img-src 'self' blob: data:; font-src 'self' data:; " +
	"style-src 'self' 'unsafe-inline'; worker-src 'self' blob:; object-src 'none'; base-uri 'none'; form-action 'self'"

func (h *handler) serveHomePage(w http.ResponseWriter, r *http.Request) {
	setSecurityHeaders(w, r)
	home, err := h.Website.LoadFile(indexPage)
	if err != nil {
		h.serveInternalError(w, r, err)
		return
	}
	page := website.ResolvePreviewURLs(home.Payload.Content, h.PublicURL)
	writePayload(w, r, payload.NewUncompressed(page), home.ContentType, cacheRevalidate)
}

func (h *handler) serveWebsiteFile(w http.ResponseWriter, r *http.Request) {
	setSecurityHeaders(w, r)
	name := strings.TrimPrefix(r.URL.Path, "/")
	if strings.HasSuffix(r.URL.Path, "/") {
		name += indexPage
	}

	switch file, err := h.Website.LoadFile(name); {
	case errors.Is(err, fs.ErrNotExist):
		h.serveMissingFile(w, r, name)
	case err != nil:
		h.serveInternalError(w, r, err)
	default:
		writePayload(w, r, file.Payload, file.ContentType, getCacheControl(name))
	}
}

func (h *handler) serveMissingFile(w http.ResponseWriter, r *http.Request, name string) {
	if _, err := h.Website.LoadFile(name + "/" + indexPage); err == nil {
		directoryURL := url.URL{Path: "/" + name + "/", RawQuery: r.URL.RawQuery}
		writeRedirect(w, directoryURL.String())
		return
	}
	page, err := h.Website.LoadFile("404.html")
	if err != nil || isTile(name) {
		serveUnknownRoute(w, r)
		return
	}
	w.Header().Set("Cache-Control", cacheNever)
	writeContent(w, http.StatusNotFound, page.ContentType, page.Payload.Content)
}

func (h *handler) serveInternalError(w http.ResponseWriter, r *http.Request, err error) {
	h.Logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	writeError(w, http.StatusInternalServerError, "internal error")
}

func setSecurityHeaders(w http.ResponseWriter, r *http.Request) {
	policy := contentSecurityPolicy
	// The globe page exists to be embedded, and it has no action that a framing site could abuse.
	if !strings.HasPrefix(r.URL.Path, "/globe/") {
		policy += "; frame-ancestors 'self'"
	}
	w.Header().Set("Content-Security-Policy", policy)
	w.Header().Set("Referrer-Policy", "no-referrer")
}

func getCacheControl(name string) string {
	switch {
	case strings.HasPrefix(name, "assets/"): // Vite puts a content hash in these names.
		return cacheImmutable
	case isTile(name):
		return cacheOneWeek
	default:
		return cacheRevalidate
	}
}

func isTile(name string) bool {
	return strings.HasPrefix(name, "basemap/")
}

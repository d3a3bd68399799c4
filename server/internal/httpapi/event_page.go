package httpapi

import (
	"encoding/json"
	"fmt"
	"net/http"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/payload"
	"groundtrack/server/internal/snapshot"
	"groundtrack/server/internal/website"
)

// serveEventPage sends the website's home page with the event's link preview. The page is sent
// with every status, because its script shows the reader what happened to a missing event.
func (h *handler) serveEventPage(w http.ResponseWriter, r *http.Request) {
	setSecurityHeaders(w, r)
	home, err := h.Website.LoadFile(indexPage)
	if err != nil {
		h.serveInternalError(w, r, err)
		return
	}
	preview, status, err := describeEvent(h.GetSnapshot(), r.PathValue("eventId"))
	if err != nil {
		h.serveInternalError(w, r, err)
		return
	}
	preview.PublicURL = h.PublicURL
	page, err := website.InsertLinkPreview(home.Payload.Content, preview)
	if err != nil {
		h.serveInternalError(w, r, err)
		return
	}

	if status != http.StatusOK {
		w.Header().Set("Cache-Control", cacheNever)
		writeContent(w, status, home.ContentType, page)
		return
	}
	writePayload(w, r, payload.NewUncompressed(page), home.ContentType, cacheRevalidate)
}

func describeEvent(current *snapshot.Snapshot, id string) (preview website.LinkPreview, status int, err error) {
	if current == nil {
		return website.LinkPreview{Title: "Temporarily unavailable", Description: "Try again in a moment."}, http.StatusServiceUnavailable, nil
	}
	entry, found := current.FindEntry(id)
	if !found {
		return website.LinkPreview{Title: "Event not found", Description: "No reported event has this link."}, http.StatusNotFound, nil
	}
	if !entry.IsPublished() {
		return website.LinkPreview{Title: "This event was retracted", Description: entry.RetractionNote}, http.StatusGone, nil
	}

	var e event.Event
	if err := json.Unmarshal(entry.Event.Content, &e); err != nil {
		return website.LinkPreview{}, 0, fmt.Errorf("decode event %q: %w", entry.ID, err)
	}
	description := e.OccurredAt.Format("2 Jan 2006") + ". " + e.Summary
	return website.LinkPreview{Title: e.Title, Description: description, EventID: e.ID}, http.StatusOK, nil
}

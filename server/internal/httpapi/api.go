package httpapi

import (
	"net/http"
	"strings"
	"time"

	"groundtrack/server/internal/snapshot"
)

type snapshotHandler func(w http.ResponseWriter, r *http.Request, current *snapshot.Snapshot)

func (h *handler) requireSnapshot(serve snapshotHandler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		current := h.GetSnapshot()
		if current == nil {
			w.Header().Set("Retry-After", "5")
			writeError(w, http.StatusServiceUnavailable, "no snapshot is loaded yet")
			return
		}
		serve(w, r, current)
	}
}

func serveFeed(w http.ResponseWriter, r *http.Request, current *snapshot.Snapshot) {
	writePayload(w, r, current.Feed, contentTypeJSON, cacheRevalidate)
}

func serveDayIndex(w http.ResponseWriter, r *http.Request, current *snapshot.Snapshot) {
	writePayload(w, r, current.DayIndex, contentTypeJSON, cacheRevalidate)
}

func serveDay(w http.ResponseWriter, r *http.Request, current *snapshot.Snapshot) {
	fileKey := getFileStem(r)
	date := fileKey[:min(len(fileKey), len(time.DateOnly))]
	switch day, found := current.Days[date]; {
	case !found:
		writeError(w, http.StatusNotFound, "no day has this fileKey")
	case day.FileKey != fileKey:
		writeRedirect(w, "/days/"+day.FileKey+".json")
	default:
		writePayload(w, r, day.Events, contentTypeJSON, cacheImmutable)
	}
}

func serveEvent(w http.ResponseWriter, r *http.Request, current *snapshot.Snapshot) {
	switch entry, found := current.FindEntry(getFileStem(r)); {
	case !found:
		writeError(w, http.StatusNotFound, "no event has this id")
	case !entry.IsPublished():
		writeObject(w, http.StatusGone, map[string]string{"id": entry.ID, "note": entry.RetractionNote})
	default:
		writePayload(w, r, entry.Event, contentTypeJSON, cacheRevalidate)
	}
}

func serveSearchYear(w http.ResponseWriter, r *http.Request, current *snapshot.Snapshot) {
	entries, found := current.SearchYears[getFileStem(r)]
	if !found {
		writeError(w, http.StatusNotFound, "no event is in this year")
		return
	}
	writePayload(w, r, entries, contentTypeJSON, cacheRevalidate)
}

func serveLiveness(w http.ResponseWriter, _ *http.Request) {
	writeObject(w, http.StatusOK, map[string]string{"status": "ok"})
}

func serveReadiness(w http.ResponseWriter, r *http.Request, _ *snapshot.Snapshot) {
	serveLiveness(w, r)
}

func serveUnknownRoute(w http.ResponseWriter, _ *http.Request) {
	writeError(w, http.StatusNotFound, "no route has this path")
}

// getFileStem returns the {file} path segment without ".json", or "" if it lacks that extension.
func getFileStem(r *http.Request) string {
	if stem, found := strings.CutSuffix(r.PathValue("file"), ".json"); found {
		return stem
	}
	return ""
}

package snapshot

import (
	"strings"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/payload"
)

type searchEntry struct {
	ID             string        `json:"id"`
	Date           string        `json:"date"`
	Theater        event.FrontID `json:"theater"`
	Kind           event.Kind    `json:"kind"`
	Severity       int           `json:"severity"`
	Title          string        `json:"title"`
	LocationName   string        `json:"locationName,omitempty"`
	HardwareLabels []string      `json:"hardwareLabels,omitempty"`
}

func newSearchEntry(e event.Event) searchEntry {
	entry := searchEntry{
		ID:           e.ID,
		Date:         e.Date(),
		Theater:      e.Theater,
		Kind:         e.Kind,
		Severity:     e.Severity,
		Title:        e.Title,
		LocationName: e.LocationName,
	}
	for _, hardware := range e.Hardware {
		entry.HardwareLabels = append(entry.HardwareLabels, hardware.Label)
	}
	return entry
}

func buildSearchYear(archive *Archive, year string) payload.Payload {
	var encodedEntries [][]byte
	for _, date := range archive.dates {
		if strings.HasPrefix(date, year) {
			encodedEntries = append(encodedEntries, archive.Days[date].searchEntries...)
		}
	}
	return payload.New(joinJSONArray(encodedEntries))
}

package snapshot

import (
	"bytes"
	"encoding/json"
	"fmt"
	"slices"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/payload"
)

const removalNote = "The source that this summary came from no longer lists it."

// Day is one UTC day of the archive. A day that lost all its events remains, with an empty list,
// because a client may still hold an index that names it.
type Day struct {
	FileKey string
	Events  payload.Payload

	// entries holds the day's records of any status, oldest first.
	entries []*Entry
	// searchEntries holds one encoded searchEntry per published event.
	searchEntries [][]byte
}

// Entry is the answer for one event id.
type Entry struct {
	ID string
	// Event is set for a published event, and RetractionNote for one that was withdrawn.
	Event          payload.Payload
	RetractionNote string

	replacedBy string
	occurrence event.Occurrence
}

// IsPublished reports whether Event is set.
func (e *Entry) IsPublished() bool {
	return e.occurrence.Status == event.StatusPublished
}

func buildDay(date string, records []event.Record) (Day, error) {
	slices.SortFunc(records, func(a, b event.Record) int { return event.CompareByTime(a.Event, b.Event) })

	var day Day
	var published []*Entry
	var encodedEvents [][]byte
	for _, record := range records {
		entry := newEntry(record)
		day.entries = append(day.entries, entry)
		if !entry.IsPublished() {
			continue
		}
		encodedEvent, err := json.Marshal(record.Event)
		if err != nil {
			return Day{}, fmt.Errorf("encode event %q: %w", entry.ID, err)
		}
		encodedSearchEntry, err := json.Marshal(newSearchEntry(record.Event))
		if err != nil {
			return Day{}, fmt.Errorf("encode search entry %q: %w", entry.ID, err)
		}
		published = append(published, entry)
		encodedEvents = append(encodedEvents, encodedEvent)
		day.searchEntries = append(day.searchEntries, encodedSearchEntry)
	}
	day.Events = payload.New(joinJSONArray(encodedEvents))
	day.FileKey = date + "-" + day.Events.Hash

	// Each event's body is a slice of the day's array, which halves the memory of the archive.
	offset := len("[")
	for index, entry := range published {
		end := offset + len(encodedEvents[index])
		entry.Event = payload.NewUncompressed(day.Events.Content[offset:end])
		offset = end + len(",")
	}
	return day, nil
}

func newEntry(record event.Record) *Entry {
	entry := &Entry{
		ID:             record.Event.ID,
		RetractionNote: record.RetractionNote,
		replacedBy:     record.ReplacedBy,
		occurrence: event.Occurrence{
			Front:      record.Event.Theater,
			Origin:     record.Origin,
			Status:     record.Status,
			OccurredAt: record.Event.OccurredAt,
		},
	}
	if record.Status == event.StatusRemoved {
		entry.RetractionNote = removalNote
	}
	return entry
}

func (d *Day) countPublishedEvents() int {
	return len(d.searchEntries)
}

func joinJSONArray(encodedItems [][]byte) []byte {
	return slices.Concat([]byte("["), bytes.Join(encodedItems, []byte(",")), []byte("]"))
}

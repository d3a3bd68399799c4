package snapshot

import (
	"bytes"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/payload"
)

const feedWindow = 72 * time.Hour

type feed struct {
	Events  []json.RawMessage `json:"events"`
	Fronts  []event.Front     `json:"fronts"`
	Straits []event.Strait    `json:"straits"`
}

// buildFeed returns the feed as of now, which is previous if its content is the same.
func buildFeed(archive *Archive, previous payload.Payload, now time.Time) (payload.Payload, error) {
	events := []json.RawMessage{}
	var occurrences []event.Occurrence
	for _, entry := range listRecentEntries(archive, event.GetCountWindowStart(now)) {
		occurrences = append(occurrences, entry.occurrence)
		if entry.IsPublished() && now.Sub(entry.occurrence.OccurredAt) <= feedWindow {
			events = append(events, entry.Event.Content)
		}
	}

	encoded, err := json.Marshal(feed{Events: events, Fronts: event.SummarizeFronts(occurrences, now), Straits: archive.straits})
	if err != nil {
		return payload.Payload{}, fmt.Errorf("encode feed: %w", err)
	}
	if bytes.Equal(encoded, previous.Content) {
		return previous, nil
	}
	return payload.New(encoded), nil
}

// listRecentEntries returns entries newest first, down to the first published one before start.
func listRecentEntries(archive *Archive, start time.Time) []*Entry {
	var entries []*Entry
	for _, date := range slices.Backward(archive.dates) {
		for _, entry := range slices.Backward(archive.Days[date].entries) {
			entries = append(entries, entry)
			if entry.IsPublished() && entry.occurrence.OccurredAt.Before(start) {
				return entries
			}
		}
	}
	return entries
}

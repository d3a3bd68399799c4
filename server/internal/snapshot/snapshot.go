// Package snapshot holds every API response in memory, already encoded and compressed.
package snapshot

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"maps"
	"slices"
	"time"

	"groundtrack/server/internal/event"
)

const feedWindow = 72 * time.Hour

// Body is one response body. Hash derives from the content alone.
type Body struct {
	JSON []byte
	Gzip []byte
	Hash string
}

// Day is the response for one archive day.
type Day struct {
	FileKey string
	Body    Body
}

// Snapshot is an immutable set of responses.
type Snapshot struct {
	Feed     Body
	DayIndex Body
	Days     map[string]Day
	Events   map[string]Body
}

type feed struct {
	Events  []event.Event  `json:"events"`
	Fronts  []event.Front  `json:"fronts"`
	Straits []event.Strait `json:"straits"`
}

type dayIndexEntry struct {
	Date    string `json:"date"`
	Count   int    `json:"count"`
	FileKey string `json:"fileKey"`
}

// Build encodes the responses for events as of now.
func Build(events []event.Event, now time.Time) (*Snapshot, error) {
	snapshot := &Snapshot{Days: map[string]Day{}, Events: map[string]Body{}}
	eventsByDate := map[string][]event.Event{}
	recentEvents := []event.Event{}
	var err error
	for _, e := range slices.SortedFunc(slices.Values(events), event.CompareByTime) {
		eventsByDate[e.Date()] = append(eventsByDate[e.Date()], e)
		if now.Sub(e.OccurredAt) <= feedWindow {
			recentEvents = append(recentEvents, e)
		}
		if snapshot.Events[e.ID], err = encodeBody(e); err != nil {
			return nil, err
		}
	}
	slices.Reverse(recentEvents)

	index := []dayIndexEntry{}
	for _, date := range slices.Sorted(maps.Keys(eventsByDate)) {
		body, err := encodeBody(eventsByDate[date])
		if err != nil {
			return nil, err
		}
		fileKey := date + "-" + body.Hash
		snapshot.Days[date] = Day{FileKey: fileKey, Body: body}
		index = append(index, dayIndexEntry{Date: date, Count: len(eventsByDate[date]), FileKey: fileKey})
	}
	if snapshot.DayIndex, err = encodeBody(index); err != nil {
		return nil, err
	}
	snapshot.Feed, err = encodeBody(feed{Events: recentEvents, Fronts: event.SummarizeFronts(events, now), Straits: []event.Strait{}})
	return snapshot, err
}

func encodeBody(value any) (Body, error) {
	encoded, err := json.Marshal(value)
	if err != nil {
		return Body{}, err
	}
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err = writer.Write(encoded)
	if err := errors.Join(err, writer.Close()); err != nil {
		return Body{}, err
	}
	digest := sha256.Sum256(encoded)
	return Body{JSON: encoded, Gzip: compressed.Bytes(), Hash: hex.EncodeToString(digest[:8])}, nil
}

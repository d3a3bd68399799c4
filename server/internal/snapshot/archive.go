package snapshot

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"runtime"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/payload"
)

const (
	revisionTimeout = 5 * time.Second
	loadTimeout     = 2 * time.Minute
)

// Archive holds the responses that depend on the store alone, not on the clock.
type Archive struct {
	DayIndex payload.Payload
	// Days is keyed by YYYY-MM-DD, and SearchYears by YYYY.
	Days        map[string]*Day
	SearchYears map[string]payload.Payload

	revision int64
	// dates holds the keys of Days in ascending order.
	dates   []string
	entries map[string]*Entry
	straits []event.Strait
}

type dayIndexEntry struct {
	Date    string `json:"date"`
	Count   int    `json:"count"`
	FileKey string `json:"fileKey"`
}

// FindEntry returns the Entry for id. A replaced id resolves to the editor's record that replaced it.
func (a *Archive) FindEntry(id string) (*Entry, bool) {
	entry, found := a.entries[id]
	if found && entry.replacedBy != "" {
		entry, found = a.entries[entry.replacedBy]
	}
	return entry, found
}

// loadArchive returns the archive at the store's latest revision, which is previous if nothing changed.
func loadArchive(ctx context.Context, store Store, previous *Archive) (*Archive, error) {
	revisionCtx, cancel := context.WithTimeout(ctx, revisionTimeout)
	defer cancel()

	switch revision, err := store.LoadLatestRevision(revisionCtx); {
	case err != nil:
		return nil, err
	case previous == nil || revision < previous.revision: // A restored backup lowers the revision.
		return applyChanges(ctx, store, &Archive{}, revision)
	case revision > previous.revision:
		return applyChanges(ctx, store, previous, revision)
	default:
		return previous, nil
	}
}

// applyChanges returns a copy of previous in which the changed days, and their years, are rebuilt.
func applyChanges(ctx context.Context, store Store, previous *Archive, revision int64) (*Archive, error) {
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()

	straits, err := store.LoadStraits(ctx)
	if err != nil {
		return nil, err
	}
	changedDays, err := loadChangedDays(ctx, store, previous.revision)
	if err != nil {
		return nil, err
	}

	archive := &Archive{
		Days:        map[string]*Day{},
		SearchYears: map[string]payload.Payload{},
		revision:    revision,
		straits:     straits.ListCurrent(),
	}
	maps.Copy(archive.Days, previous.Days)
	maps.Copy(archive.Days, changedDays)
	if err := archive.indexDays(); err != nil {
		return nil, err
	}

	changedYears := map[string]bool{}
	for date := range changedDays {
		changedYears[date[:len("YYYY")]] = true
	}
	maps.Copy(archive.SearchYears, previous.SearchYears)
	for year := range changedYears {
		archive.SearchYears[year] = buildSearchYear(archive, year)
	}
	return archive, nil
}

// loadChangedDays builds the days concurrently while the store is still reading, and returns them by date.
func loadChangedDays(ctx context.Context, store Store, sinceRevision int64) (map[string]*Day, error) {
	days := map[string]*Day{}
	var builders errgroup.Group
	builders.SetLimit(runtime.GOMAXPROCS(0))
	err := store.LoadChangedDays(ctx, sinceRevision, func(date string, records []event.Record) {
		day := new(Day)
		days[date] = day
		builders.Go(func() (err error) {
			*day, err = buildDay(date, records)
			return err
		})
	})
	return days, errors.Join(err, builders.Wait())
}

// indexDays derives dates, entries and DayIndex from Days.
func (a *Archive) indexDays() error {
	a.dates = slices.Sorted(maps.Keys(a.Days))
	a.entries = map[string]*Entry{}
	index := []dayIndexEntry{}
	for _, date := range a.dates {
		day := a.Days[date]
		for _, entry := range day.entries {
			a.entries[entry.ID] = entry
		}
		if count := day.countPublishedEvents(); count > 0 {
			index = append(index, dayIndexEntry{Date: date, Count: count, FileKey: day.FileKey})
		}
	}
	encoded, err := json.Marshal(index)
	if err != nil {
		return fmt.Errorf("encode day index: %w", err)
	}
	a.DayIndex = payload.New(encoded)
	return nil
}

// Package snapshot holds every API response in memory, already encoded, and keeps it current.
package snapshot

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"time"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/payload"
)

const refreshInterval = 250 * time.Millisecond

// Snapshot is an immutable set of responses. Successive snapshots share what did not change.
type Snapshot struct {
	*Archive
	Feed payload.Payload
}

// Store is the database that snapshots are built from.
type Store interface {
	LoadLatestRevision(ctx context.Context) (int64, error)
	LoadChangedDays(ctx context.Context, sinceRevision int64, visitDay func(date string, records []event.Record)) error
	LoadStraits(ctx context.Context) (event.StraitRecords, error)
}

// Refresher replaces the current Snapshot as the store changes and as time passes.
type Refresher struct {
	store   Store
	getNow  func() time.Time
	current atomic.Pointer[Snapshot]
}

// NewRefresher returns a Refresher that has no snapshot yet.
func NewRefresher(store Store, getNow func() time.Time) *Refresher {
	return &Refresher{store: store, getNow: getNow}
}

// GetCurrent returns the current Snapshot, or nil before the first successful Refresh.
func (r *Refresher) GetCurrent() *Snapshot {
	return r.current.Load()
}

// Refresh applies the store's changes and moves the feed window. When the store fails, the window
// still moves over the last archive. Calls must not overlap.
func (r *Refresher) Refresh(ctx context.Context) error {
	var next Snapshot
	if previous := r.current.Load(); previous != nil {
		next = *previous
	}

	archive, storeErr := loadArchive(ctx, r.store, next.Archive)
	if storeErr == nil {
		next.Archive = archive
	} else if next.Archive == nil {
		return storeErr
	}

	feed, err := buildFeed(next.Archive, next.Feed, r.getNow())
	if err != nil {
		return errors.Join(storeErr, err)
	}
	next.Feed = feed
	r.current.Store(&next)
	return storeErr
}

// Run calls Refresh periodically until ctx is canceled. It logs the start and the end of an outage.
func (r *Refresher) Run(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(refreshInterval)
	defer ticker.Stop()

	isFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		err := r.Refresh(ctx)
		if err != nil && !isFailing && ctx.Err() == nil {
			logger.ErrorContext(ctx, "snapshot refresh failed; retrying", "error", err)
		}
		if err == nil && isFailing {
			logger.InfoContext(ctx, "snapshot refresh recovered")
		}
		isFailing = err != nil
	}
}

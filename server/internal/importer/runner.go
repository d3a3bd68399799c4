// Package importer copies events from publishers into the store. Each subpackage with a Source covers one publisher.
package importer

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"sync"
	"time"

	"groundtrack/server/internal/event"
)

// AllDays is the dayCount that imports the whole archive.
const AllDays = 0

// ErrAlreadyRunning reports that another process holds the import lock.
var ErrAlreadyRunning = errors.New("another import is running on this database")

// Store persists imported events and the sources' checkpoints.
type Store interface {
	TryLockImport(ctx context.Context) (release func(), acquired bool, err error)
	LoadImportState(ctx context.Context, origin event.Origin) (map[string]json.RawMessage, error)
	ApplyImport(ctx context.Context, batch event.ImportBatch) (event.ImportCounts, error)
}

// Source reads one publisher.
type Source interface {
	Origin() event.Origin
	// Import commits the publisher's changes through job. Batches committed before an error stay committed.
	Import(ctx context.Context, job *Job) error
}

// Runner runs sources against a store.
type Runner struct {
	Store   Store
	Sources []Source
	// BuildID identifies the code that converts records to events. It must not be empty.
	BuildID string
	Now     func() time.Time
	Logger  *slog.Logger
	// OnProgress is optional. It is called from each source's goroutine.
	OnProgress func(origin event.Origin, doneCount, totalCount int)
}

// Result is the outcome of one source's import. With an Err, the counts cover the batches committed before it.
type Result struct {
	Origin event.Origin
	event.ImportCounts
	// SkippedCounts maps a reason to the number of records that gave no event for that reason.
	SkippedCounts map[string]int
	Err           error
}

// SumSkipped returns the number of skipped records over all reasons.
func (r Result) SumSkipped() int {
	sum := 0
	for _, skippedCount := range r.SkippedCounts {
		sum += skippedCount
	}
	return sum
}

// Run imports today and the dayCount UTC days before it.
// Sources run concurrently, and one that fails does not stop the others.
func (r *Runner) Run(ctx context.Context, dayCount int) ([]Result, error) {
	release, acquired, err := r.Store.TryLockImport(ctx)
	if err != nil {
		return nil, err
	}
	if !acquired {
		return nil, ErrAlreadyRunning
	}
	defer release()

	now := r.Now().UTC().Truncate(time.Second)
	results := make([]Result, len(r.Sources))
	var group sync.WaitGroup
	for index, source := range r.Sources {
		group.Go(func() { results[index] = r.runSource(ctx, source, now, dayCount) })
	}
	group.Wait()
	return results, nil
}

func (r *Runner) runSource(ctx context.Context, source Source, now time.Time, dayCount int) Result {
	job := &Job{
		Now:      now,
		FirstDay: computeFirstDay(now, dayCount),
		BuildID:  r.BuildID,
		Logger:   r.Logger.With("source", source.Origin()),
		runner:   r,
		result:   Result{Origin: source.Origin(), SkippedCounts: map[string]int{}},
	}
	job.result.Err = job.importSource(ctx, source)
	return job.result
}

func computeFirstDay(now time.Time, dayCount int) time.Time {
	const day = 24 * time.Hour
	archiveDayCount := int(now.Sub(event.ArchiveStart) / day)
	if dayCount == AllDays || dayCount > archiveDayCount {
		return event.ArchiveStart
	}
	return now.Truncate(day).AddDate(0, 0, -dayCount)
}

package importer

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"groundtrack/server/internal/event"
)

const skipInvalid = "failed validation"

// Job is one import of one source. It gives the source its time range and checkpoints, and stores its output.
type Job struct {
	// Now is the start of the import, in UTC.
	Now time.Time
	// FirstDay is the start of the earliest UTC day to import.
	FirstDay time.Time
	// BuildID is Runner.BuildID. A source reads again whatever a build with another ID imported.
	BuildID string
	Logger  *slog.Logger

	runner      *Runner
	checkpoints map[string]json.RawMessage
	result      Result
}

// Batch is a set of changes that is committed in one transaction.
type Batch struct {
	Events     []event.Event
	RemovedIDs []string
	// Checkpoints are stored as JSON by key, for LoadCheckpoint in later imports.
	Checkpoints map[string]any
}

func (j *Job) importSource(ctx context.Context, source Source) (err error) {
	// Sources parse text that anyone can edit, and scheduled imports share a process with the API.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	if j.checkpoints, err = j.runner.Store.LoadImportState(ctx, source.Origin()); err != nil {
		return err
	}
	return source.Import(ctx, j)
}

// LoadCheckpoint decodes into target the value that key had when the job started.
// It leaves target unchanged if key had none.
func (j *Job) LoadCheckpoint(key string, target any) error {
	encoded, ok := j.checkpoints[key]
	if !ok {
		return nil
	}
	if err := json.Unmarshal(encoded, target); err != nil {
		return fmt.Errorf("decode checkpoint %q: %w", key, err)
	}
	return nil
}

// CommitBatch stores batch atomically. An invalid event is logged and skipped, and its stored version is kept.
func (j *Job) CommitBatch(ctx context.Context, batch Batch) error {
	importBatch := event.ImportBatch{
		Origin:     j.result.Origin,
		RemovedIDs: batch.RemovedIDs,
		State:      map[string]json.RawMessage{},
	}
	for _, e := range batch.Events {
		e.UpdatedAt = j.Now
		if err := event.Validate(e, j.Now); err != nil {
			j.Logger.Warn("skipped invalid event", "id", e.ID, "error", err)
			j.CountSkipped(skipInvalid)
			continue
		}
		importBatch.Events = append(importBatch.Events, e)
	}
	for key, checkpoint := range batch.Checkpoints {
		encoded, err := json.Marshal(checkpoint)
		if err != nil {
			return fmt.Errorf("encode checkpoint %q: %w", key, err)
		}
		importBatch.State[key] = encoded
	}

	counts, err := j.runner.Store.ApplyImport(ctx, importBatch)
	if err != nil {
		return err
	}
	j.result.Added += counts.Added
	j.result.Changed += counts.Changed
	j.result.Removed += counts.Removed
	j.result.Unchanged += counts.Unchanged
	j.result.Overridden += counts.Overridden
	return nil
}

// CountSkipped records that one of the publisher's records gave no event for reason.
func (j *Job) CountSkipped(reason string) {
	j.result.SkippedCounts[reason]++
}

// ReportProgress records that doneCount of totalCount units of work are committed.
func (j *Job) ReportProgress(doneCount, totalCount int) {
	if j.runner.OnProgress != nil {
		j.runner.OnProgress(j.result.Origin, doneCount, totalCount)
	}
}

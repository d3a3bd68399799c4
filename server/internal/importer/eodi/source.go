// Package eodi imports both sides' drone bulletins from the European Observatory of Drone Incidents.
package eodi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/importer/publisher"
)

const (
	checkpointKey     = "document"
	requestsPerMinute = 10
	maxBodyBytes      = 128 << 20
)

// Reasons why a bulletin gives no event.
const (
	skipMalformed  = "malformed record"
	skipTooOld     = "before the first imported day"
	skipDuplicate  = "counted in another bulletin"
	skipNoCount    = "no drone count"
	skipUnfinished = "period has not ended"
)

// checkpoint describes the most recently imported document.
type checkpoint struct {
	ETag     string    `json:"etag"`
	FirstDay time.Time `json:"firstDay"`
	BuildID  string    `json:"buildId"`
	// ExpiresAt is the earliest end of a period that had not ended, or zero if all had.
	ExpiresAt time.Time `json:"expiresAt,omitzero"`
	// EventTimes maps the ID of every imported event to its OccurredAt.
	EventTimes map[string]time.Time `json:"eventTimes"`
}

// isCurrent reports whether job would gain nothing from importing the same document again.
func (c checkpoint) isCurrent(job *importer.Job) bool {
	isExpired := !c.ExpiresAt.IsZero() && !job.Now.Before(c.ExpiresAt)
	return c.BuildID == job.BuildID && !c.FirstDay.After(job.FirstDay) && !isExpired
}

// Source imports EODI's ucrania.json.
type Source struct {
	documentURL string
	client      *publisher.Client
}

// NewSource creates a Source for the document at documentURL. contact identifies the operator and may be empty.
func NewSource(documentURL, contact string) *Source {
	policy := publisher.Policy{Contact: contact, RequestsPerMinute: requestsPerMinute, MaxBodyBytes: maxBodyBytes}
	return &Source{documentURL: documentURL, client: publisher.NewClient(policy)}
}

// Origin implements importer.Source.
func (s *Source) Origin() event.Origin {
	return event.OriginEODI
}

// Import implements importer.Source. It makes one conditional request and commits at most one batch.
func (s *Source) Import(ctx context.Context, job *importer.Job) error {
	previous := checkpoint{EventTimes: map[string]time.Time{}}
	if err := job.LoadCheckpoint(checkpointKey, &previous); err != nil {
		return err
	}
	header := http.Header{}
	if previous.ETag != "" && previous.isCurrent(job) {
		header.Set("If-None-Match", previous.ETag)
	}
	response, err := s.client.Get(ctx, s.documentURL, header)
	if err != nil {
		return err
	}
	if response.StatusCode == http.StatusNotModified {
		return nil
	}
	bulletins, isComplete, err := decodeDocument(job, response.Body)
	if err != nil {
		return fmt.Errorf("decode document: %w", err)
	}

	next := checkpoint{
		ETag:       response.Header.Get("ETag"),
		FirstDay:   job.FirstDay,
		BuildID:    job.BuildID,
		ExpiresAt:  findNextPeriodEnd(bulletins, job.Now),
		EventTimes: previous.EventTimes,
	}
	var batch importer.Batch
	for _, c := range mergeBulletins(selectBulletins(job, bulletins)) {
		e := buildEvent(c)
		batch.Events = append(batch.Events, e)
		next.EventTimes[e.ID] = e.OccurredAt
	}
	if isComplete {
		batch.RemovedIDs = listRemovedIDs(job, next.EventTimes, batch.Events)
	}
	for _, id := range batch.RemovedIDs {
		delete(next.EventTimes, id)
	}
	batch.Checkpoints = map[string]any{checkpointKey: next}
	return job.CommitBatch(ctx, batch)
}

// decodeDocument returns the well-formed bulletins in body. isComplete is false if any record was malformed.
func decodeDocument(job *importer.Job, body []byte) (bulletins []bulletin, isComplete bool, err error) {
	var document struct {
		Records []json.RawMessage `json:"ataques"`
	}
	if err := json.Unmarshal(body, &document); err != nil {
		return nil, false, err
	}
	if len(document.Records) == 0 {
		return nil, false, errors.New("ataques is missing or empty")
	}

	var recordErr error
	for index, record := range document.Records {
		b, err := decodeBulletin(record)
		if err != nil {
			recordErr = fmt.Errorf("ataques[%d]: %w", index, err)
			job.CountSkipped(skipMalformed)
			continue
		}
		bulletins = append(bulletins, b)
	}
	if len(bulletins) == 0 {
		return nil, false, fmt.Errorf("every record is malformed: %w", recordErr)
	}
	if recordErr != nil {
		job.Logger.Warn("skipped malformed records", "count", len(document.Records)-len(bulletins), "lastError", recordErr)
	}
	return bulletins, recordErr == nil, nil
}

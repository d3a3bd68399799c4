// Package wikipedia imports events from the day pages of English Wikipedia's Current events portal.
package wikipedia

import (
	"context"
	"slices"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/importer/publisher"
	"groundtrack/server/internal/importer/wikipedia/extract"
	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

// Wikimedia's rate limits depend on whether the User-Agent holds a contact.
const (
	identifiedRequestsPerMinute = 200
	anonymousRequestsPerMinute  = 10
	maxBodyBytes                = 16 << 20
)

// Reasons for giving no event, in addition to those of package extract.
const (
	skipPending        = "edit is under 60 minutes old"
	skipDuplicate      = "listed twice on its page"
	skipUnreadablePage = "unreadable page"
)

// Source imports day pages through the Action API.
type Source struct {
	api         apiClient
	isAnonymous bool
}

// NewSource creates a Source for the api.php at apiURL. contact identifies the operator and may be empty.
func NewSource(apiURL, contact string) *Source {
	policy := publisher.Policy{Contact: contact, RequestsPerMinute: identifiedRequestsPerMinute, MaxBodyBytes: maxBodyBytes}
	if contact == "" {
		policy.RequestsPerMinute = anonymousRequestsPerMinute
	}
	return &Source{api: apiClient{endpointURL: apiURL, client: publisher.NewClient(policy)}, isAnonymous: contact == ""}
}

// Origin implements importer.Source.
func (s *Source) Origin() event.Origin {
	return event.OriginWikipedia
}

// Import implements importer.Source. It commits pages in batches, newest first, together with their checkpoints,
// so an interrupted import resumes at the first uncommitted batch. Progress is reported in pages.
func (s *Source) Import(ctx context.Context, job *importer.Job) error {
	pages, cursor, err := s.selectPages(ctx, job)
	if err != nil {
		return err
	}
	if s.isAnonymous && len(pages) > maxTitleCount {
		job.Logger.Warn("this import takes minutes at Wikimedia's anonymous rate limit; set IMPORT_CONTACT to raise it",
			"pageCount", len(pages))
	}
	cache := newGeotagCache(s.api, job)
	doneCount := 0
	for chunk := range slices.Chunk(pages, maxTitleCount) {
		if err := s.importPages(ctx, job, chunk, cache); err != nil {
			return err
		}
		doneCount += len(chunk)
		job.ReportProgress(doneCount, len(pages))
	}
	return job.CommitBatch(ctx, importer.Batch{Checkpoints: map[string]any{cursorKey: cursor}})
}

func (s *Source) importPages(ctx context.Context, job *importer.Job, pages []*dayPage, cache *geotagCache) error {
	revisions, err := s.api.fetchRevisions(ctx, listTitles(pages))
	if err != nil {
		return err
	}
	itemsByTitle := parseRevisions(job, revisions)
	batch := importer.Batch{Checkpoints: map[string]any{}}
	if err := cache.loadTitles(ctx, listLocationTitles(itemsByTitle), &batch); err != nil {
		return err
	}

	for _, page := range pages {
		title := page.formatTitle()
		if items, isReadable := itemsByTitle[title]; isReadable {
			page.applyRevision(job, revisions[title], extractCandidates(job, items, cache.geotags), &batch)
		} else {
			// The page keeps its events, and is read again when its revision ID is next compared.
			page.checkpoint.RevisionID = 0
		}
		page.checkpoint.BuildID = job.BuildID
		batch.Checkpoints[page.formatCheckpointKey()] = page.checkpoint
	}
	return job.CommitBatch(ctx, batch)
}

// parseRevisions returns the items by page title. A missing, blanked or truncated page has no entry.
func parseRevisions(job *importer.Job, revisions map[string]revision) map[string][]wikitext.Item {
	itemsByTitle := map[string][]wikitext.Item{}
	for title, current := range revisions {
		if current.ID == 0 {
			continue
		}
		items, err := wikitext.ParseDayPage(current.Slots.Main.Content)
		if err != nil || current.isTruncated() {
			job.CountSkipped(skipUnreadablePage)
			continue
		}
		itemsByTitle[title] = items
	}
	return itemsByTitle
}

func listLocationTitles(itemsByTitle map[string][]wikitext.Item) []string {
	var titles []string
	for _, items := range itemsByTitle {
		for _, item := range items {
			titles = append(titles, extract.ListLocationTitles(item)...)
		}
	}
	return titles
}

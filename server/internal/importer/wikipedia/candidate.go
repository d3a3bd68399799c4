package wikipedia

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/importer/wikipedia/extract"
	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

// candidate is a list item of the current revision that reports an event.
type candidate struct {
	item        wikitext.Item
	contentHash string
	// extracted lacks the fields that completeEvent sets.
	extracted event.Event
}

// extractCandidates returns the items of one page that report an event, and counts the others as skipped.
func extractCandidates(job *importer.Job, items []wikitext.Item, geotags map[string]extract.Geotag) []*candidate {
	var candidates []*candidate
	for _, item := range items {
		extracted, skipReason := extract.BuildEvent(item, geotags)
		switch {
		case skipReason != extract.NotSkipped:
			job.CountSkipped(string(skipReason))
		case slices.ContainsFunc(candidates, func(c *candidate) bool { return c.item.Text == item.Text }):
			job.CountSkipped(skipDuplicate)
		default:
			candidates = append(candidates, &candidate{item: item, contentHash: hashItem(item), extracted: extracted})
		}
	}
	return candidates
}

// hashItem covers links and topics too, because editing them can move an event without changing its text.
func hashItem(item wikitext.Item) string {
	hash := sha256.Sum256(fmt.Appendf(nil, "%#v", item))
	return hex.EncodeToString(hash[:12])
}

func (c *candidate) listURLs() []string {
	urls := make([]string, len(c.item.Citations))
	for index, citation := range c.item.Citations {
		urls[index] = citation.URL
	}
	return urls
}

// completeEvent returns c's event with its ID, times, sources and attribution. day is the start of its page's day.
func completeEvent(c *candidate, item *trackedItem, day time.Time) event.Event {
	noon, endOfDay := day.Add(12*time.Hour), day.Add(24*time.Hour-time.Second)

	e := c.extracted
	e.ID = item.ID
	e.TimePrecision = event.PrecisionDay
	e.ReportedAt = clampTime(item.FirstSeenAt, day, endOfDay)
	e.OccurredAt = clampTime(item.FirstSeenAt, day, noon)
	for _, citation := range c.item.Citations {
		e.Sources = append(e.Sources, event.Source{Outlet: citation.Outlet, URL: citation.URL, PublishedAt: e.ReportedAt})
	}
	e.Attribution = &event.Attribution{
		Name:    "Wikipedia contributors",
		URL:     fmt.Sprintf("https://en.wikipedia.org/w/index.php?oldid=%d", item.Published.RevisionID),
		License: "CC BY-SA 4.0",
	}
	return e
}

func clampTime(value, earliest, latest time.Time) time.Time {
	switch {
	case value.Before(earliest):
		return earliest
	case value.After(latest):
		return latest
	default:
		return value
	}
}

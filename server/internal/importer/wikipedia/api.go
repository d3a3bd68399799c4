package wikipedia

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"time"

	"groundtrack/server/internal/importer/publisher"
	"groundtrack/server/internal/importer/wikipedia/extract"
)

const (
	// maxTitleCount is the Action API's limit on titles per request.
	maxTitleCount = 50
	// maxReplyCount ends a continuation that makes no progress. Each reply completes at least one title.
	maxReplyCount = maxTitleCount
)

// apiClient queries MediaWiki's Action API. Its methods accept at most maxTitleCount titles.
type apiClient struct {
	endpointURL string
	client      *publisher.Client
}

// revision is the current revision of a page. The zero value stands for a missing page.
type revision struct {
	ID        int64     `json:"revid"`
	Timestamp time.Time `json:"timestamp"`
	// Size is the length of the complete content in bytes.
	Size  int `json:"size"`
	Slots struct {
		Main struct {
			Content string `json:"content"`
		} `json:"main"`
	} `json:"slots"`
}

// isTruncated reports whether the reply holds only part of the revision's content.
func (r revision) isTruncated() bool {
	return len(r.Slots.Main.Content) < r.Size
}

type apiPage struct {
	Title       string           `json:"title"`
	IsMissing   bool             `json:"missing"`
	Revisions   []revision       `json:"revisions"`
	Coordinates []extract.Geotag `json:"coordinates"`
}

type titleMapping struct {
	From string `json:"from"`
	To   string `json:"to"`
}

// queryResult is the "query" member of a reply. After a continuation, Pages can hold a title more than once.
type queryResult struct {
	Normalized []titleMapping `json:"normalized"`
	Redirects  []titleMapping `json:"redirects"`
	Pages      []apiPage      `json:"pages"`
	// Interwiki lists the titles that belong to another wiki and so have no page.
	Interwiki []struct{} `json:"interwiki"`
}

type apiReply struct {
	Error *struct {
		Code string `json:"code"`
		Info string `json:"info"`
	} `json:"error"`
	Continue map[string]string `json:"continue"`
	Query    queryResult       `json:"query"`
}

// fetchRevisionIDs returns the current revision of each title, with only its ID set.
func (c apiClient) fetchRevisionIDs(ctx context.Context, titles []string) (map[string]revision, error) {
	return c.queryRevisions(ctx, titles, url.Values{"prop": {"revisions"}, "rvprop": {"ids"}})
}

// fetchRevisions returns the current revision of each title.
func (c apiClient) fetchRevisions(ctx context.Context, titles []string) (map[string]revision, error) {
	parameters := url.Values{"prop": {"revisions"}, "rvprop": {"ids|timestamp|size|content"}, "rvslots": {"main"}}
	return c.queryRevisions(ctx, titles, parameters)
}

func (c apiClient) queryRevisions(ctx context.Context, titles []string, parameters url.Values) (map[string]revision, error) {
	result, err := c.runQuery(ctx, titles, parameters)
	if err != nil {
		return nil, fmt.Errorf("query revisions: %w", err)
	}
	revisions := map[string]revision{}
	for _, page := range result.Pages {
		if len(page.Revisions) > 0 {
			revisions[page.Title] = page.Revisions[0]
		} else if page.IsMissing {
			revisions[page.Title] = revision{}
		}
	}
	for _, title := range titles {
		if _, ok := revisions[title]; !ok {
			return nil, fmt.Errorf("query revisions: reply has no revision of %q", title)
		}
	}
	return revisions, nil
}

// fetchGeotags returns the primary coordinates by requested title, following redirects.
// A title without coordinates has no entry.
func (c apiClient) fetchGeotags(ctx context.Context, titles []string) (map[string]extract.Geotag, error) {
	parameters := url.Values{"prop": {"coordinates"}, "coprop": {"type|dim|country"}, "colimit": {"max"}, "redirects": {"1"}}
	result, err := c.runQuery(ctx, titles, parameters)
	if err != nil {
		return nil, fmt.Errorf("query coordinates: %w", err)
	}
	geotags := map[string]extract.Geotag{}
	for _, title := range titles {
		pageTitle := resolveTitle(resolveTitle(title, result.Normalized), result.Redirects)
		for _, page := range result.Pages {
			if page.Title == pageTitle && len(page.Coordinates) > 0 {
				geotags[title] = page.Coordinates[0]
			}
		}
	}
	return geotags, nil
}

// resolveTitle follows mappings from title. The iteration limit ends a redirect cycle.
func resolveTitle(title string, mappings []titleMapping) string {
	for range mappings {
		index := slices.IndexFunc(mappings, func(mapping titleMapping) bool { return mapping.From == title })
		if index < 0 {
			break
		}
		title = mappings[index].To
	}
	return title
}

// runQuery sends an action=query request and its continuations, and concatenates their results.
func (c apiClient) runQuery(ctx context.Context, titles []string, moduleParameters url.Values) (queryResult, error) {
	var result queryResult
	var continuation map[string]string
	for range maxReplyCount {
		parameters := url.Values{
			"action":        {"query"},
			"format":        {"json"},
			"formatversion": {"2"},
			"maxlag":        {"5"},
			"titles":        {strings.Join(titles, "|")},
		}
		maps.Copy(parameters, moduleParameters)
		for name, value := range continuation {
			parameters.Set(name, value)
		}

		reply, err := c.fetchReply(ctx, parameters)
		if err != nil {
			return queryResult{}, err
		}
		result.Normalized = append(result.Normalized, reply.Query.Normalized...)
		result.Redirects = append(result.Redirects, reply.Query.Redirects...)
		result.Pages = append(result.Pages, reply.Query.Pages...)
		if len(reply.Continue) == 0 {
			return result, nil
		}
		continuation = reply.Continue
	}
	return queryResult{}, fmt.Errorf("continuation is incomplete after %d replies", maxReplyCount)
}

func (c apiClient) fetchReply(ctx context.Context, parameters url.Values) (apiReply, error) {
	response, err := c.client.Get(ctx, c.endpointURL+"?"+parameters.Encode(), nil)
	if err != nil {
		return apiReply{}, err
	}
	var reply apiReply
	if err := json.Unmarshal(response.Body, &reply); err != nil {
		return apiReply{}, fmt.Errorf("decode reply: %w", err)
	}
	if reply.Error != nil {
		return apiReply{}, fmt.Errorf("API error %q: %s", reply.Error.Code, reply.Error.Info)
	}
	if len(reply.Query.Pages) == 0 && len(reply.Query.Interwiki) == 0 {
		return apiReply{}, errors.New("reply has no pages")
	}
	return reply, nil
}

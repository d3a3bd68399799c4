package wikipedia

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"
)

// A match score is the similarity of two texts, from 0 to 1, plus sharedURLScore if they cite a common URL.
// Either a common URL or a similar text is enough. The sum separates items that cite the same report.
const (
	minMatchScore  = 0.6
	sharedURLScore = 0.6
	identicalScore = 2.0
)

// matchCandidates pairs each tracked item with at most one candidate, highest score first.
// It also returns the candidates that are left over, in page order.
func matchCandidates(items []*trackedItem, candidates []*candidate) (map[*trackedItem]*candidate, []*candidate) {
	type pair struct {
		item      *trackedItem
		candidate *candidate
		score     float64
	}
	var pairs []pair
	for _, item := range items {
		for _, c := range candidates {
			if score := computeMatchScore(item, c); score >= minMatchScore {
				pairs = append(pairs, pair{item, c, score})
			}
		}
	}
	slices.SortStableFunc(pairs, func(a, b pair) int { return cmp.Compare(b.score, a.score) })

	matches := map[*trackedItem]*candidate{}
	unmatched := slices.Clone(candidates)
	for _, p := range pairs {
		if index := slices.Index(unmatched, p.candidate); index >= 0 && matches[p.item] == nil {
			matches[p.item] = p.candidate
			unmatched = slices.Delete(unmatched, index, index+1)
		}
	}
	return matches, unmatched
}

func computeMatchScore(item *trackedItem, c *candidate) float64 {
	if c.contentHash == item.Published.ContentHash {
		return identicalScore
	}
	score := computeSimilarity(item.Text, c.item.Text)
	if slices.ContainsFunc(c.listURLs(), func(url string) bool { return slices.Contains(item.URLs, url) }) {
		score += sharedURLScore
	}
	return score
}

// computeSimilarity returns the Jaccard index of the word sets of a and b.
func computeSimilarity(a, b string) float64 {
	unionSize := countDistinctWords(a + " " + b)
	intersectionSize := countDistinctWords(a) + countDistinctWords(b) - unionSize
	return float64(intersectionSize) / float64(max(unionSize, 1))
}

func countDistinctWords(text string) int {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	slices.Sort(words)
	return len(slices.Compact(words))
}

// buildEventID returns an ID such as "wp-2024-01-15-1a2b3c4d" that none of existingItems has.
// It derives from the text, so databases that import the same revision agree on it.
func buildEventID(day time.Time, added *candidate, existingItems []*trackedItem) string {
	for hash := sha256.Sum256([]byte(added.item.Text)); ; hash = sha256.Sum256(hash[:]) {
		id := fmt.Sprintf("wp-%s-%x", day.Format(time.DateOnly), hash[:4])
		if !slices.ContainsFunc(existingItems, func(item *trackedItem) bool { return item.ID == id }) {
			return id
		}
	}
}

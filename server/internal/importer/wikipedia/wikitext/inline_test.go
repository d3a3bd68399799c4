package wikitext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseDayPageRendersPlainText(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"link label", "A [[Unmanned aerial vehicle|drone]] falls.", "A drone falls."},
		{"link suffix", "An [[Israel]]i jet lands.", "An Israeli jet lands."},
		{"emphasis", "The ''Aurora'' is '''hit'''.", "The Aurora is hit."},
		{"possessive after italics", "The ''Aurora'''s crew leaves.", "The Aurora's crew leaves."},
		{"HTML tag", "A <small>small</small> boat<br/>sinks.", "A small boat sinks."},
		{"footnote", "A boat sinks.<ref name=a>Note</ref>", "A boat sinks."},
		{"entity", "Oil &amp; gas&nbsp;tanks burn.", "Oil & gas tanks burn."},
		{"invisible characters", "A\u200b boat\u00a0 sinks.", "A boat sinks."},
		{"unbalanced brackets", "A [[boat] sinks]].", "A boat sinks."},
		{"embedded file", "[[File:Boat.png]]A boat sinks.", "A boat sinks."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, parseItem(t, "*"+test.markup+citation).Text)
		})
	}
}

func TestParseDayPageNormalizesLinkTitle(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"underscores", "[[Red_Sea]]", "Red Sea"},
		{"fragment", "[[Aden#Port|the port]]", "Aden"},
		{"lower case", "[[al-Mawasi]]", "Al-Mawasi"},
	} {
		t.Run(test.name, func(t *testing.T) {
			links := parseItem(t, "*Near "+test.markup+citation).Links

			require.Len(t, links, 1)
			assert.Equal(t, test.expected, links[0].Title)
		})
	}
}

func TestParseDayPageOmitsInterwikiLink(t *testing.T) {
	actual := parseItem(t, "*Near [[:fr:Gao|Gao]]"+citation)

	assert.Empty(t, actual.Links)
}

func TestParseDayPageGivesLinkOffsetsInBytes(t *testing.T) {
	actual := parseItem(t, "*Près de [[Ségou]]."+citation)

	require.Len(t, actual.Links, 1)
	assert.Equal(t, "Ségou", actual.Text[actual.Links[0].Start:actual.Links[0].End])
}

func TestParseDayPageReadsOutlet(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"italics", "[https://news.example/a (''Daily Example'')]", "Daily Example"},
		{"language note", "[https://news.example/a (Exemple in French)]", "Exemple"},
		{"no label", "[https://news.example/a]", "news.example"},
		{"no closing bracket", "[https://news.example/a (Example News)", "Example News"},
		{"doubled opening bracket", "[[https://news.example/a (Example News)]", "Example News"},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, parseItem(t, "*A boat sinks. "+test.markup).Citations[0].Outlet)
		})
	}
}

func TestParseDayPageDropsRepeatedCitation(t *testing.T) {
	assert.Len(t, parseItem(t, citedItem+citation).Citations, 1)
}

func TestParseDayPageAcceptsOnlyHTTPCitations(t *testing.T) {
	assert.Empty(t, parseSection(t, "*A boat sinks. [javascript:alert(1) (Example News)]"))
}

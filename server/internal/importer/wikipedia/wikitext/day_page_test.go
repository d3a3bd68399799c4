package wikitext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

const (
	conflictHeading = "'''Armed conflicts and attacks'''"
	citation        = " [https://news.example/a (Example News)]"
	citedItem       = "*A drone hits a depot." + citation
)

func buildPage(lines ...string) string {
	return "{{Current events|year=2025|month=03|day=4|content=\n" + strings.Join(lines, "\n") + "\n}}"
}

func parseSection(t *testing.T, lines ...string) []wikitext.Item {
	t.Helper()
	items, err := wikitext.ParseDayPage(buildPage(conflictHeading, strings.Join(lines, "\n")))
	require.NoError(t, err)
	return items
}

func parseItem(t *testing.T, lines ...string) wikitext.Item {
	t.Helper()
	items := parseSection(t, lines...)
	require.Len(t, items, 1)
	return items[0]
}

func TestParseDayPageReturnsTextLinksTopicsAndCitations(t *testing.T) {
	actual := parseItem(t, "*[[Red Sea crisis]]", "**A drone hits [[Aden]]."+citation)

	assert.Equal(t, wikitext.Item{
		Text:      "A drone hits Aden.",
		Links:     []wikitext.Link{{Title: "Aden", Start: 13, End: 17}},
		Topics:    []string{"Red Sea crisis"},
		Citations: []wikitext.Citation{{URL: "https://news.example/a", Outlet: "Example News"}},
	}, actual)
}

func TestParseDayPageAcceptsEveryHeadingForm(t *testing.T) {
	for _, heading := range []string{
		"=== Armed conflicts and attacks ===",
		";Armed conflicts and attacks",
		"'''Attacks and armed conflicts'''",
		"'''Armed attacks and conflicts'''",
		"<!-- a comment -->" + conflictHeading,
		conflictHeading + "\r",
	} {
		t.Run(heading, func(t *testing.T) {
			items, err := wikitext.ParseDayPage(buildPage(heading, citedItem))

			require.NoError(t, err)
			assert.Len(t, items, 1)
		})
	}
}

func TestParseDayPageAcceptsTemplatesBeforeAndAfterContent(t *testing.T) {
	page := "{{Current events|day=4|top=yes}}\n" + conflictHeading + "\n" + citedItem + "\n{{Current events|day=4|bottom=yes}}"

	items, err := wikitext.ParseDayPage(page)

	require.NoError(t, err)
	assert.Len(t, items, 1)
}

func TestParseDayPageIgnoresOtherSections(t *testing.T) {
	actual := parseItem(t, citedItem, "'''Sports'''", "*A team wins."+citation)

	assert.Equal(t, "A drone hits a depot.", actual.Text)
}

func TestParseDayPageReturnsNoItemsWithoutConflictSection(t *testing.T) {
	items, err := wikitext.ParseDayPage(buildPage("'''Sports'''", citedItem))

	require.NoError(t, err)
	assert.Empty(t, items)
}

func TestParseDayPageRejectsIncompletePage(t *testing.T) {
	complete := buildPage(conflictHeading, citedItem)
	for name, page := range map[string]string{
		"empty":            "",
		"replaced":         "This page is gone",
		"truncated":        strings.TrimSuffix(complete, "}}"),
		"no heading":       buildPage(citedItem),
		"unclosed comment": buildPage(conflictHeading, "<!--", citedItem),
		"invalid UTF-8":    buildPage(conflictHeading, citedItem+"\xff"),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := wikitext.ParseDayPage(page)

			assert.ErrorIs(t, err, wikitext.ErrNotDayPage)
		})
	}
}

func TestParseDayPageDropsUncitedItem(t *testing.T) {
	assert.Empty(t, parseSection(t, "*A drone hits a depot."))
}

func TestParseDayPageDropsOversizedItem(t *testing.T) {
	actual := parseItem(t, "*Text "+strings.Repeat("[", 1_000_000)+citation, citedItem)

	assert.Equal(t, "A drone hits a depot.", actual.Text)
}

func TestParseDayPageKeepsTopicsAcrossSkippedListLevel(t *testing.T) {
	actual := parseItem(t, "*War", "***Campaign", "****"+citedItem)

	assert.Equal(t, []string{"War", "Campaign"}, actual.Topics)
}

func TestParseDayPageDropsTopicsOfEarlierBranch(t *testing.T) {
	actual := parseItem(t, "*First war", "**Campaign", "*Second war", "*"+citedItem)

	assert.Equal(t, []string{"Second war"}, actual.Topics)
}

func TestParseDayPageReturnsCitedParentAndChild(t *testing.T) {
	items := parseSection(t, citedItem, "**A fire spreads."+citation)

	require.Len(t, items, 2)
	assert.Equal(t, []string{"A drone hits a depot."}, items[1].Topics)
}

func TestParseDayPageJoinsCitationOnNextLine(t *testing.T) {
	actual := parseItem(t, "*A drone hits a depot.", citation)

	assert.Len(t, actual.Citations, 1)
}

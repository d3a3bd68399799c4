package wikitext_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

func FuzzParseDayPage(f *testing.F) {
	f.Add(buildPage(conflictHeading, "*[[War]]", "***An [[Israel]]i [[Drone|drone]] hits [[Tyre, Lebanon#Port|Tyre]]."+citation))
	f.Add(buildPage("=== Armed conflicts ===", "*{{USS|Example|DDG-1|6}} sails {{convert|5|to|9|km}}.", citation))
	f.Add(buildPage("<!-- note -->"+conflictHeading, "*''A''&nbsp;[[boat] <b>sinks</b>.<ref>x</ref> [[https://a.example/?a&amp;b (A in French)"))

	f.Fuzz(func(t *testing.T, page string) {
		items, err := wikitext.ParseDayPage(page)
		if err != nil {
			require.ErrorIs(t, err, wikitext.ErrNotDayPage)
		}
		for _, item := range items {
			requireValidItem(t, item)
		}
	})
}

func requireValidItem(t *testing.T, item wikitext.Item) {
	t.Helper()
	require.NotEmpty(t, item.Text)
	require.True(t, utf8.ValidString(item.Text))
	require.Equal(t, strings.Join(strings.Fields(item.Text), " "), item.Text)

	previousEnd := 0
	for _, link := range item.Links {
		require.NotEmpty(t, link.Title)
		require.NotContains(t, link.Title, "|", "the API separates titles with |")
		require.IsNonDecreasing(t, []int{previousEnd, link.Start, link.End - 1, len(item.Text) - 1})
		previousEnd = link.End
	}

	require.NotEmpty(t, item.Citations)
	for _, cited := range item.Citations {
		require.True(t, strings.HasPrefix(cited.URL, "http://") || strings.HasPrefix(cited.URL, "https://"))
		require.NotEmpty(t, cited.Outlet)
	}
}

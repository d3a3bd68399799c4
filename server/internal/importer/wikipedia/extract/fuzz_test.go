package extract_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/importer/wikipedia/extract"
	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

func FuzzBuildEvent(f *testing.F) {
	f.Add("Ukraine says that Russian missiles hit a school in [[Kharkiv]] and [[Sumy]], killing two, including a child.")
	f.Add("The Houthis fire a drone at the MV Aurora near [[Aden]], Yemen. It is shot down by {{USS|Example}}.")
	f.Add("Clashes erupt between M23 and the Congolese army after rebels capture the village of Kalema, [[North Kivu]].")
	f.Add("Kuwait intercepts 60 missiles launched by Iran at Israel, according to officials. No injuries are reported.")

	f.Fuzz(func(t *testing.T, markup string) {
		items, _ := wikitext.ParseDayPage(buildPage(markup))
		for _, item := range items {
			actual, reason := extractEvent(item)
			if reason != extract.NotSkipped {
				continue
			}
			require.NotEmpty(t, actual.Title)
			require.LessOrEqual(t, utf8.RuneCountInString(actual.Title), 70)
			if actual.CasualtiesText != nil {
				require.Contains(t, actual.Summary, *actual.CasualtiesText)
			}
		}
	})
}

package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer/wikipedia/extract"
	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

// The sentences in these tests are invented, and the coordinates approximate.
var geotags = map[string]extract.Geotag{
	"Aden":                             {Lat: 12.8, Lon: 45.03},
	"Battle of Khartoum":               {Lat: 15.6, Lon: 32.53},
	"Beirut":                           {Lat: 33.89, Lon: 35.5},
	"Black Sea":                        {Lat: 44, Lon: 35},
	"Damascus":                         {Lat: 33.51, Lon: 36.31},
	"Djibouti":                         {Lat: 11.5, Lon: 43},
	"Donetsk Oblast":                   {Lat: 48.14, Lon: 37.74},
	"Donetsk":                          {Lat: 48.0, Lon: 37.8},
	"Eilat":                            {Lat: 29.56, Lon: 34.95},
	"El Fasher":                        {Lat: 13.63, Lon: 25.35},
	"Gao":                              {Lat: 16.27, Lon: -0.05},
	"Gaza City":                        {Lat: 31.52, Lon: 34.45},
	"Gaza Strip":                       {Lat: 31.42, Lon: 34.38},
	"Gulf of Aden":                     {Lat: 12, Lon: 48},
	"Haifa":                            {Lat: 32.82, Lon: 35.0},
	"Goma":                             {Lat: -1.68, Lon: 29.23},
	"Jerusalem":                        {Lat: 31.78, Lon: 35.22},
	"Kampala":                          {Lat: 0.31, Lon: 32.58},
	"Kassala":                          {Lat: 15.45, Lon: 36.4},
	"Khan Yunis":                       {Lat: 31.34, Lon: 34.3},
	"Kharkiv":                          {Lat: 49.99, Lon: 36.23},
	"Kuwait":                           {Lat: 29.5, Lon: 47.75},
	"Kyiv":                             {Lat: 50.45, Lon: 30.52},
	"Lashio":                           {Lat: 22.93, Lon: 97.75},
	"Lebanon":                          {Lat: 33.83, Lon: 35.83},
	"Masisi Territory":                 {Lat: -1.4, Lon: 28.8},
	"Ministry of Defence (Russia)":     {Lat: 55.75, Lon: 37.6},
	"Nasser Hospital":                  {Lat: 31.35, Lon: 34.29},
	"North Darfur":                     {Lat: 16, Lon: 25.5},
	"North Kivu":                       {Lat: -0.7, Lon: 28.7},
	"Odesa":                            {Lat: 46.48, Lon: 30.74},
	"Prohres":                          {Lat: 48.24, Lon: 37.48},
	"Red Sea":                          {Lat: 22, Lon: 38},
	"Ryazan":                           {Lat: 54.63, Lon: 39.74},
	"Sidon":                            {Lat: 33.56, Lon: 35.38},
	"Strait of Hormuz":                 {Lat: 26.6, Lon: 56.5},
	"Sumy Oblast":                      {Lat: 51.0, Lon: 34.0},
	"Sumy":                             {Lat: 50.91, Lon: 34.8},
	"Taiz":                             {Lat: 13.58, Lon: 44.02},
	"Tula Oblast":                      {Lat: 53.9, Lon: 37.6},
	"Tyre, Lebanon":                    {Lat: 33.27, Lon: 35.2},
	"Ukraine":                          {Lat: 49, Lon: 32},
	"Zaporizhzhia Nuclear Power Plant": {Lat: 47.51, Lon: 34.58},
}

// parseItem parses markup as a cited list item below topics.
func parseItem(t *testing.T, markup string, topics ...string) wikitext.Item {
	t.Helper()
	items, err := wikitext.ParseDayPage(buildPage(markup))
	require.NoError(t, err)
	require.Len(t, items, 1)
	items[0].Topics = topics
	return items[0]
}

func buildPage(markup string) string {
	return "{{Current events|content=\n'''Armed conflicts and attacks'''\n*" + markup + " [https://news.example/a (Example)]\n}}"
}

// extractEvent passes BuildEvent only the geotags that ListLocationTitles asks for, as the importer does.
func extractEvent(item wikitext.Item) (event.Event, extract.SkipReason) {
	requested := map[string]extract.Geotag{}
	for _, title := range extract.ListLocationTitles(item) {
		if geotag, ok := geotags[title]; ok {
			requested[title] = geotag
		}
	}
	return extract.BuildEvent(item, requested)
}

func requireEvent(t *testing.T, markup string, topics ...string) event.Event {
	t.Helper()
	actual, reason := extractEvent(parseItem(t, markup, topics...))
	require.Equal(t, extract.NotSkipped, reason)
	return actual
}

func assertPositionAt(t *testing.T, expectedTitle string, actual *event.Position) {
	t.Helper()
	require.NotNil(t, actual)
	actualGeotag := extract.Geotag{Lat: actual.Lat, Lon: actual.Lon}
	assert.Equal(t, geotags[expectedTitle], actualGeotag)
}

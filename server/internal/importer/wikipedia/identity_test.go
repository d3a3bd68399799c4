package wikipedia

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const rewordedKharkivItem = "Russian drones attack [[Kharkiv]], setting a depot on fire. [https://example.org/kharkiv (Example News)]"

func (f *sourceFixture) loadIDsByLocation() map[string]string {
	ids := map[string]string{}
	for _, e := range f.LoadEvents() {
		ids[e.LocationName] = e.ID
	}
	return ids
}

func TestIDsSurviveEdit(t *testing.T) {
	t.Parallel()
	odesaItemWithSameURL := strings.Replace(odesaItem, "/odesa", "/kharkiv", 1)
	for name, testCase := range map[string]struct{ before, after []string }{
		"rewording":         {[]string{kharkivItem, odesaItem}, []string{rewordedKharkivItem, odesaItem}},
		"reordering":        {[]string{kharkivItem, odesaItem}, []string{odesaItem, kharkivItem}},
		"added citation":    {[]string{kharkivItem, odesaItem}, []string{kharkivItem + " [https://example.com/2 (Other)]", odesaItem}},
		"replaced citation": {[]string{kharkivItem, odesaItem}, []string{strings.Replace(kharkivItem, "/kharkiv", "/new", 1), odesaItem}},
		"rewording and reordering of items with one URL": {
			[]string{kharkivItem, odesaItemWithSameURL},
			[]string{strings.Replace(odesaItemWithSameURL, "grain", "fuel", 1), strings.Replace(kharkivItem, "warehouse", "depot", 1)},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createSourceFixture(t)
			fixture.publishPage(testCase.before...)
			expected := fixture.loadIDsByLocation()
			require.Len(t, expected, 2)

			fixture.publishPage(testCase.after...)

			assert.Equal(t, expected, fixture.loadIDsByLocation())
		})
	}
}

func TestItemListedTwiceGivesOneEvent(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)

	fixture.publishPage(kharkivItem, kharkivItem)

	assert.Len(t, fixture.LoadEvents(), 1)
}

func TestNewItemWithFormerTextOfAnotherGetsItsOwnID(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)
	fixture.publishPage(rewordedKharkivItem)

	fixture.publishPage(rewordedKharkivItem, kharkivItem)

	assert.Len(t, fixture.LoadEvents(), 2)
}

func TestRestoredItemStaysRetracted(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)
	require.NoError(t, fixture.Store.Retract(t.Context(), fixture.LoadOnlyEvent().ID, "The report was withdrawn.", fixture.Now))
	fixture.publishPage()

	fixture.publishPage(rewordedKharkivItem)

	assert.Empty(t, fixture.LoadEvents())
}

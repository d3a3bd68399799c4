package wikipedia

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestAdditionIsWithheldForFiftyNineMinutes(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.editPage(kharkivItem)

	fixture.ImportAfter(59 * time.Minute)

	assert.Empty(t, fixture.LoadEvents())
}

func TestAdditionIsPublishedAfterSixtyMinutes(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.editPage(kharkivItem)

	fixture.ImportAfter(60 * time.Minute)

	assert.Len(t, fixture.LoadEvents(), 1)
}

func TestEditOfAnotherItemDoesNotRestartDelay(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.editPage(kharkivItem)
	fixture.ImportAfter(50 * time.Minute)
	fixture.editPage(kharkivItem, odesaItem)

	fixture.ImportAfter(10 * time.Minute)

	assert.Contains(t, fixture.LoadOnlyEvent().Summary, "Kharkiv")
}

func TestChangeToPendingAdditionRestartsDelay(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.editPage(kharkivItem)
	fixture.ImportAfter(50 * time.Minute)
	fixture.editPage(strings.Replace(kharkivItem, "warehouse", "school", 1))

	fixture.ImportAfter(10 * time.Minute)

	assert.Empty(t, fixture.LoadEvents())
}

func TestRepeatedVandalismRestartsDelay(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.editPage(kharkivItem)
	fixture.editPage()
	fixture.ImportAfter(2 * time.Hour)

	fixture.editPage(kharkivItem)

	assert.Empty(t, fixture.LoadEvents())
}

func TestPendingEditLeavesEventUnchanged(t *testing.T) {
	t.Parallel()
	for name, items := range map[string][]string{
		"changed text":        {strings.Replace(kharkivItem, "warehouse", "school", 1)},
		"changed link target": {strings.Replace(kharkivItem, "[[Kharkiv]]", "[[Odesa|Kharkiv]]", 1)},
		"changed citation":    {strings.Replace(kharkivItem, "example.org", "spam.example", 1)},
		"removal":             {},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createSourceFixture(t)
			fixture.publishPage(kharkivItem)
			expected := fixture.LoadOnlyEvent()
			fixture.editPage(items...)

			fixture.ImportAfter(59 * time.Minute)

			assert.Equal(t, expected, fixture.LoadOnlyEvent())
		})
	}
}

func TestRevertedChangeLeavesEventUnchanged(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)
	expected := fixture.LoadOnlyEvent()
	fixture.editPage(strings.Replace(kharkivItem, "warehouse", "school", 1))

	fixture.publishPage(kharkivItem)

	assert.Equal(t, expected, fixture.LoadOnlyEvent())
}

func TestChangeIsPublishedAfterSixtyMinutes(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)

	fixture.publishPage(strings.Replace(kharkivItem, "warehouse", "school", 1))

	assert.Contains(t, fixture.LoadOnlyEvent().Summary, "school")
}

func TestRemovalIsPublishedAfterSixtyMinutes(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem, odesaItem)

	fixture.publishPage(odesaItem)

	assert.Contains(t, fixture.LoadOnlyEvent().Summary, "Odesa")
}

package wikipedia

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
)

func TestEventTimesStayWithinDayOfPage(t *testing.T) {
	for firstSeenOffset, expected := range map[time.Duration][2]string{
		-2 * time.Hour:       {"2024-10-27 00:00:00", "2024-10-27 00:00:00"},
		8 * time.Hour:        {"2024-10-27 08:00:00", "2024-10-27 08:00:00"},
		20 * time.Hour:       {"2024-10-27 12:00:00", "2024-10-27 20:00:00"},
		365 * 24 * time.Hour: {"2024-10-27 12:00:00", "2024-10-27 23:59:59"},
	} {
		e := completeEvent(&candidate{}, &trackedItem{FirstSeenAt: today.Add(firstSeenOffset)}, today)

		actual := [2]string{e.OccurredAt.Format(time.DateTime), e.ReportedAt.Format(time.DateTime)}
		assert.Equal(t, expected, actual, "firstSeenOffset %s", firstSeenOffset)
	}
}

func TestEventHasDayPrecision(t *testing.T) {
	actual := completeEvent(&candidate{}, &trackedItem{FirstSeenAt: today}, today)

	assert.Equal(t, event.PrecisionDay, actual.TimePrecision)
}

func TestCitationsBecomeSources(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	expected := []event.Source{{Outlet: "Example News", URL: "https://example.org/kharkiv", PublishedAt: fixture.Now}}

	fixture.publishPage(kharkivItem)

	assert.Equal(t, expected, fixture.LoadOnlyEvent().Sources)
}

func TestAttributionLinksFirstRevisionWithPublishedText(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t)
	fixture.publishPage(kharkivItem)
	fixture.publishPage(rewordedKharkivItem)

	fixture.publishPage(rewordedKharkivItem, talksItem)

	expected := &event.Attribution{
		Name:    "Wikipedia contributors",
		URL:     "https://en.wikipedia.org/w/index.php?oldid=2",
		License: "CC BY-SA 4.0",
	}
	assert.Equal(t, expected, fixture.LoadOnlyEvent().Attribution)
}

package extract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
)

func TestDefendingShipIsAtInterception(t *testing.T) {
	actual := requireEvent(t, "{{USS|Example|DDG-1|6}} shoots down a Houthi drone over the [[Red Sea]].").Hardware

	assert.Equal(t, []event.Hardware{{Type: event.HardwareShip, Label: "USS Example", Lat: 22, Lon: 38, Estimated: true}}, actual)
}

func TestFiringLauncherIsAtLaunch(t *testing.T) {
	actual := requireEvent(t, "A Russian Iskander missile hits [[Kharkiv]], Ukraine.")

	require.NotNil(t, actual.Launch)
	assert.Equal(t, []event.Hardware{{
		Type: event.HardwareLauncher, Label: "Iskander", Side: new("Russia"),
		Lat: actual.Launch.Lat, Lon: actual.Launch.Lon, Estimated: true,
	}}, actual.Hardware)
}

func TestStruckBatteryIsAtImpact(t *testing.T) {
	actual := requireEvent(t, "Ukrainian drones destroy a Russian S-400 battery in [[Ryazan]].").Hardware

	assert.Equal(t, []event.Hardware{{
		Type: event.HardwareAirDefence, Label: "S-400", Side: new("Russia"), Lat: 54.63, Lon: 39.74, Estimated: true,
	}}, actual)
}

func TestHardwareIsOmittedWithoutPosition(t *testing.T) {
	for _, test := range []struct{ name, markup string }{
		{"unlocated event", "A Ukrainian Su-27 is shot down."},
		{"another location", "Israeli jets bomb [[Sidon]]. An Iron Dome battery stands in Haifa."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Empty(t, requireEvent(t, test.markup).Hardware)
		})
	}
}

func TestHardwareIgnoresArticleBeforeAge(t *testing.T) {
	assert.Empty(t, requireEvent(t, "An 18-year-old is stabbed in [[Haifa]], Israel.").Hardware)
}

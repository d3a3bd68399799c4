package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
)

func TestFrontContains(t *testing.T) {
	for name, test := range map[string]struct {
		front    event.FrontID
		lat, lon float64
		expected bool
	}{
		"Kharkiv":                {event.FrontUkraine, 49.99, 36.23, true},
		"Irkutsk":                {event.FrontUkraine, 52.29, 104.28, true},
		"Odessa, Texas":          {event.FrontUkraine, 31.85, -102.37, false},
		"Houthi strike on Eilat": {event.FrontRedSea, 29.56, 34.95, true},
		"Tripoli, Lebanon":       {event.FrontIsraelIran, 34.44, 35.83, true},
		"Tripoli, Libya":         {event.FrontIsraelIran, 32.89, 13.19, false},
		"Juba":                   {event.FrontSudan, 4.85, 31.58, false},
		"Kinshasa":               {event.FrontEastCongo, -4.32, 15.31, false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, test.front.Contains(test.lat, test.lon))
		})
	}
}

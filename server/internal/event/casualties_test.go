package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
)

func TestHasCasualtyFigure(t *testing.T) {
	for title, expected := range map[string]bool{
		"Strike kills 12 in Kharkiv":                 true,
		"Shelling injures at least four":             true,
		"Raid kills more than a dozen":               true,
		"12 killed in market attack":                 true,
		"Twenty-one aid workers wounded":             true,
		"Attack leaves 1,200 dead":                   true,
		"Dozens of civilians are killed":             true,
		"Death toll rises to 45":                     true,
		"Odesa strike (3\u00a0dead)":                 true,
		"Ukraine says it downed 19 of 20 drones":     false,
		"Commander killed in Beirut strike":          false,
		"Su-34 pilot killed":                         false,
		"Two drones downed over Dead Sea":            false,
		"Strike kills 155th Brigade commander":       false,
		"Drones hit 3 diesel depots":                 false,
		"Drone attack on Highway 1; a driver killed": false,
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, expected, event.HasCasualtyFigure(title))
		})
	}
}

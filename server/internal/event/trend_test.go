package event_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
)

func TestComputeTrend(t *testing.T) {
	for name, test := range map[string]struct {
		counts   [7]int
		expected event.Trend
	}{
		"2,2,2 then 4,5,4":      {[7]int{0, 2, 2, 2, 4, 5, 4}, event.TrendRising},
		"exactly 1.25 times":    {[7]int{0, 8, 0, 0, 10, 0, 0}, event.TrendRising},
		"just under 1.25 times": {[7]int{0, 9, 0, 0, 11, 0, 0}, event.TrendSteady},
		"exactly 0.8 times":     {[7]int{0, 10, 0, 0, 8, 0, 0}, event.TrendEasing},
		"just over 0.8 times":   {[7]int{0, 11, 0, 0, 9, 0, 0}, event.TrendSteady},
		"increase of one":       {[7]int{0, 0, 0, 0, 1, 0, 0}, event.TrendSteady},
		"decrease of one":       {[7]int{0, 1, 0, 0, 0, 0, 0}, event.TrendSteady},
		"first day is ignored":  {[7]int{50, 0, 0, 0, 0, 0, 0}, event.TrendSteady},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, event.ComputeTrend(test.counts))
		})
	}
}

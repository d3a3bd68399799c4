package event

// Trend is the direction of a front's event count.
type Trend string

// Trends.
const (
	TrendRising Trend = "rising"
	TrendSteady Trend = "steady"
	TrendEasing Trend = "easing"
)

// ComputeTrend compares the sum of the last three daily counts with the sum of the three before them.
func ComputeTrend(counts [7]int) Trend {
	recent := counts[4] + counts[5] + counts[6]
	previous := counts[1] + counts[2] + counts[3]
	switch {
	case 100*recent >= 125*previous && recent-previous >= 2:
		return TrendRising
	case 100*recent <= 80*previous && previous-recent >= 2:
		return TrendEasing
	default:
		return TrendSteady
	}
}

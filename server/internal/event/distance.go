package event

import "math"

// MeasureDistanceKm returns the great-circle distance between a and b.
func MeasureDistanceKm(a, b Position) float64 {
	const earthRadiusKm, radiansPerDegree = 6371, math.Pi / 180
	latA, latB := a.Lat*radiansPerDegree, b.Lat*radiansPerDegree
	cosine := math.Sin(latA)*math.Sin(latB) + math.Cos(latA)*math.Cos(latB)*math.Cos((a.Lon-b.Lon)*radiansPerDegree)
	return earthRadiusKm * math.Acos(min(1, cosine))
}

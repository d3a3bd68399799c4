package event

import "slices"

type boundingBox struct {
	west, south, east, north float64
}

// frontAreas bound where each front's strikes land, which is wider than the map that Front.BBox frames.
var frontAreas = map[FrontID][]boundingBox{
	FrontUkraine: {
		{west: 19, south: 40.5, east: 60, north: 70}, // Ukraine, its neighbours, the Black Sea, European Russia
		{west: 60, south: 49, east: 180, north: 75},  // Siberia
		{west: 130, south: 42, east: 146, north: 49}, // the Russian Far East
	},
	FrontIsraelIran: {{west: 32, south: 16.5, east: 64, north: 40}}, // Cyprus to Iran and Oman
	FrontRedSea:     {{west: 32, south: 8, east: 62, north: 34}},    // Israel to the Arabian Sea
	FrontSudan:      {{west: 21.5, south: 8.5, east: 39, north: 23}},
	FrontMyanmar:    {{west: 92, south: 9.5, east: 101.5, north: 28.6}},
	FrontSahel:      {{west: -12.5, south: 9, east: 16, north: 25}},
	FrontEastCongo:  {{west: 25, south: -8.5, east: 31.5, north: 5}},
}

// Contains reports whether the point lies in the rectangles around the area where the front's strikes land.
func (id FrontID) Contains(lat, lon float64) bool {
	return slices.ContainsFunc(frontAreas[id], func(box boundingBox) bool {
		return box.south <= lat && lat <= box.north && box.west <= lon && lon <= box.east
	})
}

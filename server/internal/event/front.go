package event

import "time"

// FrontID identifies one of the seven fronts.
type FrontID string

// Front identifiers.
const (
	FrontUkraine    FrontID = "ukraine"
	FrontIsraelIran FrontID = "israel_iran"
	FrontRedSea     FrontID = "red_sea"
	FrontSudan      FrontID = "sudan"
	FrontMyanmar    FrontID = "myanmar"
	FrontSahel      FrontID = "sahel"
	FrontEastCongo  FrontID = "east_congo"
)

// Front is the recent activity on one front. BBox is [west, south, east, north] and frames its map.
type Front struct {
	ID         FrontID    `json:"id"`
	Name       string     `json:"name"`
	BBox       [4]float64 `json:"bbox"`
	Counts7d   [7]int     `json:"counts7d"`
	Trend      Trend      `json:"trend"`
	StaleSince time.Time  `json:"staleSince,omitzero"`
}

var frontDefinitions = []Front{
	{ID: FrontUkraine, Name: "Ukraine", BBox: [4]float64{22, 43, 43, 56.5}},
	{ID: FrontIsraelIran, Name: "Israel–Iran", BBox: [4]float64{32, 23, 60, 39}},
	{ID: FrontRedSea, Name: "Red Sea", BBox: [4]float64{36, 10, 53, 22}},
	{ID: FrontSudan, Name: "Sudan", BBox: [4]float64{21.5, 8.5, 39, 22.5}},
	{ID: FrontMyanmar, Name: "Myanmar", BBox: [4]float64{92, 9.5, 101.5, 28.5}},
	{ID: FrontSahel, Name: "Sahel", BBox: [4]float64{-12.5, 9, 16, 25}},
	{ID: FrontEastCongo, Name: "Eastern Congo", BBox: [4]float64{25, -6, 32, 4}},
}

// ListFrontIDs returns the seven fronts in display order.
func ListFrontIDs() []FrontID {
	ids := make([]FrontID, len(frontDefinitions))
	for index, front := range frontDefinitions {
		ids[index] = front.ID
	}
	return ids
}

package eodi

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"time"

	"groundtrack/server/internal/event"
)

var attribution = event.Attribution{
	Name:    "Alaniz Pintos, L. (2026). European Observatory of Drone Incidents",
	URL:     "https://droneobservatory.eu",
	License: "CC BY 4.0",
}

// idSegments maps a direction or a shift type to its segment of an event ID.
var idSegments = map[string]string{
	directionAgainstUkraine: "ru-ua",
	directionAgainstRussia:  "ua-ru",
	shiftDay:                "day",
	shiftNight:              "night",
}

func buildEvent(c *claim) event.Event {
	interception, locationName := locateInterception(c)
	return event.Event{
		ID:            buildEventID(c.claimKey),
		Theater:       event.FrontUkraine,
		OccurredAt:    c.end.Time,
		TimePrecision: getTimePrecision(c.end),
		ReportedAt:    computeReportedAt(c),
		Title:         formatTitle(c),
		Summary:       formatSummary(c),
		LocationName:  locationName,
		Severity:      computeSeverity(c.hitLocations.value),
		Kind:          event.KindDrone,
		Launch:        locateLaunch(c, interception),
		Interception:  interception,
		Hardware:      listLaunchers(c),
		Sources:       c.sources,
		Attribution:   new(attribution),
	}
}

func buildEventID(key claimKey) string {
	endDate := key.shift.EndDate.Format(time.DateOnly)
	return fmt.Sprintf("eodi-%s-%s-%s", endDate, idSegments[key.shift.Type], idSegments[key.direction])
}

func getTimePrecision(end instant) event.TimePrecision {
	if end.isExact {
		return event.PrecisionMinute
	}
	return event.PrecisionDay
}

// computeReportedAt returns the latest publication time, but no time before c.end: bulletins
// "as of 08:00" are sometimes posted at 07:55.
func computeReportedAt(c *claim) time.Time {
	reportedAt := c.end.Time
	for _, source := range c.sources {
		if source.PublishedAt.After(reportedAt) {
			reportedAt = source.PublishedAt
		}
	}
	return reportedAt
}

func computeSeverity(hitLocationCount int) int {
	switch {
	case hitLocationCount == 0:
		return 1
	case hitLocationCount <= 4:
		return 2
	case hitLocationCount <= 14:
		return 3
	default:
		return 4
	}
}

// locateInterception returns the position and name of the region with the highest stated count, or of the only
// region named. It returns nil if the claim supports no region.
func locateInterception(c *claim) (*event.Position, string) {
	regionCounts := c.listRegions()
	if c.downed.value == 0 || len(regionCounts) == 0 {
		return nil, ""
	}
	region := regionCounts[0]
	otherRegionCount := len(c.downedByRegion) - 1
	highestCount := slices.Max(slices.Collect(maps.Values(c.downedByRegion)))
	position := &event.Position{Lat: region.lat, Lon: region.lon, Estimated: true}

	switch {
	case otherRegionCount == 0:
		position.Description = fmt.Sprintf("Position not reported; drawn in %s, the only region named", region.name)
		return position, region.name
	case highestCount > 0 && region.downedCount == highestCount:
		rank := "highest"
		if len(regionCounts) > 1 && regionCounts[1].downedCount == highestCount {
			rank = "joint highest"
		}
		position.Description = fmt.Sprintf("Position not reported; drawn in %s, which has the %s stated count (%d)",
			region.name, rank, highestCount)
		return position, fmt.Sprintf("%s and %d other %s",
			region.name, otherRegionCount, pluralizeNoun("region", otherRegionCount))
	default:
		return nil, ""
	}
}

// locateLaunch returns the launch area nearest to interception, or the first one if interception is nil.
func locateLaunch(c *claim, interception *event.Position) *event.Position {
	areas := c.listLaunchAreas()
	if len(areas) == 0 {
		return nil
	}
	area := areas[0]
	if interception != nil {
		area = slices.MinFunc(areas, func(a, b location) int {
			return cmp.Compare(a.measureDistanceKm(*interception), b.measureDistanceKm(*interception))
		})
	}
	description := "Reported launch area: " + area.name
	if len(c.launchAreas) > 1 {
		description = fmt.Sprintf("One of %d reported launch areas: %s", len(c.launchAreas), area.name)
	}
	return &event.Position{Lat: area.lat, Lon: area.lon, Estimated: true, Description: description}
}

func (l location) measureDistanceKm(to event.Position) float64 {
	return event.MeasureDistanceKm(event.Position{Lat: l.lat, Lon: l.lon}, to)
}

func listLaunchers(c *claim) []event.Hardware {
	launchers := []event.Hardware{}
	for _, area := range c.listLaunchAreas() {
		launchers = append(launchers, event.Hardware{
			Type:      event.HardwareLauncher,
			Label:     area.name + " launch area",
			Lat:       area.lat,
			Lon:       area.lon,
			Estimated: true,
			Side:      new(partiesByDirection[c.direction].attacker),
		})
	}
	return launchers
}

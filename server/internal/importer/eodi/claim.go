package eodi

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
)

var englishOutlets = map[string]string{
	"Минобороны России":         "Russian Ministry of Defence",
	"Повітряні Сили ЗС України": "Ukrainian Air Force",
}

const donetskRegionCode = "UA-14"

var crimeanRegionCodes = []string{"UA-40", "UA-43"}

type claimKey struct {
	direction string
	shift     shift
}

// claim is the sum of one side's bulletins for one shift. It becomes one event.
type claim struct {
	claimKey
	bulletinCount int
	end           instant
	launched      count
	downed        count
	// includesNeutralised is true if downed also counts drones that were not shot down.
	includesNeutralised bool
	jammed              count
	hitLocations        count
	launchAreas         []string
	// downedByRegion has an entry for every region code named. The value is 0 if no count was stated.
	downedByRegion map[string]int
	sources        []event.Source
}

// mergeBulletins returns one claim per side and shift, in order of first appearance.
func mergeBulletins(bulletins []bulletin) []*claim {
	var claims []*claim
	claimsByKey := map[claimKey]*claim{}
	for _, b := range bulletins {
		key := claimKey{direction: b.Direction, shift: b.Shift}
		if claimsByKey[key] == nil {
			claimsByKey[key] = newClaim(key)
			claims = append(claims, claimsByKey[key])
		}
		claimsByKey[key].addBulletin(b)
	}
	return claims
}

func newClaim(key claimKey) *claim {
	return &claim{
		claimKey:       key,
		launched:       exactZero,
		downed:         exactZero,
		jammed:         exactZero,
		hitLocations:   exactZero,
		downedByRegion: map[string]int{},
	}
}

func (c *claim) addBulletin(b bulletin) {
	for _, source := range b.Sources {
		outlet := cmp.Or(englishOutlets[source.Outlet], source.Outlet)
		c.sources = append(c.sources, event.Source{Outlet: outlet, URL: source.URL, PublishedAt: source.PublishedAt.Time})
	}
	if c.isRestatedBy(b) {
		return
	}

	c.bulletinCount++
	if end := getPeriodEnd(b); end.After(c.end.Time) {
		c.end = end
	}
	c.launched = addCounts(c.launched, b.Launched.Total)
	c.downed = addCounts(c.downed, getDownedCount(b))
	c.includesNeutralised = c.includesNeutralised || b.DownedCategory == categoryDownedOrNeutralised
	c.jammed = addCounts(c.jammed, getSeparateJammedCount(b))
	c.hitLocations = addCounts(c.hitLocations, cmp.Or(b.HitLocations, count{value: len(b.HitRegions)}))

	for _, name := range b.LaunchAreas {
		if !slices.Contains(c.launchAreas, name) {
			c.launchAreas = append(c.launchAreas, name)
		}
	}
	for _, region := range listAttackedRegions(b) {
		c.downedByRegion[region.Code] += region.Downed.value
	}
}

// listAttackedRegions returns b.Regions without launch areas. Ukraine's bulletins name Crimea only as an origin,
// so a list with Crimea in it includes the launch areas, of which Donetsk can be one.
func listAttackedRegions(b bulletin) []namedRegion {
	isCrimean := func(region namedRegion) bool { return slices.Contains(crimeanRegionCodes, region.Code) }
	if b.Direction != directionAgainstUkraine || !slices.ContainsFunc(b.Regions, isCrimean) {
		return b.Regions
	}
	return slices.DeleteFunc(slices.Clone(b.Regions), func(region namedRegion) bool {
		return isCrimean(region) || region.Code == donetskRegionCode
	})
}

// isRestatedBy reports whether b is a follow-up that repeats the downed count of a complete bulletin.
func (c *claim) isRestatedBy(b bulletin) bool {
	return c.launched.value > 0 && b.Launched.Total.value == 0 && b.Downed == c.downed
}

// getPeriodEnd returns the end of b's period. An end later than the date of b's shift is an error in the data set,
// and the publication time replaces it as an approximation.
func getPeriodEnd(b bulletin) instant {
	if b.Period.End.After(b.Shift.EndDate.AddDate(0, 0, 1)) && len(b.Sources) > 0 {
		return instant{Time: b.Sources[0].PublishedAt.Time}
	}
	return b.Period.End
}

// getSeparateJammedCount returns b.Jammed, or unknown if the launched total leaves no room for it beside b.Downed.
func getSeparateJammedCount(b bulletin) count {
	if b.Downed.value+b.Jammed.value > b.Launched.Total.value {
		return count{}
	}
	return b.Jammed
}

// getDownedCount returns b.Downed. Some "downed or neutralised" figures include the jammed drones and some omit
// them, so the figure is only a lower bound when both readings fit the launched total.
func getDownedCount(b bulletin) count {
	if b.DownedCategory == categoryDownedOrNeutralised && getSeparateJammedCount(b).value > 0 {
		return count{value: b.Downed.value}
	}
	return b.Downed
}

type regionCount struct {
	location
	downedCount int
}

// listRegions returns the claim's regions that the regions table knows, by descending count and then by name.
func (c *claim) listRegions() []regionCount {
	var list []regionCount
	for code, downedCount := range c.downedByRegion {
		if region, ok := regions[code]; ok {
			list = append(list, regionCount{location: region, downedCount: downedCount})
		}
	}
	slices.SortFunc(list, func(a, b regionCount) int {
		return cmp.Or(cmp.Compare(b.downedCount, a.downedCount), cmp.Compare(a.name, b.name))
	})
	return list
}

// listLaunchAreas returns the claim's launch areas that the launchAreas table knows, in the bulletin's order.
func (c *claim) listLaunchAreas() []location {
	var list []location
	for _, name := range c.launchAreas {
		if area, ok := launchAreas[name]; ok {
			list = append(list, area)
		}
	}
	return list
}

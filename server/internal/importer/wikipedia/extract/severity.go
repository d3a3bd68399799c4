package extract

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
)

const (
	nationwideMissileCount  = 50
	severalSitesStrikeCount = 10
	// nationwideDroneCount drones aimed at a country as a whole describe a nationwide attack.
	nationwideDroneCount = 100
	siteNouns            = `cities|towns|villages|settlements|sites|bases|ports|airports|airfields|airbases|refineries|depots|bridges|` +
		`stations|substations|plants|factories|centers|centres|schools|hospitals|markets|camps`
	siteModifiers = `russian|ukrainian|iranian|israeli|us|american|saudi|hezbollah|houthi|military|air|oil|gas|data|energy|power|nuclear|major|more?`
)

var (
	nationwideMarkers = newPhraseSet(`nationwide; countrywide; nation|country wide; across|throughout the country; across|throughout in? ukraine|russia|iran|israel|lebanon|yemen|syria|sudan|mali|myanmar`)
	missileCounts     = newPhraseSet(`# russian|iranian? ballistic|cruise? and? ballistic|cruise? missiles`)
	droneCounts       = newPhraseSet(`# of? ^? #? long? range? attack|kamikaze|strike? drones`)
	strikeCounts      = newPhraseSet(`# ^? airstrikes|strikes`)
	massAttacks       = newPhraseSet(`massive|largest|large … drone|missile|air|aerial attack|strike(s)|barrage`)
	severalSites      = newPhraseSet(`
		several|multiple|various|numerous|#|many of? other|different|separate? ` + siteModifiers + ` ` + siteModifiers + ` ` +
		siteNouns + `|regions|oblasts|provinces|governorates|areas|locations|targets|facilities
		villages|towns|cities|settlements of ^; separate israeli|russian? drone? strikes|airstrikes|attacks|incidents`)
	pluralSites      = newPhraseSet(siteNouns)
	singleMarkers    = newPhraseSet(`one of`)
	inclusionMarkers = newPhraseSet(`including`)
	villageMarkers   = newPhraseSet(`village(s); settlement(s); hamlet(s); area; base; camp; neighborhood|neighbourhood`)
	townMarkers      = newPhraseSet(`town(s); city; cities; capital`)
	// smallArms are the weapon nouns of an attack on people, not on the town where it happens.
	smallArms = newPhraseSet(`shooting(s); gunfire; shootout; stabbing; ramming; knife; ambush(es); mine; bomb attack`)
)

// rateSeverity applies the scale's rules in order. It reads no casualty word.
func (r *locatedReport) rateSeverity() int {
	switch {
	case r.isNationwide():
		return 5
	case r.hasSeveralSites(), r.isTownCaptured(), r.outcome == outcomeShipSunk, r.outcome == outcomeAircraftDowned:
		return 4
	case r.outcome == outcomeIntercepted, r.outcome == outcomeMissed:
		return 1
	case r.isSignificantTarget():
		return 3
	default:
		return 2
	}
}

func (r *locatedReport) isNationwide() bool {
	if findMaxCount(missileCounts, r.body) >= nationwideMissileCount {
		return true
	}
	area := cmp.Or(r.extent, r.site)
	isOnCountry := area != nil && area.scale >= scaleSmallCountry && r.lead.getToken(area.start).isCapitalized && r.locality == nil
	isMassAttack := findMaxCount(droneCounts, r.body) >= nationwideDroneCount || massAttacks.occursIn(r.lead)
	return r.isAttack() && (nationwideMarkers.occursIn(r.lead) || isOnCountry && isMassAttack)
}

func (r *locatedReport) isAttack() bool {
	return r.outcome == outcomeStrike || r.outcome == outcomeLaunched
}

// findMaxCount returns the highest number that starts one of counts. The digits of a model name are not a count.
func findMaxCount(counts phraseSet, tokens tokenList) int {
	maxCount := 0
	for _, count := range counts.findAll(tokens) {
		if previous := tokens.getToken(count.start - 1); !previous.isCapitalized || count.start == 1 {
			maxCount = max(maxCount, tokens[count.start].parseCount())
		}
	}
	return maxCount
}

func (r *locatedReport) hasSeveralSites() bool {
	if !r.isAttack() && r.outcome != outcomeCaptured {
		return false
	}
	isAcrossArea := slices.ContainsFunc(r.candidates, func(found mention) bool {
		return found.relation == relationAcross && found.scale > scaleTown
	})
	isOneOfSeveral := r.extent != nil && inclusionMarkers.occursIn(r.lead[r.extent.end:r.site.start])
	isWave := findMaxCount(strikeCounts, r.getClause()) >= severalSitesStrikeCount
	return isAcrossArea || isWave || isOneOfSeveral || r.hasPluralTarget() || len(r.otherSites) > 0 || severalSites.occursIn(r.getClause())
}

// hasPluralTarget is true for "strikes on oil refineries", unless they are parts of one named facility.
func (r *locatedReport) hasPluralTarget() bool {
	isInFacility := r.site != nil && r.site.scale == scaleFacility
	isOneOfThem := singleMarkers.occursIn(r.lead.sliceTokens(r.target.start-maxNameLength, r.target.start))
	return pluralSites.occursIn(tokenizeText(r.target.noun)) && !isInFacility && !isOneOfThem
}

func (r *locatedReport) isTownCaptured() bool {
	if r.outcome != outcomeCaptured {
		return false
	}
	object, captured := r.getPatientPhrase(), cmp.Or(r.locality, r.site)
	isTownObject := captured != nil && captured.scale == scaleTown && captured.relation == relationOn
	return (townMarkers.occursIn(object) || isTownObject) && !villageMarkers.occursIn(object) && !partitives.occursIn(object)
}

// isSignificantTarget reports whether a town, a facility or a ship was attacked.
func (r *locatedReport) isSignificantTarget() bool {
	struck := cmp.Or(r.locality, r.site)
	switch {
	case r.outcome == outcomeClash || r.target.class == targetLocal:
		return false
	case r.target.class != targetNone, struck != nil && struck.scale == scaleFacility && struck.relation != relationNear:
		return true
	case r.weapon.kind == event.KindGround && smallArms.occursIn(tokenizeText(r.weapon.noun)), r.namesOnlyVictims():
		return false
	default:
		return struck != nil && struck.scale <= scaleTown
	}
}

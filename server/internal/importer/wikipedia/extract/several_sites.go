package extract

import (
	"cmp"
	"slices"
)

const (
	// severalSitesStrikeCount strikes are taken to hit several sites even inside one town.
	severalSitesStrikeCount = 10

	siteNouns = `cities|towns|villages|settlements|communities|sites|locations|bases|ports|airports|airfields|airbases|refineries|depots|bridges|` +
		`stations|substations|plants|factories|centers|centres|schools|hospitals|markets|camps|outposts|ships|vessels|tankers`
	// partNouns are several sites in a region, but can be the parts of one site in a town.
	partNouns     = `targets|facilities|areas|positions|posts|shelters|towers`
	siteModifiers = `^|military|air|oil|gas|data|energy|power|nuclear|major|more|smaller|underground|civilian|border?`
)

var (
	severalSites = newPhraseSet(`
		several|multiple|various|numerous|#|many of? other|different|separate? ` + siteModifiers + ` ` + siteModifiers + ` ` + siteModifiers + ` ` + siteModifiers + ` ` +
		siteNouns + `|` + partNouns + `|regions|oblasts|provinces|governorates|districts|suburbs|neighborhoods|neighbourhoods
		and|among|in its? other|surrounding|neighboring|neighbouring ^? ` + siteNouns + `|targets|areas|regions; and the|its surrounding region; a number of ` + siteNouns + `|` + partNouns + `
		villages|towns|cities|settlements of ^; in villages|towns|cities; and ^ ^? oblasts|governorates|provinces|regions|districts|villages
		northern|southern|eastern|western|central|north|south and northern|southern|eastern|western|central|east|west ^
		in ^ ^? and on|at a|an; in the? ^ ^? and # … in ^; ^ and shell(s/ed)|bomb(s/ed)|struck|attack(s/ed) a|an … in ^
		areas of ^ ^? and ^; separate(d) israeli|russian? drone? strikes|airstrikes|attacks|incidents`)
	strikeCounts = newPhraseSet(`# ^? airstrikes|strikes`)
	strikeSeries = newPhraseSet(`
		series|wave(s) of … strikes|airstrikes|attacks; several|multiple|coordinated|scale ^? retaliatory|drone|missile? strikes|airstrikes|attacks`)
	// partialTolls locate only some of the casualties of several attacks.
	partialTolls     = newPhraseSet(`attacks|strikes|airstrikes … , including|with # people? killed? in a? house? in? ^`)
	pluralSites      = newPhraseSet(siteNouns)
	pluralParts      = newPhraseSet(partNouns)
	singleMarkers    = newPhraseSet(`one of`)
	inclusionMarkers = newPhraseSet(`including`)
)

// hasSeveralSites reports whether the action of the lead sentence took place at more than one site.
func (r *locatedReport) hasSeveralSites() bool {
	if !r.isAttack() && r.outcome != outcomeCaptured {
		return false
	}
	return len(r.otherSites) > 0 || severalSites.occursIn(r.getClause()) ||
		r.isSpreadOverArea() || r.hasPluralTarget() || slices.ContainsFunc(r.impacts, r.isInNameList)
}

func (r *locatedReport) isSpreadOverArea() bool {
	isAcross := slices.ContainsFunc(r.candidates, func(found mention) bool { return found.relation == relationAcross })
	isOneOfSeveral := r.extent != nil && inclusionMarkers.occursIn(r.lead[r.extent.end:r.site.start])
	strikeCount := findMaxCount(strikeCounts, r.getClause())
	isSeries := r.isLocatedByArea() && (strikeCount > 1 || strikeSeries.occursIn(r.getClause()))
	return isAcross || isOneOfSeveral || isSeries || partialTolls.occursIn(r.lead) || strikeCount >= severalSitesStrikeCount
}

// isLocatedByArea reports whether no one town or facility contains the action.
func (r *locatedReport) isLocatedByArea() bool {
	area := cmp.Or(r.extent, r.locality, r.site)
	return area == nil || area.scale > scaleTown
}

// hasPluralTarget is true for "strikes on oil refineries", unless they are parts of one named facility.
func (r *locatedReport) hasPluralTarget() bool {
	if r.site != nil && r.site.scale == scaleFacility && !inclusionMarkers.occursIn(r.lead[:r.site.start]) {
		return false
	}
	clause := r.getClause()
	nouns := pluralSites.findAll(clause)
	if r.isLocatedByArea() && r.outcome == outcomeStrike {
		nouns = append(nouns, pluralParts.findAll(clause)...)
	}
	return slices.ContainsFunc(nouns, func(noun match[struct{}]) bool {
		isVerb := r.isPredicate(noun.start) || determiners.startsAt(clause, noun.end)
		return !isVerb && r.isTargeted(noun.start) && !isOneOfPlural(clause, noun.start)
	})
}

// isOneOfPlural is true for the noun at index in "one of its depots".
func isOneOfPlural(clause tokenList, index int) bool {
	return singleMarkers.occursIn(clause.sliceTokens(index-maxGapLength, index))
}

// facilityConjunctions join two attacked facilities.
var facilityConjunctions = newPhraseSet(`,? and; , a|an`)

// listsFacilities is true for "strikes on a school and a clinic".
func (r *locatedReport) listsFacilities() bool {
	if r.site != nil && r.site.scale == scaleFacility {
		return false
	}
	clause := r.getClause()
	facilities := listFacilities(clause)
	for index := 1; index < len(facilities); index++ {
		first, second := facilities[index-1], facilities[index]
		between := clause[first.end:second.start]
		isJoined := facilityConjunctions.startsAt(between, 0) && len(between) <= maxNameLength && !verbs.occursIn(between) && !damageWords.occursIn(between)
		if isJoined && r.isTargeted(first.start) {
			return true
		}
	}
	return false
}

var (
	// furtherAttacks name an attack besides the one that precedes them.
	furtherAttacks = newPhraseSet(`
		separate|similar|another|other|further|more|subsequent ^? drone|missile|air|settler? strike(s)|airstrike(s)|attack(s); another drone|missile
		also reportedly? hit(s)|strike(s)|struck|striking|attack(s/ed)|bombed|target(s/ed)|destroys
		also launch(es/ing)|carries|conducts … ` + attackNouns + `; strikes|airstrikes|explosions are also reported
		also open(s/ed) fire on; # other people|^ are killed in a|an; also killed in separate
		while another # … killed; another # … killed … in ^; also killed|injured in|after a|an … ` + attackNouns + `; among those hit|targeted
		while # others are killed during|in|by a|an … ` + attackNouns + `; and launches|fires # rockets|missiles|drones at; , and ^ drones|missiles strike|hit`)
	additionMarkers = newPhraseSet(`separately; elsewhere; additionally; in addition`)
	// unrelatedActions are those of the other side or of an earlier time.
	unrelatedActions = newPhraseSet(`in response|retaliation; respond(s/ed); retaliate(s/d); repel(s/led); earlier; yesterday; follows; comes after`)
	targetingWords   = newPhraseSet(`target(s/ed)`)
)

// reportsFurtherSite reports whether the item adds an attack on another site to the one that the title describes.
func (r *locatedReport) reportsFurtherSite() bool {
	if !r.isAttack() {
		return false
	}
	fullLead := unrelatedActions.cutBefore(r.fullSentences[0])
	isInLead := slices.ContainsFunc(furtherAttacks.findAll(fullLead), func(further match[struct{}]) bool {
		return namesAction(fullLead[:further.start])
	})
	return isInLead || r.listsFacilities() || slices.ContainsFunc(r.fullSentences[1:], namesFurtherSite)
}

func namesFurtherSite(sentence tokenList) bool {
	if unrelatedActions.occursIn(sentence) || interceptionWords.occursIn(sentence) {
		return false
	}
	affirmed := negations.cutBefore(sentence)
	isAddition := additionMarkers.startsAt(affirmed, 0) && statesAttack(affirmed)
	mainClause := commas.cutBefore(affirmed)
	return isAddition || furtherAttacks.occursIn(affirmed) || severalSites.occursIn(mainClause) && statesAttack(mainClause)
}

func statesAttack(tokens tokenList) bool {
	return hitWords.occursIn(tokens) || targetingWords.occursIn(tokens)
}

package extract

import (
	"cmp"
	"slices"
	"strings"
)

type targetClass int

const (
	// targetNone is a target that the item does not describe.
	targetNone targetClass = iota
	// targetLocal is a vehicle, a field position or a few people.
	targetLocal
	targetFacility
	targetSettlement
	targetShip
)

// target is what was attacked, in the item's own words.
type target struct {
	class    targetClass
	noun     string
	shipName string
	// owner is nil unless the item names it directly before the noun.
	owner *actor
	// start is the index of the noun in the lead sentence.
	start int
}

const shipNouns = `ship(s)|vessel(s)|tanker(s)|supertanker|warship(s)|frigate|corvette|destroyer(s)|submarine|ferry|tugboat|freighter|minesweeper`

var targets = newPhraseTable([]phraseRow[targetClass]{
	{targetShip, `oil|cargo|container|commercial|merchant|patrol|landing|lng|chemical|fishing|civilian|naval|spy? ` + shipNouns + `
		bulk|aircraft|drone|lng|gas carrier(s); patrol|fishing|missile? boat(s); uss|hms ^ ^? ^? ^?`},
	{targetFacility, `
		oil|gas|fuel|ammunition|weapons|arms|grain|munitions? refinery|refineries|depot(s)|terminal(s)|pipeline|warehouse(s)
		oil|gas field(s)|platform(s); oilfield; fuel|oil tank(s); substation(s); power|energy grid; dam; bridge(s); port(s)
		nuclear|thermal? power plant(s)|station(s); chemical|desalination|petrochemical|gas|water|steel|industrial|processing plant(s)|complex
		drone|missile|weapons|explosives? factory|factories; pumping|police|rail(way)|train|bus|radar|gas|petrol|fuel station(s)
		energy|oil|gas|nuclear|military|port|railway|rail|industrial|storage|medical|weapons|civilian|missile|drone|radar|power facility|facilities|infrastructure|site(s)
		military|army|air|naval? base(s); airbase(s); airport(s); military? airfield(s); barracks; headquarters; command center(s)|centre(s)|post(s)
		apartment|residential|government|office? building(s); apartment block(s)|complex; apartment(s); house(s); home(s); residential area(s)
		field|maternity? hospital(s); clinic; school(s); university; kindergarten; dormitory; market(place); supermarket; shopping center|centre|mall
		mosque; church; monastery; cathedral; synagogue; hotel; restaurant; cafe|café; prison; embassy; consulate; shelter(s); gold|coal mine
		refugee|displacement|tent|military|army|training? camp(s); tent encampment; aid distribution? site(s)|center(s)|centre(s)|point
		data|health|medical|detention|logistics|training|research|control|vaccination center(s)|centre(s); border crossing
		seaport; sports hall|complex; stadium; industrial|business park|zone|area; training ground; nursing home; orphanage; bakery; store; museum
		fertilizer|cement|aluminium|manufacturing? plant(s); markets; shop(s); residence(s); critical infrastructure; radar(s)
		logistic(s) hub(s); presidential palace; storage tanks; facility; facilities; infrastructure; courthouse; college; bunker(s)`},
	{targetSettlement, `village(s); town(s); cities; settlement(s)`},
	{targetLocal, `
		aid|military|humanitarian|army|fuel? convoy; police|military|civilian? vehicle(s); car(s); motorcycle; truck(s); bus(es); minibus; van
		ambulance(s); passenger|freight? train; tent(s); checkpoint(s); military|army? outpost(s)|position(s)|post(s); patrol; tunnel(s)
		unmanned|uncrewed surface|underwater vehicle(s); funeral; wedding; crowd; air defense|defence system(s)|site(s); missile|rocket launcher(s)|systems; missile launch? sites`},
	{targetNone, `military? targets`},
})

var (
	targetIntroducers = newPhraseSet(`
		on|at|against|upon|inside|across|targeting|hitting|striking|target(s/ed)|hit(s)|strike(s)|struck|attack(s/ed)|bomb(s/ed)|shell(s/ed)
		raid(s/ed)|storm(s/ed)|ambush(es/ed)|destroy(s/ed)|damage(s/d)|sink(s)|sunk|sank|disable(s/d)|hijack(s/ed)|torch(es)|enter(s)
		capture(s/d)|recapture(s/d)|seize(s/d)|retake(s/n)|retook|overrun(s); shelling|bombing|control of; fire to; fire(s/d)|crash(es) into`)
	// targetBoundaries end the noun phrase that follows an introducer.
	targetBoundaries = newPhraseSet(`
		in|near|by|from|with|to|for|across|over|when|while|that|during|outside|off|,|kill(s/ed/ing)|injure(s/d)|injuring|wounding|causing|damaging|destroying`)
	// compoundHeads follow a target noun that only modifies another noun or introduces a name: "port city", "town of".
	compoundHeads = newPhraseSet(`city|town|convoy|buster|bomb(s/ing)|ramming|worker(s)|driver|director|official(s)|staff|stop|area|crew|children|student(s)|guard(s)|missile(s)|cruise|ballistic`)
	// casualtyBreakdowns name a target that belongs to only a part of the action.
	casualtyBreakdowns = newPhraseSet(`including at? least? #|victims`)
	furtherStrikes     = newPhraseSet(`with further|other|more|additional? strikes|airstrikes|attacks`)
	// platformMarkers precede a ship that fired.
	platformMarkers = newPhraseSet(`from; by`)
	ownerSuffixes   = newPhraseSet(`'s; defense|defence|armed|air? force(s); navy|naval|army|military`)
	// genericTargets say nothing in a title without their owner.
	genericTargets = newPhraseSet(`targets; position(s); post(s); headquarters; cities; facility; facilities; infrastructure`)
)

// findTarget returns the object of the attack, or the subject of a passive predicate.
func (r *report) findTarget() target {
	clause := furtherStrikes.cutBefore(r.getClause())
	var fallback target
	for _, found := range targets.findAll(clause) {
		if startsLongerPhrase(clause, found) || isInBreakdown(clause, found.start) || r.isPredicate(found.start) || r.isWeapon(found) {
			continue
		}
		if !r.isTargeted(found.start) && (found.value != targetShip || !r.isAttackedShip(found.start)) {
			continue
		}
		described := target{
			class:    found.value,
			noun:     r.formatTargetNoun(clause[found.start:found.end]),
			shipName: r.findShipName(clause, found),
			owner:    findAdjacentOwner(clause, found.start),
			start:    r.predicate.subjectStart + found.start,
		}
		if described.class == targetShip && isOneOfPlural(clause, found.start) {
			described.noun = strings.TrimSuffix(described.noun, "s")
		}
		if described.class == targetSettlement {
			described.owner = nil
		}
		if described.class != targetNone {
			return described
		}
		fallback = cmp.Or(fallback, described)
	}
	return fallback
}

func listFacilities(tokens tokenList) []match[targetClass] {
	return slices.DeleteFunc(targets.findAll(tokens), func(found match[targetClass]) bool {
		return found.value != targetFacility || startsLongerPhrase(tokens, found)
	})
}

func (r *report) formatTargetNoun(words tokenList) string {
	noun := words.quoteText(r.item.Text)
	if shipPrefixes.startsAt(words, 0) {
		return noun
	}
	return strings.Replace(strings.ToLower(noun), "lng", "LNG", 1)
}

// startsLongerPhrase is true for "town of Bara", "Port Sudan" and "bus driver".
func startsLongerPhrase(clause tokenList, found match[targetClass]) bool {
	next := clause.getToken(found.end)
	return found.value == targetSettlement && next.word == "of" || found.value != targetShip && next.isCapitalized ||
		compoundHeads.startsAt(clause, found.end)
}

// isWeapon is true for the "vessel" of "an uncrewed surface vessel explodes".
func (r *report) isWeapon(found match[targetClass]) bool {
	return slices.ContainsFunc(r.listUsedWeapons(), func(used match[weapon]) bool { return used.end == found.end })
}

func isInBreakdown(clause tokenList, index int) bool {
	breakdowns := casualtyBreakdowns.findAll(clause[:index])
	return len(breakdowns) > 0 && !commas.occursIn(clause[breakdowns[len(breakdowns)-1].end:index])
}

// isAttackedShip reports whether the ship at clauseIndex neither fired nor is only a detail of the outcome.
func (r *report) isAttackedShip(clauseIndex int) bool {
	before := r.getClause()[:clauseIndex]
	if clauseIndex < len(r.getSubject()) {
		return r.predicate.isPassive
	}
	return !platformMarkers.occursIn(before.sliceTokens(clauseIndex-maxNameLength, clauseIndex)) && !narrowingMarkers.occursIn(before)
}

func findAdjacentOwner(clause tokenList, index int) *actor {
	if suffix, ok := ownerSuffixes.matchBefore(clause, index); ok && !actors.endsAt(clause, index) {
		index = suffix.start
	}
	owner, ok := actors.matchBefore(clause, index)
	if !ok || oppositions.endsAt(clause, owner.start) || clause.getToken(index).isCapitalized && !ownerSuffixes.startsAt(clause, index) {
		return nil
	}
	return owner.value
}

func (r *report) isTargeted(clauseIndex int) bool {
	clause := r.getClause()
	for index := clauseIndex; index > 0; index-- {
		if targetIntroducers.endsAt(clause, index) {
			return true
		}
		isInModifier := clause[index-1].isHyphenated || clause[index-1].word == "," && affiliations.endsAt(clause, index-1)
		if targetBoundaries.endsAt(clause, index) && !isInModifier {
			return false
		}
	}
	return r.predicate.isPassive && !casualtyVerbs.startsAt(r.lead, r.predicate.start)
}

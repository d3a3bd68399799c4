package extract

// relation is how a sentence connects a name to the action.
type relation int

const (
	// relationNone is a name that says nothing about where the action happened: "the mayor of", "talks with".
	relationNone relation = iota
	relationIn
	// relationOn is the object of the action: "strikes Kyiv", "an attack on Kyiv", "captures Goma".
	relationOn
	relationAcross
	relationOver
	relationNear
	relationOff
	// relationToward is where a projectile was aimed or a force is heading.
	relationToward
	relationFrom
)

const compassPoints = `north|south|east|west|northeast|northwest|southeast|southwest`

var relationMarkers = newPhraseTable([]phraseRow[relation]{
	{relationIn, `in; at; inside; within; into; along; through; transit(s/ed/ing); cross(ing)|pass(ing) the; including`},
	{relationOn, `
		on; upon; against; strike(s); struck; striking; hit(s/ting); attack(s/ed/ing); target(s/ed/ing); bomb(s/ed); bombard(s/ed); shell(s/ed)
		raid(s/ed); storm(s/ed); invade(s/d); besiege(s); pound(s); destroy(s/ed/ing); damage(s/d); damaging; damage to; enter(s/ed/ing)
		capture(s/d); capturing; recapture(s/d); recapturing; seize(s/d); seizing; retake(s/n); take(s/n); took; retook; liberate(s/d); overrun(s)
		reach(es/ed); encircle(s/d); surround(s); control of|over; take(s/n)|took over
		capture|recapture|seizure|shelling|bombing|bombardment|siege|invasion of`},
	{relationIn, `in and around`},
	{relationAcross, `across; throughout`},
	{relationOver, `over; above`},
	{relationNear, `
		near; outside of?; around; close|next|adjacent to; ` + compassPoints + `|outskirts|vicinity|surroundings of; km|kilometers|kilometres|miles|mi|nmi from|of
		after passing the; substation(s) for|serving`},
	{relationOff, `off; coast of`},
	{relationToward, `toward(s); advance(s/d)|advancing on; approaching; direction of; intended for`},
	{relationFrom, `from inside|within?; from … territory|areas in; launched|fired by … forces|militants|rebels|militias in`},
	{relationNone, `
		of; to; for; with; by; between; bordering; about; than; that; when; while; but; leaving; fleeing; linking; connecting
		transiting|sailing toward(s)
		kill(s/ed/ing); injure(s/d); injuring; wound(s/ed/ing); causing; forcing; say(s); is; are; was; were`},
})

var (
	// classifiers stand between a relation marker and the name: "in the port city of Odesa".
	classifiers = newPhraseSet(`
		city|cities|town(s)|village(s)|settlement(s)|capital|port(s)|island(s)|region(s)|province(s)|state(s)|stronghold|community of
		locality|municipality|kibbutz|camp(s)|hub|oblast(s)|raion|governorate(s)|territory|valley|commune|emirate|township|all|entirety of`)
	// partitives limit the action to a part of the location: "captures a district of Chasiv Yar".
	partitives = newPhraseSet(`
		area(s)|district(s)|part(s)|neighborhood(s)|neighbourhood(s)|suburb(s)|centre|center|side(s)|section|quarter|airport(s) of
		airspace|waters|most|much|heart|zone|sector|rest|building(s) of; entrance(s) to; terminal #? of`)
)

// findRelation walks back from a mention to the word that governs it. It passes adjectives, commas and other names,
// so that every name in "on Izium, Kharkiv Oblast, and Sumy" gets the same relation.
func (r *report) findRelation(found mention) relation {
	isPartial := false
	for index := found.start; index > r.predicate.subjectStart; index-- {
		isPartial = isPartial || partitives.endsAt(r.lead, index)
		isInsideName := r.lead[index-1].word == "of" && r.lead.getToken(index-2).isCapitalized && index < found.start
		if isInsideName || partitives.endsAt(r.lead, index) || classifiers.endsAt(r.lead, index) || index > 1 && r.lead[index-1].isCapitalized {
			continue
		}
		if marker, ok := relationMarkers.matchBefore(r.lead, index); ok {
			return r.refineRelation(marker, found, isPartial)
		}
	}
	if r.predicate.isPassive && !casualtyVerbs.startsAt(r.lead, r.predicate.start) {
		return r.refineRelation(match[relation]{value: relationOn, start: found.start}, found, isPartial)
	}
	return relationNone
}

var launchVerbs = newPhraseSet(`launch(es/ed); fire(s/d)`)

func (r *report) refineRelation(marker match[relation], found mention, isPartial bool) relation {
	switch word := r.lead[marker.start].word; {
	case (word == "at" || word == "into") && r.weapon.projectile != "" && launchVerbs.occursIn(r.lead[:marker.start]):
		return relationToward
	case marker.value == relationOn && (isPartial || r.lead.getToken(found.end).word == "'s"):
		return relationIn
	case marker.value == relationOff && found.scale == scaleSea:
		return relationIn
	case marker.value == relationFrom && word != "from" && found.scale < scaleSmallCountry:
		return relationIn // "launched by rebels in Kosti" names the target, and "launched by rebels in Yemen" the origin.
	case marker.value == relationFrom && isPartial && r.predicate.value == actionCapture:
		return relationIn // Territory that is captured "from occupied areas of" a region lies in that region.
	case marker.value == relationOver && r.lead.getToken(marker.end).isNumber:
		return relationNone
	default:
		return marker.value
	}
}

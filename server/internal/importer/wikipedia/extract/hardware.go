package extract

import (
	"cmp"
	"slices"

	"groundtrack/server/internal/event"
)

var hardwareModels = newPhraseTable([]phraseRow[event.HardwareType]{
	{event.HardwareAircraft, `su|mig|tu|il|mi|ka|an|f|kc|mq|ah|uh #; a 50|50u|10; b 1|1b|2|52; e 3; c 130; mirage 2000; hermes 450|900; bayraktar tb2|akinci|akıncı?; rafale`},
	{event.HardwareAirDefence, `patriot; s 200|300|350|400|500; iron dome|beam; david 's sling; arrow 2|3; thaad; pantsir s1?; buk; tor m1|m2; nasams; iris t; c ram`},
	{event.HardwareLauncher, `himars; iskander m|k?; bm 21|27|30; grad; smerch; uragan; tornado s|g; tos 1|1a; m270; katyusha`},
})

var (
	shipPrefixes = newPhraseSet(`uss|usns|hms|hmas|hdms|ins|iris|mv|mt; m t|v`)
	// shipTypes can precede a ship's name: "the bulk carrier Tutor".
	shipTypes = newPhraseSet(shipNouns + `|carrier`)
)

// listHardware returns the hardware that the item names. A launcher that fired stands at launch, and hardware
// that was hit or that intercepted stands at that position. Hardware without a position is omitted.
func (r *locatedReport) listHardware(built event.Event) []event.Hardware {
	hardware := []event.Hardware{}
	for index, sentence := range r.sentences {
		if index > 0 && locationPhrases.occursIn(sentence) {
			continue // Its hardware belongs to the location that it names.
		}
		for _, named := range listNamedHardware(sentence) {
			label := sentence[named.start:named.end].quoteText(r.item.Text)
			owner := findOwner(sentence, named)
			position := r.selectHardwarePosition(built, named.value, r.isAttackersHardware(sentence, named, owner))
			if position == nil || slices.ContainsFunc(hardware, func(listed event.Hardware) bool { return listed.Label == label }) {
				continue
			}
			added := event.Hardware{Type: named.value, Label: label, Lat: position.Lat, Lon: position.Lon, Estimated: true}
			if owner != nil {
				added.Side = new(owner.name)
			}
			hardware = append(hardware, added)
		}
	}
	return hardware
}

func listNamedHardware(sentence tokenList) []match[event.HardwareType] {
	var named []match[event.HardwareType]
	for index := 0; index < len(sentence); index++ {
		if !sentence[index].isCapitalized {
			continue
		}
		found, ok := hardwareModels.matchAt(sentence, index)
		if !ok {
			found, ok = matchShipName(sentence, index)
		}
		isArticle := determiners.startsAt(sentence, index) && !sentence[index].isHyphenated // "An 18-year-old" is not an An-18.
		if ok && !isArticle {
			named, index = append(named, found), found.end-1
		}
	}
	return named
}

func matchShipName(sentence tokenList, index int) (match[event.HardwareType], bool) {
	name := takeName(sentence[index:])
	hasPrefix := shipPrefixes.startsAt(sentence, index) && len(name) > 1
	followsType := shipTypes.endsAt(sentence, index) && !sentence[index-1].isCapitalized
	return match[event.HardwareType]{value: event.HardwareShip, start: index, end: index + len(name)}, hasPrefix || followsType
}

// findOwner returns the actor in the noun phrase of named: "a Russian Navy patrol ship Sergey Kotov".
func findOwner(sentence tokenList, named match[event.HardwareType]) *actor {
	start := named.start
	for start > 0 && !ownerBoundaries.endsAt(sentence, start) && (sentence[start-1].isCapitalized || !verbs.endsAt(sentence, start)) {
		start--
	}
	return findHeadActor(sentence[start:named.start])
}

var ownerBoundaries = newPhraseSet(`a|an|the|and|with|by|of|on|at|in|using|,`)

func (r *locatedReport) isAttackersHardware(sentence tokenList, named match[event.HardwareType], owner *actor) bool {
	if owner != nil && r.attacker != nil {
		return owner == r.attacker
	}
	following := prepositions.cutBefore(sentence.sliceTokens(named.end, named.end+3))
	isMeans := weapons.occursIn(following) && !installations.occursIn(following) && !auxiliaries.occursIn(following) || meansMarkers.occursIn(sentence.sliceTokens(named.start-5, named.start))
	return isMeans && r.outcome != outcomeIntercepted
}

var meansMarkers = newPhraseSet(`with; using; by; from`)

func (r *locatedReport) selectHardwarePosition(built event.Event, hardwareType event.HardwareType, isAttackers bool) *event.Position {
	switch {
	case hardwareType == event.HardwareLauncher && (isAttackers || r.outcome == outcomeIntercepted):
		return built.Launch
	case isAttackers && hardwareType != event.HardwareAircraft:
		return nil
	case hardwareType == event.HardwareAirDefence:
		return cmp.Or(built.Interception, built.Impact)
	default:
		return cmp.Or(built.Impact, built.Interception)
	}
}

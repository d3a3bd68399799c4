package extract

var (
	// shipAppositions lead from a ship's name to its type: "the Tutor, a Greek cargo ship".
	shipAppositions = newPhraseSet(`the ^ ^? ^? , a|an`)
	// nameIntroducers lead from a ship's type to its name: "a cargo ship, the Tutor".
	nameIntroducers = newPhraseSet(`, the`)
)

// findShipName returns the name of the one ship that the target noun at found describes, or "".
func (r *report) findShipName(clause tokenList, found match[targetClass]) string {
	if found.value != targetShip || shipPrefixes.startsAt(clause, found.start) || pluralSites.endsAt(clause, found.end) {
		return ""
	}
	start := found.end
	if introducer, ok := nameIntroducers.matchAt(clause, found.end); ok {
		start = introducer.end
	}
	if apposition, ok := shipAppositions.findFirst(clause[:found.start]); ok && !verbs.occursIn(clause[apposition.end:found.start]) {
		start = apposition.start + 1
	}
	name := takeName(clause[start:])
	if len(name) == 0 || actors.occursIn(name) {
		return ""
	}
	return name.quoteText(r.item.Text)
}

// formatNoun adds a ship's name where the title has space. An unlocated event has no hardware, so search finds
// its ship by the title alone.
func (t target) formatNoun(level detail) string {
	if level == detailFull {
		return joinWords(t.noun, t.shipName)
	}
	return t.noun
}

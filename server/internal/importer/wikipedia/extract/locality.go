package extract

import "slices"

const maxNameLength = 4

var (
	settlementPrefixes = newPhraseSet(`village(s)|town(s)|city|cities|settlement(s)|areas of`)
	settlementSuffixes = newPhraseSet(`village`)
	// sitePrefixes precede a location whichever way its area follows. objectPrefixes can also precede a person or an
	// organization, so they count only when the area follows after a comma.
	sitePrefixes   = newPhraseSet(`in; near; capture(s/d)|recapture(s/d)|retake(s)|enter(s); control of`)
	objectPrefixes = newPhraseSet(`strike(s)|airstrike(s)|attack(s)|raid on?; seize(s/d); controlled|held|occupied`)
	areaPrefixes   = newPhraseSet(`, the?; ,? in|near the?; in the? ^ occupied|controlled|held|'s; , a|the … town|village|city in`)
	secondObjects  = newPhraseSet(`and a|an|the`)
	nameParticles  = newPhraseSet(`al|el|ad|ar|ash|az|ez|de|du`)
	nonSettlements = newPhraseSet(`operation|ramadan|eid|christmas|easter|` + weekdayNames + `|` + monthNames)
)

// findLocality returns the location that the item names as struck when that has no coordinates, as in "the village of
// Svyrydonivka in Donetsk Oblast". site is the best location that has coordinates, and can be nil.
func (r *report) findLocality(site *location) *location {
	if site != nil && site.scale <= scaleTown && site.relation != relationNear {
		return nil
	}
	for start := r.predicate.subjectStart; start < len(r.lead); start++ {
		found, ok := r.matchLocality(start)
		if !ok || !slices.Contains([]relation{relationIn, relationOn, relationNear}, found.relation) {
			continue
		}
		if site == nil || r.isWithinSite(found, *site) {
			return &location{mention: found}
		}
	}
	return nil
}

// isWithinSite reports whether the sentence gives site as the surroundings of locality.
func (r *report) isWithinSite(locality mention, site location) bool {
	if prefix, ok := settlementPrefixes.matchAt(r.lead, site.end); ok && prefix.end == locality.start {
		return true
	}
	return locality.end <= site.start && locality.scale <= site.scale && !secondObjects.occursIn(r.lead[locality.end:site.start])
}

// matchLocality accepts a link whose title states a location, or a name whose context does.
func (r *report) matchLocality(start int) (mention, bool) {
	for _, candidate := range r.candidates {
		if candidate.start == start && candidate.end > start && candidate.isScaleKnown {
			return candidate, candidate.scale <= scaleSea
		}
	}
	name := takeName(r.lead[start:])
	found := mention{start: start, end: start + len(name), scale: scaleTown}
	if !isSettlementName(name) || r.lead.getToken(start-1).isCapitalized || !r.hasLocalityContext(found) {
		return mention{}, false
	}
	found.name, found.relation = capitalizeFirst(name.quoteText(r.item.Text)), r.findRelation(found)
	return found, true
}

func (r *report) hasLocalityContext(found mention) bool {
	if settlementPrefixes.endsAt(r.lead, found.start) || sitePrefixes.endsAt(r.lead, found.start) && settlementSuffixes.startsAt(r.lead, found.end) {
		return true
	}
	if r.lead.getToken(found.start-1).word == "in" && found.end == len(r.lead) {
		return true
	}
	prefix, ok := areaPrefixes.matchAt(r.lead, found.end)
	precedesArea := ok && slices.ContainsFunc(r.candidates, func(area mention) bool { return area.start == prefix.end })
	hasComma := r.lead.getToken(found.end).word == ","
	return precedesArea && (sitePrefixes.endsAt(r.lead, found.start) || hasComma && objectPrefixes.endsAt(r.lead, found.start))
}

func isSettlementName(name tokenList) bool {
	return len(name) > 0 && len(name) <= maxNameLength && !titleScales.occursIn(name) && !actors.occursIn(name) &&
		!knownNames.occursIn(name) && !demonyms.occursIn(name) && !nonSettlements.occursIn(name)
}

// takeName returns the capitalized words at the start of tokens, with the particles between them.
func takeName(tokens tokenList) tokenList {
	end := 0
	for tokens.getToken(end).isCapitalized || nameParticles.startsAt(tokens, end) && tokens.getToken(end+1).isCapitalized {
		end++
	}
	return tokens[:end]
}

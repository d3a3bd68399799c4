package extract

var (
	claimVerbs           = newPhraseSet(`claim(s); announce(s); confirm(s)`)
	sourceMarkers        = newPhraseSet(`according to`)
	responsibilityClaims = newPhraseSet(`claim(s/ed/ing)|take(s)|took responsibility|credit; claim(s/ed) the attack(s)`)
	passiveClaims        = newPhraseSet(attackNouns + `|responsibility … claimed by`)
	negations            = newPhraseSet(`no|not|none|neither|without|nobody`)
	unconfirmedMarkers   = newPhraseSet(`reportedly; allegedly; purportedly; is|are reported`)

	// mediaSpeakers and privateSpeakers carry a country's adjective but do not speak for it.
	mediaSpeakers   = newPhraseSet(`media; television; tv; newspaper; agencies; broadcaster; outlet(s); news agency|site`)
	privateSpeakers = newPhraseSet(`
		company|corporation|firm|operator|source(s)|residents|witnesses|activists|bloggers|channels|opposition|network|ngo; red crescent|cross`)
)

// findSpeaker returns the party on whose word the action is reported, or nil.
func (r *report) findSpeaker(fullLead tokenList) *actor {
	if r.predicate.subjectStart > 0 {
		return identifySpeaker(r.lead[:r.predicate.subjectStart])
	}
	if claimVerbs.startsAt(r.lead, r.predicate.start) {
		return identifySpeaker(r.getSubject())
	}
	if marker, ok := sourceMarkers.findFirst(fullLead); ok {
		return identifySpeaker(commas.cutBefore(fullLead[marker.end:]))
	}
	return r.findClaimant()
}

func identifySpeaker(nounPhrase tokenList) *actor {
	speaker := findHeadActor(nounPhrase)
	firstSpeaker := conjunctions.cutBefore(nounPhrase)
	switch {
	case speaker == nil || privateSpeakers.occursIn(firstSpeaker):
		return nil
	case mediaSpeakers.occursIn(firstSpeaker):
		return &actor{name: speaker.adjective + " media", adjective: speaker.adjective, isPlural: true}
	default:
		return speaker
	}
}

// findClaimant returns the actor that claims responsibility, or nil.
func (r *report) findClaimant() *actor {
	for _, sentence := range r.sentences {
		if claim, ok := passiveClaims.findFirst(sentence); ok {
			return findHeadActor(sentence[claim.end:])
		}
		if claim, ok := responsibilityClaims.findFirst(sentence); ok && !negations.occursIn(sentence[:claim.start]) {
			return findHeadActor(sentence[:claim.start])
		}
	}
	return nil
}

// isIndirectReport reports whether the item gives the action on someone's word and not as a fact.
func (r *report) isIndirectReport(fullLead tokenList) bool {
	return r.predicate.subjectStart > 0 || claimVerbs.startsAt(r.lead, r.predicate.start) ||
		sourceMarkers.occursIn(fullLead) || unconfirmedMarkers.occursIn(r.lead[:r.predicate.end])
}

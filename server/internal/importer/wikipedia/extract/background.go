package extract

import "slices"

// backgroundScope states when a marker starts background, which describes something other than the reported
// action, and where that background ends.
type backgroundScope int

const (
	// scopeNone exempts a phrase that contains a shorter marker.
	scopeNone backgroundScope = iota
	// scopeSentence runs to the end of the sentence, or to the outcome of the action.
	scopeSentence
	// scopeAfterAction is scopeSentence once the action has been named. Before that, the marker introduces the action:
	// "Two people are killed after a drone hits a bus".
	scopeAfterAction
	// scopeAside runs until the main clause resumes.
	scopeAside
)

var backgroundMarkers = newPhraseTable([]phraseRow[backgroundScope]{
	{scopeNone, `
		as well as; such as; as many as; as a result of; known|identified|described as
		which also|reportedly? kill(s/ed)|injure(s/d)|wound(s/ed)|damage(s/d)|destroy(s/ed)|hit(s)|struck|cause(s/d)
		which is|are|was|were all|successfully? intercepted|shot|downed|killed|injured; which targeted
		which had|has|was|were been? fired|launched; as it|they was|were? attempt(s/ed/ing)|tries|tried|transit(s/ed/ing)|sail(s/ed/ing)`},
	{scopeSentence, `
		in an? apparent? response|retaliation|revenge|reprisal to|for|against; as a? response|retaliation|revenge
		in a? violation|continuation|breach of; violating; despite; ahead of; as part of; in an? effort|attempt|bid|order to|at
		bringing|raising|marking|making|prompting|accusing|citing|stating|saying|describing|urging|attributing|contradicting|becoming
		,|and warning|adding|ending|threatening|calling; triggering|activating|with|triggers air? raid? sirens
		a|#|several|few? day(s)|hour(s)|week(s)|month(s)|shortly|just after|before; since; aimed at|to; aiming; intending
		for the first time in; in one? of? the|its|their largest|deadliest|heaviest|biggest|worst|first|most|deepest`},
	{scopeAfterAction, `
		after; following; as; amid; amidst; before; where; although; though; due to; because
		while ^|the|a|an|its|their|another|other; , but ^|the; and also? say(s)|accuse(s)|threaten(s)|warn(s)|vow(s)|blame(s)|urge(s)
		that the|it|they|officials … say(s)|said|accused|claim(s)`},
	{scopeAside, `
		who; whom; whose; which; according to; responsible for; accused|suspected of; involved in
		that had|took|participated|allegedly|violated; bound for; en route to; heading|headed|traveling|travelling|sailing to|from|for`},
})

var (
	outcomeMarkers = newPhraseSet(`, reportedly? killing|injuring|wounding`)
	asideEndings   = newPhraseSet(`
		, in|during|when|by|on|near|at|is|are|was|were|has|have|kill(s/ing)|injuring|wounding|say(s)
		in|during a|an israeli|separate|targeted|overnight|early? drone|air|morning? strike|airstrike|raid; is|are killed|injured`)
	commas = newPhraseSet(`,`)
)

// removeBackground returns sentence without the causes, history and commentary around the reported action.
func removeBackground(sentence passage) passage {
	kept := make(passage, 0, len(sentence))
	for index := 0; index < len(sentence); {
		marker, ok := backgroundMarkers.matchAt(sentence, index)
		switch {
		case !ok:
			kept = append(kept, sentence[index])
			index++
		case marker.value != scopeNone && index == 0:
			index = len(commas.cutBefore(sentence)) + 1
		case marker.value == scopeNone, marker.value == scopeAfterAction && !namesAction(kept):
			kept = append(kept, sentence[index:marker.end]...)
			index = marker.end
		case marker.value == scopeAside:
			index += len(asideEndings.cutBefore(sentence[index:]))
		default:
			index += len(outcomeMarkers.cutBefore(sentence[index:]))
		}
	}
	return kept
}

func namesAction(tokens passage) bool {
	for _, verb := range verbs.findAll(tokens) {
		if verb.value.isPhysical() && verb.value != actionOutcome {
			return true
		}
	}
	return slices.ContainsFunc(weapons.findAll(tokens), func(found match[weapon]) bool {
		return !explosions.startsAt(tokens, found.start)
	})
}

// explosions are an effect, so the action that caused them can still follow.
var explosions = newPhraseSet(`explosion(s); blast(s)`)

// topicShifts mark a later sentence that turns to another action.
var topicShifts = newPhraseSet(`
	separately; meanwhile; elsewhere; additionally; earlier; previously; in response|retaliation; respond(s/ed); retaliate(s/d)
	comes|came|follows … after; a separate; another … ` + attackNouns)

// listRelevantSentences returns the sentences up to the first change of topic, each without its background.
func listRelevantSentences(sentences []passage) []passage {
	relevant := []passage{removeBackground(sentences[0])}
	for _, sentence := range sentences[1:] {
		if topicShifts.occursIn(sentence.slice(0, maxGapLength)) {
			break
		}
		relevant = append(relevant, removeBackground(sentence))
	}
	return relevant
}

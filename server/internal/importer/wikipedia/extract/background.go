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
	// scopeOtherClause runs to the end of the sentence once the action has been named: any outcome in it is its own.
	scopeOtherClause
	// scopeAside runs until the main clause resumes.
	scopeAside
)

var backgroundMarkers = newPhraseTable([]phraseRow[backgroundScope]{
	{scopeNone, `
		as well as; such as; as many as; as a result of; shortly|just? after|before midnight|dawn|noon; known|identified|described as
		which also|reportedly? kill(s/ed)|injure(s/d)|wound(s/ed)|damage(s/d)|destroy(s/ed)|hit(s)|struck|penetrated|cause(s/d)
		which is|are|was|were all|successfully? intercepted|shot|downed|killed|injured; which targeted
		which had|has|was|were been? fired|launched; as it|they was|were? attempt(s/ed/ing)|tries|tried|transit(s/ed/ing)|sail(s/ed/ing)
		as … was|were transiting; as|while they|he|she was|were; who open(s/ed) fire
		shortly|just? after passing|transiting; after attempting|trying to cross|pass|transit; after it|they ignored warnings
		which was|were seen? flying; stating|saying that? it was … over; violating … airspace; traveling|travelling to a|an wedding|funeral|market
		aimed at … systems|sites|facilities|bases; amid(st) shootout(s)|clashes with`},
	{scopeSentence, `
		in|a an? apparent? response|retaliation|revenge|reprisal to|for|of|over|against; as a? response|retaliation|revenge
		in a? violation|continuation|breach of; violating; despite; ahead of; as part of; in an? effort|attempt|bid|order to|at
		bringing|raising|marking|making|prompting|accusing|citing|stating|saying|describing|urging|attributing|contradicting|becoming
		,|and warning|adding|ending|threatening|calling; triggering|activating|with|triggers air? raid? sirens
		a|#|several|few? day(s)|hour(s)|week(s)|month(s)|shortly|just after|before; since; aimed at|to; aiming; intending
		for the first|second|third|fourth|fifth|# time in #|a|over|days|weeks|months|years
		forcing … to; to avoid|prevent|foil|thwart|deter|counter|protect|defend; , with # missiles … since
		in one? of? the|its|their largest|deadliest|heaviest|biggest|worst|first|most|deepest`},
	{scopeAfterAction, `after; following; as; amid; amidst; before; where; although; though; due to; because`},
	{scopeOtherClause, `
		while also|^|the|a|an|its|their|another|other; while several|more … attacks|strikes
		, but ^|the; and also? say(s)|accuse(s)|threaten(s)|warn(s)|vow(s)|blame(s)|urge(s)
		that the|it|they|officials … say(s)|said|accused|claim(s)`},
	{scopeAside, `
		who; whom; whose; which; according to; responsible for; accused|suspected of; suspected to be of; involved in; used to target|attack
		that had|took|participated|allegedly|violated|invaded|infiltrated|abducted|kidnapped|held|served|planned; that was|were being? prepared|preparing|ready to
		bound for; en route to; heading|headed|traveling|travelling|sailing to|from|for`},
})

var (
	outcomeMarkers = newPhraseSet(`, reportedly? killing|injuring|wounding; , with explosions reported|heard; , with debris; , with about|around|over|nearly? # missiles|drones`)
	asideEndings   = newPhraseSet(`
		, in|during|when|by|on|near|at|is|are|was|were|has|have|kill(s/ing)|injuring|wounding|say(s); , including #; in separate strikes|airstrikes
		in|during a|an israeli|separate|targeted|overnight|early? drone|air|morning? strike|airstrike|raid; is|are killed|injured`)
	commas = newPhraseSet(`,`)
)

// removeBackground returns sentence without the causes, history and commentary around the reported action.
func removeBackground(sentence tokenList) tokenList {
	kept := make(tokenList, 0, len(sentence))
	for index := 0; index < len(sentence); {
		marker, ok := backgroundMarkers.matchAt(sentence, index)
		switch {
		case isAbbreviationAt(sentence, index):
			index += abbreviationLength
		case !ok, sentence[index].isHyphenated:
			kept = append(kept, sentence[index])
			index++
		case marker.value != scopeNone && index == 0:
			index = len(commas.cutBefore(sentence)) + 1
		case marker.value == scopeNone, (marker.value == scopeAfterAction || marker.value == scopeOtherClause) && !namesAction(kept):
			kept = append(kept, sentence[index:marker.end]...)
			index = marker.end
		case marker.value == scopeOtherClause:
			return kept
		case marker.value == scopeAside:
			index += len(asideEndings.cutBefore(sentence[index:]))
		default:
			index = marker.end + len(outcomeMarkers.cutBefore(sentence[marker.end:]))
		}
	}
	return kept
}

// abbreviationLength is the number of tokens in "(RSF)".
const abbreviationLength = 3

func isAbbreviationAt(sentence tokenList, index int) bool {
	return sentence[index].word == "(" && sentence.getToken(index+1).isCapitalized && sentence.getToken(index+2).word == ")"
}

func namesAction(tokens tokenList) bool {
	for _, verb := range verbs.findAll(tokens) {
		isDeliberate := deliberateOutcomes.startsAt(tokens, verb.start) && !isPassive(tokens, verb) && actors.occursIn(tokens[:verb.start])
		if verb.value.isPhysical() && (verb.value != actionOutcome || isDeliberate) {
			return true
		}
	}
	return slices.ContainsFunc(weapons.findAll(tokens), func(found match[weapon]) bool {
		return !explosions.startsAt(tokens, found.start) && !installations.startsAt(tokens, found.end)
	})
}

// deliberateOutcomes name the action when an actor is their subject.
var deliberateOutcomes = newPhraseSet(`kill(s); destroy(s/ed)`)

// explosions are an effect, so the action that caused them can still follow.
var explosions = newPhraseSet(`explosion(s); blast(s)`)

// topicShifts start a later sentence that turns to another action.
var topicShifts = newPhraseSet(`
	separately; meanwhile; elsewhere; additionally; earlier; previously; respond(s/ed); retaliate(s/d)
	comes|came|follows … after; a separate; another … ` + attackNouns)

var reactionMarkers = newPhraseSet(`in response|retaliation`)

// listRelevantSentences returns the sentences up to the first change of topic, each without its background.
func listRelevantSentences(sentences []tokenList) []tokenList {
	relevant := []tokenList{removeBackground(sentences[0])}
	for _, sentence := range sentences[1:] {
		kept := removeBackground(sentence)
		isRetaliation := reactionMarkers.occursIn(sentence) && namesAction(kept)
		if isRetaliation || topicShifts.occursIn(sentence.sliceTokens(0, maxGapLength)) {
			break
		}
		relevant = append(relevant, kept)
	}
	return relevant
}

package extract

import "strings"

// predicate is the main verb of a sentence, or of the clause that the sentence attributes to a speaker.
type predicate struct {
	match[action]
	// subjectStart is the index at which the verb's own clause starts. The tokens before it name the speaker.
	subjectStart int
	// isPassive is true when the subject is what was harmed.
	isPassive bool
}

var (
	auxiliaries = newPhraseSet(`
		is|are|was|were|been|be|being also|reportedly|allegedly|confirmed|reported|later|successfully|fatally|seriously|critically|heavily|severely|lightly|accidentally?`)
	// passiveContinuations follow a participle in headline style: "Two soldiers killed in an ambush".
	passiveContinuations = newPhraseSet(`killed|assassinated|injured|wounded|dead|destroyed|damaged in|by|and|after|during|when|following|as|,`)
	// patientVerbs are active in form, but their subject is what was harmed.
	patientVerbs = newPhraseSet(`
		die(s); explode(s/d); hit(s)|struck a|#? naval|sea mine(s); crash(es/ed); catch(es); caught; take(s) on water; come(s)|came under; suffer(s)
		sink(s)|sunk|sank in|off|near|after|following|,`)
	relativePronouns   = newPhraseSet(`that|which`)
	infinitiveMarkers  = newPhraseSet(`to`)
	factualInfinitives = newPhraseSet(`continue(s)|begin(s) to; uses|used … to`)

	// nounHomographs are the entries of verbs that can also be nouns or adjectives.
	nounHomographs = newPhraseSet(`
		strike(s); airstrikes; attack(s); bomb(s); shell(s); target(s/ed); raid(s); storm; ambush(es); assault(s); massacre(s)
		torpedo; pound(s); sabotage; damage; wounds; crash; impact; advance(d); capture; clash(es); fight; battle(s); down(ed); reach`)
	nounPrefixes = newPhraseSet(`a|an|the|of|in|on|by|from|with|its|their|'s|several|multiple|separate|overnight|heavy|#`)
	nounSuffixes = newPhraseSet(`
		on|in|against|by|across|at|near|from|of|that|between|over|to|throughout|during|,|is|are|was|were|has|have|had
		and gunfire|shootings|shelling|artillery|drone|missile|rocket|airstrikes`)
	// verbPhrases are verbs even though a noun suffix follows.
	verbPhrases  = newPhraseSet(`forces|troops|rebels|fighters|militants|tanks|m23|army advance(s)|clash|strike(s)`)
	adverbs      = newPhraseSet(`reportedly|allegedly|also|overnight|today|again|later`)
	determiners  = newPhraseSet(`the|a|an|its|their|his|her`)
	linkingWords = newPhraseSet(`
		in|on|at|of|by|to|for|from|with|near|over|across|into|inside|outside|against|between|through|throughout|along|around|off
		under|within|behind|among|aboard|toward(s)|upon|onto|via|about|after|before|amid|as|when|while|and|or|but|that|than|both|all
		is|are|was|were|has|have|had|be|been|least|nearly|almost|half|today|overnight|'s`)
)

// findPredicate returns the first main verb of lead, looking past any "X says that".
// It returns false unless that verb states a physical action as a fact.
func findPredicate(lead tokenList) (predicate, bool) {
	subjectStart := 0
	for index := 0; index < len(lead); index++ {
		if index > 0 && lead[index].isCapitalized {
			continue
		}
		verb, ok := verbs.matchAt(lead, index)
		switch {
		case !ok && (isUnlistedVerb(lead, index) || isUnlistedPerfect(lead, index)):
			return findReportedAction(lead[:index], subjectStart, false)
		case !ok, isNoun(lead, verb), verb.value.isPhysical() && index > subjectStart && relativePronouns.endsAt(lead, index):
			continue
		case verb.value == actionReport:
			subjectStart = skipComplementizer(lead, verb.end)
			index = subjectStart - 1
		case verb.value == actionNone, infinitiveMarkers.endsAt(lead, index) && !factualInfinitives.endsAt(lead, index):
			return predicate{}, false
		default:
			return predicate{match: verb, subjectStart: subjectStart, isPassive: isPassive(lead, verb)}, true
		}
	}
	return findReportedAction(lead, subjectStart, true)
}

var complementizers = newPhraseSet(`that; on x|telegram that; in a statement that`)

func skipComplementizer(lead tokenList, index int) int {
	if found, ok := complementizers.matchAt(lead, index); ok {
		return found.end
	}
	return index
}

func isPassive(lead tokenList, verb match[action]) bool {
	return auxiliaries.endsAt(lead, verb.start) || auxiliaries.startsAt(lead, verb.start) ||
		passiveContinuations.startsAt(lead, verb.start) || patientVerbs.startsAt(lead, verb.start) ||
		verb.value == actionOutcome && verb.start == len(lead)-1
}

var reportedActions = newPhraseTable([]phraseRow[action]{
	{actionAttack, attackNouns + `|explosion(s)`},
	{actionIntercept, `interception(s); intercepting; downing; shooting down`},
	{actionCapture, `capturing; seizing`},
	{actionClash, `clashes; fighting`},
	{actionNone, `no; to; for; of; on; that; ceasefire; end; halt; pause; possible; potential`},
})

// findReportedAction accepts an action that is the object of the reporting verb: "reports a drone attack on a depot".
func findReportedAction(lead tokenList, subjectStart int, isComplete bool) (predicate, bool) {
	const maxObjectLength = 7
	object, ok := reportedActions.findFrom(lead.sliceTokens(0, subjectStart+maxObjectLength), subjectStart)
	if !ok || !isComplete || subjectStart == 0 || complementizers.endsAt(lead, subjectStart) || object.value == actionNone {
		return predicate{}, false
	}
	return predicate{match: object, subjectStart: subjectStart, isPassive: true}, true
}

// isNoun tells "Israeli strikes on Tyre kill…" from "Israel strikes Tyre".
func isNoun(lead tokenList, verb match[action]) bool {
	if verb.value == actionNone {
		return lead.getToken(verb.start - 1).isHyphenated // The second part of a compound, such as "high-rise".
	}
	if verb.end-verb.start > 1 {
		return false
	}
	if verb.start == 0 || determiners.endsAt(lead, verb.start) {
		return true
	}
	if !nounHomographs.startsAt(lead, verb.start) || auxiliaries.endsAt(lead, verb.start) || verbPhrases.endsAt(lead, verb.end) {
		return false
	}
	next := verb.end
	if adverbs.startsAt(lead, next) {
		next++
	}
	if lead.getToken(next).isCapitalized {
		return nounPrefixes.endsAt(lead, verb.start)
	}
	return next >= len(lead) || nounPrefixes.endsAt(lead, verb.start) || nounSuffixes.startsAt(lead, next) ||
		verbs.startsAt(lead, next) && lead[next].word != "targets" || strings.HasSuffix(lead[next].word, "ing")
}

// isUnlistedVerb detects a verb that is missing from verbs by its object, as in "Israel eases the blockade".
// Without it, an attack that is only mentioned later in the sentence would be taken for the main verb.
func isUnlistedVerb(lead tokenList, index int) bool {
	word := lead[index].word
	return index > 0 && len(word) > 1 && determiners.startsAt(lead, index+1) && !linkingWords.startsAt(lead, index) &&
		!strings.HasSuffix(word, "ing") && !strings.HasSuffix(word, "ly") && !lead[index].isNumber
}

var perfectAuxiliaries = newPhraseSet(`has|have`)

// isUnlistedPerfect detects "has decided", but passes over the first verb of "has detected and intercepted".
func isUnlistedPerfect(lead tokenList, index int) bool {
	return perfectAuxiliaries.endsAt(lead, index) && strings.HasSuffix(lead[index].word, "ed") && lead.getToken(index+1).word != "and"
}

package extract

import (
	"slices"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

// report is an item that states one new physical action on a front.
type report struct {
	item          wikitext.Item
	front         event.FrontID
	fullSentences []tokenList
	// sentences are the relevant fullSentences without background. lead is the first, and body is all of them.
	sentences  []tokenList
	lead, body tokenList
	predicate  predicate
	weapon     weapon
	target     target
	// candidates are the names that can say where the action happened.
	candidates []mention
	// attacker and speaker are nil when the item names no known party in that role.
	attacker, speaker *actor
	// isUnconfirmed is true when the action rests on the word of someone who is not a known party.
	isUnconfirmed bool
}

// parseReport applies every rule that needs no coordinates.
func parseReport(item wikitext.Item) (*report, SkipReason) {
	if len(item.Citations) == 0 {
		return nil, SkipUncited
	}
	fullSentences := tokenizeText(item.Text).splitSentences()
	if len(fullSentences) == 0 {
		return nil, SkipNoAction
	}
	r := &report{item: item, fullSentences: fullSentences, sentences: listRelevantSentences(fullSentences)}
	r.lead, r.body = r.sentences[0], slices.Concat(r.sentences...)

	if r.front = findFront(item.Topics, r.lead); r.front == "" {
		return nil, SkipOtherConflict
	}
	if followUpMarkers.occursIn(r.lead) || isStatistic(fullSentences[0]) {
		return nil, SkipFollowUp
	}
	var ok bool
	if r.predicate, ok = findPredicate(r.lead); !ok || !r.isFactual() || isNonCombat(r.lead) {
		return nil, SkipNoAction
	}
	r.removeCounterstrike()
	r.speaker = r.findSpeaker(fullSentences[0])
	r.isUnconfirmed = r.speaker == nil && r.isIndirectReport(fullSentences[0])
	r.attacker = r.findAttacker()
	if r.attacker == houthis {
		r.front = event.FrontRedSea
	}
	r.target = r.findTarget()
	r.weapon = r.findWeapon()
	if !r.hasMilitaryCause() {
		return nil, SkipNoAction
	}
	r.appendSiteSentence()
	r.candidates = r.listCandidates()
	if r.isUndatedDeath() || r.isCumulativeToll() || r.continuesEarlierItem() {
		return nil, SkipFollowUp
	}
	if r.isUnspecific() {
		return nil, SkipUnspecific
	}
	return r, NotSkipped
}

var counterstrikes = newPhraseSet(`and also|then? struck|strike(s)|attack(s/ed)|bomb(s/ed)|hit(s)|launch(es/ed) a|an|the|#|^`)

// removeCounterstrike keeps the site of the defender's own strike from being taken for that of its interception.
func (r *report) removeCounterstrike() {
	if r.predicate.value == actionIntercept && !r.predicate.isPassive {
		r.sentences[0] = r.lead[:r.predicate.end+len(counterstrikes.cutBefore(r.getObject()))]
		r.lead, r.body = r.sentences[0], slices.Concat(r.sentences...)
	}
}

// namesOnlyVictims reports whether the clause says who was harmed but names no weapon and no attack.
func (r *report) namesOnlyVictims() bool {
	return casualtyVerbs.startsAt(r.lead, r.predicate.start) && !weapons.occursIn(r.getClause())
}

// getClause returns the lead sentence without its speaker.
func (r *report) getClause() tokenList {
	return r.lead[r.predicate.subjectStart:]
}

func (r *report) getSubject() tokenList {
	return r.lead[r.predicate.subjectStart:r.predicate.start]
}

// getObject returns everything in the lead sentence after the predicate.
func (r *report) getObject() tokenList {
	return r.lead[r.predicate.end:]
}

var patientEndings = newPhraseSet(`,|in|on|at|near|from|with|during|and|by|alongside`)

// getPatientPhrase returns the head of the subject of a passive predicate, or of the object of an active one.
func (r *report) getPatientPhrase() tokenList {
	if r.predicate.isPassive {
		return patientEndings.cutBefore(r.getSubject())
	}
	return patientEndings.cutBefore(r.lead[r.predicate.start:])
}

var agentMarker = newPhraseSet(`by`)

// getAgentPhrase returns the subject of an active predicate, or what follows "by" after a passive one.
func (r *report) getAgentPhrase() tokenList {
	if !r.predicate.isPassive {
		return r.getSubject()
	}
	object := r.getObject()
	return object[len(agentMarker.cutBefore(object)):]
}

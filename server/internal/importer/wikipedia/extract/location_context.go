package extract

import (
	"cmp"
	"slices"
)

var (
	ownCountry = newPhraseSet(`on|at|against|in|targeting the country; the country is|was|has`)
	// attackTopics precede the location in a topic such as "Iranian strikes on Kuwait".
	attackTopics = newPhraseSet(`strikes|airstrikes|attacks on the?; bombing of the?`)
	// siteSentences start a sentence that says where the attack of the previous sentence landed.
	siteSentences = newPhraseSet(`
		explosions are|were reported|heard in; the strikes|airstrikes|attacks target(ed)|hit|struck ^; ^ infrastructure is|was damaged|hit in`)
	straitReferences = newPhraseSet(`in|near|outside|transiting the strait`)
	straitNames      = newPhraseSet(`strait of`)
)

// buildMention returns the name as a mention at the token indexes [start, end).
func (k knownName) buildMention(start, end int, stated relation) mention {
	return mention{start: start, end: end, title: cmp.Or(k.title, k.name), name: k.name, scale: k.scale, isScaleKnown: true, relation: stated}
}

// findDefenderCountry locates "Kuwait intercepts three drones" over Kuwait.
func (r *report) findDefenderCountry() (mention, bool) {
	defender := cmp.Or(r.findAgent(), r.speaker)
	if r.predicate.value != actionIntercept && !ownCountry.occursIn(r.getClause()) || defender == nil || defender == r.attacker {
		return mention{}, false
	}
	country, ok := knownNames.findFirst(tokenizeText(defender.name))
	isSmallCountry := ok && country.value.scale == scaleSmallCountry && !defender.isPlural
	return country.value.buildMention(r.predicate.end, r.predicate.end, relationOver), isSmallCountry
}

// findTopicArea returns the region or small country whose attacks the item's innermost topic lists.
// It does not apply to a ship, which can be anywhere, or to an item that names a location of its own.
func (r *report) findTopicArea() (mention, bool) {
	if len(r.item.Topics) == 0 || r.target.class == targetShip || locationPhrases.occursIn(r.getClause()) {
		return mention{}, false
	}
	topic := tokenizeText(r.item.Topics[len(r.item.Topics)-1])
	prefix, hasPrefix := attackTopics.findFirst(topic)
	area, ok := knownNames.matchAt(topic, prefix.end)
	isArea := hasPrefix && ok && area.end == len(topic) && (area.value.scale == scaleRegion || area.value.scale == scaleSmallCountry)
	stated := relationIn
	if r.weapon.projectile != "" && launchVerbs.occursIn(r.lead) {
		stated = relationToward
	}
	return area.value.buildMention(r.predicate.end, r.predicate.end, stated), isArea
}

// matchTopicStrait resolves a bare "the strait" at index to the strait that a topic names.
func (r *report) matchTopicStrait(index int) (mention, bool) {
	if !straitReferences.endsAt(r.lead, index+1) || straitNames.startsAt(r.lead, index) {
		return mention{}, false
	}
	topics := tokenizeTopics(r.item.Topics)
	name, isNamed := straitNames.findFirst(topics)
	strait, isKnown := knownNames.matchAt(topics, name.start)
	return strait.value.buildMention(index, index+1, relationNone), isNamed && isKnown
}

// appendSiteSentence extends a lead that names only a large country with the next sentence, if that names the sites.
func (r *report) appendSiteSentence() {
	if len(r.sentences) < 2 || !siteSentences.startsAt(r.sentences[1], 0) {
		return
	}
	mentions := r.listSiteMentions()
	index := slices.IndexFunc(mentions, func(found mention) bool { return found.isScaleKnown })
	if index >= 0 && mentions[index].scale == scaleCountry {
		offset := r.sentences[1][0].start - 1
		period := token{word: ".", start: offset, end: offset}
		r.lead = slices.Concat(r.lead, tokenList{period}, r.sentences[1])
	}
}

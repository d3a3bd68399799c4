package extract

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
)

// mention is a name in the lead sentence that can be a location, at the token indexes [start, end).
// The range is empty for a name that the context gives.
type mention struct {
	start, end int
	// title is the article that gives the coordinates, and name is how a headline refers to it.
	title, name string
	scale       scale
	// isScaleKnown is false when only the geotag can tell the scale.
	isScaleKnown bool
	// isApproximate is true when the coordinates are those of the district around a town, or of the town of an airport.
	isApproximate bool
	relation      relation
}

var (
	// regionSuffixes turn a town's name into the region's: "the Kharkiv and Sumy regions".
	regionSuffixes  = newPhraseSet(`region(s)|oblast(s)|province(s)|governorate(s)|state(s)|emirate`)
	airportSuffixes = newPhraseSet(`international? airport`)
	listSeparators  = newPhraseSet(`, and?; and`)
	// routeSuffixes follow the ends of a route, which are not where it was hit: "the Beirut–Damascus highway".
	routeSuffixes = newPhraseSet(`^? ^? ^? road|highway|motorway`)
	pastEvents    = newPhraseSet(`during|on|in the? october 7`)
	// modifiedNouns follow a name that describes something else: "the Gaza health ministry".
	modifiedNouns = newPhraseSet(`
		governor|mayor|police|health|civil|war|ceasefire|brigade|battalion|division|commander|resident(s)|official(s)|government|fleet|border
		's? military|army|navy|forces|armed|defense|defence|revolutionary|islamic|shadow|embassy|consulate|ambassador`)
)

// listMentions returns the links and known names in the clause, each with its relation to the action.
func (r *report) listMentions() []mention {
	var mentions []mention
	for index := r.predicate.subjectStart; index < len(r.lead); {
		found, ok := r.matchMention(index)
		if !ok {
			index++
			continue
		}
		index = found.end
		if found.scale != scaleNone && !affiliations.startsAt(r.lead, found.end) && !r.isModifier(found) {
			if found.scale == scaleTown && settlementPrefixes.startsAt(r.lead, found.end) {
				found.scale, found.isScaleKnown = scaleRegion, true // In "the Donetsk village of", the name is the region's.
			}
			found.relation = r.findRelation(found)
			if (found.relation == relationOn || found.relation == relationNear) && r.isContainer(found, mentions) {
				found.relation = relationIn
			}
			mentions = append(mentions, found)
		}
	}
	r.applyRegionSuffixes(mentions)
	return mentions
}

func (r *report) isModifier(found mention) bool {
	ownsShip := r.target.class == targetShip && found.scale > scaleSea && r.lead.getToken(found.end).word == "'s"
	return ownsShip || routeSuffixes.startsAt(r.lead, found.end) || pastEvents.startsAt(r.lead, found.end) || found.scale > scaleTown && modifiedNouns.startsAt(r.lead, found.end)
}

// isContainer reports whether found only says where a smaller location lies: "Walikale, North Kivu",
// "the North Darfur town of Tawila". earlier holds the mentions before it.
func (r *report) isContainer(found mention, earlier []mention) bool {
	followsName := r.lead.getToken(found.start-1).word == "," && r.lead.getToken(found.start-2).isCapitalized
	followsPeer := len(earlier) > 0 && earlier[len(earlier)-1].end == found.start-1 && earlier[len(earlier)-1].scale >= found.scale
	return found.scale > scaleTown && (followsName && !followsPeer || settlementPrefixes.startsAt(r.lead, found.end))
}

// matchMention returns the link or known name that starts at index, whichever is longer.
func (r *report) matchMention(index int) (mention, bool) {
	if strait, ok := r.matchTopicStrait(index); ok {
		return strait, true
	}
	linked, isLinked := r.matchLink(index)
	known, isKnown := knownNames.matchAt(r.lead, index)
	if !isKnown && !isLinked {
		return r.matchRegionName(index)
	}
	if !isKnown || isLinked && (linked.end > known.end || linked.end == known.end && known.value.scale == scaleTown && linked.scale != scaleTown) {
		return linked, isLinked
	}
	name := cmp.Or(known.value.name, r.lead[index:known.end].quoteText(r.item.Text))
	found := mention{start: index, end: known.end, title: cmp.Or(known.value.title, capitalizeFirst(name)), name: name, scale: known.value.scale, isScaleKnown: true}
	if suffix, ok := airportSuffixes.matchAt(r.lead, known.end); ok && found.scale == scaleTown {
		found.end, found.name = suffix.end, r.lead[index:suffix.end].quoteText(r.item.Text)
		found.scale, found.isApproximate = scaleFacility, true
	} else if r.lead.getToken(known.end).isCapitalized && !regionSuffixes.startsAt(r.lead, known.end) {
		found.scale = scaleNone // The start of a longer name, such as "Gaza Humanitarian Foundation".
	}
	return found, true
}

var uniqueRegionSuffixes = newPhraseSet(`oblast|krai|governorate`)

// matchRegionName accepts a name without a link, such as "Tula Oblast", which can only be one article's title.
func (r *report) matchRegionName(index int) (mention, bool) {
	words := takeName(r.lead[index:])
	if index == 0 || len(words) < 2 || r.lead[index-1].isCapitalized || actors.startsAt(words, 0) || !uniqueRegionSuffixes.endsAt(words, len(words)) {
		return mention{}, false
	}
	if _, isLinked := r.matchLink(index + len(words) - 1); isLinked {
		return mention{}, false
	}
	name := words.quoteText(r.item.Text)
	return mention{start: index, end: index + len(words), title: name, name: name, scale: scaleRegion, isScaleKnown: true}, true
}

// recognisedNames replace the title of an article about an occupation authority with the name of its region.
var recognisedNames = strings.NewReplacer("Donetsk People's Republic", "Donetsk Oblast", "Luhansk People's Republic", "Luhansk Oblast")

func (r *report) matchLink(index int) (mention, bool) {
	for _, link := range r.item.Links {
		if r.lead[index].start < link.Start || r.lead[index].start >= link.End {
			continue
		}
		end := index
		for end < len(r.lead) && r.lead[end].start < link.End {
			end++
		}
		label := r.lead[index:end]
		found := mention{start: index, end: end, title: link.Title, name: removeQualifier(link.Title)}
		found.name = recognisedNames.Replace(found.name)
		found.scale, found.isScaleKnown = classifyTitle(found.name)
		if !found.isScaleKnown && strings.ContainsAny(found.name, "0123456789") {
			found.name = label.quoteText(r.item.Text) // The title is a code, such as "IR-40".
		}
		if found.scale == scaleDistrict && isSettlementName(label) && len(takeName(label)) == len(label) && !r.precedesScaleWord(end) {
			found.name, found.scale, found.isApproximate = capitalizeFirst(label.quoteText(r.item.Text)), scaleTown, true
		}
		if !slices.ContainsFunc(label, func(t token) bool { return t.isCapitalized }) || isActorName(label) {
			found.scale = scaleNone
		}
		// A label such as "strikes on Kyiv" links to an article about the action and can contain a known name.
		return found, found.scale != scaleNone || label[0].isCapitalized
	}
	return mention{}, false
}

var scaleWords = newPhraseSet(`district(s)|raion(s)|island(s)|territory|territories|county|counties|township(s)|region(s)`)

// precedesScaleWord is true after either name of "the Tyre and Sidon districts".
func (r *report) precedesScaleWord(index int) bool {
	return scaleWords.occursIn(prepositions.cutBefore(r.lead.sliceTokens(index, index+maxGapLength)))
}

var demonyms = newPhraseSet(`palestinian(s)|bedouin(s)|druze|rohingya|christians|omani|yemeni|sudanese|cypriot|belarusian|crimean|gazan|kurdish|chechen|ethiopian|chadian|azerbaijani|maltese|israelis|ukrainians|russians|syrians`)

func isActorName(label tokenList) bool {
	named, ok := actors.matchAt(label, 0)
	return ok && named.end == len(label) || len(label) == 1 && demonyms.startsAt(label, 0)
}

// removeQualifier turns "Tyre, Lebanon" and "Tubas (city)" into the bare name.
func removeQualifier(title string) string {
	title = strings.NewReplacer("(air base)", "air base", "(river)", "River", "(governorate)", "Governorate").Replace(title)
	title = strings.TrimPrefix(title, "The ")
	if index := strings.IndexAny(title, ",("); index > 0 {
		return strings.TrimSpace(title[:index])
	}
	return title
}

// classifyTitle returns the scale that the last classifying word of name states, as in "Red Sea State".
func classifyTitle(name string) (scale, bool) {
	if startsWithDigit(name) {
		return scaleNone, true
	}
	tokens := tokenizeText(name)
	if known, ok := knownNames.matchAt(tokens, 0); ok && known.end == len(tokens) && known.value.scale == scaleTown {
		return scaleTown, true
	}
	words := titleScales.findAll(tokens)
	if len(words) == 0 {
		return scaleTown, false
	}
	if words[0].value == scaleNone {
		return scaleNone, true
	}
	return words[len(words)-1].value, true
}

// classifyGeotag returns the scale that a geotag's type or size states.
func classifyGeotag(geotag Geotag) scale {
	const minRegionMeters, minCountryMeters = 100_000, 1_000_000
	if stated, ok := geotagScales[geotag.Type]; ok {
		return stated
	}
	switch sizeMeters, err := strconv.Atoi(geotag.Dim); {
	case err != nil || sizeMeters < minRegionMeters:
		return scaleTown
	case sizeMeters < minCountryMeters:
		return scaleRegion
	default:
		return scaleCountry
	}
}

// applyRegionSuffixes widens each town that a region suffix follows, directly or at the end of its list.
func (r *report) applyRegionSuffixes(mentions []mention) {
	suffix := ""
	for index := len(mentions) - 1; index >= 0; index-- {
		current := &mentions[index]
		separator, isListed := listSeparators.matchAt(r.lead, current.end)
		isListed = isListed && index+1 < len(mentions) && separator.end == mentions[index+1].start && strings.HasSuffix(suffix, "s")
		if regionSuffixes.startsAt(r.lead, current.end) {
			suffix = r.lead[current.end : current.end+1].quoteText(r.item.Text)
		} else if !isListed {
			suffix = ""
		}
		if suffix != "" && current.scale == scaleTown {
			current.name += " " + strings.TrimSuffix(suffix, "s")
			current.scale, current.isScaleKnown = scaleRegion, true
		}
	}
}

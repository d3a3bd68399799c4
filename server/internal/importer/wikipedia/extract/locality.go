package extract

import "slices"

const maxLocalityLength = 4

var (
	settlementPrefixes = newPhraseSet(`village|town|city|settlement of`)
	localityPrefixes   = newPhraseSet(`in; strike(s)|airstrike(s)|attack(s)|raid on; capture(s/d)|recapture(s/d)|seize(s/d)|retake(s); control of`)
	nameParticles      = newPhraseSet(`al|el|ad|ar|ash|az|ez|de|du`)
)

// findLocality returns the name of a settlement that precedes site but has no coordinates itself,
// as in "the village of Svyrydonivka in Donetsk Oblast". It returns "" when site is a town or a facility.
func (r *report) findLocality(site *location) string {
	tokens := r.lead
	if site != nil && site.scale <= scaleTown {
		return ""
	}
	for start := r.predicate.subjectStart; start < len(tokens) && (site == nil || start < site.start); start++ {
		if !tokens[start].isCapitalized && tokens[start].word != "al" && tokens[start].word != "el" {
			continue
		}
		name := takeName(tokens[start:])
		end := start + len(name)
		precedesSite := site != nil && tokens.at(end).word == "," && site.start <= end+2 && localityPrefixes.endsAt(tokens, start)
		if len(name) == 0 || len(name) > maxLocalityLength || !precedesSite && !settlementPrefixes.endsAt(tokens, start) {
			continue
		}
		isStruck := slices.Contains([]relation{relationIn, relationOn}, r.findRelation(mention{start: start, end: end}))
		if isStruck && !titleScales.occursIn(name) && !actors.occursIn(name) && !knownNames.occursIn(name) {
			return capitalize(name.quote(r.item.Text))
		}
	}
	return ""
}

// takeName returns the capitalized words at the start of tokens, with the particles between them.
func takeName(tokens passage) passage {
	end := 0
	for tokens.at(end).isCapitalized || nameParticles.startsAt(tokens, end) && tokens.at(end+1).isCapitalized {
		end++
	}
	return tokens[:end]
}

package event

import (
	"regexp"
	"strings"
)

const (
	figurePattern = `(?:\d[\d,.]*\+?|(?:twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)(?:-\pL+)?|` +
		`one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|` +
		`dozens?|scores|hundreds?|thousands?)`
	qualifierPattern = `(?:(?:at least|more than|as many as|up to|over|about|around|nearly|almost|some|another|a) )*`
	outcomePattern   = `(?:killed|dead|deaths?|dies?|died|injured|injuries|wounded|hurt|slain|casualty|casualties|` +
		`fatality|fatalities|victims?|lives|bodies)`
	verbPattern = `(?:kill(?:s|ed|ing)?|injur(?:e|es|ed|ing)|wound(?:s|ed|ing)?|massacre[sd]|executes?|executed)`
)

// A figure starts a word, so that the digits of a designation such as Su-34 do not count.
var casualtyFigurePattern = regexp.MustCompile(`(?:^|[ ("“])(?:` + strings.Join([]string{
	figurePattern + ` (?:[\pL'’-]+ ){0,3}` + outcomePattern,
	verbPattern + ` ` + qualifierPattern + figurePattern,
	`(?:toll|` + outcomePattern + `:) (?:\pL+ ){0,4}` + figurePattern,
}, "|") + `)\b`)

var deadSeaPattern = regexp.MustCompile(`dead sea\b`)

// HasCasualtyFigure reports whether the English text of title counts people killed or injured.
func HasCasualtyFigure(title string) bool {
	words := strings.Join(strings.Fields(strings.ToLower(title)), " ")
	return casualtyFigurePattern.MatchString(deadSeaPattern.ReplaceAllString(words, "sea"))
}

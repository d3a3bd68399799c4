package wikitext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/importer/wikipedia/wikitext"
)

func TestParseDayPageExpandsTemplates(t *testing.T) {
	for _, test := range []struct{ name, markup, expected string }{
		{"ship with prefix", "{{USS|Example|DDG-1|6}} fires.", "USS Example fires."},
		{"ship without prefix", "The {{MV|Aurora||2}} sinks.", "The Aurora sinks."},
		{"generic ship", "{{ship|IRIS|Example}} sinks.", "IRIS Example sinks."},
		{"ship class", "A {{sclass|Buyan|corvette}} burns.", "A Buyan-class corvette burns."},
		{"measurement", "It flies {{convert|900|km|mi}}.", "It flies 900 km."},
		{"measurement range", "It flies {{cvt|5|to|9|km}}.", "It flies 5 to 9 km."},
		{"interlanguage link", "Troops enter {{ill|Lisove, Sumy|lt=Lisove|uk|Лісове}}.", "Troops enter Lisove."},
		{"nested", "It flies {{nowrap|{{convert|9|km}}}}.", "It flies 9 km."},
		{"unknown", "A boat sinks.{{citation needed|date=May 2025}}", "A boat sinks."},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, parseItem(t, "*"+test.markup+citation).Text)
		})
	}
}

func TestParseDayPageReadsCitationTemplate(t *testing.T) {
	actual := parseItem(t, "*A boat sinks. {{cite news|url=https://news.example/b|work=Example Post}}")

	assert.Equal(t, []wikitext.Citation{{URL: "https://news.example/b", Outlet: "Example Post"}}, actual.Citations)
}

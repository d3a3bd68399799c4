package editorial_test

import (
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/editorial"
)

func TestReportsOneErrorPerFault(t *testing.T) {
	for name, test := range map[string]struct{ content, expected string }{
		"time without offset": {
			editValidFile("13:05:00Z", "13:05:00"),
			`^day.yaml:4: event "rs-1": occurredAt must be a date and time with an offset.*, got "2024-01-15T13:05:00"$`,
		},
		"misspelt field": {
			editValidFile("impact:", "inpact:"),
			`^day.yaml:12: event "rs-1": inpact is not a known field \(.*impact.*\)$`,
		},
		"repeated field": {
			validFile + "    severity: 4\n",
			`^day.yaml:17: event "rs-1": severity must appear only once, got "4"$`,
		},
		"omitted latitude": {
			editValidFile("lat: 12.5, ", ""),
			`^day.yaml:12: event "rs-1": impact.lat is required$`,
		},
		"latitude with hemisphere": {
			editValidFile("12.5", "12.5N"),
			`^day.yaml:12: event "rs-1": impact.lat must be decimal degrees.*, got "12.5N"$`,
		},
		"position as list": {
			editValidFile("{ lat: 12.5, lon: 46.8 }", "[46.8, 12.5]"),
			`^day.yaml:12: event "rs-1": impact must be a mapping of lat, lon, estimated, description$`,
		},
		"severity as word": {
			editValidFile("severity: 3", "severity: high"),
			`^day.yaml:10: event "rs-1": severity must be a whole number, got "high"$`,
		},
		"title cut by number sign": {
			editValidFile("strikes a ship", "strikes School #5"),
			`^day.yaml:6: event "rs-1": title must be in quotes.*, got "Missile strikes School #5"$`,
		},
		"title cut by hashtag": {
			editValidFile("a ship", "a ship in the #RedSea"),
			`^day.yaml:6: event "rs-1": title must be in quotes.*#RedSea"$`,
		},
		"unclosed quote": {
			editValidFile("title: ", `title: "`),
			`^day.yaml:17: syntax error .* quoted scalar that starts on line 6 .*$`,
		},
		"script URL": {
			editValidFile("https://example.com/report", "javascript:alert(1)"),
			`^day.yaml:15: event "rs-1": sources\[0\].url must be an http.*, got "javascript:alert\(1\)"$`,
		},
		"misspelt list":   {editValidFile("events:", "event:"), `^day.yaml:1: top level: event is not a known field \(events, straits\)$`},
		"unquoted colon":  {editValidFile("Missile strikes", "Aden: missile strikes"), `^day.yaml:6: syntax error at column 16 of "    title: Aden: .*$`},
		"tab indentation": {editValidFile("  - id", "\t- id"), `^day.yaml:2: syntax error at column 1 of "\\t- id: rs-1": .*$`},
		"Windows-1252":    {editValidFile("é", "\xe9"), `^day.yaml: .*save the file as UTF-8 text$`},
		"empty file":      {"", `^day.yaml: file is empty.*$`},
		"oversized file":  {strings.Repeat("#", 4<<20+1), `^day.yaml: file exceeds the limit of 4 MiB.*$`},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readContent(t, test.content)

			require.Error(t, err)
			assert.Regexp(t, test.expected, err.Error())
		})
	}
}

func TestReportsErrorsOfAllFilesInLineOrder(t *testing.T) {
	writeFiles(t, map[string]string{
		"a.yaml": editValidFile("severity: 3", "severity: high", "Missile strikes a ship", "Strike kills 12"),
		"b.yaml": "straits:\n  - { id: suez, status: closed, changedAt: 2024-01-15T13:05:00Z }\n",
	})

	_, err := editorial.ReadPublication([]string{"."}, now)

	assert.EqualError(t, err, strings.Join([]string{
		`a.yaml:6: event "rs-1": title must not hold a casualty figure (use casualtiesText), got "Strike kills 12"`,
		`a.yaml:10: event "rs-1": severity must be a whole number, got "high"`,
		`b.yaml:2: strait "suez": sources must list at least one published report unless status is unknown`,
	}, "\n"))
}

func TestRejectsIDRepeatedAcrossFiles(t *testing.T) {
	writeFiles(t, map[string]string{"a.yaml": validFile, "b.yaml": validFile})

	_, err := editorial.ReadPublication([]string{"."}, now)

	assert.EqualError(t, err, `b.yaml:2: event "rs-1": id is already used at a.yaml:2`)
}

func TestRejectsMissingPath(t *testing.T) {
	writeFiles(t, nil)

	_, err := editorial.ReadPublication([]string{"missing.yaml"}, now)

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestRejectsDirectoryWithoutRecordFiles(t *testing.T) {
	writeFiles(t, map[string]string{"drafts/day.txt": validFile})

	_, err := editorial.ReadPublication([]string{"drafts"}, now)

	assert.EqualError(t, err, "drafts: directory holds no file ending in .yaml, .yml, .json")
}

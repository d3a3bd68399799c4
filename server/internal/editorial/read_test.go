package editorial_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"groundtrack/server/internal/editorial"
	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

var now = time.Date(2024, time.May, 1, 0, 0, 0, 0, time.UTC)

const validFile = `events:
  - id: rs-1
    theater: red_sea
    occurredAt: 2024-01-15T13:05:00Z
    reportedAt: 2024-01-15T15:00:00Z
    title: Missile strikes a ship
    summary: >
      A missile hit a ship
      near the café.
    severity: 3
    kind: missile
    impact: { lat: 12.5, lon: 46.8 }
    sources:
      - outlet: Example News
        url: https://example.com/report
        publishedAt: 2024-01-15T15:00:00Z
`

// writeFiles makes a new directory with files the working directory.
func writeFiles(t *testing.T, files map[string]string) {
	t.Helper()
	t.Chdir(t.TempDir())
	for path, content := range files {
		require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o700))
		require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	}
}

func readContent(t *testing.T, content string) (event.Publication, error) {
	t.Helper()
	writeFiles(t, map[string]string{"day.yaml": content})
	return editorial.ReadPublication([]string{"day.yaml"}, now)
}

func editValidFile(replacements ...string) string {
	return strings.NewReplacer(replacements...).Replace(validFile)
}

func TestReadsFileWithoutOptionalFields(t *testing.T) {
	reportedAt := time.Date(2024, time.January, 15, 15, 0, 0, 0, time.UTC)
	expected := []event.Event{{
		ID:         "rs-1",
		Theater:    event.FrontRedSea,
		OccurredAt: time.Date(2024, time.January, 15, 13, 5, 0, 0, time.UTC),
		ReportedAt: reportedAt,
		Title:      "Missile strikes a ship",
		Summary:    "A missile hit a ship near the café.",
		Severity:   3,
		Kind:       event.KindMissile,
		Impact:     &event.Position{Lat: 12.5, Lon: 46.8},
		Sources:    []event.Source{{Outlet: "Example News", URL: "https://example.com/report", PublishedAt: reportedAt}},
	}}

	actual, err := readContent(t, validFile)

	require.NoError(t, err)
	assert.Equal(t, expected, actual.Events)
}

func TestReadsSavedVariantLikeCleanFile(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(validFile)
	require.NoError(t, err)
	expected, err := readContent(t, validFile)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"byte order mark":      "\ufeff" + validFile,
		"UTF-16":               utf16File,
		"CRLF":                 editValidFile("\n", "\r\n"),
		"no-break space":       editValidFile(" ", "\u00a0"),
		"decomposed accent":    editValidFile("é", "e\u0301"),
		"document markers":     "---\n" + validFile + "---\n",
		"time without seconds": editValidFile("T13:05:00Z", " 13:05Z"),
		"whole number as 3.0":  editValidFile("severity: 3", "severity: 3.0"),
		"anchor and alias":     editValidFile("reportedAt: ", "reportedAt: &time ", "publishedAt: 2024-01-15T15:00:00Z", "publishedAt: *time"),
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := readContent(t, content)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestKeepsTextAsWritten(t *testing.T) {
	for _, expected := range []string{"Удар по Харкову", "غارة على صنعاء", "ရခိုင်", "<img src=x> A & B", "No", "007"} {
		t.Run(expected, func(t *testing.T) {
			actual, err := readContent(t, editValidFile("Missile strikes a ship", expected))

			require.NoError(t, err)
			assert.Equal(t, expected, actual.Events[0].Title)
		})
	}
}

func TestDecodesJSONEscapes(t *testing.T) {
	content := `{"straits":[{"id":"suez","status":"unknown","changedAt":"2024-01-15T13:05:00Z","note":"\ud83d\udea2 \/ \\ud83d\\udea2"}]}`

	actual, err := readContent(t, content)

	require.NoError(t, err)
	assert.Equal(t, `🚢 / \ud83d\udea2`, actual.Straits[0].Note)
}

func TestReadsDirectoryAtAnyDepth(t *testing.T) {
	writeFiles(t, map[string]string{"a.yaml": validFile, "nested/b.YML": editValidFile("rs-1", "rs-2")})

	actual, err := editorial.ReadPublication([]string{"."}, now)

	require.NoError(t, err)
	assert.Len(t, actual.Events, 2)
}

func TestSkipsHiddenAndUnrelatedFilesInDirectory(t *testing.T) {
	writeFiles(t, map[string]string{"a.yaml": validFile, "._a.yaml": "\x00", ".vscode/settings.json": "[]", "README.md": "text"})

	actual, err := editorial.ReadPublication([]string{"."}, now)

	require.NoError(t, err)
	assert.Len(t, actual.Events, 1)
}

func TestReadsFileNamedTwiceOnce(t *testing.T) {
	writeFiles(t, map[string]string{"a.yaml": validFile})

	actual, err := editorial.ReadPublication([]string{".", "./a.yaml"}, now)

	require.NoError(t, err)
	assert.Len(t, actual.Events, 1)
}

func TestReadsEncodedPublicationUnchanged(t *testing.T) {
	e := eventtest.BuildEvent("rs-1", now)
	e.Title = `School #5: "A & B" 🚢`
	e.Summary = "null"
	e.Hardware = []event.Hardware{{Type: event.HardwareShip, Label: "007", Lat: 12.5, Lon: 46.8, Side: new("No")}}
	expected := event.Publication{Events: []event.Event{e}, Straits: []event.Strait{eventtest.BuildStrait(event.StraitOpen, now)}}
	encoded, err := editorial.EncodePublication(expected)
	require.NoError(t, err)

	actual, err := readContent(t, string(encoded))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

package eodi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
)

// buildRecords returns one record for each night from firstDay to lastDay of March 2024.
func buildRecords(firstDay, lastDay int) []object {
	var records []object
	for day := firstDay; day <= lastDay; day++ {
		records = append(records, buildRecord(day))
	}
	return records
}

func TestImportStoresOneEventPerSideAndShift(t *testing.T) {
	t.Parallel()
	daytime := buildRecord(5, object{"jornada": object{"tipo": "dia", "hasta": "2024-03-05"}})
	fixture := createSourceFixture(t, buildRecord(5), daytime, buildRussianRecord(2), buildRussianRecord(3))

	actual := fixture.ImportAll()

	assert.Equal(t, event.ImportCounts{Added: 3}, actual.ImportCounts)
}

func TestImportCountsSkippedRecordsByReason(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t,
		buildRecord(1, object{"incluido_en": "other"}),
		buildRecord(2, object{"solapado_con": "other"}),
		buildRecord(3, object{"jornada": object{"tipo": "noche", "hasta": "2023-12-31"}}),
		buildRecord(4, object{"derribados": "muchos"}),
		buildRussianRecord(0))

	actual := fixture.ImportAll()

	assert.Equal(t, map[string]int{skipDuplicate: 2, skipTooOld: 1, skipMalformed: 1, skipNoCount: 1}, actual.SkippedCounts)
}

func TestUnchangedDocumentIsNotReadAgain(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t, buildRecord(5))
	fixture.ImportAll()

	actual := fixture.ImportAfter(time.Hour)

	assert.Zero(t, actual.ImportCounts)
}

func TestFullImportAfterPartialImportAddsOlderEvents(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t, buildRecord(5), buildRecord(30))
	fixture.RunImport(7)

	actual := fixture.ImportAll()

	assert.Equal(t, event.ImportCounts{Added: 1, Unchanged: 1}, actual.ImportCounts)
}

func TestNewBuildReadsUnchangedDocumentAgain(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t, buildRecord(5))
	fixture.ImportAll()
	fixture.BuildID = "build-2"

	actual := fixture.ImportAll()

	assert.Equal(t, event.ImportCounts{Unchanged: 1}, actual.ImportCounts)
}

func TestBulletinPostedEarlyIsImportedWhenItsPeriodEnds(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t, buildRecord(31, object{"periodo": buildPeriod("2024-03-31T12:30Z", "minuto")}))
	require.Zero(t, fixture.ImportAll().Added)

	actual := fixture.ImportAfter(30 * time.Minute)

	assert.Equal(t, 1, actual.Added)
}

func TestLaterBulletinChangesEventOfItsShift(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t, buildRussianRecord(2))
	fixture.ImportAll()
	fixture.setRecords(buildRussianRecord(2), buildRussianRecord(3))

	fixture.ImportAll()

	assert.Equal(t, "Russia says it downed 5 Ukrainian drones overnight", fixture.LoadOnlyEvent().Title)
}

func TestWithdrawnBulletinRemovesItsEvent(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t, buildRecords(1, 3)...)
	fixture.ImportAll()
	fixture.setRecords(buildRecord(1), buildRecord(3))

	actual := fixture.ImportAll()

	assert.Equal(t, event.ImportCounts{Removed: 1, Unchanged: 2}, actual.ImportCounts)
}

func TestPartialImportRemovesNoOlderEvent(t *testing.T) {
	t.Parallel()
	fixture := createSourceFixture(t, buildRecord(5), buildRecord(29))
	fixture.ImportAll()
	fixture.setRecords(buildRecord(5), buildRecord(29), buildRecord(30))

	actual := fixture.RunImport(7)

	assert.Equal(t, event.ImportCounts{Added: 1, Unchanged: 1}, actual.ImportCounts)
}

func TestIncompleteDocumentRemovesNothing(t *testing.T) {
	t.Parallel()
	withMalformedRecord := buildRecords(1, 20)
	withMalformedRecord[9]["sentido"] = 7
	for name, records := range map[string][]object{
		"newest records missing":  buildRecords(1, 18),
		"oldest records missing":  buildRecords(3, 20),
		"over 10 records missing": {buildRecord(1), buildRecord(20)},
		"one record malformed":    withMalformedRecord,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createSourceFixture(t, buildRecords(1, 20)...)
			fixture.ImportAll()
			fixture.setRecords(records...)

			fixture.ImportAll()

			assert.Len(t, fixture.LoadEvents(), 20)
		})
	}
}

func TestUnusableDocumentFailsAndRemovesNothing(t *testing.T) {
	t.Parallel()
	for name, body := range map[string]string{
		"empty body":             "",
		"HTML":                   "<html>Sign in</html>",
		"truncated JSON":         `{"ataques": [{"sentido": "RU_UA"`,
		"empty list":             `{"ataques": []}`,
		"only malformed records": `{"ataques": [{}]}`,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createSourceFixture(t, buildRecord(5))
			fixture.ImportAll()
			fixture.body.Store(&body)

			actual := fixture.RunImport(importer.AllDays)

			require.ErrorContains(t, actual.Err, "decode document")
			assert.Len(t, fixture.LoadEvents(), 1)
		})
	}
}

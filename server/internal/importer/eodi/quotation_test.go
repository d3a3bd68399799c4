package eodi

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"groundtrack/server/internal/event"
)

func buildQuotedRecord(quotation string, overrides ...object) object {
	record := buildRecord(5, overrides...)
	record["fuentes"].([]object)[0]["frase_origen"] = quotation
	return record
}

func listHardwareLabels(e event.Event) []string {
	var labels []string
	for _, hardware := range e.Hardware {
		labels = append(labels, hardware.Label)
	}
	return labels
}

func TestQuotationSuppliesOnlyLaunchAreaOfDrones(t *testing.T) {
	for name, quotation := range map[string]string{
		"drones alone":           "Атака БпЛА із мису Чауда.",
		"Crimea as a qualifier":  "Атака БпЛА із мису Чауда – Крим.",
		"missiles before drones": "Атака ракетами із Курської області та БпЛА із мису Чауда.",
		"missiles after drones":  "Атака БпЛА із мису Чауда та ракетами із Курської області.",
	} {
		actual := convertRecords(t, buildQuotedRecord(quotation))

		assert.Equal(t, []string{"Cape Chauda launch area"}, listHardwareLabels(actual), name)
	}
}

func TestQuotationDistinguishesKurskFromItsOblast(t *testing.T) {
	for quotation, expected := range map[string]string{
		"Атака БпЛА із Курська.":          "Kursk launch area",
		"Атака БпЛА: Курськ, рф.":         "Kursk launch area",
		"Атака БпЛА із Курської області.": "Kursk Oblast launch area",
	} {
		actual := convertRecords(t, buildQuotedRecord(quotation))

		assert.Equal(t, []string{expected}, listHardwareLabels(actual), quotation)
	}
}

func TestListedLaunchAreasTakePrecedenceOverQuotation(t *testing.T) {
	record := buildQuotedRecord("Атака БпЛА із мису Чауда.", object{"zonas_lanzamiento": []string{"Курськ"}})

	assert.Equal(t, []string{"Kursk launch area"}, listHardwareLabels(convertRecords(t, record)))
}

func TestRussianQuotationSuppliesNoLaunchArea(t *testing.T) {
	record := buildQuotedRecord("БпЛА уничтожен над Балаклавой.", object{"sentido": "UA_RU"})

	assert.Nil(t, convertRecords(t, record).Launch)
}

func TestQuotedTotalTakesPrecedenceOverDownedCount(t *testing.T) {
	record := buildQuotedRecord("Уничтожены 170 украинских беспилотных аппаратов.", buildRussianRecord(190))

	assert.Equal(t, "Russia says it downed 170 Ukrainian drones overnight", convertRecords(t, record).Title)
}

func TestQuotedTotalIsIgnoredInRecordWithSeveralPosts(t *testing.T) {
	record := buildQuotedRecord("Уничтожены 15 украинских беспилотных аппаратов.", buildRussianRecord(127))
	record["fuentes"] = append(record["fuentes"].([]object), buildRecord(5)["fuentes"].([]object)...)

	assert.Equal(t, "Russia says it downed 127 Ukrainian drones overnight", convertRecords(t, record).Title)
}

func TestQuotationIsNotPublished(t *testing.T) {
	actual := convertRecords(t, buildQuotedRecord("Атака БпЛА із мису Чауда."))

	assert.NotRegexp(t, `\p{Cyrillic}`, encodeJSON(t, actual))
}

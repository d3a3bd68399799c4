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

func TestListedLaunchAreasTakePrecedenceOverQuotation(t *testing.T) {
	record := buildQuotedRecord("Атака БпЛА із мису Чауда.", object{"zonas_lanzamiento": []string{"Курськ"}})

	assert.Equal(t, []string{"Kursk launch area"}, listHardwareLabels(convertRecords(t, record)))
}

func TestRussianQuotationSuppliesNoLaunchArea(t *testing.T) {
	record := buildQuotedRecord("БпЛА уничтожен над Балаклавой.", object{"sentido": "UA_RU"})

	assert.Nil(t, convertRecords(t, record).Launch)
}

func TestQuotationIsNotPublished(t *testing.T) {
	actual := convertRecords(t, buildQuotedRecord("Атака БпЛА із мису Чауда."))

	assert.NotRegexp(t, `\p{Cyrillic}`, encodeJSON(t, actual))
}

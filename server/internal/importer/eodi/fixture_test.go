package eodi

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer/importertest"
)

const unknownCount = "desconocido"

type object = map[string]any

func buildCount(value int) object {
	return object{"min": value, "max": value}
}

func buildPeriod(end, precision string) object {
	return object{"fin": object{"valor": end, "precision": precision}}
}

// buildRegion omits the count if downedCount is 0.
func buildRegion(code string, downedCount int) object {
	if downedCount == 0 {
		return object{"region": code}
	}
	return object{"region": code, "derribados": buildCount(downedCount)}
}

// buildRecord returns Ukraine's bulletin for the night that ends on the given day of March 2024.
func buildRecord(day int, overrides ...object) object {
	date := fmt.Sprintf("2024-03-%02d", day)
	record := object{
		"sentido":              "RU_UA",
		"estado":               object{"actual": "confirmado"},
		"jornada":              object{"tipo": "noche", "hasta": date},
		"periodo":              buildPeriod(date+"T06:00Z", "minuto"),
		"lanzados":             object{"total": buildCount(20)},
		"derribados":           buildCount(19),
		"derribados_categoria": "derribados",
		"fuentes": []object{{
			"medio":        "Повітряні Сили ЗС України",
			"enlace":       "https://example.org/" + date,
			"fecha":        object{"valor": date + "T06:20Z", "precision": "minuto"},
			"frase_origen": "Quoted sentence",
		}},
	}
	for _, override := range overrides {
		maps.Copy(record, override)
	}
	return record
}

func buildRussianRecord(downedCount int, regions ...object) object {
	return buildRecord(5, object{
		"sentido":    "UA_RU",
		"lanzados":   object{"total": unknownCount},
		"derribados": buildCount(downedCount),
		"regiones":   regions,
	})
}

func encodeJSON(t *testing.T, value any) string {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

// convertRecords returns the one event that records merge into.
func convertRecords(t *testing.T, records ...object) event.Event {
	t.Helper()
	var bulletins []bulletin
	for _, record := range records {
		b, err := decodeBulletin([]byte(encodeJSON(t, record)))
		require.NoError(t, err)
		bulletins = append(bulletins, b)
	}
	claims := mergeBulletins(bulletins)
	require.Len(t, claims, 1)
	return buildEvent(claims[0])
}

// sourceFixture is a Source with a fake publisher and a database. Its clock starts at noon on 31 March 2024.
type sourceFixture struct {
	*importertest.Fixture
	t    *testing.T
	body atomic.Pointer[string]
}

func createSourceFixture(t *testing.T, records ...object) *sourceFixture {
	t.Helper()
	fixture := &sourceFixture{t: t}
	fixture.setRecords(records...)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body := *fixture.body.Load()
		writer.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256([]byte(body))))
		http.ServeContent(writer, request, "ucrania.json", time.Time{}, strings.NewReader(body))
	}))
	t.Cleanup(server.Close)
	now := time.Date(2024, time.March, 31, 12, 0, 0, 0, time.UTC)
	fixture.Fixture = importertest.NewFixture(t, NewSource(server.URL, ""), now)
	return fixture
}

func (f *sourceFixture) setRecords(records ...object) {
	f.body.Store(new(encodeJSON(f.t, object{"ataques": records})))
}

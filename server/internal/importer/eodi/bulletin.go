package eodi

import (
	"encoding/json"
	"fmt"
	"time"
)

// Values of EODI's enumerations.
const (
	directionAgainstUkraine = "RU_UA"
	directionAgainstRussia  = "UA_RU"

	shiftDay   = "dia"
	shiftNight = "noche"

	categoryDowned              = "derribados"
	categoryDownedOrNeutralised = "derribados_o_neutralizados"

	precisionMinute = "minuto"
)

// bulletin is one record of EODI's "ataques" list.
type bulletin struct {
	Direction string `json:"sentido"`
	Shift     shift  `json:"jornada"`
	Period    struct {
		End instant `json:"fin"`
	} `json:"periodo"`
	IncludedIn   string `json:"incluido_en"`
	OverlapsWith string `json:"solapado_con"`
	Launched     struct {
		Total count `json:"total"`
	} `json:"lanzados"`
	LaunchAreas    []string      `json:"zonas_lanzamiento"`
	Downed         count         `json:"derribados"`
	DownedCategory string        `json:"derribados_categoria"`
	Jammed         count         `json:"perdidos_guerra_electronica"`
	HitLocations   count         `json:"localizaciones_impacto"`
	HitRegions     []string      `json:"lugares_impacto"`
	Regions        []namedRegion `json:"regiones"`
	Sources        []struct {
		Outlet      string  `json:"medio"`
		URL         string  `json:"enlace"`
		PublishedAt instant `json:"fecha"`
		// Quotation must never be copied into an event, because EODI's licence does not cover it.
		Quotation string `json:"frase_origen"`
	} `json:"fuentes"`
}

type namedRegion struct {
	Code   string `json:"region"`
	Downed count  `json:"derribados"`
}

// shift is the day or the night that a bulletin covers. A night has the date of the morning on which it ends.
type shift struct {
	Type    string `json:"tipo"`
	EndDate date   `json:"hasta"`
}

type date struct {
	time.Time
}

// UnmarshalJSON decodes "2024-01-15".
func (d *date) UnmarshalJSON(data []byte) (err error) {
	d.Time, err = time.Parse(`"`+time.DateOnly+`"`, string(data))
	return err
}

type instant struct {
	time.Time
	isExact bool
}

// UnmarshalJSON decodes {"valor": "2024-01-15T06:30Z", "precision": "minuto"}.
func (i *instant) UnmarshalJSON(data []byte) error {
	var fields struct {
		Value     string `json:"valor"`
		Precision string `json:"precision"`
	}
	if err := json.Unmarshal(data, &fields); err != nil {
		return err
	}
	parsed, err := time.Parse("2006-01-02T15:04Z07:00", fields.Value)
	*i = instant{Time: parsed.UTC(), isExact: fields.Precision == precisionMinute}
	return err
}

func decodeBulletin(record json.RawMessage) (bulletin, error) {
	var b bulletin
	if err := json.Unmarshal(record, &b); err != nil {
		return bulletin{}, err
	}
	switch {
	case b.Direction != directionAgainstUkraine && b.Direction != directionAgainstRussia:
		return bulletin{}, fmt.Errorf("unknown sentido %q", b.Direction)
	case b.Shift.Type != shiftDay && b.Shift.Type != shiftNight:
		return bulletin{}, fmt.Errorf("unknown jornada.tipo %q", b.Shift.Type)
	case b.DownedCategory != categoryDowned && b.DownedCategory != categoryDownedOrNeutralised:
		return bulletin{}, fmt.Errorf("unknown derribados_categoria %q", b.DownedCategory)
	}
	return applyQuotation(b), nil
}

package event

import "time"

// normalizeEvent returns e in the one form that is stored, compared and served.
func normalizeEvent(e Event) Event {
	e.OccurredAt = normalizeTime(e.OccurredAt)
	e.ReportedAt = normalizeTime(e.ReportedAt)
	e.UpdatedAt = normalizeTime(e.UpdatedAt)
	if e.UpdatedAt.IsZero() {
		e.UpdatedAt = e.ReportedAt
	}
	if e.TimePrecision == PrecisionMinute {
		e.TimePrecision = ""
	}
	if e.CasualtiesText != nil && *e.CasualtiesText == "" {
		e.CasualtiesText = nil
	}
	if e.Hardware == nil {
		e.Hardware = []Hardware{}
	}
	e.Sources = normalizeSources(e.Sources)
	return e
}

func normalizeStrait(strait Strait) Strait {
	strait.Name = straitNames[strait.ID]
	strait.ChangedAt = normalizeTime(strait.ChangedAt)
	strait.Sources = normalizeSources(strait.Sources)
	return strait
}

func normalizeSources(sources []Source) []Source {
	var normalized []Source
	for _, source := range sources {
		source.PublishedAt = normalizeTime(source.PublishedAt)
		normalized = append(normalized, source)
	}
	return normalized
}

func normalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Second)
}

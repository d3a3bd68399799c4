package event

import (
	"fmt"
	"regexp"
	"strconv"
	"time"
)

// Text limits, in characters.
const (
	maxTitleLength     = 120
	maxLabelLength     = 300
	maxParagraphLength = 4000
	maxURLLength       = 2000
)

// ArchiveStart is the earliest OccurredAt of any event.
var ArchiveStart = time.Date(2024, time.January, 1, 0, 0, 0, 0, time.UTC)

// idPattern keeps an id usable as a URL path segment without escaping.
var idPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$`)

// Validate returns a *ValidationError with every rule that e violates, or nil. UpdatedAt may be zero.
func Validate(e Event, now time.Time) error {
	v := &validator{now: now}
	v.checkEventID(e.ID)
	checkEnum(v, "theater", e.Theater, ListFrontIDs()...)
	checkEnum(v, "kind", e.Kind, KindMissile, KindDrone, KindArtillery, KindAirstrike, KindNaval, KindGround, KindOther)
	if e.Severity < 1 || e.Severity > 5 {
		v.addError("severity", "must be between 1 and 5", strconv.Itoa(e.Severity))
	}
	v.checkEventTimes(e)
	v.checkEventTexts(e)
	v.checkPosition("launch", e.Launch)
	v.checkPosition("interception", e.Interception)
	v.checkPosition("impact", e.Impact)
	v.checkHardware(e.Hardware)
	if len(e.Sources) == 0 {
		v.addError("sources", "must list at least one published report", "")
	}
	v.checkSources(e.Sources)
	v.checkAttribution(e.Attribution)
	return v.buildError(e.ID)
}

// ValidateStrait returns a *ValidationError with every rule that strait violates, or nil. Name may be empty.
func ValidateStrait(strait Strait, now time.Time) error {
	v := &validator{now: now}
	checkEnum(v, "id", strait.ID, straitIDs...)
	if name, found := straitNames[strait.ID]; found && strait.Name != "" && strait.Name != name {
		v.addError("name", fmt.Sprintf("must be omitted or %q", name), strait.Name)
	}
	checkEnum(v, "status", strait.Status, StraitOpen, StraitRestricted, StraitClosed, StraitUnknown)
	v.checkTime("changedAt", strait.ChangedAt, time.Time{})
	v.checkText("note", strait.Note, maxParagraphLength)
	if strait.Status != StraitUnknown && len(strait.Sources) == 0 {
		v.addError("sources", "must list at least one published report unless status is unknown", "")
	}
	v.checkSources(strait.Sources)
	return v.buildError(strait.ID)
}

// ValidateRetractionNote returns a *ValidationError unless note can be shown in place of the record with id.
func ValidateRetractionNote(id, note string) error {
	v := &validator{}
	v.checkRequiredText("note", note, maxParagraphLength)
	return v.buildError(id)
}

func (v *validator) checkEventID(id string) {
	switch {
	case !idPattern.MatchString(id):
		v.addError("id", "must be 1 to 100 ASCII letters, digits, hyphens or underscores, starting with a letter or digit", id)
	case IsStraitID(id):
		v.addError("id", "must not be the id of a strait", id)
	}
}

func (v *validator) checkEventTimes(e Event) {
	v.checkTime("occurredAt", e.OccurredAt, ArchiveStart)
	v.checkTime("reportedAt", e.ReportedAt, ArchiveStart)
	// Dates are compared, not times, because occurredAt can be an approximation.
	if !e.ReportedAt.IsZero() && e.ReportedAt.UTC().Format(time.DateOnly) < e.Date() {
		v.addError("reportedAt", "must not be before the UTC date of occurredAt, "+e.Date(), e.ReportedAt.Format(time.RFC3339))
	}
	if !e.UpdatedAt.IsZero() {
		v.checkTime("updatedAt", e.UpdatedAt, ArchiveStart)
	}
	if e.TimePrecision != "" {
		checkEnum(v, "timePrecision", e.TimePrecision, PrecisionMinute, PrecisionDay)
	}
	if e.TimePrecision == PrecisionDay && e.OccurredAt.Format(time.DateOnly) != e.Date() {
		v.addError("occurredAt", "must fall on the same date in UTC when timePrecision is day", e.OccurredAt.Format(time.RFC3339))
	}
}

func (v *validator) checkEventTexts(e Event) {
	v.checkRequiredText("title", e.Title, maxTitleLength)
	if HasCasualtyFigure(e.Title) {
		v.addError("title", "must not hold a casualty figure (use casualtiesText)", e.Title)
	}
	v.checkRequiredText("summary", e.Summary, maxParagraphLength)
	v.checkText("locationName", e.LocationName, maxLabelLength)
	v.checkText("correctionNote", e.CorrectionNote, maxParagraphLength)
	if e.CasualtiesText != nil {
		v.checkText("casualtiesText", *e.CasualtiesText, maxParagraphLength)
	}
}

func (v *validator) checkPosition(field string, position *Position) {
	if position == nil {
		return
	}
	v.checkCoordinates(field, position.Lat, position.Lon)
	v.checkText(field+".description", position.Description, maxLabelLength)
}

func (v *validator) checkHardware(hardware []Hardware) {
	for index, item := range hardware {
		field := fmt.Sprintf("hardware[%d]", index)
		checkEnum(v, field+".type", item.Type, HardwareLauncher, HardwareShip, HardwareAircraft, HardwareAirDefence)
		v.checkRequiredText(field+".label", item.Label, maxLabelLength)
		v.checkCoordinates(field, item.Lat, item.Lon)
		if item.Side != nil {
			v.checkText(field+".side", *item.Side, maxLabelLength)
		}
	}
}

func (v *validator) checkSources(sources []Source) {
	for index, source := range sources {
		field := fmt.Sprintf("sources[%d]", index)
		v.checkRequiredText(field+".outlet", source.Outlet, maxLabelLength)
		v.checkText(field+".headline", source.Headline, maxLabelLength)
		v.checkURL(field+".url", source.URL)
		v.checkTime(field+".publishedAt", source.PublishedAt, time.Time{})
	}
}

func (v *validator) checkAttribution(attribution *Attribution) {
	if attribution == nil {
		return
	}
	v.checkRequiredText("attribution.name", attribution.Name, maxLabelLength)
	v.checkURL("attribution.url", attribution.URL)
	v.checkRequiredText("attribution.license", attribution.License, maxLabelLength)
}

package event_test

import (
	"encoding/json"
	"math"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/event/eventtest"
)

var (
	occurredAt = time.Date(2024, time.April, 12, 13, 5, 0, 0, time.UTC)
	now        = time.Date(2024, time.April, 20, 9, 0, 0, 0, time.UTC)
	kyivZone   = time.FixedZone("Kyiv", 2*60*60)
)

func listInvalidFields(t *testing.T, err error) []string {
	t.Helper()
	var invalid *event.ValidationError
	require.ErrorAs(t, err, &invalid)
	var fields []string
	for _, fieldError := range invalid.Fields {
		fields = append(fields, fieldError.Field)
	}
	return fields
}

func TestValidateAcceptsEventWithoutOptionalFields(t *testing.T) {
	var e event.Event
	require.NoError(t, json.Unmarshal([]byte(`{"id":"rs-2024-0412","theater":"red_sea","occurredAt":"2024-04-12T03:10:00Z",
		"reportedAt":"2024-04-12T05:02:00Z","title":"Drone intercepted","summary":"…","severity":3,"kind":"drone",
		"casualtiesText":null,"launch":{"lat":15.3,"lon":44.2,"estimated":true},"impact":null,
		"interception":{"lat":14.1,"lon":42.6,"estimated":false},"hardware":[],
		"sources":[{"outlet":"…","headline":"…","url":"https://example.com","publishedAt":"2024-04-12T04:40:00Z"}],
		"updatedAt":"2024-04-12T05:02:00Z"}`), &e))

	assert.NoError(t, event.Validate(e, now))
}

func TestValidateNamesTheInvalidField(t *testing.T) {
	for name, test := range map[string]struct {
		edit     func(e *event.Event)
		expected string
	}{
		"id with slash":      {func(e *event.Event) { e.ID = "a/b" }, "id"},
		"id of a strait":     {func(e *event.Event) { e.ID = "suez" }, "id"},
		"unknown front":      {func(e *event.Event) { e.Theater = "arctic" }, "theater"},
		"unknown kind":       {func(e *event.Event) { e.Kind = "cyber" }, "kind"},
		"unknown precision":  {func(e *event.Event) { e.TimePrecision = "hour" }, "timePrecision"},
		"severity 0":         {func(e *event.Event) { e.Severity = 0 }, "severity"},
		"severity 6":         {func(e *event.Event) { e.Severity = 6 }, "severity"},
		"future time":        {func(e *event.Event) { e.ReportedAt = now.Add(time.Hour) }, "reportedAt"},
		"time before 2024":   {func(e *event.Event) { e.OccurredAt = occurredAt.AddDate(-1, 0, 0) }, "occurredAt"},
		"earlier report":     {func(e *event.Event) { e.ReportedAt = occurredAt.AddDate(0, 0, -1) }, "reportedAt"},
		"blank title":        {func(e *event.Event) { e.Title = " " }, "title"},
		"long title":         {func(e *event.Event) { e.Title = strings.Repeat("я", 121) }, "title"},
		"casualty figure":    {func(e *event.Event) { e.Title = "Strike kills 12" }, "title"},
		"NUL character":      {func(e *event.Event) { e.Summary = "a\x00b" }, "summary"},
		"latitude 91":        {func(e *event.Event) { e.Impact.Lat = 91 }, "impact.lat"},
		"latitude NaN":       {func(e *event.Event) { e.Impact.Lat = math.NaN() }, "impact.lat"},
		"longitude -181":     {func(e *event.Event) { e.Impact.Lon = -181 }, "impact.lon"},
		"position 0,0":       {func(e *event.Event) { e.Launch = &event.Position{} }, "launch"},
		"no source":          {func(e *event.Event) { e.Sources = nil }, "sources"},
		"script URL":         {func(e *event.Event) { e.Sources[0].URL = "javascript:alert(1)" }, "sources[0].url"},
		"URL without host":   {func(e *event.Event) { e.Sources[0].URL = "https://" }, "sources[0].url"},
		"hardware type":      {func(e *event.Event) { e.Hardware = []event.Hardware{{Type: "tank", Label: "T-72", Lat: 1}} }, "hardware[0].type"},
		"attribution no URL": {func(e *event.Event) { e.Attribution = &event.Attribution{Name: "A", License: "CC0"} }, "attribution.url"},
	} {
		t.Run(name, func(t *testing.T) {
			e := eventtest.BuildEvent("rs-1", occurredAt)
			test.edit(&e)

			actual := listInvalidFields(t, event.Validate(e, now))

			assert.Equal(t, []string{test.expected}, actual)
		})
	}
}

func TestValidateRejectsDayEventWhoseOffsetChangesTheDate(t *testing.T) {
	e := eventtest.BuildEvent("ua-1", occurredAt)
	e.TimePrecision = event.PrecisionDay
	e.OccurredAt = time.Date(2024, time.January, 15, 0, 0, 0, 0, kyivZone)

	assert.Equal(t, []string{"occurredAt"}, listInvalidFields(t, event.Validate(e, now)))
}

func TestValidateReportsAllErrorsWithValues(t *testing.T) {
	e := eventtest.BuildEvent("rs-1", occurredAt)
	e.Severity = 7
	e.Impact.Lat = 120

	err := event.Validate(e, now)

	assert.EqualError(t, err, `validate "rs-1": severity must be between 1 and 5, got "7"; impact.lat must be between -90 and 90, got "120"`)
}

func TestValidateStraitNamesTheInvalidField(t *testing.T) {
	for expected, edit := range map[string]func(strait *event.Strait){
		"id":        func(strait *event.Strait) { strait.ID = "malacca" },
		"name":      func(strait *event.Strait) { strait.Name = "Kerch Strait" },
		"status":    func(strait *event.Strait) { strait.Status = "blocked" },
		"changedAt": func(strait *event.Strait) { strait.ChangedAt = now.Add(time.Hour) },
		"sources":   func(strait *event.Strait) { strait.Sources = nil },
	} {
		t.Run(expected, func(t *testing.T) {
			strait := eventtest.BuildStrait(event.StraitClosed, occurredAt)
			edit(&strait)

			assert.Equal(t, []string{expected}, listInvalidFields(t, event.ValidateStrait(strait, now)))
		})
	}
}

func TestValidateStraitAcceptsUnknownStatusWithoutSource(t *testing.T) {
	strait := event.Strait{ID: "kerch", Status: event.StraitUnknown, ChangedAt: occurredAt}

	assert.NoError(t, event.ValidateStrait(strait, now))
}

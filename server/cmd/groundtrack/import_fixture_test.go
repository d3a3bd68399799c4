package main

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/postgres"
	"groundtrack/server/internal/postgres/postgrestest"
)

// fakeDayPage holds one invented event and one invented item that is no event.
const fakeDayPage = `{{Current events|content=
'''Armed conflicts and attacks'''
*[[Russian invasion of Ukraine]]
**A Russian drone strike hits a warehouse in [[Kharkiv]], Ukraine. [https://example.org/kharkiv (Example News)]
**Ukraine and Russia hold talks in [[Istanbul]]. [https://example.org/talks (Example News)]
}}`

// serveFakeDayPages is an Action API on which every title has the content fakeDayPage.
func serveFakeDayPages(writer http.ResponseWriter, request *http.Request) {
	type object = map[string]any
	revision := object{"revid": 1, "timestamp": "2024-01-01T00:00:00Z", "slots": object{"main": object{"content": fakeDayPage}}}
	var pages []object
	for title := range strings.SplitSeq(request.URL.Query().Get("titles"), "|") {
		pages = append(pages, object{"title": title, "revisions": []object{revision}})
	}
	_ = json.NewEncoder(writer).Encode(object{"query": object{"pages": pages}})
}

// importFixture is an empty database and a fake Wikipedia, both named in the environment.
type importFixture struct {
	t           *testing.T
	databaseURL string
	store       *postgres.Store
}

func createImportFixture(t *testing.T) importFixture {
	t.Helper()
	wiki := httptest.NewServer(http.HandlerFunc(serveFakeDayPages))
	t.Cleanup(wiki.Close)
	databaseURL := postgrestest.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("WIKIPEDIA_API_URL", wiki.URL)
	t.Setenv("EODI_URL", "")
	t.Setenv("IMPORT_CONTACT", "ops@example.org")
	t.Setenv("IMPORT_SCHEDULE", "")
	return importFixture{t: t, databaseURL: databaseURL, store: postgrestest.OpenStore(t, databaseURL)}
}

// runImport runs "groundtrack import" with arguments and returns its standard output.
func (f importFixture) runImport(arguments ...string) (string, error) {
	var output strings.Builder
	root := newRootCommand()
	root.SetArgs(append([]string{"import"}, arguments...))
	root.SetOut(&output)
	root.SetErr(io.Discard)
	err := root.ExecuteContext(f.t.Context())
	return output.String(), err
}

func (f importFixture) countEvents() int {
	f.t.Helper()
	listings, err := f.store.ListEvents(f.t.Context(), postgres.EventFilter{})
	require.NoError(f.t, err)
	return len(listings)
}

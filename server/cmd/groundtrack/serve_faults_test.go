package main

import (
	"crypto/rand"
	"crypto/sha256"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event/eventtest"
)

func TestDatabaseOutageFailsNoRead(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.publishEvents(eventtest.BuildEvent("before-outage", time.Now()))
	proxy := startDatabaseProxy(t, f.databaseURL)
	server := f.withVariables("DATABASE_URL=" + proxy.databaseURL).startServer()
	stopLoad := server.startReadLoad()

	proxy.startOutage()
	server.waitForLog("snapshot refresh failed")
	f.publishEvents(eventtest.BuildEvent("during-outage", archivedAt))
	proxy.endOutage()
	server.waitForStatus("/events/during-outage.json", http.StatusOK)

	assert.NoError(t, stopLoad())
}

func TestServerStartedDuringDatabaseOutageBecomesReady(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	proxy := startDatabaseProxy(t, f.databaseURL)
	proxy.startOutage()
	server := f.withVariables("DATABASE_URL=" + proxy.databaseURL).startServer()
	server.waitForStatus("/readyz", http.StatusServiceUnavailable)

	proxy.endOutage()

	assert.JSONEq(t, `{"status": "ok"}`, server.waitForStatus("/readyz", http.StatusOK).body)
}

func TestReplicasGiveSameETags(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.publishEvents(eventtest.BuildEvent("archived", archivedAt))
	earlierReplica := f.startServer()
	f.publishEvents(eventtest.BuildEvent("recent", time.Now()))
	earlierReplica.waitForStatus("/events/recent.json", http.StatusOK)
	laterReplica := f.withVariables("TZ=Pacific/Auckland").startServer()

	expected, err := earlierReplica.readArchive()
	require.NoError(t, err)
	actual, err := laterReplica.readArchive()
	require.NoError(t, err)

	require.NotEmpty(t, expected["/feed"])
	assert.Equal(t, expected, actual)
}

func TestOnlyOneReplicaImports(t *testing.T) {
	t.Parallel()
	var requestCount atomic.Int64
	stalledWiki := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		<-request.Context().Done()
	}))
	t.Cleanup(stalledWiki.Close)
	f := createCommandFixture(t).withVariables("IMPORT_SCHEDULE=@every 1s", "WIKIPEDIA_API_URL="+stalledWiki.URL)
	f.startServer()
	require.Eventually(t, func() bool { return requestCount.Load() > 0 }, waitTimeout, pollInterval)

	f.startServer().waitForLog("import skipped")

	assert.EqualValues(t, 1, requestCount.Load())
}

func TestIndexNamesOnlyFetchableDaysDuringPublications(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	server := f.startServer()
	stopLoad := server.startReadLoad()

	// Each publication creates one day, empties another and changes the fileKey of a third.
	for round := 1; round <= 10; round++ {
		moved := eventtest.BuildEvent("moved", archivedAt.AddDate(0, 0, round))
		f.publishEvents(moved, eventtest.BuildEvent("corrected", archivedAt.Add(time.Duration(round)*time.Minute)))
		server.waitForStatus("/days/"+moved.Date()+".json", http.StatusOK)
	}

	assert.NoError(t, stopLoad())
}

func TestClientThatSendsHeadersSlowlyIsDropped(t *testing.T) {
	t.Parallel()
	connection, err := createCommandFixture(t).startServer().openConnection()
	require.NoError(t, err)
	defer connection.Close()
	_, err = io.WriteString(connection, "GET /feed HTTP/1.1\r\n")
	require.NoError(t, err)

	assert.Eventually(t, func() bool {
		_, err := io.WriteString(connection, "Accept: */*\r\n")
		return err != nil
	}, waitTimeout, 250*time.Millisecond)
}

func TestShutdownFinishesOpenRequest(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	// The content is incompressible and exceeds the socket buffers, so the handler blocks until the client reads.
	content := make([]byte, 32<<20)
	rand.Read(content)
	f.writeFile("index.html", "home page")
	f.writeFile("large.bin", string(content))
	server := f.withVariables("WEBSITE_DIRECTORY=.").startServer()
	response, err := server.openPath("/large.bin")
	require.NoError(t, err)
	defer response.Body.Close()

	server.sendTerminationSignal()
	server.waitUntilListenerIsClosed()
	actual, err := io.ReadAll(response.Body)

	require.NoError(t, err)
	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(actual))
	assert.NoError(t, server.command.Wait())
}

package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/event/eventtest"
)

func TestServeLogsNothingAboutRequests(t *testing.T) {
	t.Parallel()
	server := createCommandFixture(t).startServer()
	expected := server.readLog()

	server.waitForStatus("/feed", http.StatusOK)
	server.waitForStatus("/events/unknown.json", http.StatusNotFound)
	server.sendTerminationSignal()
	require.NoError(t, server.command.Wait())

	assert.Equal(t, expected, server.readLog())
}

func TestServeSetsNoCookie(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.writeFile("index.html", "home page")
	server := f.withVariables("WEBSITE_DIRECTORY=.").startServer()

	for _, path := range []string{"/", "/feed"} {
		assert.NotContains(t, server.waitForStatus(path, http.StatusOK).header, "Set-Cookie", path)
	}
}

func TestServeBuildsEventLinksFromPublicURL(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)
	f.publishEvents(eventtest.BuildEvent("rs-1", archivedAt))
	f.writeFile("index.html", "<!--link-preview--><!--/link-preview-->")

	server := f.withVariables("WEBSITE_DIRECTORY=.", "PUBLIC_URL=https://groundtrack.example/").startServer()

	assert.Contains(t, server.waitForStatus("/e/rs-1", http.StatusOK).body, `"https://groundtrack.example/e/rs-1"`)
}

func TestServeAnswersWithConfiguredAssociationFiles(t *testing.T) {
	t.Parallel()
	uploadKey, signingKey := "AA"+strings.Repeat(":AA", 31), "BB"+strings.Repeat(":BB", 31)
	server := createCommandFixture(t).withVariables(
		"IOS_APP_ID=ABCDE12345.org.example.app",
		"ANDROID_PACKAGE_NAME=org.example.app",
		"ANDROID_CERT_FINGERPRINTS="+uploadKey+", "+strings.ToLower(signingKey),
	).startServer()

	for path, expected := range map[string]string{
		"/.well-known/apple-app-site-association": `["ABCDE12345.org.example.app"]`,
		"/.well-known/assetlinks.json":            `["` + uploadKey + `","` + signingKey + `"]`,
	} {
		actual := server.waitForStatus(path, http.StatusOK)

		assert.Equal(t, "application/json", actual.header.Get("Content-Type"), path)
		assert.Contains(t, actual.body, expected)
	}
}

func TestServeNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	f := createCommandFixture(t)

	for expected, variables := range map[string][]string{
		"DATABASE_URL is required":                       {"DATABASE_URL="},
		"open DATABASE_URL":                              {"DATABASE_URL=groundtrack"},
		"open LISTEN_ADDRESS":                            {"LISTEN_ADDRESS=8080"},
		"WEBSITE_DIRECTORY must hold the built website":  {"WEBSITE_DIRECTORY=missing"},
		"PUBLIC_URL must be an origin":                   {"PUBLIC_URL=groundtrack.example"},
		"IOS_APP_ID must be the 10-character team id":    {"IOS_APP_ID=org.example.app"},
		"ANDROID_CERT_FINGERPRINTS must be set together": {"ANDROID_PACKAGE_NAME=org.example.app"},
		"ANDROID_CERT_FINGERPRINTS must be SHA-256":      {"ANDROID_PACKAGE_NAME=org.example.app", "ANDROID_CERT_FINGERPRINTS=AA:BB"},
	} {
		assert.Contains(t, f.withVariables(variables...).runFailingCommand("serve"), expected)
	}
}

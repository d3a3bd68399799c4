package website_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/website"
)

func TestIOSAppIDGivesOnlyAppleFile(t *testing.T) {
	actual, err := website.BuildAssociationFiles(website.AppIdentifiers{IOSAppID: "ABCDE12345.org.example.app"})

	require.NoError(t, err)
	assert.Len(t, actual, 1)
	assert.JSONEq(t,
		`{"applinks": {"details": [{"appIDs": ["ABCDE12345.org.example.app"], "components": [{"/": "/e/*"}]}]}}`,
		string(actual["/.well-known/apple-app-site-association"].Content))
}

func TestAndroidIdentifiersGiveOnlyAssetLinks(t *testing.T) {
	apps := website.AppIdentifiers{AndroidPackageName: "org.example.app", AndroidFingerprints: []string{"AA:BB", "CC:DD"}}

	actual, err := website.BuildAssociationFiles(apps)

	require.NoError(t, err)
	assert.Len(t, actual, 1)
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "org.example.app", "sha256_cert_fingerprints": ["AA:BB", "CC:DD"]}
	}]`, string(actual["/.well-known/assetlinks.json"].Content))
}

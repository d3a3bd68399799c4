package website

import (
	"encoding/json"
	"fmt"

	"groundtrack/server/internal/payload"
)

// AppIdentifiers names the builds of the app that may open event links. A platform is optional.
type AppIdentifiers struct {
	// IOSAppID is the team id, a dot and the bundle identifier.
	IOSAppID            string
	AndroidPackageName  string
	AndroidFingerprints []string
}

// BuildAssociationFiles returns the app-association file of each configured platform, by URL path.
func BuildAssociationFiles(apps AppIdentifiers) (map[string]payload.Payload, error) {
	type object = map[string]any
	documents := map[string]any{}
	if apps.IOSAppID != "" {
		documents["/.well-known/apple-app-site-association"] = object{"applinks": object{"details": []object{{
			"appIDs":     []string{apps.IOSAppID},
			"components": []object{{"/": "/e/*"}},
		}}}}
	}
	if apps.AndroidPackageName != "" {
		// Android takes the /e/ prefix from the app's intent filter.
		documents["/.well-known/assetlinks.json"] = []object{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": object{
				"namespace":                "android_app",
				"package_name":             apps.AndroidPackageName,
				"sha256_cert_fingerprints": apps.AndroidFingerprints,
			},
		}}
	}

	files := map[string]payload.Payload{}
	for path, document := range documents {
		encoded, err := json.Marshal(document)
		if err != nil {
			return nil, fmt.Errorf("encode %s: %w", path, err)
		}
		files[path] = payload.NewUncompressed(encoded)
	}
	return files, nil
}

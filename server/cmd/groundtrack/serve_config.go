package main

import (
	"cmp"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"groundtrack/server/internal/website"
)

const defaultListenAddress = "127.0.0.1:8080"

var (
	originPattern      = regexp.MustCompile(`^https?://[^/?#@\s]+$`)
	iosAppIDPattern    = regexp.MustCompile(`^[A-Z0-9]{10}\.[\w.-]+$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

type serveConfig struct {
	listenAddress    string
	websiteDirectory string
	publicURL        string
	apps             website.AppIdentifiers
}

// loadServeConfig reads the environment. The error names every invalid variable.
func loadServeConfig() (serveConfig, error) {
	fingerprints := strings.ToUpper(os.Getenv("ANDROID_CERT_FINGERPRINTS"))
	config := serveConfig{
		listenAddress:    cmp.Or(os.Getenv("LISTEN_ADDRESS"), defaultListenAddress),
		websiteDirectory: os.Getenv("WEBSITE_DIRECTORY"),
		publicURL:        strings.TrimSuffix(os.Getenv("PUBLIC_URL"), "/"),
		apps: website.AppIdentifiers{
			IOSAppID:            os.Getenv("IOS_APP_ID"),
			AndroidPackageName:  os.Getenv("ANDROID_PACKAGE_NAME"),
			AndroidFingerprints: strings.Fields(strings.ReplaceAll(fingerprints, ",", " ")),
		},
	}
	return config, errors.Join(
		validateWebsiteDirectory(config.websiteDirectory),
		validatePattern("PUBLIC_URL", config.publicURL, originPattern, "an origin such as https://groundtrack.example"),
		validatePattern("IOS_APP_ID", config.apps.IOSAppID, iosAppIDPattern, "the 10-character team id, a dot and the bundle identifier"),
		validateAndroidIdentifiers(config.apps),
	)
}

func validateWebsiteDirectory(directory string) error {
	if directory == "" {
		return nil
	}
	if _, err := os.Stat(filepath.Join(directory, "index.html")); err != nil {
		return fmt.Errorf("WEBSITE_DIRECTORY must hold the built website: %w", err)
	}
	return nil
}

func validateAndroidIdentifiers(apps website.AppIdentifiers) error {
	if (apps.AndroidPackageName == "") != (len(apps.AndroidFingerprints) == 0) {
		return errors.New("ANDROID_PACKAGE_NAME and ANDROID_CERT_FINGERPRINTS must be set together")
	}
	for _, fingerprint := range apps.AndroidFingerprints {
		err := validatePattern("ANDROID_CERT_FINGERPRINTS", fingerprint, fingerprintPattern, "SHA-256 fingerprints of 32 colon-separated bytes")
		if err != nil {
			return err
		}
	}
	return nil
}

// validatePattern accepts an empty value, since every variable that it checks is optional.
func validatePattern(variable, value string, pattern *regexp.Regexp, description string) error {
	if value != "" && !pattern.MatchString(value) {
		return fmt.Errorf("%s must be %s, got %q", variable, description, value)
	}
	return nil
}

package main

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"time"

	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/importer/eodi"
	"groundtrack/server/internal/importer/wikipedia"
)

// newImportRunner creates a Runner with the sources whose URL is set in the environment.
func newImportRunner(store importer.Store, logger *slog.Logger) (*importer.Runner, error) {
	wikipediaURL, wikipediaErr := readURLVariable("WIKIPEDIA_API_URL")
	eodiURL, eodiErr := readURLVariable("EODI_URL")
	if err := errors.Join(wikipediaErr, eodiErr); err != nil {
		return nil, err
	}
	contact := strings.TrimSpace(os.Getenv("IMPORT_CONTACT"))

	var sources []importer.Source
	if wikipediaURL != "" {
		sources = append(sources, wikipedia.NewSource(wikipediaURL, contact))
	}
	if eodiURL != "" {
		sources = append(sources, eodi.NewSource(eodiURL, contact))
	}
	if len(sources) == 0 {
		return nil, errors.New("no import source is configured: set WIKIPEDIA_API_URL, EODI_URL or both")
	}
	buildID, err := hashExecutable()
	if err != nil {
		return nil, fmt.Errorf("compute build ID: %w", err)
	}
	return &importer.Runner{Store: store, Sources: sources, BuildID: buildID, Now: time.Now, Logger: logger}, nil
}

// readURLVariable returns the HTTP(S) URL in the environment variable name, or "" if it is unset.
func readURLVariable(name string) (string, error) {
	value := strings.TrimSpace(os.Getenv(name))
	if value == "" {
		return "", nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return "", fmt.Errorf("%s must be an http:// or https:// URL, got %q", name, value)
	}
	return value, nil
}

// hashExecutable returns a value that changes with every change to the import rules, so there is no version
// number to increment when a rule changes.
func hashExecutable() (string, error) {
	path, err := os.Executable()
	if err != nil {
		return "", err
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return "", err
	}
	hash := sha256.Sum256(content)
	return hex.EncodeToString(hash[:8]), nil
}

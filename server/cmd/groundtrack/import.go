package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/importer"
	"groundtrack/server/internal/importer/eodi"
	"groundtrack/server/internal/importer/wikipedia"
	"groundtrack/server/internal/postgres"
)

func newImportCommand() *cobra.Command {
	var dayCount int
	command := &cobra.Command{
		Use:   "import",
		Short: "Import events from Wikipedia and EODI",
		Long: "Import events from the publishers that WIKIPEDIA_API_URL and EODI_URL name.\n" +
			"IMPORT_CONTACT is the operator's email address or URL; without it, Wikipedia allows 10 requests a minute.",
		Args: cobra.NoArgs,
		RunE: runWithStore(func(command *cobra.Command, store *postgres.Store, _ []string) error {
			if command.Flags().Changed("days") && dayCount < 1 {
				return fmt.Errorf("--days must be at least 1, got %d", dayCount)
			}
			return runImport(command, store, dayCount)
		}),
	}
	command.Flags().IntVar(&dayCount, "days", importer.AllDays, "import only today and the `N` UTC days before it")
	return command
}

func runImport(command *cobra.Command, store importer.Store, dayCount int) error {
	logger := newLogger(command)
	runner, err := newImportRunner(store, logger)
	if err != nil {
		return err
	}

	progress := newImportProgress(command.ErrOrStderr(), logger)
	runner.OnProgress = progress.showCount
	results, err := runner.Run(command.Context(), dayCount)
	progress.clearBar()
	if err != nil {
		return err
	}

	var sourceErrors []error
	for _, result := range results {
		if _, err := fmt.Fprint(command.OutOrStdout(), formatImportResult(result)); err != nil {
			return err
		}
		if result.Err != nil {
			sourceErrors = append(sourceErrors, fmt.Errorf("import %s: %w", result.Origin, result.Err))
		}
	}
	return errors.Join(sourceErrors...)
}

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
	return &importer.Runner{Store: store, Sources: sources, Now: time.Now, Logger: logger}, nil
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

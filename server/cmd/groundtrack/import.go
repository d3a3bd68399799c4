package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/importer"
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
	if len(sourceErrors) > 0 && command.Context().Err() != nil {
		return errors.New("import interrupted; the next import resumes it")
	}
	return errors.Join(sourceErrors...)
}

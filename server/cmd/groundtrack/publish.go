package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/editorial"
	"groundtrack/server/internal/postgres"
)

func newPublishCommand() *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "publish PATH...",
		Short: "Publish or correct events and strait statuses from YAML or JSON files",
		Long: "Publish or correct events and strait statuses from YAML or JSON files, or directories of them.\n" +
			"All records are applied in one transaction, or none if any is invalid.",
		Args: cobra.MinimumNArgs(1),
		RunE: runWithStore(func(command *cobra.Command, store *postgres.Store, paths []string) error {
			now := time.Now()
			publication, err := editorial.ReadPublication(paths, now)
			if err != nil {
				return fmt.Errorf("nothing was published:\n%w", err)
			}
			publish, heading := store.Publish, "Published"
			if isDryRun {
				publish, heading = store.PreviewPublication, "Dry run, nothing written"
			}
			changes, err := publish(command.Context(), publication, now)
			if err != nil {
				return err
			}
			return editorial.WriteReport(command.OutOrStdout(), heading, changes)
		}),
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "show what would change and write nothing")
	return command
}

package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/postgres"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create or update the database schema",
		Args:  cobra.NoArgs,
		RunE: runWithStore(func(command *cobra.Command, store *postgres.Store, _ []string) error {
			if err := store.Migrate(); err != nil {
				return err
			}
			fmt.Fprintln(command.OutOrStdout(), "The schema is up to date.")
			return nil
		}),
	}
}

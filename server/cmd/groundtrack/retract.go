package main

import (
	"fmt"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/postgres"
)

func newRetractCommand() *cobra.Command {
	var note string
	command := &cobra.Command{
		Use:   "retract --note TEXT ID",
		Short: "Withdraw an event, or return a strait's status to unknown",
		Args:  cobra.ExactArgs(1),
		RunE: runWithStore(func(command *cobra.Command, store *postgres.Store, arguments []string) error {
			id := arguments[0]
			if err := event.ValidateRetractionNote(id, note); err != nil {
				return err
			}
			if err := store.Retract(command.Context(), id, strings.TrimSpace(note), time.Now()); err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "%s: retracted\n", id)
			return nil
		}),
	}
	command.Flags().StringVar(&note, "note", "", "the reason, which readers see in place of the record")
	cobra.CheckErr(command.MarkFlagRequired("note"))
	return command
}

package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/editorial"
	"groundtrack/server/internal/event"
	"groundtrack/server/internal/postgres"
)

func newExportCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "export ID",
		Short: "Print an event or a strait's status as a file to edit and publish",
		Args:  cobra.ExactArgs(1),
		RunE: runWithStore(func(command *cobra.Command, store *postgres.Store, arguments []string) error {
			publication, status, err := loadPublication(command.Context(), store, arguments[0])
			if err != nil {
				return err
			}
			encoded, err := editorial.EncodePublication(publication)
			if err != nil {
				return err
			}
			if status != event.StatusPublished {
				fmt.Fprintf(command.OutOrStdout(), "# This record is %s, so readers do not see it.\n", status)
			}
			_, err = command.OutOrStdout().Write(encoded)
			return err
		}),
	}
}

func loadPublication(ctx context.Context, store *postgres.Store, id string) (event.Publication, event.RecordStatus, error) {
	if !event.IsStraitID(id) {
		record, err := store.LoadRecord(ctx, id)
		return event.Publication{Events: []event.Event{record.Event}}, record.Status, err
	}

	straits, err := store.LoadStraits(ctx)
	if err != nil {
		return event.Publication{}, "", err
	}
	status := event.StatusPublished
	if straits[id].RetractedAt != nil {
		status = event.StatusRetracted
	}
	return event.Publication{Straits: []event.Strait{straits.GetLastPublished(id)}}, status, nil
}

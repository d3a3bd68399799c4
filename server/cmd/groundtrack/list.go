package main

import (
	"bufio"
	"fmt"
	"io"
	"regexp"
	"slices"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/postgres"
)

var datePrefixPattern = regexp.MustCompile(`^\d{4}(-(0[1-9]|1[0-2])(-[0-3]\d)?)?$`)

func newListCommand() *cobra.Command {
	var datePrefix, front string
	command := &cobra.Command{
		Use:   "list",
		Short: "List events of any status, oldest first, then the straits",
		Args:  cobra.NoArgs,
		RunE: runWithStore(func(command *cobra.Command, store *postgres.Store, _ []string) error {
			filter := postgres.EventFilter{DatePrefix: datePrefix, Front: event.FrontID(front)}
			if err := validateEventFilter(filter); err != nil {
				return err
			}
			listings, err := store.ListEvents(command.Context(), filter)
			if err != nil {
				return err
			}
			output := bufio.NewWriter(command.OutOrStdout())
			writeEventTable(output, listings)
			if filter == (postgres.EventFilter{}) {
				straits, err := store.LoadStraits(command.Context())
				if err != nil {
					return err
				}
				writeStraitTable(output, straits.ListCurrent())
			}
			return output.Flush()
		}),
	}
	command.Flags().StringVar(&datePrefix, "date", "", "only the events of this UTC year, month or day, such as 2024-01")
	command.Flags().StringVar(&front, "front", "", "only the events of this front, such as red_sea")
	return command
}

func validateEventFilter(filter postgres.EventFilter) error {
	if filter.Front != "" && !slices.Contains(event.ListFrontIDs(), filter.Front) {
		return fmt.Errorf("--front must be one of %v, got %q", event.ListFrontIDs(), filter.Front)
	}
	return validatePattern("--date", filter.DatePrefix, datePrefixPattern, "YYYY, YYYY-MM or YYYY-MM-DD")
}

func writeEventTable(output io.Writer, listings []postgres.EventListing) {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tDATE\tFRONT\tORIGIN\tSTATUS\tTITLE")
	for _, listing := range listings {
		origin := listing.Origin
		if listing.IsEdited && origin != event.OriginEditor {
			origin += "+" + event.OriginEditor
		}
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\t%s\n", listing.ID, listing.Date, listing.Front, origin, listing.Status, listing.Title)
	}
	table.Flush()
}

func writeStraitTable(output io.Writer, straits []event.Strait) {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "\nSTRAIT\tSTATUS\tCHANGED")
	for _, strait := range straits {
		fmt.Fprintf(table, "%s\t%s\t%s\n", strait.ID, strait.Status, strait.ChangedAt.Format(time.RFC3339))
	}
	table.Flush()
}

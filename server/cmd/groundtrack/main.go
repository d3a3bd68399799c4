// Command groundtrack serves the Groundtrack API and website, and edits their data.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/postgres"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// The first signal starts a graceful shutdown. A second one ends the process.
	context.AfterFunc(ctx, stop)
	cobra.CheckErr(newRootCommand().ExecuteContext(ctx))
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:           "groundtrack",
		Short:         "Serve and edit Groundtrack's archive of published reports",
		Long:          "Serve and edit Groundtrack's archive of published reports.\nEvery command needs PostgreSQL's address in DATABASE_URL.",
		SilenceErrors: true,
		// Usage helps after a wrong argument, not after a failure of the command itself.
		PersistentPreRun: func(command *cobra.Command, _ []string) { command.SilenceUsage = true },
	}
	root.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newImportCommand(),
		newPublishCommand(),
		newRetractCommand(),
		newExportCommand(),
		newListCommand(),
	)
	return root
}

func openStore(ctx context.Context) (*postgres.Store, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is required, such as postgres://user:password@localhost:5432/groundtrack")
	}
	store, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	return store, nil
}

// runWithStore adapts run to cobra's RunE, with a store that is open for the duration of the call.
func runWithStore(run func(command *cobra.Command, store *postgres.Store, arguments []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		store, err := openStore(command.Context())
		if err != nil {
			return err
		}
		defer store.Close()
		return run(command, store, arguments)
	}
}

func newLogger(command *cobra.Command) *slog.Logger {
	return slog.New(slog.NewTextHandler(command.ErrOrStderr(), nil))
}

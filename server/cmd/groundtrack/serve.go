package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"runtime/debug"
	"sync"
	"time"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/httpapi"
	"groundtrack/server/internal/postgres"
	"groundtrack/server/internal/snapshot"
	"groundtrack/server/internal/website"
)

// defaultMemoryLimit is a soft limit. Without one, the heap grows to twice the snapshot between collections.
const defaultMemoryLimit = 240 << 20

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and the website",
		Args:  cobra.NoArgs,
		RunE: runWithStore(func(command *cobra.Command, store *postgres.Store, _ []string) error {
			config, err := loadServeConfig()
			if err != nil {
				return err
			}
			if os.Getenv("GOMEMLIMIT") == "" {
				debug.SetMemoryLimit(defaultMemoryLimit)
			}
			listener, err := new(net.ListenConfig).Listen(command.Context(), "tcp", config.listenAddress)
			if err != nil {
				return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
			}
			defer listener.Close()
			return runServer(command.Context(), config, listener, store, newLogger(command))
		}),
	}
}

func runServer(ctx context.Context, config serveConfig, listener net.Listener, store *postgres.Store, logger *slog.Logger) error {
	refresher := snapshot.NewRefresher(store, time.Now)
	handler, err := buildHandler(config, refresher, logger)
	if err != nil {
		return err
	}

	stopImports, err := startImportSchedule(ctx, store, logger)
	if err != nil {
		return err
	}
	defer stopImports()

	// Connections wait in the listener's backlog during this load, so a restart causes no 503.
	if err := refresher.Refresh(ctx); err != nil {
		logger.ErrorContext(ctx, "no snapshot; answering 503 until one loads", "error", err)
	}

	var background sync.WaitGroup
	defer background.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	background.Go(func() { refresher.Run(ctx, logger) })

	logger.InfoContext(ctx, "serving", "address", listener.Addr().String())
	return httpapi.Serve(ctx, listener, handler)
}

func buildHandler(config serveConfig, refresher *snapshot.Refresher, logger *slog.Logger) (http.Handler, error) {
	associationFiles, err := website.BuildAssociationFiles(config.apps)
	if err != nil {
		return nil, err
	}
	options := httpapi.Options{
		GetSnapshot:      refresher.GetCurrent,
		PublicURL:        config.publicURL,
		AssociationFiles: associationFiles,
		Logger:           logger,
	}
	if config.websiteDirectory != "" {
		options.Website = website.NewFiles(os.DirFS(config.websiteDirectory))
	}
	return httpapi.NewHandler(options), nil
}

// Command groundtrack serves the Groundtrack API and website, and edits their data.
package main

import (
	"context"
	"net/http"
	"os"
	"time"

	"github.com/spf13/cobra"

	"groundtrack/server/internal/editorial"
	"groundtrack/server/internal/httpapi"
	"groundtrack/server/internal/postgres"
	"groundtrack/server/internal/snapshot"
)

func main() {
	ctx := context.Background()
	store, err := postgres.Open(ctx, os.Getenv("DATABASE_URL"))
	cobra.CheckErr(err)
	defer store.Close()

	root := &cobra.Command{Use: "groundtrack"}
	root.AddCommand(
		&cobra.Command{Use: "migrate", RunE: func(*cobra.Command, []string) error { return store.Migrate() }},
		&cobra.Command{Use: "publish PATH", Args: cobra.ExactArgs(1), RunE: func(_ *cobra.Command, paths []string) error {
			file, err := editorial.ReadFile(paths[0])
			if err != nil {
				return err
			}
			return store.PublishEvents(ctx, file.Events)
		}},
		&cobra.Command{Use: "serve", RunE: func(*cobra.Command, []string) error {
			events, err := store.LoadEvents(ctx)
			if err != nil {
				return err
			}
			current, err := snapshot.Build(events, time.Now())
			if err != nil {
				return err
			}
			handler := httpapi.NewHandler(func() *snapshot.Snapshot { return current }, os.Getenv("WEBSITE_DIRECTORY"))
			server := &http.Server{Addr: os.Getenv("LISTEN_ADDRESS"), Handler: handler, ReadHeaderTimeout: 5 * time.Second}
			return server.ListenAndServe()
		}},
	)
	cobra.CheckErr(root.Execute())
}

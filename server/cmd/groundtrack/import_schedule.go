package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"strings"
	"time"

	"github.com/robfig/cron/v3"

	"groundtrack/server/internal/importer"
)

// startImportSchedule imports on the cron expression in IMPORT_SCHEDULE, evaluated in UTC. It does nothing if the
// variable is unset. stop cancels a running import and waits until it has returned.
func startImportSchedule(ctx context.Context, store importer.Store, logger *slog.Logger) (stop func(), err error) {
	expression := strings.TrimSpace(os.Getenv("IMPORT_SCHEDULE"))
	if expression == "" {
		return func() {}, nil
	}
	schedule, err := cron.ParseStandard(expression)
	if err != nil {
		return nil, fmt.Errorf(`IMPORT_SCHEDULE must be a cron expression such as "*/10 * * * *", got %q: %w`, expression, err)
	}
	firstRunAt := schedule.Next(time.Now().UTC())
	if firstRunAt.IsZero() {
		return nil, fmt.Errorf("IMPORT_SCHEDULE must match a date that exists, got %q", expression)
	}
	runner, err := newImportRunner(store, logger)
	if err != nil {
		return nil, fmt.Errorf("IMPORT_SCHEDULE is set, but %w", err)
	}

	ctx, cancel := context.WithCancel(ctx)
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	scheduler.Schedule(schedule, cron.FuncJob(func() { runScheduledImport(ctx, runner) }))
	scheduler.Start()
	logger.InfoContext(ctx, "imports scheduled", "schedule", expression, "firstRunAt", firstRunAt)
	return func() {
		cancel()
		<-scheduler.Stop().Done()
	}, nil
}

func runScheduledImport(ctx context.Context, runner *importer.Runner) {
	results, err := runner.Run(ctx, importer.AllDays)
	switch {
	case ctx.Err() != nil:
		runner.Logger.Info("import canceled by shutdown")
	case errors.Is(err, importer.ErrAlreadyRunning):
		runner.Logger.Info("import skipped", "reason", err)
	case err != nil:
		runner.Logger.Error("import failed", "error", err)
	default:
		for _, result := range results {
			logImportResult(runner.Logger, result)
		}
	}
}

func logImportResult(logger *slog.Logger, result importer.Result) {
	logger = logger.With("source", result.Origin,
		"added", result.Added, "changed", result.Changed, "removed", result.Removed, "skipped", result.SumSkipped())
	if result.Err != nil {
		logger.Error("import failed", "error", result.Err)
	} else {
		logger.Info("import finished")
	}
}

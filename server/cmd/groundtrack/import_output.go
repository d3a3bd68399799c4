package main

import (
	"cmp"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/schollz/progressbar/v3"
	"golang.org/x/term"
	"golang.org/x/time/rate"

	"groundtrack/server/internal/event"
	"groundtrack/server/internal/importer"
)

const progressLogInterval = 2 * time.Second

// importProgress draws a progress bar on a terminal, and writes periodic log lines elsewhere.
type importProgress struct {
	// bar is nil unless the output is a terminal.
	bar        *progressbar.ProgressBar
	logger     *slog.Logger
	logLimiter rate.Sometimes
}

func newImportProgress(output io.Writer, logger *slog.Logger) *importProgress {
	progress := &importProgress{logger: logger, logLimiter: rate.Sometimes{Interval: progressLogInterval}}
	if file, ok := output.(*os.File); ok && term.IsTerminal(int(file.Fd())) {
		progress.bar = progressbar.NewOptions(1, progressbar.OptionSetWriter(output), progressbar.OptionShowCount())
	}
	return progress
}

func (p *importProgress) showCount(origin event.Origin, doneCount, totalCount int) {
	if p.bar == nil {
		p.logLimiter.Do(func() { p.logger.Info("importing", "source", origin, "done", doneCount, "total", totalCount) })
		return
	}
	p.bar.ChangeMax(totalCount)
	p.bar.Describe(string(origin))
	_ = p.bar.Set(doneCount) // A failed terminal write must not stop the import.
}

func (p *importProgress) clearBar() {
	if p.bar != nil {
		_ = p.bar.Clear()
	}
}

// formatImportResult returns one line of counts and one line per skip reason, most frequent first.
// It returns "" for a source that failed before it stored anything.
func formatImportResult(result importer.Result) string {
	if result.Err != nil && result.ImportCounts == (event.ImportCounts{}) {
		return ""
	}
	var text strings.Builder
	fmt.Fprintf(&text, "%s: %d added, %d changed, %d removed, %d unchanged, %d overridden by editors, %d skipped\n",
		result.Origin, result.Added, result.Changed, result.Removed, result.Unchanged, result.Overridden, result.SumSkipped())
	reasons := slices.SortedFunc(maps.Keys(result.SkippedCounts), func(a, b string) int {
		return cmp.Or(cmp.Compare(result.SkippedCounts[b], result.SkippedCounts[a]), cmp.Compare(a, b))
	})
	for _, reason := range reasons {
		fmt.Fprintf(&text, "%8d  %s\n", result.SkippedCounts[reason], reason)
	}
	return text.String()
}

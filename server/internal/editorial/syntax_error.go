package editorial

import (
	"errors"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v4"
)

const syntaxHint = `indent with spaces, quote text that holds ": ", and start a comment with "#"`

func describeSyntaxError(path string, content []byte, err error) error {
	loadError, found := errors.AsType[*yaml.LoadError](err)
	if !found {
		return fmt.Errorf("%s: %w", path, err)
	}
	if loadError.Stage == yaml.ReaderStage {
		return fmt.Errorf("%s: %s; save the file as UTF-8 text", path, loadError.Message)
	}

	position, message := loadError.Mark, loadError.Message
	// An unclosed quote or bracket is detected on a later line than the one to fix.
	if startLine := loadError.ContextMark.Line; loadError.ContextMsg != "" && startLine != position.Line {
		message += fmt.Sprintf(" %s that starts on line %d", loadError.ContextMsg, startLine)
	}
	return fmt.Errorf("%s:%d: syntax error at column %d of %.80q: %s (%s)",
		path, position.Line, position.Column, getLine(content, position.Line), message, syntaxHint)
}

// getLine returns line lineNumber of content, counted from 1, or "" if there is none.
func getLine(content []byte, lineNumber int) string {
	lines := strings.Split(string(content), "\n")
	if lineNumber < 1 || lineNumber > len(lines) {
		return ""
	}
	return strings.TrimSuffix(lines[lineNumber-1], "\r")
}

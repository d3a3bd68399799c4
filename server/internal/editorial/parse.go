package editorial

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"unicode/utf16"

	"go.yaml.in/yaml/v4"
)

// surrogatePairPattern also matches an escaped backslash, so that the text after one is not read as an escape.
var surrogatePairPattern = regexp.MustCompile(`\\\\|\\u[dD][89abAB][[:xdigit:]]{2}\\u[dD][c-fC-F][[:xdigit:]]{2}`)

// parseFile returns the root node of each YAML document in the file at path. JSON parses as YAML.
func parseFile(path string) ([]*yaml.Node, error) {
	content, err := readFileWithinLimit(path)
	if err != nil {
		return nil, err
	}
	if json.Valid(content) {
		content = surrogatePairPattern.ReplaceAllFunc(content, convertJSONEscape)
	}
	var documents []yaml.Node
	if err := yaml.Load(content, &documents, yaml.WithAllDocuments()); err != nil {
		return nil, describeSyntaxError(path, err)
	}

	var roots []*yaml.Node
	for _, document := range documents {
		if root := document.Content[0]; !isNull(root) {
			roots = append(roots, root)
		}
	}
	if len(roots) == 0 {
		return nil, fmt.Errorf("%s: file is empty; it needs an events or straits list", path)
	}
	return roots, nil
}

// convertJSONEscape rewrites a surrogate pair, the one JSON escape that YAML lacks, as \UXXXXXXXX.
func convertJSONEscape(escape []byte) []byte {
	var high, low rune
	if _, err := fmt.Sscanf(string(escape), `\u%4x\u%4x`, &high, &low); err != nil {
		return escape
	}
	return fmt.Appendf(nil, `\U%08X`, utf16.DecodeRune(high, low))
}

func describeSyntaxError(path string, err error) error {
	switch loadError, found := errors.AsType[*yaml.LoadError](err); {
	case !found:
		return fmt.Errorf("%s: %w", path, err)
	case loadError.Stage == yaml.ReaderStage:
		return fmt.Errorf("%s: %s; save the file as UTF-8 text", path, loadError.Message)
	default:
		return fmt.Errorf(`%s:%d: syntax error at column %d: %s (indent with spaces, and quote text that holds ": ")`,
			path, loadError.Mark.Line, loadError.Mark.Column, loadError.Message)
	}
}

func isNull(node *yaml.Node) bool {
	return node.ShortTag() == "!!null"
}

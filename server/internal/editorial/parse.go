package editorial

import (
	"bytes"
	"encoding/json"
	"fmt"
	"regexp"
	"unicode/utf16"

	"go.yaml.in/yaml/v4"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// surrogatePairPattern also matches an escaped backslash, so that the text after one is not read as an escape.
var surrogatePairPattern = regexp.MustCompile(`\\\\|\\u[dD][89abAB][[:xdigit:]]{2}\\u[dD][c-fC-F][[:xdigit:]]{2}`)

// parseFile returns the root node of each YAML document in the file at path. JSON parses as YAML.
func parseFile(path string) ([]*yaml.Node, error) {
	content, err := readFileWithinLimit(path)
	if err != nil {
		return nil, err
	}
	content, _, err = transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	// Pasted text holds no-break spaces, which YAML accepts neither as indentation nor after a colon.
	content = bytes.ReplaceAll(content, []byte("\u00a0"), []byte(" "))
	if json.Valid(content) {
		content = surrogatePairPattern.ReplaceAllFunc(content, convertJSONEscape)
	}
	var documents []yaml.Node
	if err := yaml.Load(content, &documents, yaml.WithAllDocuments()); err != nil {
		return nil, describeSyntaxError(path, content, err)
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

func isNull(node *yaml.Node) bool {
	return node.ShortTag() == "!!null"
}

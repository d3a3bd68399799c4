package editorial

import (
	"fmt"

	"go.yaml.in/yaml/v4"
)

// parseFile returns the root node of each YAML document in the file at path. JSON parses as YAML.
func parseFile(path string) ([]*yaml.Node, error) {
	content, err := readFileWithinLimit(path)
	if err != nil {
		return nil, err
	}
	var documents []yaml.Node
	if err := yaml.Load(content, &documents, yaml.WithAllDocuments()); err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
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

func isNull(node *yaml.Node) bool {
	return node.ShortTag() == "!!null"
}

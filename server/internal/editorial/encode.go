package editorial

import (
	"encoding/json"
	"fmt"

	"go.yaml.in/yaml/v4"

	"groundtrack/server/internal/event"
)

// EncodePublication returns publication as a YAML file that ReadPublication reads back unchanged.
func EncodePublication(publication event.Publication) ([]byte, error) {
	// Going through JSON gives the API's field names in the API's order.
	encoded, err := json.Marshal(publication)
	if err != nil {
		return nil, fmt.Errorf("encode publication: %w", err)
	}
	var root yaml.Node
	if err := yaml.Load(encoded, &root); err != nil {
		return nil, fmt.Errorf("convert publication to YAML: %w", err)
	}
	clearStyles(&root)
	return yaml.Dump(&root, yaml.WithCompactSeqIndent(false), yaml.WithLineWidth(-1))
}

func clearStyles(node *yaml.Node) {
	node.Style = 0
	for _, child := range node.Content {
		clearStyles(child)
	}
}

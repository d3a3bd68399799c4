// Package editorial reads the YAML and JSON files that editors publish.
package editorial

import (
	"fmt"
	"os"

	"github.com/goccy/go-yaml"

	"groundtrack/server/internal/event"
)

// File is the content of one editor's file.
type File struct {
	Events []event.Event `json:"events"`
}

// ReadFile decodes the file at path.
func ReadFile(path string) (File, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return File{}, err
	}
	var file File
	if err := yaml.UnmarshalWithOptions(content, &file, yaml.Strict()); err != nil {
		return File{}, fmt.Errorf("decode %s: %w", path, err)
	}
	return file, nil
}

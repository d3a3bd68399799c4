package editorial

import (
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"go.yaml.in/yaml/v4"

	"groundtrack/server/internal/event"
)

// decoder fills a struct from a YAML node by the API's field names. It continues after an error,
// and keeps the node of each field path, such as sources[0].url, so that any error can name its line.
type decoder struct {
	nodes  map[string]*yaml.Node
	errors []event.FieldError
}

func decodeNode(node *yaml.Node, target any) *decoder {
	d := &decoder{nodes: map[string]*yaml.Node{}}
	d.decodeValue("", node, reflect.ValueOf(target).Elem())
	return d
}

func (d *decoder) decodeValue(field string, node *yaml.Node, target reflect.Value) {
	if node.Kind == yaml.AliasNode {
		node = node.Alias
	}
	d.nodes[field] = node
	switch {
	case target.Type() == reflect.TypeFor[yaml.Node]():
		target.Set(reflect.ValueOf(*node))
	case isNull(node):
		target.SetZero()
	case target.Kind() == reflect.Pointer:
		target.Set(reflect.New(target.Type().Elem()))
		d.decodeValue(field, node, target.Elem())
	case target.Kind() == reflect.Slice:
		d.decodeList(field, node, target)
	case target.Kind() == reflect.Struct && target.Type() != reflect.TypeFor[time.Time]():
		d.decodeMapping(field, node, target)
	case node.Kind != yaml.ScalarNode:
		d.addError(field, "must be a single value, not a list or mapping", "")
	default:
		d.decodeScalar(field, node, target)
	}
}

func (d *decoder) decodeList(field string, node *yaml.Node, target reflect.Value) {
	if node.Kind != yaml.SequenceNode {
		d.addError(field, `must be a list, with "- " before each item`, node.Value)
		return
	}
	target.Set(reflect.MakeSlice(target.Type(), len(node.Content), len(node.Content)))
	for index, item := range node.Content {
		d.decodeValue(fmt.Sprintf("%s[%d]", field, index), item, target.Index(index))
	}
}

func (d *decoder) decodeMapping(field string, node *yaml.Node, target reflect.Value) {
	var names []string
	for structField := range target.Type().Fields() {
		names = append(names, event.GetFieldName(structField))
	}
	if node.Kind != yaml.MappingNode {
		d.addError(field, "must be a mapping of "+strings.Join(names, ", "), node.Value)
		return
	}

	for pair := range slices.Chunk(node.Content, 2) {
		key, value := pair[0], pair[1]
		child := joinFieldPath(field, key.Value)
		switch index := slices.Index(names, key.Value); {
		case index < 0:
			d.nodes[child] = key
			d.addError(child, "is not a known field ("+strings.Join(names, ", ")+")", value.Value)
		case d.nodes[child] != nil:
			d.nodes[child] = key
			d.addError(child, "must appear only once", value.Value)
		default:
			d.decodeValue(child, value, target.Field(index))
		}
	}

	// The validator cannot tell an omitted number from 0.
	for index, name := range names {
		if !target.Field(index).CanFloat() && !target.Field(index).CanInt() {
			continue
		}
		if child := joinFieldPath(field, name); d.nodes[child] == nil || isNull(d.nodes[child]) {
			d.addError(child, "is required", "")
		}
	}
}

func (d *decoder) addError(field, rule, value string) {
	d.errors = append(d.errors, event.FieldError{Field: field, Rule: rule, Value: value})
}

// addValidationErrors adds the violations that are not just a consequence of a decoding error.
func (d *decoder) addValidationErrors(violations []event.FieldError) {
	decodingErrors := d.errors
	for _, violation := range violations {
		isConsequence := slices.ContainsFunc(decodingErrors, func(cause event.FieldError) bool {
			isCoordinate := cause.Field == violation.Field+".lat" || cause.Field == violation.Field+".lon"
			return isCoordinate || isWithinField(violation.Field, cause.Field)
		})
		if !isConsequence {
			d.errors = append(d.errors, violation)
		}
	}
}

func (d *decoder) getText(field string) string {
	if node := d.nodes[field]; node != nil {
		return normalizeText(node.Value)
	}
	return ""
}

// findLine returns the line of field, or of its nearest parent if field is absent from the file.
func (d *decoder) findLine(field string) int {
	for d.nodes[field] == nil {
		field = field[:max(strings.LastIndexAny(field, ".["), 0)]
	}
	return d.nodes[field].Line
}

func joinFieldPath(parent, name string) string {
	if parent == "" {
		return name
	}
	return parent + "." + name
}

func isWithinField(field, parent string) bool {
	return parent == "" || field == parent || strings.HasPrefix(field, parent+".") || strings.HasPrefix(field, parent+"[")
}

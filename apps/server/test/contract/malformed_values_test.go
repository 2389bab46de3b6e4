package contract_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

var (
	wrongTypeValues = []any{nil, true, 1, "x", "a\x00b", []any{}, map[string]any{}}
	extremeNumbers  = []json.Number{"0", "-1", "0.5", "1.0", "5e-324", "2147483647", "-2147483648", "9223372036854775807", "1e+308", "-1e+308", "1e999"}
	extremeTimes    = []string{
		"0000-01-01T00:00:00Z", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999999Z", "9999-12-31T23:59:59-23:59",
		"2027-02-30T00:00:00Z", "2027-06-30T23:59:60Z", "2027-06-30T12:00:00+24:00", "infinity",
	}
	unusualTexts = []string{"", "\u200b\u0301\u202e", `%_\'"(:*&|!`, "-90,-180,90,180", "NaN,NaN,Inf,1e999", "http://[", "İ@ẞ.ǅ"}
)

// listBadValues returns values of the wrong type for schema, and values at and beyond its limits.
// For an object or an array it also returns copies of validValue with one bad value inside.
func listBadValues(schema *openapi3.Schema, validValue any) []any {
	if len(schema.AllOf) > 0 {
		return listBadValues(schema.AllOf[0].Value, validValue)
	}
	values := slices.Clone(wrongTypeValues)
	switch {
	case len(schema.Enum) > 0:
		return append(values, schema.Enum...)
	case schema.Format == "uuid":
		return append(values, uuid.Nil.String(), uuid.Max.String())
	case schema.Format == "date-time":
		return appendValues(values, extremeTimes)
	case schema.Type.Is(openapi3.TypeString):
		return appendValues(appendValues(values, unusualTexts), listLongestTexts(schema))
	case schema.Type.Is(openapi3.TypeNumber), schema.Type.Is(openapi3.TypeInteger):
		return append(appendValues(values, extremeNumbers), *schema.Min, *schema.Max)
	case schema.Type.Is(openapi3.TypeArray):
		return append(values, listBadArrays(schema, validValue)...)
	}
	return append(values, listBadObjects(schema, validValue)...)
}

// listLongestTexts includes text that does not compress, which can exceed the size of an index entry.
func listLongestTexts(schema *openapi3.Schema) []string {
	if schema.MaxLength == nil {
		return nil
	}
	ideographs := make([]rune, *schema.MaxLength)
	for index := range ideographs {
		ideographs[index] = '\U00020000' + rune(index*7919%40000)
	}
	return []string{string(ideographs), strings.Repeat("9", len(ideographs)), strings.Repeat("a", len(ideographs)+1)}
}

func listBadArrays(schema *openapi3.Schema, validValue any) (arrays []any) {
	var validItem any
	if validItems, _ := validValue.([]any); len(validItems) > 0 {
		validItem = validItems[0]
		arrays = append(arrays, []any{validItem, validItem})
	}
	for _, item := range listBadValues(schema.Items.Value, validItem) {
		arrays = append(arrays, []any{item})
	}
	return arrays
}

func listBadObjects(schema *openapi3.Schema, validValue any) (objects []any) {
	validFields, _ := validValue.(map[string]any)
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		for _, value := range listBadValues(schema.Properties[name].Value, validFields[name]) {
			object := map[string]any{}
			maps.Copy(object, validFields)
			object[name] = value
			objects = append(objects, object)
		}
	}
	return objects
}

func appendValues[T any](values []any, added []T) []any {
	for _, value := range added {
		values = append(values, value)
	}
	return values
}

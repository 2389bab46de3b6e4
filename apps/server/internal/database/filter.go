package database

import (
	"slices"
	"strconv"
	"strings"
)

// Filter collects the optional conditions of a query and their bound arguments.
type Filter struct {
	// Arguments holds the values of the placeholders that Bind returned, in order.
	Arguments  []any
	conditions []string
}

// Bind adds an argument and returns its placeholder, such as "$2".
func (f *Filter) Bind(value any) string {
	f.Arguments = append(f.Arguments, value)
	return "$" + strconv.Itoa(len(f.Arguments))
}

// Add appends a SQL condition. Values in it must come from Bind.
func (f *Filter) Add(condition string) {
	f.conditions = append(f.conditions, condition)
}

// Clone returns a copy that can be extended independently.
func (f *Filter) Clone() Filter {
	return Filter{Arguments: slices.Clone(f.Arguments), conditions: slices.Clone(f.conditions)}
}

// BuildWhere returns the WHERE clause with a space on each side.
func (f *Filter) BuildWhere() string {
	if len(f.conditions) == 0 {
		return " "
	}
	return " WHERE (" + strings.Join(f.conditions, ") AND (") + ") "
}

// AddIfSet appends `comparison $n`, such as `questions.topic = $1`, unless value is nil.
func AddIfSet[T any](filter *Filter, comparison string, value *T) {
	if value != nil {
		filter.Add(comparison + " " + filter.Bind(*value))
	}
}

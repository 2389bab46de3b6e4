package database

import "github.com/oapi-codegen/nullable"

// ToPointer converts a JSON field to a query argument: nil when the field is null or absent.
func ToPointer[T any](field nullable.Nullable[T]) *T {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}

// MergeValue copies a PATCH field to target unless the field is absent.
func MergeValue[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}

// MergeNullable is MergeValue for a field that an explicit null clears.
func MergeNullable[T any](target **T, field nullable.Nullable[T]) {
	if field.IsSpecified() {
		*target = ToPointer(field)
	}
}

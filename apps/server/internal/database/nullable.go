package database

import "github.com/oapi-codegen/nullable"

// ToNullable converts a scanned nullable column to a JSON value or an explicit null.
func ToNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}

// ToPointer converts a JSON field to a query argument: nil when the field is null or absent.
func ToPointer[T any](field nullable.Nullable[T]) *T {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}

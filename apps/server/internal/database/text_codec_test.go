package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
)

func TestTextScansIntoANamedStringType(t *testing.T) {
	pool := databasetest.Open(t)

	require.Equal(t, api.CityOther, queryValue[api.City](t, pool, `SELECT 'other'`))
	require.Equal(t, []*api.City{new(api.CityOther), nil}, queryValue[[]*api.City](t, pool, `SELECT ARRAY['other', NULL]`))
}

func TestNullDoesNotScanIntoANamedStringType(t *testing.T) {
	require.ErrorContains(t, databasetest.Open(t).QueryRow(t.Context(), `SELECT NULL::text`).Scan(new(api.City)), "cannot scan NULL")
}

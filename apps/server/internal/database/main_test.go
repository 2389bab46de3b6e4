package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/database"
	"rambla/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func queryValue[T any](t *testing.T, db database.Querier, sql string, arguments ...any) (value T) {
	t.Helper()
	require.NoError(t, db.QueryRow(t.Context(), sql, arguments...).Scan(&value))
	return value
}

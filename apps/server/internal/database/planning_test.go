package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/database"
	"rambla/internal/database/databasetest"
)

func TestPlannerSettingsApplyToOneQuery(t *testing.T) {
	const sql = `SELECT current_setting('enable_sort')`
	connection, err := databasetest.Open(t).Acquire(t.Context())
	require.NoError(t, err)
	defer connection.Release()

	settings, err := database.QueryRows(t.Context(), database.WithPlanner(connection, database.NoSort), pgx.RowTo[string], sql)

	require.NoError(t, err)
	require.Equal(t, []string{"off"}, settings)
	require.Equal(t, "on", queryValue[string](t, connection, sql))
}

func TestQueryWithPlannerSettingsReleasesItsConnection(t *testing.T) {
	pool := databasetest.Open(t)
	for sql, isValid := range map[string]bool{`SELECT 1`: true, `SELECT missing_column`: false, `SELECT 1 / generate_series(0, 1)`: false} {
		_, err := database.QueryRows(t.Context(), database.WithPlanner(pool, database.NoSort), pgx.RowTo[int], sql)

		require.Equal(t, isValid, err == nil, sql)
		require.Zero(t, pool.Stat().AcquiredConns(), sql)
	}
}

package migrations_test

import (
	"io/fs"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/geo"
	"rambla/internal/servertest"
	"rambla/migrations"
)

// firstReleaseVersion is the last migration of release 1.0.0.
const firstReleaseVersion = 20

func TestMain(m *testing.M) { databasetest.Main(m) }

// openAtVersion returns an empty database that has had only the migrations up to version.
func openAtVersion(t *testing.T, version int) *pgxpool.Pool {
	t.Helper()
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	sql := `DROP SCHEMA public CASCADE; CREATE SCHEMA public; CREATE TABLE schema_migrations (version bigint PRIMARY KEY, dirty boolean NOT NULL);`
	for _, name := range names[:version] {
		content, err := fs.ReadFile(migrations.Files, name)
		require.NoError(t, err)
		sql += string(content)
	}
	pool := databasetest.OpenScratch(t)
	_, err = pool.Exec(t.Context(), sql)
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), `INSERT INTO schema_migrations VALUES ($1, false)`, version)
	require.NoError(t, err)
	return pool
}

func TestListingsOfTheFirstReleaseAreOnTheMapAfterAnUpgrade(t *testing.T) {
	pool := openAtVersion(t, firstReleaseVersion)
	servertest.Attach(t, "", pool).InsertListings([]geo.Point{{Lat: -34.91, Lng: -56.15}, {Lat: -34.91, Lng: -56.15}, {Lat: -34.96, Lng: -54.94}})

	require.NoError(t, database.Migrate(pool))

	response := servertest.StartOnPool(t, pool).Visitor.Get("/listings/map?bounds=-36,-59,-30,-53")
	require.Equal(t, 3, servertest.Decode[api.MapMarkers](response, http.StatusOK).Total)
}

package migrations_test

import (
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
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

// readMigrations returns the content of each file that matches pattern, in version order.
func readMigrations(t *testing.T, pattern string) (contents []string) {
	t.Helper()
	names, err := fs.Glob(migrations.Files, pattern)
	require.NoError(t, err)
	for _, name := range names {
		content, err := fs.ReadFile(migrations.Files, name)
		require.NoError(t, err)
		contents = append(contents, string(content))
	}
	return contents
}

// openFirstRelease returns an empty database that has had only the migrations of the first release.
func openFirstRelease(t *testing.T) *servertest.Server {
	t.Helper()
	server := servertest.Attach(t, "", databasetest.OpenScratch(t))
	server.Exec(`DROP SCHEMA public CASCADE; CREATE SCHEMA public; CREATE TABLE schema_migrations (version bigint PRIMARY KEY, dirty boolean NOT NULL)`)
	server.Exec(strings.Join(readMigrations(t, "*.up.sql")[:firstReleaseVersion], "\n"))
	server.Exec(`INSERT INTO schema_migrations VALUES ($1, false)`, firstReleaseVersion)
	return server
}

func listIndexDefinitions(t *testing.T, pool *pgxpool.Pool) []string {
	t.Helper()
	definitions, err := database.QueryRows(t.Context(), pool, pgx.RowTo[string], `SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1`)
	require.NoError(t, err)
	return definitions
}

func TestDownMigrationsRestoreTheIndexesOfTheFirstRelease(t *testing.T) {
	server := servertest.Attach(t, "", databasetest.OpenScratch(t))

	for _, sql := range slices.Backward(readMigrations(t, "*.down.sql")[firstReleaseVersion:]) {
		server.Exec(sql)
	}

	require.Equal(t, listIndexDefinitions(t, openFirstRelease(t).Pool), listIndexDefinitions(t, server.Pool))
}

func TestListingsOfTheFirstReleaseAreOnTheMapAfterAnUpgrade(t *testing.T) {
	released := openFirstRelease(t)
	released.InsertListings([]geo.Point{{Lat: -34.91, Lng: -56.15}, {Lat: -34.91, Lng: -56.15}, {Lat: -34.96, Lng: -54.94}})

	require.NoError(t, database.Migrate(released.Pool))

	response := servertest.StartOnPool(t, released.Pool).Visitor.Get("/listings/map?bounds=-36,-59,-30,-53")
	require.Equal(t, 3, servertest.Decode[api.MapMarkers](response, http.StatusOK).Total)
}

// Package databasetest gives each test an empty, migrated database on the server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rambla/internal/database"
)

// deleteAllRowsSQL empties every table in one statement, so that foreign keys impose no order.
// On small tables it is far quicker than TRUNCATE or a new database.
const deleteAllRowsSQL = `DO $$ BEGIN EXECUTE (
	SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ') || ' SELECT 1'
	FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'); END $$`

var (
	mutex              sync.Mutex
	createdNames       []string
	idleNames          []string
	templateNamesByKey = map[string]string{}
)

// Main runs a package's tests and then drops their databases. Call it from TestMain.
func Main(m *testing.M) {
	m.Run()
	for _, name := range createdNames {
		if err := executeStatement("postgres", "DROP DATABASE "+name+" WITH (FORCE)"); err != nil {
			log.Printf("drop database %s: %v", name, err)
		}
	}
}

// Open returns a pool on an empty, migrated database that no other running test uses.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	name, err := acquireDatabase()
	require.NoError(t, err, "DATABASE_URL must name a running PostgreSQL server and a role with CREATEDB")
	t.Cleanup(func() { require.NoError(t, releaseDatabase(name)) })
	return connectAndMigrate(t, name)
}

// OpenScratch is Open for a test that loads many rows or alters the schema: the database is new,
// and is dropped instead of reused.
func OpenScratch(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return openScratch(t, "")
}

// OpenClone is OpenScratch on a copy of the database that seed fills. seed runs once per key.
// Parallel tests must not call OpenClone.
func OpenClone(t testing.TB, key string, seed func(pool *pgxpool.Pool)) *pgxpool.Pool {
	t.Helper()
	if templateNamesByKey[key] == "" {
		name, err := createDatabase("")
		require.NoError(t, err)
		createdNames = append(createdNames, name)
		pool := connectAndMigrate(t, name)
		seed(pool)
		pool.Close() // A template cannot have connections.
		templateNamesByKey[key] = name
	}
	return openScratch(t, "STRATEGY FILE_COPY TEMPLATE "+templateNamesByKey[key])
}

func openScratch(t testing.TB, createOptions string) *pgxpool.Pool {
	t.Helper()
	name, err := createDatabase(createOptions)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, executeStatement("postgres", "DROP DATABASE "+name)) })
	return connectAndMigrate(t, name)
}

func connectAndMigrate(t testing.TB, name string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Connect(context.Background(), buildURL(name))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	require.NoError(t, database.Migrate(pool))
	return pool
}

func acquireDatabase() (string, error) {
	mutex.Lock()
	defer mutex.Unlock()
	if len(idleNames) > 0 {
		name := idleNames[0]
		idleNames = idleNames[1:]
		return name, nil
	}
	name, err := createDatabase("")
	if err == nil {
		createdNames = append(createdNames, name)
	}
	return name, err
}

func releaseDatabase(name string) error {
	// The second run deletes the rows that the first run's delete triggers insert.
	if err := executeStatement(name, deleteAllRowsSQL+";"+deleteAllRowsSQL); err != nil {
		return fmt.Errorf("empty database %s: %w", name, err)
	}
	mutex.Lock()
	defer mutex.Unlock()
	idleNames = append(idleNames, name)
	return nil
}

func createDatabase(createOptions string) (string, error) {
	name := "rambla_test_" + strings.ToLower(rand.Text())
	return name, executeStatement("postgres", "CREATE DATABASE "+name+" "+createOptions)
}

func executeStatement(databaseName, sql string) error {
	ctx := context.Background()
	poolConfig, err := pgxpool.ParseConfig(buildURL(databaseName))
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, sql)
	return err
}

func buildURL(databaseName string) string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost/rambla_dev"))
	if err != nil {
		log.Fatalf("parse DATABASE_URL: %v", err)
	}
	serverURL.Path = "/" + databaseName
	return serverURL.String()
}

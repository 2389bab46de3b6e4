// Package database connects to PostgreSQL, migrates its schema and runs transactions.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// defaultMaxConnections exceeds pgx's default of one per CPU so that many commits can share one disk flush.
const defaultMaxConnections = 16

// typicalRowCount is what a query for a page of the default size returns.
const typicalRowCount = 21

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// Connect opens a connection pool and checks that the database answers.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConnections
	}
	// Compiling a query, or starting worker processes for it, takes longer than running any of the server's.
	poolConfig.ConnConfig.RuntimeParams["jit"] = "off"
	poolConfig.ConnConfig.RuntimeParams["max_parallel_workers_per_gather"] = "0"
	poolConfig.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "text", OID: pgtype.TextOID, Codec: textCodec{}})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// QueryRows runs a query and scans every row. The result is never nil on success.
func QueryRows[T any](ctx context.Context, db Querier, scanRow pgx.RowToFunc[T], sql string, arguments ...any) ([]T, error) {
	var items []T
	readRows := func(rows pgx.Rows) (err error) {
		items, err = pgx.AppendRows(make([]T, 0, typicalRowCount), rows, scanRow)
		return err
	}
	if pipeline, ok := db.(*ReadPipeline); ok {
		switch isDone, err := pipeline.tryRead(ctx, read{sql, arguments, readRows}); {
		case err != nil:
			return nil, err
		case isDone:
			return items, nil
		}
	}
	rows, _ := db.Query(ctx, sql, arguments...)
	err := readRows(rows)
	return items, err
}

// HasErrorCode reports whether err is a PostgreSQL error with the given SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == code
}

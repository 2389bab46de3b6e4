package servertest

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout ends a failing test. No passing test waits for it.
	waitTimeout      = 2 * time.Minute
	waitPollInterval = 5 * time.Millisecond
)

// WaitUntil polls isReady on the test's goroutine, so that isReady may use require.
func WaitUntil(t testing.TB, description string, isReady func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isReady(); time.Sleep(waitPollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// BeginTransaction runs a statement and holds its locks until the caller commits or the test ends.
func BeginTransaction(t testing.TB, pool *pgxpool.Pool, sql string, arguments ...any) pgx.Tx {
	t.Helper()
	tx, err := pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = tx.Rollback(context.Background()) })
	_, err = tx.Exec(t.Context(), sql, arguments...)
	require.NoError(t, err)
	return tx
}

// CountLockWaiters returns the number of sessions on pool's database that wait for a lock.
func CountLockWaiters(t testing.TB, pool *pgxpool.Pool) (waiterCount int) {
	const query = `SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
	require.NoError(t, pool.QueryRow(t.Context(), query).Scan(&waiterCount))
	return waiterCount
}

package database_test

import (
	"errors"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/database"
	"rambla/internal/database/databasetest"
)

const (
	insertUserSQL = `INSERT INTO users (email) VALUES ($1)`
	countUsersSQL = `SELECT count(*) FROM users`
)

func buildInsertBatch(email string) *pgx.Batch {
	var batch pgx.Batch
	batch.Queue(insertUserSQL, email)
	return &batch
}

func TestDeferredBatchesRunOnEitherSideOfTheCommit(t *testing.T) {
	pool := databasetest.Open(t)

	require.NoError(t, database.RunTransaction(t.Context(), pool, func(tx pgx.Tx) error {
		return errors.Join(
			database.SendAfterCommit(t.Context(), tx, buildInsertBatch("after")),
			database.SendBeforeCommit(t.Context(), tx, buildInsertBatch("before")),
			tx.SendBatch(t.Context(), buildInsertBatch("body")).Close())
	}))

	emailsByTransaction := queryValue[[]string](t, pool, `
		SELECT ARRAY(SELECT string_agg(email, ',' ORDER BY email) FROM users GROUP BY xmin::text::bigint ORDER BY xmin::text::bigint)`)
	require.Equal(t, []string{"before,body", "after"}, emailsByTransaction)
}

func TestFailedBodyDiscardsDeferredBatches(t *testing.T) {
	pool, expected := databasetest.Open(t), errors.New("body failed")

	err := database.RunTransaction(t.Context(), pool, func(tx pgx.Tx) error {
		return errors.Join(expected,
			database.SendBeforeCommit(t.Context(), tx, buildInsertBatch("before")),
			database.SendAfterCommit(t.Context(), tx, buildInsertBatch("after")))
	})

	require.ErrorIs(t, err, expected)
	require.Zero(t, queryValue[int](t, pool, countUsersSQL))
}

func TestFailedDeferredBatchRollsEverythingBack(t *testing.T) {
	pool := databasetest.Open(t)

	err := database.RunTransaction(t.Context(), pool, func(tx pgx.Tx) error {
		return errors.Join(
			tx.SendBatch(t.Context(), buildInsertBatch("duplicate")).Close(),
			database.SendBeforeCommit(t.Context(), tx, buildInsertBatch("duplicate")),
			database.SendAfterCommit(t.Context(), tx, buildInsertBatch("after")))
	})

	require.True(t, database.HasErrorCode(err, pgerrcode.UniqueViolation), err)
	require.Zero(t, queryValue[int](t, pool, countUsersSQL))
}

func TestIgnoredStatementErrorFailsTheTransaction(t *testing.T) {
	err := database.RunTransaction(t.Context(), databasetest.Open(t), func(tx pgx.Tx) error {
		_, _ = tx.Exec(t.Context(), `SELECT 1 / 0`)
		return nil
	})

	require.ErrorIs(t, err, pgx.ErrTxCommitRollback)
}

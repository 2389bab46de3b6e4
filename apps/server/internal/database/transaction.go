package database

import (
	"context"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const maxTransactionAttempts = 4

// Values of pgconn.PgConn.TxStatus.
const (
	idleStatus   = 'I'
	failedStatus = 'E'
)

// transaction is the pgx.Tx that RunTransaction passes to its body.
type transaction struct {
	pgx.Tx
	beforeCommit, afterCommit pgx.Batch
}

// RunTransaction commits if body returns nil and rolls back otherwise. It calls body again after a
// deadlock, or when a row that body read and refers to was deleted meanwhile, so body must have no
// other side effects.
func RunTransaction(ctx context.Context, pool *pgxpool.Pool, body func(tx pgx.Tx) error) error {
	for attempt := 1; ; attempt++ {
		err := pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) error { return runAttempt(ctx, connection.Conn(), body) })
		isRetryable := HasErrorCode(err, pgerrcode.DeadlockDetected) || HasErrorCode(err, pgerrcode.ForeignKeyViolation)
		if attempt == maxTransactionAttempts || !isRetryable {
			return err
		}
	}
}

// QueryTransaction is RunTransaction for a body that returns a value.
func QueryTransaction[T any](ctx context.Context, pool *pgxpool.Pool, body func(tx pgx.Tx) (T, error)) (T, error) {
	var result T
	err := RunTransaction(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = body(tx)
		return err
	})
	return result, err
}

// SendBeforeCommit defers batch to the round trip of the COMMIT, so no later statement of the
// transaction sees its effects. Outside RunTransaction it sends batch at once.
func SendBeforeCommit(ctx context.Context, db Querier, batch *pgx.Batch) error {
	if tx, ok := db.(*transaction); ok {
		appendBatch(&tx.beforeCommit, batch)
		return nil
	}
	return db.SendBatch(ctx, batch).Close()
}

// SendAfterCommit runs batch once the transaction has committed. It shares the round trip of the
// COMMIT, so PostgreSQL runs it even if this process dies. Outside RunTransaction it sends batch at once.
func SendAfterCommit(ctx context.Context, db Querier, batch *pgx.Batch) error {
	if tx, ok := db.(*transaction); ok {
		appendBatch(&tx.afterCommit, batch)
		return nil
	}
	return db.SendBatch(ctx, batch).Close()
}

func appendBatch(target, source *pgx.Batch) {
	target.QueuedQueries = append(target.QueuedQueries, source.QueuedQueries...)
}

func runAttempt(ctx context.Context, connection *pgx.Conn, body func(tx pgx.Tx) error) (err error) {
	tx := &transaction{}
	if tx.Tx, err = connection.Begin(ctx); err != nil {
		return err
	}
	defer func() {
		if connection.PgConn().TxStatus() != idleStatus {
			_ = tx.Rollback(ctx) // pgx closes the connection if this fails.
		}
	}()
	if err := body(tx); err != nil {
		return err
	}
	if connection.PgConn().TxStatus() == failedStatus {
		return pgx.ErrTxCommitRollback
	}
	batch := &tx.beforeCommit
	batch.Queue("COMMIT")
	appendBatch(batch, &tx.afterCommit)
	return connection.SendBatch(ctx, batch).Close()
}

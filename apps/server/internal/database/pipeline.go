package database

import (
	"context"
	"runtime"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/batch"
)

// ReadPipeline is a Querier for short reads, each planned once. On a busy server, concurrent calls
// of QueryRows share one round trip. Each is still a statement of its own, with its own snapshot.
type ReadPipeline struct {
	plannerQuerier
	// Pool is for the queries that may be slow, which would delay the rest of a round trip.
	Pool    *pgxpool.Pool
	batches batch.Collector[read, bool]
}

type read struct {
	sql       string
	arguments []any
	readRows  func(pgx.Rows) error
}

// NewReadPipeline returns a ReadPipeline whose queries run under GenericPlan and otherSettings.
func NewReadPipeline(pool *pgxpool.Pool, otherSettings ...string) *ReadPipeline {
	return &ReadPipeline{
		plannerQuerier: newPlannerQuerier(pool, append(otherSettings, GenericPlan)),
		Pool:           pool,
		batches:        batch.Collector[read, bool]{Concurrency: runtime.GOMAXPROCS(0)},
	}
}

// tryRead reports whether current succeeded in a shared round trip. A failed statement aborts
// those after it, so the caller runs current again alone to get its own result or error.
func (p *ReadPipeline) tryRead(ctx context.Context, current read) (bool, error) {
	return p.batches.Submit(ctx, current, p.sendReads)
}

func (p *ReadPipeline) sendReads(ctx context.Context, reads []read) ([]bool, error) {
	successes := make([]bool, len(reads))
	var statements pgx.Batch
	statements.Queue(p.settingsSQL)
	for index, current := range reads {
		statements.Queue(current.sql, current.arguments...).Query(func(rows pgx.Rows) error {
			err := current.readRows(rows)
			successes[index] = err == nil
			return err
		})
	}
	if err := p.SendBatch(ctx, &statements).Close(); IsUnavailable(err) {
		return nil, err
	}
	return successes, nil
}

// Package jobs runs scheduled jobs, each once per scheduled time across all instances.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"
)

// Job is a periodic task. A run that fails or is interrupted is not repeated before the next
// scheduled time, so Run must process everything that is due.
type Job struct {
	Name string
	// Schedule is a five-field cron expression in UTC.
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs the jobs on their schedules until ctx is cancelled.
func RunScheduler(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger, scheduledJobs []Job) error {
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for _, job := range scheduledJobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := RunOnce(ctx, pool, job, time.Now().Truncate(time.Minute)); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// RunOnce runs job unless another instance has claimed scheduledAt. The claim is a row, because a
// lock would be released too early to stop an instance whose clock is behind.
func RunOnce(ctx context.Context, pool *pgxpool.Pool, job Job, scheduledAt time.Time) error {
	result, err := pool.Exec(ctx, `
		INSERT INTO job_runs (name, scheduled_at) VALUES ($1, $2)
		ON CONFLICT (name) DO UPDATE SET scheduled_at = $2 WHERE job_runs.scheduled_at < $2`, job.Name, scheduledAt)
	if err != nil {
		return fmt.Errorf("claim job %s: %w", job.Name, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	return job.Run(ctx)
}

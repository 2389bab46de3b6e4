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

// RunScheduler runs the jobs on their schedules until ctx is cancelled. It starts with each job
// that was due while no instance was running.
func RunScheduler(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger, scheduledJobs []Job) error {
	schedules := make([]cron.Schedule, len(scheduledJobs))
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for index, job := range scheduledJobs {
		schedule, err := cron.ParseStandard(job.Schedule)
		if err != nil {
			return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
		}
		schedules[index] = schedule
		scheduler.Schedule(schedule, cron.FuncJob(func() {
			logFailure(ctx, logger, job, RunOnce(ctx, pool, logger, job, time.Now().Truncate(time.Minute)))
		}))
	}
	scheduler.Start()
	for index, job := range scheduledJobs {
		missedTime, err := findMissedTime(ctx, pool, job.Name, schedules[index])
		logFailure(ctx, logger, job, err)
		if !missedTime.IsZero() {
			logFailure(ctx, logger, job, RunOnce(ctx, pool, logger, job, missedTime))
		}
	}
	logger.DebugContext(ctx, "scheduler started")
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// findMissedTime returns the latest scheduled time after a job's last run. It returns the zero
// time if there is none or the job has never run.
func findMissedTime(ctx context.Context, pool *pgxpool.Pool, name string, schedule cron.Schedule) (time.Time, error) {
	var lastTime, missedTime time.Time
	now := time.Now()
	err := pool.QueryRow(ctx, `SELECT coalesce(max(scheduled_at), $2) FROM job_runs WHERE name = $1`, name, now).Scan(&lastTime)
	if err != nil {
		return missedTime, fmt.Errorf("load last run: %w", err)
	}
	for next := schedule.Next(lastTime.UTC()); !next.IsZero() && next.Before(now); next = schedule.Next(next) {
		missedTime = next
	}
	return missedTime, nil
}

// logFailure logs err unless it is nil or the scheduler is shutting down.
func logFailure(ctx context.Context, logger *slog.Logger, job Job, err error) {
	if err != nil && ctx.Err() == nil {
		logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	}
}

// RunOnce runs job unless another instance has claimed scheduledAt. The claim is a row, because a
// lock would be released too early to stop an instance whose clock is behind.
func RunOnce(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger, job Job, scheduledAt time.Time) error {
	result, err := pool.Exec(ctx, `
		INSERT INTO job_runs (name, scheduled_at) VALUES ($1, $2)
		ON CONFLICT (name) DO UPDATE SET scheduled_at = $2 WHERE job_runs.scheduled_at < $2`, job.Name, scheduledAt)
	if err != nil {
		return fmt.Errorf("claim job %s: %w", job.Name, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	logger.DebugContext(ctx, "job started", "job", job.Name, "scheduled_at", scheduledAt.UTC())
	return job.Run(ctx)
}

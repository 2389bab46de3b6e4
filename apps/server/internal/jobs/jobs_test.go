package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"rambla/internal/database/databasetest"
	"rambla/internal/jobs"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

var scheduledAt = time.Date(2027, time.January, 9, 6, 0, 0, 0, time.UTC)

func createCountingJob(name string) (jobs.Job, *atomic.Int32) {
	var runCount atomic.Int32
	return jobs.Job{Name: name, Schedule: "0 6 * * *", Run: func(context.Context) error {
		runCount.Add(1)
		return nil
	}}, &runCount
}

func TestConcurrentInstancesRunAJobOnce(t *testing.T) {
	pool := databasetest.Open(t)
	job, runCount := createCountingJob("job")
	var group errgroup.Group
	for range 8 {
		group.Go(func() error { return jobs.RunOnce(t.Context(), pool, slog.Default(), job, scheduledAt) })
	}
	require.NoError(t, group.Wait())
	require.EqualValues(t, 1, runCount.Load())
}

func TestJobRunsAgainOnlyAtALaterScheduledTime(t *testing.T) {
	pool := databasetest.Open(t)
	for offset, expectedRunCount := range map[time.Duration]int32{-time.Minute: 1, 0: 1, time.Minute: 2} {
		job, runCount := createCountingJob(offset.String())
		require.NoError(t, jobs.RunOnce(t.Context(), pool, slog.Default(), job, scheduledAt))
		require.NoError(t, jobs.RunOnce(t.Context(), pool, slog.Default(), job, scheduledAt.Add(offset)))
		require.Equal(t, expectedRunCount, runCount.Load(), offset)
	}
}

func TestRunOnceReturnsTheJobsError(t *testing.T) {
	expectedErr := errors.New("expected job failure")
	job := jobs.Job{Name: "job", Run: func(context.Context) error { return expectedErr }}
	require.ErrorIs(t, jobs.RunOnce(t.Context(), databasetest.Open(t), slog.Default(), job, scheduledAt), expectedErr)
}

func TestSchedulerRefusesAnInvalidSchedule(t *testing.T) {
	err := jobs.RunScheduler(t.Context(), nil, slog.Default(), []jobs.Job{{Name: "cleanup", Schedule: "daily"}})
	require.ErrorContains(t, err, `schedule job cleanup at "daily"`)
}

func TestSchedulerReturnsWhenItsContextIsCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	job, _ := createCountingJob("job")
	require.NoError(t, jobs.RunScheduler(ctx, databasetest.Open(t), slog.Default(), []jobs.Job{job}))
}

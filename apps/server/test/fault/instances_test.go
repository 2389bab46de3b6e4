package fault_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestAnswerPostedToOneInstanceReachesASubscriberOnAnother(t *testing.T) {
	deployment := createDeployment(t)
	first, second := deployment.startProcess(), deployment.startProcess()
	member := first.CreateMember("Ana")
	thread := createThread(member)
	socket := second.Visitor.OpenSocket().Subscribe(thread.id)

	answerID := thread.createAnswer(member)

	require.Equal(t, answerID, readAnswer(socket).ID)
}

func TestEachDueJobRunsOnOneOfTwoInstances(t *testing.T) {
	jobNames := []string{
		"archive_ended_events", "close_inactive_questions", "delete_expired_mail", "delete_expired_notifications",
		"delete_expired_sessions", "delete_orphan_photos", "enqueue_digests",
	}
	deployment := createDeployment(t)
	_, err := deployment.pool.Exec(t.Context(), `INSERT INTO job_runs SELECT unnest($1::text[]), now() - interval '2 days'`, jobNames)
	require.NoError(t, err)
	// The lock holds both instances at their first claim, so that they compete for the jobs.
	barrier := servertest.BeginTransaction(t, deployment.pool, `SELECT FROM job_runs FOR UPDATE`)
	first, second := deployment.startProcess(), deployment.startProcess()
	servertest.WaitUntil(t, "both instances claim a job", func() bool { return servertest.CountLockWaiters(t, deployment.pool) >= 2 })

	require.NoError(t, barrier.Commit(t.Context()))
	first.waitForRecord("scheduler started")
	second.waitForRecord("scheduler started")

	var startedNames []string
	runs := slices.Concat(first.findRecords("job started"), second.findRecords("job started"))
	for index, run := range runs {
		require.NotContains(t, runs[:index], run)
		startedNames = append(startedNames, run.Job)
	}
	require.Subset(t, startedNames, jobNames)
	require.Empty(t, slices.Concat(first.findRecords("job failed"), second.findRecords("job failed")))
}

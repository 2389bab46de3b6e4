package database_test

import (
	"sync"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/database"
	"rambla/internal/database/databasetest"
)

const concurrentReadCount = 300

// readConcurrently runs sql once for each index, which is its $1.
func readConcurrently[T any](t *testing.T, sql string) (results [concurrentReadCount][]T, errs [concurrentReadCount]error) {
	pipeline := database.NewReadPipeline(databasetest.Open(t))
	var group sync.WaitGroup
	for index := range concurrentReadCount {
		group.Go(func() {
			results[index], errs[index] = database.QueryRows(t.Context(), pipeline, pgx.RowTo[T], sql, index)
		})
	}
	group.Wait()
	return results, errs
}

func TestConcurrentReadsShareRoundTrips(t *testing.T) {
	results, _ := readConcurrently[string](t, `SELECT pg_current_xact_id()::text FROM pg_sleep(0.001) WHERE $1 >= 0`)

	transactionIDs := map[string]bool{}
	for _, rows := range results {
		transactionIDs[rows[0]] = true
	}
	require.Less(t, len(transactionIDs), concurrentReadCount)
}

func TestFailedReadDoesNotAffectTheOthersInItsRoundTrip(t *testing.T) {
	results, errs := readConcurrently[int](t, `SELECT $1::integer / least($1 % 10, 1)`)

	for index := range concurrentReadCount {
		if index%10 == 0 {
			require.True(t, database.HasErrorCode(errs[index], pgerrcode.DivisionByZero), errs[index])
		} else {
			require.Equal(t, []int{index}, results[index], errs[index])
		}
	}
}

package batch_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"rambla/internal/batch"
)

type collector = batch.Collector[int, int]

func returnRequests(_ context.Context, requests []int) ([]int, error) {
	return requests, nil
}

// startBlockedBatch returns a collector with a batch that runs until release is closed.
func startBlockedBatch(t *testing.T) (blocked *collector, release chan struct{}) {
	blocked, release = &collector{}, make(chan struct{})
	go func() {
		_, _ = blocked.Submit(t.Context(), 0, func(ctx context.Context, requests []int) ([]int, error) {
			<-release
			return returnRequests(ctx, requests)
		})
	}()
	synctest.Wait()
	return blocked, release
}

// submitConcurrently submits the requests 1, 2 and so on, one per context, while an earlier batch runs.
func submitConcurrently(t *testing.T, runBatch batch.RunFunc[int, int], contexts ...context.Context) (results []int, errs []error) {
	blocked, release := startBlockedBatch(t)
	results, errs = make([]int, len(contexts)), make([]error, len(contexts))
	var group sync.WaitGroup
	for index, ctx := range contexts {
		group.Go(func() { results[index], errs[index] = blocked.Submit(ctx, index+1, runBatch) })
		synctest.Wait()
	}
	close(release)
	group.Wait()
	return results, errs
}

func TestRequestsThatArriveDuringABatchFormTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var batches [][]int

		submitConcurrently(t, func(ctx context.Context, requests []int) ([]int, error) {
			batches = append(batches, requests)
			return returnRequests(ctx, requests)
		}, t.Context(), t.Context(), t.Context())

		require.Equal(t, [][]int{{1, 2, 3}}, batches)
	})
}

func TestEachRequestGetsItsOwnResult(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		results, _ := submitConcurrently(t, returnRequests, t.Context(), t.Context(), t.Context())

		require.Equal(t, []int{1, 2, 3}, results)
	})
}

func TestEveryRequestGetsTheErrorOfItsBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		expected := errors.New("batch failed")

		_, errs := submitConcurrently(t, func(context.Context, []int) ([]int, error) { return nil, expected }, t.Context(), t.Context())

		require.Equal(t, []error{expected, expected}, errs)
	})
}

func TestCancelledFirstRequestDoesNotCancelItsBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		firstCtx, cancelFirst := context.WithCancel(t.Context())

		_, errs := submitConcurrently(t, func(ctx context.Context, requests []int) ([]int, error) {
			cancelFirst()
			return requests, ctx.Err()
		}, firstCtx, t.Context())

		require.NoError(t, errs[1])
	})
}

func TestStalledBatchDoesNotBlockTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		blocked, release := startBlockedBatch(t)
		defer close(release)

		result, err := blocked.Submit(t.Context(), 7, returnRequests)

		require.NoError(t, err)
		require.Equal(t, 7, result)
	})
}

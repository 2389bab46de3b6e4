package pagination_test

import (
	"math/rand"
	"testing"
	"testing/quick"

	"github.com/stretchr/testify/require"

	"rambla/internal/pagination"
)

type priceKey struct{ Price float64 }

func buildCursor(price float64) string {
	_, cursor := pagination.Trim(pagination.Page[priceKey]{Limit: 1}, []float64{price, 0}, func(price float64) priceKey { return priceKey{price} })
	return *cursor
}

func TestCursorRoundTripsAnyKey(t *testing.T) {
	roundTrips := func(price float64) bool {
		page, err := pagination.Parse[priceKey](new(buildCursor(price)), nil)
		return err == nil && page.After.Price == price
	}
	require.NoError(t, quick.Check(roundTrips, &quick.Config{Rand: rand.New(rand.NewSource(1))}))
}

func TestParseRefusesCursorOfAnotherSortOrder(t *testing.T) {
	_, err := pagination.Parse[pagination.TimeKey](new(buildCursor(900)), nil)
	require.ErrorContains(t, err, "cursor")
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	_, cursor := pagination.Trim(pagination.Page[int]{Limit: 2}, []int{1, 2}, func(item int) int { return item })
	require.Nil(t, cursor)
}

package geo_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/database"
	"rambla/internal/geo"
	"rambla/internal/pagination"
)

const selectKeysSQL = "SELECT lat, lng, id FROM records"

func loadAllPages(t *testing.T, db database.Querier, limit int) []geo.DistanceKey {
	t.Helper()
	var keys []geo.DistanceKey
	var cursor *string
	for {
		page, err := pagination.Parse[geo.DistanceKey](cursor, &limit)
		require.NoError(t, err)
		var filter database.Filter
		sql, err := geo.Area{Origin: &montevideo}.BuildNearestQuery(&filter, "records", selectKeysSQL, page)
		require.NoError(t, err)
		rows, err := database.QueryRows(t.Context(), db, pgx.RowToStructByPos[geo.DistanceKey], sql, filter.Arguments...)
		require.NoError(t, err)
		items, nextCursor := pagination.Trim(page, rows, func(key geo.DistanceKey) geo.DistanceKey { return key })
		keys = append(keys, items...)
		if cursor = database.ToPointer(nextCursor); cursor == nil {
			return keys
		}
	}
}

func TestNearestPagesAreInDistanceOrder(t *testing.T) {
	var distances []float64
	for _, key := range loadAllPages(t, createRecords(t, generatePoints(100)...), 7) {
		distances = append(distances, montevideo.MeasureDistanceKm(geo.Point{Lat: key.Lat, Lng: key.Lng}))
	}
	require.Len(t, distances, 100)
	require.IsNonDecreasing(t, distances)
}

func TestNearestPagesHoldEachTiedRowOnce(t *testing.T) {
	points := slices.Repeat([]geo.Point{montevideo, offsetPoint(1, 1), offsetPoint(2, 0)}, 15)
	keys := loadAllPages(t, createRecords(t, points...), 4)
	ids := map[uuid.UUID]bool{}
	for _, key := range keys {
		ids[key.ID] = true
	}
	require.Len(t, keys, len(points))
	require.Len(t, ids, len(points))
}

func TestNearestQueryScansTheIndexInOrder(t *testing.T) {
	var filter database.Filter
	sql, err := geo.Area{Origin: &montevideo}.BuildNearestQuery(&filter, "records", selectKeysSQL, pagination.Page[geo.DistanceKey]{Limit: 20})
	require.NoError(t, err)
	require.Contains(t, explainQuery(t, createRecords(t, montevideo), sql, filter.Arguments...), "Order By")
}

func TestNearestQueryRequiresAnOrigin(t *testing.T) {
	_, err := geo.Area{}.BuildNearestQuery(&database.Filter{}, "records", selectKeysSQL, pagination.Page[geo.DistanceKey]{Limit: 20})
	requireFieldError(t, err, "lat", "required")
}

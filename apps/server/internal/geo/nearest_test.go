package geo_test

import (
	"encoding/base64"
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/database"
	"rambla/internal/geo"
)

var nearestQuery = geo.NearestQuery[geo.DistanceKey]{
	Table: "records", SelectSQL: "SELECT lat, lng, id FROM records", IndexCondition: "true",
	ScanRow: pgx.RowToStructByPos[geo.DistanceKey], GetKey: func(key geo.DistanceKey) geo.DistanceKey { return key },
}

func loadPage(t *testing.T, db database.Querier, origin geo.Point, cursor *string, limit int) ([]geo.DistanceKey, *string) {
	t.Helper()
	keys, nextCursor, err := nearestQuery.ListPage(t.Context(), db, geo.Area{Origin: &origin}, database.Filter{}, cursor, &limit)
	require.NoError(t, err)
	return keys, nextCursor
}

func loadAllPages(t *testing.T, db database.Querier, origin geo.Point, limit int) []geo.DistanceKey {
	t.Helper()
	keys, cursor := loadPage(t, db, origin, nil, limit)
	for cursor != nil {
		var pageKeys []geo.DistanceKey
		pageKeys, cursor = loadPage(t, db, origin, cursor, limit)
		keys = append(keys, pageKeys...)
	}
	return keys
}

func sortAllRecords(t *testing.T, db database.Querier, origin geo.Point) []geo.DistanceKey {
	t.Helper()
	keys, err := database.QueryRows(t.Context(), db, nearestQuery.ScanRow,
		nearestQuery.SelectSQL+" ORDER BY to_position($1, $2) <-> to_position(lat, lng), id", origin.Lat, origin.Lng)
	require.NoError(t, err)
	return keys
}

// buildCursor returns the cursor that follows key. offsetField is empty or a JSON member with its leading comma.
func buildCursor(key geo.DistanceKey, offsetField string) *string {
	return new(base64.RawURLEncoding.EncodeToString(fmt.Appendf(nil, `{"lat":%v,"lng":%v,"i":%q%s}`, key.Lat, key.Lng, key.ID, offsetField)))
}

// countReadRows returns the number of rows of records that runQuery reads. The table is never
// vacuumed, so an index-only scan also fetches each of its rows.
func countReadRows(t *testing.T, db database.Querier, runQuery func()) int {
	t.Helper()
	const sql = `SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_all_tables WHERE relid = 'records'::regclass`
	var countBefore, countAfter int
	require.NoError(t, db.QueryRow(t.Context(), sql).Scan(&countBefore))
	runQuery()
	require.NoError(t, db.QueryRow(t.Context(), sql).Scan(&countAfter))
	return countAfter - countBefore
}

func TestNearestPagesAreInDistanceOrder(t *testing.T) {
	var distances []float64
	for _, key := range loadAllPages(t, createRecords(t, generatePoints(100)...), montevideo, 7) {
		distances = append(distances, montevideo.MeasureDistanceKm(geo.Point{Lat: key.Lat, Lng: key.Lng}))
	}
	require.Len(t, distances, 100)
	require.IsNonDecreasing(t, distances)
}

func TestNearestPagesHoldEachTiedRowOnce(t *testing.T) {
	points := slices.Repeat([]geo.Point{montevideo, offsetPoint(1, 1), offsetPoint(2, 0)}, 15)
	keys := loadAllPages(t, createRecords(t, points...), montevideo, 4)
	ids := map[uuid.UUID]bool{}
	for _, key := range keys {
		ids[key.ID] = true
	}
	require.Len(t, keys, len(points))
	require.Len(t, ids, len(points))
}

func TestDeepNearestPagesEqualAFullSort(t *testing.T) {
	arctic, pole, dateLine := geo.Point{Lat: 80, Lng: 20}, geo.Point{Lat: 89.97}, geo.Point{Lat: -17, Lng: 179.98}
	var grid []geo.Point
	for index := range 31 * 31 {
		grid = append(grid, offsetPoint(float64(index/31-15), float64(index%31-15)))
	}
	for name, layout := range map[string]struct {
		origin geo.Point
		points []geo.Point
	}{
		"grid":           {montevideo, grid},
		"one city":       {montevideo, generatePoints(1000)},
		"two cities":     {montevideo, append(generatePoints(400), generatePointsAround(offsetPoint(0, 110), 600)...)},
		"distant origin": {geo.Point{Lat: -23.5, Lng: -46.6}, generatePoints(600)},
		"ties":           {montevideo, slices.Repeat(append(generatePoints(20), slices.Repeat([]geo.Point{montevideo}, 10)...), 35)},
		"equator":        {geo.Point{}, generatePointsAround(geo.Point{}, 600)},
		"high latitude":  {arctic, generatePointsAround(arctic, 600)},
		"pole":           {pole, generatePointsAround(pole, 600)},
		"180th meridian": {dateLine, generatePointsAround(dateLine, 600)},
	} {
		t.Run(name, func(t *testing.T) {
			db := createRecords(t, layout.points...)
			require.Equal(t, sortAllRecords(t, db, layout.origin), loadAllPages(t, db, layout.origin, 20))
		})
	}
}

func TestCursorOffsetDoesNotChangeThePage(t *testing.T) {
	db := createRecords(t, generatePoints(600)...)
	sorted := sortAllRecords(t, db, montevideo)
	for _, offsetField := range []string{"", `,"n":-5`, `,"n":300`, `,"n":2147483647`} {
		keys, _ := loadPage(t, db, montevideo, buildCursor(sorted[499], offsetField), 20)
		require.Equal(t, sorted[500:520], keys, offsetField)
	}
}

func TestFirstNearestPageReadsOnlyItsRows(t *testing.T) {
	db := createRecords(t, generatePoints(600)...)
	require.InDelta(t, 21, countReadRows(t, db, func() { loadPage(t, db, montevideo, nil, 20) }), 1)
}

func TestDeepNearestPageSkipsMostNearerRows(t *testing.T) {
	db := createRecords(t, generatePoints(3000)...)
	cursor := buildCursor(sortAllRecords(t, db, montevideo)[1499], `,"n":1500`)
	require.Less(t, countReadRows(t, db, func() { loadPage(t, db, montevideo, cursor, 20) }), 500)
}

func TestNearestQueryRequiresAnOrigin(t *testing.T) {
	_, _, err := nearestQuery.ListPage(t.Context(), nil, geo.Area{}, database.Filter{}, nil, nil)
	requireFieldError(t, err, "lat", "required")
}

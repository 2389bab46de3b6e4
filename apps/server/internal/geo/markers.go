package geo

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

const (
	maxCellsPerSide = 10
	// minCellDegrees, about 10 cm, gives bounds of zero size a cell size.
	minCellDegrees = 1e-6
	// totalsColumns describe a set of matches: its size, the sums and extent of its locations, and any one member.
	totalsColumns = "match_count, lat_sum, lng_sum, south, west, north, east, sample_id"
)

var worldBounds = Bounds{South: -90, West: -180, North: 90, East: 180}

// MarkerSource names a typed table of posts and its columns that label a pin. Each column is optional.
type MarkerSource struct {
	Table          string
	TitleColumn    string
	PriceColumn    string
	CurrencyColumn string
	// CellTable, if set, holds totals of Table's public rows, as listing_cells does, and is read instead of it.
	CellTable string
}

// LoadMarkers groups every row that matches filter into the cells of a grid over bounds, or over
// the matches if bounds is nil, and merges the cells whose markers would overlap. A group with one
// match is a pin and a group with more is a cluster.
//
// With a CellTable, filter may name only the columns of Table that the cells have. Otherwise it must
// hold the visibility and area conditions, and may refer to the posts table.
func LoadMarkers(ctx context.Context, db database.Querier, filter database.Filter, bounds *Bounds, source MarkerSource) (api.MapMarkers, error) {
	planMode := database.CustomPlan
	if source.CellTable != "" {
		planMode = database.GenericPlan
	}
	// PostgreSQL estimates any box at 0.1% of the table, so without NoSort it would sort the rows of a whole city.
	db = database.WithPlanner(db, database.NoSort, planMode)
	if bounds == nil {
		extent, err := queryExtent(ctx, db, filter.Clone(), source)
		if err != nil {
			return api.MapMarkers{}, fmt.Errorf("load extent of %s: %w", source.Table, err)
		}
		bounds = &extent
	}
	groups, err := queryGroups(ctx, db, filter, *bounds, source)
	if err != nil {
		return api.MapMarkers{}, fmt.Errorf("load markers of %s: %w", source.Table, err)
	}
	return buildMarkers(mergeOverlapping(groups, *bounds)), nil
}

func queryExtent(ctx context.Context, db database.Querier, filter database.Filter, source MarkerSource) (Bounds, error) {
	sql := "SELECT coalesce(min(south), 0), coalesce(min(west), 0), coalesce(max(north), 0), coalesce(max(east), 0) FROM " +
		source.buildTotalsSQL(&filter, worldBounds)
	rows, _ := db.Query(ctx, sql, filter.Arguments...)
	return pgx.CollectOneRow(rows, pgx.RowToStructByPos[Bounds])
}

func queryGroups(ctx context.Context, db database.Querier, filter database.Filter, bounds Bounds, source MarkerSource) ([]group, error) {
	sql := fmt.Sprintf(`
		SELECT groups.*, %s::text, %s::float8, %s::text FROM (
			SELECT sum(match_count) AS match_count, sum(lat_sum), sum(lng_sum), min(south), min(west), max(north), max(east),
				(array_agg(sample_id))[1] AS sample_id
			FROM %s GROUP BY floor(south / %[5]s), floor(west / %[5]s)) AS groups`,
		source.buildLabelSQL(source.TitleColumn), source.buildLabelSQL(source.PriceColumn), source.buildLabelSQL(source.CurrencyColumn),
		source.buildTotalsSQL(&filter, bounds), filter.Bind(chooseCellDegrees(bounds)))
	groups, err := database.QueryRows(ctx, db, scanGroup, sql, filter.Arguments...)
	slices.SortFunc(groups, func(a, b group) int {
		return cmp.Or(cmp.Compare(a.extent.South, b.extent.South), cmp.Compare(a.extent.West, b.extent.West))
	})
	return groups, err
}

// buildTotalsSQL returns a FROM item with totalsColumns. Each match in bounds is in one of its
// rows, and no row spans two cells of the grid over bounds.
func (s MarkerSource) buildTotalsSQL(filter *database.Filter, bounds Bounds) string {
	const alias = " AS totals (" + totalsColumns + ")"
	if s.CellTable != "" {
		return "(" + buildCellTotalsSQL(filter, s, bounds, chooseCellDegrees(bounds)) + ")" + alias
	}
	// PostgreSQL drops the join unless filter refers to posts.
	return "(SELECT 1, lat, lng, lat, lng, lat, lng, id FROM " + s.Table + " LEFT JOIN posts USING (id)" + filter.BuildWhere() + ")" + alias
}

// buildLabelSQL reads column for a group with one match.
func (s MarkerSource) buildLabelSQL(column string) string {
	if column == "" {
		return "NULL"
	}
	return "(SELECT " + column + " FROM " + s.Table + " WHERE id = sample_id AND match_count = 1)"
}

// chooseCellDegrees returns a power of two, so that the grid stays the same while a map is panned.
func chooseCellDegrees(bounds Bounds) float64 {
	return math.Exp2(math.Ceil(math.Log2(max(bounds.measureLongerSide()/maxCellsPerSide, minCellDegrees))))
}

func scanGroup(row pgx.CollectableRow) (group, error) {
	var g group
	var latSum, lngSum float64
	err := row.Scan(&g.count, &latSum, &lngSum, &g.extent.South, &g.extent.West, &g.extent.North, &g.extent.East,
		&g.pin.ID, &g.pin.Title, &g.pin.Price, &g.pin.Currency)
	g.pin.Lat, g.pin.Lng = latSum/float64(g.count), lngSum/float64(g.count)
	return g, err
}

func buildMarkers(groups []group) api.MapMarkers {
	markers := api.MapMarkers{Pins: []api.MapPin{}, Clusters: []api.MapCluster{}}
	for _, g := range groups {
		markers.Total += g.count
		if g.count == 1 {
			markers.Pins = append(markers.Pins, g.pin)
		} else {
			markers.Clusters = append(markers.Clusters, api.MapCluster{Lat: g.pin.Lat, Lng: g.pin.Lng, Count: g.count, Bounds: g.extent.String()})
		}
	}
	return markers
}

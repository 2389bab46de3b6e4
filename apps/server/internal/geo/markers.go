package geo

import (
	"context"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

const (
	maxCellsPerSide = 10
	// minCellDegrees, about 10 cm, gives bounds of zero size a cell size.
	minCellDegrees = 1e-6
	// wideMapDegrees, about 3 km, is the size from which a map holds a large share of a city's posts.
	wideMapDegrees = 0.03
	// locatedPostCondition matches the predicate of the posts_located index.
	locatedPostCondition = "posts.type IN ('listing', 'provider', 'event')"
	// MaxMarkerCount allows for the partial cells at both ends of each side.
	MaxMarkerCount = (maxCellsPerSide + 1) * (maxCellsPerSide + 1)
)

// MarkerSource names a typed table of posts and its columns that label a pin. Each column is optional.
type MarkerSource struct {
	Table          string
	TitleColumn    string
	PriceColumn    string
	CurrencyColumn string
}

// LoadMarkers groups every row that matches filter into the cells of a grid over bounds, or over
// the matches if bounds is nil, and merges the cells whose markers would overlap. A group with one
// match is a pin and a group with more is a cluster.
// filter must hold the visibility and area conditions, and may refer to the posts table.
func LoadMarkers(ctx context.Context, db database.Querier, filter *database.Filter, bounds *Bounds, source MarkerSource) (api.MapMarkers, error) {
	fromSQL := " FROM " + source.Table + " JOIN posts ON posts.id = " + source.Table + ".id AND " + locatedPostCondition + filter.BuildWhere()
	if bounds == nil {
		bounds = &Bounds{}
		err := db.QueryRow(ctx, "SELECT coalesce(min(lat), 0), coalesce(min(lng), 0), coalesce(max(lat), 0), coalesce(max(lng), 0)"+fromSQL,
			filter.Arguments...).Scan(&bounds.South, &bounds.West, &bounds.North, &bounds.East)
		if err != nil {
			return api.MapMarkers{}, fmt.Errorf("load extent of %s: %w", source.Table, err)
		}
	}

	// In a cell with one match, the minimum of a column is that match's value.
	sql := fmt.Sprintf(`
		SELECT count(*), avg(lat), avg(lng), min(lat), min(lng), max(lat), max(lng), (array_agg(posts.id))[1],
			min(%s::text COLLATE "C"), min(%s::numeric), min(%s::text COLLATE "C")
		%s GROUP BY floor(lat / %[5]s), floor(lng / %[5]s) ORDER BY min(lat), min(lng)`,
		source.qualifyColumn(source.TitleColumn), source.qualifyColumn(source.PriceColumn), source.qualifyColumn(source.CurrencyColumn),
		fromSQL, filter.Bind(chooseCellDegrees(*bounds)))
	groups, err := queryGroups(ctx, db, *bounds, sql, filter.Arguments)
	if err != nil {
		return api.MapMarkers{}, fmt.Errorf("load markers of %s: %w", source.Table, err)
	}
	return buildMarkers(mergeOverlapping(groups, *bounds)), nil
}

// queryGroups overrides the planner, which estimates any box at 0.1% of the table and would
// therefore sort the matches of a whole city and look up the posts row of each.
func queryGroups(ctx context.Context, db database.Querier, bounds Bounds, sql string, arguments []any) (groups []group, err error) {
	isWide := bounds.measureLongerSide() >= wideMapDegrees
	var batch pgx.Batch
	batch.Queue(`SELECT set_config('enable_sort', 'off', true), set_config('enable_nestloop', $1::boolean::text, true)`, !isWide)
	// A statement's cached plan keeps the settings that it was made under, so each size has its own text.
	batch.Queue(fmt.Sprintf("/* wide: %t */ %s", isWide, sql), arguments...).Query(func(rows pgx.Rows) (err error) {
		groups, err = pgx.CollectRows(rows, scanGroup)
		return err
	})
	err = db.SendBatch(ctx, &batch).Close()
	return groups, err
}

func (s MarkerSource) qualifyColumn(column string) string {
	if column == "" {
		return "NULL"
	}
	return s.Table + "." + column
}

// chooseCellDegrees returns a power of two, so that the grid stays the same while a map is panned.
func chooseCellDegrees(bounds Bounds) float64 {
	return math.Exp2(math.Ceil(math.Log2(max(bounds.measureLongerSide()/maxCellsPerSide, minCellDegrees))))
}

func scanGroup(row pgx.CollectableRow) (group, error) {
	var g group
	err := row.Scan(&g.count, &g.pin.Lat, &g.pin.Lng, &g.extent.South, &g.extent.West, &g.extent.North, &g.extent.East,
		&g.pin.ID, &g.pin.Title, &g.pin.Price, &g.pin.Currency)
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

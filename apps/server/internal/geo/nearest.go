package geo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/apierror"
	"rambla/internal/database"
	"rambla/internal/pagination"
)

// minRingOffset is the offset from which searching a ring is quicker than skipping the nearer rows.
const minRingOffset = 300

// ringPageCounts has the number of pages that each successive ring is sized to hold.
var ringPageCounts = []int{2, 16}

// DistanceKey is the sort key of a list ordered by distance. It holds the record's location
// instead of its distance, so a cursor does not reveal the viewer's. ID breaks ties.
type DistanceKey struct {
	Lat float64   `json:"lat"`
	Lng float64   `json:"lng"`
	ID  uuid.UUID `json:"i"`
}

func (k DistanceKey) getPoint() Point {
	return Point{Lat: k.Lat, Lng: k.Lng}
}

type distanceCursor struct {
	DistanceKey
	// Offset is the number of items on the earlier pages. It affects speed and never the result.
	Offset int32 `json:"n,omitzero"`
}

// NearestQuery is a list ordered by the distance from the origin of an Area.
type NearestQuery[Item any] struct {
	Table string
	// SelectSQL is a SELECT from Table without a WHERE clause. Its output includes one column each named id, lat and lng.
	SelectSQL string
	// IndexCondition is the predicate of Table's spatial indexes.
	IndexCondition string
	ScanRow        pgx.RowToFunc[Item]
	GetKey         func(Item) DistanceKey
}

// ListPage returns the page that the cursor and limit query parameters select, and the next cursor.
func (q NearestQuery[Item]) ListPage(ctx context.Context, db database.Querier, area Area, filter database.Filter, cursor *string, limit *int) ([]Item, *string, error) {
	page, err := pagination.Parse[distanceCursor](cursor, limit)
	if err != nil {
		return nil, nil, err
	}
	if area.Origin == nil {
		return nil, nil, apierror.NewInvalidField("lat", "required", "is required to sort by distance")
	}
	rows, err := q.queryRows(ctx, db, *area.Origin, filter, page)
	if err != nil {
		return nil, nil, fmt.Errorf("list %s by distance: %w", q.Table, err)
	}
	nextOffset := int32(page.Limit)
	if page.After != nil {
		nextOffset += page.After.Offset
	}
	items, nextCursor := pagination.Trim(page, rows, func(item Item) distanceCursor { return distanceCursor{q.GetKey(item), nextOffset} })
	return items, nextCursor, nil
}

// queryRows returns up to page.Limit+1 rows. A nearest-first index scan always starts at the
// origin, so a deep page is first sought in a ring that starts at the cursor's distance.
func (q NearestQuery[Item]) queryRows(ctx context.Context, db database.Querier, origin Point, filter database.Filter, page pagination.Page[distanceCursor]) ([]Item, error) {
	if page.After != nil && page.After.Offset >= minRingOffset {
		for _, pageCount := range ringPageCounts {
			searched := estimateRing(origin, page.After.getPoint(), int(page.After.Offset), pageCount*(page.Limit+1))
			if rows, err := q.queryRing(ctx, db, searched, filter.Clone(), page); err != nil || len(rows) > page.Limit {
				return rows, err
			}
		}
	}
	originSQL := bindPosition(&filter, origin)
	if page.After != nil {
		filter.Add("(" + buildRowDistance(originSQL, q.Table) + ", " + q.Table + ".id) > " + bindCursor(&filter, originSQL, *page.After))
	}
	// PostgreSQL 15 scans the index in distance order only if distance is the sole sort key. WITH TIES
	// keeps every row as near as the last one, and the outer query orders those by ID.
	sql := fmt.Sprintf("SELECT * FROM (%s ORDER BY %s FETCH FIRST %d ROWS WITH TIES) AS nearest ORDER BY %s, nearest.id%s",
		q.SelectSQL+filter.BuildWhere(), buildRowDistance(originSQL, q.Table), page.Limit+1, buildRowDistance(originSQL, "nearest"), page.BuildLimit())
	return database.QueryRows(ctx, db, q.ScanRow, sql, filter.Arguments...)
}

// queryRing returns the first rows of searched that follow the cursor. Fewer than page.Limit+1 rows
// are inconclusive, since others may lie outside the ring.
func (q NearestQuery[Item]) queryRing(ctx context.Context, db database.Querier, searched ring, filter database.Filter, page pagination.Page[distanceCursor]) ([]Item, error) {
	if !searched.isSupported() {
		return nil, nil
	}
	originSQL := bindPosition(&filter, searched.origin)
	// HAVING discards the result if the boxes hold far more rows than estimated, which bounds the cost of a wrong estimate.
	sortedIDsSQL := fmt.Sprintf(`
		SELECT array_agg(id ORDER BY distance, id) FILTER (WHERE (distance, id) > %s AND distance <= %s)
		FROM (
			SELECT id, %s AS distance FROM unnest(%s::box[]) AS area JOIN %s ON point(lng, lat) <@ area
			WHERE %s LIMIT %[7]s) AS candidates
		HAVING count(*) < %[7]s`,
		bindCursor(&filter, originSQL, *page.After), filter.Bind(convertToChord(searched.outerAngle)),
		buildRowDistance(originSQL, q.Table), filter.Bind(searched.listBoxes()), q.Table, q.IndexCondition, filter.Bind(searched.innerRowCount))
	sql := q.SelectSQL + " JOIN unnest((" + sortedIDsSQL + ")) WITH ORDINALITY AS ring (ring_id, ordinal) ON ring_id = " + q.Table + ".id" +
		filter.BuildWhere() + "ORDER BY ordinal" + page.BuildLimit()
	db = database.WithPlanner(db, database.GenericPlan, database.IndexJoins, database.NoBitmapScan, database.NoSort)
	return database.QueryRows(ctx, db, q.ScanRow, sql, filter.Arguments...)
}

// bindCursor returns the row value (distance, id) of cursor.
func bindCursor(filter *database.Filter, originSQL string, cursor distanceCursor) string {
	return "(" + originSQL + " <-> " + bindPosition(filter, cursor.getPoint()) + ", " + filter.Bind(cursor.ID) + ")"
}

func buildRowDistance(originSQL, table string) string {
	return originSQL + " <-> " + buildRowPosition(table)
}

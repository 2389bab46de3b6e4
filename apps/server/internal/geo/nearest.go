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
	distanceTo := bindPosition(&filter, origin) + " <-> "
	rowDistance := distanceTo + buildRowPosition(q.Table)
	if after := page.After; after != nil {
		cursorPoint := Point{Lat: after.Lat, Lng: after.Lng}
		afterCursor := fmt.Sprintf("(%s, %s.id) > (%s, %s)", rowDistance, q.Table, distanceTo+bindPosition(&filter, cursorPoint), filter.Bind(after.ID))
		for _, pageCount := range ringPageCounts {
			searched := estimateRing(origin, cursorPoint, int(after.Offset), pageCount*(page.Limit+1))
			if after.Offset < minRingOffset || !searched.isSupported() {
				break
			}
			ringFilter := filter.Clone()
			inRing := afterCursor + " AND " + rowDistance + " <= " + ringFilter.Bind(convertToChord(searched.outerAngle))
			q.requireInRing(&ringFilter, searched, inRing)
			boxLookups := database.WithPlanner(db, database.GenericPlan, database.IndexJoins, database.NoBitmapScan)
			rows, err := database.QueryRows(ctx, boxLookups, q.ScanRow,
				q.SelectSQL+ringFilter.BuildWhere()+"ORDER BY "+rowDistance+", "+q.Table+".id"+page.BuildLimit(), ringFilter.Arguments...)
			if err != nil || len(rows) > page.Limit {
				return rows, err
			}
		}
		filter.Add(afterCursor)
	}
	// PostgreSQL 15 scans the index in distance order only if distance is the sole sort key. WITH TIES
	// keeps every row as near as the last one, and the outer query orders those by ID.
	sql := fmt.Sprintf("SELECT * FROM (%s ORDER BY %s FETCH FIRST %d ROWS WITH TIES) AS nearest ORDER BY %s, nearest.id%s",
		q.SelectSQL+filter.BuildWhere(), rowDistance, page.Limit+1, distanceTo+buildRowPosition("nearest"), page.BuildLimit())
	return database.QueryRows(ctx, db, q.ScanRow, sql, filter.Arguments...)
}

// requireInRing restricts filter to the rows in the boxes of searched that meet exactCondition. It
// selects no row if the boxes hold far more than estimated, which bounds the cost of a wrong estimate.
func (q NearestQuery[Item]) requireInRing(filter *database.Filter, searched ring, exactCondition string) {
	filter.Add(fmt.Sprintf(`%[1]s.id = ANY((
		SELECT array_agg(id) FILTER (WHERE %[2]s)
		FROM (
			SELECT id, lat, lng FROM unnest(%[3]s::box[]) AS area JOIN %[1]s ON point(lng, lat) <@ area
			WHERE %[4]s LIMIT %[5]s) AS %[1]s
		HAVING count(*) < %[5]s)::uuid[])`,
		q.Table, exactCondition, filter.Bind(searched.listBoxes()), q.IndexCondition, filter.Bind(searched.innerRowCount)))
}

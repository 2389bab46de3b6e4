package geo

import (
	"fmt"

	"github.com/google/uuid"

	"rambla/internal/apierror"
	"rambla/internal/database"
	"rambla/internal/pagination"
)

// DistanceKey is the sort key of a list ordered by distance. It holds the record's location
// instead of its distance, so a cursor reveals nothing about the viewer's. ID breaks ties.
type DistanceKey struct {
	Lat float64   `json:"lat"`
	Lng float64   `json:"lng"`
	ID  uuid.UUID `json:"i"`
}

// BuildNearestQuery returns the query for one page of the rows that match filter, nearest to Origin
// first. selectSQL is a SELECT from table without a WHERE clause, whose output includes one column
// each named id, lat and lng.
func (a Area) BuildNearestQuery(filter *database.Filter, table, selectSQL string, page pagination.Page[DistanceKey]) (string, error) {
	if a.Origin == nil {
		return "", apierror.NewInvalidField("lat", "required", "is required to sort by distance")
	}
	distanceTo := bindPosition(filter, *a.Origin) + " <-> "
	if after := page.After; after != nil {
		filter.Add(fmt.Sprintf("(%s, %s.id) > (%s, %s)", distanceTo+buildRowPosition(table), table,
			distanceTo+bindPosition(filter, Point{Lat: after.Lat, Lng: after.Lng}), filter.Bind(after.ID)))
	}
	// PostgreSQL 15 scans the index in distance order only if distance is the sole sort key. WITH TIES
	// keeps every row as near as the last one, and the outer query orders those by ID.
	return fmt.Sprintf("SELECT * FROM (%s ORDER BY %s FETCH FIRST %d ROWS WITH TIES) AS nearest ORDER BY %s, nearest.id%s",
		selectSQL+filter.BuildWhere(), distanceTo+buildRowPosition(table), page.Limit+1,
		distanceTo+buildRowPosition("nearest"), page.BuildLimit()), nil
}

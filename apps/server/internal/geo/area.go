// Package geo filters, sorts and clusters records by location.
//
// It works on any table with id, lat and lng columns and indexes such as these:
//
//	CREATE INDEX ON records USING spgist (point(lng, lat) kd_point_ops) INCLUDE (id, lat, lng);
//	CREATE INDEX ON records USING gist (to_position(lat, lng));
package geo

import (
	"fmt"

	"rambla/internal/apierror"
	"rambla/internal/database"
)

// Area holds the location parameters of a request. Each is nil when absent.
type Area struct {
	Origin   *Point
	RadiusKm *float64
	Bounds   *Bounds
}

// ParseArea checks the lat, lng, radiusKm and bounds query parameters against each other.
func ParseArea(lat, lng, radiusKm *float64, bounds *string) (Area, error) {
	area := Area{RadiusKm: radiusKm}
	switch {
	case lat != nil && lng != nil:
		area.Origin = &Point{Lat: *lat, Lng: *lng}
	case lat != nil:
		return Area{}, apierror.NewInvalidField("lng", "required", "is required with lat")
	case lng != nil || radiusKm != nil:
		return Area{}, apierror.NewInvalidField("lat", "required", "is required with lng or radiusKm")
	}
	if bounds != nil {
		parsed, err := ParseBounds(*bounds)
		if err != nil {
			return Area{}, err
		}
		area.Bounds = &parsed
	}
	return area, nil
}

// Apply restricts a query on table to the rows inside Bounds and within RadiusKm of Origin.
func (a Area) Apply(filter *database.Filter, table string) {
	if a.Bounds != nil {
		filter.Add(fmt.Sprintf("point(%[1]s.lng, %[1]s.lat) <@ %s::box", table, filter.Bind(*a.Bounds)))
	}
	if a.RadiusKm != nil {
		// The index finds the enclosing cube; the distance test then removes its corners.
		filter.Add(fmt.Sprintf("%[1]s <@ cube_enlarge(%[2]s, %[3]s, 3) AND %[1]s <-> %[2]s <= %[3]s",
			buildRowPosition(table), bindPosition(filter, *a.Origin), filter.Bind(convertToChord(*a.RadiusKm/meanEarthRadiusKm))))
	}
}

// MeasureDistanceKm returns the distance from Origin to a record, or nil without an Origin.
func (a Area) MeasureDistanceKm(lat, lng float64) *float64 {
	if a.Origin == nil {
		return nil
	}
	return new(a.Origin.MeasureDistanceKm(Point{Lat: lat, Lng: lng}))
}

func buildRowPosition(table string) string {
	return "to_position(" + table + ".lat, " + table + ".lng)"
}

// bindPosition returns a subquery, which PostgreSQL evaluates once instead of once per row.
func bindPosition(filter *database.Filter, point Point) string {
	return "(SELECT to_position(" + filter.Bind(database.FlushToZero(point.Lat)) + ", " + filter.Bind(database.FlushToZero(point.Lng)) + "))"
}

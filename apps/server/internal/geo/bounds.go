package geo

import (
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5/pgtype"

	"rambla/internal/apierror"
	"rambla/internal/database"
)

var errInvalidBounds = apierror.NewInvalidField("bounds", "invalid",
	"must be south,west,north,east with -90 <= south <= north <= 90 and -180 <= west <= east <= 180")

// Bounds is a rectangle in degrees, edges included. It cannot cross the 180th meridian.
type Bounds struct {
	South, West, North, East float64
}

// ParseBounds reads the bounds query parameter.
func ParseBounds(text string) (Bounds, error) {
	var bounds Bounds
	edges := []*float64{&bounds.South, &bounds.West, &bounds.North, &bounds.East}
	parts := strings.Split(text, ",")
	if len(parts) != len(edges) {
		return Bounds{}, errInvalidBounds
	}
	for index, part := range parts {
		var err error
		if *edges[index], err = strconv.ParseFloat(strings.TrimSpace(part), 64); err != nil {
			return Bounds{}, errInvalidBounds
		}
	}
	if !isOrderedWithin(bounds.South, bounds.North, 90) || !isOrderedWithin(bounds.West, bounds.East, 180) {
		return Bounds{}, errInvalidBounds
	}
	return bounds, nil
}

// String returns the text that ParseBounds reads back without loss of precision.
func (b Bounds) String() string {
	parts := make([]string, 0, 4)
	for _, edge := range []float64{b.South, b.West, b.North, b.East} {
		parts = append(parts, strconv.FormatFloat(edge, 'g', -1, 64))
	}
	return strings.Join(parts, ",")
}

// ApplyAsRanges restricts a query on table to b without its spatial index. PostgreSQL estimates
// these conditions from its statistics, whereas it estimates any box at 0.1% of the table.
func (b Bounds) ApplyAsRanges(filter *database.Filter, table string) {
	filter.Add(table + ".lat BETWEEN " + filter.Bind(b.South) + " AND " + filter.Bind(b.North))
	filter.Add(table + ".lng BETWEEN " + filter.Bind(b.West) + " AND " + filter.Bind(b.East))
}

// BoxValue implements pgtype.BoxValuer, with longitude as x.
func (b Bounds) BoxValue() (pgtype.Box, error) {
	return pgtype.Box{P: [2]pgtype.Vec2{{X: b.East, Y: b.North}, {X: b.West, Y: b.South}}, Valid: true}, nil
}

func (b Bounds) isEmpty() bool {
	return b.South > b.North || b.West > b.East
}

func (b Bounds) measureLongerSide() float64 {
	return max(b.North-b.South, b.East-b.West)
}

func (b Bounds) intersects(other Bounds) bool {
	return b.South <= other.North && other.South <= b.North && b.West <= other.East && other.West <= b.East
}

func (b Bounds) extendTo(other Bounds) Bounds {
	return Bounds{min(b.South, other.South), min(b.West, other.West), max(b.North, other.North), max(b.East, other.East)}
}

// isOrderedWithin is false if low or high is NaN.
func isOrderedWithin(low, high, limit float64) bool {
	return -limit <= low && low <= high && high <= limit
}

package geo

import "math"

const (
	meanEarthRadiusKm = 6371.0088
	radiansPerDegree  = math.Pi / 180
)

// Point is a location in degrees.
type Point struct {
	Lat, Lng float64
}

// MeasureDistanceKm returns the great-circle distance to other, rounded to the meter.
func (p Point) MeasureDistanceKm(other Point) float64 {
	latSine := math.Sin((other.Lat - p.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((other.Lng - p.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(p.Lat*radiansPerDegree)*math.Cos(other.Lat*radiansPerDegree)*lngSine*lngSine
	// Rounding can take the haversine of antipodal points above 1, outside the domain of Asin.
	distanceKm := 2 * meanEarthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
	return math.Round(distanceKm*1000) / 1000
}

// convertToChord returns the distance between two to_position values that are distanceKm apart.
func convertToChord(distanceKm float64) float64 {
	return 2 * math.Sin(distanceKm/meanEarthRadiusKm/2)
}

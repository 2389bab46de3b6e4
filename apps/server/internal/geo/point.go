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
	return math.Round(p.measureAngle(other)*meanEarthRadiusKm*1000) / 1000
}

// measureAngle returns the great-circle distance to other in radians.
func (p Point) measureAngle(other Point) float64 {
	return invertHaversine(computeHaversine((other.Lat-p.Lat)*radiansPerDegree) +
		math.Cos(p.Lat*radiansPerDegree)*math.Cos(other.Lat*radiansPerDegree)*computeHaversine((other.Lng-p.Lng)*radiansPerDegree))
}

func computeHaversine(angle float64) float64 {
	sine := math.Sin(angle / 2)
	return sine * sine
}

// invertHaversine first clamps haversine to its range, 0 to 1.
func invertHaversine(haversine float64) float64 {
	return 2 * math.Asin(math.Sqrt(min(max(haversine, 0), 1)))
}

// convertToChord returns the distance between two to_position values that are angle radians apart.
func convertToChord(angle float64) float64 {
	return 2 * math.Sin(angle/2)
}

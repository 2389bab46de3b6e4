package geocoding

import "math"

const (
	metersPerLatitudeDegree = 110_900
	// metersPerLongitudeDegree is exact on the south coast and 5% short on the northern border.
	metersPerLongitudeDegree = 91_400
)

// point is a location in Uruguay. float32 resolves half a meter, and halves the memory of a million doors.
type point struct {
	lat, lng float32
}

// measureDistance returns the distance to other in meters.
func (p point) measureDistance(other point) float64 {
	north := float64(p.lat-other.lat) * metersPerLatitudeDegree
	east := float64(p.lng-other.lng) * metersPerLongitudeDegree
	return math.Sqrt(north*north + east*east)
}

// interpolatePoint returns the point at fraction of the way from start to end.
func interpolatePoint(start, end point, fraction float32) point {
	return point{start.lat + (end.lat-start.lat)*fraction, start.lng + (end.lng-start.lng)*fraction}
}

// findNearestPoint returns an infinite distance if points is empty.
func findNearestPoint(points []point, target point) (nearest point, distance float64) {
	distance = math.Inf(1)
	for _, candidate := range points {
		if candidateDistance := candidate.measureDistance(target); candidateDistance < distance {
			nearest, distance = candidate, candidateDistance
		}
	}
	return nearest, distance
}

// findCentralPoint returns the member of points that is nearest to their mean.
func findCentralPoint(points []point) point {
	var latSum, lngSum float64
	for _, member := range points {
		latSum, lngSum = latSum+float64(member.lat), lngSum+float64(member.lng)
	}
	count := float64(len(points))
	central, _ := findNearestPoint(points, point{float32(latSum / count), float32(lngSum / count)})
	return central
}

// roundDegrees keeps 5 decimals, which is about a meter.
func roundDegrees(degrees float32) float64 {
	return math.Round(float64(degrees)*1e5) / 1e5
}

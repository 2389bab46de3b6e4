package geo

import "math"

const (
	maxBandsPerSide = 64
	// marginDegrees, about 10 cm, widens the ring by more than any rounding error.
	marginDegrees = 1e-6
)

// ring is the locations whose great-circle distance from origin is between two angles in radians.
type ring struct {
	origin                 Point
	innerAngle, outerAngle float64
	// innerRowCount is the number of rows nearer than innerAngle.
	innerRowCount int
}

// estimateRing returns the ring that starts at innerPoint and holds rowCount rows if their density is uniform.
func estimateRing(origin, innerPoint Point, innerRowCount, rowCount int) ring {
	innerAngle := origin.measureAngle(innerPoint)
	return ring{origin, innerAngle, innerAngle * math.Sqrt(1+float64(rowCount)/float64(innerRowCount)), innerRowCount}
}

// isSupported is false if the ring reaches a pole or the 180th meridian.
func (r ring) isSupported() bool {
	minCosine, _ := r.measureCosineRange()
	return math.Abs(r.origin.Lat)+r.outerAngle/radiansPerDegree < 90 &&
		math.Abs(r.origin.Lng)+r.measureHalfWidth(r.outerAngle, 0, minCosine) < 180
}

// listBoxes covers the ring with disjoint boxes: one to the west and one to the east in each band of
// latitude. More bands cost more index scans and enclose fewer rows outside the ring.
func (r ring) listBoxes() []Bounds {
	bandCount := min(1+int(math.Sqrt(float64(r.innerRowCount))/5), maxBandsPerSide)
	minCosine, maxCosine := r.measureCosineRange()
	outerAngle := r.outerAngle + marginDegrees*radiansPerDegree
	// The bands cut the outer circle into equal arcs.
	computeEdgeAngle := func(band int) float64 { return outerAngle * math.Sin(math.Pi/2*float64(band)/float64(bandCount)) }
	var boxes []Bounds
	for band := range bandCount {
		startAngle, endAngle := computeEdgeAngle(band), computeEdgeAngle(band+1)
		nearLng := max(r.measureHalfWidth(r.innerAngle, endAngle, maxCosine)-marginDegrees, 0)
		farLng := r.measureHalfWidth(outerAngle, startAngle, minCosine)
		for _, lats := range mirrorInterval(r.origin.Lat, startAngle/radiansPerDegree, endAngle/radiansPerDegree) {
			for _, lngs := range mirrorInterval(r.origin.Lng, nearLng, farLng) {
				boxes = append(boxes, Bounds{South: lats.low, West: lngs.low, North: lats.high, East: lngs.high})
			}
		}
	}
	return boxes
}

type interval struct{ low, high float64 }

// mirrorInterval returns the values from near to far on each side of center. Each interval stops
// just short of its upper end, where the next one starts.
func mirrorInterval(center, near, far float64) [2]interval {
	return [2]interval{{center - far, getPreviousFloat(center - near)}, {center + near, getPreviousFloat(center + far)}}
}

// measureHalfWidth solves the haversine formula for the difference in longitude, in degrees, of a
// location that is radiusAngle from the origin and latAngle north or south of it.
func (r ring) measureHalfWidth(radiusAngle, latAngle, latCosine float64) float64 {
	lngHaversine := (computeHaversine(radiusAngle) - computeHaversine(latAngle)) / (math.Cos(r.origin.Lat*radiansPerDegree) * latCosine)
	return invertHaversine(lngHaversine) / radiansPerDegree
}

// measureCosineRange returns the extremes of the cosine of latitude in the ring.
func (r ring) measureCosineRange() (minCosine, maxCosine float64) {
	originAngle := math.Abs(r.origin.Lat) * radiansPerDegree
	return math.Cos(originAngle + r.outerAngle), math.Cos(max(originAngle-r.outerAngle, 0))
}

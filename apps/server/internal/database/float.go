package database

import "math"

const minMagnitude = 1e-12

// FlushToZero returns 0 for a negligible value. PostgreSQL raises an error when floating-point
// arithmetic underflows, so one stored latitude of 5e-324 would fail every query that divides it.
func FlushToZero(value float64) float64 {
	if math.Abs(value) < minMagnitude {
		return 0
	}
	return value
}

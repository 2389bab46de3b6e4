package geocoding

import (
	"cmp"
	"slices"

	"rambla/internal/api"
)

const (
	maxResults = 5

	// preferredCityBonus outweighs a door number that exists only on a street of the same name in another town.
	preferredCityBonus = 0.55
	// defaultCityBonus goes to Montevideo when the query has no city. It lets the town of Colonia beat the street.
	defaultCityBonus = 0.45
	// defaultCoastBonus then goes to the other bundled features, so that "Calle 20" is Punta del Este's.
	defaultCoastBonus = 0.36
	typedAreaBonus    = 0.15
	bundledBonus      = 0.1
	bundledTownBonus  = 0.05
	neighborhoodBonus = 0.05

	// maxScoreGap is how far a result may score below the best one.
	maxScoreGap = 0.3
	// Two results that score within ambiguousScoreGap and lie ambiguousDistance meters apart are both partial.
	ambiguousScoreGap = 0.03
	ambiguousDistance = 500
)

// isExpectedTown reports whether the query points to parent, through a typed area or else its city.
func (s *search) isExpectedTown(parent *town) bool {
	return len(s.scope) > 0 || parent.getCity() == cmp.Or(s.city, api.CityMontevideo)
}

func (s *search) rankCandidates(candidates []candidate) []api.GeocodeResult {
	candidates = slices.DeleteFunc(candidates, func(c candidate) bool { return s.precision != "" && c.precision != s.precision })
	bestScore := 0.0
	for index, found := range candidates {
		candidates[index].score += s.scoreProminence(found.feature) + s.scoreTypedAreas(found)
		bestScore = max(bestScore, candidates[index].score)
	}
	candidates = slices.DeleteFunc(candidates, func(c candidate) bool { return c.score < bestScore-maxScoreGap })
	slices.SortStableFunc(candidates, func(a, b candidate) int { return cmp.Compare(b.score, a.score) })
	candidates = candidates[:min(len(candidates), maxResults)]

	results := []api.GeocodeResult{}
	for _, found := range candidates {
		parent := found.feature.town
		// "Salto" is also a department, but the user probably meant the street in the town.
		ignoresTypedTown := !s.isInTypedTown(found) && slices.ContainsFunc(candidates, s.isInTypedTown)
		results = append(results, api.GeocodeResult{
			Label:        found.label,
			Lat:          roundDegrees(found.location.lat),
			Lng:          roundDegrees(found.location.lng),
			Precision:    found.precision,
			Neighborhood: s.findNeighborhood(found),
			Locality:     parent.label,
			Department:   parent.department,
			City:         parent.getCity(),
			Partial:      found.isPartial || ignoresTypedTown || isAmbiguous(found, candidates),
		})
	}
	return results
}

// scoreProminence returns how likely people are to mean target, whatever they typed.
func (s *search) scoreProminence(target *feature) float64 {
	if target.isBundled && target.precision == api.GeocodePrecisionLocality {
		return preferredCityBonus + bundledTownBonus
	}
	score := 0.0
	switch city := target.town.getCity(); {
	case city == s.city, len(s.scope) > 0:
		score += preferredCityBonus
	case s.city == "" && city == api.CityMontevideo:
		score += defaultCityBonus
	case s.city == "" && target.isBundled:
		score += defaultCoastBonus
	}
	if target.isBundled {
		score += bundledBonus
	}
	if target.precision == api.GeocodePrecisionNeighborhood {
		score += neighborhoodBonus
	}
	return score
}

func (s *search) scoreTypedAreas(found candidate) float64 {
	score := 0.0
	if s.isInTypedTown(found) {
		score += typedAreaBonus
	}
	if s.findTypedNeighborhood(found.location, typedNeighborhoodRadius) != nil {
		score += typedAreaBonus
	}
	return score
}

func (s *search) isInTypedTown(found candidate) bool {
	return slices.Contains(s.scope.listFeatures(api.GeocodePrecisionLocality), found.feature.town.feature)
}

func (s *search) findTypedNeighborhood(location point, radius float64) *feature {
	for _, neighborhood := range s.scope.listFeatures(api.GeocodePrecisionNeighborhood) {
		if neighborhood.center.measureDistance(location) <= radius {
			return neighborhood
		}
	}
	return nil
}

func (s *search) findNeighborhood(found candidate) string {
	if found.precision == api.GeocodePrecisionNeighborhood || found.precision == api.GeocodePrecisionLocality {
		return found.feature.label
	}
	if typed := s.findTypedNeighborhood(found.location, informalNeighborhoodRadius); typed != nil {
		return typed.label
	}
	return found.feature.town.findNeighborhood(found.location)
}

// isAmbiguous reports whether a candidate at another location scores about as well as found, or better.
func isAmbiguous(found candidate, candidates []candidate) bool {
	return slices.ContainsFunc(candidates, func(other candidate) bool {
		return other.score > found.score-ambiguousScoreGap && other.location.measureDistance(found.location) > ambiguousDistance
	})
}

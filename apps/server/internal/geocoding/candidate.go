package geocoding

import (
	"slices"

	"rambla/internal/api"
)

// Each piece of evidence adds to the score of the name.
const (
	listedDoorBonus    = 0.4
	estimatedDoorBonus = 0.35
	// cornerBonus and nearbyCrossStreetBonus are multiplied by the score of the cross street's name.
	cornerBonus            = 0.38
	nearbyCrossStreetBonus = 0.4
)

const (
	// unconfirmedTypoPenalty puts an exact name in another city before a similar name in the preferred one.
	unconfirmedTypoPenalty = 0.4
	// incompleteAreaPenalty reflects that people shorten the names of streets, and not those of towns.
	incompleteAreaPenalty = 0.15
)

const (
	maxCrossStreets = 2
	// maxBlockLength is the distance in meters between a door and its cross street, or the two corners of a block.
	maxBlockLength = 250
)

// candidate is a possible result.
type candidate struct {
	feature   *feature
	label     string
	location  point
	precision api.GeocodePrecision
	score     float64
	isPartial bool
}

func (c candidate) isExact() bool {
	return c.precision == api.GeocodePrecisionAddress || c.precision == api.GeocodePrecisionIntersection
}

// crossStreet holds the streets that a typed cross street may be, best first.
type crossStreet []nameMatch

func buildCrossStreet(matches []nameMatch) crossStreet {
	return slices.DeleteFunc(matches, func(match nameMatch) bool { return !match.feature.isStreet() })
}

// locateMatch returns the most precise candidates that a matched name gives.
func (s *search) locateMatch(match nameMatch, option reading, crossStreets []crossStreet) []candidate {
	target := match.feature
	base := candidate{feature: target, label: match.label, location: target.center, precision: target.precision, score: match.value}
	base.isPartial = match.isPrefix || s.city != "" && !target.isBundled && !s.isExpectedTown(target.town)
	if target.isStreet() {
		if located := locateOnStreet(base, option.door, crossStreets); len(located) > 0 {
			return located
		}
	}

	if match.hasTypo {
		base.score -= unconfirmedTypoPenalty
	}
	hasDetails := option.door.number > 0 || len(crossStreets) > 0
	switch {
	case hasDetails && match.isWeak:
		return nil
	case target.isStreet():
		isHighway := option.name[0].key == highwayKey
		base.isPartial = base.isPartial || match.isWeak || isHighway || !s.isExpectedTown(target.town)
		for _, neighborhood := range s.scope.listFeatures(api.GeocodePrecisionNeighborhood) {
			base.location, _ = target.findNearestWithin(neighborhood.center, typedNeighborhoodRadius)
		}
	case !base.isExact() && (hasDetails || option.name[0].role == roleStreetType):
		// Neither "Salto 1234" nor "Calle Salto" is the town of Salto.
		return nil
	case match.hasOmissions:
		base.score, base.isPartial = base.score-incompleteAreaPenalty, true
	default:
		// With another city selected, "Centro" is probably not Montevideo's.
		isElsewhere := target.precision == api.GeocodePrecisionNeighborhood && s.city != "" && !s.isExpectedTown(target.town)
		base.isPartial = base.isPartial || match.isWeak || isElsewhere
	}
	return []candidate{base}
}

// locateOnStreet returns the door. It returns the corner if there is no door, or as an alternative if the two disagree.
func locateOnStreet(street candidate, typed typedDoor, crossStreets []crossStreet) []candidate {
	candidates := listDoorCandidates(street, typed)
	for _, found := range candidates {
		if score := scoreNearbyCrossStreet(found, crossStreets); score > 0 {
			found.score += nearbyCrossStreetBonus * score
			return []candidate{found}
		}
	}
	if corner, ok := findCornerCandidate(street, crossStreets); ok {
		candidates = append(candidates, corner)
	}
	return candidates
}

func listDoorCandidates(street candidate, typed typedDoor) []candidate {
	if typed.number == 0 {
		return nil
	}
	var candidates []candidate
	locations, isListed := street.feature.locateDoor(typed)
	for _, location := range locations {
		found := street
		found.location, found.label, found.score = location, street.label+" "+typed.String(), street.score+estimatedDoorBonus
		if isListed {
			found.score = street.score + listedDoorBonus
		}
		if !typed.isBlock {
			found.precision = api.GeocodePrecisionAddress
		}
		candidates = append(candidates, found)
	}
	return candidates
}

// scoreNearbyCrossStreet returns the score of a typed cross street that passes near the door, or 0.
func scoreNearbyCrossStreet(found candidate, crossStreets []crossStreet) float64 {
	for _, matches := range crossStreets {
		for _, match := range matches {
			if _, isNear := match.feature.findNearestWithin(found.location, maxBlockLength); isNear && match.feature != found.feature {
				return match.value
			}
		}
	}
	return 0
}

// findCornerCandidate returns the corner with the first known cross street, or the middle of the block between two.
func findCornerCandidate(street candidate, crossStreets []crossStreet) (result candidate, isFound bool) {
	var firstLabel string
	for _, matches := range crossStreets {
		match, corner, ok := matches.findCorner(street.feature)
		switch {
		case ok && !isFound:
			result, isFound, firstLabel = street, true, match.label
			result.location, result.precision, result.label = corner, api.GeocodePrecisionIntersection, street.label+" esq. "+firstLabel
			result.score, result.isPartial = street.score+cornerBonus*match.value, street.isPartial || match.isPrefix
		case ok && corner.measureDistance(result.location) <= maxBlockLength:
			result.location = interpolatePoint(result.location, corner, 0.5)
			result.label = street.label + " entre " + firstLabel + " y " + match.label
		}
	}
	return result, isFound
}

func (c crossStreet) findCorner(street *feature) (nameMatch, point, bool) {
	for _, match := range c {
		// A street that runs through two localities does not cross itself where they meet.
		if match.feature.label == street.label {
			continue
		}
		if corner, ok := street.locateCorner(match.feature); ok {
			return match, corner, true
		}
	}
	return nameMatch{}, point{}, false
}

package geocoding

import (
	"slices"

	"rambla/internal/api"
)

// Outside Montevideo, numbers beyond these limits are mostly lot numbers and placeholders.
const (
	minReliableDoorNumber = 101
	maxReliableDoorNumber = 8887
)

// streetID identifies a street of the official files.
type streetID struct {
	department, locality, name string
}

type importedStreet struct {
	streetID
	doors []door
}

type townKey struct {
	department, nameKey string
}

type streetKey struct {
	town    *town
	nameKey string
}

type gazetteerBuilder struct {
	gazetteer
	wordsByText map[string]word
	towns       map[townKey]*town
	streets     map[streetKey]*feature
}

// buildGazetteer indexes the bundled tables and adds importedStreets to them.
func buildGazetteer(importedStreets []importedStreet) (*gazetteer, error) {
	builder := &gazetteerBuilder{
		gazetteer:   gazetteer{entriesByKey: map[string][]*nameEntry{}, areasByKey: map[string][]area{}},
		wordsByText: map[string]word{},
		towns:       map[townKey]*town{},
		streets:     map[streetKey]*feature{},
	}
	for _, department := range departmentNames {
		builder.areasByKey[buildNameKey(department)] = []area{{department: department}}
	}
	if err := builder.addBundledTables(); err != nil {
		return nil, err
	}
	builder.addImportedStreets(importedStreets)
	result := builder.gazetteer
	result.vocabulary = buildVocabulary(builder.wordsByText)
	return &result, nil
}

func (b *gazetteerBuilder) addNames(target *feature, names []string) {
	for _, text := range names {
		entry := &nameEntry{buildName(splitWords(foldText(removeRemark(text)))), target}
		for _, word := range entry.words {
			b.wordsByText[word.text] = word
			b.entriesByKey[word.key] = append(b.entriesByKey[word.key], entry)
		}
	}
}

func (b *gazetteerBuilder) addArea(target *feature, names []string) {
	b.addNames(target, names)
	for _, name := range names {
		// An imported locality can be mere punctuation.
		if key := buildNameKey(name); key != "" {
			b.areasByKey[key] = append(b.areasByKey[key], area{target.town.department, target})
		}
	}
}

func (b *gazetteerBuilder) addTown(names []string, department string) *town {
	result := &town{feature: &feature{label: names[0], precision: api.GeocodePrecisionLocality}, department: department}
	result.town = result
	b.addArea(result.feature, names)
	for _, name := range names {
		b.towns[townKey{department, buildNameKey(name)}] = result
	}
	return result
}

func (b *gazetteerBuilder) addStreet(names []string, parent *town) *feature {
	street := &feature{label: names[0], precision: api.GeocodePrecisionStreet, town: parent}
	b.addNames(street, names)
	// The waterfront changes its name every few blocks, and people call all of it "la Rambla".
	if buildName(splitWords(foldText(street.label))).typeKey == waterfrontKey {
		b.addNames(street, []string{"Rambla"})
	}
	for _, name := range names {
		// An alias can be a former name that another street still has.
		if key := (streetKey{parent, buildNameKey(name)}); name == street.label || b.streets[key] == nil {
			b.streets[key] = street
		}
	}
	return street
}

// addImportedStreets merges each street with the bundled street of the same name, which keeps its label and aliases.
func (b *gazetteerBuilder) addImportedStreets(importedStreets []importedStreet) {
	doorsByStreet := map[*feature][]door{}
	pointsByNewTown := map[*town][]point{}
	for _, imported := range importedStreets {
		parent := b.resolveTown(imported.streetID)
		label := formatOfficialName(imported.name)
		street := b.streets[streetKey{parent, buildNameKey(label)}]
		if street == nil {
			street = b.addStreet([]string{label}, parent)
		}
		doorsByStreet[street] = append(doorsByStreet[street], imported.doors...)
		if !parent.isBundled {
			pointsByNewTown[parent] = append(pointsByNewTown[parent], imported.doors[0].point)
		}
	}
	for street, doors := range doorsByStreet {
		if street.town.department != montevideo {
			clearLotNumbers(doors)
		}
		shape := buildGeometry(doors)
		street.center, street.geometries = shape.center, slices.Insert(street.geometries, 0, shape)
	}
	for newTown, points := range pointsByNewTown {
		newTown.center = findCentralPoint(points)
	}
}

func (b *gazetteerBuilder) resolveTown(id streetID) *town {
	// Montevideo's streets and barrios run through the whole department.
	if id.department == montevideo {
		id.locality = montevideo
	}
	if known := b.towns[townKey{id.department, buildNameKey(id.locality)}]; known != nil {
		return known
	}
	return b.addTown([]string{capitalizeName(id.locality)}, id.department)
}

func clearLotNumbers(doors []door) {
	for index, door := range doors {
		if door.number < minReliableDoorNumber || door.number > maxReliableDoorNumber {
			doors[index].number = 0
		}
	}
}

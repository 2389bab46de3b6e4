package geocoding

import (
	"slices"
	"strconv"
)

const (
	maxDoorNumber = 999_999
	// minLeadingDoorNumber separates "1234 Colonia" from "33 Orientales".
	minLeadingDoorNumber = 100
)

// typedDoor is a door number in a query. The zero value means none.
type typedDoor struct {
	number int32
	isBis  bool
	// isBlock is set for "Rivera al 3000", which names a block and not a door.
	isBlock bool
}

// reading is one way to understand a clause. Only the gazetteer can tell whether
// "Batlle y Ordóñez" is a street or a corner, and whether "Calle 20" has a door number.
type reading struct {
	name []word
	door typedDoor
	// rest follows the name and the door. It may name a cross street.
	rest []word
}

// listReadings returns the readings of a clause, those with longer names first. No name is empty.
func listReadings(words []word) []reading {
	readings := []reading{{name: words}}
	for index := len(words) - 1; index > 0; index-- {
		name := words[:index]
		if door, rest := cutDoor(words[index:]); door.number > 0 {
			if door.isBlock = index > 1 && name[index-1].text == "al"; door.isBlock {
				name = name[:index-1]
			}
			readings = append(readings, reading{name, door, rest})
		} else if isConjunction(words[index]) {
			readings = append(readings, reading{name: name, rest: words[index+1:]})
		}
	}
	if door, name := cutDoor(words); door.number >= minLeadingDoorNumber && len(name) > 0 {
		readings = append(readings, reading{name: name, door: door})
	}
	return readings
}

// cutDoor reads a door number at the start of words.
func cutDoor(words []word) (door typedDoor, rest []word) {
	number, err := strconv.ParseInt(words[0].text, 10, 32)
	if err != nil || number > maxDoorNumber || startsWithMonth(words[1:]) {
		return typedDoor{}, nil
	}
	door, rest = typedDoor{number: int32(number)}, words[1:]
	if len(rest) > 0 && rest[0].text == "bis" {
		door.isBis, rest = true, rest[1:]
	}
	if len(rest) > 0 && isConjunction(rest[0]) {
		rest = rest[1:]
	}
	return door, rest
}

// startsWithMonth reports whether words continue a date, as in "18 de Julio".
func startsWithMonth(words []word) bool {
	return len(words) > 1 && words[0].text == "de" && slices.Contains(monthKeys, words[1].key)
}

// isConjunction includes "e", which is "y" before an i sound and is also an initial.
func isConjunction(w word) bool {
	return w.role == roleConjunction || w.text == "e"
}

func (d typedDoor) String() string {
	text := strconv.Itoa(int(d.number))
	switch {
	case d.isBlock:
		return "al " + text
	case d.isBis:
		return text + " bis"
	default:
		return text
	}
}

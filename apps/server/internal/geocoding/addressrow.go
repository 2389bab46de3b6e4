package geocoding

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
)

// The columns that are imported. nombre_inmueble is not among them, because it can hold a person's name.
const (
	columnLatitude = iota
	columnLongitude
	columnStreet
	columnDoorNumber
	columnDoorLetter
	columnLocality
	columnDepartment
	columnCount
)

var columnNames = [columnCount]string{"latitud", "longitud", "nombre_via", "num_puerta", "letra_puerta", "localidad", "departamento"}

const (
	minLatitude, maxLatitude   = -35.2, -30.0
	minLongitude, maxLongitude = -58.6, -53.0

	maxNameBytes = 200
	// unnamedStreetMarker is part of the code of a street with no name, such as UYARCPA_SN_013.
	unnamedStreetMarker = "_SN_"
)

// formattedIntegerPattern matches "1.234" and "1234.0", as spreadsheets and data frames write them.
var formattedIntegerPattern = regexp.MustCompile(`^(\d+)(?:[.,\pZ](\d{3})|[.,]00?)$`)

var errIncompleteRow = errors.New("row has no street name or no coordinates")

type rowParser struct {
	fieldCount   int
	fieldIndexes [columnCount]int
	// departments caches the department of each spelling in the file.
	departments map[string]string
}

func newRowParser(header []string) (*rowParser, error) {
	if slices.ContainsFunc(header, func(field string) bool { return strings.Contains(strings.TrimSpace(field), "\r") }) {
		return nil, errors.New("header has a CR character; expected a CSV file with LF or CRLF line ends")
	}
	parser := &rowParser{fieldCount: len(header), departments: map[string]string{}}
	for column, name := range columnNames {
		hasName := func(field string) bool { return buildNameKey(field) == buildNameKey(name) }
		index := slices.IndexFunc(header, hasName)
		if index < 0 {
			return nil, fmt.Errorf("header has no column %q; expected a CSV file whose first row names %s", name, strings.Join(columnNames[:], ", "))
		}
		if slices.ContainsFunc(header[index+1:], hasName) {
			return nil, fmt.Errorf("header has column %q twice", name)
		}
		parser.fieldIndexes[column] = index
	}
	return parser, nil
}

func (p *rowParser) parseRow(fields []string) (streetID, door, error) {
	if len(fields) != p.fieldCount {
		return streetID{}, door{}, fmt.Errorf("row has %d fields and the header has %d", len(fields), p.fieldCount)
	}
	var values [columnCount]string
	for column, index := range p.fieldIndexes {
		values[column] = decodeField(fields[index])
	}
	street := values[columnStreet]
	if street == "" || strings.Contains(street, unnamedStreetMarker) || values[columnLatitude] == "" && values[columnLongitude] == "" {
		return streetID{}, door{}, errIncompleteRow
	}
	lat, latErr := parseDegrees(columnLatitude, values[columnLatitude], minLatitude, maxLatitude)
	lng, lngErr := parseDegrees(columnLongitude, values[columnLongitude], minLongitude, maxLongitude)
	number, numberErr := parseDoorNumber(values[columnDoorNumber])
	department, departmentErr := p.parseDepartment(values[columnDepartment])
	err := cmp.Or(latErr, lngErr, numberErr, departmentErr, validateName(columnStreet, street), validateName(columnLocality, values[columnLocality]))

	id := streetID{department, values[columnLocality], street}
	if id.locality == "" {
		id.locality = department + " rural"
	}
	return id, door{point{lat, lng}, number, strings.EqualFold(values[columnDoorLetter], "bis")}, err
}

// decodeField returns "" for an absent value. The official files are Windows-1252, and copies of them are often UTF-8.
func decodeField(field string) string {
	if !utf8.ValidString(field) {
		field, _ = charmap.Windows1252.NewDecoder().String(field) // Every byte sequence decodes.
	}
	if field = strings.TrimSpace(field); strings.EqualFold(field, "N/A") || strings.EqualFold(field, "S/N") {
		return ""
	}
	return field
}

func parseDegrees(column int, text string, minimum, maximum float64) (float32, error) {
	if text == "" {
		return 0, fmt.Errorf("%s is absent, although the other coordinate is present", columnNames[column])
	}
	degrees, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if err != nil {
		return 0, fmt.Errorf("%s %.40q is not a number", columnNames[column], text)
	}
	if isInside := degrees >= minimum && degrees <= maximum; !isInside {
		return 0, fmt.Errorf("%s %.40q is outside Uruguay (%g to %g)", columnNames[column], text, minimum, maximum)
	}
	return float32(degrees), nil
}

func parseDoorNumber(text string) (int32, error) {
	number, err := strconv.Atoi(cmp.Or(text, "0"))
	if err != nil {
		number, err = strconv.Atoi(formattedIntegerPattern.ReplaceAllString(text, "$1$2"))
	}
	if err != nil || number < 0 || number > maxDoorNumber {
		return 0, fmt.Errorf("%s %.40q is not an integer from 0 to %d", columnNames[columnDoorNumber], text, maxDoorNumber)
	}
	return int32(number), nil
}

func (p *rowParser) parseDepartment(text string) (string, error) {
	if department, isKnown := p.departments[text]; isKnown {
		return department, nil
	}
	index := slices.IndexFunc(departmentNames, func(name string) bool { return buildNameKey(name) == buildNameKey(text) })
	if index < 0 {
		return "", fmt.Errorf("%s %.40q is not a department of Uruguay", columnNames[columnDepartment], text)
	}
	p.departments[text] = departmentNames[index]
	return departmentNames[index], nil
}

func validateName(column int, text string) error {
	if len(text) > maxNameBytes {
		return fmt.Errorf("%s has %d bytes and the limit is %d", columnNames[column], len(text), maxNameBytes)
	}
	if strings.ContainsFunc(text, func(character rune) bool { return unicode.IsControl(character) && !unicode.IsSpace(character) }) {
		return fmt.Errorf("%s %q has a control character", columnNames[column], text)
	}
	return nil
}

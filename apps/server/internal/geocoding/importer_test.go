package geocoding_test

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"rambla/internal/api"
	"rambla/internal/geo"
	"rambla/internal/geocoding"
	"rambla/internal/servertest"
)

// The streets and doors in these tests are invented.
const (
	header         = "latitud,longitud,nombre_via,num_puerta,letra_puerta,nombre_inmueble,localidad,departamento\n"
	montevideoFile = header + `-34.9000,-56.1500,DR ANSELMO PEÑAFLOR,1000,N/A,CASA DE RAQUEL,MONTEVIDEO,MONTEVIDEO
-34.9000,-56.1503,DR ANSELMO PEÑAFLOR,1000,BIS,N/A,MONTEVIDEO,MONTEVIDEO
-34.9000,-56.1520,DR ANSELMO PEÑAFLOR,1100,N/A,N/A,MONTEVIDEO,MONTEVIDEO
-34.9002,-56.1522,GLICINAS,200,N/A,N/A,MONTEVIDEO,MONTEVIDEO
-34.9020,-56.1522,GLICINAS,300,N/A,N/A,MONTEVIDEO,MONTEVIDEO
`
	paysanduFile = header + `-32.3100,-58.0800,"ZUBIZARRETA, EUSEBIO",10,N/A,N/A,PAYSANDU,PAYSANDÚ
-32.3100,-58.0810,"ZUBIZARRETA, EUSEBIO",30,N/A,N/A,PAYSANDU,PAYSANDÚ
-32.3100,-58.0820,"ZUBIZARRETA, EUSEBIO",900,N/A,N/A,PAYSANDU,PAYSANDÚ
-32.1000,-57.5000,LOS TEROS,N/A,N/A,N/A,VILLA QUIETA,PAYSANDÚ
`
)

func writeAddressFile(t *testing.T, content string) string {
	path := filepath.Join(t.TempDir(), "addresses.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func importContents(t *testing.T, server *servertest.Server, contents ...string) error {
	var paths []string
	for _, content := range contents {
		paths = append(paths, writeAddressFile(t, content))
	}
	return geocoding.ImportFiles(t.Context(), server.Pool, paths, io.Discard)
}

func startWithImport(t *testing.T, contents ...string) *servertest.Server {
	server := servertest.Start(t)
	require.NoError(t, importContents(t, server, contents...))
	return server
}

func encodeText(t *testing.T, characterSet encoding.Encoding, text string) string {
	encoded, err := characterSet.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func compressText(t *testing.T, text string) string {
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := io.WriteString(writer, text)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.String()
}

func dumpStreets(t *testing.T, server *servertest.Server) string {
	var dump string
	require.NoError(t, server.Pool.QueryRow(t.Context(),
		`SELECT jsonb_agg(to_jsonb(s) - 'import_id' ORDER BY name)::text FROM gazetteer_streets s`).Scan(&dump))
	return dump
}

func TestRunningServerUsesANewImport(t *testing.T) {
	server := servertest.Start(t)
	require.Empty(t, geocodeText(server, "Peñaflor 1000"))

	require.NoError(t, importContents(t, server, montevideoFile))

	require.Equal(t, "Dr. Anselmo Peñaflor 1000", requireBestResult(t, server, "Peñaflor 1000").Label)
}

func TestImportedDoorsGiveTheExpectedLocation(t *testing.T) {
	server := startWithImport(t, montevideoFile, paysanduFile)
	for text, expected := range map[string]geo.Point{
		"Peñaflor 1000":                     {Lat: -34.9000, Lng: -56.1500},
		"Peñaflor 1000 bis":                 {Lat: -34.9000, Lng: -56.1503},
		"Glicinas 250":                      {Lat: -34.9011, Lng: -56.1522},
		"Peñaflor y Glicinas":               {Lat: -34.9001, Lng: -56.1521},
		"Eusebio Zubizarreta 900, Paysandú": {Lat: -32.3100, Lng: -58.0820},
		"Villa Quieta":                      {Lat: -32.1000, Lng: -57.5000},
	} {
		t.Run(text, func(t *testing.T) { requireWithinMeters(t, 2, expected, requireBestResult(t, server, text)) })
	}
}

func TestSpellingsOfOneStreetAreMerged(t *testing.T) {
	server := startWithImport(t, strings.Replace(montevideoFile, "GLICINAS", "Glicinas.", 1))

	requireWithinMeters(t, 2, geo.Point{Lat: -34.9011, Lng: -56.1522}, requireBestResult(t, server, "Glicinas 250"))
}

func TestDoorInAnotherTownOfTheTypedDepartmentIsOnlyASuggestion(t *testing.T) {
	server := startWithImport(t, paysanduFile+"-32.1,-57.5,ZUBIZARRETA,2000,N/A,N/A,VILLA QUIETA,PAYSANDÚ\n")

	require.True(t, requireBestResult(t, server, "Zubizarreta 2000, Paysandú").Partial)
}

func TestLotNumbersAreNotInterpolated(t *testing.T) {
	result := requireBestResult(t, startWithImport(t, paysanduFile), "Zubizarreta 20, Paysandú")

	require.Equal(t, api.GeocodePrecisionStreet, result.Precision)
}

func TestCrossStreetChoosesBetweenStreetsOfTheSameName(t *testing.T) {
	server := startWithImport(t, header+"-34.8200,-56.2000,GLICINAS,200,N/A,N/A,MONTEVIDEO,MONTEVIDEO\n", montevideoFile)

	requireWithinMeters(t, 2, geo.Point{Lat: -34.9002, Lng: -56.1522}, requireBestResult(t, server, "Glicinas 200 esq. Peñaflor"))
}

func TestImportedDoorOverridesTheBundledEstimate(t *testing.T) {
	server := startWithImport(t, header+"-34.9100,-56.1500,AV BRASIL,2800,N/A,N/A,MONTEVIDEO,MONTEVIDEO\n")

	results := geocodeText(server, "Av. Brasil 2800")

	require.Len(t, results, 1)
	requireWithinMeters(t, 2, geo.Point{Lat: -34.9100, Lng: -56.1500}, results[0])
}

func TestBundledStreetsRemainAfterAnImport(t *testing.T) {
	require.Equal(t, "José Ellauri 350", requireBestResult(t, startWithImport(t, montevideoFile), "Ellauri 350").Label)
}

func TestBuildingNamesAreNotStored(t *testing.T) {
	require.NotContains(t, dumpStreets(t, startWithImport(t, montevideoFile)), "RAQUEL")
}

func TestRepeatedImportChangesNothing(t *testing.T) {
	server := startWithImport(t, montevideoFile)
	expected := dumpStreets(t, server)

	require.NoError(t, importContents(t, server, montevideoFile))

	require.Equal(t, expected, dumpStreets(t, server))
}

func TestImportReplacesOnlyItsOwnDepartments(t *testing.T) {
	server := startWithImport(t, montevideoFile, paysanduFile)

	require.NoError(t, importContents(t, server, strings.ReplaceAll(montevideoFile, "GLICINAS", "MALVONES")))

	require.Empty(t, geocodeText(server, "Glicinas 200"))
	require.NotEmpty(t, geocodeText(server, "Zubizarreta 900"))
}

func TestEverySavedFormOfAFileImportsTheSameRows(t *testing.T) {
	server := startWithImport(t, montevideoFile)
	expected := dumpStreets(t, server)
	for name, content := range map[string]string{
		"Windows-1252":                  encodeText(t, charmap.Windows1252, montevideoFile),
		"UTF-8 with a BOM":              encodeText(t, unicode.UTF8BOM, montevideoFile),
		"UTF-16":                        encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), montevideoFile),
		"gzip":                          compressText(t, montevideoFile),
		"CRLF and blank rows":           strings.ReplaceAll(montevideoFile, "\n", "\r\n,,,\r\n"),
		"semicolons and decimal commas": strings.NewReplacer(",", ";", ".", ",").Replace(montevideoFile),
		"formatted door numbers":        strings.NewReplacer("1100", "1.100", "300", "300.0").Replace(montevideoFile),
		"header with spaces":            strings.Replace(montevideoFile, "nombre_via", "Nombre vía", 1),
		"padded uppercase fields":       strings.ToUpper(strings.ReplaceAll(montevideoFile, ",", " , ")),
	} {
		require.NoError(t, importContents(t, server, content), name)
		assert.Equal(t, expected, dumpStreets(t, server), name)
	}
}

func TestBadFileIsRefusedWithItsLineAndCause(t *testing.T) {
	server := servertest.Start(t)
	replaceText := func(oldText, newText string) string { return strings.Replace(montevideoFile, oldText, newText, 1) }
	compressed := compressText(t, montevideoFile)
	for expectedMessage, content := range map[string]string{
		`line 1: file is empty`:                            "",
		`line 1: header has no column "num_puerta"`:        replaceText("num_puerta", "numero"),
		`line 1: header has column "latitud" twice`:        replaceText("nombre_inmueble", "latitud"),
		`line 1: header has a CR character`:                strings.ReplaceAll(montevideoFile, "\n", "\r"),
		`no row after the header`:                          header,
		`line 5: latitud "south" is not a number`:          replaceText("-34.9002", "south"),
		`line 5: latitud "34.9002" is outside Uruguay`:     replaceText("-34.9002", "34.9002"),
		`line 5: latitud "NaN" is outside Uruguay`:         replaceText("-34.9002", "NaN"),
		`line 4: num_puerta "11OO" is not an integer`:      replaceText("1100", "11OO"),
		`line 2: departamento "Bahia" is not a department`: replaceText("MONTEVIDEO\n", "Bahia\n"),
		`line 5: nombre_via "\x00" has a control`:          replaceText("GLICINAS", "\x00"),
		`line 7: row has 2 fields and the header has 8`:    montevideoFile + "-34.9,-56.1",
		`line 7: row exceeds 1048576 bytes`:                montevideoFile + `"` + strings.Repeat("a\n", 1<<20),
		`line 7: gzip data is truncated`:                   compressed[:len(compressed)-4],
	} {
		assert.ErrorContains(t, importContents(t, server, content), "addresses.csv: "+expectedMessage)
	}
}

func TestBadFileKeepsTheOldDataOfEveryFile(t *testing.T) {
	server := startWithImport(t, montevideoFile)
	expected := dumpStreets(t, server)

	require.Error(t, importContents(t, server, paysanduFile, montevideoFile+"truncated"))

	require.Equal(t, expected, dumpStreets(t, server))
}

func TestImportReportsProgressAndSkippedRows(t *testing.T) {
	path := writeAddressFile(t, header+
		strings.Repeat("-34.9,-56.15,GLICINAS,200,N/A,N/A,MONTEVIDEO,MONTEVIDEO\n", 100_001)+
		"-34.9,-56.15,UYMOMVD_SN_013,1,N/A,N/A,MONTEVIDEO,MONTEVIDEO\n"+
		"N/A,N/A,GLICINAS,1,N/A,N/A,MONTEVIDEO,MONTEVIDEO\n")
	var output strings.Builder

	require.NoError(t, geocoding.ImportFiles(t.Context(), servertest.Start(t).Pool, []string{path}, &output))

	require.Equal(t, fmt.Sprintf(`[1/1] %[1]s: 100000 doors so far
[1/1] %[1]s: 100001 doors; 2 rows skipped for having no street name or no coordinates
Imported 100001 doors in 1 of 19 departments.
`, path), output.String())
}

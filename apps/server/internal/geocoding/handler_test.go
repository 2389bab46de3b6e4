package geocoding_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/geo"
	"rambla/internal/servertest"
)

func TestDoorResultNamesItsNeighborhoodAndCity(t *testing.T) {
	result := requireBestResult(t, servertest.Start(t), "Av. Brasil 2800")

	require.Equal(t, api.GeocodeResult{
		Label: "Av. Brasil 2800", Lat: result.Lat, Lng: result.Lng, Precision: api.GeocodePrecisionAddress,
		Neighborhood: "Pocitos", Locality: "Montevideo", Department: "Montevideo", City: api.CityMontevideo,
	}, result)
}

func TestBundledStreetInterpolatesDoorNumbers(t *testing.T) {
	cityHall := geo.Point{Lat: -34.9057, Lng: -56.1862}

	requireWithinMeters(t, 100, cityHall, requireBestResult(t, servertest.Start(t), "18 de Julio 1360"))
}

func TestTypedFormsGiveTheExpectedLabel(t *testing.T) {
	server := servertest.Start(t)
	for expectedLabel, texts := range map[string][]string{
		"José Ellauri 350": {
			"Ellauri 350", "  JOSE   ELLAURI350 ", "J. Ellauri N° 350", "Ellauri nro. 350", "Ellauri #350", "Ellauri, 350",
			"350 Ellauri", "calle Ellauri 350", "Elauri 350", "Ellarui 350", "Ellauri 350 Punta Carretas",
			"Ellauri 350, Punta Carretas, Montevideo, Uruguay", "Ellauri 350, 11300 Montevideo", "Punta Carretas, Ellauri 350",
			"Edificio Las Olas, Ellauri 350", "Ellauri, José 350",
		},
		"Av. 18 de Julio 1234": {
			"18 de Julio 1234", "Avda. 18 de julio 1.234", "dieciocho de julio 1234", "18 de Julio 1234/501", "18 de Julio 1234-501",
			"18 de Julio 1234 apto. 501", "18 de Julio 1234 ap 3B", "18 de Julio 1234, 5º piso, unidad 502",
			"18 de Julio 1234 Local B-1 - Farmacia", "18 de Julio 1234 L.3", "18 de Julio 1234 esq. Yí",
		},
		"Av. Gral. Eugenio Garzón 1975 bis":    {"Av. Garzón 1975 Bis, Colón, Montevideo", "garzon 1975bis"},
		"Bv. Gral. Artigas 1149":               {"Bvar. Artigas 1149", "Br. Artigas 1149", "Bulevar General Artigas 1149"},
		"Av. Dr. Luis Alberto de Herrera 1290": {"Luis A. de Herrera 1290", "L.A. de Herrera 1290"},
		"Rbla. República del Perú 1100":        {"Rambla Rep. del Peru 1100", "Rbla. Perú 1100"},
		"Treinta y Tres 1400":                  {"Treinta y Tres 1400", "33 1400"},
		"Maldonado 1859":                       {"Maldonado 1859, casi Emilio Frugoni"},
		"Cno. Maldonado 5502":                  {"Camino Maldonado 5502"},
		"Colonia 1234":                         {"Colonia 1234", "Colonia 1234, Centro"},
		"Av. Gral. Rivera al 3000":             {"Rivera al 3000"},
		"Colorado al 1650":                     {"Colorado 1500 - 1800"},
		"Av. Brasil esq. Libertad": {
			"Av. Brasil esq. Libertad", "Brasil y Libertad", "Brasil casi Libertad", "Brasil & Libertad", "Brasil and Libertad",
			"Av. Brasil s/n esquina Libertad, Pocitos", "Brasil y Libertad Pocitos", "Brasil s/n y Libertad",
		},
		"Av. Brasil esq. Rbla. República del Perú":        {"Av. Brasil y la Rambla"},
		"Av. 18 de Julio esq. Ejido":                      {"18 y Ejido", "18 de Julio y Ejido"},
		"Bv. Gral. Artigas esq. 21 de Setiembre":          {"Bv. Artigas y 21 de Septiembre"},
		"Colonia esq. Minas":                              {"Colonia esq. Minas", "Colonia y Minas"},
		"Sarandí esq. Treinta y Tres":                     {"Sarandí y Treinta y Tres", "Sarandi y 33"},
		"Av. Gral. Rivera esq. Bv. José Batlle y Ordóñez": {"Rivera y Batlle y Ordóñez", "Rivera y Propios"},
		"Bv. José Batlle y Ordóñez":                       {"Batlle y Ordóñez"},
		"Colonia entre Ejido y Yaguarón":                  {"Colonia entre Ejido y Yaguarón", "Colonia e/ Ejido y Yaguaron"},
		"El Remanso esq. Los Muergos":                     {"Calle 20 y 27, Punta del Este", "El Remanso y Los Muergos"},
		"Av. Juan Gorlero esq. Los Meros":                 {"Gorlero y 28", "Av. Gorlero esq. Calle 28"},
		"Av. Franklin D. Roosevelt":                       {"Av. Roosevelt Pda. 7", "Av. Roosevelt Parada 10 y 1/2"},
		"Mansa":                                           {"Parada 5 de la Mansa", "Playa Mansa"},
		"La Barra":                                        {"Ruta 10 km 161, La Barra", "Manzana 40 Solar 8, La Barra"},
		"Orinoco 5011":                                    {"Orinoo 5011", "Orinoko 5011"},
		"Teatro Solís":                                    {"teatro solis"},
	} {
		for _, text := range texts {
			assert.Equal(t, expectedLabel, requireBestResult(t, server, text).Label, "label for %q", text)
		}
	}
}

func TestResultStatesItsPrecision(t *testing.T) {
	server := servertest.Start(t)
	for text, expected := range map[string]api.GeocodePrecision{
		"Av. Brasil 2800":               api.GeocodePrecisionAddress,
		"Av. Brasil y Libertad":         api.GeocodePrecisionIntersection,
		"Av. Brasil":                    api.GeocodePrecisionStreet,
		"Av. Brasil 99999":              api.GeocodePrecisionStreet,
		"Benito Blanco 2268":            api.GeocodePrecisionStreet,
		"Av. Brasil al 2800":            api.GeocodePrecisionStreet,
		"Av. Brasil y Sarandí":          api.GeocodePrecisionStreet,
		"Pocitos":                       api.GeocodePrecisionNeighborhood,
		"Calle Inexistente 12, Pocitos": api.GeocodePrecisionNeighborhood,
		"Piriápolis":                    api.GeocodePrecisionLocality,
	} {
		assert.Equal(t, expected, requireBestResult(t, server, text).Precision, "precision for %q", text)
	}
}

func TestUnknownAddressHasNoResults(t *testing.T) {
	server := servertest.Start(t)
	for _, text := range []string{
		"av", "asdfgh", "1234", "%", "(", "😀", "Calle Falsa 123", "Calle Inexistente 9999, Montevideo",
		"221B Baker Street, London", "Local 116", "Mz.223 S.15", "Parada 10 y 1/2", "Ruta 10 km 161",
	} {
		assert.Empty(t, geocodeText(server, text), "results for %q", text)
	}
}

func TestHalfTypedNameIsOnlyASuggestion(t *testing.T) {
	result := requireBestResult(t, servertest.Start(t), "Av. Bras")

	require.Equal(t, "Av. Brasil", result.Label)
	require.True(t, result.Partial)
}

func TestNameOfTwoTownsIsOnlyASuggestion(t *testing.T) {
	require.True(t, requireBestResult(t, servertest.Start(t), "La Paloma", "city=other").Partial)
}

func TestCityChoosesBetweenStreetsOfTheSameName(t *testing.T) {
	server := servertest.Start(t)

	require.Equal(t, "Montevideo", requireBestResult(t, server, "Sarandí 600", "city=montevideo").Locality)
	require.Equal(t, "Maldonado", requireBestResult(t, server, "Sarandí 600", "city=punta_del_este").Locality)
}

func TestCityDoesNotHideAnAddressElsewhere(t *testing.T) {
	require.Equal(t, api.CityPuntaDelEste, requireBestResult(t, servertest.Start(t), "Gorlero 800", "city=montevideo").City)
}

func TestTypedTownOverridesTheCity(t *testing.T) {
	require.Equal(t, "Salto", requireBestResult(t, servertest.Start(t), "Sarandí 600, Salto", "city=montevideo").Locality)
}

func TestSurnameOfACrossStreetIsNotReadAsATown(t *testing.T) {
	require.Equal(t, "Av. Brasil 2800", requireBestResult(t, servertest.Start(t), "Av. Brasil 2800 esq. Inexistente Rocha").Label)
}

func TestTypedInformalNeighborhoodIsKept(t *testing.T) {
	require.Equal(t, "Goes", requireBestResult(t, servertest.Start(t), "Gral. Flores 2400, Goes").Neighborhood)
}

func TestTypedNeighborhoodSelectsThePartOfALongStreet(t *testing.T) {
	require.Equal(t, "Malvín", requireBestResult(t, servertest.Start(t), "Av. Rivera, Malvín").Neighborhood)
}

func TestPrecisionFilterListsTownsOnly(t *testing.T) {
	results := geocodeText(servertest.Start(t), "punta", "precision=locality")

	require.Len(t, results, 5)
	for _, result := range results {
		require.Equal(t, api.GeocodePrecisionLocality, result.Precision)
	}
}

func TestEmptyTextIsRefused(t *testing.T) {
	servertest.Start(t).Visitor.Get("/geocode?q=").RequireProblem(http.StatusBadRequest, "invalid_input")
}

func TestOverlongTextIsRefused(t *testing.T) {
	servertest.Start(t).Visitor.Get("/geocode?q="+strings.Repeat("a", 301)).RequireFieldError("q", "too_long")
}

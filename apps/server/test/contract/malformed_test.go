package contract_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

var (
	malformedBodies = []string{"", "{", `{"a":1}{`, "\xff\xfe", `{"\u0000":1}`, strings.Repeat("[", 20_000), strings.Repeat(`{"a":`, 50) + "1" + strings.Repeat("}", 50)}
	// jsonScalarPattern captures the value of each field in a cursor's JSON.
	jsonScalarPattern = regexp.MustCompile(`":("[^"]*"|[^,{}]+)`)
)

func TestMalformedParameterGetsNoServerError(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	newScenario(t, server, moderator).fillLists()
	for _, operation := range loadOperations(t) {
		if len(operation.parameters) == 0 {
			continue
		}
		t.Run(operation.id, func(t *testing.T) {
			s := newScenario(t, server, findAllowedRole(operation))
			prepared := s.prepareRequest(operation)
			for _, parameter := range operation.parameters {
				for _, value := range append(listBadValues(parameter.Value.Schema.Value, nil), "\xff", "NaN", "-Inf") {
					s.sendParameter(prepared, parameter.Value, fmt.Sprint(value))
				}
			}
		})
	}
}

func TestMalformedBodyGetsNoServerError(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, operation := range loadOperations(t) {
		t.Run(operation.id, func(t *testing.T) {
			s := newScenario(t, server, findAllowedRole(operation))
			prepared := s.prepareRequest(operation)
			var bodies []any
			for _, body := range malformedBodies {
				bodies = append(bodies, []byte(body))
			}
			if operation.bodySchema != nil {
				bodies = append(bodies, listBadValues(operation.bodySchema, convertToUntyped(t, prepared.body))...)
			}
			for _, prepared.body = range bodies {
				s.assertNoServerError(s.caller, prepared)
			}
		})
	}
	t.Run("the accepted values break no read", func(t *testing.T) {
		s := newScenario(t, server, moderator)
		for _, operation := range loadOperations(t) {
			if operation.method == http.MethodGet {
				s.assertNoServerError(s.caller, s.prepareRequest(operation).withQueryParameter("limit", "100"))
			}
		}
	})
}

func TestOriginWhosePositionUnderflowsIsAccepted(t *testing.T) {
	s := newScenario(t, startServer(t), visitor)
	s.createProvider(s.author)
	s.Visitor.Get("/providers?sort=distance&lat=89.9999999&lng=1e-320").RequireStatus(http.StatusOK)
}

func TestCursorWithExtremeValuesGetsNoServerError(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filled := newScenario(t, server, moderator)
	filled.fillLists()
	for _, operation := range loadOperations(t) {
		if operation.findQueryParameter("cursor") == nil {
			continue
		}
		t.Run(operation.id, func(t *testing.T) {
			s := newScenario(t, server, visitor)
			client := s.Visitor.WithToken(filled.caller.Token)
			for _, ordered := range listOrders(s.prepareRequest(operation).withQueryParameter("limit", "1")) {
				page := servertest.Decode[struct{ NextCursor string }](s.sendRequest(client, ordered), http.StatusOK)
				require.NotEmpty(t, page.NextCursor, "fillLists must give this list two items for %v", ordered.query)
				for _, cursor := range listExtremeCursors(t, page.NextCursor) {
					s.assertNoServerError(client, ordered.withQueryParameter("cursor", cursor))
				}
			}
		})
	}
}

// listOrders returns a request for each of a list's sort orders, since each has its own cursor.
func listOrders(prepared request) []request {
	orders := []request{prepared}
	if prepared.operation.findQueryParameter("q") != nil {
		orders = append(orders, prepared.withQueryParameter("q", "Pocitos"))
	}
	if parameter := prepared.operation.findQueryParameter("sort"); parameter != nil {
		for _, value := range parameter.Schema.Value.Enum {
			orders = append(orders, prepared.withQueryParameter("sort", fmt.Sprint(value)))
		}
	}
	return orders
}

// listExtremeCursors replaces each value in validCursor in turn, and keeps its encoding valid.
func listExtremeCursors(t *testing.T, validCursor string) (cursors []string) {
	decoded, err := base64.RawURLEncoding.DecodeString(validCursor)
	require.NoError(t, err)
	keyJSON := string(decoded)
	replacements := []string{"null", `"\u0000"`}
	for _, number := range extremeNumbers {
		replacements = append(replacements, number.String())
	}
	for _, timestamp := range extremeTimes {
		replacements = append(replacements, strconv.Quote(timestamp))
	}
	for _, match := range jsonScalarPattern.FindAllStringSubmatchIndex(keyJSON, -1) {
		for _, replacement := range replacements {
			cursors = append(cursors, base64.RawURLEncoding.EncodeToString([]byte(keyJSON[:match[2]]+replacement+keyJSON[match[3]:])))
		}
	}
	require.NotEmpty(t, cursors, "cursor %s has no JSON field", keyJSON)
	return cursors
}

func (s *scenario) sendParameter(prepared request, parameter *openapi3.Parameter, value string) {
	switch {
	case parameter.In == openapi3.ParameterInQuery:
		s.assertNoServerError(s.caller, prepared.withQueryParameter(parameter.Name, value))
	// An empty segment would name another route.
	case parameter.In == openapi3.ParameterInPath && value != "":
		prepared.pathParameter = value
		s.assertNoServerError(s.caller, prepared)
	// net/http sends no header that contains NUL.
	case parameter.In == openapi3.ParameterInHeader && !strings.Contains(value, "\x00"):
		s.assertNoServerError(s.caller.WithHeader(parameter.Name, value), prepared)
	}
}

func (s *scenario) assertNoServerError(client *servertest.Client, r request) {
	if response := s.sendRequest(client, r); response.Status >= http.StatusInternalServerError {
		assert.Fail(s.t, "server error", "status %d for path parameter %q, query %q and body %.400s", response.Status, r.pathParameter, r.query, fmt.Sprint(r.body))
	}
}

func convertToUntyped(t *testing.T, value any) (untyped any) {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &untyped))
	return untyped
}

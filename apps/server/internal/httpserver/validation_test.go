package httpserver_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func TestStringsAreNormalized(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	response := member.Patch("/me", servertest.Body{"displayName": "\uFEFF Luci\u0301a \r\n"})
	require.Equal(t, "Lucía", *servertest.Decode[api.User](response, http.StatusOK).DisplayName)
}

func TestFieldErrorNamesTheLimit(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	problem := member.Patch("/me", servertest.Body{"displayName": strings.Repeat("😀", 41)}).RequireProblem(http.StatusBadRequest, "invalid_input")
	require.Equal(t, []api.FieldError{{Field: "displayName", Code: "too_long", Limit: new(40.0)}}, problem.FieldErrors)
}

func TestLengthCountsCodePoints(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	member.Patch("/me", servertest.Body{"displayName": strings.Repeat("😀", 40)}).RequireStatus(http.StatusOK)
}

func TestKeyInAnotherLetterCaseCannotBypassValidation(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	member.Patch("/me", servertest.Body{"DISPLAYNAME": "x"}).RequireProblem(http.StatusBadRequest, "invalid_input")
}

func TestNULIsRefused(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	member.Patch("/me", servertest.Body{"displayName": "An\x00a"}).RequireFieldError("displayName", "invalid")
}

func TestDeepNestingIsRefused(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	nested := json.RawMessage(strings.Repeat("[", 50) + strings.Repeat("]", 50))
	problem := member.Patch("/me", servertest.Body{"displayName": nested}).RequireProblem(http.StatusBadRequest, "invalid_input")
	require.Contains(t, problem.Detail, "nested")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	member.Patch("/me", servertest.Body{"displayName": strings.Repeat("a", 513<<10)}).RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestMalformedPathIDIsNotFound(t *testing.T) {
	servertest.Start(t).Visitor.Get("/questions/00000000-0000").RequireProblem(http.StatusNotFound, "not_found")
}

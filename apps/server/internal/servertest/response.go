package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"rambla"
	"rambla/internal/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := rambla.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Response is a response that has been read in full.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus fails the test on any other status.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.500s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with this status and code.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) api.Problem {
	r.t.Helper()
	problem := Decode[api.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, problem.Detail)
	return problem
}

// RequireFieldError fails the test unless the response is a 400 with this code for field.
func (r *Response) RequireFieldError(field, expectedCode string) {
	r.t.Helper()
	codesByField := map[string]string{}
	for _, fieldError := range r.RequireProblem(http.StatusBadRequest, "invalid_input").FieldErrors {
		codesByField[fieldError.Field] = fieldError.Code
	}
	require.Equal(r.t, expectedCode, codesByField[field], "field errors: %v", codesByField)
}

func (r *Response) requireContractConformance(request *http.Request) {
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(r.t, err, "%s %s is not in openapi.yaml", request.Method, request.URL.Path)
	err = openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(r.Header.Get("Content-Type"), "json"),
		},
	})
	require.NoError(r.t, err, "response to %s %s violates openapi.yaml", request.Method, request.URL.Path)
}

package httpserver

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/moderation"
)

const (
	maxJSONBodyBytes = 512 << 10
	// maxMultipartBodyBytes holds a 5 MB photo and its multipart framing.
	maxMultipartBodyBytes = 5<<20 + 64<<10
)

// validateRequest normalizes the query and the JSON body of r in place and checks them against the contract.
func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	if err := validateParameters(r, route); err != nil || route.Operation.RequestBody == nil {
		return err
	}
	schema := findJSONBodySchema(route.Operation)
	if schema == nil {
		r.Body = http.MaxBytesReader(w, r.Body, maxMultipartBodyBytes)
		return http.NewResponseController(w).SetReadDeadline(time.Now().Add(uploadBodyTimeout))
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apierror.New(http.StatusRequestEntityTooLarge, "body_too_large", "request body exceeds %d bytes", maxJSONBodyBytes)
	}
	if err != nil {
		return apierror.NewUnreadableBody(err)
	}
	normalizedBody, err := validateJSON(body, schema)
	r.Body = io.NopCloser(bytes.NewReader(normalizedBody))
	return err
}

func findJSONBodySchema(definition *openapi3.Operation) *openapi3.Schema {
	if mediaType, ok := definition.RequestBody.Value.Content["application/json"]; ok {
		return mediaType.Schema.Value
	}
	return nil
}

func validateParameters(r *http.Request, route *routers.Route) error {
	query, err := normalizeQuery(r.URL.RawQuery)
	if err != nil {
		return err
	}
	r.URL.RawQuery = query.Encode()
	input := &openapi3filter.RequestValidationInput{
		Request: r, Route: route, QueryParams: query, PathParams: map[string]string{},
		Options: &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, parameters := range []openapi3.Parameters{route.PathItem.Parameters, route.Operation.Parameters} {
		for _, parameter := range parameters {
			name := parameter.Value.Name
			if parameter.Value.In == openapi3.ParameterInQuery && !parameter.Value.Required && !query.Has(name) {
				continue
			}
			if parameter.Value.In == openapi3.ParameterInPath {
				input.PathParams[name] = r.PathValue(name)
			}
			if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
				return convertValidationErrors(name, err)
			}
		}
	}
	return nil
}

// validateJSON returns the value that it validated, encoded again, so that the handler cannot
// decode the original bytes differently.
func validateJSON(body []byte, schema *openapi3.Schema) ([]byte, error) {
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, apierror.NewInvalidInput("request body is not valid JSON: " + err.Error())
	}
	value, err := normalizeJSON(nil, value)
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value, openapi3.MultiErrors(), openapi3.VisitAsRequest()); err != nil {
		return nil, convertValidationErrors("", err)
	}
	fields, _ := value.(map[string]any)
	if err := moderation.RefuseObjectionableText(fields); err != nil {
		return nil, err
	}
	return json.Marshal(value)
}

// convertValidationErrors turns kin-openapi's errors into a 400. parameterName is empty for a body.
func convertValidationErrors(parameterName string, err error) error {
	causes, ok := errors.AsType[openapi3.MultiError](err)
	if !ok {
		causes = openapi3.MultiError{err}
	}
	var details []string
	var fieldErrors []api.FieldError
	for _, cause := range causes {
		fieldError, reason := api.FieldError{Field: parameterName, Code: "invalid"}, "is missing or has an invalid format"
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](cause); ok {
			fieldError.Field = cmp.Or(parameterName, strings.Join(schemaError.JSONPointer(), "."))
			fieldError.Code, fieldError.Limit = classifySchemaError(schemaError)
			reason = schemaError.Reason
		}
		details = append(details, cmp.Or(fieldError.Field, "body")+": "+reason)
		fieldErrors = append(fieldErrors, fieldError)
	}
	return apierror.NewInvalidInput(strings.Join(details, "; "), fieldErrors...)
}

func classifySchemaError(schemaError *openapi3.SchemaError) (code string, limit *float64) {
	// A nullable reference is written as an allOf, whose error wraps the violated rule.
	if cause, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok && schemaError.SchemaField == "allOf" {
		return classifySchemaError(cause)
	}
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required", "nullable":
		return "required", nil
	case "minLength":
		return "too_short", new(float64(schema.MinLength))
	case "maxLength":
		return "too_long", new(float64(*schema.MaxLength))
	case "minItems":
		return "too_few", new(float64(schema.MinItems))
	case "maxItems":
		return "too_many", new(float64(*schema.MaxItems))
	case "minimum":
		return "too_small", schema.Min
	case "maximum":
		return "too_large", schema.Max
	default:
		return "invalid", nil
	}
}

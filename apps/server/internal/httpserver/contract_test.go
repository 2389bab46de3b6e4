package httpserver_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"rambla"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	require.NoError(t, contract.Validate(t.Context()))
}

// encoding/json matches keys without regard to case, so an open object would let "TITLE" skip the limits of "title".
func TestEveryRequestObjectRefusesUnknownFields(t *testing.T) {
	contract, err := rambla.LoadContract()
	require.NoError(t, err)
	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			if operation.RequestBody == nil {
				continue
			}
			if mediaType := operation.RequestBody.Value.Content["application/json"]; mediaType != nil {
				requireClosedObjects(t, operation.OperationID, mediaType.Schema.Value)
			}
		}
	}
}

func requireClosedObjects(t *testing.T, path string, schema *openapi3.Schema) {
	if len(schema.Properties) > 0 {
		require.Equal(t, new(false), schema.AdditionalProperties.Has, "%s needs additionalProperties: false", path)
	}
	for name, property := range schema.Properties {
		requireClosedObjects(t, path+"."+name, property.Value)
	}
	for _, part := range schema.AllOf {
		requireClosedObjects(t, path, part.Value)
	}
	if schema.Items != nil {
		requireClosedObjects(t, path+"[]", schema.Items.Value)
	}
}

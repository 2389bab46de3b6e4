// Package contract_test holds the tests that cover every operation in openapi.yaml.
package contract_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"rambla"
	"rambla/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

type operation struct {
	id, method, path string
	parameters       openapi3.Parameters
	// bodySchema is nil unless the operation takes a JSON body.
	bodySchema *openapi3.Schema
}

func loadOperations(t *testing.T) []operation {
	contract, err := rambla.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for _, path := range slices.Sorted(maps.Keys(contract.Paths.Map())) {
		pathItem := contract.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(pathItem.Operations())) {
			definition := pathItem.GetOperation(method)
			loaded := operation{id: definition.OperationID, method: method, path: path, parameters: slices.Concat(pathItem.Parameters, definition.Parameters)}
			if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				loaded.bodySchema = body.Value.Content["application/json"].Schema.Value
			}
			operations = append(operations, loaded)
		}
	}
	return operations
}

func (o operation) findQueryParameter(name string) *openapi3.Parameter {
	return o.parameters.GetByInAndName(openapi3.ParameterInQuery, name)
}

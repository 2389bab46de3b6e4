// Package rambla embeds the OpenAPI contract of the HTTP API.
package rambla

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate sh -c "go tool -modfile=tools/generate/go.mod yq eval-all --yaml-fix-merge-anchor-to-spec --from-file openapi/merge.yq openapi/base.yaml openapi/features/*.yaml > openapi.yaml"
//go:generate sh -c "go tool -modfile=tools/generate/go.mod yq --from-file openapi/pointers.yq openapi.yaml | go tool -modfile=tools/generate/go.mod oapi-codegen -config openapi/codegen.yaml /dev/stdin"

//go:embed openapi.yaml
var contractYAML []byte

// LoadContract parses openapi.yaml once. Callers share the result and must not modify it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contractYAML)
})

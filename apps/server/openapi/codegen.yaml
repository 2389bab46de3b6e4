package: api
output: internal/api/api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  skip-prune: true
  # Operations with this tag are mounted by hand in internal/httpserver.
  exclude-tags: [transport]

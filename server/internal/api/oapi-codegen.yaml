package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The WebSocket messages are schemas that no operation references.
  skip-prune: true
  prefer-skip-optional-pointer: true
  name-normalizer: ToCamelCaseWithInitialisms

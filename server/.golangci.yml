version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocognit
    - gocritic
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        domain:
          files: ['**/internal/event/*.go', '!$test']
          deny:
            - pkg: groundtrack/server
              desc: package event imports no sibling package
    gocognit:
      min-complexity: 25
  exclusions:
    # Exempts Close, Flush and the fmt.Print family from errcheck.
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [groundtrack/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

run:
  allow-parallel-runners: true

# Only this one: the benchmark’s peer has an install of its own.
packages:
  - .
nodeLinker: hoisted
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver
overrides:
  # Metro resolves tslib 1 to a module that throws as it loads.
  pdf-lib>tslib: ^2.8.1

# Only this one: the benchmark’s peer has an install of its own.
packages:
  - .
ignoredBuiltDependencies:
  - unrs-resolver
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
overrides:
  # Metro resolves tslib 1 to a module that throws as it loads.
  pdf-lib>tslib: ^2.8.1
patchedDependencies:
  '@shopify/flash-list@2.0.2': patches/@shopify__flash-list@2.0.2.patch
verifyDepsBeforeRun: install

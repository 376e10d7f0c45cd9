# Only this one: the benchmark’s peer has an install of its own.
packages:
  - .
nodeLinker: hoisted
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - unrs-resolver

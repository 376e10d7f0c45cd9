// ESLint's import/no-cycle overlooks imports of types, and cycles between folders.
module.exports = {
  forbidden: [
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-cycle-between-features',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/(features|parts)/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    includeOnly: '^(app|src|server)/',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest runs CommonJS, and cannot follow the import() by which exports load their libraries.
    overrides: [
      {
        test: (file) => /features[\\/]export[\\/]plan/.test(file ?? ''),
        env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
      },
    ],
  };
};

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const globals = require('globals');
const typescript = require('typescript-eslint');

const APP = ['app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const SOURCE = [...APP, 'server/**/*.ts', '{scripts,demo,bench}/**/*.ts'];

/** Each layer, and the layers that it may import. */
const LAYERS = {
  domain: [],
  core: ['domain'],
  services: ['core', 'domain'],
  db: ['core', 'domain'],
  sync: ['db', 'services', 'core', 'domain'],
  stores: ['sync', 'db', 'services', 'core', 'domain'],
  components: ['core', 'domain'],
  parts: ['components', 'stores', 'sync', 'db', 'services', 'core', 'domain'],
  features: ['parts', 'components', 'stores', 'sync', 'db', 'services', 'core', 'domain'],
  app: ['features', 'components', 'stores', 'core'],
  server: ['domain'],
};

const notOnHermes = (object, property) => ({
  ...(object && { object }),
  property,
  message: 'Hermes lacks this, though Jest and Chromium have it.',
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/node_modules', '.expo', 'data', 'data-demo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // TypeScript checks these, and ESLint would parse every dependency to do it again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  // RxDB is installed only when the benchmark runs.
  { files: ['bench/peer/*'], rules: { 'import/no-unresolved': ['error', { ignore: ['^rxdb'] }] } },
  { files: ['__tests__/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: SOURCE,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { boundaries },
    settings: {
      'boundaries/elements': Object.keys(LAYERS).map((type) => ({
        type,
        mode: 'full',
        pattern: ['app', 'server'].includes(type) ? `${type}/**/*` : `src/${type}/**/*`,
      })),
    },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          rules: Object.entries(LAYERS).map(([type, below]) => ({
            from: { type },
            allow: { to: { type: [type, ...below] } },
          })),
        },
      ],
    },
  },
  {
    files: ['src/{features,parts}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/features/*/*', '@/parts/*/*', '../*'],
              message: 'Use another feature or part through its index.',
            },
          ],
        },
      ],
    },
  },
  {
    files: APP,
    ignores: ['src/components/Tappable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/^(Pressable|Button|Touchable.*)$/]',
          message: 'Use Tappable, which ignores a second tap.',
        },
      ],
    },
  },
  {
    files: APP,
    ignores: ['src/core/clock.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use now() from @/core/clock.' },
        ...['toSorted', 'formatToParts'].map((method) => notOnHermes(null, method)),
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((name) =>
          notOnHermes('Intl', name),
        ),
        ...['Object', 'Map'].map((type) => notOnHermes(type, 'groupBy')),
        notOnHermes('Array', 'fromAsync'),
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
    },
  },
]);

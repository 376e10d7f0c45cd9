const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'd3-',
  'internmap',
  '@shopify/flash-list',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
  roots: ['<rootDir>/__tests__/phone', '<rootDir>/src', '<rootDir>/app'],
  globalSetup: '<rootDir>/__tests__/phone/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/phone/support/stopServer.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/phone/support/fakeDevice.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  // The presets leave out .mjs, which is all that d3 offers.
  transform: {
    '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED.join('|')})`,
    'babel-preset',
    '/plugin/',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/__tests__/phone/support/noStyles.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 400_000,
  // Also keeps tests out of Jest's own process, which the app's timers would never let end.
  workerIdleMemoryLimit: '1GB',
};

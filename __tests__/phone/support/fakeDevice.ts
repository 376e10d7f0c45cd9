/* eslint-disable @typescript-eslint/no-require-imports -- mock factories cannot use imports */

// Only the phone is faked: its storage, keychain, radio, GPS and random numbers.

jest.mock('@react-native-async-storage/async-storage', () => require('./fakeDisk').asyncStorage);
jest.mock('@react-native-community/netinfo', () => require('./fakeRadio').netInfo);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));
jest.mock('expo-secure-store', () => require('./fakeKeychain').secureStore);
jest.mock('@react-native-community/datetimepicker', () => require('./fakeClockPicker').library);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakeModal').library);
jest.mock('react-native-webview', () => require('./fakeWebView').library);
jest.mock('expo-image-picker', () => require('./fakeCamera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./fakeCamera').imageManipulator);
jest.mock('expo-location', () => require('./fakeGps').expoLocation);
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', languageCode: 'en', decimalSeparator: '.' }];
  const calendars = [{ timeZone: 'Europe/Madrid', firstWeekday: 2 }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Without a layout, a list measures itself as empty.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(640),
    measureFirstChildLayout: box(640),
    measureItemLayout: box(64),
  };
});

// The presets replace fetch with one that needs a native module.
global.fetch = (url, { method, headers, body, signal } = {}) =>
  new Promise((resolve, reject) => {
    if (!require('./fakeRadio').radio.carries(url, headers)) return reject(new Error('No network'));
    // No kept connections: the server may close one while Jest is busy compiling a screen.
    const options = { method, headers, agent: false };
    const request = require('node:http').request(url, options, (response) =>
      // As expo/fetch, which phones have: the body is a stream.
      resolve({
        status: response.statusCode,
        ok: response.statusCode < 300,
        headers: { get: (name) => response.headers[name.toLowerCase()] ?? null },
        body: require('node:stream').Readable.toWeb(response),
      }),
    );
    signal?.addEventListener('abort', () => request.destroy(new Error('Aborted')));
    request.on('error', reject).end(body);
  });

import { afterEach, expect, test, vi } from 'vitest';

import { serverUrl } from '@/services/serverUrl';

vi.mock('expo-constants', () => ({ default: {} }));
afterEach(() => vi.unstubAllEnvs());

function inReleaseBuild(address) {
  vi.stubGlobal('__DEV__', false);
  vi.stubEnv('EXPO_PUBLIC_API_URL', address);
  return serverUrl();
}

test.each(['https://farm.example', 'http://localhost:8787', 'http://127.0.0.1', 'http://[::1]:80'])(
  'a release build talks to %s',
  (address) => expect(inReleaseBuild(`${address}/`)).toBe(address),
);

test.each([
  undefined,
  'farm.example',
  'http://farm.example',
  'http://192.168.1.20:8787',
  'http://localhost.farm.example',
  'http://localhost:80@farm.example',
])('a release build refuses %s', (address) => {
  expect(() => inReleaseBuild(address)).toThrow('https');
});

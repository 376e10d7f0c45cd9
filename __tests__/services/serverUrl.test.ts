import { afterEach, expect, test, vi } from 'vitest';

import { readInviteCode, readServerAddress } from '@/domain/addresses';
import { presetServer } from '@/services/serverUrl';

vi.mock('expo-constants', () => ({ default: {} }));
afterEach(() => vi.unstubAllEnvs());

function inReleaseBuild(address) {
  vi.stubGlobal('__DEV__', false);
  vi.stubEnv('EXPO_PUBLIC_API_URL', address);
  return presetServer();
}

test.each(['https://farm.example', 'http://localhost:8787', 'http://127.0.0.1', 'http://[::1]:80'])(
  'a release build offers %s',
  (address) => expect(inReleaseBuild(`${address}/`)).toBe(address),
);

test.each([
  undefined,
  'farm.example',
  'http://farm.example',
  'http://192.168.1.20:8787',
  'http://localhost.farm.example',
  'http://localhost:80@farm.example',
])('a release build with the preset %s asks for an address', (address) => {
  expect(inReleaseBuild(address)).toBeNull();
});

test.each([
  'farm.example',
  ' Farm.Example/ ',
  'HTTPS://farm.example:443/log?plot=1',
  'Join North Oaks: https://farm.example/join?code=ABCD2345 (7 days)',
])('"%s" is the server farm.example', (typed) => {
  expect(readServerAddress(typed)).toEqual({ server: 'https://farm.example' });
});

test.each([
  ['http://farm.example', 'notSecure'],
  ['http://127.0.0.1.farm.example', 'notSecure'],
  ['ana@farm.example', 'notAnAddress'],
  ['https://farm.example@other.example', 'notAnAddress'],
  ['my farm', 'notAnAddress'],
  ['javascript:alert(1)', 'notAnAddress'],
  ['ftp://farm.example', 'notAnAddress'],
])('"%s" is refused as %s', (typed, problem) => {
  expect(readServerAddress(typed)).toEqual({ problem });
});

test('an invite is read from its code or from a message with its link', () => {
  expect(readInviteCode(' abcd-2345')).toBe('ABCD2345');
  expect(readInviteCode('Join us: https://farm.example/join?code=ABCD2345.')).toBe('ABCD2345');
  expect(readInviteCode('https://farm.example/join?code=ABCD')).toBeNull();
});

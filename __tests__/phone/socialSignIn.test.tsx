import { fork } from 'node:child_process';
import { createHash, getRandomValues } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';

import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { keychain } from '@/services/keychain';

import { redirectSystemPath } from '../../app/+native-intent';
import { launch, press } from './support/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

/** The system's browser sheet: it follows redirects until one leads back to the app. */
async function browse(url, returnTo) {
  if (url.startsWith(returnTo)) return { type: 'success', url };
  const [response] = await once(get(url, { agent: false }), 'response');
  return browse(response.resume().headers.location, returnTo);
}

const sharedServer = process.env.EXPO_PUBLIC_API_URL;
let server;

beforeAll(async () => {
  server = fork(require.resolve('./support/providerProcess.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TEST_DATABASE_URL: '' },
  });
  [process.env.EXPO_PUBLIC_API_URL] = await once(server, 'message');
  Constants.executionEnvironment = 'bare';
  Object.assign(Crypto, {
    getRandomValues,
    digestStringAsync: async (_, data) => createHash('sha256').update(data).digest('base64'),
  });
});

afterAll(() => {
  process.env.EXPO_PUBLIC_API_URL = sharedServer;
  server.disconnect();
});

async function tryProvider(name, sheet) {
  openAuthSessionAsync.mockClear().mockImplementation(sheet);
  await press(`Continue with ${name}`);
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
}

const settled = () =>
  waitFor(() => expect(screen.getByRole('button', { name: 'Continue with Oak' })).toBeEnabled());

const altered = (from, to) => async (url, returnTo) => {
  const result = await browse(url, returnTo);
  return { ...result, url: result.url.replace(from, to) };
};

test('a provider signs a phone in, but not with a refusal or an answer it did not ask for', async () => {
  const failure = 'The provider did not confirm the sign-in.';
  launch();
  for (const [name, sheet] of [
    ['Hazel', browse],
    ['Oak', altered('state=', 'state=x')],
    ['Oak', altered('provider=oak', 'provider=hazel')],
  ]) {
    await tryProvider(name, sheet);
    await settled();
    expect(screen.getByText(failure)).toBeOnTheScreen();
  }
  await tryProvider('Oak', async () => ({ type: 'cancel' }));
  await settled();
  expect(screen.queryByText(failure)).toBeNull();
  expect(await keychain.read()).toBeNull();

  await tryProvider('Oak', browse);
  await screen.findByRole('button', { name: 'Create farm' });
  expect(JSON.parse(await keychain.read()).user.displayName).toBe('Ana Marín');
});

test('the router follows every link but a provider’s answer', () => {
  const [answer, screenLink] = [
    'truffle-notebook://sign-in?code=c',
    'truffle-notebook://finds/new',
  ];
  expect(redirectSystemPath({ path: answer })).toBeNull();
  expect(redirectSystemPath({ path: screenLink })).toBe(screenLink);
});

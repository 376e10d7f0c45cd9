import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createApi } from '@/services/api';

import appJson from '../../app.json';
import { readSettings } from '../../server/settings';
import { refusal, startProvider } from '../support/provider';
import { expectRefusal } from '../support/server';
import { startStandIn } from '../support/standIn';

const PUBLIC_URL = 'https://farm.example';
const PHONE = `${appJson.expo.scheme}://sign-in`;
const STATE = 'a1b2c3d4e5';

let oak, hazel, pine, server, api;
const logged = [];

beforeAll(async () => {
  [oak, hazel, pine] = await Promise.all([startProvider(), startProvider(), startProvider()]);
  server = await startStandIn({
    log: pino({}, { write: (line) => logged.push(line) }),
    env: {
      PUBLIC_URL,
      SMTP_URL: 'smtp://127.0.0.1',
      ...oak.settings('OAK'),
      ...hazel.settings('HAZEL_COOP'),
      OIDC_HAZEL_COOP_NAME: 'The Co-op',
      OIDC_HAZEL_COOP_RESPONSE_MODE: 'form_post',
      ...pine.settings('PINE'),
    },
  });
  api = createApi(server);
});
afterAll(() => Promise.all([server, oak, hazel, pine].map((one) => one.stop())));

const redirectOf = async (response) => (await response).headers.get('location');
const newVerifier = () => randomBytes(32).toString('base64url');

const start = (provider, codeVerifier, redirectUri = PHONE) =>
  api('POST', '/auth/social/start', {
    provider,
    redirectUri,
    state: STATE,
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });

/** Plays the browser's part, up to the address at which the app is opened again. */
async function authorise(provider = 'oak', redirectUri = PHONE) {
  const codeVerifier = newVerifier();
  const { url } = await start(provider, codeVerifier, redirectUri);
  const callback = await redirectOf(fetch(url, { redirect: 'manual' }));
  const back = new URL(await redirectOf(server.fetch(callback)), callback);
  return { url, back, answer: { ...Object.fromEntries(back.searchParams), codeVerifier } };
}

const redeem = (answer) => api('POST', '/auth/social', answer);

async function signInAs(person, provider = oak, id = 'oak') {
  provider.signsIn({ sub: randomUUID(), ...person });
  return redeem((await authorise(id)).answer);
}

test('a phone and a browser sign in through the server, which alone holds the secret', async () => {
  const config = await api('GET', '/config');
  expect(config.providers).toEqual([
    { id: 'hazel_coop', name: 'The Co-op' },
    { id: 'oak', name: 'Oak' },
    { id: 'pine', name: 'Pine' },
  ]);
  oak.signsIn({ sub: 'ana', name: ' Ana Marín ' });
  const users = [];
  for (const returnTo of [PHONE, `${PUBLIC_URL}/sign-in`]) {
    const { url, back, answer } = await authorise('oak', returnTo);
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      redirect_uri: `${PUBLIC_URL}/auth/social/oak/callback`,
      code_challenge_method: 'S256',
    });
    expect(url).not.toContain('onlyontheserver');
    expect(back.href.split('?')[0]).toBe(returnTo);
    expect(answer.state).toBe(STATE);
    let credentials;
    oak.service.once('beforeResponse', (_, { headers }) => (credentials = headers.authorization));
    const { token, user } = await redeem(answer);
    expect(credentials).toBe(`Basic ${btoa('notebook:onlyontheserver')}`);
    expect(await createApi({ ...server, token })('GET', '/farms')).toEqual({ farms: [] });
    await expectRefusal(redeem(answer), 401, 'signInFailed');
    users.push(user);
  }
  expect(users).toEqual([expect.objectContaining({ displayName: 'Ana Marín' }), users[0]]);
});

test('the same subject at another issuer is another person', async () => {
  const first = await signInAs({ sub: '7' });
  const second = await signInAs({ sub: '7' }, hazel, 'hazel_coop');
  expect(second.user.id).not.toBe(first.user.id);
});

test('a verified address is one account with its email sign-in, in either order', async () => {
  const earlier = await server.signIn('earlier@example.com');
  const joined = await signInAs({ email: 'Earlier@Example.com', email_verified: true });
  expect(joined.user).toEqual(earlier.user);

  const { user } = await signInAs({ email: 'later.on@example.com', email_verified: 'true' });
  expect((await server.signIn('later.on@example.com')).user).toEqual(user);
  expect(user.displayName).toBe('Later On');
});

test('an address that only the userinfo endpoint gives joins too', async () => {
  const { user, email } = await server.signIn();
  oak.service.once('beforeUserinfo', ({ body }) =>
    Object.assign(body, { email, email_verified: true }),
  );
  expect((await signInAs({})).user).toEqual(user);
});

test.each([
  ['is unverified', (email) => ({ email, email_verified: false })],
  ['is unverified, in words', (email) => ({ email, email_verified: 'false' })],
  ['has no verdict', (email) => ({ email })],
  ['only looks alike', (email) => ({ email: email.replace('k', '\u212A'), email_verified: true })],
])('an address that %s neither joins nor captures an email account', async (_, claimsFor) => {
  const email = `k${randomUUID()}@example.com`;
  const before = await signInAs(claimsFor(email));
  const owner = await server.signIn(email);
  const after = await signInAs(claimsFor(email));
  expect(new Set([before, owner, after].map(({ user }) => user.id)).size).toBe(3);
});

test.each([
  ['nonce', { nonce: 'of another attempt' }],
  ['audience', { aud: 'another client' }],
  ['issuer', { iss: 'https://elsewhere.example' }],
  ['expiry', { exp: 1 }],
])('an ID token with the wrong %s is refused', (_, claims) =>
  expectRefusal(signInAs(claims), 401, 'signInFailed'),
);

test('a code is refused without its verifier, or under another issuer’s name', async () => {
  oak.signsIn({ sub: 'ana' });
  for (const change of [{ codeVerifier: newVerifier() }, { iss: hazel.url }]) {
    await expectRefusal(redeem({ ...(await authorise()).answer, ...change }), 401, 'signInFailed');
  }
  expect(await redeem({ ...(await authorise()).answer, iss: oak.url })).toHaveProperty('token');
});

test('a code goes back only to the app', async () => {
  for (const address of ['https://elsewhere.example/sign-in', `${PHONE}.x`, 'other://sign-in']) {
    await expectRefusal(start('oak', newVerifier(), address), 422, 'wrongReturn');
  }
  const odd = server.fetch(`${PUBLIC_URL}/auth/social/oak/callback?code=c&state=//elsewhere.x`);
  expect(await redirectOf(odd)).toMatch(/^\/sign-in\?/);
  await expectRefusal(start('constructor', newVerifier()), 404, 'notFound');
});

test('a refusal, and an answer posted as a form, reach the app', async () => {
  oak.answersOnce(refusal);
  expect((await authorise()).answer).toMatchObject({ error: 'access_denied', state: STATE });

  const asked = new URL((await start('hazel_coop', newVerifier())).url).searchParams;
  expect(asked.get('response_mode')).toBe('form_post');
  const body = new URLSearchParams({ code: 'c', state: asked.get('state') });
  expect(await redirectOf(server.fetch(asked.get('redirect_uri'), { method: 'POST', body }))).toBe(
    `${PHONE}?provider=hazel_coop&state=${STATE}&code=c`,
  );
});

test('a provider that fails or is down is named in the log, and the others still work', async () => {
  pine.service.once('beforeResponse', (response) => (response.statusCode = 503));
  await expectRefusal(signInAs({}, pine, 'pine'), 503, 'providerDown');
  const { answer } = await authorise('pine');
  await pine.whileDown(async () => {
    await expectRefusal(redeem(answer), 503, 'providerDown');
    await expectRefusal(start('pine', newVerifier()), 503, 'providerDown');
    expect(JSON.parse(logged.at(-1))).toMatchObject({ provider: 'pine' });
    expect(logged.join()).not.toMatch(/onlyontheserver|eyJ/);
    expect(await signInAs({})).toHaveProperty('token');
  });
  expect(await signInAs({}, pine, 'pine')).toHaveProperty('token');
});

test('one attempt gets twenty tries', async () => {
  const guess = { provider: 'oak', code: 'guess', codeVerifier: newVerifier() };
  for (let i = 0; i < 20; i++) await expectRefusal(redeem(guess), 401, 'signInFailed');
  await expectRefusal(redeem(guess), 429, 'tooManyRequests');
});

test.each([
  [{ OIDC_OAK_ISSUER: 'https://id.example' }, 'OIDC_OAK_CLIENT_ID is missing.'],
  [{ OIDC_MY_OAK_CLIENT_ID: 'x' }, 'OIDC_MY_OAK_ISSUER is missing.'],
  [{ OIDC_OAK_ISSUER: 'http://id.example' }, 'OIDC_OAK_ISSUER must start with https://.'],
])('the settings %o are refused', (env, line) => expect(() => readSettings(env)).toThrow(line));

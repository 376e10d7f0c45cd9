import { randomUUID } from 'node:crypto';

import { pino } from 'pino';
import { expect, test } from 'vitest';

import { createApi } from '@/services/api';

import { createApp } from '../../server/app';
import { counter } from '../../server/http/rateLimit';
import { readSettings } from '../../server/settings';
import { pushAs } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { jpeg } from '../support/photos';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();

const from = (address, { app = server.app, token = undefined } = {}) =>
  createApi({
    baseUrl: server.baseUrl,
    token,
    fetch: async (url, init) =>
      app.request(url, { ...init, headers: { ...init.headers, 'x-forwarded-for': address } }),
  });

function appWith(env) {
  const [settings, log] = [readSettings(env), pino({ enabled: false })];
  return createApp({ database: server.database, mailer: null, settings, log });
}

/** The same user, at a server on the same database with these settings. */
const withSettings = (env, { token }) => from('192.0.2.9', { app: appWith(env), token });

const ask = (address, email) => from(address)('POST', '/auth/code', { email });
const answer = (address, email, code) => from(address)('POST', '/auth/verify', { email, code });

test('a stranger who keeps guessing does not keep the owner out', async () => {
  const email = 'guessed@example.com';
  const guess = (code) => answer('198.51.100.1', email, code).catch(({ status }) => status);
  await ask('198.51.100.1', email);
  for (let count = 0; count < 20; count++) expect(await guess('x00000')).toBe(401);
  expect(await guess('x00000')).toBe(429);
  // One early guess makes this hour end before the hour of the twenty.
  await counter(server, `wrong ${email}`).reset();

  await ask('192.0.2.1', email);
  expect(server.codeFor(email)).toMatch(/^\d{12}$/);
  for (let count = 0; count < 10; count++) expect(await guess('x00000000000')).toBe(401);
  expect(await answer('192.0.2.1', email, server.codeFor(email))).toHaveProperty('token');
});

test('a stranger who keeps asking for codes neither floods the owner nor keeps them out', async () => {
  const email = 'flooded@example.com';
  const mailed = new Set();
  for (let count = 0; count < 30; count++) {
    await ask(`198.51.100.${count + 10}`, email);
    mailed.add(server.codeFor(email));
  }
  expect(mailed.size).toBe(11);

  for (let signIns = 0; signIns < 2; signIns++) {
    await ask('192.0.2.2', email);
    expect(await answer('192.0.2.2', email, server.codeFor(email))).toHaveProperty('token');
  }
});

const aFarm = () => ({ id: randomUUID(), name: 'North Oaks', timeZone: 'Europe/Madrid' });

test('an account creates farms up to its quota, even when it asks for all at once', async () => {
  const api = withSettings({ MAX_FARMS: '2' }, await server.signIn());
  const farms = Array.from({ length: 5 }, aFarm);
  const replies = await Promise.all(
    farms.map((farm) => api('POST', '/farms', farm).catch((e) => e)),
  );
  expect(replies.filter(({ code }) => code === 'tooManyFarms')).toHaveLength(3);

  const made = farms.find(({ id }) => replies.some((reply) => reply.id === id));
  expect(await api('POST', '/farms', made)).toMatchObject({ id: made.id });
  await api('DELETE', `/farms/${made.id}`);
  expect(await api('POST', '/farms', aFarm())).toMatchObject({ role: 'owner' });
});

test.each([
  ['ana@oaks.example', true],
  ['luc@coop.example', true],
  ['luc@oaks.example', false],
  ['luc@notcoop.example', false],
])('with a list of creators, %s may create a farm: %s', async (email, may) => {
  const env = { FARM_CREATORS: 'Ana@Oaks.example, @coop.example' };
  const creating = withSettings(env, await server.signIn(email))('POST', '/farms', aFarm());
  if (may) expect(await creating).toMatchObject({ role: 'owner' });
  else await expectRefusal(creating, 403, 'noNewFarms');
});

test('a photo past the farm’s quota is refused and not kept', async () => {
  const farm = await createFarm(server);
  const id = randomUUID();
  const photo = Buffer.from(jpeg('Luna'), 'latin1');
  const api = withSettings({ MAX_PHOTO_MB: '0' }, farm.owner);
  await expectRefusal(api('POST', `${farm.path}/media?id=${id}`, photo), 507, 'photosFull');
  await expectRefusal(api('GET', `${farm.path}/media/${id}`), 404, 'notFound');
});

test('a farm at its quota of entries takes no more, and can still be edited', async () => {
  const farm = await createFarm(server);
  const [id] = await farm.add('harvests', [aHarvest(), aHarvest()]);
  const owner = { api: withSettings({ MAX_ENTRIES: '2' }, farm.owner) };
  await expectRefusal(farm.add('harvests', [aHarvest()], owner), 507, 'farmFull');
  const { request } = appWith({ MAX_ENTRIES: '2' });
  const phone = await openPhone({ baseUrl: server.baseUrl, fetch: request }, farm, farm.owner);
  await phone.sync();
  await phone.write('harvests').create(aHarvest());
  await phone.write('harvests').update(phone.row('harvests', id), { weightG: 58 });
  await phone.sync();
  const rows = await farm.rows('harvests');
  expect([rows.length, rows.find((row) => row.id === id).weightG]).toEqual([2, 58]);
  expect(phone.queue.list()).toMatchObject([{ op: 'insert', lastError: { code: 'farmFull' } }]);
});

test('another farm is served between the slices of a heavy push, whose results stay in order', async () => {
  const [busy, quiet] = [await createFarm(server), await createFarm(server)];
  const sale = { date: '2026-01-15', kind: 'income', category: 'Sales', amountCents: 1 };
  const [id] = await busy.add('transactions', [sale]);
  const edits = Array.from({ length: 500 }, (_, n) => [
    'transactions',
    'update',
    { id, amountCents: n },
  ]);
  let isPushing = true;
  const pushing = pushAs(busy.owner, busy, edits).finally(() => (isPushing = false));
  let served = 0;
  for (; isPushing; served++) await quiet.owner.api('GET', `${quiet.path}/members`);
  expect(served).toBeGreaterThan(5);
  expect((await pushing).map(({ status }) => status)).toEqual([422, ...Array(499).fill(200)]);
  expect(await busy.rows('transactions')).toMatchObject([{ amountCents: 499 }]);
});

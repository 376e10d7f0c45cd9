import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { unpackRows } from '@/domain/columns';
import { LIMITS } from '@/domain/limits';
import { columnsOf } from '@/domain/rows';
import { createApi } from '@/services/api';

import { createApp } from '../../server/app';
import { readSettings } from '../../server/settings';
import { fillEveryTable, pushAs } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { expectRefusal } from '../support/server';
import { startStandIn } from '../support/standIn';

const logged = [];
const log = pino({ level: 'trace' }, { write: (line) => logged.push(line) });
let server, url, farm;
beforeAll(async () => {
  server = await startStandIn({ log });
  url = await server.listen();
  farm = await createFarm(server);
});
afterAll(() => server.stop());

/** Another server on the same database. */
const appWith = (env, database = server.database) =>
  createApp({ database, settings: readSettings(env), mailer: async () => {}, log });

const from = (address, token = undefined, app = server.app) =>
  createApi({
    baseUrl: server.baseUrl,
    token,
    fetch: async (path, init) =>
      app.request(path, { ...init, headers: { ...init.headers, 'x-forwarded-for': address } }),
  });

test('a pull travels compressed, for a client that can read it so', async () => {
  const large = await createFarm(server);
  await large.add(
    'harvests',
    Array.from({ length: 100 }, () => aHarvest()),
  );
  for (const encoding of ['gzip', null]) {
    const headers = {
      Authorization: `Bearer ${large.owner.token}`,
      'Accept-Encoding': encoding ?? 'identity',
    };
    const response = await fetch(`${url}${large.path}/changes?format=columns`, { headers });
    expect(response.headers.get('Content-Encoding')).toBe(encoding);
    expect((await response.json()).changes.harvests.id).toHaveLength(100);
  }
});

test('columns that are null throughout are left out only when that is asked for', async () => {
  const own = await createFarm(server);
  await own.add('harvests', [aHarvest({ notes: 'deep' }), aHarvest({ notes: null })]);
  const pulled = async (query) =>
    (await own.owner.api('GET', `${own.path}/changes?format=columns${query}`)).changes.harvests;
  const [whole, short] = [await pulled(''), await pulled('&blanks=omit')];
  expect(Object.keys(whole).sort()).toEqual(columnsOf('harvests').sort());
  expect(short).toHaveProperty('notes');
  expect(short).not.toHaveProperty('deletedAt');
  expect(unpackRows('harvests', short)).toEqual(unpackRows('harvests', whole));
});

test('a chunked body is refused at the limit, without waiting for its end', async () => {
  const body = new ReadableStream({
    start: (stream) => stream.enqueue(new Uint8Array(LIMITS.bodyBytes + 1)),
  });
  const response = await fetch(`${url}/auth/code`, { method: 'POST', body, duplex: 'half' });
  expect(response.status).toBe(413);
});

test('nesting as deep as a body can hold is refused', async () => {
  const depth = LIMITS.bodyBytes / 2;
  const body = '['.repeat(depth) + ']'.repeat(depth);
  const response = await fetch(`${url}/auth/code`, { method: 'POST', body });
  expect(await response.json()).toMatchObject({ error: { code: 'tooDeep' } });
});

test('a full batch of the longest notes fits, and one letter more is refused alone', async () => {
  const changes = Array.from({ length: LIMITS.batch }, (_, index) => {
    const notes = '€'.repeat(LIMITS.notes + Number(index === 0));
    return ['harvests', 'insert', aHarvest({ occurredAt: '2026-01-15T09:30:00Z', notes })];
  });
  const [first, ...rest] = await pushAs(farm.owner, farm, changes);
  expect(first).toMatchObject({ status: 422, code: 'tooLong' });
  expect(new Set(rest.map(({ status }) => status))).toEqual(new Set([200]));
});

const TYPED = `<b>'"[[;--\\$1\0\ud800🐕`;
const STORED = `<b>'"[[;--\\$1\ufffd🐕`;

const textsWith = (text) => ({
  plots: { name: text },
  hoses: { label: text },
  activityTypes: {
    key: text,
    name: text,
    icon: text,
    fields: [
      { key: 'ph', label: text, kind: 'number', unit: text },
      { key: 'soil', label: text, kind: 'choice', options: [text] },
      { key: 'lab', label: text, kind: 'text' },
    ],
  },
  dogs: { name: text, breed: text, chipId: text },
  activities: { notes: text, values: { soil: text, lab: text } },
  harvests: { species: text, tree: text, notes: text },
  careEvents: { product: text, notes: text },
  transactions: { category: text, description: text },
});

test('every text keeps its markup and quotes, and loses only what cannot be stored', async () => {
  const own = await createFarm(server, { name: TYPED });
  expect(own.name).toBe(STORED);
  expect(await own.owner.api('PATCH', '/me', { displayName: TYPED })).toMatchObject({
    displayName: STORED,
  });
  const rows = await fillEveryTable(own);
  rows.activities.typeId = randomUUID();
  for (const [table, texts] of Object.entries(textsWith(TYPED))) {
    const id = table === 'activityTypes' ? rows.activities.typeId : randomUUID();
    await own.add(table, [{ ...rows[table], ...texts, id }]);
    expect((await own.rows(table))[1]).toMatchObject(textsWith(STORED)[table]);
  }
});

test('odd text in any other call is refused, and is no failure of the server', async () => {
  for (const [method, path, body] of [
    ['POST', '/auth/code', { email: `${TYPED}@example.com` }],
    ['POST', '/auth/verify', { email: farm.owner.email, code: TYPED }],
    ['POST', '/invites/accept', { code: TYPED }],
    ['PATCH', farm.path, { currency: TYPED }],
    ['PATCH', farm.path, { timeZone: TYPED }],
    ['POST', `${farm.path}/changes`, { seen: [TYPED], changes: [] }],
    ['POST', `${farm.path}/invites`, { role: TYPED }],
  ]) {
    const refusal = await farm.owner.api(method, path, body).catch((error) => error);
    expect([401, 404, 422], path).toContain(refusal.status);
  }
});

test('a crew of twenty behind one address signs in and joins, each after two slips', async () => {
  for (let count = 0; count < 20; count++) {
    const [email, api] = [`crew${count}@example.com`, from('192.0.2.1')];
    for (let slip = 0; slip < 2; slip++) {
      await api('POST', '/auth/code', { email });
      await expectRefusal(api('POST', '/auth/verify', { email, code: '0' }), 401, 'wrongCode');
    }
    const { token } = await api('POST', '/auth/verify', { email, code: server.codeFor(email) });
    const invite = await farm.owner.api('POST', `${farm.path}/invites`, { role: 'worker' });
    const accept = (code) => from('192.0.2.1', token)('POST', '/invites/accept', { code });
    await expectRefusal(accept('WRONG'), 404, 'inviteNotValid');
    expect(await accept(invite.code)).toMatchObject({ role: 'worker' });
  }
});

test.each([
  ['/auth/verify', 401],
  ['/invites/accept', 404],
])('guesses at %s stop after twenty, across addresses and servers', async (path, wrong) => {
  const { token } = await server.signIn();
  const apps = [server.app, appWith({ PROXY_HOPS: '1' })];
  const guess = (_, count) =>
    from(`198.51.100.${count}`, token, apps[count % 2])('POST', path, {
      email: 'guessed@example.com',
      code: '000000',
    }).catch(({ status }) => status);
  const statuses = await Promise.all(Array.from({ length: 22 }, guess));
  expect(statuses.sort()).toEqual([...Array(20).fill(wrong), 429, 429]);
});

test('one network gets 200 codes an hour, whatever it claims to be', async () => {
  const ask = (count, address) => from(address)('POST', '/auth/code', { email: `${count}@a.test` });
  for (let count = 0; count < 200; count++) await ask(count, `${count}, 2001:db8::${count}`);
  await expectRefusal(ask(200, '2001:DB8:0:0:1:2:3:4'), 429, 'tooManyRequests');
  await ask(200, '2001:db8:0:1::1');
});

test('replies carry the security headers, and name no other host unless it is set', async () => {
  for (const path of ['/health', '/farms', '/missing']) {
    const headers = Object.fromEntries((await server.app.request(path)).headers);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringMatching(/^default-src 'self';.*ancestors 'none'/),
    });
    expect(headers['content-security-policy']).not.toMatch(/http|\*|unsafe-eval|script-src/);
  }
  const { headers } = await appWith({
    PUBLIC_URL: 'https://farm.example',
    SMTP_URL: 'smtp://mail.example',
    TILE_URL: 'https://tiles.example/{z}/{x}/{y}.png',
  }).request('/health');
  expect(headers.get('strict-transport-security')).toContain('max-age');
  expect(headers.get('content-security-policy')).toBe(
    (await server.app.request('/health')).headers.get('content-security-policy'),
  );
});

test.each([
  ['a broken query', (lat) => sql`select no_such_function(${lat})`],
  ['a value that the database quotes', (lat) => sql`select ${lat}::text::integer`],
])('a 500 from %s is logged without the token or the position', async (_, query) => {
  const harvest = aHarvest({ lat: 40.123456, lng: -0.654321 });
  const failing = {
    ...server.database,
    asMember: (userId) => server.database.asMember(userId, (tx) => tx.execute(query(harvest.lat))),
  };
  const api = from('192.0.2.2', farm.owner.token, appWith({}, failing));
  logged.length = 0;
  await expectRefusal(farm.add('harvests', [harvest], { api }), 500, 'serverError');
  expect(logged).toHaveLength(1);
  for (const secret of [farm.owner.token, '.123456', '.654321']) {
    expect(logged[0]).not.toContain(secret);
  }
});

import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { TABLES, writableColumns } from '@/domain/rows';

import { fillEveryTable, pushAs } from '../support/everyTable';
import { createFarm, PLOT_A } from '../support/farm';
import { serverForFile } from '../support/server';

const server = serverForFile();
let farm, rows;
beforeAll(async () => {
  farm = await createFarm(server);
  rows = await fillEveryTable(farm);
});

const ODD_VALUES = [
  ...[null, true, -1, 0.5, 2 ** 31, 1e308, 5e-324],
  ...['', '\0', '\ud800', 'x'.repeat(3000), '2026-02-30', '0000-01-01T00:00:00Z', randomUUID()],
  ...[[], [null], [{}], {}, { 'a\0b': 1 }, { '\ud800': 1 }, { constructor: 1 }, { ph: '\0' }],
];

async function send(method, path, body) {
  const headers = { authorization: `Bearer ${farm.owner.token}` };
  const response = await server.app.request(path, { method, headers, body });
  const { error } = await response.json();
  expect(error.message).toBeTruthy();
  return response.status;
}

test.each(TABLES)('no value in any column of %s fails its batch', async (table) => {
  const row = rows[table];
  for (const column of [...writableColumns(table), 'id', 'deletedAt']) {
    const changes = ODD_VALUES.flatMap((value) => [
      [table, 'insert', { ...row, id: randomUUID(), [column]: value }],
      [table, 'update', { id: row.id, [column]: value }, { [column]: value }],
    ]);
    for (const { status } of await pushAs(farm.owner, farm, changes)) {
      expect([200, 409, 422]).toContain(status);
    }
  }
  await farm.rows(table);
});

const [a, b, c, d] = PLOT_A;

test.each([
  ['harvests', { weightG: 0 }, 'weightRange'],
  ['harvests', { weightG: 2001 }, 'weightRange'],
  ['harvests', { weightG: 35.5 }, 'wholeGrams'],
  ['harvests', { lng: null }, 'halfPosition'],
  ['harvests', { occurredAt: '2026-02-30T10:00:00Z' }, 'invalidDate'],
  ['activities', { values: { depth: 1 } }, 'unknownField'],
  ['transactions', { amountCents: 0 }, 'amountRange'],
  ['plots', { polygon: [a, b, a] }, 'tooFewVertices'],
  ['plots', { polygon: [a, b, { ...b, lng: -0.8176 }] }, 'flatPolygon'],
  ['plots', { polygon: [a, c, b, d] }, 'crossedPolygon'],
])('%s with %j is refused as %s', async (table, values, code) => {
  const change = [table, 'insert', { ...rows[table], id: randomUUID(), ...values }];
  expect(await pushAs(farm.owner, farm, [change])).toMatchObject([{ status: 422, code }]);
});

test('a body that is not what a call takes gets a 4xx with a message', async () => {
  const posts = ['/auth/code', '/auth/verify', '/farms', '/invites/accept'];
  for (const path of [...posts, `${farm.path}/invites`, `${farm.path}/changes`]) {
    for (const body of ['', '{', '['.repeat(50) + ']'.repeat(50)]) {
      expect(await send('POST', path, body)).toBe(400);
    }
    for (const body of ['null', '7', '[]', '{}']) expect(await send('POST', path, body)).toBe(422);
  }
});

test('bad settings, ids, cursors and sizes get a 4xx', async () => {
  for (const values of [{ name: ' ' }, { seasonStartMonth: 13 }, { timeZone: 'Mars/Base' }]) {
    expect(await send('PATCH', farm.path, JSON.stringify(values))).toBe(422);
  }
  expect(await send('GET', '/farms/nope/changes')).toBe(404);
  expect(await send('GET', `/farms/${randomUUID()}/changes`)).toBe(403);
  const path = `${farm.path}/changes`;
  for (const query of ['since=yesterday', 'since=%00', 'table=users', 'format=xml']) {
    expect(await send('GET', `${path}?${query}`)).toBe(422);
  }
  const changes = Array.from({ length: LIMITS.batch + 1 }, () => ({ id: randomUUID() }));
  expect(await send('POST', path, JSON.stringify({ changes }))).toBe(422);
  expect(await send('POST', path, ' '.repeat(LIMITS.bodyBytes + 1))).toBe(413);
});

import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from 'vitest';

import { TABLES } from '@/domain/rows';

import { fillEveryTable, oneOfEach, pushAs } from '../support/everyTable';
import { createFarm } from '../support/farm';
import { serverForFile } from '../support/server';

const OWNERS = ['owner'];
const MANAGERS = [...OWNERS, 'manager'];
const WRITERS = [...MANAGERS, 'worker'];
const MEMBERS = [...WRITERS, 'viewer'];
const EVERYONE = [...MEMBERS, 'stranger'];
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

const CSV = new TextEncoder().encode('Date,Weight (g)\n2026-01-15,85\n');

const server = serverForFile();

async function staffedFarm() {
  const farm = await createFarm(server);
  // The stranger is an Owner elsewhere, so that a rule which forgets the farm would let them in.
  const team = { owner: farm.owner, stranger: (await createFarm(server)).owner };
  for (const role of ['manager', 'worker', 'viewer']) team[role] = await farm.join(role);
  team.colleague = await farm.join('worker');
  return { farm, team };
}

/** Each call, with who may make it. Those who may not go first, since some calls destroy. */
const ENDPOINTS = [
  ['PATCH /farms/:farmId', MANAGERS, { name: 'Renamed' }],
  ['DELETE /farms/:farmId', OWNERS],
  ['GET /farms/:farmId/members', MEMBERS],
  ['PATCH /farms/:farmId/members/:userId', OWNERS, { role: 'manager' }],
  ['DELETE /farms/:farmId/members/:userId', OWNERS],
  ['GET /farms/:farmId/invites', OWNERS],
  ['POST /farms/:farmId/invites', OWNERS, { role: 'owner' }],
  ['DELETE /farms/:farmId/invites/:code', OWNERS],
  ['GET /farms/:farmId/changes', MEMBERS],
  ['POST /farms/:farmId/changes', MEMBERS, { changes: [] }],
  ['POST /farms/:farmId/media', MANAGERS, JPEG],
  ['GET /farms/:farmId/media/:photoId', MEMBERS],
  ['GET /farms/:farmId/history/:table/:rowId', MEMBERS],
  ['POST /farms/:farmId/bag-series/:deviceId', WRITERS],
  ['GET /farms/:farmId/imports', MANAGERS],
  ['POST /farms/:farmId/imports', MANAGERS, CSV, '?into=harvests&preview=1'],
  ['DELETE /farms/:farmId/imports/:importId', MANAGERS],
  ['GET /farms/:farmId/export', OWNERS],
];

test("the table holds every one of a farm's endpoints", () => {
  const served = server.app.routes
    .filter(({ method, path }) => method !== 'ALL' && path.startsWith('/farms/:farmId'))
    .map(({ method, path }) => `${method} ${path}`);
  expect(new Set(served)).toEqual(new Set(ENDPOINTS.map(([endpoint]) => endpoint)));
});

test.each(ENDPOINTS)('%s is for %j', async (endpoint, allowed, body, query = '') => {
  const { farm, team } = await staffedFarm();
  const { code } = await farm.owner.api('POST', `${farm.path}/invites`, { role: 'viewer' });
  const [rowId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const values = {
    ...{ farmId: farm.id, userId: team.colleague.user.id, code, table: 'dogs', rowId },
    ...{ photoId: randomUUID(), deviceId: randomUUID() },
  };
  if (endpoint.includes(':importId')) {
    values.importId = (await farm.owner.api('POST', `${farm.path}/imports?into=harvests`, CSV)).id;
  }
  await farm.owner.api('POST', `${farm.path}/media?id=${values.photoId}`, JPEG);
  const [method, path] = endpoint.replace(/:(\w+)/g, (_, name) => values[name]).split(' ');

  expect((await server.app.request(path, { method })).status).toBe(401);
  for (const role of [...EVERYONE].reverse()) {
    const response = await server.app.request(path + query, {
      method,
      headers: { Authorization: `Bearer ${team[role].token}` },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const reply = await response.text();
    if (allowed.includes(role)) expect(response.status, reply).toBeLessThan(300);
    else {
      const code = role === 'stranger' ? 'notMember' : 'forbidden';
      expect([response.status, JSON.parse(reply).error.code]).toEqual([403, code]);
    }
  }
});

test.each([
  'GET /farms',
  'GET /farms/watch',
  'POST /farms',
  'POST /invites/accept',
  'PATCH /me',
  'DELETE /me',
])('%s needs a session', async (endpoint) => {
  const [method, path] = endpoint.split(' ');
  expect((await server.app.request(path, { method })).status).toBe(401);
});

describe('through sync', () => {
  let farm, team, ownersRows;

  beforeAll(async () => {
    ({ farm, team } = await staffedFarm());
    ownersRows = await fillEveryTable(farm);
  });

  async function whoCan(attempt) {
    const allowed = [];
    for (const role of EVERYONE) {
      const status = await attempt(team[role]).catch((error) => error.status);
      expect([200, 403]).toContain(status);
      if (status === 200) allowed.push(role);
    }
    return allowed;
  }

  test.each(TABLES)('%s', async (table) => {
    const push = async (member, op, payload) =>
      (await pushAs(member, farm, [[table, op, payload]]))[0].status;
    const newRow = () => ({ ...ownersRows[table], id: randomUUID() });
    const writers = ['digs', 'harvests', 'activities'].includes(table) ? WRITERS : MANAGERS;

    const read = (member) =>
      member.api('GET', `${farm.path}/changes?table=${table}`).then(() => 200);
    expect(await whoCan(read)).toEqual(table === 'transactions' ? MANAGERS : MEMBERS);
    expect(await whoCan((member) => push(member, 'insert', newRow()))).toEqual(writers);

    for (const op of ['update', 'delete']) {
      const changeRowOf = async (author, member) => {
        const row = newRow();
        await push(author, 'insert', row);
        return push(member, op, row);
      };
      expect(await whoCan((member) => changeRowOf(member, member))).toEqual(writers);
      expect(await whoCan((member) => changeRowOf(farm.owner, member))).toEqual(MANAGERS);
    }
  });
});

test.each(['worker', 'viewer'])('no reply to a %s holds a transaction', async (role) => {
  const farm = await createFarm(server);
  const member = await farm.join('manager');
  const sale = { ...oneOfEach().transactions, category: 'secret 1', harvestIds: null };
  await farm.add('transactions', [sale], member);
  const { cursor } = await member.api('GET', `${farm.path}/changes`);
  const edit = (category) => [{ id: sale.id, category }, { category: sale.category }];
  await pushAs(farm.owner, farm, [['transactions', 'update', ...edit('secret 2')]]);
  const [payload, base] = edit('secret 3');
  const clash = {
    changes: [{ id: randomUUID(), table: 'transactions', op: 'update', payload, base }],
  };
  const pushClash = () => member.api('POST', `${farm.path}/changes`, clash);
  expect((await pushClash()).results).toMatchObject([{ losing: { category: 'secret 2' } }]);

  await farm.owner.api('PATCH', `${farm.path}/members/${member.user.id}`, { role });
  const attempts = await pushAs(member, farm, [
    ['transactions', 'update', ...edit('mine')],
    ['transactions', 'insert', { ...sale, category: 'mine' }],
    ['transactions', 'delete', { id: sale.id }],
    ['transactions', 'update', { id: randomUUID() }],
  ]);
  // The same answer whether or not the transaction exists.
  expect(attempts.map(({ code }) => code)).toEqual(Array(4).fill('forbidden'));
  const replies = [attempts, await pushClash(), await member.api('GET', '/farms')];
  for (const query of ['', `since=${cursor}`, 'format=columns', `format=columns&since=${cursor}`]) {
    replies.push(await member.api('GET', `${farm.path}/changes?${query}`));
  }
  expect(JSON.stringify(replies)).not.toMatch(new RegExp(`secret|amountCents|${sale.id}`));
});

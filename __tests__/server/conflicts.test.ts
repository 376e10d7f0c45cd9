import { afterEach, expect, test, vi } from 'vitest';

import { fillEveryTable, oneOfEach, pushAs } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();
afterEach(() => vi.useRealTimers());

const weigh = (weightG) => (phone, id) =>
  phone.write('harvests').update(phone.row('harvests', id), { weightG });
const remove = (phone, id) => phone.write('harvests').remove(id);
const weights = (phone) => phone.rows('harvests').map(({ weightG }) => weightG);

async function syncInTurn(phones) {
  for (const phone of [...phones, ...phones]) expect(await phone.sync()).toBe(true);
}

const CLASHES = [
  { name: 'two weights', acts: [weigh(45), weigh(50)], wins: [50], loses: [45] },
  { name: 'an edit, then a delete', acts: [weigh(45), remove], wins: [], loses: [45] },
  { name: 'a delete, then an edit', acts: [remove, weigh(50)], wins: [50], loses: [] },
];

test.each(CLASHES.flatMap((clash) => [true, false].map((inOrder) => ({ ...clash, inOrder }))))(
  '$name (sent in order: $inOrder): the later holds, and the loser is told and can have theirs back',
  async ({ acts, wins, loses, inOrder }) => {
    const farm = await createFarm(server);
    const [id] = await farm.add('harvests', [aHarvest({ weightG: 40 })]);
    const earlier = await openPhone(server, farm, farm.owner, { clockErrorMs: 3_600_000 });
    const later = await openPhone(server, farm, await farm.join('manager'));
    await syncInTurn([earlier, later]);
    await acts[0](earlier, id);
    vi.setSystemTime(Date.now() + 60_000);
    await acts[1](later, id);

    const [first, second] = inOrder ? [earlier, later] : [later, earlier];
    await syncInTurn([first, second]);
    expect([weights(first), weights(second)]).toEqual([wins, wins]);
    expect(earlier.queue.list()).toMatchObject([
      { state: 'conflict', lastError: { oursLost: true, by: later.local.userId } },
    ]);
    expect(later.queue.list()).toMatchObject(inOrder ? [{ lastError: { oursLost: false } }] : []);

    const [notice] = earlier.queue.list();
    await earlier.write('harvests').putBack(id, notice.lastError.losing);
    await earlier.queue.remove([notice.key]);
    await syncInTurn([earlier, later]);
    expect([weights(first), weights(second)]).toEqual([loses, loses]);
    expect(earlier.queue.list()).toEqual([]);
  },
);

test("a Worker's offline entries bring back a deleted dog and type", async () => {
  const farm = await createFarm(server);
  const rows = oneOfEach();
  const tables = ['plots', 'dogs', 'activityTypes'];
  for (const table of tables) await farm.add(table, [rows[table]]);
  const phone = await openPhone(server, farm, await farm.join('worker'));
  await phone.sync();
  for (const table of ['harvests', 'activities']) {
    await phone.write(table).create({ ...rows[table], occurredAt: Date.now() });
  }
  const deletes = tables.map((table) => [table, 'delete', { id: rows[table].id }]);
  await pushAs(farm.owner, farm, deletes);
  expect(await farm.rows('dogs')).toMatchObject([{ deletedAt: expect.any(String) }]);
  await phone.sync();
  expect(phone.queue.list()).toEqual([]);
  expect(phone.rows('dogs')).toMatchObject([{ active: false }]);
  expect(phone.rows('activityTypes')).toMatchObject([{ archived: true }]);
  expect(phone.rows('plots')).toEqual([]);
  expect(await farm.rows('harvests')).toHaveLength(1);
});

test('transactions come and go with the role', async () => {
  const farm = await createFarm(server);
  await fillEveryTable(farm);
  const member = await farm.join('worker');
  const phone = await openPhone(server, farm, member);
  for (const role of ['worker', 'manager', 'viewer']) {
    await farm.owner.api('PATCH', `${farm.path}/members/${member.user.id}`, { role });
    await phone.sync();
    const allowed = role === 'manager';
    expect(phone.rows('transactions')).toHaveLength(allowed ? 1 : 0);
    expect([...phone.storage.values.values()].join().includes('Sales')).toBe(allowed);
    expect(weights(phone)).toEqual([85]);
  }
});

test("a removed member's phone drops the farm but keeps what was unsent", async () => {
  const farm = await createFarm(server);
  await farm.add('harvests', [aHarvest()]);
  const member = await farm.join('worker');
  const phone = await openPhone(server, farm, member);
  await phone.sync();
  await phone.write('harvests').create(aHarvest({ weightG: 62 }));
  await farm.owner.api('DELETE', `${farm.path}/members/${member.user.id}`);
  await phone.sync();
  expect(weights(phone)).toEqual([]);
  expect(phone.queue.list()).toMatchObject([
    { state: 'refused', payload: { weightG: 62 }, lastError: { code: 'memberRemoved' } },
  ]);
  expect(await farm.rows('harvests')).toHaveLength(1);
});

test('a phone gives its own finds back to a server that has lost them', async () => {
  const farm = await createFarm(server);
  const phone = await openPhone(server, farm, farm.owner);
  await phone.write('harvests').create(aHarvest({ weightG: 62 }));
  await phone.sync();
  // The same farm with another history, whose counter has passed the phone's cursor.
  await farm.owner.api('DELETE', farm.path);
  await farm.owner.api('POST', '/farms', { id: farm.id, name: farm.name });
  await farm.add('harvests', [aHarvest({ weightG: 10 }), aHarvest({ weightG: 20 })]);
  await phone.sync();
  expect((await farm.rows('harvests')).map(({ weightG }) => weightG)).toEqual([10, 20, 62]);
  expect(phone.queue.list()).toEqual([]);
});

test('filing a find under another plot does not bring it back from a deletion', async () => {
  const farm = await createFarm(server);
  const [plotId] = await farm.add('plots', [{ name: 'East', polygon: [] }]);
  const [id] = await farm.add('harvests', [aHarvest()]);
  const phone = await openPhone(server, farm, farm.owner);
  await phone.sync();
  await pushAs(await farm.join('manager'), farm, [['harvests', 'delete', { id }]]);
  await phone.write('harvests').update(phone.row('harvests', id), { plotId });
  await phone.sync();
  expect(await farm.rows('harvests')).toMatchObject([{ plotId, deletedAt: expect.any(String) }]);
  expect(phone.queue.list()).toEqual([]);
});

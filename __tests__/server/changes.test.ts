import { expect, test } from 'vitest';

import { TABLES } from '@/domain/rows';

import { fillEveryTable, oneOfEach, pushAs } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();

const EDITS = {
  plots: { treeCount: 300 },
  hoses: { label: 'Row 2' },
  activityTypes: { name: 'Soil' },
  dogs: { breed: 'Lagotto' },
  activities: { values: { ph: 8.1 } },
  digs: { tree: '3-12' },
  harvests: { grade: 'extra' },
  careEvents: { nextDueDate: '2027-01-15' },
  transactions: { amountCents: 1_000_000_000 },
};

test('every table is inserted, edited and deleted, and comes back as sent', async () => {
  const farm = await createFarm(server);
  const rows = await fillEveryTable(farm);
  const phone = await openPhone(server, farm, await farm.join('manager'));
  await phone.sync();
  const header = { farmId: farm.id, createdBy: farm.owner.user.id, deletedAt: null };
  for (const table of TABLES) {
    const { id } = rows[table];
    expect(await farm.rows(table)).toMatchObject([{ ...rows[table], ...header }]);
    await phone.write(table).update(phone.row(table, id), EDITS[table]);
    await phone.sync();
    expect(await farm.rows(table)).toMatchObject([{ ...rows[table], ...EDITS[table] }]);
  }
  for (const table of [...TABLES].reverse()) await phone.write(table).remove(rows[table].id);
  await phone.sync();
  expect(phone.queue.list()).toEqual([]);
  for (const table of TABLES) {
    expect(await farm.rows(table)).toMatchObject([{ deletedAt: expect.any(String) }]);
    expect(phone.rows(table)).toEqual([]);
  }
});

test('the server sets the author, area and length, whatever is sent', async () => {
  const farm = await createFarm(server);
  const { plots, hoses } = oneOfEach();
  await farm.add('plots', [{ ...plots, areaM2: 1, createdBy: hoses.id }]);
  await farm.add('hoses', [{ ...hoses, lengthM: 1 }]);
  const [[plot], [hose]] = [await farm.rows('plots'), await farm.rows('hoses')];
  expect(plot.createdBy).toBe(farm.owner.user.id);
  expect(plot.areaM2).toBeCloseTo(10_209, -2);
  expect(hose.lengthM).toBeCloseTo(102, 0);
});

test.each([
  ['worker', 'notYourEntry'],
  ['viewer', 'forbidden'],
])("a %s gets no transactions and cannot edit another's find", async (role, code) => {
  const farm = await createFarm(server);
  const { harvests } = await fillEveryTable(farm);
  const member = await farm.join(role);
  const { changes } = await member.api('GET', `${farm.path}/changes`);
  expect(Object.keys(changes)).toEqual(TABLES.filter((table) => table !== 'transactions'));
  const accounts = member.api('GET', `${farm.path}/changes?table=transactions`);
  await expectRefusal(accounts, 403, 'forbidden');
  const edit = ['harvests', 'update', { id: harvests.id, weightG: 1 }];
  expect(await pushAs(member, farm, [edit])).toMatchObject([{ status: 403, code }]);
});

test("a find cannot name another farm's dog", async () => {
  const [farm, other] = [await createFarm(server), await createFarm(server)];
  const [dogId] = await other.add('dogs', [{ name: 'Luna' }]);
  await expect(farm.add('harvests', [aHarvest({ dogId })])).rejects.toThrow('does not have');
});

test("a sale links stored finds and those of its own batch, but no other farm's", async () => {
  const [farm, other] = [await createFarm(server), await createFarm(server)];
  const [stored] = await farm.add('harvests', [aHarvest()]);
  const [foreign] = await other.add('harvests', [aHarvest()]);
  const fresh = aHarvest({ occurredAt: '2026-01-15T09:30:00Z' });
  const sale = { date: '2026-01-15', kind: 'income', category: 'Sales', amountCents: 1999 };
  const selling = (harvestIds) => [
    'transactions',
    'insert',
    { ...sale, id: aHarvest().id, harvestIds },
  ];
  const results = await pushAs(farm.owner, farm, [
    ['harvests', 'insert', fresh],
    selling([stored, fresh.id]),
    selling([fresh.id]),
    selling([stored, foreign]),
  ]);
  expect(results.map(({ status }) => status)).toEqual([200, 200, 200, 409]);
});

test('a used dog is kept and a used type is archived', async () => {
  const farm = await createFarm(server);
  const { dogs, activityTypes } = await fillEveryTable(farm);
  const results = await pushAs(farm.owner, farm, [
    ['dogs', 'delete', { id: dogs.id }],
    ['activityTypes', 'delete', { id: activityTypes.id }],
  ]);
  expect(results).toMatchObject([{ status: 409, code: 'dogHasHarvests' }, { status: 200 }]);
  expect(await farm.rows('activityTypes')).toMatchObject([{ archived: true, deletedAt: null }]);
});

test('a batch that arrives four times at once, in any order, is applied once', async () => {
  const farm = await createFarm(server);
  const changes = Array.from({ length: 200 }, (_, weightG) => ({
    id: crypto.randomUUID(),
    table: 'harvests',
    op: 'insert',
    payload: aHarvest({ weightG, occurredAt: '2026-01-15T09:30:00Z' }),
  }));
  const batches = [changes, changes.toReversed(), [...changes, ...changes], changes.toReversed()];
  const replies = await Promise.all(
    batches.map((batch) => farm.owner.api('POST', `${farm.path}/changes`, { changes: batch })),
  );
  const weightless = changes[0].id;
  replies.forEach(({ results }, index) => {
    const expected = batches[index].map(({ id }) => ({
      id,
      status: id === weightless ? 422 : 200,
    }));
    expect(results).toMatchObject(expected);
  });
  expect(new Set(replies.map(({ receipt }) => receipt)).size).toBe(1);

  const mended = { ...changes[0], payload: { ...changes[0].payload, weightG: 85 } };
  const { results } = await farm.owner.api('POST', `${farm.path}/changes`, { changes: [mended] });
  expect(results).toMatchObject([{ status: 422, code: 'weightRange' }]);
  expect(await farm.rows('harvests')).toHaveLength(199);
});

test('a reader misses nothing while four members write', async () => {
  const farm = await createFarm(server);
  const reader = await openPhone(server, farm, farm.owner);
  const write = async () => {
    const worker = await farm.join('worker');
    for (let i = 0; i < 10; i++) await farm.add('harvests', [aHarvest()], worker);
  };
  let writing = true;
  const writers = Promise.all([1, 2, 3, 4].map(write)).finally(() => (writing = false));
  while (writing) await reader.sync();
  await writers;
  await reader.sync();
  expect(reader.rows('harvests')).toHaveLength(40);
});

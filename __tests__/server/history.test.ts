import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { BUILT_IN_TYPES } from '@/domain/builtInTypes';

import { rowsOf } from '../../server/database/database';
import { edit, historyOf, syncInTurn, twoPhones } from '../support/crew';
import { oneOfEach, pushAs } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();
afterEach(() => vi.useRealTimers());

const [IRRIGATION, RAINFALL] = BUILT_IN_TYPES.map(({ id }) => id);
const watering = { typeId: IRRIGATION, occurredAt: 1e12, values: { litres: 3000, minutes: 60 } };
const noticesOf = (phone) => phone.queue.list().map(({ lastError }) => lastError);
const setValues = (phone, id, values, others = {}) =>
  edit(phone, 'activities', id, {
    values: { ...phone.row('activities', id).values, ...values },
    ...others,
  });

test("a Worker's edit of a find is on record, and can be put back", async () => {
  const farm = await createFarm(server);
  const worker = await farm.join('worker');
  const [id] = await farm.add('harvests', [aHarvest({ weightG: 75 })], worker);
  await pushAs(worker, farm, [['harvests', 'update', { id, weightG: 25 }]]);
  const { created, steps } = await historyOf(farm, 'harvests', id, await farm.join('viewer'));
  expect(created.by).toBe(worker.user.id);
  expect(steps).toMatchObject([
    { by: worker.user.id, before: { weightG: 75 }, after: { weightG: 25 }, applied: true },
  ]);

  const phone = await openPhone(server, farm, farm.owner);
  await phone.sync();
  expect(phone.row('harvests', id).editedAt).toEqual(expect.any(Number));
  await phone.write('harvests').putBack(id, steps[0].before);
  await phone.sync();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 75 }]);
  expect((await historyOf(farm, 'harvests', id)).steps).toHaveLength(2);
});

test('history is read only by those who read the entry, and altered by nobody', async () => {
  const farm = await createFarm(server);
  const [worker, stranger] = [await farm.join('worker'), await server.signIn()];
  const [id] = await farm.add('transactions', [{ ...oneOfEach().transactions, harvestIds: null }]);
  await pushAs(farm.owner, farm, [['transactions', 'update', { id, amountCents: 5 }]]);
  await expectRefusal(historyOf(farm, 'transactions', id, worker), 403, 'forbidden');
  await expectRefusal(historyOf(farm, 'harvests', id, worker), 404, 'notFound');

  const run = ({ user }, text) =>
    server.database.asMember(user.id, (tx) => rowsOf(tx, sql.raw(text)));
  expect(await run(farm.owner, 'select part from history')).toEqual([{ part: 'amountCents' }]);
  for (const member of [worker, stranger])
    expect(await run(member, 'select part from history')).toEqual([]);
  for (const text of ['delete from history', `update history set applied = false`]) {
    await expect(run(farm.owner, text)).rejects.toMatchObject({ cause: { code: '42501' } });
  }
});

test('a deletion names who made it, and only a fresh entry of their own counts as undone', async () => {
  const { farm, ids, manager, phones } = await twoPhones(server, { harvests: aHarvest() });
  const slip = aHarvest();
  await phones[1].write('harvests').create(slip);
  await phones[1].write('harvests').undo(slip.id, ids.harvests);
  await phones[1].sync();
  expect(await farm.rows('harvests')).toMatchObject([
    { deletedBy: manager.user.id, undone: null, editedAt: null },
    { deletedBy: manager.user.id, undone: true },
  ]);
});

describe.each([
  ['the earlier edit syncs first', (phones) => phones],
  ['the later edit syncs first', (phones) => [...phones].reverse()],
])('%s', (_, order) => {
  test('values merge key by key', async () => {
    const { farm, ids, phones } = await twoPhones(server, { activities: watering });
    await setValues(phones[0], ids.activities, { litres: 300 });
    await setValues(phones[1], ids.activities, { minutes: 75 });
    await syncInTurn(...order(phones));
    expect((await farm.rows('activities'))[0].values).toEqual({ litres: 300, minutes: 75 });
    expect(phones.flatMap(noticesOf)).toEqual([]);
  });

  test('a change that wins one field and loses another leaves both losers told', async () => {
    const { farm, ids, phones } = await twoPhones(server, { activities: watering });
    const [one, other] = phones;
    await edit(one, 'activities', ids.activities, { notes: 'Pump failed' });
    await setValues(other, ids.activities, { litres: 200 }, { notes: 'Filter changed' });
    await setValues(one, ids.activities, { litres: 300 });
    await syncInTurn(...order(phones));
    expect(await farm.rows('activities')).toMatchObject([
      { values: { litres: 300, minutes: 60 }, notes: 'Filter changed' },
    ]);
    const lost = (phone) => noticesOf(phone).filter(({ oursLost }) => oursLost);
    expect(lost(one).map(({ losing }) => losing)).toEqual([{ notes: 'Pump failed' }]);
    expect(lost(other).map(({ losing }) => losing)).toEqual([{ values: { litres: 200 } }]);
    expect(JSON.stringify(await historyOf(farm, 'activities', ids.activities))).toContain(
      'Pump failed',
    );
  });

  test('two edits that lose make one notice, without the typo', async () => {
    const { ids, phones } = await twoPhones(server, { harvests: aHarvest() });
    await edit(phones[0], 'harvests', ids.harvests, { notes: 'Undr the oak' });
    await edit(phones[0], 'harvests', ids.harvests, { notes: 'Under the oak' });
    await edit(phones[1], 'harvests', ids.harvests, { notes: 'By the wall' });
    await syncInTurn(...order(phones));
    expect(noticesOf(phones[0])).toMatchObject([
      { oursLost: true, losing: { notes: 'Under the oak' } },
    ]);
  });

  test.each([
    [1, [false, false, false]],
    [5, [...Array(6).fill(false), true]],
  ])('two new fields on a type of %i both stay, up to the limit', async (count, retired) => {
    const field = (key) => ({ key, label: key, kind: 'number' });
    const fields = Array.from({ length: count }, (_, index) => field(`f${index}`));
    const { farm, ids, phones } = await twoPhones(server, {
      activityTypes: { name: 'Soil', icon: 'leaf', fields },
    });
    await edit(phones[0], 'activityTypes', ids.activityTypes, { fields: [...fields, field('ph')] });
    await edit(phones[1], 'activityTypes', ids.activityTypes, {
      fields: [...fields, field('depth')],
    });
    await syncInTurn(...order(phones));
    const [{ fields: stored }] = await farm.rows('activityTypes');
    expect(stored.map(({ key }) => key)).toEqual(expect.arrayContaining(['ph', 'depth']));
    expect(stored.map((one) => one.retired === true)).toEqual(retired);
    expect(phones.flatMap(noticesOf)).toHaveLength(retired.filter(Boolean).length);
  });

  test('a corrected type and its values win or lose together', async () => {
    const { farm, ids, phones } = await twoPhones(server, { activities: watering });
    await setValues(phones[0], ids.activities, { litres: 300 });
    await edit(phones[1], 'activities', ids.activities, { typeId: RAINFALL, values: { mm: 12 } });
    await syncInTurn(...order(phones));
    const [{ typeId, values }] = await farm.rows('activities');
    expect({ typeId, values }).toEqual({ typeId: RAINFALL, values: { mm: 12 } });
    expect(noticesOf(phones[0])).toMatchObject([
      { oursLost: true, losing: { typeId: IRRIGATION, values: { litres: 300, minutes: 60 } } },
    ]);
  });
});

test('a loss is told once, even when the farm is pulled afresh', async () => {
  const { ids, phones } = await twoPhones(server, { harvests: aHarvest() });
  await edit(phones[0], 'harvests', ids.harvests, { weightG: 45 });
  await edit(phones[1], 'harvests', ids.harvests, { weightG: 50 });
  await syncInTurn(...phones);
  expect(noticesOf(phones[0])).toHaveLength(1);
  await phones[0].queue.remove(phones[0].queue.list().map(({ key }) => key));
  await phones[0].local.clearCaches();
  await phones[0].sync();
  expect(phones[0].rows('harvests')).toMatchObject([{ weightG: 50 }]);
  expect(noticesOf(phones[0])).toEqual([]);
});

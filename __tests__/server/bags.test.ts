import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { pushAs } from '../support/everyTable';
import { aHarvest, createFarm, PLOT_A } from '../support/farm';
import { serverForFile } from '../support/server';

const server = serverForFile();
const DUG_AT = '2026-01-15T09:30:00.000Z';

async function farmWithBag(more = {}) {
  const farm = await createFarm(server);
  const [digger, weigher] = [await farm.join('worker'), await farm.join('worker')];
  const [plotId] = await farm.add('plots', [{ name: 'A', polygon: PLOT_A }]);
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const hole = {
    occurredAt: DUG_AT,
    lat: 40.1404,
    lng: -0.8195,
    accuracyM: 6,
    plotId,
    dogId,
    tree: '3-1',
  };
  const bag = { ...hole, label: 'A1', species: 'Tuber melanosporum', ...more };
  const [digId] = await farm.add('digs', [bag], digger);
  const weighing = (values = {}) =>
    aHarvest({ occurredAt: '2026-01-15T15:00:00.000Z', lat: 41, lng: 1, digId, ...values });
  const codes = async (member, ...changes) =>
    (
      await pushAs(
        member,
        farm,
        changes.map((change) => ['harvests', ...change]),
      )
    ).map(({ code }) => code ?? 'ok');
  return { farm, digger, weigher, hole, digId, weighing, codes };
}

test('a weighing takes the dig’s time, place, dog, tree and digger, whatever it says itself', async () => {
  const { farm, digger, weigher, hole, weighing, codes } = await farmWithBag();
  const plain = weighing({ digId: null, dugBy: digger.user.id });
  await codes(weigher, ['insert', weighing({ dugBy: weigher.user.id })], ['insert', plain]);
  expect(await farm.rows('harvests')).toMatchObject([
    { ...hole, weightG: 85, dugBy: digger.user.id, createdBy: weigher.user.id },
    { lat: 41, dugBy: null },
  ]);
});

test('the grades of one weighing all count, and a second weighing never does', async () => {
  const { farm, digger, weigher, weighing, codes } = await farmWithBag();
  const weighingId = randomUUID();
  const [first, broken] = [weighing({ weighingId }), weighing({ weighingId, grade: 'broken' })];
  expect(await codes(weigher, ['insert', first], ['insert', weighing()])).toEqual([
    'ok',
    'alreadyWeighed',
  ]);
  expect(await codes(weigher, ['insert', broken])).toEqual(['ok']);
  expect(await codes(digger, ['insert', weighing()])).toEqual(['alreadyWeighed']);
  expect((await farm.rows('harvests')).map(({ id }) => id)).toEqual([first.id, broken.id]);
});

test('of weighings that arrive at the same moment, one holds', async () => {
  const { farm, digger, weigher, weighing, codes } = await farmWithBag();
  const members = [digger, weigher, farm.owner];
  const answers = await Promise.all(members.map((member) => codes(member, ['insert', weighing()])));
  expect(answers.flat().sort()).toEqual(['alreadyWeighed', 'alreadyWeighed', 'ok']);
});

test('deleting a weighing frees the bag, and neither restoring nor editing it then doubles it', async () => {
  const { weigher, weighing, codes } = await farmWithBag();
  const { id, ...first } = weighing();
  const answers = await codes(
    weigher,
    ['insert', { id, ...first }],
    ['delete', { id }],
    ['insert', weighing()],
    ['update', { id, deletedAt: null }],
    ['update', { id, weightG: 9 }],
  );
  expect(answers).toEqual(['ok', 'ok', 'ok', 'alreadyWeighed', 'alreadyWeighed']);
});

test('a find can be corrected, but not moved to another bag or digger', async () => {
  const { farm, digger, weigher, digId, weighing, codes } = await farmWithBag();
  const find = weighing();
  const edit = { id: find.id, tree: '3-2', digId: null, dugBy: weigher.user.id };
  await codes(weigher, ['insert', find], ['update', edit]);
  expect(await farm.rows('harvests')).toMatchObject([
    { tree: '3-2', digId, dugBy: digger.user.id },
  ]);
});

test('a rotten truffle, an unknown bag and another farm’s bag cannot be weighed', async () => {
  const { weigher, weighing, codes } = await farmWithBag({ condition: 'rotten' });
  const others = [randomUUID(), (await farmWithBag()).digId].map((digId) => [
    'insert',
    weighing({ digId }),
  ]);
  expect(await codes(weigher, ['insert', weighing()], ...others)).toEqual([
    'invalid',
    'missingReference',
    'missingReference',
  ]);
});

test('a bag outlasts its digger’s membership', async () => {
  const { farm, digger, weigher, weighing, codes } = await farmWithBag();
  await farm.owner.api('DELETE', `${farm.path}/members/${digger.user.id}`);
  expect(await codes(weigher, ['insert', weighing()])).toEqual(['ok']);
});

test('each device of a farm gets letters of its own, and keeps them', async () => {
  const farm = await createFarm(server);
  const ask = async (member, device) =>
    (await member.api('POST', `${farm.path}/bag-series/${device}`)).series;
  const [worker, devices] = [await farm.join('worker'), [randomUUID(), randomUUID(), randomUUID()]];
  const given = await Promise.all(devices.map((device) => ask(worker, device)));
  expect([...given].sort()).toEqual(['A', 'C', 'E']);
  expect(await ask(worker, devices[1])).toBe(given[1]);
  await expect(ask(await farm.join('viewer'), randomUUID())).rejects.toMatchObject({ status: 403 });
});

import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { aHarvest, createFarm, PLOT_A } from '../support/farm';
import { openPhone } from '../support/phone';
import { serverForFile } from '../support/server';
import { Digger, IN_A, IN_B, TEN } from './digger';

const server = serverForFile();

/** A find as 0.1.0 held it. */
const firstFind = (more) => ({
  ...{ id: randomUUID(), weight: '', grade: 'extra', species: 'Tuber aestivum', dogId: null },
  ...{ tree: '3-1', notes: 'Deep', occurredAt: TEN - 60_000, dated: false, position: IN_A },
  ...{ source: 'gps', indoors: false, capturing: false, settlingUntil: 0, plot: null },
  ...more,
});
const firstBag = (number, more) =>
  firstFind({ number, label: `AM-${number}`, source: 'fixed', dated: true, ...more });

async function phoneWith(farm, member, kind, values) {
  const phone = await openPhone(server, farm, member);
  await phone.sync();
  await phone.local.drafts.put(
    values.map((value) => ({ key: value.id, farmId: farm.id, kind, value })),
  );
  return phone;
}

test('0.1.0’s bags become the farm’s, once, and one that was weighed does not', async () => {
  const farm = await createFarm(server);
  const [plotId] = await farm.add('plots', [{ name: 'A', polygon: PLOT_A }]);
  const bags = [
    firstBag(1, { weight: '62', plot: { id: plotId, chosen: false } }),
    firstBag(2, { position: null, species: '', weight: '0', tree: 'x'.repeat(80) }),
    firstBag(3),
  ];
  await farm.add('harvests', [aHarvest({ id: bags[2].id })]);
  const phone = await (await phoneWith(farm, farm.owner, 'bag', bags)).restart();
  expect(phone.local.drafts.list()).toEqual([]);

  // As after a kill between queueing a dig and removing its draft.
  await phone.local.drafts.put([{ key: bags[0].id, farmId: farm.id, kind: 'bag', value: bags[0] }]);
  const again = await phone.restart();
  expect(again.queue.list()).toHaveLength(2);
  await again.sync();
  expect((await farm.rows('digs')).sort((a, b) => a.label.localeCompare(b.label))).toMatchObject([
    {
      label: 'AM-1',
      notedG: 62,
      ...IN_A,
      plotId,
      grade: 'extra',
      tree: '3-1',
      notes: 'Deep',
      occurredAt: new Date(TEN - 60_000).toISOString(),
    },
    { label: 'AM-2', notedG: null, lat: null, species: 'Tuber melanosporum' },
  ]);
});

test('the bags of someone who has stepped down need attention, like any refused entry', async () => {
  const farm = await createFarm(server);
  const worker = await farm.join('worker');
  const before = await phoneWith(farm, worker, 'bag', [firstBag(1)]);
  await farm.owner.api('PATCH', `${farm.path}/members/${worker.user.id}`, { role: 'viewer' });
  const phone = await before.restart();
  await phone.sync();
  expect(phone.queue.list()).toMatchObject([
    { state: 'refused', payload: { label: 'AM-1', ...IN_A } },
  ]);
});

test.each([
  ['at the hole', {}, { occurredAt: TEN - 60_000, ...IN_A, plotId: 'A' }],
  [
    'backdated',
    { dated: true, occurredAt: 1e12 + 1, source: 'none', position: null },
    { occurredAt: 1e12 + 1, lat: null },
  ],
  [
    'backdated, with a captured position',
    { dated: true, occurredAt: 1e12 + 1 },
    { occurredAt: 1e12 + 1, ...IN_A },
  ],
])('a find that 0.1.0 left half-typed %s is resumed as it was', async (_, more, stored) => {
  const farm = await createFarm(server);
  const before = await phoneWith(farm, farm.owner, 'find', [firstFind({ weight: '6', ...more })]);
  const [{ value: find }] = (await (await before.restart()).restart()).local.drafts.list();
  const saved = new Digger().send('open', { find }).walkTo(IN_B).type(2).save();
  expect(saved).toMatchObject({ weightG: 62, grade: 'extra', notes: 'Deep', ...stored });
});

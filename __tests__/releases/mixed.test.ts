import { expect, test } from 'vitest';

import { pushAs } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { asIfPulledByFirstRelease, firstReleaseServer } from '../support/firstRelease';
import { openPhone } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();

test('an upgraded app pulls the table that it skipped, and works offline meanwhile', async () => {
  const farm = await createFarm(server);
  await farm.add('digs', [{ occurredAt: Date.now(), label: 'K1', species: 'Tuber melanosporum' }]);
  await farm.add('harvests', [aHarvest()]);
  const older = await openPhone(server, farm, farm.owner);
  await older.sync();
  asIfPulledByFirstRelease(older.storage.values);

  const phone = await older.restart();
  expect([phone.rows('digs').length, phone.rows('harvests').length]).toEqual([0, 1]);
  expect(phone.view.status()).toBe('incomplete');
  server.misbehave({ offline: true, times: 1, when: ({ url }) => url.includes('table=digs') });
  expect(await phone.sync()).toBe(false);
  expect(phone.view.status()).toBe('incomplete');
  await phone.sync();
  expect(phone.rows('digs')).toMatchObject([{ label: 'K1' }]);
  expect(phone.view.status()).toBe('complete');
});

test('a change that an older server would cut waits whole, and the others go', async () => {
  const farm = await createFarm(server);
  const older = firstReleaseServer(server);
  const phone = await openPhone(older, farm, farm.owner);
  const counted = aHarvest({ weightG: 20, count: 3 });
  await phone.write('harvests').create(counted, aHarvest({ weightG: 30 }));
  await phone.write('harvests').update(phone.row('harvests', counted.id), { weightG: 21 });
  await phone.sync();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 30 }]);
  const held = { state: 'waiting', attempts: 0, lastError: { code: 'serverTooOld' } };
  expect(phone.queue.list()).toMatchObject([held, held]);

  older.upgrade();
  await (await phone.restart()).sync();
  expect(older.erased).toEqual([]);
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 30 }, { weightG: 21, count: 3 }]);
});

test('a server refuses a field that it does not know, and ignores those that it sets', async () => {
  const farm = await createFarm(server);
  const dog = (more) => ['dogs', 'insert', { id: crypto.randomUUID(), name: 'Luna', ...more }];
  const own = { farmId: farm.id, createdBy: farm.id, ordinal: 7, editedAt: null, undone: true };
  expect(await pushAs(farm.owner, farm, [dog({ colour: 'brown' }), dog(own)])).toMatchObject([
    { status: 422, code: 'unknownColumn', message: expect.stringContaining('colour') },
    { status: 200 },
  ]);
  expect(await farm.rows('dogs')).toMatchObject([{ ordinal: 0, undone: null }]);
});

test("an edit leaves alone a later release's values", async () => {
  const farm = await createFarm(server);
  const [id] = await farm.add('harvests', [aHarvest()]);
  const phone = await openPhone(server, farm, farm.owner);
  await phone.sync();
  const later = { ...phone.row('harvests', id), grade: 'premium', depthCm: 12 };
  await phone.write('harvests').update(later, { ...later, weightG: 90 });
  expect(phone.queue.list().map(({ payload }) => payload)).toEqual([{ id, weightG: 90 }]);
});

import { afterEach, expect, test } from 'vitest';

import { pushAs } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { serverForFile } from '../support/server';
import { isPush } from '../support/standIn';

const server = serverForFile();
afterEach(() => server.behave());

const finds = (count, values) => Array.from({ length: count }, () => aHarvest(values));

/** A phone whose line counts the pushes open at once. `onPush` runs as each is sent. */
async function watchedPhone(farm, onPush = () => {}, options = {}) {
  const line = { open: 0, most: 0 };
  async function fetch(url, init) {
    if (init.method !== 'POST') return server.fetch(url, init);
    onPush();
    line.most = Math.max(line.most, ++line.open);
    return server.fetch(url, init).finally(() => line.open--);
  }
  return { line, phone: await openPhone({ ...server, fetch }, farm, farm.owner, options) };
}

test('a long backlog overlaps its batches, yet what depends on an entry follows it', async () => {
  const farm = await createFarm(server);
  const now = Date.now();
  const { phone, line } = await watchedPhone(farm, undefined, { now: () => now });
  const dog = { id: crypto.randomUUID(), name: 'Luna' };
  const entries = finds(2200, { dogId: dog.id });
  await phone.write('dogs').create(dog);
  await phone.write('harvests').create(...entries);
  const sale = { date: '2026-01-15', kind: 'income', category: 'Sales', amountCents: 1999 };
  await phone.write('transactions').create({ ...sale, id: dog.id, harvestIds: [entries[1900].id] });

  let pushes = 0;
  server.misbehave({ dropReply: true, when: (request) => isPush(request) && ++pushes === 3 });
  expect(await phone.sync()).toBe(false);
  expect(line).toEqual({ open: 0, most: 3 });
  expect(await phone.sync()).toBe(true);

  expect(phone.queue.list()).toEqual([]);
  expect(await farm.rows('harvests')).toHaveLength(2200);
  expect(await farm.rows('transactions')).toHaveLength(1);
});

test('on a slow line the batches go one at a time', async () => {
  const farm = await createFarm(server);
  let now = Date.now();
  const { phone, line } = await watchedPhone(farm, () => (now += 5000), { now: () => now });
  await phone.write('harvests').create(...finds(1100));
  await phone.sync();
  expect([line.most, phone.queue.list().length]).toEqual([1, 0]);
});

test('a find corrected while its page is on the way still comes with that pull', async () => {
  const farm = await createFarm(server);
  const ids = await farm.add('harvests', finds(15_001));
  const correction = ['harvests', 'update', { id: ids[12_000], weightG: 58 }, { weightG: 85 }];
  let pages = 0;
  async function fetch(url, init) {
    if (++pages === 3) await pushAs(farm.owner, farm, [correction]);
    return server.fetch(url, init);
  }
  const now = Date.now();
  const phone = await openPhone({ ...server, fetch }, farm, farm.owner, { now: () => now });
  await phone.sync();
  expect(phone.rows('harvests')).toHaveLength(15_001);
  expect(phone.row('harvests', ids[12_000]).weightG).toBe(58);
});

import { expect, test } from 'vitest';

import { aHarvest, createFarm, PLOT_A } from '../support/farm';
import { memoryStorage } from '../support/memoryStorage';
import { openPhone } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();

const DAMAGE = ['{"key":"00', '', 'null', '[1]', '{"cursor":"?","complete":true,"chunks":{}}'];
const keyOf = ({ storage }, part) =>
  [...storage.values.keys()].sort().find((key) => key.includes(part));
const weights = (rows) => rows.map(({ weightG }) => weightG).sort();

async function phoneWithTwoUnsent() {
  const farm = await createFarm(server);
  await farm.add('harvests', [aHarvest({ weightG: 10 })]);
  const phone = await openPhone(server, farm, farm.owner);
  await phone.sync();
  await phone.write('harvests').create(aHarvest({ weightG: 20 }), aHarvest({ weightG: 30 }));
  return { farm, phone };
}

test.each(DAMAGE)(
  'a change and a draft damaged to %j are set aside, and the rest is sent',
  async (text) => {
    const { farm, phone } = await phoneWithTwoUnsent();
    const drafts = ['a', 'b'].map((key) => ({
      key,
      farmId: farm.id,
      kind: 'dog',
      value: { form: {} },
    }));
    await phone.local.drafts.put(drafts);
    for (const part of ['/queue/', '/drafts/']) phone.storage.values.set(keyOf(phone, part), text);

    const { local, sync } = await phone.restart();
    expect(await sync()).toBe(true);
    expect(weights(await farm.rows('harvests'))).toEqual([10, 30]);
    expect(local.drafts.list()).toEqual([drafts[1]]);
    expect(local.drafts.damaged()).toEqual({ a: text });
    expect(Object.values(local.queue.damaged())).toEqual([text]);

    await local.queue.remove(Object.keys(local.queue.damaged()));
    expect([local.queue.damaged(), keyOf(phone, '/queue/')]).toEqual([{}, undefined]);
  },
);

test.each(['/cursor', '/device', '/harvests/0'])('a damaged %s mends itself', async (part) => {
  for (const text of DAMAGE) {
    const { farm, phone } = await phoneWithTwoUnsent();
    phone.storage.values.set(keyOf(phone, part), text);
    const restarted = await phone.restart();
    expect(await restarted.sync()).toBe(true);
    expect(weights(await farm.rows('harvests'))).toEqual([10, 20, 30]);
    expect(weights(restarted.rows('harvests'))).toEqual([10, 20, 30]);
    expect([restarted.queue.list(), restarted.view.status()]).toEqual([[], 'complete']);
  }
});

test.each(['before the first pull', 'afterwards'])(
  'a device that fills %s keeps the small tables and the newest season, and pulls nothing twice',
  async (when) => {
    const farm = await createFarm(server);
    const yearsAgo = (years, count) =>
      Array.from({ length: count }, () =>
        aHarvest({ occurredAt: Date.now() - years * 366 * 86_400_000 - 1 }),
      );
    await farm.add('harvests', [...yearsAgo(3, 500), ...yearsAgo(1.5, 500), ...yearsAgo(0, 40)]);
    await farm.add('plots', [{ name: 'A', polygon: PLOT_A }]);
    await farm.add('dogs', [{ name: 'Luna' }]);
    const storage = memoryStorage();
    const size = () => [...storage.values.values()].join('').length;
    const fillAt = (capacity) => {
      storage.beforeWrite = (key, value) => {
        const growth = (value ?? '').length - (storage.values.get(key) ?? '').length;
        if (growth > 0 && size() + growth > capacity) throw new Error('database or disk is full');
      };
    };
    const pulls = [];
    const line = { ...server, fetch: (url, init) => (pulls.push(url), server.fetch(url, init)) };
    const phone = await openPhone(line, farm, farm.owner, { storage });
    if (when !== 'afterwards') fillAt(30_000);
    expect(await phone.sync()).toBe(true);
    if (when === 'afterwards') fillAt(size());
    await phone.write('harvests').create(aHarvest());

    pulls.length = 0;
    expect([await phone.sync(), await phone.sync()]).toEqual([true, true]);
    expect(pulls.filter((url) => url.includes('since=&'))).toEqual([]);
    const restarted = await phone.restart();
    expect(['plots', 'dogs', 'harvests'].map((table) => restarted.rows(table).length)).toEqual([
      1, 1, 41,
    ]);
    expect(restarted.view.status()).toBe('incomplete');
    expect(restarted.local.holdings.all()[farm.id]).toEqual({
      pulled: true,
      progress: null,
      keepsFrom: expect.any(Number),
    });

    fillAt(Infinity);
    await restarted.local.cache(farm.id).distrust();
    await restarted.sync();
    expect([restarted.rows('harvests').length, restarted.view.status()]).toEqual([
      1041,
      'complete',
    ]);
  },
);

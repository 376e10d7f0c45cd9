import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nextTurn } from '@/core/serial';

import { serverForFile } from '../support/server';
import { history } from './history';
import { expectPromisesKept } from './promises';
import { World } from './world';

const numRuns = Number(process.env.SIMULATION_HISTORIES ?? 20);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

const server = serverForFile();

const promisesHold = (tamper) =>
  fc.asyncProperty(history, async (steps) => {
    // The embedded database never leaves the microtask queue, which would starve the runner.
    await nextTurn();
    const world = await World.create(server, tamper, steps);
    for (const step of steps) await world.play(step);
    await world.settle();
    await expectPromisesKept(world);
  });

test(
  'four phones agree with the server and lose nothing, whatever befalls them',
  { timeout: 120_000 + numRuns * 10_000 },
  () => fc.assert(promisesHold(), { seed, numRuns, includeErrorInReport: true }),
);

/** Holds back the cache's chunks until after its cursor. */
function cursorFirst(storage) {
  const held = [];
  return {
    ...storage,
    async write(entries) {
      const [[key]] = entries;
      if (!key.includes('/cache/')) await storage.write(entries);
      else if (key.endsWith('/cursor')) await storage.write([...entries, ...held.splice(0)]);
      else held.push(...entries);
    },
  };
}

test('the simulation catches a cache that writes its cursor first', async () => {
  const report = await fc.check(promisesHold(cursorFirst), { seed: 1, endOnFailure: true });
  expect(report.errorInstance?.message).toContain('the phone differs');
});

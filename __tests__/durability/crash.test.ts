import { randomInt, randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { ApiError } from '@/services/api';

import { runSql } from '../support/scratchDatabase';
import { aHarvest, createFarm } from '../support/farm';
import { emptyDatabase, frontOf, serverProcesses } from '../support/serverProcess';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 2);
const WRITERS = 4;

const start = serverProcesses();

const insertOf = (harvest) => ({
  id: randomUUID(),
  table: 'harvests',
  op: 'insert',
  payload: { ...harvest, occurredAt: new Date().toISOString() },
});

/** Writes until the server dies, and returns the batches that got no answer. */
function writeUntilKilled(server, farm, acknowledged) {
  let untilKill = randomInt(5, 30);
  async function write() {
    for (;;) {
      const changes = Array.from({ length: randomInt(1, 50) }, () => insertOf(aHarvest()));
      try {
        await farm.owner.api('POST', `${farm.path}/changes`, { changes });
      } catch (error) {
        expect(error).toEqual(new ApiError(0, 'unreachable'));
        return changes;
      }
      acknowledged.push(...changes.map(({ payload }) => payload.id));
      if (--untilKill === 0) server.process.signal('SIGKILL');
    }
  }
  return Promise.all(Array.from({ length: WRITERS }, write));
}

/** Whether the first start has begun to write its database, and not yet finished. */
async function isSettingUp({ DATA_DIR, DATABASE_URL }) {
  if (!DATABASE_URL) {
    const folders = existsSync(DATA_DIR) ? readdirSync(DATA_DIR) : [];
    return folders.some((name) => existsSync(path.join(DATA_DIR, name, 'base')));
  }
  const { rows } = await runSql(DATABASE_URL, "select to_regnamespace('drizzle') found");
  return rows[0].found !== null;
}

test(
  'a server killed while setting up, then under load, keeps every acknowledged change once',
  { timeout: 240_000 + ROUNDS * 60_000 },
  async () => {
    const settings = await emptyDatabase();
    const first = start(settings);
    await vi.waitUntil(() => isSettingUp(settings), { interval: 2, timeout: 120_000 });
    await first.kill();

    const server = await frontOf(start(settings));
    const farm = await createFarm(server);
    const acknowledged = [];
    const stored = async () => (await farm.rows('harvests')).map(({ id }) => id).sort();
    for (let round = 0; round < ROUNDS; round++) {
      const unanswered = await writeUntilKilled(server, farm, acknowledged);
      await server.switchTo(start(settings));
      // As a phone would; the server may or may not have stored them before it died.
      for (const changes of unanswered) {
        await farm.owner.api('POST', `${farm.path}/changes`, { changes });
        acknowledged.push(...changes.map(({ payload }) => payload.id));
      }
      expect(await stored()).toEqual(acknowledged.sort());
    }
  },
);

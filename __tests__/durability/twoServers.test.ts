import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createApi } from '@/services/api';

import { lockFolder } from '../../server/database/folderLock';
import { POSTGRES_URL, runSql } from '../support/scratchDatabase';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { emptyDatabase, frontOf, scratchFolder, serverProcesses } from '../support/serverProcess';

const IN_USE = /^Another server is using the data folder/;

const start = serverProcesses();

async function expectNoRowSkipped(servers) {
  const farm = await createFarm(servers[0]);
  const reader = await openPhone(servers.at(-1), farm, farm.owner);
  async function write(server) {
    const member = { api: createApi({ ...server, token: farm.owner.token }) };
    for (let count = 0; count < 20; count++) await farm.add('harvests', [aHarvest()], member);
  }
  let writing = true;
  const writers = Promise.all([...servers, ...servers, ...servers].map(write));
  const done = writers.finally(() => (writing = false));
  while (writing) expect(await reader.sync()).toBe(true);
  await done;
  await reader.sync();
  expect(reader.rows('harvests')).toHaveLength(servers.length * 60);
  return { farm, reader };
}

async function oneFolder() {
  const settings = await emptyDatabase();
  const rivals = [start(settings), start(settings)];
  const outcomes = await Promise.allSettled(rivals.map((rival) => rival.ready()));
  const refusals = outcomes.flatMap(({ reason }) => reason?.message ?? []);
  expect(refusals).toEqual([expect.stringMatching(IN_USE)]);

  const winner = rivals[outcomes.findIndex(({ value }) => value)];
  winner.signal('SIGSTOP');
  await expect(start(settings).ready()).rejects.toThrow(IN_USE);
  winner.signal('SIGCONT');
  await expectNoRowSkipped([await frontOf(winner)]);
}

async function onePostgres() {
  const settings = await emptyDatabase();
  const servers = await Promise.all([frontOf(start(settings)), frontOf(start(settings))]);
  const { farm, reader } = await expectNoRowSkipped(servers);

  // More often than the pool has connections, so that a leak of them would show.
  const saved = [];
  for (let round = 0; round < 30; round++) {
    const save = () => farm.add('harvests', [aHarvest()]).then((ids) => saved.push(...ids));
    await Promise.allSettled([
      ...Array.from({ length: 10 }, save),
      runSql(
        settings.DATABASE_URL,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend'
           and pid <> pg_backend_pid()`,
      ),
    ]);
  }
  await expect.poll(reader.sync, { timeout: 30_000 }).toBe(true);
  expect(reader.rows('harvests').map(({ id }) => id)).toEqual(expect.arrayContaining(saved));
  // A pool that has lost count of a connection never closes.
  for (const server of servers) await server.process.stop();
}

if (POSTGRES_URL) {
  test('two servers set up one database, skip no row and outlive its connections', onePostgres);
} else {
  test('a data folder has one server, even a paused one, and it skips no row', oneFolder);
}

test('a folder whose path is too long for a socket is locked too', async () => {
  const folder = path.join(scratchFolder(), 'deep'.repeat(30));
  await mkdir(folder);
  const unlock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(IN_USE);
  await unlock();
  await (
    await lockFolder(folder)
  )();
});

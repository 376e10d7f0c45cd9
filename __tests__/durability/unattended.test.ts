import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createApp } from '../../server/app';
import { backUpDaily } from '../../server/backup/daily';
import { checkBackupFile } from '../../server/backup/file';
import { upgraded } from '../../server/database/database';
import { connectEmbedded } from '../../server/database/embedded';
import { readSettings } from '../../server/settings';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { scratchFolder } from '../support/serverProcess';
import { startStandIn } from '../support/standIn';

const disk = vi.hoisted(() => ({ freeMb: 1000 }));
vi.mock('node:fs/promises', async (original) => ({
  ...(await original()),
  statfs: async () => ({ bavail: disk.freeMb, bsize: 1024 * 1024 }),
}));

test(
  'an embedded server rotates its backups, and outlasts a full disk',
  { timeout: 360_000 },
  async () => {
    const engine = await connectEmbedded(scratchFolder());
    const logged = [];
    const log = pino({}, { write: (line) => logged.push(JSON.parse(line).msg) });
    const server = await startStandIn({ database: await upgraded(engine), log });
    onTestFinished(server.stop);
    const farm = await createFarm(server);
    await farm.add('harvests', [aHarvest()]);

    const folder = scratchFolder();
    const onDay = (day) => backUpDaily(engine, folder, 2, new Date(`2026-01-0${day}T03:00Z`));
    writeFileSync(path.join(folder, 'manual-old.jsonl.gz'), '');
    for (const day of [1, 2, 3]) await checkBackupFile(await onDay(day));
    expect(await onDay(3)).toBeNull();
    const kept = ['daily-2026-01-02.jsonl.gz', 'daily-2026-01-03.jsonl.gz', 'manual-old.jsonl.gz'];
    expect(readdirSync(folder)).toEqual(kept);

    disk.freeMb = 50;
    writeFileSync(path.join(folder, 'daily-2026-01-01.jsonl.gz'), '');
    await expect(onDay(4)).rejects.toThrow('too full for a backup');
    // The oldest has made room, but two always stay.
    await expect(onDay(4)).rejects.toThrow('too full for a backup');
    expect(readdirSync(folder)).toEqual(kept);
    const phone = await openPhone(server, farm, farm.owner);
    await phone.write('harvests').create(aHarvest());
    for (let tries = 0; tries < 2; tries++) expect(await phone.sync()).toBe(false);
    expect(phone.queue.list()).toMatchObject([
      { state: 'waiting', lastError: { code: 'serverFull' } },
    ]);
    expect(logged).toEqual([expect.stringContaining('disk is nearly full')]);
    expect(phone.rows('harvests')).toHaveLength(2);
    expect((await server.app.request('/health')).status).toBe(200);

    disk.freeMb = 1000;
    expect(await phone.sync()).toBe(true);
    expect(await farm.rows('harvests')).toHaveLength(2);
  },
);

test('without its database, a server says so', async () => {
  const running = await startStandIn();
  expect((await running.app.request('/health')).status).toBe(200);
  await running.stop();
  const [settings, log] = [readSettings({}), pino({ enabled: false })];
  const reply = await createApp({ database: running.database, settings, log }).request('/health');
  expect([reply.status, (await reply.json()).error.code]).toEqual([503, 'databaseDown']);
});

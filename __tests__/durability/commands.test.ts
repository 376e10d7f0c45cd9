import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { checkBackupFile } from '../../server/backup/file';
import { rowsOf } from '../../server/database/database';
import { connectEmbedded } from '../../server/database/embedded';
import { connectPostgres } from '../../server/database/postgres';
import { fillEveryTable } from '../support/everyTable';
import { aHarvest, createFarm, PLOT_A } from '../support/farm';
import { jpeg } from '../support/photos';
import { POSTGRES_URL } from '../support/scratchDatabase';
import { expectRefusal } from '../support/server';
import { emptyDatabase, frontOf, scratchFolder, serverProcesses } from '../support/serverProcess';

const start = serverProcesses();
const run = (settings, ...args) => start(settings, ...args).result();
const LONG = { timeout: 360_000 };

/** By table, read apart from the backup's own code. */
async function everyRow({ DATABASE_URL, DATA_DIR }) {
  const engine = DATABASE_URL ? connectPostgres(DATABASE_URL) : await connectEmbedded(DATA_DIR);
  return engine
    .transact(async (tx) => {
      await tx.execute(sql`set local timezone = 'UTC'`);
      const tables = await rowsOf(
        tx,
        sql`select tablename from pg_tables where schemaname = 'public'`,
      );
      const found = {};
      for (const { tablename } of tables) {
        const rows = await rowsOf(tx, sql`select t::text from ${sql.identifier(tablename)} t`);
        found[tablename] = rows.map(({ t }) => t).sort();
      }
      return found;
    })
    .finally(() => engine.close());
}

test('a backup of a running embedded server restores every row, wherever', LONG, async () => {
  const source = { DATA_DIR: path.join(scratchFolder(), 'data'), BACKUP_KEEP: '0' };
  const file = path.join(scratchFolder(), 'farm.jsonl.gz');
  const server = await frontOf(start(source));
  const farm = await createFarm(server);
  await fillEveryTable(farm);
  const notes = (count) => `\\N\t"${count}", {NULL} 🐕\n`.repeat(count % 50);
  const finds = Array.from({ length: 1500 }, (_, count) =>
    aHarvest({ notes: notes(count), lat: 40 + count / 7e4, lng: -1 / 3 }),
  );
  await farm.add('harvests', finds);
  const { url } = await farm.owner.api(
    'POST',
    `${farm.path}/media`,
    Buffer.from(jpeg('Luna'), 'latin1'),
  );
  expect(await run(source, 'backup', file)).toEqual({ code: 0, output: `Backed up to ${file}\n` });
  // With its own folder of no use, the server writes straight to the file.
  const [folder, rescue] = [path.join(source.DATA_DIR, 'backups'), `${file}.rescue`];
  rmSync(folder, { recursive: true });
  writeFileSync(folder, '');
  expect((await run(source, 'backup', rescue)).code).toBe(0);
  expect(await checkBackupFile(rescue)).toHaveProperty('takenAt');
  expect((await run(source, 'restore', file)).output).toContain('Another server is using');
  await server.process.stop();

  const target = await emptyDatabase();
  expect(await run(target, 'restore', file)).toEqual({
    code: 0,
    output: expect.stringContaining('No removals.jsonl was found'),
  });
  const original = await everyRow(source);
  expect(original.harvests).toHaveLength(1501);
  expect(await everyRow(target)).toEqual(original);

  await server.switchTo(start(target));
  await farm.add('harvests', [aHarvest()]);
  expect(Buffer.from(await farm.owner.api('GET', url)).toString('latin1')).toBe(jpeg('Luna'));
  await server.process.stop();

  const cut = path.join(scratchFolder(), 'cut.jsonl.gz');
  writeFileSync(cut, readFileSync(file).subarray(0, -40));
  const before = await everyRow(target);
  expect(await run(target, 'restore', cut)).toEqual({
    code: 1,
    output: `${cut} is not a whole backup.\n`,
  });
  if (POSTGRES_URL) expect((await run(target, 'restore', file)).output).toContain('is in use');
  expect(await everyRow(target)).toEqual(before);
});

test('whoever lost access after a backup has none after its restore', LONG, async () => {
  const settings = { ...(await emptyDatabase()), BACKUP_DIR: scratchFolder() };
  const server = await frontOf(start(settings));
  const [farm, closed, sold] = await Promise.all([1, 2, 3].map(() => createFarm(server)));
  const [removed, demoted, deleted, signedOut, returned] = await Promise.all(
    Array.from({ length: 5 }, () => farm.join('manager')),
  );
  const blinded = await farm.join('worker');
  await farm.add('harvests', [aHarvest({ ...PLOT_A[0], tree: 'R3-1' })]);
  const member = ({ user }) => `${farm.path}/members/${user.id}`;
  const invite = () => farm.owner.api('POST', `${farm.path}/invites`, { role: 'manager' });
  await farm.owner.api('DELETE', member(returned));
  await returned.api('POST', '/invites/accept', await invite());
  const { code } = await invite();
  const file = /to (.*)/.exec((await run(settings, 'backup')).output)[1];
  expect(existsSync(file) && path.dirname(file)).toBe(settings.BACKUP_DIR);

  await farm.owner.api('DELETE', member(removed));
  await farm.owner.api('PATCH', member(demoted), { role: 'viewer' });
  await farm.owner.api('PATCH', member(blinded), { seesPositions: false });
  await farm.owner.api('DELETE', `${farm.path}/invites/${code}`);
  await deleted.api('DELETE', '/me');
  await signedOut.api('POST', '/auth/sign-out');
  await closed.owner.api('DELETE', closed.path);
  const buyer = await sold.join('owner');
  await sold.owner.api('DELETE', '/me');
  await server.process.kill();

  const restored = POSTGRES_URL ? { ...settings, ...(await emptyDatabase()) } : settings;
  const { output } = await run(restored, 'restore', file);
  await server.switchTo(start(restored));
  const roles = async ({ api }) => (await api('GET', '/farms')).farms.map(({ role }) => role);
  await expectRefusal(removed.api('GET', `${farm.path}/changes`), 403, 'memberRemoved');
  await expectRefusal(removed.api('POST', '/invites/accept', { code }), 404, 'inviteNotValid');
  expect(await Promise.all([demoted, returned, closed.owner].map(roles))).toEqual([
    ['viewer'],
    ['manager'],
    [],
  ]);
  const finds = async ({ api }) => (await api('GET', `${farm.path}/changes`)).changes.harvests;
  expect(await finds(blinded)).toMatchObject([{ weightG: 85, lat: null, lng: null, tree: null }]);
  expect(await finds(demoted)).toMatchObject([{ ...PLOT_A[0], tree: 'R3-1' }]);
  for (const gone of [deleted, signedOut, sold.owner]) {
    await expect(roles(gone)).rejects.toMatchObject({ status: 401 });
  }
  expect((await server.signIn(deleted.email)).user.id).not.toBe(deleted.user.id);

  const buyerAgain = await server.signIn(buyer.email);
  const [, ownersInvite] = /the invite (\w+)/.exec(output);
  expect(await buyerAgain.api('POST', '/invites/accept', { code: ownersInvite })).toMatchObject({
    id: sold.id,
    role: 'owner',
  });
});

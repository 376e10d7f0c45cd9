import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { freshCluster } from '../support/cluster';
import { POSTGRES_URL, runSql } from '../support/scratchDatabase';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { givePhoto, jpeg } from '../support/photos';
import { emptyDatabase, frontOf, scratchFolder, serverProcesses } from '../support/serverProcess';

const start = serverProcesses();

/** Runs the commands under a heading of the manual, and returns the errors that they print. */
function follow(heading, settings) {
  const section = readFileSync('docs/backup.md', 'utf8').split(`### ${heading}\n`)[1];
  const [, commands] = /```sh\n(.*?)```/s.exec(section);
  const env = { PATH: process.env.PATH, ...settings };
  return spawnSync('sh', ['-ec', commands], { env, encoding: 'utf8' }).stderr;
}

const folderCopy = {
  async backUp(server, settings) {
    await server.process.stop();
    expect(follow('Back up the folder', settings)).toBe('');
    await server.switchTo(start(settings));
  },
  restore(settings) {
    expect(follow('Restore the folder', settings)).toBe('');
    return settings;
  },
};

const dump = (emptyTarget) => ({
  backUp: (_, settings) => expect(follow('Dump the database', settings)).toBe(''),
  async restore(settings) {
    const target = { ...settings, ...(await emptyTarget()) };
    const errors = follow('Restore the dump', target).match(/error: .*/g) ?? [];
    expect(errors.filter((error) => !/role "truffle_\w+" does not exist/.test(error))).toEqual([]);
    return target;
  },
});

const WAYS = POSTGRES_URL
  ? [
      ['the same cluster', dump(emptyDatabase)],
      ['a cluster without the roles', dump(() => ({ DATABASE_URL: freshCluster() }))],
    ]
  : [['the data folder', folderCopy]];

/** Every policy, and everything granted to anyone but the owner. */
async function accessRules({ DATABASE_URL }) {
  if (!DATABASE_URL) return null;
  const { rows } = await runSql(
    DATABASE_URL,
    `select concat_ws(' ', tablename, policyname, cmd, roles, qual, with_check) rule from pg_policies
     union select concat_ws(' ', name, grantee::regrole, privilege_type) from (
       select relname::text, relacl from pg_class where relnamespace = 'public'::regnamespace
       union all select attrelid::regclass || attname, attacl from pg_attribute
         where attrelid in (select oid from pg_class where relnamespace = 'public'::regnamespace)
       union all select proname::text, proacl from pg_proc where pronamespace = 'public'::regnamespace
     ) object (name, acl), aclexplode(acl) where grantee <> grantor`,
  );
  return rows.map(({ rule }) => rule).sort();
}

test.each(WAYS)(
  'a backup restores into %s, and phones give back what came after it',
  { timeout: 360_000 },
  async (_, { backUp, restore }) => {
    const settings = { ...(await emptyDatabase()), BACKUP: path.join(scratchFolder(), 'backup') };
    const server = await frontOf(start(settings));
    const farm = await createFarm(server);
    const [kept, corrected, deleted] = await farm.add(
      'harvests',
      [1, 2, 3].map((weightG) => aHarvest({ weightG })),
    );
    const member = await farm.join('worker');
    const owner = await openPhone(server, farm, farm.owner);
    const worker = await openPhone(server, farm, member);
    await backUp(server, settings);

    await owner.sync();
    const dog = { id: crypto.randomUUID(), name: 'Luna' };
    await owner.write('dogs').create(dog);
    const photoUrl = await givePhoto(owner, farm, dog.id, 'puppy');
    await owner.write('harvests').update(owner.row('harvests', corrected), { weightG: 20 });
    await owner.write('harvests').remove(deleted);
    await owner.write('harvests').create(aHarvest({ weightG: 40, dogId: dog.id }));
    await owner.sync();
    await worker.write('harvests').create(aHarvest({ weightG: 50 }));
    await worker.sync();
    await worker.write('harvests').create(aHarvest({ weightG: 60 }));

    await server.process.stop();
    const restored = await restore(settings);
    await server.switchTo(start(restored));
    expect(await accessRules(restored)).toEqual(await accessRules(settings));
    expect(await farm.rows('harvests')).toMatchObject([{ id: kept }, { weightG: 2 }, {}]);

    for (const phone of [worker, owner, worker]) expect(await phone.sync()).toBe(true);
    const onServer = (await farm.rows('harvests')).filter(({ deletedAt }) => !deletedAt);
    for (const rows of [onServer, owner.rows('harvests'), worker.rows('harvests')]) {
      expect(rows.map(({ weightG }) => weightG).sort()).toEqual([1, 20, 40, 50, 60]);
    }
    expect([...owner.queue.list(), ...worker.queue.list()]).toEqual([]);
    const photo = await farm.owner.api('GET', photoUrl);
    expect(Buffer.from(photo).toString('latin1')).toBe(jpeg('puppy'));
  },
);

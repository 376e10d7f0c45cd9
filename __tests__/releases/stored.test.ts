import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { expect, test } from 'vitest';

import { unpackRows } from '@/domain/columns';
import { fromWire } from '@/domain/wire';
import { createApi } from '@/services/api';

import { memoryStorage } from '../support/memoryStorage';
import { openPhone } from '../support/phone';
import { runSql } from '../support/scratchDatabase';
import { emptyDatabase, frontOf, serverProcesses } from '../support/serverProcess';

// What release 0.1.0 stored, made by running it: a dump of its database, and the storage of its
// web app after some minutes offline. Never edit these files.

const fixture = (name) => readFileSync(path.join(__dirname, '0.1.0', name), 'utf8');
const { session, storage: stored } = JSON.parse(fixture('device.json'));
const recordsUnder = (part) =>
  Object.entries(stored).flatMap(([key, text]) =>
    key.includes(part) ? [[key, JSON.parse(text)]] : [],
  );
const drafts = (kind) =>
  recordsUnder('/drafts/').flatMap(([, draft]) => (draft.kind === kind ? draft : []));
const farm = { id: drafts('bag')[0].farmId, timeZone: 'Europe/Madrid' };

const start = serverProcesses();

/** A dump holds no roles. Its sessions are renewed, so that this test does not age. */
const DUMP = `do $$ begin create role truffle_member; create role truffle_gate;
  exception when duplicate_object or unique_violation then null; end $$;
  ${fixture('database.sql')}
  update public.sessions set expires_at = now() + interval '1 day';`;

async function databaseOfTheRelease() {
  const settings = await emptyDatabase();
  if (settings.DATABASE_URL) await runSql(settings.DATABASE_URL, DUMP);
  else {
    mkdirSync(settings.DATA_DIR);
    const database = await PGlite.create(path.join(settings.DATA_DIR, 'postgres'));
    await database.exec(DUMP);
    await database.close();
  }
  return settings;
}

const grams = (rows) => rows.map(({ weightG, grade }) => `${weightG} ${grade}`).sort();

test('the server and the device of 0.1.0 open whole, and what was unsent arrives', async () => {
  const server = await frontOf(start(await databaseOfTheRelease()));
  const api = createApi({ ...server, token: session.token });
  const onServer = async () => (await api('GET', `/farms/${farm.id}/changes`)).changes;

  const upgraded = await onServer();
  const chunks = recordsUnder('/cache/').filter(([key]) => !key.endsWith('/cursor'));
  expect(chunks).toHaveLength(8);
  for (const [key, columns] of chunks) {
    const table = key.split('/').at(-2);
    const inOrder = (rows) => rows.sort((a, b) => a.ordinal - b.ordinal);
    expect(inOrder(upgraded[table].map(fromWire))).toMatchObject(
      inOrder(unpackRows(table, columns)),
    );
  }
  expect((await api('GET', `/farms/${farm.id}/members`)).members).toMatchObject([
    { role: 'owner', displayName: 'Owner One' },
    { role: 'worker', seesPositions: true },
  ]);

  const storage = memoryStorage(new Map(Object.entries(stored)));
  const phone = await openPhone(server, farm, session, { storage, online: false });
  const bags = drafts('bag').map(({ key, value: { label, position, occurredAt, plot } }) => ({
    ...{ id: key, label, occurredAt, plotId: plot.id, grade: 'extra' },
    ...position,
  }));
  const byLabel = (rows) => [...rows].sort((a, b) => a.label.localeCompare(b.label));
  const FINDS = ['25 second', '62 first', '85 first'];
  expect(grams(phone.rows('harvests'))).toEqual(FINDS);
  expect(byLabel(phone.rows('digs'))).toMatchObject(byLabel(bags));
  expect([phone.queue.damaged(), phone.local.drafts.damaged()]).toEqual([{}, {}]);
  for (const draft of [...drafts('activity'), ...drafts('plot')]) {
    expect(phone.local.drafts.get(draft.key)).toEqual(draft);
  }
  const [{ key, value: typed }] = drafts('find');
  expect(phone.local.drafts.get(key).value).toMatchObject({
    weight: '48',
    position: typed.position,
  });

  phone.online = true;
  expect(await phone.sync()).toBe(true);
  expect([phone.queue.list(), phone.view.status()]).toEqual([[], 'complete']);
  const { harvests, digs, dogs } = await onServer();
  expect(grams(harvests.filter(({ deletedAt }) => !deletedAt))).toEqual(FINDS);
  expect(byLabel(digs.map(fromWire))).toMatchObject(byLabel(bags));
  const photoOf = async (name) =>
    Buffer.from(await api('GET', dogs.find((dog) => dog.name === name).photoUrl)).toString(
      'base64',
    );
  expect(await photoOf('Trufa')).toBe(drafts('photo')[0].value.dataUri.split(',')[1]);
  expect(Object.values(stored).join()).toContain(await photoOf('Luna'));
});

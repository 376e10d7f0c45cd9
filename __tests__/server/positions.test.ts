import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { rowsOf } from '../../server/database/database';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();
const SECRET = { lat: 40.14055, lng: -0.81933, accuracyM: 3.217, tree: 'R77-91' };
const MOVED = { lat: 40.14066, lng: -0.81944, accuracyM: 3.218, tree: 'R77-92' };
const OWN = { lat: 41.5, lng: -1.5, accuracyM: 9, tree: 'R1-1' };
const BLANK = { lat: null, lng: null, accuracyM: null, tree: null };
const LEAK = /40\.140|0\.819|3\.21[78]\b|R77/;

const asSql = (member, statement) =>
  server.database.asMember(member.user.id, (tx) => rowsOf(tx, sql.raw(statement)));
const setRights = (farm, member, rights, by = farm.owner) =>
  by.api('PATCH', `${farm.path}/members/${member.user.id}`, rights);
const push = async (farm, member, change) =>
  (
    await member.api('POST', `${farm.path}/changes`, {
      changes: [{ id: randomUUID(), table: 'harvests', op: 'update', ...change }],
    })
  ).results[0];
const stored = async (farm, id) => (await farm.rows('harvests')).find((row) => row.id === id);

/** The Owner has dug a find and a bag, and a Worker has joined who may not see where. */
async function crew() {
  const farm = await createFarm(server);
  const worker = await server.signIn();
  const invite = await farm.owner.api('POST', `${farm.path}/invites`, {
    role: 'worker',
    seesPositions: false,
  });
  expect(await worker.api('POST', '/invites/accept', invite)).toMatchObject({
    seesPositions: false,
  });
  const [findId] = await farm.add('harvests', [aHarvest(SECRET)]);
  const [digId] = await farm.add('digs', [
    { ...SECRET, occurredAt: Date.now(), label: 'A1', species: 'Tuber melanosporum' },
  ]);
  return { farm, worker, findId, digId };
}

test('a member sees positions unless the Owner says not, and only an Owner says', async () => {
  const { farm, worker } = await crew();
  const [viewer, manager] = [await farm.join('viewer'), await farm.join('manager')];
  await setRights(farm, manager, { seesPositions: false });
  for (const member of [viewer, manager]) {
    expect((await member.api('GET', `${farm.path}/changes`)).changes.harvests).toMatchObject([
      SECRET,
    ]);
  }
  for (const by of [worker, manager]) {
    await expectRefusal(setRights(farm, worker, { seesPositions: true }, by), 403, 'forbidden');
    expect(await asSql(by, 'update memberships set sees_positions = true returning 1')).toEqual([]);
  }
});

test('a pull and the history give a member their own positions and nobody else’s', async () => {
  const { farm, worker, findId } = await crew();
  const [ownId] = await farm.add('harvests', [aHarvest(OWN)], worker);
  await push(farm, farm.owner, { payload: { id: findId, ...MOVED, weightG: 90 } });
  await push(farm, farm.owner, { payload: { id: ownId, tree: 'R1-2' } });
  const { changes } = await worker.api('GET', `${farm.path}/changes`);
  expect(changes.digs).toMatchObject([{ ...BLANK, label: 'A1' }]);
  expect(changes.harvests.find(({ id }) => id === findId)).toMatchObject({ ...BLANK, weightG: 90 });
  expect(changes.harvests.find(({ id }) => id === ownId)).toMatchObject({ ...OWN, tree: 'R1-2' });
  const partsOf = async (id, member) =>
    (await member.api('GET', `${farm.path}/history/harvests/${id}`)).steps
      .map(({ part }) => part)
      .sort();
  expect(await partsOf(findId, farm.owner)).toEqual(['lat', 'tree', 'weightG']);
  expect(await partsOf(findId, worker)).toEqual(['weightG']);
  expect(await partsOf(ownId, worker)).toEqual(['tree']);
});

test('SQL sent as that member finds them in no column that it may read', async () => {
  const { farm, worker, findId } = await crew();
  await setRights(farm, worker, { role: 'manager' });
  const late = { updatedAt: new Date(0).toISOString(), payload: { id: findId, ...MOVED } };
  expect(JSON.stringify(await push(farm, worker, late))).toMatch(LEAK);
  await setRights(farm, worker, { role: 'worker' });

  const readable = await asSql(
    worker,
    `select table_name, string_agg(quote_ident(column_name), ',') as columns from information_schema.columns
     where table_schema = 'public' and has_column_privilege(quote_ident(table_name), column_name, 'select')
     group by table_name`,
  );
  expect(readable.map((row) => row.table_name)).toEqual(
    expect.arrayContaining(['harvests_seen', 'history', 'applied_changes']),
  );
  for (const { table_name: table, columns } of readable) {
    const rows = await asSql(worker, `select ${columns} from ${table}`);
    expect(JSON.stringify(rows), table).not.toMatch(LEAK);
  }
  for (const statement of [
    'select lat from harvests',
    'select id from digs where lng < 0',
    'select tree from activities',
  ]) {
    await expect(asSql(worker, statement)).rejects.toMatchObject({ cause: { code: '42501' } });
  }
  expect(await asSql(worker, 'select id from harvests_seen where lat > 0')).toEqual([]);
  expect(await asSql(await server.signIn(), 'select id from harvests_seen')).toEqual([]);
});

test('a bag that they weigh gets its true place, which they can neither read nor change', async () => {
  const { farm, worker, digId } = await crew();
  const [id] = await farm.add('harvests', [aHarvest({ digId, ...OWN })], worker);
  expect(
    await push(farm, worker, { payload: { id, weightG: 70 }, base: { weightG: 85 } }),
  ).toMatchObject({ status: 200 });
  expect(await push(farm, worker, { payload: { id, ...OWN } })).toMatchObject({ status: 403 });
  await asSql(worker, `update harvests set dug_by = me(), lat = 0 where id = '${id}'`);
  expect(await stored(farm, id)).toMatchObject({
    ...SECRET,
    weightG: 70,
    dugBy: farm.owner.user.id,
  });
  expect(JSON.stringify(await worker.api('GET', `${farm.path}/changes`))).not.toMatch(LEAK);
});

test('the digger sees the place of their bag that someone else weighed', async () => {
  const { farm, worker } = await crew();
  const [digId] = await farm.add(
    'digs',
    [{ ...OWN, occurredAt: Date.now(), species: 'Tuber melanosporum' }],
    worker,
  );
  const [id] = await farm.add('harvests', [aHarvest({ digId })]);
  const { changes } = await worker.api('GET', `${farm.path}/changes`);
  expect(changes.harvests.find((row) => row.id === id)).toMatchObject(OWN);
});

test('positions leave the device with the first page, and come back with the right', async () => {
  const { farm, worker } = await crew();
  // So many that the last of them lie beyond the first page.
  const ids = await farm.add(
    'harvests',
    Array.from({ length: 5100 }, () => aHarvest(SECRET)),
  );
  const [ownId] = await farm.add('harvests', [aHarvest(OWN)], worker);
  const phone = await openPhone(server, farm, worker);
  const onDevice = async () => (await phone.storage.read(await phone.storage.keys(''))).join();
  await setRights(farm, worker, { seesPositions: true });
  await phone.sync();
  expect(await onDevice()).toMatch(LEAK);

  await setRights(farm, worker, { seesPositions: false });
  server.misbehave({ offline: true, when: ({ url }) => url.includes('.own') });
  expect(await phone.sync()).toBe(false);
  server.behave();
  expect(await onDevice()).not.toMatch(LEAK);
  expect(phone.row('harvests', ids.at(-1))).toMatchObject({ ...BLANK, weightG: 85 });
  expect(phone.row('harvests', ownId)).toMatchObject(OWN);

  await setRights(farm, worker, { seesPositions: true });
  await phone.sync();
  expect(phone.row('harvests', ids.at(-1))).toMatchObject(SECRET);
});

test('a conflict that was not yet read loses them too', async () => {
  const { farm, worker, findId } = await crew();
  await setRights(farm, worker, { role: 'manager' });
  const phone = await openPhone(server, farm, worker);
  await phone.sync();
  await push(farm, farm.owner, { payload: { id: findId, ...MOVED, notes: 'By the wall' } });
  await phone.write('harvests').update(phone.row('harvests', findId), { ...OWN, notes: 'Deep' });
  await phone.sync();
  expect(JSON.stringify(phone.queue.list())).toMatch(LEAK);

  await setRights(farm, worker, { role: 'worker' });
  await phone.sync();
  expect(JSON.stringify(phone.queue.list())).not.toMatch(LEAK);
  expect(phone.queue.list()).toMatchObject([{ lastError: { losing: { notes: 'By the wall' } } }]);
});

import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';

import { rowsOf } from '../../server/database/database';
import { fillEveryTable } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { serverForFile } from '../support/server';

const server = serverForFile();
const members = {};
let farm, otherFarm, workersFind;

beforeAll(async () => {
  [farm, otherFarm] = [await createFarm(server), await createFarm(server)];
  await fillEveryTable(farm);
  Object.assign(members, { owner: farm.owner, outsider: otherFarm.owner });
  for (const role of ['manager', 'worker', 'viewer']) members[role] = await farm.join(role);
  [workersFind] = await farm.add('harvests', [aHarvest()], members.worker);
});

const INSUFFICIENT_PRIVILEGE = '42501';
const idOf = (role) => members[role].user.id;

/** Whether the statement reached a row. It is rolled back, and any error but a denial is thrown. */
async function reaches(role, statement) {
  const rollBack = new Error('Roll back');
  let rows = [];
  await server.database
    .asMember(idOf(role), async (tx) => {
      rows = await rowsOf(tx, sql.raw(statement));
      throw rollBack;
    })
    .catch((error) => {
      if (error !== rollBack && error.cause?.code !== INSUFFICIENT_PRIVILEGE) throw error;
    });
  return rows.length > 0;
}

async function whoCan(statementFor) {
  const allowed = [];
  for (const role of ['owner', 'manager', 'worker', 'viewer', 'outsider']) {
    if (await reaches(role, statementFor(role))) allowed.push(role);
  }
  return allowed;
}

const MANAGERS = ['owner', 'manager'];
const WRITERS = [...MANAGERS, 'worker'];
const MEMBERS = [...WRITERS, 'viewer'];
const inFarm = () => `farm_id = '${farm.id}'`;

/** Takes its values from the Owner's row, so that only the policy for inserts is in the way. */
async function insertInto(table) {
  const source = ['activities', 'harvests'].includes(table) ? `${table}_seen` : table;
  const [{ row }] = await server.database.asMember(idOf('owner'), (tx) =>
    rowsOf(tx, sql.raw(`select to_jsonb(t) - 'custom_type_id' as row from ${source} t limit 1`)),
  );
  const columns = Object.keys(row).map((name) => `"${name}"`);
  return (author) => {
    const copy = JSON.stringify({ ...row, id: aHarvest().id, created_by: idOf(author) });
    return `with added as (
      insert into ${table} (${columns})
      select ${columns} from jsonb_populate_record(null::${table}, $row$${copy}$row$)
    ) select 1`;
  };
}

describe.each([
  ['plots', MEMBERS, MANAGERS],
  ['hoses', MEMBERS, MANAGERS],
  ['activity_types', MEMBERS, MANAGERS],
  ['dogs', MEMBERS, MANAGERS],
  ['activities', MEMBERS, WRITERS],
  ['harvests', MEMBERS, WRITERS],
  ['care_events', MEMBERS, MANAGERS],
  ['transactions', MANAGERS, MANAGERS],
])('%s', (table, readers, writers) => {
  test(`read by ${readers.join(', ')}`, async () => {
    expect(await whoCan(() => `select 1 from ${table} where ${inFarm()}`)).toEqual(readers);
  });

  test(`added by ${writers.join(', ')}, each in their own name only`, async () => {
    const insertAs = await insertInto(table);
    expect(await whoCan(insertAs)).toEqual(writers);
    expect(await whoCan(() => insertAs('owner'))).toEqual(['owner']);
  });

  test("the Owner's row is changed by managers only", async () => {
    const edit = `update ${table} set deleted_at = now() where created_by = '${idOf('owner')}'`;
    expect(await whoCan(() => `${edit} returning 1`)).toEqual(MANAGERS);
  });

  test('nobody erases a row, takes it over or moves it to another farm', async () => {
    for (const statement of [
      `delete from ${table}`,
      `update ${table} set created_by = me()`,
      `update ${table} set farm_id = '${otherFarm.id}'`,
    ]) {
      expect(await whoCan(() => `${statement} returning 1`)).toEqual([]);
    }
  });
});

test('a Worker changes their own find', async () => {
  const edit = `update harvests set weight_g = 9 where id = '${workersFind}' returning 1`;
  expect(await whoCan(() => edit)).toEqual(WRITERS);
});

test('managers change the farm, and only an Owner deletes it', async () => {
  const it = `where id = '${farm.id}' returning 1`;
  expect(await whoCan(() => `update farms set name = 'Mine' ${it}`)).toEqual(MANAGERS);
  expect(await whoCan(() => `delete from farms ${it}`)).toEqual(['owner']);
});

test('only an Owner changes roles, removes others or handles invites', async () => {
  const other = (role) => idOf(role === 'viewer' ? 'worker' : 'viewer');
  for (const statementFor of [
    () => `update memberships set role = 'owner' where ${inFarm()} returning 1`,
    (role) => `delete from memberships where user_id = '${other(role)}' returning 1`,
    () => `select 1 from invites where ${inFarm()}`,
    () => `with added as (
      insert into invites (code, farm_id, role, expires_at, created_by)
      values ('ABCDEFGH', '${farm.id}', 'owner', now(), me())
    ) select 1`,
  ]) {
    expect(await whoCan(statementFor)).toEqual(['owner']);
  }
});

test('photos are read by members, and added or removed by managers', async () => {
  await farm.owner.api('POST', `${farm.path}/media`, Uint8Array.of(0xff, 0xd8, 0xff));
  const add = `with added as (
    insert into media (farm_id, id, content_type, bytes)
    values ('${farm.id}', gen_random_uuid(), 'image/jpeg', '')
  ) select 1`;
  expect(await whoCan(() => 'select 1 from media')).toEqual(MEMBERS);
  expect(await whoCan(() => add)).toEqual(MANAGERS);
  expect(await whoCan(() => 'delete from media returning 1')).toEqual(MANAGERS);
});

test('nobody joins without an invite', async () => {
  const join = `with added as (
    insert into memberships (farm_id, user_id, role)
    values ('${farm.id}', '${idOf('outsider')}', 'owner')
  ) select 1`;
  expect(await whoCan(() => join)).toEqual([]);
});

test('members cannot read sign-in data, and sign-in cannot read a farm', async () => {
  for (const table of ['sessions', 'identities', 'sign_in_codes', 'rate_limits']) {
    expect(await whoCan(() => `select count(*) from ${table}`)).toEqual([]);
  }
  await expect(
    server.database.asGate((tx) => tx.execute(sql`select 1 from harvests`)),
  ).rejects.toMatchObject({ cause: { code: INSUFFICIENT_PRIVILEGE } });
});

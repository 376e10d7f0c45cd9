import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { fields } from '@/core/i18n/locales/en/fields';
import { RELEASE } from '@/domain/declaration';
import { columnsOf, declarationOf, fieldsOf, REFERENCES, TABLES } from '@/domain/rows';

import { rowsOf } from '../../server/database/database';
import * as schema from '../../server/database/syncedSchema';
import { serverForFile } from '../support/server';

const server = serverForFile();

const ask = (text) => server.database.asGate((tx) => rowsOf(tx, sql.raw(text)));

describe.each(TABLES)('%s', (table) => {
  const name = getTableName(schema[table]);
  const declared = declarationOf(table);
  const sqlName = (key) => getTableColumns(schema[table])[key]?.name ?? `no column for ${key}`;
  const columns = () =>
    ask(`select attname, attnotnull,
           has_column_privilege('truffle_member', attrelid, attname, 'update') updatable,
           has_column_privilege('truffle_member', attrelid, attname, 'select') readable
         from pg_attribute
         where attrelid = '${name}'::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);

  test('the database has the declared columns, and no others', async () => {
    const wanted = [...columnsOf(table), 'farmId', 'version', 'stamps'].map(sqlName);
    expect((await columns()).map(({ attname }) => attname).sort()).toEqual(wanted.sort());
  });

  test('a column is nullable exactly where its field stores null', async () => {
    const found = await columns();
    for (const [key, { schema: valid, since = declared.since }] of fieldsOf(table)) {
      const { success, output } = v.safeParse(valid, null);
      const { attnotnull } = found.find(({ attname }) => attname === sqlName(key));
      expect({ key, nullable: !attnotnull }).toEqual({ key, nullable: success && output === null });
      // Rows and queued changes from before the field lack it.
      if (since > declared.since) expect({ key, attnotnull }).toEqual({ key, attnotnull: false });
      expect(since).toBeLessThanOrEqual(RELEASE);
    }
  });

  test('members may update every column but those that say whose row it is', async () => {
    const fixed = (await columns()).filter(({ updatable }) => !updatable);
    expect(fixed.map(({ attname }) => attname).sort()).toEqual(
      expect.arrayContaining(['created_by', 'farm_id', 'id', 'ordinal']),
    );
    const writable = fieldsOf(table).map(([key]) => sqlName(key));
    expect(fixed.filter(({ attname }) => writable.includes(attname))).toEqual([]);
  });

  test('members may select every column but the secret ones', async () => {
    const closed = (await columns()).filter(({ readable }) => !readable);
    const secrets = fieldsOf(table).filter(([, { secret }]) => secret);
    expect(closed.map(({ attname }) => attname).sort()).toEqual(
      secrets.map(([key]) => sqlName(key)).sort(),
    );
  });

  test('its policies name the declared roles', async () => {
    const policies = await ask(
      `select cmd, concat(qual, with_check) rule from pg_policies where tablename = '${name}'`,
    );
    const roles = policies.map(({ cmd, rule }) => [
      cmd,
      [...new Set([...rule.matchAll(/farms_as\('(\w+)'/g)].map(([, role]) => role))],
    ]);
    expect(Object.fromEntries(roles)).toEqual({
      SELECT: [declared.readers],
      INSERT: [declared.writers],
      UPDATE: [...new Set(['manager', declared.writers])],
    });
    const [{ relrowsecurity }] = await ask(
      `select relrowsecurity from pg_class where relname = '${name}'`,
    );
    expect(relrowsecurity).toBe(true);
  });

  test('it comes after the tables that it refers to, and has a key to its farm', async () => {
    for (const [, other] of REFERENCES[table]) {
      expect(TABLES.slice(0, TABLES.indexOf(table) + 1)).toContain(other);
    }
    const keys = await ask(`select from pg_constraint
      where conrelid = '${name}'::regclass and confrelid = 'farms'::regclass and confdeltype = 'c'`);
    expect(keys).toHaveLength(1);
  });

  test('every field that is shown has a label', () => {
    const shown = fieldsOf(table).filter(([, { kind }]) => kind !== 'hidden');
    expect(shown.map(([key]) => key).filter((key) => !(key in fields.labels))).toEqual([]);
  });
});

import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql, type SQL } from 'drizzle-orm';

import { rowsOf } from '../database/database';
import type { Engine, Queries, Read } from '../database/engine';
import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../settings';
import { lastMigration, listOf, readTables, type TableShape } from './catalog';
import { pagesOf, type Header, type Page } from './file';

const JOURNAL = path.join('meta', '_journal.json');

/** Makes the tables as they were at the backup, so that later migrations convert its rows too. */
async function migrateUpTo(engine: Engine, last: number) {
  const journal = JSON.parse(await readFile(path.join(MIGRATIONS_DIR, JOURNAL), 'utf8')) as {
    entries: { when: number }[];
  };
  if (!journal.entries.some(({ when }) => when === last)) {
    throw new StartupError('This backup is from a later release. Restore it with that one.');
  }
  const entries = journal.entries.filter(({ when }) => when <= last);
  const folder = await mkdtemp(path.join(tmpdir(), 'truffle-migrations-'));
  try {
    await cp(MIGRATIONS_DIR, folder, { recursive: true });
    await writeFile(path.join(folder, JOURNAL), JSON.stringify({ ...journal, entries }));
    await engine.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function isUnused(read: Read, { migration }: Header): Promise<boolean> {
  if ((await lastMigration(read)) > migration) return false;
  for (const { name } of await readTables(read)) {
    const found = await read(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (found.length > 0) return false;
  }
  return true;
}

async function insertPage(tx: Queries, tables: TableShape[], page: Page) {
  const table = tables.find(({ name }) => name === page.table);
  const columns = page.columns.map((name) => {
    const column = table?.columns.find((known) => known.name === name);
    if (column) return column;
    throw new StartupError(`The backup has ${page.table}.${name}, which this release has not.`);
  });
  await tx.execute(
    sql`insert into ${sql.identifier(page.table)}
          (${listOf(columns, ({ name }) => sql`${sql.identifier(name)}`)}) overriding system value
        select ${listOf(columns, ({ type }, place) => sql.raw(`(cells ->> ${place})::${type}`))}
        from jsonb_array_elements(${JSON.stringify(page.rows)}::text::jsonb) cells`,
  );
}

/** Rows come in any order, and must not set off what a live write does. */
const SUSPENDED_RULES = sql`
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as suspend,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname,
      pg_get_constraintdef(oid)) as resume
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
  union all
  select format('alter table %I disable trigger user', tablename),
    format('alter table %I enable trigger user', tablename)
  from pg_tables where schemaname = 'public'`;

const MOVE_COUNTERS = sql`
  select format('select setval(%L, max(%I)) from %I', counter, column_name, table_name) as resume
  from information_schema.columns,
    pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) counter
  where table_schema = 'public' and counter is not null`;

async function load(tx: Queries, file: string) {
  const read = <Row>(query: SQL) => rowsOf<Row>(tx, query);
  const tables = await readTables(read);
  const rules = await read<{ suspend: string; resume: string }>(SUSPENDED_RULES);
  for (const { suspend } of rules) await tx.execute(sql.raw(suspend));
  for await (const page of pagesOf(file)) await insertPage(tx, tables, page);
  const counters = await read<{ resume: string }>(MOVE_COUNTERS);
  for (const { resume } of [...rules, ...counters]) await tx.execute(sql.raw(resume));
}

/** Fills an unused database from a checked backup: with all of its rows, or with none. */
export async function restore(engine: Engine, file: string, header: Header): Promise<void> {
  if (!(await engine.snapshot((read) => isUnused(read, header)))) {
    throw new StartupError(
      'The database in DATABASE_URL is in use. Restore into a new, empty one.',
    );
  }
  await migrateUpTo(engine, header.migration);
  await engine.transact((tx) => load(tx, file));
  await engine.upgrade();
}

import { sql, type SQL } from 'drizzle-orm';

import { rowsOf } from '../database/database';
import { READ_ONLY, type Engine, type Read } from '../database/engine';
import { StartupError } from '../settings';
import { lastMigration, listOf, readTables, type Column, type TableShape } from './catalog';
import { FORMAT, writeBackupFile, type Header, type WriteLine } from './file';

/** About 600 finds, which the embedded database writes out in a few milliseconds. */
const BLOCKS_PER_PAGE = 16;

const asText = (columns: Column[]) =>
  sql`array[${listOf(columns, ({ name }) => sql`${sql.identifier(name)}::text`)}]`;

const keyOf = ({ columns }: TableShape) => columns.filter(({ isKey }) => isKey);

const holdsFiles = (table: TableShape) =>
  keyOf(table).length > 0 && table.columns.some(({ type }) => type === 'bytea');

async function copyRows(read: Read, write: WriteLine, { name, columns }: TableShape, where: SQL) {
  const [found] = await read<{ rows: string | null }>(
    sql`select array_to_json(array_agg(${asText(columns)}))::text as rows
        from ${sql.identifier(name)} where ${where}`,
  );
  if (!found?.rows) return;
  const names = JSON.stringify(columns.map((column) => column.name));
  await write(`{"table":${JSON.stringify(name)},"columns":${names},"rows":${found.rows}}`);
}

async function copyTable(read: Read, write: WriteLine, table: TableShape) {
  for (let block = 0; block < table.blocks; block += BLOCKS_PER_PAGE) {
    const [from, to] = [`(${block},0)`, `(${block + BLOCKS_PER_PAGE},0)`];
    await copyRows(read, write, table, sql`ctid >= ${from}::text::tid and ctid < ${to}::text::tid`);
  }
}

async function listFiles(read: Read, table: TableShape) {
  const key = keyOf(table);
  const rows = await read<{ cells: string[] }>(
    sql`select ${asText(key)} as cells from ${sql.identifier(table.name)}`,
  );
  return rows.map(({ cells }) => ({
    table,
    where: sql`(${listOf(key, ({ name }) => sql`${sql.identifier(name)}`)})
      = (${listOf(key, ({ type }, place) => sql`${cells[place]}::text::${sql.raw(type)}`)})`,
  }));
}

/** Writes every row of the database, as of one moment, while it stays in use. */
export function backUp(engine: Engine, file: string): Promise<void> {
  return writeBackupFile(file, async (write) => {
    const files = await engine.snapshot(async (read) => {
      const migration = await lastMigration(read);
      if (!migration) throw new StartupError('The database is empty: there is nothing to back up.');
      const header: Header = { format: FORMAT, migration, takenAt: new Date().toISOString() };
      await write(JSON.stringify(header));
      const listed = [];
      for (const table of await readTables(read)) {
        if (holdsFiles(table)) listed.push(await listFiles(read, table));
        else await copyTable(read, write, table);
      }
      return listed.flat();
    });
    // Photos are most of the bytes and never change, so writers need not wait for them.
    const read: Read = (query) => engine.transact((tx) => rowsOf(tx, query), READ_ONLY);
    for (const { table, where } of files) await copyRows(read, write, table, where);
  });
}

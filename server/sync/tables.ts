import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { packColumns, type Columns, type StoredRow } from '@/domain/columns';
import { byTable, type Table } from '@/domain/rows';

import { rowsOf, type Queries } from '../database/database';
import { sourceOf } from '../database/secrets';
import * as schema from '../database/syncedSchema';
import { FIXED_COLUMNS, INTERNAL_COLUMNS } from '../database/tableAccess';
import type { FarmAccess } from '../http/access';
import type { Stamps } from './merge';

// Rows travel to and from PostgreSQL a column at a time: many times faster than row by row.

export type ServerRow = StoredRow & { version: number; stamps: Stamps };

type Entry = [key: string, column: PgColumn];

const COLUMNS = byTable((table): Entry[] =>
  Object.entries<PgColumn>(getTableColumns(schema[table])).filter(
    ([key, column]) => key !== 'farmId' && !column.generated,
  ),
);

const list = (entries: Entry[], write: (entry: Entry) => string) =>
  sql.raw(entries.map(write).join(', '));

const isInstant = (column: PgColumn) => column.columnType === 'PgTimestamp';

const stored = ([, column]: Entry) =>
  isInstant(column)
    ? `round(date_part('epoch', "${column.name}") * 1000)::int8`
    : `"${column.name}"`;

/** One column of `rows` as text: a list, or the one value that they all share. */
function sent([key]: Entry, rows: ServerRow[]): SQL {
  const cells = rows.map((row) => row[key] ?? null);
  // The ids always go as a list, which gives the number of rows.
  return key !== 'id' && cells.every((cell) => cell === cells[0])
    ? sql`${JSON.stringify(cells[0])}::text::json #>> '{}'`
    : sql`json_array_elements_text(${JSON.stringify(cells)}::text::json)`;
}

const incomingRows = (entries: Entry[], rows: ServerRow[]) =>
  sql`(select ${sql.join(
    entries.map((entry) => sent(entry, rows)),
    sql`, `,
  )}) as incoming(${list(entries, ([key]) => `"${key}"`)})`;

function incoming([key, column]: Entry): string {
  const [value, type] = [`incoming."${key}"`, column.getSQLType()];
  if (isInstant(column)) return `to_timestamp(${value}::float8 / 1000)`;
  if (!type.endsWith('[]')) return `${value}::${type}`;
  return `case when ${value} is not null then array(select json_array_elements_text(${value}::json))::${type} end`;
}

export const idList = (ids: string[]): SQL => sql`string_to_array(${ids.join()}, ',')::uuid[]`;

/** One index probe for each id, whatever the planner believes about the table's size. */
const probing = (ids: string[], select: SQL) =>
  sql`(select json_agg(found) from unnest(${idList(ids)}) as wanted(id),
      lateral (${select} and id = wanted.id limit 1) found)`;

export async function lookUp<Row>(tx: Queries, ids: string[], select: SQL): Promise<Row[]> {
  const [result] = await rowsOf<{ rows: Row[] | null }>(
    tx,
    sql`select ${probing(ids, select)} as rows`,
  );
  return result?.rows ?? [];
}

/** From several tables in one query, since a push waits for it with the farm locked. */
export async function selectRows({ tx, farmId }: FarmAccess, wanted: [Table, string[]][]) {
  const selects = wanted.map(
    ([table, ids]) =>
      sql`${probing(
        ids,
        sql`select ${list(COLUMNS[table], (entry) => `${stored(entry)} as "${entry[0]}"`)}
            from ${sql.raw(sourceOf(table))} where farm_id = ${farmId}`,
      )} as ${sql.identifier(table)}`,
  );
  const [found = {}] = await rowsOf<Partial<Record<Table, ServerRow[] | null>>>(
    tx,
    sql`select ${sql.join(selects, sql`, `)}`,
  );
  return found;
}

export const countRows = async ({ tx, farmId }: FarmAccess, table: Table, ids: string[]) =>
  (await lookUp(tx, ids, sql`select from ${schema[table]} where farm_id = ${farmId}`)).length;

/** The rows last written after version `from`, up to and including `to`. */
export async function selectColumns(
  { tx, farmId }: FarmAccess,
  table: Table,
  { from, to }: { from: number; to: number },
): Promise<Columns> {
  const entries = COLUMNS[table].filter(([key]) => !INTERNAL_COLUMNS.includes(key));
  const [found = {}] = await rowsOf<Record<string, unknown[] | null>>(
    tx,
    sql`select ${list(entries, (entry) => `json_agg(${stored(entry)}) as "${entry[0]}"`)}
        from ${sql.raw(sourceOf(table))} where farm_id = ${farmId} and version > ${from} and version <= ${to}`,
  );
  return packColumns(found);
}

export async function insertRows({ tx, farmId }: FarmAccess, table: Table, rows: ServerRow[]) {
  const entries = COLUMNS[table].filter(([key]) => rows.some((row) => row[key] != null));
  await tx.execute(
    sql`insert into ${schema[table]} (farm_id, ${list(entries, ([, { name }]) => `"${name}"`)})
        select ${farmId}::uuid, ${list(entries, incoming)} from ${incomingRows(entries, rows)}`,
  );
}

export async function updateRows({ tx, farmId }: FarmAccess, table: Table, rows: ServerRow[]) {
  const entries = COLUMNS[table];
  const changeable = entries.filter(([key]) => !FIXED_COLUMNS.includes(key));
  const updated = await rowsOf(
    tx,
    sql`update ${schema[table]} as existing
        set ${list(changeable, (entry) => `"${entry[1].name}" = ${incoming(entry)}`)}
        from ${incomingRows(entries, rows)}
        where existing.farm_id = ${farmId} and existing.id = incoming.id::uuid returning 1`,
  );
  // A policy skips rows in silence; acknowledging them would lose the edit.
  if (updated.length !== rows.length) throw new Error(`A policy refused an update of ${table}`);
}

export async function hasLiveRow({ tx, farmId }: FarmAccess, table: Table, where: SQL) {
  const found = await rowsOf(
    tx,
    sql`select 1 from ${schema[table]}
        where farm_id = ${farmId} and version > 0 and deleted_at is null and ${where} limit 1`,
  );
  return found.length > 0;
}

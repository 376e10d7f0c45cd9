import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { packColumn, type Columns, type StoredRow } from '@/domain/columns';
import type { Table } from '@/domain/rows';

import { rowsOf, type Queries } from '../database/database';
import { sourceOf } from '../database/secrets';
import * as schema from '../database/syncedSchema';
import { FIXED_COLUMNS, INTERNAL_COLUMNS } from '../database/tableAccess';
import type { FarmAccess } from '../http/access';
import type { Stamps } from './merge';

// Rows travel to and from PostgreSQL as one JSON value: many times faster than row by row.

export type ServerRow = StoredRow & { version: number; stamps: Stamps };

type Entry = [key: string, column: PgColumn];

const columnsOf = (table: Table): Entry[] =>
  Object.entries<PgColumn>(getTableColumns(schema[table])).filter(
    ([key, column]) => key !== 'farmId' && !column.generated,
  );

const list = (entries: Entry[], write: (entry: Entry) => string) =>
  sql.raw(entries.map(write).join(', '));

const isInstant = (column: PgColumn) => column.columnType === 'PgTimestamp';

const stored = ([, column]: Entry) =>
  isInstant(column)
    ? `round(date_part('epoch', "${column.name}") * 1000)::int8`
    : `"${column.name}"`;

const incoming = ([key, column]: Entry) =>
  isInstant(column) ? `to_timestamp(incoming."${key}" / 1000)` : `incoming."${key}"`;

const recordset = (entries: Entry[], rows: ServerRow[]) =>
  sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as incoming(${list(
    entries,
    ([key, column]) => `"${key}" ${isInstant(column) ? 'float8' : column.getSQLType()}`,
  )})`;

export const idList = (ids: string[]): SQL => sql`string_to_array(${ids.join()}, ',')::uuid[]`;

/** One index probe for each id, whatever the planner believes about the table's size. */
export async function lookUp<Row>(tx: Queries, ids: string[], select: SQL): Promise<Row[]> {
  const [result] = await rowsOf<{ rows: Row[] | null }>(
    tx,
    sql`select json_agg(found) as rows from unnest(${idList(ids)}) as wanted(id),
        lateral (${select} and id = wanted.id limit 1) found`,
  );
  return result?.rows ?? [];
}

export const selectRows = ({ tx, farmId }: FarmAccess, table: Table, ids: string[]) =>
  lookUp<ServerRow>(
    tx,
    ids,
    sql`select ${list(columnsOf(table), (entry) => `${stored(entry)} as "${entry[0]}"`)}
        from ${sql.raw(sourceOf(table))} where farm_id = ${farmId}`,
  );

export const countRows = async ({ tx, farmId }: FarmAccess, table: Table, ids: string[]) =>
  (await lookUp(tx, ids, sql`select from ${schema[table]} where farm_id = ${farmId}`)).length;

/** The rows last written after version `from`, up to and including `to`. */
export async function selectColumns(
  { tx, farmId }: FarmAccess,
  table: Table,
  { from, to }: { from: number; to: number },
): Promise<Columns> {
  const entries = columnsOf(table).filter(([key]) => !INTERNAL_COLUMNS.includes(key));
  const [cells] = await rowsOf<Record<string, unknown[] | null>>(
    tx,
    sql`select ${list(entries, (entry) => `json_agg(${stored(entry)}) as "${entry[0]}"`)}
        from ${sql.raw(sourceOf(table))} where farm_id = ${farmId} and version > ${from} and version <= ${to}`,
  );
  if (!cells?.id) return {};
  return Object.fromEntries(entries.map(([key]) => [key, packColumn(key, cells[key] ?? [])]));
}

export async function insertRows({ tx, farmId }: FarmAccess, table: Table, rows: ServerRow[]) {
  const entries = columnsOf(table);
  await tx.execute(
    sql`insert into ${schema[table]} (farm_id, ${list(entries, ([, { name }]) => `"${name}"`)})
        select ${farmId}::uuid, ${list(entries, incoming)} from ${recordset(entries, rows)}`,
  );
}

export async function updateRows({ tx, farmId }: FarmAccess, table: Table, rows: ServerRow[]) {
  const entries = columnsOf(table);
  const changeable = entries.filter(([key]) => !FIXED_COLUMNS.includes(key));
  const updated = await rowsOf(
    tx,
    sql`update ${schema[table]} as existing
        set ${list(changeable, (entry) => `"${entry[1].name}" = ${incoming(entry)}`)}
        from ${recordset(entries, rows)}
        where existing.farm_id = ${farmId} and existing.id = incoming.id returning 1`,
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

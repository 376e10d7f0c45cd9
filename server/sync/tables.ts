import { sql, type SQL } from 'drizzle-orm';

import { packColumns, type Columns, type StoredRow } from '@/domain/columns';
import type { Table } from '@/domain/rows';

import { rowsOf, type Queries } from '../database/database';
import { sourceOf } from '../database/secrets';
import * as schema from '../database/syncedSchema';
import { INTERNAL_COLUMNS } from '../database/tableAccess';
import type { FarmAccess } from '../http/access';
import { entriesOf, idList, isInstant, type Entry } from './bulk';
import type { Stamps } from './merge';

export type ServerRow = StoredRow & { version: number; stamps: Stamps };

const list = (entries: Entry[], write: (entry: Entry) => string) =>
  sql.raw(entries.map(write).join(', '));

const stored = ([, column]: Entry) =>
  isInstant(column)
    ? `round(date_part('epoch', "${column.name}") * 1000)::int8`
    : `"${column.name}"`;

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
        sql`select ${list(entriesOf(schema[table]), (entry) => `${stored(entry)} as "${entry[0]}"`)}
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
  const entries = entriesOf(schema[table]).filter(([key]) => !INTERNAL_COLUMNS.includes(key));
  const [found = {}] = await rowsOf<Record<string, unknown[] | null>>(
    tx,
    sql`select ${list(entries, (entry) => `json_agg(${stored(entry)}) as "${entry[0]}"`)}
        from ${sql.raw(sourceOf(table))} where farm_id = ${farmId} and version > ${from} and version <= ${to}`,
  );
  return packColumns(found);
}

export async function hasLiveRow({ tx, farmId }: FarmAccess, table: Table, where: SQL) {
  const found = await rowsOf(
    tx,
    sql`select 1 from ${schema[table]}
        where farm_id = ${farmId} and version > 0 and deleted_at is null and ${where} limit 1`,
  );
  return found.length > 0;
}

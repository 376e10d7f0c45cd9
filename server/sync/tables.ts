import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import equal from 'fast-deep-equal';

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

export const idList = (ids: string[]): SQL => sql`string_to_array(${ids.join()}, ',')::uuid[]`;

/** The column's value, from its text in JSON. */
function fromText(text: SQL, column: PgColumn): SQL {
  const type = sql.raw(column.getSQLType());
  if (isInstant(column)) return sql`to_timestamp(${text}::float8 / 1000)`;
  if (!column.getSQLType().endsWith('[]')) return sql`${text}::${type}`;
  return sql`case when ${text} is not null then array(select json_array_elements_text(${text}::json))::${type} end`;
}

/** `rows` as a query to be named `incoming`, and each column's value in it. One that they all share is sent once. */
function incoming(entries: Entry[], rows: ServerRow[]) {
  const asJson = (value: unknown) => sql`${JSON.stringify(value)}::text::json`;
  const selects = [sql`unnest(${idList(rows.map(({ id }) => id))}) as id`];
  const values = entries.map(([key, column]) => {
    const name = sql.identifier(key);
    if (key === 'id') return sql`incoming.id`;
    const cells = rows.map((row) => row[key] ?? null);
    const isShared = cells.every((cell) => equal(cell, cells[0]));
    if (isShared) return fromText(sql`(${asJson(cells[0])} #>> '{}')`, column);
    selects.push(sql`json_array_elements_text(${asJson(cells)}) as ${name}`);
    return fromText(sql`incoming.${name}`, column);
  });
  return {
    values: sql.join(values, sql`, `),
    source: sql`(select ${sql.join(selects, sql`, `)})`,
  };
}

const namesOf = (entries: Entry[]) => list(entries, ([, { name }]) => `"${name}"`);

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
  const { values, source } = incoming(entries, rows);
  await tx.execute(
    sql`insert into ${schema[table]} (farm_id, ${namesOf(entries)})
        select ${farmId}::uuid, ${values} from ${source} as incoming`,
  );
}

export async function updateRows({ tx, farmId }: FarmAccess, table: Table, rows: ServerRow[]) {
  const entries = COLUMNS[table].filter(([key]) => !FIXED_COLUMNS.includes(key));
  const { values, source } = incoming(entries, rows);
  // The planner takes a new farm for an empty one, and would read the lists again for each of its rows.
  const updated = await rowsOf(
    tx,
    sql`with incoming as materialized ${source}
        update ${schema[table]} as existing set (${namesOf(entries)}) = (${values})
        from incoming
        where existing.farm_id = ${farmId} and existing.id = incoming.id
          and existing.id = any (${idList(rows.map(({ id }) => id))})
        returning 1`,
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

import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import equal from 'fast-deep-equal';

import type { Fields } from '@/domain/edits';
import { remembered } from '@/domain/remembered';

import { rowsOf } from '../database/database';
import type { FarmAccess } from '../http/access';

// Rows travel to PostgreSQL a column at a time: many times faster than row by row.

export type Entry = [key: string, column: PgColumn];

/** The columns that a row holds. Its farm is the request's. */
export const entriesOf = remembered((table: PgTable): Entry[] =>
  Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([key, column]) => key !== 'farmId' && !column.generated,
  ),
);

export const isInstant = (column: PgColumn) => column.columnType === 'PgTimestamp';

export const idList = (ids: string[]): SQL => sql`string_to_array(${ids.join()}, ',')::uuid[]`;

const jsonText = (value: unknown) => sql`${JSON.stringify(value)}::text`;

/** The column's value, from its text in JSON. */
function fromText(text: SQL, column: PgColumn): SQL {
  const type = sql.raw(column.getSQLType());
  if (isInstant(column)) return sql`to_timestamp(${text}::float8 / 1000)`;
  if (!column.getSQLType().endsWith('[]')) return sql`${text}::${type}`;
  return sql`case when ${text} is not null then array(select json_array_elements_text(${text}::json))::${type} end`;
}

/** `cellOf` finds a row's text in a list of them all. A value that they all share is sent once. */
function valuesOf(entries: Entry[], rows: Fields[], cellOf: (list: SQL, key: string) => SQL) {
  const values = entries.map(([key, column]) => {
    const cells = rows.map((row) => row[key] ?? null);
    return cells.every((cell) => equal(cell, cells[0]))
      ? sql`(select ${fromText(sql`(${jsonText(cells[0])}::json #>> '{}')`, column)})`
      : fromText(cellOf(jsonText(cells), key), column);
  });
  return sql.join(values, sql`, `);
}

const namesOf = (entries: Entry[]) => sql.raw(entries.map(([, { name }]) => `"${name}"`).join());

export async function insertRows({ tx, farmId }: FarmAccess, table: PgTable, rows: Fields[]) {
  if (rows.length === 0) return;
  const entries = entriesOf(table).filter(([key]) => rows.some((row) => row[key] != null));
  const lists = [sql`generate_series(1, ${rows.length}::int)`];
  const values = valuesOf(entries, rows, (list, key) => {
    lists.push(sql`json_array_elements_text(${list}::json) as ${sql.identifier(key)}`);
    return sql`incoming.${sql.identifier(key)}`;
  });
  await tx.execute(
    sql`insert into ${table} (farm_id, ${namesOf(entries)})
        select ${farmId}::uuid, ${values} from (select ${sql.join(lists, sql`, `)}) as incoming`,
  );
}

export type Rewrite = [stored: Fields, wanted: Fields & { id: string }];

/** Writes only the columns in which some row has changed. */
export async function updateRows({ tx, farmId }: FarmAccess, table: PgTable, rewrites: Rewrite[]) {
  if (rewrites.length === 0) return;
  const entries = entriesOf(table).filter(([key]) =>
    rewrites.some(([stored, wanted]) => stored[key] !== wanted[key]),
  );
  const rows = rewrites.map(([, wanted]) => wanted);
  // No join: the planner takes a new farm for an empty one, and would search the lists for each row.
  const places = jsonText(Object.fromEntries(rows.map(({ id }, place) => [id, place])));
  const values = valuesOf(entries, rows, (list) => sql`((select ${list}::jsonb) ->> place)`);
  const updated = await rowsOf(
    tx,
    sql`update ${table} set (${namesOf(entries)}) =
          (select ${values} from cast((select ${places}::jsonb) ->> id::text as int) as place)
        where farm_id = ${farmId} and id = any (${idList(rows.map(({ id }) => id))})
        returning 1`,
  );
  // A policy skips rows in silence; acknowledging them would lose the edit.
  if (updated.length !== rows.length) {
    throw new Error(`A policy refused an update of ${getTableName(table)}`);
  }
}

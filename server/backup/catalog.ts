import { sql, type SQL } from 'drizzle-orm';

import type { Read } from '../database/engine';

// A backup follows the database's own catalog, so a new table or column needs no word here.

export interface Column {
  name: string;
  type: string;
  isKey: boolean;
}

export interface TableShape {
  name: string;
  /** Without those that the database works out itself. */
  columns: Column[];
  blocks: number;
}

export const readTables = (read: Read): Promise<TableShape[]> =>
  read(sql`
    select relname as name,
      (pg_relation_size(class.oid) / current_setting('block_size')::int)::int as blocks,
      (select json_agg(json_build_object(
          'name', attname,
          'type', format_type(atttypid, atttypmod),
          'isKey', exists (
            select from pg_index where indrelid = attrelid and indisprimary and attnum = any (indkey)
          )) order by attnum)
        from pg_attribute
        where attrelid = class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      ) as columns
    from pg_class class where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`);

/** The time stamp by which the journal in `server/migrations` names the last one applied. */
export async function lastMigration(read: Read): Promise<number> {
  const [journal] = await read<{ exists: boolean }>(
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as exists`,
  );
  if (!journal?.exists) return 0;
  const [last] = await read<{ at: string | null }>(
    sql`select max(created_at)::text as at from drizzle.__drizzle_migrations`,
  );
  return Number(last?.at ?? 0);
}

export const listOf = (columns: Column[], write: (column: Column, place: number) => SQL): SQL =>
  sql.join(columns.map(write), sql`, `);

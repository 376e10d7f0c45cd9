import { getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Table } from '@/domain/rows';
import { SECRETS } from '@/domain/secrets';

import { rowsOf } from '../database/database';
import * as schema from '../database/syncedSchema';
import { INTERNAL_COLUMNS } from '../database/tableAccess';
import type { FarmAccess } from '../http/access';

/** About what a row's ids, times and numbers take in a page. */
const FIXED_BYTES = 120;

function bytesOfRow(table: Table) {
  const lengths = Object.entries<PgColumn>(getTableColumns(schema[table]))
    // The secret columns, which no member may select, are short.
    .filter(([key]) => !INTERNAL_COLUMNS.includes(key) && !SECRETS[table].includes(key))
    .filter(([, column]) => /text|json|\[]/.test(column.getSQLType()))
    .map(([, { name }]) => `coalesce(octet_length("${name}"::text), 0)`);
  return sql.raw([FIXED_BYTES, ...lengths].join(' + '));
}

/** The version, up to `to`, at which one of these tables has filled `maxBytes`. */
export async function pageEnd(
  { tx, farmId }: FarmAccess,
  tables: Table[],
  { from, to, maxBytes }: { from: number; to: number; maxBytes: number },
): Promise<number> {
  // The running sum stops at the first row past the limit, so long rows beyond it are never read.
  const ends = tables.map(
    (table) => sql`(select version from (
        select version, sum(${bytesOfRow(table)}) over (order by version rows unbounded preceding) filled
        from ${schema[table]} where farm_id = ${farmId} and version > ${from} and version <= ${to}
      ) sized where filled >= ${maxBytes} limit 1)`,
  );
  const [page] = await rowsOf<{ end: number }>(
    tx,
    sql`select least(${sql.join([sql`${to}::int`, ...ends], sql`, `)}) as end`,
  );
  return page?.end ?? to;
}

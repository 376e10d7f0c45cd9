import { getTableName, sql } from 'drizzle-orm';

import { TABLES } from '@/domain/rows';

import { READ_ONLY, rowsOf, type Engine } from './engine';
import * as schema from './syncedSchema';

// Deleting a large farm in one statement would hold the embedded database for seconds. So
// `close_farm` only puts everyone out, and its rows go here, a slice at a time.

const SLICE_MS = 40;
const MOST_ROWS = 5000;

/** Every table that belongs to a farm, each before those that it names. */
async function farmTables(engine: Engine): Promise<string[]> {
  const query = sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'farms'::regclass and conrelid <> 'closed_farms'::regclass`;
  const all = await engine.transact((tx) => rowsOf<{ name: string }>(tx, query), READ_ONLY);
  const synced: string[] = TABLES.map((table) => getTableName(schema[table])).reverse();
  return [...all.map(({ name }) => name).filter((name) => !synced.includes(name)), ...synced];
}

async function emptyTable(engine: Engine, name: string, farmId: string) {
  const table = sql.identifier(name);
  for (let limit = 2; ;) {
    const { count, elapsed } = await engine.transact(async (tx) => {
      const startedAt = Date.now();
      const gone = await rowsOf(
        tx,
        sql`delete from ${table} where ctid = any (array(
              select ctid from ${table} where farm_id = ${farmId} limit ${limit}
            )) returning 1`,
      );
      return { count: gone.length, elapsed: Date.now() - startedAt };
    });
    if (count < limit) return;
    limit = Math.min(elapsed < SLICE_MS ? limit * 2 : Math.ceil(limit * 0.7), MOST_ROWS);
  }
}

export async function purgeClosedFarms(engine: Engine): Promise<void> {
  const query = sql`select farm_id as id from closed_farms`;
  for (const { id } of await engine.transact(
    (tx) => rowsOf<{ id: string }>(tx, query),
    READ_ONLY,
  )) {
    for (const name of await farmTables(engine)) await emptyTable(engine, name, id);
    await engine.transact((tx) => tx.execute(sql`delete from farms where id = ${id}`));
  }
}

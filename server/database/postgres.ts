import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

import { MIGRATIONS_DIR } from '../paths';
import { guard, type Database } from './database';
import { repairAccess } from './repairAccess';
import { applyTableAccess } from './tableAccess';

const MIGRATION_LOCK = 7_878_787;

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    // A server that loses power inside a transaction must not keep its farm locked for hours.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Unheard, a dropped connection would end the process. The query it breaks reports it.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const client = await pool.connect();
  try {
    // Several servers may start at once.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await drizzle(client).transaction(repairAccess);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
    await applyTableAccess(drizzle(client));
  } finally {
    client.release(true);
  }

  return guard(
    // Given the pool, Drizzle never returns a connection that dropped at `begin`.
    async (work, config) => {
      const borrowed = await pool.connect();
      return drizzle(borrowed)
        .transaction(work, config)
        .finally(() => borrowed.release());
    },
    () => pool.end(),
  );
}

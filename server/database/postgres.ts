import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { DatabaseError, Pool } from 'pg';

import { MIGRATIONS_DIR } from '../paths';
import { rowsOf, upgraded } from './database';
import { READ_ONLY, Unavailable, type Engine } from './engine';
import { repairAccess } from './repairAccess';
import { applyTableAccess } from './tableAccess';

const MIGRATION_LOCK = 7_878_787;
const CONNECTIONS = 10;

/** A connection that answers no query within `patienceMs` is dropped. By default it is waited for. */
export function connectPostgres(connectionString: string, patienceMs = 0): Engine {
  const pool = new Pool({
    connectionString,
    max: CONNECTIONS,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    query_timeout: patienceMs,
    // A server that loses power inside a transaction must not keep its farm locked for hours.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Unheard, a dropped connection would end the process. The query it breaks reports it.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  /** Several servers may start at once. */
  async function alone(work: (connection: NodePgDatabase) => Promise<void>) {
    const client = await pool.connect();
    try {
      await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
      await work(drizzle(client));
    } finally {
      client.release(true);
    }
  }

  // Given the pool, Drizzle never returns a connection that dropped at `begin`.
  const transact: Engine['transact'] = async (work, config) => {
    const borrowed = await pool.connect().catch((cause: unknown) => {
      throw new Unavailable('databaseDown', { cause });
    });
    let isBroken = false;
    return drizzle(borrowed)
      .transaction(work, config)
      .catch((error: unknown) => {
        isBroken = error instanceof DrizzleQueryError && !(error.cause instanceof DatabaseError);
        throw error;
      })
      .finally(() => borrowed.release(isBroken));
  };

  return {
    transact,
    snapshot: (work) => transact((tx) => work((query) => rowsOf(tx, query)), READ_ONLY),
    migrate: (migrationsFolder) => alone((connection) => migrate(connection, { migrationsFolder })),
    upgrade: () =>
      alone(async (connection) => {
        await connection.transaction(repairAccess);
        await migrate(connection, { migrationsFolder: MIGRATIONS_DIR });
        await applyTableAccess(connection);
      }),
    sharePerUser: 4,
    hasOneConnection: false,
    close: () => pool.end(),
  };
}

export const openPostgres = (connectionString: string) =>
  upgraded(connectPostgres(connectionString));

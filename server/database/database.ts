import { sql, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT, PgTransactionConfig } from 'drizzle-orm/pg-core';

export type Queries = PgDatabase<PgQueryResultHKT>;

type Work<Result> = (tx: Queries) => Promise<Result>;

/**
 * The only ways to reach the data. The connection itself bypasses row-level security,
 * so it never leaves this folder.
 */
export interface Database {
  /** Runs as the user, under the policies. */
  asMember<Result>(userId: string, work: Work<Result>): Promise<Result>;
  /** The same, read-only and on one snapshot. */
  readAsMember<Result>(userId: string, work: Work<Result>): Promise<Result>;
  /** Reaches the sign-in tables and nothing of any farm. */
  asGate<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}

type Transact = <Result>(work: Work<Result>, config?: PgTransactionConfig) => Promise<Result>;

/** A "data exception" quotes the value at fault, which would carry a position into the log. */
function withoutValues(error: unknown): never {
  const { cause } = error as { cause?: { code?: unknown; message: string } };
  if (typeof cause?.code === 'string' && cause.code.startsWith('22')) {
    cause.message = `data exception ${cause.code}`;
  }
  throw error;
}

export function guard(transact: Transact, close: () => Promise<void>): Database {
  const assume =
    <Result>(role: string, userId: string, work: Work<Result>) =>
    async (tx: Queries) => {
      await tx.execute(
        sql`select set_config('role', ${role}, true), set_config('truffle.user_id', ${userId}, true)`,
      );
      return work(tx).catch(withoutValues);
    };
  return {
    asMember: (userId, work) => transact(assume('truffle_member', userId, work)),
    readAsMember: (userId, work) =>
      transact(assume('truffle_member', userId, work), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      }),
    asGate: (work) => transact(assume('truffle_gate', '', work)),
    close,
  };
}

export async function rowsOf<Row>(tx: Queries, query: SQL): Promise<Row[]> {
  return ((await tx.execute(query)) as { rows: Row[] }).rows;
}

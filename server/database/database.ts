import { sql } from 'drizzle-orm';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';

import type { Marks } from '@/domain/wire';

import { takeTurnsByKey } from '../turns';
import { READ_ONLY, Unavailable, type Engine, type Work } from './engine';
import { readMarks } from './marks';
import { purgeClosedFarms } from './purge';

export { rowsOf, type Queries } from './engine';

/** The only ways in which a request reaches the data. */
export interface Database {
  /** Runs as the user, under the policies. */
  asMember<Result>(userId: string, work: Work<Result>): Promise<Result>;
  /** The same, read-only and on one snapshot. It goes on during a backup, and on a full disk. */
  readAsMember<Result>(userId: string, work: Work<Result>): Promise<Result>;
  /** Reaches the sign-in tables and nothing of any farm. */
  asGate<Result>(work: Work<Result>): Promise<Result>;
  readAsGate<Result>(work: Work<Result>): Promise<Result>;
  /** Every other farm then waits for an open transaction. */
  hasOneConnection: boolean;
  marksOf(userIds: string[]): Promise<Map<string, Marks>>;
  purgeClosedFarms(): Promise<void>;
  close(): Promise<void>;
}

const DISK_FULL = '53100';

function explain(error: unknown): never {
  const { cause } = error as { cause?: { code?: unknown; message: string } };
  if (cause?.code === DISK_FULL) throw new Unavailable('serverFull', { cause });
  // A "data exception" quotes the value at fault, which would carry a position into the log.
  if (typeof cause?.code === 'string' && cause.code.startsWith('22')) {
    cause.message = `data exception ${cause.code}`;
  }
  throw error;
}

export async function upgraded(engine: Engine): Promise<Database> {
  await engine.upgrade();
  const inShare = takeTurnsByKey(engine.sharePerUser);
  const as = <Result>(
    role: string,
    userId: string,
    work: Work<Result>,
    config?: PgTransactionConfig,
  ) =>
    // Reads have a line of their own, as a write may be waiting for a backup to end.
    inShare(`${userId} ${config?.accessMode}`, () =>
      engine.transact(async (tx) => {
        await tx.execute(
          sql`select set_config('role', ${role}, true), set_config('truffle.user_id', ${userId}, true)`,
        );
        return work(tx).catch(explain);
      }, config),
    );
  return {
    asMember: (userId, work) => as('truffle_member', userId, work),
    readAsMember: (userId, work) => as('truffle_member', userId, work, READ_ONLY),
    asGate: (work) => as('truffle_gate', '', work),
    readAsGate: (work) => as('truffle_gate', '', work, READ_ONLY),
    hasOneConnection: engine.hasOneConnection,
    marksOf: (userIds) => engine.transact((tx) => readMarks(tx, userIds), READ_ONLY),
    purgeClosedFarms: () => purgeClosedFarms(engine),
    close: () => engine.close(),
  };
}

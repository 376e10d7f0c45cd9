import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT, PgTransactionConfig } from 'drizzle-orm/pg-core';

export type Queries = PgDatabase<PgQueryResultHKT>;

export type Work<Result> = (tx: Queries) => Promise<Result>;

export type Read = <Row>(query: SQL) => Promise<Row[]>;

/**
 * The embedded database or PostgreSQL, as the tables' owner. It bypasses row-level security, so
 * requests get only the `Database` made from it.
 */
export interface Engine {
  transact<Result>(work: Work<Result>, config?: PgTransactionConfig): Promise<Result>;
  /** Every read sees the same moment, however long the work takes. */
  snapshot<Result>(work: (read: Read) => Promise<Result>): Promise<Result>;
  /** Applies the migrations of this folder, and nothing else. */
  migrate(folder: string): Promise<void>;
  /** Brings tables, grants and policies up to this release. */
  upgrade(): Promise<void>;
  /** How many transactions one user may have open, so that some room is left for the others. */
  sharePerUser: number;
  hasOneConnection: boolean;
  close(): Promise<void>;
}

export const READ_ONLY = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** The database cannot serve for now, through no fault of the request. */
export class Unavailable extends Error {
  constructor(
    readonly reason: 'databaseDown' | 'serverFull',
    options?: ErrorOptions,
  ) {
    super(reason, options);
  }
}

export async function rowsOf<Row>(tx: Queries, query: SQL): Promise<Row[]> {
  return ((await tx.execute(query)) as { rows: Row[] }).rows;
}

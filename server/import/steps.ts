import { setImmediate as breathe } from 'node:timers/promises';

import type { Fields } from '@/domain/edits';
import type { Table } from '@/domain/rows';
import type { Change } from '@/domain/wire';

import type { Database } from '../database/database';
import { enterFarm, lockFarm, type FarmAccess } from '../http/access';
import { applyChange } from '../sync/apply';
import type { WorkingSet } from '../sync/workingSet';

export interface Member {
  database: Database;
  farmId: string;
  userId: string;
}

/** Runs one short piece of work on the farm, and lets other requests in before it. */
export type Step = <Result>(work: (access: FarmAccess) => Promise<Result>) => Promise<Result>;

/** Is told the share that is done. */
export type OnProgress = (share: number) => void;

export const readingSteps =
  ({ database, ...caller }: Member): Step =>
  async (work) => {
    await breathe();
    return database.readAsMember(caller.userId, (tx) =>
      enterFarm({ ...caller, tx }, 'manager').then(work),
    );
  };

/**
 * The steps share one transaction. Where that would take the only connection from every other
 * farm, each has its own, and the caller has to take back what a failure leaves.
 */
export function inWritingSteps<Result>(
  { database, ...caller }: Member,
  run: (step: Step) => Promise<Result>,
): Promise<Result> {
  const locked: Step = (work) =>
    database.asMember(caller.userId, (tx) => lockFarm({ ...caller, tx }, 'manager').then(work));
  if (database.hasOneConnection) return run((work) => breathe().then(() => locked(work)));
  return locked((access) => run((work) => work(access)));
}

/** Other entries depend on these. A find goes even if a sale lists it, as when deleted by hand. */
export const NAMED_TABLES: Table[] = ['plots', 'dogs', 'activityTypes'];

/** Stands for the device in the stamps of imported rows, which tells an undo from a deletion. */
export const IMPORTER = 'import';

/** One change, under the rules of a push. */
export function applyAsImport(
  set: WorkingSet,
  [table, rowId]: readonly [Table, string],
  op: Change['op'],
  payload: Fields,
) {
  const base = op === 'insert' ? {} : { ...set.get(table, rowId) };
  const asRow = op === 'insert' ? { ...payload } : undefined;
  return applyChange(
    set,
    { table, op, rowId, payload, base, asRow, updatedAt: undefined },
    { at: set.openedAt, writer: IMPORTER, ordered: true, base },
  );
}

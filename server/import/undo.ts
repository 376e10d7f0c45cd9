import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';

import type { UndoReport } from '@/domain/imports';
import { REFERENCES, TABLES, type Table } from '@/domain/rows';

import { rowsOf, type Database } from '../database/database';
import { importBatches, imports, type Written } from '../database/importSchema';
import * as schema from '../database/syncedSchema';
import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { idList } from '../sync/bulk';
import { latestCommit } from '../sync/commits';
import type { ServerRow } from '../sync/tables';
import { WorkingSet } from '../sync/workingSet';
import {
  applyAsImport,
  IMPORTER,
  inWritingSteps,
  NAMED_TABLES,
  type Member,
  type OnProgress,
} from './steps';

async function namedByLiveRows({ tx, farmId }: FarmAccess, target: Table, ids: string[]) {
  const named = new Set<string>();
  for (const table of NAMED_TABLES.includes(target) ? TABLES : []) {
    const columns: Record<string, PgColumn> = getTableColumns(schema[table]);
    for (const [key] of REFERENCES[table].filter(([, refersTo]) => refersTo === target)) {
      const rows = await rowsOf<{ id: string }>(
        tx,
        sql`select distinct ${columns[key]} as id from ${schema[table]}
            where farm_id = ${farmId} and version > 0 and deleted_at is null
              and ${columns[key]} = any(${idList(ids)})`,
      );
      for (const { id } of rows) named.add(id);
    }
  }
  return named;
}

/** Someone has edited it, or a later import has given it a boundary. */
const isWorkedOn = ({ stamps: { created, deletedAt, ...edits }, polygon }: ServerRow) =>
  Object.values(edits).some((stamp) => stamp?.[1] !== IMPORTER) ||
  (edits.polygon !== undefined && Array.isArray(polygon) && polygon.length > 0);

async function remove(set: WorkingSet, table: Table, id: string) {
  await applyAsImport(set, [table, id], 'delete', {});
  // However old the import, only a row that someone has worked on is offered in Recently deleted.
  const row = set.get(table, id);
  if (row?.deletedAt && row.editedAt === null) row.undone = true;
}

async function takeBack(access: FarmAccess, written: Written[], report: UndoReport) {
  const set = new WorkingSet(access, await latestCommit(access));
  await set.load(written.map(([table, id]) => [table, id]));
  for (const table of [...TABLES].reverse()) {
    const rows = written.filter(
      ([of, id]) => of === table && set.get(table, id)?.deletedAt === null,
    );
    if (rows.length === 0) continue;
    await set.write();
    const inUse = await namedByLiveRows(
      access,
      table,
      rows.map(([, id]) => id),
    );
    for (const [, id, outlined] of rows) {
      const row = set.get(table, id) as ServerRow;
      const stays = outlined
        ? row.stamps.polygon?.[1] !== IMPORTER
        : inUse.has(id) || (NAMED_TABLES.includes(table) && isWorkedOn(row));
      report[stays ? 'kept' : 'removed']++;
      if (stays) continue;
      if (outlined) await applyAsImport(set, [table, id], 'update', { polygon: [], holes: null });
      else await remove(set, table, id);
    }
  }
  await set.commit();
}

/** Deletes what an import added, last first. A repeat finds nothing left to do. */
export function undoImport(
  member: Member,
  id: string,
  onProgress?: OnProgress,
): Promise<UndoReport> {
  const { farmId, userId } = member;
  const named = and(eq(imports.farmId, farmId), eq(imports.id, id));
  const itsBatches = and(eq(importBatches.farmId, farmId), eq(importBatches.importId, id));
  const report = { removed: 0, kept: 0 };

  return inWritingSteps(member, async (step) => {
    const [found] = await step(({ tx }) =>
      tx.update(imports).set({ settled: false, actor: userId }).where(named).returning(),
    );
    if (!found) throw new Refusal(404, 'notFound');
    const { position } = importBatches;
    const left = await step(({ tx }) =>
      tx.select({ position }).from(importBatches).where(itsBatches).orderBy(desc(position)),
    );
    for (const [done, next] of left.entries()) {
      await step(async (access) => {
        const [batch] = await access.tx
          .delete(importBatches)
          .where(and(itsBatches, eq(position, next.position)))
          .returning();
        if (batch) await takeBack(access, batch.written, report);
      });
      onProgress?.((done + 1) / left.length);
    }
    const undoneAt = found.undoneAt ?? new Date();
    await step(({ tx }) => tx.update(imports).set({ settled: true, undoneAt }).where(named));
    return report;
  });
}

/** Takes back each import, and finishes each undo, that the server's last stop cut short. */
export async function settleImports(database: Database, log: Logger): Promise<void> {
  const unsettled = await database.readAsGate((tx) =>
    rowsOf<{ farm_id: string; id: string; actor: string }>(
      tx,
      sql`select * from unsettled_imports()`,
    ),
  );
  for (const { farm_id: farmId, id, actor } of unsettled) {
    await undoImport({ database, farmId, userId: actor }, id).catch(() =>
      log.error(
        { farmId, id },
        'An interrupted import could not be taken back: undo it in the app',
      ),
    );
  }
}

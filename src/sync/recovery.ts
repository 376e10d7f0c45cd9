import { tableOfChunk, type TableRows } from '@/db/cache';
import type { NewChange } from '@/db/queue';
import type { StoredRow } from '@/domain/columns';
import { diff, pick } from '@/domain/edits';
import { TABLES, writableColumns, type Table } from '@/domain/rows';

import type { Link } from './link';

type Repair = Pick<NewChange, 'op' | 'payload' | 'base'>;

function repairs(table: Table, ours: StoredRow, theirs: StoredRow | undefined): Repair[] {
  const { id } = ours;
  if (!theirs) {
    const values = pick(ours, [...writableColumns(table), 'deletedAt']);
    return [{ op: 'insert', payload: { ...values, id } }];
  }
  if (theirs.updatedAt >= ours.updatedAt) return [];
  const edit = diff(table, theirs, ours);
  const found: Repair[] = [];
  if (edit || (theirs.deletedAt !== null && ours.deletedAt === null)) {
    const payload = { ...edit?.payload, id, deletedAt: null };
    found.push({ op: 'update', payload, base: { ...edit?.base, deletedAt: theirs.deletedAt } });
  }
  if (ours.deletedAt !== null && (edit || theirs.deletedAt === null)) {
    found.push({ op: 'delete', payload: { id }, base: { updatedAt: theirs.updatedAt } });
  }
  return found;
}

/** The changes that give a restored server back the user's own rows, as this device has them. */
export async function lostByServer(
  { local, farmId }: Link,
  chunkNames: string[],
  onServer: TableRows,
  clockError: number,
): Promise<NewChange[]> {
  const changes: NewChange[] = [];
  for (const table of TABLES) {
    const pages = onServer.filter(([name]) => name === table);
    // A table that the member may not read is absent, not lost.
    if (pages.length === 0) continue;
    const theirs = new Map(pages.flatMap(([, rows]) => rows).map((row) => [row.id, row]));
    const names = chunkNames.filter((name) => tableOfChunk(name) === table);
    for (const ours of [...(await local.cache(farmId).read(names)).values()].flat()) {
      if (ours.createdBy !== local.userId || local.queue.hasInsertOf(ours.id)) continue;
      // On this device's clock, as the server expects, so that the edit keeps its place in time.
      const updatedAt = ours.updatedAt - clockError;
      for (const repair of repairs(table, ours, theirs.get(ours.id))) {
        changes.push({ ...repair, farmId, table, updatedAt });
      }
    }
  }
  return changes;
}

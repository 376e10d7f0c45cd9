import { and, arrayOverlaps, desc, eq, gt, isNotNull, lte } from 'drizzle-orm';

import type { Table } from '@/domain/rows';
import { toWire, type EntryHistory, type Overruling } from '@/domain/wire';

import { history } from '../database/historySchema';
import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { selectRows } from './tables';

const NEWEST_SHOWN = 200;

export async function historyOf(
  access: FarmAccess,
  table: Table,
  id: string,
): Promise<EntryHistory> {
  const row = (await selectRows(access, [[table, [id]]]))[table]?.[0];
  if (!row) throw new Refusal(404, 'notFound');
  const steps = await access.tx
    .select()
    .from(history)
    .where(
      and(eq(history.rowId, id), eq(history.farmId, access.farmId), eq(history.tableName, table)),
    )
    .orderBy(desc(history.version))
    .limit(NEWEST_SHOWN + 1);
  return {
    created: { at: new Date(row.stamps.created[0]).toISOString(), by: row.createdBy },
    more: steps.length > NEWEST_SHOWN,
    steps: steps
      .slice(0, NEWEST_SHOWN)
      .map(({ version, part, at, author, before, after, applied }) => ({
        version,
        part,
        at: at.toISOString(),
        by: author,
        before: toWire(before),
        after: toWire(after),
        applied,
      })),
  };
}

/** The edits of these writers that others replaced within a span of versions. */
export async function overruledBetween(
  { tx, farmId }: FarmAccess,
  writers: string[],
  { from, to }: { from: number; to: number },
): Promise<Overruling[]> {
  const steps = await tx
    .select()
    .from(history)
    .where(
      and(
        eq(history.farmId, farmId),
        isNotNull(history.overruled),
        gt(history.version, from),
        lte(history.version, to),
        arrayOverlaps(history.overruled, writers),
      ),
    )
    .orderBy(history.version);
  return steps.map(({ tableName, rowId, version, part, author, before }) => ({
    id: `${rowId}.${version}.${part}`,
    table: tableName,
    rowId,
    by: author,
    losing: toWire(before),
  }));
}

import { and, desc, eq, isNull } from 'drizzle-orm';

import { unpackRows } from '@/domain/columns';
import type { Row, Table } from '@/domain/rows';

import { farms } from '../database/farmSchema';
import { harvests } from '../database/syncedSchema';
import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { latestCommit } from '../sync/commits';
import { selectColumns } from '../sync/tables';
import type { FarmFacts } from './plans/plan';

export async function settingsOf({ tx, farmId }: FarmAccess) {
  const [farm] = await tx.select().from(farms).where(eq(farms.id, farmId));
  if (!farm) throw new Refusal(403, 'farmDeleted');
  const { id, name, seasonStartMonth, currency, timeZone } = farm;
  return { id, name, seasonStartMonth, currency, timeZone };
}

export async function farmFacts(access: FarmAccess): Promise<FarmFacts> {
  const { tx, farmId } = access;
  const head = await latestCommit(access);
  const live = async <T extends Table>(table: T) =>
    unpackRows(table, await selectColumns(access, table, { from: 0, to: head.version })).filter(
      ({ deletedAt }) => deletedAt === null,
    ) as unknown as Row<T>[];
  const [latest] = await tx
    .select({ species: harvests.species })
    .from(harvests)
    .where(and(eq(harvests.farmId, farmId), isNull(harvests.deletedAt)))
    .orderBy(desc(harvests.version))
    .limit(1);
  return {
    ...(await settingsOf(access)),
    plots: await live('plots'),
    dogs: await live('dogs'),
    activityTypes: await live('activityTypes'),
    species: latest?.species,
    isEmpty: !latest && !head.rowCounts.activities && !head.rowCounts.transactions,
    now: Date.now(),
  };
}

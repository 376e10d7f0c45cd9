import { sql } from 'drizzle-orm';

import { FROM_THE_DIG, weighingOf } from '@/domain/digs';
import { pick } from '@/domain/edits';
import type { AnyRow, Harvest } from '@/domain/rows';

import { rowsOf } from '../database/database';
import { Refusal } from '../http/refusal';
import type { WorkingSet } from './workingSet';

const NAMES_THE_BAG = ['digId', 'weighingId', 'dugBy'];

/** The weigher stands in the shed, and may not even be shown where the bag was dug. */
async function factsOfBag(set: WorkingSet, digId: string, { isTotal }: Harvest) {
  await set.load([['digs', digId]]);
  const dig = set.get('digs', digId);
  if (!dig) throw new Refusal(409, 'missingReference');
  if (isTotal || dig.condition !== null) throw new Refusal(422, 'invalid');
  return { ...pick(dig, FROM_THE_DIG), dugBy: dig.createdBy };
}

/** The first weighing to arrive holds, since a Worker may not delete anyone else's. */
async function refuseSecondWeighing(set: WorkingSet, harvest: Harvest) {
  await set.write();
  const rivals = await rowsOf(
    set.access.tx,
    sql`select 1 from harvests
        where dig_id = ${harvest.digId} and farm_id = ${set.access.farmId} and deleted_at is null
          and coalesce(weighing_id, id) <> ${weighingOf(harvest)} limit 1`,
  );
  if (rivals.length > 0) throw new Refusal(409, 'alreadyWeighed');
}

/** Ties a harvest that is about to be stored to the bag that it names, once and for good. */
export async function tieToBag(set: WorkingSet, row: AnyRow): Promise<void> {
  const harvest = row as unknown as Harvest;
  const before = set.get('harvests', row.id);
  if (before) Object.assign(row, pick(before, NAMES_THE_BAG));
  else if (harvest.digId) Object.assign(row, await factsOfBag(set, harvest.digId, harvest));
  else harvest.weighingId = harvest.dugBy = null;
  const startsToCount = row.deletedAt === null && before?.deletedAt !== null;
  if (harvest.digId !== null && startsToCount) await refuseSecondWeighing(set, harvest);
}

import { sql } from 'drizzle-orm';

import { rowsOf } from '../database/database';
import { appliedChanges, type RememberedOutcome } from '../database/farmSchema';
import type { FarmAccess } from '../http/access';
import { idList } from './bulk';
import { lookUp } from './tables';

/** By the change's id. Null is a plain success. */
export type Outcomes = Map<string, RememberedOutcome | null>;

/**
 * Notes each new id as a success, and gives the outcomes of the others. A repeat waits on the key
 * for the first one's transaction, and the order keeps two from waiting on each other.
 */
export async function claim({ tx, farmId, userId }: FarmAccess, ids: string[]): Promise<Outcomes> {
  const repeats = await rowsOf<{ id: string }>(
    tx,
    sql`with sent as (select unnest(${idList(ids)}) id),
        claimed as (
          insert into ${appliedChanges} (farm_id, user_id, id)
          select ${farmId}::uuid, ${userId}::uuid, id from sent order by id
          on conflict do nothing returning id
        )
        table sent except table claimed`,
  );
  if (repeats.length === 0) return new Map();
  const known = await lookUp<{ id: string; outcome: RememberedOutcome | null }>(
    tx,
    repeats.map(({ id }) => id),
    sql`select id, outcome from ${appliedChanges} where farm_id = ${farmId}`,
  );
  return new Map(known.map(({ id, outcome }) => [id, outcome]));
}

/** Corrects the claimed changes that turned out to be no plain success. */
export async function amend({ tx, farmId }: FarmAccess, outcomes: Outcomes): Promise<void> {
  if (outcomes.size === 0) return;
  await tx.execute(
    sql`update ${appliedChanges} set outcome = amended.value
        from jsonb_each(${JSON.stringify(Object.fromEntries(outcomes))}::text::jsonb) amended
        where farm_id = ${farmId} and id = amended.key::uuid`,
  );
}

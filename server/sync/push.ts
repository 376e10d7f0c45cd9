import { sql } from 'drizzle-orm';

import { canRead } from '@/domain/roles';
import type { ChangeResult, PushReply } from '@/domain/wire';

import { rowsOf } from '../database/database';
import { appliedChanges, type RememberedOutcome } from '../database/farmSchema';
import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { applyChange } from './apply';
import { latestCommit, wasRestored, writeCursor } from './history';
import type { PushBody } from './pushBody';
import { referencesOf } from './rules';
import { lookUp } from './tables';
import { WorkingSet } from './workingSet';

type Outcomes = Map<string, RememberedOutcome | null>;

async function recall({ tx, farmId }: FarmAccess, ids: string[]): Promise<Outcomes> {
  const [known] = await rowsOf<{
    rows: { id: string; outcome: RememberedOutcome | null }[] | null;
  }>(tx, lookUp(ids, sql`select id, outcome from ${appliedChanges} where farm_id = ${farmId}`));
  return new Map(known?.rows?.map(({ id, outcome }) => [id, outcome]));
}

async function remember({ tx, farmId, userId }: FarmAccess, outcomes: Outcomes) {
  if (outcomes.size === 0) return;
  const rows = JSON.stringify([...outcomes].map(([id, outcome]) => ({ id, outcome })));
  await tx.execute(
    sql`insert into ${appliedChanges} (farm_id, user_id, id, outcome)
        select ${farmId}::uuid, ${userId}::uuid, id, outcome
        from json_to_recordset(${rows}::text::json) as applied(id uuid, outcome jsonb)`,
  );
}

function refused(error: unknown): RememberedOutcome {
  if (!(error instanceof Refusal)) throw error;
  return { status: error.status as ChangeResult['status'], ...error.body.error };
}

function resultOf(
  access: FarmAccess,
  id: string,
  outcome?: RememberedOutcome | null,
): ChangeResult {
  if (!outcome) return { id, status: 200 };
  const { table, losing, ...result } = outcome;
  // A repeat may come from someone demoted since.
  return { id, ...result, ...(table && losing && canRead(access.role, table) && { losing }) };
}

export async function push(
  access: FarmAccess,
  { sentAt, deviceId, seen, changes }: PushBody,
  receivedAt: number,
): Promise<PushReply> {
  const head = await latestCommit(access);
  if (await wasRestored(access, head, seen)) throw new Refusal(409, 'restored');

  const ids = changes.map(({ id }) => id);
  const known = await recall(access, ids);
  const fresh = changes.filter(({ id }) => !known.has(id));

  const set = new WorkingSet(access, head);
  await set.load(
    fresh.flatMap(({ request }) =>
      request instanceof Refusal
        ? []
        : [[request.table, request.payload.id] as const, ...referencesOf(request.asRow ?? {})],
    ),
  );

  const clockError = receivedAt - (sentAt ?? receivedAt);
  const writer = { writer: deviceId ?? access.userId, ordered: deviceId !== undefined };
  const outcomes: Outcomes = new Map();
  for (const { id, request } of fresh) {
    if (outcomes.has(id)) continue;
    if (request instanceof Refusal) {
      outcomes.set(id, refused(request));
      continue;
    }
    const { base, updatedAt = Infinity } = request;
    const at = Math.max(0, Math.min(updatedAt + clockError, receivedAt));
    outcomes.set(id, await applyChange(set, request, { ...writer, at, base }).catch(refused));
  }

  const commit = await set.commit();
  await remember(access, outcomes);
  return {
    results: ids.map((id) => resultOf(access, id, known.get(id) ?? outcomes.get(id))),
    receipt: writeCursor(commit, 0, access.role),
  };
}

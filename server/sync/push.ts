import { canRead } from '@/domain/roles';
import type { ChangeResult, PushReply } from '@/domain/wire';

import type { RememberedOutcome } from '../database/farmSchema';
import { lockFarm, type FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { applyChange } from './apply';
import { latestCommit, wasRestored, writeCursor } from './commits';
import { amend, claim, type Outcomes } from './outcomes';
import type { PushBody } from './pushBody';
import { referencesOf } from './rules';
import { WorkingSet, type RowKey } from './workingSet';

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
  const { table, losing, displaced, ...result } = outcome;
  // A repeat may come from someone demoted since.
  if (!table || !losing || !canRead(access.role, table)) return { id, ...result };
  return { id, ...result, losing, ...(displaced && { displaced }) };
}

function rowsNamed(changes: PushBody['changes']): RowKey[] {
  const named: RowKey[] = [];
  for (const { request } of changes) {
    if (request instanceof Refusal) continue;
    named.push([request.table, request.rowId], ...referencesOf(request.table, request.asRow ?? {}));
  }
  return named;
}

/** A farm's pushes take turns under its lock, so all that can be done before it is. */
export async function push(
  member: FarmAccess,
  { sentAt, deviceId, seen, changes }: PushBody,
  receivedAt: number,
): Promise<PushReply> {
  if (await wasRestored(member, seen)) throw new Refusal(409, 'restored');
  const ids = changes.map(({ id }) => id);
  const outcomes = await claim(member, ids);
  const named = rowsNamed(changes.filter(({ id }) => !outcomes.has(id)));

  const access = await lockFarm(member, 'viewer');
  const set = new WorkingSet(access, await latestCommit(access));
  await set.load(named);

  const clockError = receivedAt - (sentAt ?? receivedAt);
  const writer = deviceId ?? access.userId;
  const toAmend: Outcomes = new Map();
  for (const { id, request } of changes) {
    if (outcomes.has(id)) continue;
    let outcome: RememberedOutcome | null;
    try {
      if (request instanceof Refusal) throw request;
      const { base, updatedAt = Infinity, late } = request;
      const ordered = deviceId !== undefined && !late;
      const at = Math.max(0, Math.min(updatedAt + clockError, receivedAt));
      outcome = await applyChange(set, request, { writer, ordered, at, base });
    } catch (error) {
      outcome = refused(error);
    }
    outcomes.set(id, outcome);
    if (outcome) toAmend.set(id, outcome);
  }

  const commit = await set.commit();
  await amend(access, toAmend);
  return {
    results: ids.map((id) => resultOf(access, id, outcomes.get(id))),
    receipt: writeCursor(commit, 0, access.role),
  };
}

import { canRead } from '@/domain/roles';
import type { ChangeResult, PushReply } from '@/domain/wire';

import type { RememberedOutcome } from '../database/farmSchema';
import { enterFarm, lockFarm, type FarmAccess } from '../http/access';
import type { Services } from '../http/context';
import { Refusal } from '../http/refusal';
import { checkRoomForEntries } from '../quotas';
import { applyChange } from './apply';
import { latestCommit, wasRestored, writeCursor } from './commits';
import { amend, claim, type Outcomes } from './outcomes';
import { readChange, type PushBody, type Request } from './pushBody';
import { referencesOf } from './rules';
import { inSlices, shareOf } from './slices';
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

interface Slice extends Omit<PushBody, 'changes'> {
  changes: { id: string; request: Request | Refusal }[];
  receivedAt: number;
}

function rowsNamed(changes: Slice['changes']): RowKey[] {
  const named: RowKey[] = [];
  for (const { request } of changes) {
    if (request instanceof Refusal) continue;
    named.push([request.table, request.rowId], ...referencesOf(request.table, request.asRow ?? {}));
  }
  return named;
}

/** A farm's pushes take turns under its lock, so all that can be done before it is. */
async function pushSlice(
  member: FarmAccess,
  { sentAt, deviceId, seen, changes, receivedAt }: Slice,
  settings: Services['settings'],
): Promise<PushReply> {
  if (await wasRestored(member, seen)) throw new Refusal(409, 'restored');
  const ids = changes.map(({ id }) => id);
  const outcomes = await claim(member, ids);
  const named = rowsNamed(changes.filter(({ id }) => !outcomes.has(id)));

  const access = await lockFarm(member, 'viewer');
  const head = await latestCommit(access);
  const set = new WorkingSet(access, head);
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
  checkRoomForEntries(settings, head, commit);
  await amend(access, toAmend);
  return {
    results: ids.map((id) => resultOf(access, id, outcomes.get(id))),
    receipt: writeCursor(commit, 0, access),
  };
}

/** If a later slice fails, the earlier ones stay applied, and a repeat gets their results again. */
export async function push(
  { database, settings }: Services,
  caller: { farmId: string; userId: string },
  body: PushBody,
  receivedAt: number,
): Promise<PushReply> {
  const reply: PushReply = { results: [], receipt: '' };
  for (const sent of inSlices(body.changes, (change) => shareOf(change.table, change.op, change))) {
    const changes = sent.map((change) => ({ id: change.id, request: readChange(change) }));
    const slice = { ...body, changes, receivedAt };
    const { results, receipt } = await database.asMember(caller.userId, async (tx) =>
      pushSlice(await enterFarm({ ...caller, tx }, 'viewer'), slice, settings),
    );
    reply.results.push(...results);
    reply.receipt = receipt;
  }
  return reply;
}

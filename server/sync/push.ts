import { sql } from 'drizzle-orm';
import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';
import { problemOf } from '@/domain/problems';
import { canRead } from '@/domain/roles';
import { TABLES } from '@/domain/rows';
import { instant, uuid } from '@/domain/values';
import {
  fromWire,
  MAX_RECEIPTS,
  OPS,
  readInstant,
  type ChangeResult,
  type PushReply,
} from '@/domain/wire';

import { rowsOf } from '../database/database';
import { appliedChanges, type RememberedOutcome } from '../database/farmSchema';
import type { FarmAccess } from '../http/access';
import { Refusal } from '../http/refusal';
import { applyChange } from './apply';
import { latestCommit, wasRestored, writeCursor } from './history';
import { lookUp } from './tables';
import { WorkingSet } from './workingSet';

const wireInstant = v.pipe(v.unknown(), v.transform(readInstant), instant);
const fields = v.custom<object>((value) => typeof value === 'object' && value !== null);

export const pushBody = v.object({
  sentAt: v.optional(wireInstant),
  deviceId: v.optional(uuid),
  /** The device's cursor and receipts, so that it recovers from a restore before it writes. */
  seen: v.optional(v.pipe(v.array(v.string()), v.maxLength(MAX_RECEIPTS, 'tooMany')), []),
  changes: v.pipe(
    v.custom<unknown[]>(Array.isArray),
    v.maxLength(LIMITS.batch, 'tooMany'),
    v.array(v.looseObject({ id: uuid })),
  ),
});

// Checked one by one, so that a malformed change does not fail its batch.
const changeShape = v.object({
  table: v.picklist(TABLES),
  op: v.picklist(OPS),
  payload: v.pipe(fields, v.transform(fromWire), v.looseObject({ id: uuid })),
  base: v.pipe(v.nullish(fields, {}), v.transform(fromWire)),
  updatedAt: v.optional(wireInstant),
});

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
  { sentAt, deviceId, seen, changes }: v.InferOutput<typeof pushBody>,
  receivedAt: number,
): Promise<PushReply> {
  const head = await latestCommit(access);
  if (await wasRestored(access, head, seen)) throw new Refusal(409, 'restored');

  const ids = changes.map(({ id }) => id);
  const known = await recall(access, ids);
  const parsed = changes
    .filter(({ id }) => !known.has(id))
    .map((change) => ({ id: change.id, ...v.safeParse(changeShape, change) }));

  const set = new WorkingSet(access, head);
  await set.load(
    parsed.flatMap(({ success, output }) =>
      success ? [[output.table, output.payload.id] as const] : [],
    ),
  );

  const clockError = receivedAt - (sentAt ?? receivedAt);
  const writer = { writer: deviceId ?? access.userId, ordered: deviceId !== undefined };
  const outcomes: Outcomes = new Map();
  for (const change of parsed) {
    if (outcomes.has(change.id)) continue;
    if (!change.success) {
      outcomes.set(change.id, refused(new Refusal(422, problemOf(change.issues[0]))));
      continue;
    }
    const { base, updatedAt = Infinity } = change.output;
    const at = Math.max(0, Math.min(updatedAt + clockError, receivedAt));
    const edit = { ...writer, at, base };
    outcomes.set(change.id, await applyChange(set, change.output, edit).catch(refused));
  }

  const commit = await set.commit();
  await remember(access, outcomes);
  return {
    results: ids.map((id) => resultOf(access, id, known.get(id) ?? outcomes.get(id))),
    receipt: writeCursor(commit, 0, access.role),
  };
}

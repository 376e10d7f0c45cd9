import { FLAG_AFTER_ATTEMPTS, type PendingChange } from '@/db/queue';
import { RELEASE } from '@/domain/declaration';
import type { Fields } from '@/domain/edits';
import { isProblemCode, type ProblemCode } from '@/domain/problems';
import { CURSOR, toWire, type ChangeResult, type PushReply } from '@/domain/wire';
import { ApiError } from '@/services/api';

import { inBatches } from './batches';
import { unanswered, type Link } from './link';
import { releaseNeeded } from './releases';

/** So many changes failing alone means that the server is at fault, not they. */
const MAX_LONE_FAILURES = 10;
const COMPRESSION_SINCE = 2;

const refusedWith = (change: PendingChange, code: ProblemCode): PendingChange => ({
  ...change,
  state: 'refused',
  lastError: { code },
});

export const refuse = ({ local }: Link, changes: PendingChange[], code: ProblemCode) =>
  local.queue.replace(changes.map((change) => refusedWith(change, code)));

const countAttempt = ({ local }: Link, changes: PendingChange[], { code }: ApiError) =>
  local.queue.replace(
    changes
      .filter(({ attempts }) => attempts < FLAG_AFTER_ATTEMPTS)
      .map((change) => ({ ...change, attempts: change.attempts + 1, lastError: { code } })),
  );

function withoutNulls(fields: Fields) {
  const filled: Fields = {};
  for (const key in fields) if (fields[key] !== null) filled[key] = fields[key];
  return filled;
}

const onTheWire = ({ id, table, op, payload, base, updatedAt, late }: PendingChange) => ({
  id,
  table,
  op,
  updatedAt: new Date(updatedAt).toISOString(),
  late,
  base: base && toWire(base),
  payload: toWire(op === 'insert' ? withoutNulls(payload) : payload),
});

/** This app found the change valid, so an older server that does not must lack something. */
function turnedDown(
  link: Link,
  change: PendingChange,
  { status, code }: ChangeResult,
): PendingChange {
  if (status === 422 && (link.serverRelease ?? 1) < RELEASE) {
    return { ...change, id: link.local.device.newId(), needsRelease: RELEASE };
  }
  return refusedWith(change, isProblemCode(code) ? code : 'invalid');
}

async function send(link: Link, batch: PendingChange[], cursor: string) {
  const { local, api, farmId } = link;
  const { receipts } = link;
  const body = {
    sentAt: new Date(local.device.now()).toISOString(),
    deviceId: local.deviceId,
    seen: [cursor, ...receipts],
    changes: batch.map(onTheWire),
  };
  const compress = (link.serverRelease ?? 1) >= COMPRESSION_SINCE;
  const path = `/farms/${farmId}/changes?results=exceptions`;
  const reply = await api<Partial<PushReply> | null>('POST', path, body, { compress }).catch(
    (error: unknown) => {
      // The server may have been put back to a release that cannot read it.
      if (!compress || !(error instanceof ApiError) || error.status !== 400) throw error;
      return api<Partial<PushReply> | null>('POST', path, body);
    },
  );
  // Silence about a change means that it was taken, so the reply must surely be our server's.
  if (!CURSOR.test(reply?.receipt ?? '') || !reply?.results) throw new ApiError(0, 'unreachable');
  const exceptions = new Map(reply.results.map((result) => [result.id, result]));
  const taken: [PendingChange, ChangeResult][] = [];
  const refused: PendingChange[] = [];
  batch.forEach((change) => {
    const result = exceptions.get(change.id) ?? { id: change.id, status: 200 };
    if (result.status === 200 || result.losing) taken.push([change, result]);
    else refused.push(turnedDown(link, change, result));
  });
  // The server took this push, so it still had the ones that it names.
  const unconfirmed = link.receipts.filter((receipt) => !receipts.includes(receipt));
  if (reply.receipt) link.receipts = [...unconfirmed, reply.receipt];
  local.queue.setAnswers(taken);
  await local.queue.replace(refused);
}

const mentions = (change: PendingChange, rowIds: Set<unknown>) =>
  Object.values(change.payload)
    .flat()
    .some((value) => rowIds.has(value));

/** What waits, less what needs a newer server and whatever builds on that. */
export function sendable(link: Link): PendingChange[] {
  if ((link.serverRelease ?? 1) >= RELEASE) return unanswered(link);
  const heldRows = new Set<unknown>();
  return unanswered(link).filter((change) => {
    const held =
      releaseNeeded(change) > (link.serverRelease ?? 1) ||
      (heldRows.size > 0 && mentions(change, heldRows));
    if (held) heldRows.add(change.payload.id);
    return !held;
  });
}

/** Sends what waits, oldest first. False when a change that the server chokes on is left over. */
export async function pushChanges(link: Link, cursor: string): Promise<boolean> {
  const { queue } = link.local;
  const waiting = sendable(link);
  const stuckRows = new Set<unknown>();
  const failedAlone = new Set<string>();

  async function sendOrSplit(candidates: PendingChange[]): Promise<void> {
    const batch = candidates.filter((change) => {
      // What builds on a stuck change waits with it, or it would be refused for good.
      const held = stuckRows.size > 0 && mentions(change, stuckRows);
      if (held) stuckRows.add(change.payload.id);
      return !held && queue.get(change.key);
    });
    const [first] = batch;
    if (!first) return;
    try {
      await send(link, batch, cursor);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'restored') throw error;
      const { status, code } = error;
      if (status === 409 || code === 'forbidden') return refuse(link, batch, code);
      const added = code === 'farmFull' ? batch.filter(({ op }) => op === 'insert') : [];
      if (added.length > 0) {
        // A full farm still takes edits.
        for (const { payload } of added) stuckRows.add(payload.id);
        await countAttempt(link, added, error);
        return sendOrSplit(batch);
      }
      if (![400, 413, 422, 500].includes(status)) throw error;
      if (batch.length > 1) {
        const half = Math.ceil(batch.length / 2);
        await sendOrSplit(batch.slice(0, half));
        return sendOrSplit(batch.slice(half));
      }
      if (status !== 500) return refuse(link, batch, code);
      if (failedAlone.size >= MAX_LONE_FAILURES) throw error;
      failedAlone.add(first.key);
      stuckRows.add(first.payload.id);
      await countAttempt(link, batch, error);
    }
  }

  const stepsBefore = link.pace.up.steps;
  try {
    await inBatches(link, waiting, sendOrSplit);
  } catch (error) {
    // A backlog that is getting through, cut by cut, is not failing.
    const isStuck = link.pace.up.steps === stepsBefore;
    if (isStuck && error instanceof ApiError && (error.status === 0 || error.status >= 500)) {
      const tried = new Set(waiting.map(({ key }) => key).filter((key) => !failedAlone.has(key)));
      const failed = unanswered(link).filter(({ key }) => tried.has(key));
      await countAttempt(link, failed, error);
    }
    throw error;
  }
  return stuckRows.size === 0;
}

import { nextTurn } from '@/core/serial';
import type { PendingChange } from '@/db/queue';
import { LIMITS } from '@/domain/limits';
import { declarationOf, REFERENCES } from '@/domain/rows';
import { bytesOf } from '@/domain/wire';

import { SIDE_BY_SIDE, type Link } from './link';

/** A change's id, table and time, beside its payload. */
const ENVELOPE_BYTES = 100;

function batchFrom(changes: PendingChange[], start: number, bytes: number) {
  const batch: PendingChange[] = [];
  let room = bytes;
  for (const change of changes.slice(start, start + LIMITS.batch)) {
    room -= bytesOf([change.payload, change.base]) + ENVELOPE_BYTES;
    if (room < 0 && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

/**
 * Sends changes in order, a batch at a time. On a quick line, batches of nothing but new entries
 * overlap, since none can depend on another. Returns or throws only when no request is left open.
 */
export async function inBatches(
  { local: { queue }, pace: { up: pace } }: Link,
  changes: PendingChange[],
  send: (batch: PendingChange[]) => Promise<void>,
): Promise<void> {
  const standsAlone = ({ op, table, payload }: PendingChange) =>
    op === 'insert' &&
    declarationOf(table).large === true &&
    queue.forRow(payload.id).length === 1 &&
    REFERENCES[table].every(
      ([column, target]) =>
        !declarationOf(target).large || !queue.hasInsertOf(String(payload[column])),
    );
  const open: Promise<void>[] = [];

  try {
    for (let start = 0; start < changes.length;) {
      const batch = batchFrom(changes, start, pace.bytes);
      // The first goes alone: the line may be gone since it was last quick.
      const overlaps = start > 0 && pace.isQuick && batch.every(standsAlone);
      const isFull = (start += batch.length) < changes.length;
      while (open.length >= (overlaps ? SIDE_BY_SIDE : 1)) await open.shift();
      const sending = pace.time(
        () => send(batch),
        () => isFull,
      );
      if (overlaps) {
        sending.catch(() => undefined);
        open.push(sending);
        // It leaves now, and not once the next ones have been packed.
        await nextTurn();
      } else await sending;
    }
    await Promise.all(open);
  } finally {
    await Promise.allSettled(open);
  }
}

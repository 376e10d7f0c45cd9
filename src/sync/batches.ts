import type { LocalData } from '@/db/localData';
import type { PendingChange } from '@/db/queue';
import { LIMITS } from '@/domain/limits';
import { declarationOf, REFERENCES } from '@/domain/rows';

import { QUICK_REPLY_MS, SIDE_BY_SIDE } from './link';

/**
 * Sends changes in order, a batch at a time. On a quick line, batches of nothing but new entries
 * overlap, since none can depend on another. Returns or throws only when no request is left open.
 */
export async function inBatches(
  { queue, device }: LocalData,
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
  let lineIsQuick = false;

  try {
    for (let start = 0; start < changes.length; start += LIMITS.batch) {
      const batch = changes.slice(start, start + LIMITS.batch);
      const overlaps: boolean = lineIsQuick && batch.every(standsAlone);
      while (open.length >= (overlaps ? SIDE_BY_SIDE : 1)) await open.shift();
      const sentAt = device.now();
      const sending = send(batch);
      if (overlaps) {
        sending.catch(() => undefined);
        open.push(sending);
      } else {
        await sending;
        lineIsQuick = device.now() - sentAt < QUICK_REPLY_MS;
      }
    }
    await Promise.all(open);
  } finally {
    await Promise.allSettled(open);
  }
}

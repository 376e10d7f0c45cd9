import type { PendingChange } from '@/db/queue';
import { ApiError } from '@/services/api';

import { answered, unanswered, type Link } from './link';
import { dropFarm, resendAfterReturn } from './lostFarm';
import { noteAnswer } from './notices';
import { pullChanges } from './pull';
import { pushChanges, refuse, sendable } from './push';

/** Drops changes that the cache now reflects. */
async function settle(link: Link, changes: PendingChange[]) {
  const { queue, drafts } = link.local;
  for (const change of changes) {
    const answer = queue.answerTo(change);
    if (answer && (answer.losing || change.op === 'update'))
      await noteAnswer(link.local, change, answer);
  }
  // Only its queued insert hides a draft that outlived its save.
  const savedRows = changes.filter(({ op }) => op === 'insert').map(({ payload }) => payload.id);
  await drafts.remove(savedRows.filter((id) => drafts.get(id)));
  await queue.remove(changes.map(({ key }) => key));
  link.receipts = [];
}

/** An entry that was refused, and that its user deleted meanwhile, needs nobody's attention. */
async function dropWithdrawn({ local: { queue } }: Link) {
  if (queue.summary().attention === 0) return;
  for (const { op, state, payload } of queue.list()) {
    if (op !== 'insert' || state !== 'refused') continue;
    const last = queue.forRow(payload.id).at(-1);
    if (last?.op === 'delete' && last.state === 'refused') await queue.discard(payload.id);
  }
}

/** Gives the reason to the changes that the server's release holds back. */
async function explainHeld(link: Link) {
  const going = new Set(sendable(link));
  const held = unanswered(link).filter((change) => !going.has(change) && !change.lastError);
  await link.local.queue.replace(
    held.map((one) => ({ ...one, lastError: { code: 'serverTooOld' } })),
  );
}

async function exchange(link: Link): Promise<boolean> {
  const { manifest } = await link.local.cache(link.farmId).index();
  const pushedTo = (link.serverRelease ??= manifest?.serverRelease ?? 1);
  const allSent = await pushChanges(link, manifest?.cursor ?? '').catch((error: unknown) => {
    // The pull will tell of a restore too, and recover. A full server can still be read.
    if (error instanceof ApiError && (error.code === 'restored' || error.status === 507)) {
      return false;
    }
    throw error;
  });
  const confirmed = answered(link);
  if (await pullChanges(link)) return exchange(link);
  await settle(link, confirmed);
  const released = link.serverRelease > pushedTo && sendable(link).length > 0;
  if ((await resendAfterReturn(link)) || released) return exchange(link);
  await dropWithdrawn(link);
  await explainHeld(link);
  return allSent;
}

/** Pushes, then pulls. False when a change could not be sent though the server is there. */
export async function syncFarm(link: Link): Promise<boolean> {
  try {
    return await exchange(link);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 403) throw error;
    await refuse(link, unanswered(link), error.code);
    // A server that merely does not know us may be an old backup, so the cache stays.
    if (error.code === 'memberRemoved' || error.code === 'farmDeleted') {
      await dropFarm(link);
      await settle(link, answered(link));
    }
    await dropWithdrawn(link);
    return true;
  }
}

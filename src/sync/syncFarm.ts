import type { PendingChange } from '@/db/queue';
import { fromWire } from '@/domain/wire';
import { ApiError } from '@/services/api';

import { answered, unanswered, type Link } from './link';
import { pullChanges } from './pull';
import { pushChanges, refuse } from './push';

/** Drops changes that the cache now reflects. A conflict stays, as a notice, until it is seen. */
async function settle(link: Link, changes: PendingChange[]) {
  const { queue, drafts } = link.local;
  const notices: PendingChange[] = [];
  const done: string[] = [];
  for (const change of changes) {
    const answer = queue.answerTo(change);
    if (answer?.losing) {
      const conflict = { losing: fromWire(answer.losing), oursLost: answer.status !== 200 };
      notices.push({ ...change, state: 'conflict', lastError: { code: 'conflict', ...conflict } });
    } else done.push(change.key);
  }
  // Only its queued insert hides a draft that outlived its save.
  const savedRows = changes.filter(({ op }) => op === 'insert').map(({ payload }) => payload.id);
  await drafts.remove(savedRows.filter((id) => drafts.get(id)));
  await queue.replace(notices);
  await queue.remove(done);
  link.receipts = [];
}

async function exchange(link: Link): Promise<boolean> {
  const { manifest } = await link.local.cache(link.farmId).index();
  const allSent = await pushChanges(link, manifest?.cursor ?? '').catch((error: unknown) => {
    // The pull will say so too, and recover.
    if (error instanceof ApiError && error.code === 'restored') return false;
    throw error;
  });
  const confirmed = answered(link);
  if (await pullChanges(link)) return exchange(link);
  await settle(link, confirmed);
  return allSent;
}

/** Pushes, then pulls. False when a change could not be sent though the server is there. */
export async function syncFarm(link: Link): Promise<boolean> {
  try {
    return await exchange(link);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 403) throw error;
    const { local, farmId } = link;
    await refuse(link, unanswered(link), error.code);
    // A server that merely does not know us may be an old backup, so the cache stays.
    if (error.code === 'memberRemoved' || error.code === 'farmDeleted') {
      await local.photos.clear(farmId);
      await local.cache(farmId).clear();
      await local.viewOf(farmId)?.refresh();
      await settle(link, answered(link));
    }
    return true;
  }
}

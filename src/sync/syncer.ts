import type { LocalData } from '@/db/localData';
import { ApiError, type Api } from '@/services/api';

import type { Link } from './link';
import { uploadPhotos } from './photos';
import { syncFarm } from './syncFarm';

interface Setup {
  local: LocalData;
  api: Api;
  isOnline: () => boolean;
  farmIds: () => string[];
}

/** Syncs all the user's farms once. Resolves to whether all went well, and never rejects. */
export type Syncer = () => Promise<boolean>;

export function createSyncer({ local, api, isOnline, farmIds }: Setup): Syncer {
  const links = new Map<string, Link>();

  async function syncAll() {
    await local.catchUp();
    const waiting = local.queue.list().filter(({ state }) => state === 'waiting');
    const queued = waiting.map(({ farmId }) => farmId);
    let allWell = true;
    // A farm that left the list is asked too: only its answer can say that we were removed.
    for (const farmId of new Set([...queued, ...farmIds(), ...(await local.cachedFarmIds())])) {
      const link = links.get(farmId) ?? { local, api, farmId, receipts: [] };
      links.set(farmId, link);
      try {
        if (!(await syncFarm(link))) allWell = false;
      } catch (error) {
        const hitsEveryFarm = error instanceof ApiError && [0, 401, 429].includes(error.status);
        if (hitsEveryFarm) return false;
        allWell = false;
      }
    }
    return (await uploadPhotos({ local, api })) && allWell;
  }

  // Without a network nothing is attempted, so nothing counts as a failure.
  return async () => !isOnline() || local.storage.exclusively(syncAll).catch(() => false);
}

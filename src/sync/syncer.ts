import type { LocalData } from '@/db/localData';
import { ApiError, type Api } from '@/services/api';

import type { Link } from './link';
import { Pace } from './pace';
import { uploadPhotos } from './photos';
import { syncFarm } from './syncFarm';

interface Setup {
  local: LocalData;
  api: Api;
  isOnline: () => boolean;
  farmIds: () => string[];
  learnAuthors?: Link['learnAuthors'];
}

/** Syncs all the user's farms once. Resolves to whether all went well, and never rejects. */
export interface Syncer {
  (): Promise<boolean>;
  /** Grows while a long transfer gets somewhere, even if each run ends in a cut. */
  progress(): number;
}

export function createSyncer({ local, api, isOnline, farmIds, learnAuthors }: Setup): Syncer {
  const links = new Map<string, Link>();
  const pace = { up: new Pace(local.device.now), down: new Pace(local.device.now) };

  async function syncAll() {
    await local.catchUp();
    const waiting = local.queue.list().filter(({ state }) => state === 'waiting');
    const queued = waiting.map(({ farmId }) => farmId);
    let allWell = true;
    // A farm that left the list is asked too: only its answer can say that we were removed.
    for (const farmId of new Set([...queued, ...farmIds(), ...(await local.cachedFarmIds())])) {
      const link = links.get(farmId) ?? { local, api, farmId, learnAuthors, receipts: [], pace };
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
  const sync = async () => !isOnline() || local.storage.exclusively(syncAll).catch(() => false);
  return Object.assign(sync, { progress: () => pace.up.steps + pace.down.steps });
}

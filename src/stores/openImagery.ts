import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { files } from '@/db/files';
import { TileStore } from '@/db/tiles';
import type { Api } from '@/services/api';
import { Imagery } from '@/sync/imagery';

import { configQuery } from './queries';

/** A user's imagery, farm by farm. What is stored follows the server's settings, map open or not. */
export function openImagery(api: Api, queryClient: QueryClient, userId: string) {
  const store = new TileStore(files, userId);
  const farms = new Map<string, Imagery>();
  const config = new QueryObserver(queryClient, { ...configQuery(api), enabled: false });

  function follow() {
    const source = config.getCurrentResult().data?.tiles;
    // A server that has lost its setting for a day should not cost anyone their map.
    if (source) store.serve(source.storeAs ?? null).catch(() => undefined);
  }
  follow();
  const stopFollowing = config.subscribe(follow);

  return {
    of: (farmId: string) => {
      const imagery = farms.get(farmId) ?? new Imagery(api, store, farmId);
      farms.set(farmId, imagery);
      return imagery;
    },
    resume: () => farms.forEach((imagery) => imagery.resume()),
    close: () => {
      stopFollowing();
      for (const imagery of farms.values()) imagery.stop();
    },
    clear: () => store.serve(null),
  };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isUnfinished } from '@/db/drafts';
import { farmsQuery } from '@/stores/queries';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

import { useUnsentPhotos } from './useUnsentPhotos';

/** All that is on this device alone, and all that it still lacks. */
export function useSyncStatus() {
  const { api, local } = useWorkspace();
  const { queue, drafts, holdings } = local;
  const { data: farms = [] } = useQuery(farmsQuery(api));
  const summary = useLive(queue, queue.summary);
  const photos = useUnsentPhotos();
  const damaged =
    Object.keys(useLive(queue, queue.damaged)).length +
    Object.keys(useLive(drafts, drafts.damaged)).length;
  const unfinished = useLive(drafts, drafts.list).filter(isUnfinished);
  const held = useLive(holdings, holdings.all);
  useEffect(() => {
    for (const { id } of farms) {
      if (!holdings.all()[id])
        local
          .cache(id)
          .index()
          .catch(() => undefined);
    }
  }, [farms, holdings, local]);
  const troubled = useLive(queue, () => queue.countTroubled());

  const status = {
    attention: troubled + damaged + photos.attention,
    waiting: summary.waiting + photos.waiting,
    photos: photos.waiting + photos.attention,
    damaged,
    unfinished,
    downloading: farms.filter(({ id }) => held[id]?.pulled === false),
    /** The farms whose older entries were left out for want of space. */
    shortened: farms.filter(({ id }) => held[id]?.keepsFrom),
  };
  const lists = [unfinished, status.downloading, status.shortened];
  return { ...status, allSent: status.attention + status.waiting + lists.flat().length === 0 };
}

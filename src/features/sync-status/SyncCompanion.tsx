import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { farmsQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

import { useConflictPrompt } from './useConflictPrompt';

const FARM_LIST_POLL_MS = 15_000;

/** Keeps the farm list and roles fresh, syncs when they change, and raises conflicts. */
export function SyncCompanion() {
  const { api, local, syncNow } = useWorkspace();
  const { data: farms } = useQuery({ ...farmsQuery(api), refetchInterval: FARM_LIST_POLL_MS });
  useEffect(() => void syncNow(), [farms, syncNow]);

  const { queue } = local;
  const conflict = useSyncExternalStore(queue.subscribe, () =>
    queue.summary().attention > 0
      ? queue.list().find(({ state }) => state === 'conflict')
      : undefined,
  );
  useConflictPrompt(conflict);
  return null;
}

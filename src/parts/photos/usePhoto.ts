import { useQuery } from '@tanstack/react-query';

import { dataUriOf, photoIdIn } from '@/domain/photos';
import { useWorkspace } from '@/stores/workspace';
import { loadPhoto } from '@/sync/photos';

/** A photo reaches the server some time after its entry, so a miss is tried again and again. */
export const PHOTO_QUERY = {
  networkMode: 'offlineFirst',
  retry: true,
  retryDelay: (failures: number) => Math.min(2000 * 2 ** failures, 300_000),
  staleTime: Infinity,
  gcTime: 30_000,
  meta: { stored: false },
} as const;

/** The photo as a data URI, once this device has it. `missing` after a try that failed. */
export function usePhoto(farmId: string, path: string | null | undefined) {
  const workspace = useWorkspace();
  const { data, failureCount } = useQuery({
    ...PHOTO_QUERY,
    queryKey: ['photo', farmId, path],
    queryFn: async () => dataUriOf(await loadPhoto(workspace, farmId, photoIdIn(path ?? ''))),
    enabled: Boolean(path),
  });
  return { uri: data, missing: !data && failureCount > 0 };
}

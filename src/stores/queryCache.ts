import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import type { Storage } from '@/db/device';

const KEY = 'queries';

/** The server reads that are not synced rows, kept so that the app opens offline. */
export async function openQueryCache(storage: Storage) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false } },
  });
  // Read here: the library would answer a failed read by deleting the record.
  const [stored] = await storage.read([KEY]);
  let lastData = '';
  const persister: Persister = {
    restoreClient: () => (stored ? (JSON.parse(stored) as PersistedClient) : undefined),
    removeClient: () => storage.remove([KEY]),
    async persistClient(client) {
      // Most refetches bring nothing new.
      const data = JSON.stringify(client.clientState.queries.map(({ state }) => state.data));
      if (data === lastData) return;
      lastData = data;
      await storage.write([[KEY, JSON.stringify(client)]]).catch(() => (lastData = ''));
    },
  };
  // A damaged record is removed, and its answers are asked for again.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    () => undefined,
  );
  const stopSaving = persistQueryClientSubscribe({
    queryClient,
    persister,
    // By default a failed refetch would drop the last good answer.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.stored !== false,
    },
  });
  return { queryClient, stopSaving, forget: () => storage.remove([KEY]) };
}

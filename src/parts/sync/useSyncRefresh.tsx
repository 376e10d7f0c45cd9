import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/core/theme';
import { useWorkspace } from '@/stores/workspace';

/** The `refreshControl` that syncs when a list is pulled down. */
export function useSyncRefresh() {
  const { syncNow } = useWorkspace();
  const { brand } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  }
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={brand} />;
}

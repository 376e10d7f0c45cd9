import { router } from 'expo-router';

import type { Farm } from '@/domain/farm';
import { farmsQuery } from '@/stores/queries';
import { selectFarm } from '@/stores/settings';
import { useWorkspace } from '@/stores/workspace';

export function useEnterFarm() {
  const { api, queryClient, userId } = useWorkspace();
  const { queryKey } = farmsQuery(api);
  return {
    /** Selects a farm that the server has just answered with. */
    adopt: async (farm: Farm) => {
      // A list asked for earlier would arrive without it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (farms = []) => [
        ...farms.filter(({ id }) => id !== farm.id),
        farm,
      ]);
      selectFarm(userId, farm.id);
    },
    select: (farm: Farm) => selectFarm(userId, farm.id),
    openHome: () => {
      if (router.canDismiss()) router.dismissAll();
      router.replace('/');
    },
  };
}

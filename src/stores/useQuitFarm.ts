import type { ProblemCode } from '@/domain/problems';
import { ApiError } from '@/services/api';

import { useFarm } from './farm';
import { farmsQuery } from './queries';
import { selectFarm } from './settings';
import { useServerChange } from './useServerChange';
import { useWorkspace } from './workspace';

/** The two ways in which a member gives up the open farm. */
export function useQuitFarm() {
  const { api, queryClient, syncNow } = useWorkspace();
  const { id, userId } = useFarm();
  const send = useServerChange();

  /** `done` is how the server refuses a repeat of a call whose reply was lost. */
  async function quit(path: string, done: ProblemCode) {
    await send('DELETE', path).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === done)) throw error;
    });
    selectFarm(userId, undefined);
    const { queryKey } = farmsQuery(api);
    // A list asked for earlier would bring the farm back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (farms) => farms?.filter((farm) => farm.id !== id));
    void syncNow();
  }

  return {
    deleteFarm: () => quit(`/farms/${id}`, 'farmDeleted'),
    leaveFarm: () => quit(`/farms/${id}/members/${userId}`, 'memberRemoved'),
  };
}

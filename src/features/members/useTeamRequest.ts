import { useT } from '@/core/i18n';
import { explainFailure } from '@/parts/sync';
import type { Api } from '@/services/api';
import { useFarm } from '@/stores/farm';
import { useServerChange } from '@/stores/useServerChange';
import { useWorkspace } from '@/stores/workspace';

/** An Owner often waits on this screen while the person invited types the code. */
export const TEAM_POLL_MS = 10_000;

/** Sends a change under the farm's path and refreshes what it touches, or says why it failed. */
export function useTeamRequest() {
  const t = useT();
  const { id } = useFarm();
  const { queryClient, syncNow } = useWorkspace();
  const send = useServerChange();
  return <Reply>(...[method, path, body]: Parameters<Api>): Promise<Reply | undefined> =>
    send<Reply>(method, `/farms/${id}${path}`, body)
      .finally(() => {
        void queryClient.invalidateQueries();
        // A new role changes which rows this device may hold.
        void syncNow();
      })
      .catch((error: unknown) => explainFailure(t('members.notChanged'), error));
}

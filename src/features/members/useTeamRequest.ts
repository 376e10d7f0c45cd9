import { ask } from '@/components/Dialog';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import type { Api } from '@/services/api';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

/** An Owner often waits on this screen while the person invited types the code. */
export const TEAM_POLL_MS = 10_000;

/** Sends a change under the farm's path and refreshes what it touches, or says why it failed. */
export function useTeamRequest() {
  const t = useT();
  const { id } = useFarm();
  const { api, queryClient, syncNow } = useWorkspace();
  return <Reply>(...[method, path, body]: Parameters<Api>): Promise<Reply | undefined> =>
    api<Reply>(method, `/farms/${id}${path}`, body).then(
      (reply) => {
        void queryClient.invalidateQueries();
        // A new role changes which rows this device may hold.
        void syncNow();
        return reply;
      },
      (error: unknown) =>
        ask({
          title: t('members.notChanged'),
          message: failureText(t, error),
          answers: [{ label: t('common.close'), value: undefined }],
        }),
    );
}

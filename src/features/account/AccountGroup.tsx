import { router } from 'expo-router';

import { confirm } from '@/components/Dialog';
import { Group, GroupRow } from '@/components/Group';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import { explain, explainFailure, ServerProgress, useUnsentPhotos } from '@/parts/sync';
import { ApiError, createApi } from '@/services/api';
import { usePresence } from '@/stores/presence';
import { forgetAccount, signOut } from '@/stores/session';
import { useAccount } from '@/stores/useAccount';
import { useServerChange } from '@/stores/useServerChange';
import { useWorkspace } from '@/stores/workspace';

const CHECK_TIMEOUT_MS = 2000;

/** One bar of signal counts as online, yet brings no sign-in code. */
const serverAnswers = (baseUrl: string) =>
  createApi({ baseUrl, timeoutMs: CHECK_TIMEOUT_MS })('GET', '/health').then(
    () => true,
    () => false,
  );

export function AccountGroup({ hasFarm }: { hasFarm: boolean }) {
  const t = useT();
  const workspace = useWorkspace();
  const { displayName, email } = useAccount();
  const send = useServerChange();
  const { run } = useAction();
  const photos = useUnsentPhotos();
  const online = usePresence((presence) => presence.online);

  async function askToSignOut() {
    const { waiting, attention } = workspace.local.queue.summary();
    const count = waiting + attention + photos.waiting + photos.attention;
    const unsent = count > 0 ? [t('more.unsent', { count })] : [];
    const hasSignal = online && (await serverAnswers(workspace.server));
    const message = [
      unsent.join('\n\n') || t('more.allSent'),
      ...(hasSignal ? [] : [t('account.signOutOffline')]),
    ].join('\n\n');
    if (await confirm({ title: t('more.signOutTitle'), message, action: t('more.signOut') }))
      await signOut();
  }

  function explainRefusal(error: unknown) {
    const title = t('account.notDeleted');
    if (!(error instanceof ApiError) || error.code !== 'soleOwner')
      return explainFailure(title, error);
    const farms = (error.details.farms as { name: string }[]).map(({ name }) => name).join(', ');
    return explain(title, t('account.soleOwner', { farms }));
  }

  async function askToDelete() {
    if (!online) return explain(t('account.notDeleted'), t('common.needsNetwork'));
    const sure = await confirm({
      title: t('account.deleteDataTitle'),
      message: t('account.deleteDataWarning'),
      action: t('common.delete'),
      destructive: true,
    });
    if (sure) await send('DELETE', '/me').then(forgetAccount, explainRefusal);
  }

  return (
    <>
      <Group caption={t('account.title')}>
        {hasFarm && (
          <GroupRow
            icon="user"
            label={t('account.displayName')}
            value={displayName}
            onPress={() => router.push('/profile/edit')}
          />
        )}
        {email && <GroupRow icon="mail" label={t('signIn.email')} value={email} />}
        <GroupRow
          icon="lock"
          label={t('account.devices')}
          onPress={() => router.push('/devices')}
        />
        <GroupRow icon="log-out" label={t('more.signOut')} onPress={() => run(askToSignOut)} />
        <GroupRow
          icon="trash"
          danger
          label={t('account.deleteData')}
          onPress={() => run(askToDelete)}
        />
      </Group>
      <ServerProgress />
    </>
  );
}

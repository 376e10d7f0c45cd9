import type { ReactNode } from 'react';

import { ask, confirm } from '@/components/Dialog';
import { Group, GroupRow } from '@/components/Group';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import { useUnsentPhotos, useUnweighedBags } from '@/parts/sync';
import { ApiError } from '@/services/api';
import { usePresence } from '@/stores/presence';
import { deleteAccount, signOut } from '@/stores/session';
import { useWorkspace } from '@/stores/workspace';

export function AccountGroup({ children }: { children?: ReactNode }) {
  const t = useT();
  const workspace = useWorkspace();
  const photos = useUnsentPhotos();
  const bags = useUnweighedBags();
  const online = usePresence((presence) => presence.online);

  async function askToSignOut() {
    const { waiting, attention } = workspace.local.queue.summary();
    const count = waiting + attention + photos;
    const warnings = [
      ...(count > 0 ? [t('more.unsent', { count })] : []),
      ...(bags > 0 ? [t('more.unweighed', { count: bags })] : []),
    ];
    const message = warnings.join('\n\n') || t('more.allSent');
    if (await confirm({ title: t('more.signOutTitle'), message, action: t('more.signOut') }))
      await signOut();
  }

  function refusalText(error: unknown) {
    if (!(error instanceof ApiError) || error.code !== 'soleOwner') return failureText(t, error);
    const farms = error.details.farms as { name: string }[];
    return t('account.soleOwner', { farms: farms.map(({ name }) => name).join(', ') });
  }

  const refuseDeletion = (message: string) =>
    ask({
      title: t('account.notDeleted'),
      message,
      answers: [{ label: t('common.close'), value: null }],
    });

  async function askToDelete() {
    if (!online) return refuseDeletion(t('common.needsNetwork'));
    const sure = await confirm({
      title: t('account.deleteDataTitle'),
      message: t('account.deleteDataWarning'),
      action: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    await deleteAccount(workspace).catch((error: unknown) => refuseDeletion(refusalText(error)));
  }

  return (
    <Group caption={t('account.title')}>
      {children}
      <GroupRow icon="log-out" label={t('more.signOut')} onPress={askToSignOut} />
      <GroupRow icon="trash" danger label={t('account.deleteData')} onPress={askToDelete} />
    </Group>
  );
}

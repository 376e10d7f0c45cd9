import { router } from 'expo-router';

import { ask, confirm } from '@/components/Dialog';
import { Group, GroupRow } from '@/components/Group';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import { ApiError } from '@/services/api';
import { deleteAccount, signOut } from '@/stores/session';
import { useWorkspace } from '@/stores/workspace';

import { useDisplayName } from './useDisplayName';

export function AccountGroup() {
  const t = useT();
  const workspace = useWorkspace();
  const displayName = useDisplayName();

  async function askToSignOut() {
    const { waiting, attention } = workspace.notebook.queue.summary();
    const count = waiting + attention;
    const message = count > 0 ? t('more.unsent', { count }) : t('more.allSent');
    if (await confirm({ title: t('more.signOutTitle'), message, action: t('more.signOut') }))
      await signOut();
  }

  function refusalText(error: unknown) {
    if (!(error instanceof ApiError) || error.code !== 'soleOwner') return failureText(t, error);
    const farms = error.details.farms as { name: string }[];
    return t('account.soleOwner', { farms: farms.map(({ name }) => name).join(', ') });
  }

  async function askToDelete() {
    const sure = await confirm({
      title: t('account.deleteDataTitle'),
      message: t('account.deleteDataWarning'),
      action: t('common.delete'),
      destructive: true,
    });
    if (!sure) return;
    await deleteAccount(workspace).catch((error: unknown) =>
      ask({
        title: t('account.notDeleted'),
        message: refusalText(error),
        answers: [{ label: t('common.close'), value: null }],
      }),
    );
  }

  return (
    <Group caption={t('account.title')}>
      <GroupRow
        icon="user"
        label={t('account.displayName')}
        value={displayName}
        onPress={() => router.push('/profile/edit')}
      />
      <GroupRow icon="log-out" label={t('more.signOut')} onPress={askToSignOut} />
      <GroupRow icon="trash" danger label={t('account.deleteData')} onPress={askToDelete} />
    </Group>
  );
}

import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import type { LocalData } from '@/db/localData';
import { saveUnsentFile } from '@/parts/sync';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { openLocalData } from '@/stores/workspace';

/** No sign-in can open these entries again, so they are offered until the user discards them. */
function LeftByDeletedAccount({ server, userId }: { server: string; userId: string }) {
  const t = useT();

  const withData = (work: (local: LocalData) => Promise<void>) =>
    openLocalData(server, userId)
      .then((local) => work(local).finally(() => local.close()))
      .catch(toastFailure);

  async function discard() {
    const sure = await confirm({
      title: t('signIn.discardUnsentTitle'),
      action: t('common.discard'),
      destructive: true,
    });
    if (!sure) return;
    await withData(async (local) => {
      await local.erase();
      useSettings.setState(({ deletedAccounts }) => ({
        deletedAccounts: deletedAccounts.filter((account) => account.userId !== userId),
      }));
    });
  }

  return (
    <View className="gap-2 rounded-card border border-line bg-card p-3">
      <Notice tone="warning" message={t('signIn.leftUnsent')} />
      <Button
        kind="outline"
        icon="download"
        label={t('signIn.saveUnsent')}
        onPress={() => withData(saveUnsentFile)}
      />
      <Button kind="quiet" label={t('common.discard')} onPress={discard} />
    </View>
  );
}

/** Says why the user is back at Sign in. */
export function SessionEnded() {
  const t = useT();
  const ending = useSession((session) => session.status === 'signedOut' && session.ending);
  const deleted = useSettings(({ deletedAccounts }) => deletedAccounts[0]);
  return (
    <>
      <Notice message={ending && t(`signIn.${ending}`)} />
      {deleted && <LeftByDeletedAccount {...deleted} />}
    </>
  );
}

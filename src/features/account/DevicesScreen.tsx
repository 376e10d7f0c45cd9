import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { confirm } from '@/components/Dialog';
import { Loading } from '@/components/EmptyState';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { failureText } from '@/core/problemText';
import type { SignedInDevice } from '@/domain/account';
import { dayOf } from '@/domain/calendar';
import { explainFailure, ServerNotice } from '@/parts/sync';
import { useServerChange } from '@/stores/useServerChange';
import { useWorkspace } from '@/stores/workspace';

export function DevicesScreen() {
  const t = useT();
  const format = useFormat();
  const { api } = useWorkspace();
  const send = useServerChange();
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['devices'],
    queryFn: () => api<{ sessions: SignedInDevice[] }>('GET', '/me/sessions'),
  });

  const nameOf = ({ device }: SignedInDevice) => device || t('account.unknownDevice');

  function lastUse({ usedAt, isThisOne }: SignedInDevice) {
    const day = dayOf(Date.parse(usedAt), getCalendars()[0].timeZone ?? 'UTC');
    return isThisOne ? t('account.thisDevice') : t('account.lastUsed', { date: format.day(day) });
  }

  async function signOut(session: SignedInDevice) {
    const sure = await confirm({
      title: t('account.signOutDeviceTitle', { name: nameOf(session) }),
      message: t('account.signOutDeviceWarning'),
      action: t('more.signOut'),
      destructive: true,
    });
    if (!sure) return;
    await send('DELETE', `/me/sessions/${session.id}`).catch((failure: unknown) =>
      explainFailure(t('members.notChanged'), failure),
    );
    await refetch();
  }

  return (
    <Screen title={t('account.devices')}>
      <Page>
        <ServerNotice />
        <Notice tone="warning" message={error && failureText(t, error)} />
        {isLoading && <Loading />}
        {data && (
          <Group>
            {data.sessions.map((session) => (
              <GroupRow
                key={session.id}
                label={nameOf(session)}
                value={lastUse(session)}
                onPress={session.isThisOne ? undefined : () => signOut(session)}
              />
            ))}
          </Group>
        )}
        <Notice message={data && data.sessions.length > 1 && t('account.devicesHint')} />
      </Page>
    </Screen>
  );
}

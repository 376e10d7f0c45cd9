import { router } from 'expo-router';

import { Group, GroupRow } from '@/components/Group';
import { Page } from '@/components/Page';
import { useT } from '@/core/i18n';
import { TabScreen } from '@/features/farm-parts';
import { signOut } from '@/stores/session';

export function MoreScreen() {
  const t = useT();
  return (
    <TabScreen title={t('common.tabs.more')}>
      <Page>
        <Group>
          <GroupRow
            icon="arrow-left-right"
            label={t('more.switchFarm')}
            onPress={() => router.push('/choose-farm')}
          />
          <GroupRow icon="log-out" label={t('more.signOut')} onPress={signOut} />
        </Group>
      </Page>
    </TabScreen>
  );
}

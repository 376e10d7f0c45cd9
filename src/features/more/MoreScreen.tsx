import { router } from 'expo-router';

import { Group, GroupRow } from '@/components/Group';
import { Page } from '@/components/Page';
import { useT } from '@/core/i18n';
import { manages } from '@/domain/roles';
import { AccountGroup } from '@/features/account';
import { TabScreen } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useTileSource } from '@/stores/imagery';

import { DisplayGroup } from './DisplayGroup';

export function MoreScreen() {
  const t = useT();
  const { name, role } = useFarm();
  const hasImagery = Boolean(useTileSource());
  const links = [
    { icon: 'land-plot', label: t('plots.title'), to: '/plots', shown: true },
    { icon: 'wallet', label: t('accounting.title'), to: '/accounting', shown: manages(role) },
    { icon: 'shapes', label: t('more.types'), to: '/types', shown: manages(role) },
    { icon: 'map', label: t('map.kept.title'), to: '/offline-map', shown: hasImagery },
    { icon: 'users', label: t('members.title'), to: '/members', shown: true },
    { icon: 'settings', label: t('account.farmSettings'), to: '/farm/edit', shown: manages(role) },
    { icon: 'download', label: t('importing.title'), to: '/import', shown: manages(role) },
    { icon: 'share-2', label: t('exporting.title'), to: '/export', shown: true },
    {
      icon: 'trash',
      label: t('history.bin.title'),
      to: '/recently-deleted',
      shown: true,
    },
  ] as const;
  return (
    <TabScreen title={t('common.tabs.more')}>
      <Page>
        <Group caption={t('more.farm')}>
          {links
            .filter(({ shown }) => shown)
            .map(({ icon, label, to }) => (
              <GroupRow key={to} icon={icon} label={label} onPress={() => router.push(to)} />
            ))}
          <GroupRow
            icon="arrow-left-right"
            label={t('more.switchFarm')}
            value={name}
            onPress={() => router.push('/choose-farm')}
          />
        </Group>
        <DisplayGroup />
        <AccountGroup hasFarm />
      </Page>
    </TabScreen>
  );
}

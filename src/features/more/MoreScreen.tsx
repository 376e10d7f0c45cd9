import { router } from 'expo-router';
import { View } from 'react-native';

import { Segments } from '@/components/form/Segments';
import { Group, GroupRow, Heading } from '@/components/Group';
import { Page } from '@/components/Page';
import { useT } from '@/core/i18n';
import { canCreate, manages } from '@/domain/roles';
import { AccountGroup } from '@/features/account';
import { TabScreen } from '@/features/farm-parts';
import { useFarm } from '@/stores/farm';
import { useSettings } from '@/stores/settings';

const THEMES = ['system', 'light', 'dark'] as const;

export function MoreScreen() {
  const t = useT();
  const { role } = useFarm();
  const theme = useSettings((settings) => settings.theme);
  const links = [
    { icon: 'wallet', label: t('accounting.title'), to: '/accounting', shown: manages(role) },
    { icon: 'shapes', label: t('more.types'), to: '/types', shown: manages(role) },
    { icon: 'users', label: t('members.title'), to: '/members', shown: true },
    { icon: 'settings', label: t('account.farmSettings'), to: '/farm/edit', shown: manages(role) },
    {
      icon: 'trash',
      label: t('more.recentlyDeleted'),
      to: '/recently-deleted',
      shown: canCreate(role, 'harvests'),
    },
    { icon: 'arrow-left-right', label: t('more.switchFarm'), to: '/choose-farm', shown: true },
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
        </Group>
        <View className="gap-2">
          <Heading>{t('more.theme')}</Heading>
          <Segments
            label={t('more.theme')}
            options={THEMES.map((value) => ({ value, label: t(`more.themes.${value}`) }))}
            value={theme}
            onChange={(chosen) => useSettings.setState({ theme: chosen })}
          />
        </View>
        <AccountGroup />
      </Page>
    </TabScreen>
  );
}

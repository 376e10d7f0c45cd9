import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import { CareDue } from '@/features/dogs';
import { DryPlotsInSummer } from '@/features/water';
import { TabScreen } from '@/parts/farm';
import { AddHarvestButton, BagsToWeigh } from '@/features/harvest';
import { BrowserStorageNotice, useSyncRefresh } from '@/parts/sync';
import { useFarm } from '@/stores/farm';

import { LatestEntries } from './LatestEntries';
import { SeasonCard } from './SeasonCard';
import { SetUpList } from './SetUpList';
import { UnfinishedForms } from './UnfinishedForms';

export function HomeScreen() {
  const t = useT();
  const { name, role } = useFarm();
  return (
    <TabScreen
      title={name}
      dock={
        canCreate(role, 'harvests') && (
          <View className="flex-row gap-2">
            <Button
              kind="secondary"
              className="flex-1"
              label={t('activities.add')}
              onPress={() => router.push('/activities/choose')}
            />
            <AddHarvestButton className="flex-1" />
          </View>
        )
      }
    >
      <Page refreshControl={useSyncRefresh()}>
        <SeasonCard />
        <BrowserStorageNotice />
        <UnfinishedForms />
        <BagsToWeigh />
        <DryPlotsInSummer />
        <CareDue />
        <SetUpList />
        <LatestEntries />
      </Page>
    </TabScreen>
  );
}

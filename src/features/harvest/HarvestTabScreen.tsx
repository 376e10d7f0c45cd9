import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Heading } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { LONG_LIST } from '@/components/longList';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import { daysWithin, harvestTotal } from '@/domain/totals';
import { IncompleteNotice, SeasonStepper, TabScreen, useDayLabel, useSeason } from '@/parts/farm';
import { useSyncRefresh } from '@/parts/sync';
import { useFarm } from '@/stores/farm';
import { useDays, useFarmStatus } from '@/stores/rows';

import { AddHarvestButton } from './AddHarvestButton';
import { BagsToWeigh } from './BagsToWeigh';
import { FindRow } from './FindRow';
import { useOpenBags } from './useBags';
import { useFindWords } from './useFindWords';

/** The list lays out every row that it is given, so it gets more as it is scrolled. */
const FIRST_ROWS = 200;

function Reminders() {
  const bagged = useOpenBags().length > 0;
  const incomplete = useFarmStatus() === 'incomplete';
  return (
    <View className={`gap-2 px-4 ${bagged || incomplete ? 'pt-3' : ''}`}>
      <IncompleteNotice />
      <BagsToWeigh />
    </View>
  );
}

export function HarvestTabScreen() {
  const t = useT();
  const words = useFindWords();
  const dayLabel = useDayLabel();
  const allDays = useDays('harvests');
  const season = useSeason(allDays);
  const days = daysWithin(allDays, season.range);
  const total = harvestTotal(days);
  const loading = useFarmStatus() === 'loading';
  const items = loading ? [] : days.flatMap((day) => [day, ...day.rows]);
  const [depth, setDepth] = useState(FIRST_ROWS);
  return (
    <TabScreen
      title={t('harvest.title')}
      actions={
        <>
          <IconButton
            icon="notebook-text"
            label={t('daySheet.title')}
            onPress={() => router.push('/finds/day')}
          />
          <IconButton
            icon="chart-column"
            label={t('charts.title')}
            onPress={() => router.push('/charts')}
          />
        </>
      }
      dock={canCreate(useFarm().role, 'harvests') && <AddHarvestButton />}
    >
      <View className="border-b border-line px-1 pb-3">
        <SeasonStepper {...season} />
        <Text variant={total.totals > 0 ? 'strong' : 'large'} className="-mt-1 px-3 text-center">
          {loading ? '…' : words.total(total)}
        </Text>
      </View>
      <FlashList
        key={season.season}
        data={items.slice(0, depth)}
        onEndReached={() => depth < items.length && setDepth(depth * 2)}
        keyExtractor={(item) => ('day' in item ? item.day : item.id)}
        getItemType={(item) => ('day' in item ? 'day' : 'find')}
        {...LONG_LIST}
        refreshControl={useSyncRefresh()}
        ListHeaderComponent={Reminders}
        ListEmptyComponent={
          loading ? <Loading /> : <EmptyState icon="truffle" message={t('harvest.empty')} />
        }
        renderItem={({ item }) => (
          <View className={`px-4 ${'day' in item ? '' : 'pb-2'}`}>
            {'day' in item ? (
              <Tappable
                role="link"
                className="min-h-12 flex-row items-center gap-1 active:opacity-70"
                onPress={() => router.push({ pathname: '/finds/day', params: { day: item.day } })}
              >
                <View className="flex-1">
                  <Heading aside={words.total(harvestTotal([item]))}>{dayLabel(item.day)}</Heading>
                </View>
                <Icon name="chevron-right" size={18} colour="muted" />
              </Tappable>
            ) : (
              <FindRow find={item} />
            )}
          </View>
        )}
      />
    </TabScreen>
  );
}

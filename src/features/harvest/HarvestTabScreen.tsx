import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Heading } from '@/components/Group';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { canCreate } from '@/domain/roles';
import { daysWithin, harvestTotal, type HarvestTotal } from '@/domain/totals';
import {
  IncompleteNotice,
  SeasonStepper,
  TabScreen,
  useDayLabel,
  useSeason,
} from '@/features/farm-parts';
import { useSyncRefresh } from '@/features/sync-status';
import { useFarm } from '@/stores/farm';
import { useDays, useFarmStatus } from '@/stores/rows';

import { AddHarvestButton } from './AddHarvestButton';
import { BagsToWeigh } from './BagsToWeigh';
import { FindRow } from './FindRow';

const FROM_THE_TOP = { disabled: true };

export function HarvestTabScreen() {
  const t = useT();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const allDays = useDays('harvests');
  const season = useSeason(allDays);
  const days = daysWithin(allDays, season.range);
  const loading = useFarmStatus() === 'loading';
  const inWords = ({ count, grams }: HarvestTotal) =>
    `${t('common.finds', { count })} · ${format.kilograms(grams)}`;
  return (
    <TabScreen
      title={t('harvest.title')}
      actions={
        <IconButton
          icon="chart-column"
          label={t('home.charts')}
          onPress={() => router.push('/charts')}
        />
      }
      dock={canCreate(useFarm().role, 'harvests') && <AddHarvestButton />}
    >
      <View className="gap-1 px-4 pb-2">
        <SeasonStepper {...season} />
        <Text variant="large" className="text-center">
          {loading ? '…' : inWords(harvestTotal(days))}
        </Text>
        <IncompleteNotice />
        <BagsToWeigh />
      </View>
      <FlashList
        key={season.season}
        data={loading ? [] : days.flatMap((day) => [day, ...day.rows])}
        keyExtractor={(item) => ('day' in item ? item.day : item.id)}
        getItemType={(item) => ('day' in item ? 'day' : 'find')}
        maintainVisibleContentPosition={FROM_THE_TOP}
        refreshControl={useSyncRefresh()}
        ListEmptyComponent={
          loading ? <Loading /> : <EmptyState icon="truffle" message={t('harvest.empty')} />
        }
        renderItem={({ item }) => (
          <View className="px-4 pb-2">
            {'day' in item ? (
              <Heading aside={inWords(harvestTotal([item]))}>{dayLabel(item.day)}</Heading>
            ) : (
              <FindRow find={item} />
            )}
          </View>
        )}
      />
    </TabScreen>
  );
}

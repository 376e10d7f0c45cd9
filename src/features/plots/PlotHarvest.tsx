import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Group, GroupRow } from '@/components/Group';
import { useFormat } from '@/core/format';
import { harvestText } from '@/core/harvestText';
import { useT } from '@/core/i18n';
import type { Plot } from '@/domain/rows';
import { daysWithin, rowsOf, totalOf } from '@/domain/totals';
import { IncompleteNotice, SeasonStepper, useSeason } from '@/parts/farm';
import { useDays } from '@/stores/rows';

/** What a plot gave in one season: at first the one that the map showed. */
export function PlotHarvest({ plot }: { plot: Plot }) {
  const t = useT();
  const format = useFormat();
  const days = useDays('harvests');
  const { season: given = '' } = useLocalSearchParams<{ season?: string }>();
  const season = useSeason(days, /^\d{4}$/.test(given) ? Number(given) : undefined);
  const textOf = (some: typeof days) =>
    harvestText(totalOf(rowsOf(some).filter(({ plotId }) => plotId === plot.id)), t, format);
  return (
    <View className="gap-2">
      <SeasonStepper {...season} />
      <Group>
        <GroupRow
          label={t('plots.harvest', { season: season.label })}
          value={textOf(daysWithin(days, season.range))}
        />
        {given === 'all' && <GroupRow label={t('map.allSeasons')} value={textOf(days)} />}
        <GroupRow
          icon="notebook-text"
          label={t('plots.entries')}
          onPress={() => router.dismissTo({ pathname: '/log', params: { plot: plot.id } })}
        />
        <GroupRow
          icon="droplets"
          label={t('water.title')}
          onPress={() => router.push({ pathname: '/water', params: { plot: plot.id } })}
        />
      </Group>
      <IncompleteNotice />
    </View>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { BelowTheFold } from '@/components/BelowTheFold';
import { EmptyState, Loading } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { isDay, seasonLabel, seasonOf, type Season } from '@/domain/calendar';
import { daysBySeason, daysWithin, harvestTotal } from '@/domain/totals';
import { SummersAndCrops } from '@/features/water';
import { IncompleteNotice, SeasonStepper, useSeason } from '@/parts/farm';
import { useFarm, useToday } from '@/stores/farm';
import { useDays, useFarmStatus, useRows } from '@/stores/rows';

import { BarChart } from './BarChart';
import { SeasonCharts } from './SeasonCharts';
import { rainAndGramsPerMonth } from './series';
import { useWeightBars } from './useWeightBars';

function RainChart({ season }: { season: Season }) {
  const t = useT();
  const format = useFormat();
  const { weightAxis, weightBar } = useWeightBars();
  const months = rainAndGramsPerMonth(season, {
    finds: useDays('harvests'),
    activities: useDays('activities'),
    plots: useRows('plots'),
    startMonth: useFarm().seasonStartMonth,
    today: useToday(),
  });
  if (months.length === 0) return null;
  return (
    <View className="gap-2">
      <BarChart
        title={t('charts.rain')}
        axes={[{ label: t('charts.rainAxis'), colour: 'second' }, weightAxis]}
        rows={months.map(({ month, rain, grams }) => ({
          label: format.day(month, 'monthAndYear'),
          bars: [
            rain
              ? {
                  value: rain.mm,
                  text: t('water.millimetres', { amount: format.number(rain.mm, 1) }),
                }
              : { value: 0, text: t('water.notLogged') },
            ...(grams === null ? [] : [weightBar(grams)]),
          ],
        }))}
      />
      {months.some(({ rain }) => rain?.isAverage) && (
        <Text variant="caption">{t('charts.averaged')}</Text>
      )}
    </View>
  );
}

function SeasonsChart() {
  const t = useT();
  const { weightAxis, weightBar } = useWeightBars();
  const { seasonStartMonth } = useFarm();
  const seasons = daysBySeason(useDays('harvests'), seasonStartMonth);
  if (seasons.length === 0) return null;
  return (
    <BarChart
      title={t('charts.perSeason')}
      axes={[weightAxis]}
      rows={seasons.map(({ season, days }) => ({
        label: seasonLabel(season, seasonStartMonth),
        bars: [weightBar(harvestTotal(days).grams)],
      }))}
    />
  );
}

export function ChartsScreen() {
  const t = useT();
  const loading = useFarmStatus() === 'loading';
  const allDays = useDays('harvests');
  const { seasonStartMonth } = useFarm();
  const { day } = useLocalSearchParams<{ day?: string }>();
  const linked = isDay(day) ? seasonOf(day, seasonStartMonth) : undefined;
  const season = useSeason([...allDays, ...useDays('activities')], linked);
  const days = daysWithin(allDays, season.range);

  return (
    <Screen title={t('charts.title')}>
      <View className="border-b border-line px-1">
        <SeasonStepper {...season} />
      </View>
      <Page>
        <IncompleteNotice />
        {days.length > 0 ? (
          <SeasonCharts days={days} />
        ) : loading ? (
          <Loading />
        ) : (
          <EmptyState icon="chart-column" message={t('harvest.empty')} />
        )}
        <BelowTheFold>
          <RainChart season={season.season} />
          <SeasonsChart />
          <SummersAndCrops />
        </BelowTheFold>
      </Page>
    </Screen>
  );
}

import { View } from 'react-native';

import { EmptyState, Loading } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { seasonLabel, seasonOf } from '@/domain/calendar';
import { daysWithin, gramsOf } from '@/domain/totals';
import { IncompleteNotice, SeasonStepper, useSeason } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useDays, useFarmStatus } from '@/stores/rows';

import { BarChart } from './BarChart';
import { SeasonCharts } from './SeasonCharts';
import { rainAndGramsPerMonth, sumBy } from './series';
import { useWeightBars } from './useWeightBars';

export function ChartsScreen() {
  const t = useT();
  const format = useFormat();
  const { weightAxis, weightBar } = useWeightBars();
  const { seasonStartMonth } = useFarm();
  const loading = useFarmStatus() === 'loading';
  const allDays = useDays('harvests');
  const activityDays = useDays('activities');
  const season = useSeason([...allDays, ...activityDays]);
  const { range } = season;
  const days = daysWithin(allDays, range);
  const months = rainAndGramsPerMonth(days, daysWithin(activityDays, range), range);
  const bySeason = sumBy(
    allDays,
    ({ day }) => seasonOf(day, seasonStartMonth),
    ({ rows }) => gramsOf(rows),
  );

  return (
    <Screen title={t('charts.title')}>
      <View className="border-b border-line px-1">
        <SeasonStepper {...season} />
      </View>
      <Page>
        <IncompleteNotice />
        {days.length > 0 ? (
          <SeasonCharts days={days} range={range} />
        ) : loading ? (
          <Loading />
        ) : (
          <EmptyState icon="chart-column" message={t('harvest.empty')} />
        )}
        {months.length > 0 && (
          <BarChart
            title={t('charts.rain')}
            axes={[{ label: t('charts.rainAxis'), colour: 'second' }, weightAxis]}
            rows={months.map(({ month, mm, grams }) => ({
              label: format.day(month, 'month'),
              bars: [
                { value: mm, text: t('charts.millimetres', { value: format.number(mm, 1) }) },
                weightBar(grams),
              ],
            }))}
          />
        )}
        {bySeason.size > 0 && (
          <BarChart
            title={t('charts.perSeason')}
            axes={[weightAxis]}
            rows={[...bySeason].map(([year, grams]) => ({
              label: seasonLabel(year, seasonStartMonth),
              bars: [weightBar(grams)],
            }))}
          />
        )}
      </Page>
    </Screen>
  );
}

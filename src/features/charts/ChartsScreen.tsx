import { EmptyState, Loading } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { makeDay, monthOf, seasonLabel, seasonOf, yearOf, type Day } from '@/domain/calendar';
import { GRADES } from '@/domain/rows';
import { daysWithin, gramsOf, rainOfDay } from '@/domain/totals';
import { IncompleteNotice, SeasonStepper, useSeason } from '@/features/farm-parts';
import { useFarm } from '@/stores/farm';
import { useDays, useFarmStatus, useRowsById } from '@/stores/rows';

import { BarChart } from './BarChart';
import { gramsPerWeek, sumBy } from './series';

const firstOfMonth = ({ day }: { day: Day }) => makeDay(yearOf(day), monthOf(day), 1);

export function ChartsScreen() {
  const t = useT();
  const format = useFormat();
  const { seasonStartMonth } = useFarm();
  const loading = useFarmStatus() === 'loading';
  const plots = useRowsById('plots');
  const allDays = useDays('harvests');
  const season = useSeason(allDays);
  const days = daysWithin(allDays, season.range);
  const finds = days.flatMap(({ rows }) => rows);

  const bySeason = sumBy(
    allDays,
    ({ day }) => seasonOf(day, seasonStartMonth),
    ({ rows }) => gramsOf(rows),
  );
  const byPlot = sumBy(
    finds,
    ({ plotId }) => plotId,
    ({ weightG }) => weightG,
  );
  const byGrade = sumBy(
    finds,
    ({ grade }) => grade,
    ({ weightG }) => weightG,
  );
  const byMonth = sumBy(days, firstOfMonth, ({ rows }) => gramsOf(rows));
  const rain = sumBy(daysWithin(useDays('activities'), season.range), firstOfMonth, ({ rows }) =>
    rainOfDay(rows),
  );
  const months = [...new Set([...byMonth.keys(), ...rain.keys()])]
    .filter((month) => byMonth.has(month) || rain.get(month))
    .sort();

  const weightBar = (grams = 0) => ({ value: grams, text: format.kilograms(grams) });
  const rainBar = (mm = 0) => ({
    value: mm,
    text: t('charts.millimetres', { value: format.number(mm, 1) }),
    colour: 'second' as const,
  });

  return (
    <Screen title={t('charts.title')}>
      <Page>
        <SeasonStepper {...season} />
        <IncompleteNotice />
        {finds.length === 0 ? (
          loading ? (
            <Loading />
          ) : (
            <EmptyState icon="chart-column" message={t('charts.empty')} />
          )
        ) : (
          <>
            <BarChart
              title={t('charts.perWeek')}
              rows={gramsPerWeek(days, season.range).map(({ start, grams }) => ({
                label: format.day(start, 'short'),
                bars: [weightBar(grams)],
              }))}
            />
            <BarChart
              title={t('charts.byPlot')}
              rows={[...byPlot]
                .sort(([, a], [, b]) => b - a)
                .map(([id, grams]) => ({
                  label: plots.get(id ?? '')?.name ?? t('common.noPlot'),
                  bars: [weightBar(grams)],
                }))}
            />
            <BarChart
              title={t('charts.byGrade')}
              rows={GRADES.map((grade) => ({
                label: t(`common.grades.${grade}`),
                bars: [{ ...weightBar(byGrade.get(grade)), colour: grade }],
              }))}
            />
          </>
        )}
        {months.length > 0 && (
          <BarChart
            title={t('charts.rain')}
            rows={months.map((month) => ({
              label: format.day(month, 'monthAndYear'),
              bars: [rainBar(rain.get(month)), weightBar(byMonth.get(month))],
            }))}
          />
        )}
        {bySeason.size > 0 && (
          <BarChart
            title={t('charts.perSeason')}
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

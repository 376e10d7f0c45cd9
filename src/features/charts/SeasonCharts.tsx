import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/core/format';
import { harvestText } from '@/core/harvestText';
import { useT } from '@/core/i18n';
import { plotName } from '@/core/notebook/vocabulary';
import { GRADES, type Harvest } from '@/domain/rows';
import { gramsBy, gramsByWeek, harvestTotal, type DayOf } from '@/domain/totals';
import { useFarm } from '@/stores/farm';
import { useRowsById } from '@/stores/rows';

import { BarChart } from './BarChart';
import { useWeightBars } from './useWeightBars';
import { WeekChart } from './WeekChart';

/** One season's finds, of which there is at least one: in all, by week, by plot and by grade. */
export function SeasonCharts({ days }: { days: readonly DayOf<Harvest>[] }) {
  const t = useT();
  const format = useFormat();
  const { seasonStartMonth } = useFarm();
  const { weightAxis, weightBar } = useWeightBars();
  const plots = useRowsById('plots');
  const byPlot = gramsBy(days, ({ plotId }) => plots.get(plotId ?? ''));
  const byGrade = gramsBy(days, ({ grade }) => grade);
  const { weeks, undatedGrams } = gramsByWeek(days, seasonStartMonth);
  return (
    <>
      <Group>
        <GroupRow label={t('charts.total')} value={harvestText(harvestTotal(days), t, format)} />
      </Group>
      <Notice
        message={
          undatedGrams > 0 && t('charts.undated', { weight: format.kilograms(undatedGrams) })
        }
      />
      {weeks.length > 0 && <WeekChart weeks={weeks} />}
      <BarChart
        title={t('charts.byPlot')}
        axes={[weightAxis]}
        rows={[...byPlot]
          .sort(([, a], [, b]) => b - a)
          .map(([plot, grams]) => ({
            label: plot ? plotName(t, plot) : t('common.noPlot'),
            bars: [weightBar(grams)],
          }))}
      />
      <BarChart
        title={t('charts.byGrade')}
        axes={[weightAxis]}
        rows={[...GRADES, ...(byGrade.has(null) ? [null] : [])].map((grade) => ({
          label: t(`common.grades.${grade ?? 'none'}`),
          bars: [{ ...weightBar(byGrade.get(grade) ?? 0), colour: grade ?? 'muted' }],
        }))}
      />
    </>
  );
}

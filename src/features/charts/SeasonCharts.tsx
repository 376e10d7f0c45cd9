import { Group, GroupRow } from '@/components/Group';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { DayRows } from '@/db/timeline';
import type { DayRange } from '@/domain/calendar';
import { GRADES, type Harvest } from '@/domain/rows';
import { harvestTotal } from '@/domain/totals';
import { useRowsById } from '@/stores/rows';

import { BarChart } from './BarChart';
import { gramsPerWeek, sumBy } from './series';
import { useWeightBars } from './useWeightBars';
import { WeekChart } from './WeekChart';

interface Props {
  /** At least one. */
  days: readonly DayRows<Harvest>[];
  range: DayRange;
}

/** One season's finds: in all, by week, by plot and by grade. */
export function SeasonCharts({ days, range }: Props) {
  const t = useT();
  const format = useFormat();
  const { weightAxis, weightBar } = useWeightBars();
  const plots = useRowsById('plots');
  const finds = days.flatMap(({ rows }) => rows);
  const { grams: total, count } = harvestTotal(days);
  const weightOf = ({ weightG }: Harvest) => weightG;
  const byPlot = sumBy(finds, ({ plotId }) => plots.get(plotId ?? ''), weightOf);
  const byGrade = sumBy(finds, ({ grade }) => grade, weightOf);
  return (
    <>
      <Group>
        <GroupRow
          label={t('charts.total')}
          value={`${t('common.finds', { count })} · ${format.kilograms(total)}`}
        />
      </Group>
      <WeekChart weeks={gramsPerWeek(days, range)} />
      <BarChart
        title={t('charts.byPlot')}
        axes={[weightAxis]}
        rows={[...byPlot]
          .sort(([, a], [, b]) => b - a)
          .map(([plot, grams]) => ({
            label: plot?.name ?? t('common.noPlot'),
            bars: [weightBar(grams)],
          }))}
      />
      <BarChart
        title={t('charts.byGrade')}
        axes={[weightAxis]}
        rows={GRADES.map((grade) => ({
          label: t(`common.grades.${grade}`),
          bars: [{ ...weightBar(byGrade.get(grade) ?? 0), colour: grade }],
        }))}
      />
    </>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DataTable } from '@/components/DataTable';
import { Segments } from '@/components/form/Segments';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { returnToTab } from '@/core/navigation';
import { NONE } from '@/core/notebook/facets';
import { drySpellText, waterCells, waterTitles } from '@/core/notebook/waterText';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { addDays, seasonLabel, yearOf, type Day } from '@/domain/calendar';
import type { Plot } from '@/domain/rows';
import {
  daysWithin,
  hemisphereOf,
  lastWatered,
  latestSummer,
  rowsOf,
  sumWater,
  waterByWeek,
  waterDays,
} from '@/domain/totals';
import { useToday } from '@/stores/farm';
import { useDays } from '@/stores/rows';

import { HeatMap } from './HeatMap';

const [IRRIGATION, RAINFALL] = BUILT_IN_TYPES;

const weeksUpTo = (today: Day, weeks: number) => ({
  from: addDays(today, 1 - weeks * 7),
  to: today,
});

export function PlotWater({ plot }: { plot: Plot }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const activityDays = useDays('activities');
  const [period, setPeriod] = useState<'quarter' | 'summer' | 'year'>('quarter');
  const hemisphere = hemisphereOf([plot]);
  const summer = latestSummer(today, hemisphere);
  const range = { quarter: weeksUpTo(today, 13), summer, year: weeksUpTo(today, 52) }[period];
  const days = waterDays(daysWithin(activityDays, range), plot);
  const total = sumWater(days);
  const last = lastWatered(activityDays, plot, today);
  const logged = rowsOf(daysWithin(activityDays, range));
  const lists = [
    { label: t('water.irrigations'), plot: plot.id, typeId: IRRIGATION.id },
    { label: t('water.ownRain'), plot: plot.id, typeId: RAINFALL.id },
    { label: t('water.farmRain'), plot: NONE, typeId: RAINFALL.id },
  ].filter((list) =>
    logged.some(({ plotId, typeId }) => typeId === list.typeId && (plotId ?? NONE) === list.plot),
  );
  return (
    <>
      <View>
        <Text variant="label" tone="muted">
          {t('water.sinceLast')}
        </Text>
        <Text variant="large">{drySpellText(last?.day, today, t)}</Text>
        {last && (
          <Text variant="secondary">
            {`${t(last.rainMm ? 'water.rain' : 'water.irrigation')} · ${format.day(last.day)}`}
          </Text>
        )}
      </View>
      <Segments
        label={t('water.period')}
        options={[
          { value: 'quarter', label: t('water.weeks', { count: 13 }) },
          {
            value: 'summer',
            label: t('water.lastSummer', {
              year: seasonLabel(yearOf(summer.from), hemisphere === 'south' ? 12 : 1),
            }),
          },
          { value: 'year', label: t('water.weeks', { count: 52 }) },
        ]}
        value={period}
        onChange={setPeriod}
      />
      <HeatMap days={days} range={range} />
      <View className="gap-2">
        <DataTable
          caption={t('water.byWeek')}
          columns={[t('charts.weekAxis'), ...waterTitles(t)]}
          rows={waterByWeek(days, range).map((week) => [
            format.day(week.from, 'short'),
            ...waterCells(week, format),
          ])}
          foot={[t('summary.all'), ...waterCells(total, format)]}
        />
        {total.unmeasured > 0 && <Text variant="caption">{t('water.unmeasured')}</Text>}
        <Text variant="caption">{t('water.legend')}</Text>
      </View>
      {lists.map(({ label, ...filters }) => (
        <Button
          key={label}
          kind="outline"
          label={label}
          onPress={() => returnToTab({ pathname: '/log', params: { ...filters, ...range } })}
        />
      ))}
    </>
  );
}

import { View } from 'react-native';

import { Segments } from '@/components/form/Segments';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { describeValues } from '@/core/describeValues';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { litresOf, millimetresOf } from '@/domain/totals';
import { useRows } from '@/stores/rows';

import { isShareable } from './severalPlots';
import type { ActivityForm } from './useActivityForm';
import { isIrrigation } from './water';

/** What each chosen plot will be given, and for several whether the amounts are shared. */
export function PlotAmounts({
  activity: { type, form, values, parts },
}: {
  activity: ActivityForm;
}) {
  const t = useT();
  const format = useFormat();
  const hasPlots = useRows('plots').length > 0;
  const several = parts.length > 1;
  const varying = type.fields.filter((field) => isShareable(field) || field.perPlot === 'area');
  const shareable = several && varying.some((field) => isShareable(field) && field.key in values);

  function amountsOf({ plot, values: own }: (typeof parts)[number]): string {
    if (!isIrrigation(type)) {
      const fields = varying.filter(({ key }) => several || !(key in values));
      return describeValues({ fields }, own, t, format)
        .map(({ chip }) => chip)
        .join(' · ');
    }
    const entry = { typeId: type.id, plotId: plot.id, values: own };
    const [litres, mm] = [litresOf(entry, plot), millimetresOf(entry, plot)];
    if (litres === null) return typeof own.minutes === 'number' ? t('activities.noFlowRate') : '';
    return `${format.number(litres, 0)}\u00a0L · ${format.number(mm ?? 0, 2)}\u00a0mm`;
  }
  const lines = parts
    .map((part) => ({ id: part.plot.id, label: part.plot.name, value: amountsOf(part) }))
    .filter(({ value }) => value);

  if (parts.length === 0)
    return <Notice message={isIrrigation(type) && hasPlots && t('activities.waterNeedsPlot')} />;
  if (!several && lines.length === 0) return null;
  return (
    <View className="gap-2">
      {shareable && (
        <Segments
          label={t('activities.amounts')}
          options={[
            { value: false, label: t('activities.forEach') },
            { value: true, label: t('activities.shared') },
          ]}
          {...form.field('shared')}
        />
      )}
      <View className="gap-1 rounded-control bg-soft p-3">
        <Notice message={several && t('activities.perPlot', { count: parts.length })} />
        {lines.map(({ id, label, value }) => (
          <Text key={id} variant="secondary" tone="ink">
            {t('common.labelled', { label, value })}
          </Text>
        ))}
      </View>
    </View>
  );
}

import { View } from 'react-native';

import { DataTable } from '@/components/DataTable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { summerTable } from '@/core/notebook/waterText';
import { seasonOf } from '@/domain/calendar';
import type { Plot } from '@/domain/rows';
import { hemisphereOf, seasonsBesideSummers, summerBefore } from '@/domain/totals';
import { useFarm, useToday } from '@/stores/farm';
import { useDays, useRowsById } from '@/stores/rows';

/** Each season's kilograms a hectare on one plot or on all, beside the water in the summer before it. */
export function SummersAndCrops({ plot }: { plot?: Plot | undefined }) {
  const t = useT();
  const format = useFormat();
  const all = useRowsById('plots');
  const plots = plot ? [plot] : [...all.values()];
  const today = useToday();
  const { seasonStartMonth: startMonth } = useFarm();
  const days = { finds: useDays('harvests'), activities: useDays('activities') };
  const current = seasonOf(today, startMonth);
  const coming = summerBefore(current + 1, startMonth, hemisphereOf(plots));
  // Once a summer has begun, it stands beside the crop that it is growing.
  const crops = seasonsBesideSummers(
    days,
    plots,
    coming.from <= today ? current + 1 : current,
    startMonth,
  );
  const { unmeasured, ...table } = summerTable(crops, startMonth, t, format);
  if (crops.length === 0) return null;
  return (
    <View className="gap-2">
      <DataTable caption={t('water.summerAndCrop')} {...table} />
      <Text variant="caption">
        {t('water.summerIs', {
          from: format.day(coming.from, 'month'),
          to: format.day(coming.to, 'month'),
        })}
      </Text>
      {unmeasured && <Text variant="caption">{t('water.unmeasured')}</Text>}
    </View>
  );
}

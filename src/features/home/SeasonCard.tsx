import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { daysWithin, harvestTotal } from '@/domain/totals';
import { IncompleteNotice, useSeason } from '@/parts/farm';
import { useDays, useFarmStatus } from '@/stores/rows';

export function SeasonCard() {
  const t = useT();
  const format = useFormat();
  const { label, range } = useSeason([]);
  const { grams, count } = harvestTotal(daysWithin(useDays('harvests'), range));
  const loading = useFarmStatus() === 'loading';
  return (
    <View className="gap-2 rounded-card border border-line bg-card p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="label" tone="muted">
            {t('home.thisSeason', { season: label })}
          </Text>
          <Text variant="figure">{loading ? '…' : format.kilograms(grams)}</Text>
          <Text variant="secondary">
            {loading
              ? t('common.loading')
              : `${format.grams(grams)} · ${t('common.finds', { count })}`}
          </Text>
        </View>
        <Button
          kind="outline"
          icon="chart-column"
          label={t('charts.title')}
          onPress={() => router.push('/charts')}
        />
      </View>
      <IncompleteNotice />
    </View>
  );
}

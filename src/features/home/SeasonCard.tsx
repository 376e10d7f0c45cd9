import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { findsText } from '@/core/harvestText';
import { useT } from '@/core/i18n';
import type { DayRange } from '@/domain/calendar';
import { daysWithin, harvestTotal } from '@/domain/totals';
import { IncompleteNotice, useSeason } from '@/parts/farm';
import { useDays, useFarmStatus } from '@/stores/rows';

function Links({ season }: { season: DayRange }) {
  const t = useT();
  const summary = { pathname: '/log', params: { view: 'summary', ...season } } as const;
  const links = [
    { icon: 'scale', label: t('summary.title'), open: () => router.navigate(summary) },
    { icon: 'chart-column', label: t('charts.title'), open: () => router.push('/charts') },
    { icon: 'droplets', label: t('water.title'), open: () => router.push('/water') },
    { icon: 'share-2', label: t('exporting.title'), open: () => router.push('/export') },
  ] as const;
  return (
    <View className="flex-row flex-wrap border-t border-line">
      {links.map(({ icon, label, open }) => (
        <Tappable
          key={icon}
          role="button"
          onPress={open}
          className="min-h-14 grow items-center justify-center gap-0.5 px-1.5 py-2 active:bg-soft"
        >
          <Icon name={icon} size={20} />
          <Text variant="label" tone="brand">
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

export function SeasonCard() {
  const t = useT();
  const format = useFormat();
  const { label, range } = useSeason([]);
  const total = harvestTotal(daysWithin(useDays('harvests'), range));
  const loading = useFarmStatus() === 'loading';
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <View className="px-4 py-3">
        <Text variant="label" tone="muted">
          {t('home.thisSeason', { season: label })}
        </Text>
        {/* The grams are on the next line, however light the harvest. */}
        <Text variant="figure">{loading ? '…' : format.kilograms(total.grams, 0)}</Text>
        <Text variant="secondary">
          {loading ? t('common.loading') : `${format.grams(total.grams)} · ${findsText(total, t)}`}
        </Text>
        <IncompleteNotice />
      </View>
      <Links season={range} />
    </View>
  );
}

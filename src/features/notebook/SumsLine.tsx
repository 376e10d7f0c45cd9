import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { IncompleteNotice } from '@/features/farm-parts';

import type { NotebookDay } from './days';
import { sumsOf } from './sums';

interface Props {
  days: readonly NotebookDay[];
  onClear: (() => void) | undefined;
}

export function SumsLine({ days, onClear }: Props) {
  const t = useT();
  const format = useFormat();
  const { entries, grams, litres, rainMm, planted, pruned } = sumsOf(days);
  const parts = [
    t('notebook.sums.entries', { count: entries }),
    grams > 0 && format.kilograms(grams),
    litres > 0 && t('notebook.sums.litres', { amount: format.number(litres, 1) }),
    rainMm > 0 && t('notebook.sums.rain', { amount: format.number(rainMm, 1) }),
    planted > 0 && t('notebook.sums.planted', { count: planted }),
    pruned > 0 && t('notebook.sums.pruned', { count: pruned }),
  ];
  return (
    <View className="border-b border-line px-4">
      <View className="flex-row items-center">
        <Text variant="secondary" tone="ink" aria-live="polite" className="flex-1 py-1">
          {parts.filter(Boolean).join(' · ')}
        </Text>
        {onClear && <Button kind="quiet" label={t('common.clear')} onPress={onClear} />}
      </View>
      <IncompleteNotice />
    </View>
  );
}

import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

import type { NotebookDay } from './days';
import { countOf, sumsOf } from './sums';

interface Props {
  days: readonly NotebookDay[];
  /** With one type shown, the line has room for its lesser sums. */
  oneType: boolean;
}

export function SumsLine({ days, oneType }: Props) {
  const t = useT();
  const format = useFormat();
  const { grams, litres, minutes, rainMm, planted, nests, pruned } = sumsOf(days);
  const parts = [
    t('notebook.sums.entries', { count: countOf(days) }),
    grams > 0 && format.kilograms(grams),
    litres > 0 && t('notebook.sums.litres', { amount: format.number(litres, 1) }),
    oneType && minutes > 0 && t('notebook.sums.minutes', { amount: format.number(minutes, 0) }),
    rainMm > 0 && t('notebook.sums.rain', { amount: format.number(rainMm, 1) }),
    planted > 0 && t('notebook.sums.planted', { count: planted }),
    oneType && nests > 0 && t('activities.nests', { count: nests }),
    pruned > 0 && t('notebook.sums.pruned', { count: pruned }),
  ];
  // A figure stays on one line with its unit.
  const line = parts.filter(Boolean).join(' · ').replace(/(\d) /g, '$1\u00a0');
  return (
    <Text variant="secondary" tone="ink" aria-live="polite" className="max-w-full">
      {line}
    </Text>
  );
}

import type { HarvestTotal } from '@/domain/totals';

import type { Format } from './format';
import type { Translate } from './i18n';

/** "12 finds · 1 basket total": a basket weighed whole is never called a find. */
export function findsText(
  { count, totals = 0, seasonTotals = 0 }: HarvestTotal,
  t: Translate,
): string {
  return [
    (count > 0 || totals === 0) && t('common.finds', { count }),
    totals > seasonTotals && t('summary.baskets', { count: totals - seasonTotals }),
    seasonTotals > 0 && t('summary.seasonTotals', { count: seasonTotals }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const harvestText = (total: HarvestTotal, t: Translate, format: Format): string =>
  `${findsText(total, t)} · ${format.kilograms(total.grams)}`;

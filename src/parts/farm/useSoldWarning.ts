import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { findsSoldBy } from '@/domain/accounts';
import { manages } from '@/domain/roles';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

/** For those who can see the accounts, before they change or delete a find that a sale holds. */
export function useSoldWarning(harvestId: string): string | undefined {
  const t = useT();
  const format = useFormat();
  const { role } = useFarm();
  const sale = useRows('transactions').find((row) => findsSoldBy(row).includes(harvestId));
  if (!sale || !manages(role)) return undefined;
  return t('accounting.soldWarning', {
    date: format.day(sale.date),
    sale: sale.buyer ?? sale.category,
  });
}

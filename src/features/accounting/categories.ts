import { searchText } from '@/core/searchText';
import type { Transaction } from '@/domain/rows';
import { groupBy, sumOf } from '@/domain/totals';

export const centsOf = (rows: readonly Transaction[]): number =>
  sumOf(rows, ({ amountCents }) => amountCents);

/** Largest first. Spellings that differ only in capitals or accents are one category. */
export const categoriesOf = (rows: readonly Transaction[]) =>
  [...groupBy(rows, ({ category }) => searchText(category)).values()]
    .map((same) => ({ name: same[0]?.category ?? '', cents: centsOf(same) }))
    .sort((a, b) => b.cents - a.cents);

import { fieldLabel, fieldText, type Wording } from '@/core/describe';
import { balanceOf, centsPerKilogram, findsSoldBy, type Balance } from '@/domain/accounts';
import type { Harvest, Transaction } from '@/domain/rows';
import { gramsOf } from '@/domain/totals';

import { sheetOf, withUnit, type Column, type Sheet } from './sheet';

/** Oldest first. Amounts are positive, and the kind says which way they went. */
export function accountsSheet(transactions: readonly Transaction[], wording: Wording): Sheet {
  const { t, farm, rowOf } = wording;
  const words = (column: keyof Transaction, width: number): Column<Transaction> => ({
    title: fieldLabel(t, column),
    width,
    cell: (row) => fieldText(wording, 'transactions', column, { ...row }),
  });
  function gramsSold(row: Transaction): number | null {
    const finds = findsSoldBy(row).map((id) => rowOf('harvests', id) as Harvest | undefined);
    return (
      row.weightG ??
      (gramsOf(finds.flatMap((find) => (find?.deletedAt === null ? [find] : []))) || null)
    );
  }
  function pricePerKilogram(row: Transaction): number | null {
    const grams = gramsSold(row);
    return grams && centsPerKilogram(row.amountCents, grams) / 100;
  }
  const columns: Column<Transaction>[] = [
    { title: fieldLabel(t, 'date'), kind: 'day', width: 13, cell: ({ date }) => date },
    words('kind', 9),
    words('category', 16),
    {
      title: withUnit(fieldLabel(t, 'amountCents'), farm.currency),
      kind: 'money',
      width: 12,
      cell: ({ amountCents }) => amountCents / 100,
    },
    words('description', 30),
    words('plotId', 16),
    words('buyer', 16),
    { title: withUnit(fieldLabel(t, 'weightG'), 'g'), kind: 'number', width: 9, cell: gramsSold },
    {
      title: withUnit(t('exporting.pricePerKg'), farm.currency),
      kind: 'money',
      width: 12,
      cell: pricePerKilogram,
    },
    { title: 'Id', width: 36, onPaper: 'never', cell: ({ id }) => id },
  ];
  const rows = [...transactions].sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
  const notes = Object.entries(balanceOf(rows)).map(([key, cents]) =>
    t('common.labelled', {
      label: t(`accounting.${key as keyof Balance}`),
      value: wording.format.money(cents, farm.currency),
    }),
  );
  return {
    ...sheetOf(t('exporting.subjects.accounts.name'), columns, rows.length, () => rows),
    notes,
  };
}

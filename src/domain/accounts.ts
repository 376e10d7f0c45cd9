import type { Transaction } from './rows';
import { sumOf } from './totals';

/** Only a sale has finds, whatever an earlier release stored with an expense. */
export const findsSoldBy = ({ kind, harvestIds }: Transaction): readonly string[] =>
  (kind === 'income' && harvestIds) || [];

export const centsPerKilogram = (cents: number, grams: number): number =>
  Math.round((cents * 1000) / grams);

/** What an expense holds in the fields of a sale. */
export const NOT_A_SALE = { buyer: null, weightG: null, harvestIds: null };

export type Balance = Record<'income' | 'expenses' | 'balance', number>;

/** In cents. */
export function balanceOf(rows: readonly Transaction[]): Balance {
  const cents = (kind: Transaction['kind']) =>
    sumOf(rows, (row) => (row.kind === kind ? row.amountCents : 0));
  const [income, expenses] = [cents('income'), cents('expense')];
  return { income, expenses, balance: income - expenses };
}

import type { Transaction } from './rows';

/** Only a sale has finds, whatever an earlier release stored with an expense. */
export const findsSoldBy = ({ kind, harvestIds }: Transaction): readonly string[] =>
  (kind === 'income' && harvestIds) || [];

export const centsPerKilogram = (cents: number, grams: number): number =>
  Math.round((cents * 1000) / grams);

/** What an expense holds in the fields of a sale. */
export const NOT_A_SALE = { buyer: null, weightG: null, harvestIds: null };

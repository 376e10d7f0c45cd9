import equal from 'fast-deep-equal';

import { writableColumns, type Table } from './rows';

export type Fields = Record<string, unknown>;

const POSITION = ['lat', 'lng', 'accuracyM'];

/** The units in which edits merge: one column each, but a position moves as a whole. */
function fieldGroups(table: Table): string[][] {
  const columns = writableColumns(table);
  const single = columns.filter((column) => !POSITION.includes(column)).map((column) => [column]);
  return table === 'harvests' ? [...single, POSITION] : single;
}

export const pick = (source: Fields, columns: readonly string[]): Fields =>
  Object.fromEntries(columns.map((column) => [column, source[column] ?? null]));

export const sameIn = (group: readonly string[], a: Fields, b: Fields): boolean =>
  group.every((column) => equal(a[column] ?? null, b[column] ?? null));

export const changedGroups = (table: Table, before: Fields, after: Fields): string[][] =>
  fieldGroups(table).filter((group) => !sameIn(group, before, after));

/** The payload and base of an update, or null when nothing differs. */
export function diff(
  table: Table,
  before: Fields,
  after: Fields,
): { payload: Fields; base: Fields } | null {
  const columns = changedGroups(table, before, after).flat();
  if (columns.length === 0) return null;
  return { payload: pick(after, columns), base: pick(before, columns) };
}

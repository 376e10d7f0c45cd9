import equal from 'fast-deep-equal';

import { byTable, fieldsOf, type Table } from './rows';

export type Fields = Record<string, unknown>;

/** The units in which edits merge: a column, with those declared to move with it. */
const GROUPS = byTable((table) =>
  fieldsOf(table)
    .filter(([, { mergesWith }]) => !mergesWith)
    .map(([column]) => [
      column,
      ...fieldsOf(table).flatMap(([other, { mergesWith }]) => (mergesWith === column ? other : [])),
    ]),
);

export const pick = (source: Fields, columns: readonly string[]): Fields =>
  Object.fromEntries(columns.map((column) => [column, source[column] ?? null]));

export const sameIn = (group: readonly string[], a: Fields, b: Fields): boolean =>
  group.every((column) => equal(a[column] ?? null, b[column] ?? null));

export const changedGroups = (table: Table, before: Fields, after: Fields): string[][] =>
  GROUPS[table].filter((group) => !sameIn(group, before, after));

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

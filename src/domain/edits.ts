import equal from 'fast-deep-equal';

import { byTable, declarationOf, fieldsOf, type Table } from './rows';

export type Fields = Record<string, unknown>;

/** A column, then those declared to move with it. */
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

export const isEmpty = (fields: Fields): boolean => Object.keys(fields).length === 0;

export const sameIn = (columns: readonly string[], a: Fields, b: Fields): boolean =>
  columns.every((column) => equal(a[column] ?? null, b[column] ?? null));

/** The payload and base of an update, or null when nothing differs. */
export function diff(
  table: Table,
  before: Fields,
  after: Fields,
): { payload: Fields; base: Fields } | null {
  const columns = GROUPS[table].filter((group) => !sameIn(group, before, after)).flat();
  if (columns.length === 0) return null;
  return { payload: pick(after, columns), base: pick(before, columns) };
}

/** What is edited, won and lost as one: a group of columns, or one key of a column. */
export interface Part {
  /** The group's first column, or `<column>.<key>`. */
  name: string;
  group: readonly string[];
  /** Its value in a row, in the form that `withParts` lays over another. */
  of(row: Fields): Fields;
}

type Item = { key: string };

const byKey = (value: unknown): Fields =>
  Array.isArray(value)
    ? Object.fromEntries((value as Item[]).map((item) => [item.key, item]))
    : ((value ?? {}) as Fields);

const keyedColumn = (table: Table, group: readonly string[]) =>
  group.find((column) => declarationOf(table).fields[column]?.mergesByKey);

function partsOfGroup(table: Table, group: string[], before: Fields, after: Fields): Part[] {
  const whole = [{ name: group[0] ?? '', group, of: (row: Fields) => pick(row, group) }];
  const column = keyedColumn(table, group);
  const others = group.filter((other) => other !== column);
  if (!column || !sameIn(others, before, after)) return whole;
  const isList = Array.isArray(before[column] ?? after[column]);
  const [earlier, later] = [byKey(before[column]), byKey(after[column])];
  const keys = Object.keys({ ...earlier, ...later }).filter(
    (key) => !sameIn([key], earlier, later),
  );
  // With no key changed, only their order has.
  if (keys.length === 0) return whole;
  return keys.map((key) => ({
    name: `${column}.${key}`,
    group,
    of(row) {
      const value = byKey(row[column])[key] ?? null;
      return { [column]: isList ? [value].filter(Boolean) : { [key]: value } };
    },
  }));
}

export const changedParts = (table: Table, before: Fields, after: Fields): Part[] =>
  GROUPS[table]
    .filter((group) => !sameIn(group, before, after))
    .flatMap((group) => partsOfGroup(table, group, before, after));

/** Lays parts over others. A key that a part removes stays, as null. */
export function joinParts(table: Table, earlier: Fields, later: Fields): Fields {
  const joined = { ...earlier, ...later };
  for (const [column, { mergesByKey, mergesWith }] of fieldsOf(table)) {
    if (!mergesByKey || !(column in later) || (mergesWith && mergesWith in later)) continue;
    const value = later[column];
    const all = { ...byKey(earlier[column]), ...byKey(value) };
    if (!Array.isArray(value)) joined[column] = all;
    else if (Object.keys(all).length > value.length) joined[column] = Object.values(all);
  }
  return joined;
}

/** The row with these parts in place of its own. */
export function withParts<Row extends Fields>(table: Table, row: Row, parts: Fields): Row {
  const joined = joinParts(table, row, parts);
  for (const [column, { mergesByKey }] of fieldsOf(table)) {
    const value = joined[column];
    if (!mergesByKey || !(column in parts) || Array.isArray(value)) continue;
    joined[column] = Object.fromEntries(
      Object.entries(byKey(value)).filter(([, one]) => one !== null),
    );
  }
  return joined as Row;
}

/** What is left of some parts without the values that an update saw and replaced. */
export function withoutRewritten(
  table: Table,
  parts: Fields,
  base: Fields,
  payload: Fields,
): Fields {
  const rest = { ...parts };
  for (const part of changedParts(table, base, payload)) {
    if (!equal(part.of(parts), part.of(base))) continue;
    const [column = '', key] = part.name.split('.');
    const others = Object.entries(byKey(rest[column])).filter(([other]) => other !== key);
    if (!key) for (const one of part.group) delete rest[one];
    else if (others.length === 0) delete rest[column];
    else if (Array.isArray(rest[column])) rest[column] = others.map(([, item]) => item);
    else rest[column] = Object.fromEntries(others);
  }
  return rest;
}

/** The row as an update wants it. Of a keyed column it takes only the keys that it changed. */
export function withUpdate<Row extends Fields>(
  table: Table,
  row: Row,
  payload: Fields,
  base: Fields,
): Row {
  let wanted: Fields = { ...row, ...payload };
  for (const group of GROUPS[table]) {
    const column = keyedColumn(table, group);
    if (!column || !(column in payload && column in base) || sameIn([column], row, base)) continue;
    const others = group.filter((other) => other !== column);
    if (!sameIn(others, row, wanted)) continue;
    const [seen, typed] = [{ [column]: base[column] }, { [column]: payload[column] }];
    wanted[column] = row[column];
    for (const part of changedParts(table, seen, typed)) {
      if (part.name.includes('.')) wanted = withParts(table, wanted, part.of(typed));
    }
  }
  return wanted as Row;
}

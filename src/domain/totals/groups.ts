import { isWithin, type Day, type DayRange } from '../calendar';

export interface DayOf<Row> {
  day: Day;
  rows: readonly Row[];
}

export const daysWithin = <Group extends { day: Day }>(days: readonly Group[], range: DayRange) =>
  days.filter(({ day }) => isWithin(day, range));

export function rowsOf<Row>(days: readonly { rows: readonly Row[] }[]): Row[] {
  const all: Row[] = [];
  // Several times faster than `flatMap`, on a farm's whole history.
  for (const { rows } of days) for (const row of rows) all.push(row);
  return all;
}

/** In order of first appearance. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amountOf(item), 0);

/** Null where there is nothing to divide by, which is not the same as zero. */
export const ratio = (part: number, whole: number): number | null =>
  whole > 0 ? part / whole : null;

import { addDays, daysBetween, type Day, type DayRange } from '@/domain/calendar';
import type { Harvest } from '@/domain/rows';
import { gramsOf } from '@/domain/totals';

export function sumBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
  amountOf: (item: Item) => number,
): Map<Key, number> {
  const sums = new Map<Key, number>();
  for (const item of items) {
    const key = keyOf(item);
    sums.set(key, (sums.get(key) ?? 0) + amountOf(item));
  }
  return sums;
}

/** Weeks count from the season's first day, and run from the first with a find to the last. */
export function gramsPerWeek(
  days: readonly { day: Day; rows: readonly Harvest[] }[],
  { from }: DayRange,
) {
  const sums = sumBy(
    days,
    ({ day }) => Math.floor(daysBetween(from, day) / 7),
    ({ rows }) => gramsOf(rows),
  );
  const first = Math.min(...sums.keys());
  return Array.from({ length: Math.max(...sums.keys()) - first + 1 }, (_, index) => ({
    start: addDays(from, (first + index) * 7),
    grams: sums.get(first + index) ?? 0,
  }));
}

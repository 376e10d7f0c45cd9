import type { DayRows } from '@/db/timeline';
import {
  addDays,
  daysBetween,
  makeDay,
  monthOf,
  yearOf,
  type Day,
  type DayRange,
} from '@/domain/calendar';
import type { Activity, Harvest } from '@/domain/rows';
import { gramsOf, rainOf } from '@/domain/totals';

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
export function gramsPerWeek(days: readonly DayRows<Harvest>[], { from }: DayRange) {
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

/** Three to five round marks from zero, the last at or above `most`. */
export function axisMarks(most: number): number[] {
  const rough = (most || 1) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  return Array.from({ length: Math.ceil((most || 1) / step) + 1 }, (_, index) => index * step);
}

const firstOfMonth = ({ day }: { day: Day }) => makeDay(yearOf(day), monthOf(day), 1);

/** Every month from the first with rain or a find to the last. */
export function rainAndGramsPerMonth(
  harvestDays: readonly DayRows<Harvest>[],
  activityDays: readonly DayRows<Activity>[],
  { from }: DayRange,
) {
  const grams = sumBy(harvestDays, firstOfMonth, ({ rows }) => gramsOf(rows));
  const rain = sumBy(activityDays, firstOfMonth, (day) => rainOf([day])?.mm ?? 0);
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = makeDay(yearOf(from), monthOf(from) + index, 1);
    return { month, grams: grams.get(month) ?? 0, mm: rain.get(month) ?? 0 };
  });
  const filled = months.map((month) => month.grams + month.mm > 0);
  return months.slice(Math.max(0, filled.indexOf(true)), filled.lastIndexOf(true) + 1);
}

import type { Day } from '@/domain/calendar';
import { onceForEach } from '@/domain/remembered';
import type { Activity, Dig, Harvest } from '@/domain/rows';
import { sumOf, withoutSeasonTotals, type DayOf } from '@/domain/totals';

export type Entry = Harvest | Dig | Activity;

/** One page of the notebook. Every list is newest first. */
export interface NotebookDay {
  day: Day;
  finds: readonly Harvest[];
  /** Rotten and unripe digs. */
  spoiled: readonly Dig[];
  activities: readonly Activity[];
}

const NO_ROWS: readonly never[] = [];

const spoiledAmong = onceForEach((digs: readonly Dig[]) =>
  digs.filter(({ condition }) => condition),
);

/** Newest day first. The lists keep their identity, so sums remembered for them still hold. */
export function mergeDays(
  finds: readonly DayOf<Harvest>[],
  digs: readonly DayOf<Dig>[],
  activities: readonly DayOf<Activity>[],
): NotebookDay[] {
  const pages = new Map<Day, NotebookDay>();
  function pageOf(day: Day) {
    let page = pages.get(day);
    if (!page)
      pages.set(day, (page = { day, finds: NO_ROWS, spoiled: NO_ROWS, activities: NO_ROWS }));
    return page;
  }
  for (const { day, rows } of finds) pageOf(day).finds = rows;
  for (const { day, rows } of activities) pageOf(day).activities = rows;
  for (const { day, rows } of digs) {
    if (spoiledAmong(rows).length > 0) pageOf(day).spoiled = spoiledAmong(rows);
  }
  return [...pages.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}

export const countOf = (days: readonly NotebookDay[]): number =>
  sumOf(
    days,
    ({ finds, spoiled, activities }) => finds.length + spoiled.length + activities.length,
  );

/** For a day, a week or a month, in none of which a whole season's total was dug. */
export const datedOnly = (days: readonly NotebookDay[]): NotebookDay[] =>
  days
    .map((page) => ({ ...page, finds: withoutSeasonTotals(page.finds) }))
    .filter((page) => countOf([page]) > 0);

/** One kind of entry by day, as the totals take it. */
export const listsOf = <Kind extends 'finds' | 'spoiled' | 'activities'>(
  days: readonly NotebookDay[],
  kind: Kind,
) =>
  days.filter((page) => page[kind].length > 0).map((page) => ({ day: page.day, rows: page[kind] }));

import {
  addDays,
  daysBetween,
  isWithin,
  makeDay,
  seasonOf,
  seasonRange,
  type Day,
  type DayRange,
  type Season,
} from '../calendar';
import { onceForEach } from '../remembered';
import type { Harvest } from '../rows';
import { groupBy, type DayOf } from './groups';
import { harvestTotal, totalOf } from './harvest';

/** From the earliest to the latest, oldest first, with the empty ones between them. */
export function seasonsSpanning(seasons: readonly Season[]): Season[] {
  if (seasons.length === 0) return [];
  const first = seasons.reduce((a, b) => Math.min(a, b));
  const last = seasons.reduce((a, b) => Math.max(a, b));
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Newest first. A season without entries between two others is there, empty. */
export function daysBySeason<Group extends { day: Day }>(
  days: readonly Group[],
  startMonth: number,
): { season: Season; days: Group[] }[] {
  const groups = groupBy(days, ({ day }) => seasonOf(day, startMonth));
  return seasonsSpanning([...groups.keys()])
    .reverse()
    .map((season) => ({ season, days: groups.get(season) ?? [] }));
}

/** A season from its start to the date that `today` has in its own. */
export function seasonUpTo(today: Day, season: Season, startMonth: number): DayRange {
  const [year = 0, month = 1, date = 1] = today.split('-').map(Number);
  const sameYear = year - (seasonOf(today, startMonth) - season);
  const [same, lastOfMonth] = [makeDay(sameYear, month, date), makeDay(sameYear, month + 1, 0)];
  // 29 February is the 28th in other years.
  return {
    from: seasonRange(season, startMonth).from,
    to: same < lastOfMonth ? same : lastOfMonth,
  };
}

/** Weeks count from the season's first day, so that they compare from one season to the next. */
export function weekOf(day: Day, startMonth: number): DayRange {
  const season = seasonRange(seasonOf(day, startMonth), startMonth);
  const from = addDays(day, -(daysBetween(season.from, day) % 7));
  const to = addDays(from, 6);
  return { from, to: to < season.to ? to : season.to };
}

/** `days` are in order, either way round, and the weeks that hold any follow them. */
export function daysByWeek<Group extends { day: Day }>(days: readonly Group[], startMonth: number) {
  const weeks: { week: DayRange; days: Group[] }[] = [];
  for (const group of days) {
    const last = weeks.at(-1);
    if (last && isWithin(group.day, last.week)) last.days.push(group);
    else weeks.push({ week: weekOf(group.day, startMonth), days: [group] });
  }
  return weeks;
}

const datedAmong = onceForEach((rows: readonly Harvest[]) =>
  rows.filter((row) => !row.isSeasonTotal),
);

export const withoutSeasonTotals = (rows: readonly Harvest[]) =>
  totalOf(rows).seasonTotals > 0 ? datedAmong(rows) : rows;

/** A whole season's total was dug in no one week or month, so `dated` leaves it out. */
export function apartFromSeasonTotals(days: readonly DayOf<Harvest>[]) {
  const dated = days
    .map(({ day, rows }) => ({ day, rows: withoutSeasonTotals(rows) }))
    .filter(({ rows }) => rows.length > 0);
  return { dated, undatedGrams: harvestTotal(days).grams - harvestTotal(dated).grams };
}

/** Every week of one season from the first with a find to the last, and what is in none of them. */
export function gramsByWeek(days: readonly DayOf<Harvest>[], startMonth: number) {
  const { dated, undatedGrams } = apartFromSeasonTotals(days);
  const byStart = new Map(
    daysByWeek(dated, startMonth).map(({ week, days: own }) => [week.from, own]),
  );
  const starts = [...byStart.keys()].sort();
  const weeks = [];
  for (let start = starts[0]; start && start <= (starts.at(-1) ?? ''); start = addDays(start, 7)) {
    weeks.push({ start, grams: harvestTotal(byStart.get(start) ?? []).grams });
  }
  return { weeks, undatedGrams };
}

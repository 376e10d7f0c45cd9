import { addDays, makeDay, monthOf, utcMidnightOf, yearOf, type Day } from '@/domain/calendar';

const WEEK = 7;

/** The same date some months away, or that month's last day if it is shorter. */
export function addMonths(day: Day, months: number): Day {
  const same = makeDay(yearOf(day), monthOf(day) + months, Number(day.slice(8)));
  const last = makeDay(yearOf(day), monthOf(day) + months + 1, 0);
  return same < last ? same : last;
}

/** The whole weeks that cover a day's month. `firstWeekday` is 0 for Sunday. */
export function weeksAround(day: Day, firstWeekday: number): Day[][] {
  const first = makeDay(yearOf(day), monthOf(day), 1);
  const last = makeDay(yearOf(day), monthOf(day) + 1, 0);
  const lead = (new Date(utcMidnightOf(first)).getUTCDay() - firstWeekday + WEEK) % WEEK;
  const weeks: Day[][] = [];
  for (let start = addDays(first, -lead); start <= last; start = addDays(start, WEEK)) {
    weeks.push(Array.from({ length: WEEK }, (_, index) => addDays(start, index)));
  }
  return weeks;
}

const monthKey = (day: Day) => day.slice(0, 7);

export const sameMonth = (a: Day, b: Day): boolean => a.startsWith(monthKey(b));

export const monthAround = <Page extends { day: Day }>(day: Day, pages: readonly Page[]): Page[] =>
  pages.filter((page) => sameMonth(page.day, day));

/** Newest first. */
export const latestOfEachMonth = (days: readonly Day[]): Day[] =>
  [...new Map([...days].sort().map((day) => [monthKey(day), day])).values()].reverse();

import type { Day as Weekday } from 'date-fns';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addDays, type Day } from '@/domain/calendar';

// A day goes into date-fns and comes out in the phone's own zone, so that zone cancels out.
const dayOfDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd') as Day;

/** The same date some months away, or that month's last day if it is shorter. */
export const addMonths = (day: Day, months: number): Day =>
  dayOfDate(addMonthsToDate(parseISO(day), months));

/** The whole weeks that cover a day's month. `firstWeekday` is 0 for Sunday. */
export function weeksAround(day: Day, firstWeekday: number): Day[][] {
  const month = { start: startOfMonth(parseISO(day)), end: endOfMonth(parseISO(day)) };
  return eachWeekOfInterval(month, { weekStartsOn: firstWeekday as Weekday }).map((start) =>
    Array.from({ length: 7 }, (_, index) => addDays(dayOfDate(start), index)),
  );
}

const monthKey = (day: Day) => day.slice(0, 7);

export const sameMonth = (a: Day, b: Day): boolean => a.startsWith(monthKey(b));

export const monthAround = <Page extends { day: Day }>(day: Day, pages: readonly Page[]): Page[] =>
  pages.filter((page) => sameMonth(page.day, day));

/** Newest first. */
export const latestOfEachMonth = (days: readonly Day[]): Day[] =>
  [...new Map([...days].sort().map((day) => [monthKey(day), day])).values()].reverse();

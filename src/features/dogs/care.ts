import { searchText } from '@/core/searchText';
import { addDays, daysBetween, type Day } from '@/domain/calendar';
import type { CareEvent } from '@/domain/rows';

export type DueItem = CareEvent & { nextDueDate: Day };

export const CARE_ICONS = {
  vaccination: 'syringe',
  treatment: 'pill',
  vet: 'stethoscope',
  other: 'heart-pulse',
} as const;

export const oldestFirst = (a: CareEvent, b: CareEvent): number =>
  a.date.localeCompare(b.date) || a.updatedAt - b.updatedAt;

const FORGOTTEN_AFTER_DAYS = 365;

/**
 * Care from 0.1.0 does not say what it settled. Later care of the same kind and product is taken
 * to, unless it came too early to be the repeat and the reminder is still recent.
 */
function looksLikeRepeat(later: CareEvent, due: DueItem, today: Day): boolean {
  if (later.dismissed !== null || due.dismissed !== null || later.date <= due.date) return false;
  if (later.dogId !== due.dogId || later.kind !== due.kind) return false;
  if (searchText(later.product ?? '') !== searchText(due.product ?? '')) return false;
  const daysEarly = daysBetween(later.date, due.nextDueDate);
  return (
    daysEarly <= 0 ||
    (later.nextDueDate !== null && daysEarly < daysBetween(due.date, later.date)) ||
    daysBetween(due.nextDueDate, today) > FORGOTTEN_AFTER_DAYS
  );
}

/** The open reminders, soonest first. Care that is dated ahead settles none until its day. */
export function dueItems(events: readonly CareEvent[], today: Day): DueItem[] {
  const given = events.filter(({ date }) => date <= today);
  const settled = new Set(given.map(({ settlesId }) => settlesId));
  return events
    .filter((event): event is DueItem => event.nextDueDate !== null)
    .filter((due) => !due.dismissed && !settled.has(due.id))
    .filter((due) => !given.some((later) => looksLikeRepeat(later, due, today)))
    .sort((a, b) => a.nextDueDate.localeCompare(b.nextDueDate));
}

/** When it falls due again, if it keeps its interval. */
export const dueAgain = (due: DueItem, givenOn: Day): Day | null =>
  due.nextDueDate > due.date ? addDays(givenOn, daysBetween(due.date, due.nextDueDate)) : null;

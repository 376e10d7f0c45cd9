import { searchText } from '@/core/searchText';
import type { Day } from '@/domain/calendar';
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

/** Soonest first. A later event of the same kind and product settles the earlier one. */
export function dueItems(events: readonly CareEvent[]): DueItem[] {
  const latest = new Map<string, CareEvent>();
  for (const event of [...events].sort(oldestFirst)) {
    latest.set([event.dogId, event.kind, searchText(event.product ?? '')].join('/'), event);
  }
  return [...latest.values()]
    .filter((event): event is DueItem => event.nextDueDate !== null)
    .sort((a, b) => a.nextDueDate.localeCompare(b.nextDueDate));
}

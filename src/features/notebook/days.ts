import type { DayRows } from '@/db/timeline';
import type { Day } from '@/domain/calendar';
import type { Activity, Harvest } from '@/domain/rows';

/** One page of the notebook. Both lists are newest first. */
export interface NotebookDay {
  day: Day;
  finds: readonly Harvest[];
  activities: readonly Activity[];
}

/** Newest day first. The lists keep their identity, so sums remembered for them still hold. */
export function mergeDays(
  finds: readonly DayRows<Harvest>[],
  activities: readonly DayRows<Activity>[],
): NotebookDay[] {
  const days = new Map<Day, NotebookDay>();
  for (const { day, rows } of finds) days.set(day, { day, finds: rows, activities: [] });
  for (const { day, rows } of activities) {
    days.set(day, { day, finds: days.get(day)?.finds ?? [], activities: rows });
  }
  return [...days.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}

import type { NotebookDay } from '@/core/notebook/days';
import type { Day } from '@/domain/calendar';
import type { Activity, Dig, Harvest } from '@/domain/rows';

export type ListItem = { key: string } & (
  | { kind: 'heading'; day: Day }
  | { kind: 'activity'; activity: Activity }
  | { kind: 'fold'; day: Day; finds: readonly Harvest[]; open: boolean }
  | { kind: 'find'; find: Harvest; folded: boolean }
  | { kind: 'spoiled'; dig: Dig; folded: boolean }
);

function findItems({ day, finds, spoiled }: NotebookDay, open: boolean): ListItem[] {
  const folded = finds.length > 1;
  const rows = (): ListItem[] => [
    ...finds.map((find): ListItem => ({ kind: 'find', key: find.id, find, folded })),
    ...spoiled.map((dig): ListItem => ({ kind: 'spoiled', key: dig.id, dig, folded })),
  ];
  if (!folded) return rows();
  return [{ kind: 'fold', key: `finds ${day}`, day, finds, open }, ...(open ? rows() : [])];
}

/** A day's finds stand together, at the time of the latest one. */
export function listItems(days: readonly NotebookDay[], openDays: readonly Day[]): ListItem[] {
  return days.flatMap((page): ListItem[] => {
    const { day, finds, spoiled, activities } = page;
    const latestFind = (finds[0] ?? spoiled[0])?.occurredAt ?? -Infinity;
    const later = activities.filter(({ occurredAt }) => occurredAt > latestFind).length;
    const rows = activities.map((activity): ListItem => ({
      kind: 'activity',
      key: activity.id,
      activity,
    }));
    return [
      { kind: 'heading', key: day, day },
      ...rows.slice(0, later),
      ...findItems(page, openDays.includes(day)),
      ...rows.slice(later),
    ];
  });
}

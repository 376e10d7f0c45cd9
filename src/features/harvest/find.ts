import { draftKind } from '@/db/drafts';
import { plotAt } from '@/domain/geometry';
import type { Grade, Harvest, Plot } from '@/domain/rows';
import type { Position } from '@/services/locationTypes';

/** How long after the first digit a better fix can still be of the same hole. */
const SETTLING_MS = 5000;

/** A harvest as its form holds it. */
export interface Find {
  id: string;
  weight: string;
  grade: Grade;
  species: string;
  dogId: string | null;
  tree: string;
  notes: string;
  /** Null until the first digit. */
  occurredAt: number | null;
  backdated: boolean;
  position: Position | null;
  /** Only `gps` takes fixes. `none` holds for the run. */
  source: 'gps' | 'fixed' | 'none';
  settlingUntil: number;
  /** Left out while the plot follows the position. */
  plot?: { id: string | null };
}

export const FIND_DRAFT = draftKind<Find>('find');
export const BAG = draftKind<Find & { number: number; label: string }>('bag');
export const LAST_FIND = draftKind<Pick<Find, 'grade' | 'species' | 'dogId'> & { day: string }>(
  'lastFind',
);

export const EMPTY = {
  weight: '',
  tree: '',
  notes: '',
  occurredAt: null,
  backdated: false,
  position: null,
  source: 'gps',
  settlingUntil: 0,
} as const;

/** Fixes the time and place of the hole, once. */
export function hold(find: Find, here: Position | null, now: number): Find {
  if (find.occurredAt !== null) return find;
  const position = find.source === 'gps' ? here : find.position;
  return { ...find, occurredAt: now, position, settlingUntil: now + SETTLING_MS };
}

export function withFix(find: Find, fix: Position, now: number): Find {
  if (find.source !== 'gps' || find.occurredAt === null) return find;
  if (!find.position) return { ...find, position: fix, settlingUntil: now + SETTLING_MS };
  const better = (fix.accuracyM ?? Infinity) < (find.position.accuracyM ?? Infinity);
  return better && now < find.settlingUntil ? { ...find, position: fix } : find;
}

/** Where the phone is now says nothing of a find made at another time. */
export const atTime = (find: Find, occurredAt: number): Find => ({
  ...find,
  occurredAt,
  backdated: true,
  ...(find.source === 'gps' && { source: 'none', position: null }),
});

export function nextFind(saved: Find, id: string, grade: Grade): Find {
  const { species, dogId, plot, backdated, occurredAt } = saved;
  const typedIn = saved.source === 'none' || backdated;
  return {
    ...EMPTY,
    ...{ id, grade, species, dogId },
    ...(typedIn && { source: 'none', ...(plot && { plot }) }),
    ...(backdated && { backdated, occurredAt }),
  };
}

export const plotIdOf = (
  { plot, position }: Pick<Find, 'plot' | 'position'>,
  plots: readonly Plot[],
) => (plot ? plot.id : ((position && plotAt(plots, position)?.id) ?? null));

export const positionOf = ({ lat, lng, accuracyM }: Harvest): Position | null =>
  lat === null || lng === null ? null : { lat, lng, accuracyM };

export const findOf = (row: Harvest): Find => ({
  ...EMPTY,
  id: row.id,
  weight: String(row.weightG),
  grade: row.grade,
  species: row.species,
  dogId: row.dogId,
  tree: row.tree ?? '',
  notes: row.notes ?? '',
  occurredAt: row.occurredAt,
  position: positionOf(row),
  source: 'fixed',
  plot: { id: row.plotId },
});

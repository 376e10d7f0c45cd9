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
  /** Its time was chosen or stored, not just read from the clock. */
  dated: boolean;
  position: Position | null;
  /**
   * `gps` takes fixes. `earlier` took one before the form was closed, and the phone may be
   * anywhere by now. `fixed` is a pin or a stored position.
   */
  source: 'gps' | 'earlier' | 'fixed' | 'none';
  /** The user chose no location, which holds for the finds that follow. */
  indoors: boolean;
  /** A new fix was asked for. The old position stays until it comes. */
  capturing: boolean;
  settlingUntil: number;
  /** Null while the plot follows the position. One that was not `chosen` follows a new position. */
  plot: { id: string | null; chosen: boolean } | null;
}

/** What one find hands to the next. */
export type Carried = Pick<Find, 'grade' | 'species' | 'dogId'>;

export const blankFind = (id: string, { grade, species, dogId }: Carried): Find => ({
  id,
  grade,
  species,
  dogId,
  weight: '',
  tree: '',
  notes: '',
  occurredAt: null,
  dated: false,
  position: null,
  source: 'gps',
  indoors: false,
  capturing: false,
  settlingUntil: 0,
  plot: null,
});

/** Whether there is nothing in it to lose. */
export const isBlank = ({ weight, tree, notes, source }: Find): boolean =>
  weight + tree + notes === '' && source !== 'fixed' && source !== 'earlier';

/** Fixes the time and place of the hole, once. */
export function hold(find: Find, here: Position | null, now: number): Find {
  if (find.occurredAt !== null) return find;
  const position = find.source === 'gps' ? here : find.position;
  return { ...find, occurredAt: now, position, capturing: false, settlingUntil: now + SETTLING_MS };
}

/** Lets the time and place follow the phone again. */
export const release = (find: Find): Find => ({ ...find, occurredAt: null, position: null });

const movedTo = (find: Find, position: Position): Find => ({
  ...find,
  position,
  capturing: false,
  plot: find.plot?.chosen ? find.plot : null,
});

export function withFix(find: Find, fix: Position, now: number): Find {
  if (find.source !== 'gps' || find.occurredAt === null) return find;
  if (!find.position || find.capturing)
    return { ...movedTo(find, fix), settlingUntil: now + SETTLING_MS };
  const better = (fix.accuracyM ?? Infinity) < (find.position.accuracyM ?? Infinity);
  return better && now < find.settlingUntil ? movedTo(find, fix) : find;
}

export const withPin = (find: Find, { lat, lng }: Omit<Position, 'accuracyM'>): Find => ({
  ...movedTo(find, { lat, lng, accuracyM: null }),
  source: 'fixed',
});

export const withNewFix = (find: Find): Find => ({
  ...find,
  source: 'gps',
  indoors: false,
  capturing: true,
});

const NOWHERE = { source: 'none', position: null, capturing: false } as const;

export const withoutLocation = (find: Find): Find => ({ ...find, ...NOWHERE, indoors: true });

/** Where the phone is now says nothing of a find made at another time, unless it was asked. */
export function atTime(find: Find, occurredAt: number): Find {
  const automatic = !find.dated && (find.source === 'gps' || find.source === 'earlier');
  return { ...find, occurredAt, dated: true, ...(automatic && NOWHERE) };
}

/** Ends backdating. */
export const atPresent = (find: Find, now: number): Find => ({
  ...find,
  dated: false,
  occurredAt: find.weight === '' ? null : now,
  ...(find.source === 'none' && !find.indoors && { source: 'gps', plot: null }),
});

/** A find that comes back to the form keeps its time and place. */
export const reopened = (find: Find, id: string): Find => ({
  ...find,
  id,
  capturing: false,
  source: find.source === 'gps' ? 'earlier' : find.source,
});

export function nextFind(saved: Find, id: string, grade: Grade): Find {
  const { indoors, dated, plot, occurredAt } = saved;
  return {
    ...blankFind(id, { ...saved, grade }),
    ...((indoors || dated) && { ...NOWHERE, indoors, plot }),
    ...(dated && { dated, occurredAt }),
  };
}

export const plotIdOf = (
  { plot, position }: Pick<Find, 'plot' | 'position'>,
  plots: readonly Plot[],
) => (plot ? plot.id : ((position && plotAt(plots, position)?.id) ?? null));

export const positionOf = ({ lat, lng, accuracyM }: Harvest): Position | null =>
  lat === null || lng === null ? null : { lat, lng, accuracyM };

export const findOf = (row: Harvest): Find => ({
  ...blankFind(row.id, { ...row, grade: row.grade ?? 'first' }),
  weight: String(row.weightG),
  tree: row.tree ?? '',
  notes: row.notes ?? '',
  occurredAt: row.occurredAt,
  dated: true,
  position: positionOf(row),
  source: 'fixed',
  plot: { id: row.plotId, chosen: false },
});

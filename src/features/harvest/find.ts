import { plotAt } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import type { Dig, Grade, Harvest, Plot } from '@/domain/rows';
import type { Position } from '@/services/locationTypes';

/** How long after the first digit a fix can still be of the same hole. */
const SETTLING_MS = 20_000;
/** A later fix has to be better by as far as the digger may have walked since. */
const METRES_WALKED_PER_MS = 1 / 1000;
/** How long "Capture location" waits for its fix. */
const CAPTURING_MS = 60_000;
/** A time that is set this close to the clock's corrects it. One further off is another find's. */
export const SAME_VISIT_MS = 30 * 60_000;

/** What one find hands to the next. */
export interface Choices {
  grade: Grade | null;
  species: string;
  dogId: string | null;
}

export interface Portion {
  weightG: number;
  grade: Grade | null;
}

/** What the user can set directly. */
export interface Details extends Choices {
  count: string;
  inNest: boolean;
  isTotal: boolean;
  tree: string;
  notes: string;
  /** Absent when it has none. */
  photos?: string[] | null;
  /** The grades of a split bag that have been on the scale already. */
  portions: Portion[];
  /** Set by hand or stored. Null leaves it to the clock. */
  time: number | null;
  /** Null while the plot follows the position. */
  plot: { id: string | null } | null;
}

/** A harvest or a dig, as its form holds it. */
export interface Find extends Details {
  id: string;
  weight: string;
  /** What is written on its bag. */
  label: string | null;
  /** When the clock and the GPS were read together, at the first digit. */
  heldAt: number | null;
  position: Position | null;
  /** `gps` goes with `heldAt`. `given` is a pin, a stored position, or one that was asked for. */
  source: 'gps' | 'given' | 'none';
  /** Which fixes it still takes: the next one, or only a better one. */
  awaits: { fix: 'next' | 'better'; since: number } | null;
  /** It came back from an Undo, a kill or storage, so the phone may be anywhere by now. */
  returned: boolean;
}

/** The clock and the GPS at one instant. */
export interface Moment {
  at: number;
  here: Position | null;
}

export const AUTOMATIC = {
  time: null,
  plot: null,
  heldAt: null,
  position: null,
  source: 'gps',
  awaits: null,
} as const;

export const blankFind = (id: string, { grade, species, dogId }: Choices): Find => ({
  ...{ id, grade, species, dogId },
  ...{ weight: '', count: '', inNest: false, isTotal: false, tree: '', notes: '', label: null },
  ...AUTOMATIC,
  portions: [],
  returned: false,
});

/** Whether there is nothing in it to lose. */
export const isBlank = ({ weight, count, tree, notes, photos, source, returned }: Find): boolean =>
  weight + count + tree + notes === '' && !photos && source !== 'given' && !returned;

/** Reads the time and the place of the hole, once. */
export function hold(find: Find, { at, here }: Moment): Find {
  if (find.heldAt !== null || find.returned) return find;
  if (find.source !== 'gps') return { ...find, heldAt: at };
  return { ...find, heldAt: at, position: here, awaits: { fix: 'better', since: at } };
}

export const release = (find: Find): Find => ({
  ...find,
  heldAt: null,
  ...(find.source === 'gps' && { position: null, awaits: null }),
});

export const timeOf = (find: Find, at: number): number => find.time ?? find.heldAt ?? at;

/** Where the phone was says nothing of a find that was made at another time. */
export const isBackdated = ({ time, heldAt }: Find, at: number): boolean =>
  time !== null && Math.abs(time - (heldAt ?? at)) > SAME_VISIT_MS;

/** The position that would be stored. */
export function placeOf(find: Find, { at, here }: Moment): Position | null {
  if (find.isTotal || find.source === 'none') return null;
  if (find.source === 'given') return find.position;
  if (isBackdated(find, at)) return null;
  return find.heldAt === null ? here : find.position;
}

export function plotOf(find: Find, moment: Moment, plots: readonly Plot[]): string | null {
  if (find.plot) return find.plot.id;
  const position = placeOf(find, moment);
  return (position && plotAt(plots, position)?.id) ?? null;
}

export const withPin = (find: Find, { lat, lng }: Omit<Position, 'accuracyM'>): Find => ({
  ...find,
  ...{ position: { lat, lng, accuracyM: null }, source: 'given', awaits: null, plot: null },
});

export const withoutPlace = (find: Find): Find => ({
  ...find,
  ...{ position: null, source: 'none', awaits: null },
});

const goesByTheClock = ({ time, returned }: Find) => time === null && !returned;

/** The old position stays until the new one comes. */
export const capturing = (find: Find, at: number): Find =>
  goesByTheClock(find) && find.heldAt === null
    ? { ...find, ...AUTOMATIC }
    : { ...find, awaits: { fix: 'next', since: at } };

export const stillAwaits = ({ awaits }: Find, at: number): boolean =>
  awaits !== null && at - awaits.since <= (awaits.fix === 'next' ? CAPTURING_MS : SETTLING_MS);

/** A pocketed phone is being carried away from the hole. */
export const carriedOff = (find: Find): Find =>
  find.awaits?.fix === 'better' ? { ...find, awaits: null } : find;

export const isGood = (position: Position | null): boolean =>
  position !== null && (position.accuracyM ?? 0) <= LIMITS.warnAccuracyM;

export function withFix(find: Find, position: Position, at: number): Find {
  if (!find.awaits) return find;
  if (find.awaits.fix === 'next') {
    const moved: Find = { ...find, position, plot: null, awaits: { fix: 'better', since: at } };
    return goesByTheClock(find)
      ? { ...moved, source: 'gps', heldAt: at }
      : { ...moved, source: 'given' };
  }
  const doubtM = (position.accuracyM ?? Infinity) + (at - find.awaits.since) * METRES_WALKED_PER_MS;
  const better = !find.position || doubtM < (find.position.accuracyM ?? Infinity);
  return better ? { ...find, position } : find;
}

export const positionOf = ({
  lat,
  lng,
  accuracyM,
}: Pick<Harvest, 'lat' | 'lng' | 'accuracyM'>): Position | null =>
  lat === null || lng === null ? null : { lat, lng, accuracyM };

/** A stored harvest or dig, to be corrected or weighed. */
export function findOf(row: Harvest | Dig): Find {
  const position = positionOf(row);
  return {
    ...blankFind(row.id, row),
    ...('weightG' in row
      ? { weight: String(row.weightG), isTotal: row.isTotal === true }
      : { weight: String(row.notedG ?? ''), label: row.label }),
    count: String(row.count ?? ''),
    inNest: row.inNest === true,
    tree: row.tree ?? '',
    notes: row.notes ?? '',
    photos: row.photos,
    time: row.occurredAt,
    position,
    source: position ? 'given' : 'none',
    plot: { id: row.plotId },
    returned: true,
  };
}

import type { DayRows } from '@/db/timeline';
import type { DayRange } from '@/domain/calendar';
import type { Dig, Harvest } from '@/domain/rows';
import { daysWithin, rowsOf } from '@/domain/totals';
import { gramsAt, indexOf, isSpot, markOf, type Cell, type Mark, type Spot } from '@/parts/map';

export interface FindFilter {
  /** None means all. */
  marks: readonly Mark[];
  leastG: number | null;
  mostG: number | null;
  dogId: string | null;
  species: string | null;
}

export const NO_FILTER: FindFilter = {
  marks: [],
  leastG: null,
  mostG: null,
  dogId: null,
  species: null,
};

export const countSet = ({ marks, leastG, mostG, dogId, species }: FindFilter): number =>
  [marks[0], leastG ?? mostG, dogId, species].filter((value) => (value ?? null) !== null).length;

function passes(spot: Spot, { marks, leastG, mostG, dogId, species }: FindFilter): boolean {
  const grams = gramsAt(spot);
  // A rotten truffle has no weight, so it is in no range of weights.
  const weighs = grams >= (leastG ?? 1) && grams <= (mostG ?? Infinity);
  return (
    (marks.length === 0 || marks.includes(markOf(spot))) &&
    ((leastG ?? mostG) === null || weighs) &&
    (dogId === null || spot.dogId === dogId) &&
    (species === null || spot.species === species)
  );
}

/** The located finds of the days in `range` that pass the filter. */
export function indexFinds(
  days: readonly DayRows<Harvest | Dig>[],
  range: DayRange,
  filter = NO_FILTER,
): Cell {
  const spots = rowsOf(daysWithin(days, range)).filter(isSpot);
  return indexOf(countSet(filter) > 0 ? spots.filter((spot) => passes(spot, filter)) : spots);
}

import type { DayRows } from '@/db/timeline';
import type { DayRange } from '@/domain/calendar';
import type { Dig, Harvest } from '@/domain/rows';
import { daysWithin } from '@/domain/totals';
import { indexOf, markOf, spotsOf, type Cell, type Mark, type Spot } from '@/parts/map';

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
  const { grams, find } = spot;
  // A rotten truffle has no weight, so it is in no range of weights.
  const weighs = grams >= (leastG ?? 1) && grams <= (mostG ?? Infinity);
  return (
    (marks.length === 0 || marks.includes(markOf(spot))) &&
    ((leastG ?? mostG) === null || weighs) &&
    (dogId === null || find.dogId === dogId) &&
    (species === null || find.species === species)
  );
}

/** The located finds of the days in `range` that pass the filter. */
export function indexFinds(
  days: readonly DayRows<Harvest | Dig>[],
  range: DayRange,
  filter = NO_FILTER,
): Cell {
  const spots = daysWithin(days, range).map(({ rows }) => spotsOf(rows));
  if (countSet(filter) === 0) return indexOf(spots);
  return indexOf(spots.map((day) => day.filter((spot) => passes(spot, filter))));
}

import type { LatLng } from '@/domain/geometry';
import { GRADES, type Dig, type Harvest } from '@/domain/rows';

/** How finds are told apart on the map, best first. */
export const MARKS = [...GRADES, 'none', 'spoiled'] as const;
export type Mark = (typeof MARKS)[number];

/** A harvest, or a dig that brought up a rotten or unripe truffle, with its position. */
export type Spot = (Harvest | Dig) & LatLng;

export const isSpot = (row: Harvest | Dig): row is Spot =>
  row.lat !== null && ('weightG' in row || Boolean(row.condition));

export const markOf = (spot: Spot): Mark =>
  'weightG' in spot ? (spot.grade ?? 'none') : 'spoiled';

export const gramsAt = (spot: Spot): number => ('weightG' in spot ? spot.weightG : 0);

/** Its place among the `MARKS`. A later release's grade counts as none. */
export function rankOf(spot: Spot): number {
  const rank = MARKS.indexOf(markOf(spot));
  return rank < 0 ? GRADES.length : rank;
}

export const bestFirst = (a: Spot, b: Spot) => gramsAt(b) - gramsAt(a) || rankOf(a) - rankOf(b);

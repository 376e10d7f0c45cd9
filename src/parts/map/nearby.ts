import { distanceM, type LatLng } from '@/domain/geometry';

import { frameAround } from './projection';
import type { Cell } from './quadtree';
import { gramsAt, type Spot } from './spots';

export const NEARBY_M = 200;
const MOST_NEARBY = 50;
/** A small circle is tried first, so that rich ground costs no more than poor. */
const CIRCLES_M = [12, 25, 50, 100, NEARBY_M];

const WINDS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The closest finds, closest first. One whose own position is too vague could be anywhere. */
export function nearestTo(here: LatLng, index: Cell): Spot[] {
  let found: { spot: Spot; metres: number }[] = [];
  for (const radius of CIRCLES_M) {
    found = index
      .within(frameAround(here, radius), (metres) => metres < radius / 2)
      .flatMap((cell) => cell.spots())
      .filter(({ accuracyM }) => (accuracyM ?? 0) <= NEARBY_M)
      .map((spot) => ({ spot, metres: distanceM(here, spot) }))
      .filter(({ metres }) => metres <= radius);
    if (found.length >= MOST_NEARBY) break;
  }
  return found
    .sort((a, b) => a.metres - b.metres || gramsAt(b.spot) - gramsAt(a.spot))
    .slice(0, MOST_NEARBY)
    .map(({ spot }) => spot);
}

/** On a plane, which is exact enough within a walk. `degrees` run clockwise from north. */
export function wayTo(here: LatLng, there: LatLng) {
  const east = (there.lng - here.lng) * Math.cos((here.lat * Math.PI) / 180);
  const degrees = ((Math.atan2(east, there.lat - here.lat) * 180) / Math.PI + 360) % 360;
  const wind = WINDS[Math.round(degrees / 45) % WINDS.length] ?? 'n';
  return { metres: distanceM(here, there), degrees, wind };
}

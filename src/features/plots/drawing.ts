import { crossingOf } from '@/domain/crossing';
import { distanceM, distanceToSideM, type LatLng } from '@/domain/geometry';

/** Rows of trees stand farther apart than this, so a point on the next row is never on this one. */
export const ON_A_HOSE_M = 2.5;
/** Someone who walks round a plot is back at its first corner this close to it. */
export const CLOSING_M = 3.5;
/** Or this close, if the last step would cross the first. */
const OVERSHOOT_M = 10;

const inserted = (points: readonly LatLng[], before: number, point: LatLng) => [
  ...points.slice(0, before),
  point,
  ...points.slice(before),
];

const crosses = (ring: readonly LatLng[]) => Boolean(crossingOf([ring]));

export function nearestPoint(points: readonly LatLng[], place: LatLng, reachM: number) {
  const gaps = points.map((point) => distanceM(point, place));
  const least = Math.min(...gaps);
  return least < reachM ? gaps.indexOf(least) : undefined;
}

/** Each side, named by the point that follows it, nearest first. Of two as near, the less bent. */
function sidesNear(points: readonly LatLng[], place: LatLng) {
  return points
    .map((from, index) => {
      const to = points[(index + 1) % points.length] ?? from;
      const detourM = distanceM(from, place) + distanceM(place, to) - distanceM(from, to);
      return { before: index + 1, gapM: distanceToSideM(place, from, to), detourM };
    })
    .sort((a, b) => (Math.abs(a.gapM - b.gapM) < 0.01 ? a.detourM - b.detourM : a.gapM - b.gapM));
}

/** A point on the hose goes between that run's ends, and any other at the end. */
export function extendHose(path: readonly LatLng[], place: LatLng, reachM: number): LatLng[] {
  const run = sidesNear(path, place).find(({ before }) => before < path.length);
  return inserted(path, run && run.gapM < reachM ? run.before : path.length, place);
}

/**
 * A finished hose also grows from its start, where a point continues its first run backwards. It
 * goes on from the end at which the `latest` point was added.
 */
export function mendHose(
  path: readonly LatLng[],
  place: LatLng,
  reachM: number,
  latest?: LatLng,
): LatLng[] {
  const [first, second] = path;
  if (!first || !second) return [...path, place];
  if (first === latest) return mendHose([...path].reverse(), place, reachM).reverse();
  const [gapM, runM] = [distanceM(place, first), distanceM(first, second)];
  const isBehind = distanceM(place, second) > runM + gapM / 2;
  return isBehind && gapM < distanceM(place, path.at(-1) ?? first)
    ? [place, ...path]
    : extendHose(path, place, reachM);
}

/** Whether a point is no new corner, but the way back to the first. */
export function closesRing(ring: readonly LatLng[], place: LatLng, withinM = 0): boolean {
  if (ring.length < 3 || !ring[0]) return false;
  const gapM = distanceM(ring[0], place);
  return gapM <= withinM || (gapM <= OVERSHOOT_M && !crosses(ring) && crosses([...ring, place]));
}

/** Into the nearest side that takes it without a crossing, or else the nearest of all. */
export function intoNearestSide(ring: readonly LatLng[], place: LatLng): LatLng[] {
  const rings = sidesNear(ring, place).map(({ before }) => inserted(ring, before, place));
  return rings.find((candidate) => !crosses(candidate)) ?? rings[0] ?? [place];
}

/** While a boundary is being drawn, corners come in order, but for one that lies on a side. */
export function extendRing(ring: readonly LatLng[], place: LatLng, reachM: number): LatLng[] {
  const sides = ring.length < 3 ? [] : sidesNear(ring, place);
  const [nearest] = sides;
  const closing = sides.find(({ before }) => before === ring.length);
  // The last corner of a narrow strip lies about as near to both of its long sides.
  const isOnSide = nearest && closing && nearest.gapM < Math.min(reachM, closing.gapM * 0.7);
  return inserted(ring, isOnSide ? nearest.before : ring.length, place);
}

/**
 * The boundary after a point added on foot. One that would make it cross is a corner that was
 * missed, or else the walk is half way round a bay; so once the order walked is sound, it wins.
 */
export function walkRing(ring: readonly LatLng[], walked: readonly LatLng[], place: LatLng) {
  const inOrder = extendRing(walked, place, ON_A_HOSE_M);
  const mended = [inOrder, intoNearestSide(ring, place)].find((points) => !crosses(points));
  return { points: mended ?? inOrder, walked: inOrder };
}

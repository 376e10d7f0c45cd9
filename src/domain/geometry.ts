import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';

import { crossingOf } from './crossing';
import { LIMITS } from './limits';
import type { ProblemCode } from './problems';
import { onceForEach } from './remembered';

export interface LatLng {
  lat: number;
  lng: number;
}

type Ring = readonly LatLng[];

/** A plot's ground: what its boundary encloses, less its holes. */
export interface Land {
  polygon: Ring;
  holes?: readonly Ring[] | null | undefined;
}

/** Below a hand's breadth across, a shape is a line drawn with rounding errors. */
const MIN_MEAN_WIDTH_M = 0.05;

/** Under trees, both the boundary and the hose may have been walked several metres off. */
const HOSE_MARGIN_M = 15;
/** A hose is checked this often along its length, and less often if it is kilometres long. */
const HOSE_STEP_M = 2;
const MOST_HOSE_STEPS = 2000;

const toPosition = ({ lat, lng }: LatLng) => [lng, lat];
const samePoint = (a: LatLng, b: LatLng | undefined) => a.lat === b?.lat && a.lng === b.lng;
const closed = (corners: Ring) => [...corners, ...corners.slice(0, 1)];
const toPolygon = (corners: Ring) => ({
  type: 'Polygon' as const,
  coordinates: [closed(corners).map(toPosition)],
});

export const withoutRepeats = (path: readonly LatLng[]): LatLng[] =>
  path.filter((point, index) => !samePoint(point, path[index - 1]));

/** Drops double taps, and a last corner that only closes the ring. */
export function distinctCorners(ring: readonly LatLng[]): LatLng[] {
  const corners = withoutRepeats(ring);
  const last = corners.at(-1);
  return corners.length > 1 && last && samePoint(last, corners[0]) ? corners.slice(0, -1) : corners;
}

/** By spherical excess, on the mean Earth radius. */
export const areaM2 = (corners: Ring, holes?: Land['holes']): number =>
  corners.length < 3
    ? 0
    : (holes ?? []).reduce((rest, hole) => rest - areaM2(hole), area(toPolygon(corners)));

export const ringsOf = ({ polygon, holes }: Land): Ring[] => [polygon, ...(holes ?? [])];

export const distanceM = (from: LatLng, to: LatLng): number =>
  distance(toPosition(from), toPosition(to), { units: 'meters' });

export const lengthM = (path: readonly LatLng[]): number =>
  path.reduce((sum, point, index) => sum + distanceM(path[index - 1] ?? point, point), 0);

const isFlat = (corners: Ring) =>
  areaM2(corners) < (lengthM(closed(corners)) / 2) * MIN_MEAN_WIDTH_M;

export function polygonProblem(corners: Ring): ProblemCode | null {
  if (corners.length < 3) return 'tooFewVertices';
  if (corners.length > LIMITS.vertices) return 'tooManyVertices';
  // A symmetric bow-tie has no area either, so crossing is the first thing to name.
  if (crossingOf([corners])) return 'crossedPolygon';
  return isFlat(corners) ? 'flatPolygon' : null;
}

/** A new plot is held against every find of the farm, so its polygon is built once. */
const polygonOf = onceForEach((corners: Ring) => toPolygon(corners));

const encloses = (corners: Ring, point: LatLng): boolean =>
  corners.length >= 3 && booleanPointInPolygon(toPosition(point), polygonOf(corners));

export const contains = ({ polygon, holes }: Land, point: LatLng): boolean =>
  encloses(polygon, point) && !holes?.some((hole) => encloses(hole, point));

/** For a boundary that has no `polygonProblem`. The holes share one allowance of corners. */
export function holesProblem(land: Land): ProblemCode | null {
  const holes = land.holes ?? [];
  if (holes.length === 0) return null;
  if (holes.some((hole) => hole.length < 3)) return 'tooFewVertices';
  if (holes.flat().length > LIMITS.vertices) return 'tooManyVertices';
  const liesIn = (ring: Ring, hole: Ring) => hole.every((corner) => encloses(ring, corner));
  const strays = (hole: Ring, index: number) =>
    !liesIn(land.polygon, hole) || holes.some((other, at) => at !== index && liesIn(other, hole));
  return crossingOf(ringsOf(land)) || holes.some(strays) ? 'strayHole' : null;
}

/** To the closest point of a side, on a plane, which is exact enough across a farm. */
export function distanceToSideM(point: LatLng, from: LatLng, to: LatLng): number {
  const squeeze = Math.cos((point.lat * Math.PI) / 180) ** 2;
  const [north, east] = [to.lat - from.lat, to.lng - from.lng];
  const along = (point.lat - from.lat) * north + (point.lng - from.lng) * east * squeeze;
  const share = Math.min(1, Math.max(0, along / (north ** 2 + east ** 2 * squeeze) || 0));
  return distanceM(point, { lat: from.lat + share * north, lng: from.lng + share * east });
}

/** The path's own points, and others along its sides. */
function pointsAlong(path: Ring): LatLng[] {
  const stepM = Math.max(HOSE_STEP_M, lengthM(path) / MOST_HOSE_STEPS);
  return path.flatMap((to, index) => {
    const from = path[index - 1] ?? to;
    const steps = Math.max(1, Math.ceil(distanceM(from, to) / stepM));
    return Array.from({ length: steps }, (_, step) => ({
      lat: from.lat + ((step + 1) / steps) * (to.lat - from.lat),
      lng: from.lng + ((step + 1) / steps) * (to.lng - from.lng),
    }));
  });
}

/** The first point at which a hose is farther outside a boundary than GPS error explains. */
export const strayPoint = (path: Ring, corners: Ring): LatLng | undefined =>
  pointsAlong(path).find(
    (point) =>
      !encloses(corners, point) &&
      corners.every(
        (corner, index) =>
          distanceToSideM(point, corners.at(index - 1) ?? corner, corner) > HOSE_MARGIN_M,
      ),
  );

export const byName = (a: { name: string }, b: { name: string }): number =>
  a.name.localeCompare(b.name, 'en', { numeric: true, sensitivity: 'base' });

/** The plot that a position lies in: the first by name where plots overlap. */
export function plotAt<Plot extends Land & { name: string }>(
  plots: readonly Plot[],
  position: LatLng & { accuracyM: number | null },
): Plot | undefined {
  if ((position.accuracyM ?? 0) > LIMITS.plotAccuracyM) return undefined;
  return plots.filter((plot) => contains(plot, position)).sort(byName)[0];
}

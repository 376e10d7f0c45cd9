import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import { kinks } from '@turf/kinks';

import { LIMITS } from './limits';
import type { ProblemCode } from './problems';

export interface LatLng {
  lat: number;
  lng: number;
}

/** Below a hand's breadth across, a shape is a line drawn with rounding errors. */
const MIN_MEAN_WIDTH_M = 0.05;

/** Under trees, both the boundary and the hose may have been walked several metres off. */
const HOSE_MARGIN_M = 15;

const toPosition = ({ lat, lng }: LatLng) => [lng, lat];
const samePoint = (a: LatLng, b: LatLng | undefined) => a.lat === b?.lat && a.lng === b.lng;
const closed = (corners: readonly LatLng[]) => [...corners, ...corners.slice(0, 1)];
const toPolygon = (corners: readonly LatLng[]) => ({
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
export const areaM2 = (corners: readonly LatLng[]): number =>
  corners.length < 3 ? 0 : area(toPolygon(corners));

export const distanceM = (from: LatLng, to: LatLng): number =>
  distance(toPosition(from), toPosition(to), { units: 'meters' });

export const lengthM = (path: readonly LatLng[]): number =>
  path.reduce((sum, point, index) => sum + distanceM(path[index - 1] ?? point, point), 0);

const isFlat = (corners: readonly LatLng[]) =>
  areaM2(corners) < (lengthM(closed(corners)) / 2) * MIN_MEAN_WIDTH_M;

export function polygonProblem(corners: readonly LatLng[]): ProblemCode | null {
  if (corners.length < 3) return 'tooFewVertices';
  if (corners.length > LIMITS.vertices) return 'tooManyVertices';
  // A symmetric bow-tie has no area either, so crossing is the first thing to name.
  if (corners.length > 3 && kinks(toPolygon(corners)).features.length > 0) return 'crossedPolygon';
  return isFlat(corners) ? 'flatPolygon' : null;
}

const polygons = new WeakMap<object, ReturnType<typeof toPolygon>>();

/** A new plot is held against every find of the farm, so its polygon is built once. */
function contains(corners: readonly LatLng[], point: LatLng): boolean {
  const polygon = polygons.get(corners) ?? toPolygon(corners);
  polygons.set(corners, polygon);
  return booleanPointInPolygon(toPosition(point), polygon);
}

/** To the closest point of a side, on a plane, which is exact enough across a farm. */
export function distanceToSideM(point: LatLng, from: LatLng, to: LatLng): number {
  const squeeze = Math.cos((point.lat * Math.PI) / 180) ** 2;
  const [north, east] = [to.lat - from.lat, to.lng - from.lng];
  const along = (point.lat - from.lat) * north + (point.lng - from.lng) * east * squeeze;
  const share = Math.min(1, Math.max(0, along / (north ** 2 + east ** 2 * squeeze) || 0));
  return distanceM(point, { lat: from.lat + share * north, lng: from.lng + share * east });
}

/** Whether a hose leaves its plot by more than GPS error explains. */
export const leavesPlot = (path: readonly LatLng[], corners: readonly LatLng[]): boolean =>
  path.some(
    (point) =>
      !contains(corners, point) &&
      corners.every(
        (corner, index) =>
          distanceToSideM(point, corners.at(index - 1) ?? corner, corner) > HOSE_MARGIN_M,
      ),
  );

export const byName = (a: { name: string }, b: { name: string }): number =>
  a.name.localeCompare(b.name, 'en', { numeric: true, sensitivity: 'base' });

/** The plot that a position lies in: the first by name where plots overlap. */
export function plotAt<Plot extends { name: string; polygon: LatLng[] }>(
  plots: readonly Plot[],
  position: LatLng & { accuracyM: number | null },
): Plot | undefined {
  if ((position.accuracyM ?? 0) > LIMITS.plotAccuracyM) return undefined;
  return plots.filter((plot) => contains(plot.polygon, position)).sort(byName)[0];
}

import { simplify } from '@turf/simplify';
import { unkinkPolygon } from '@turf/unkink-polygon';
import type { Position } from 'geojson';

import {
  areaM2,
  distanceM,
  distinctCorners,
  holesProblem,
  lengthM,
  polygonProblem,
  type LatLng,
} from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';

import { RowProblem } from '../outcomes';

/** In degrees: about a millimetre, and a kilometre. */
const [FINEST, COARSEST] = [1e-8, 1e-2];
const SEARCH_STEPS = 14;
/** A walk that ends farther from its start than this share of its length went somewhere else. */
const OPEN_SHARE = 0.35;
/** Past this, cutting a loop off a boundary would change the plot and not mend it. */
const LOOP_SHARE = 0.05;

const toPositions = (ring: LatLng[]) => ring.map(({ lat, lng }) => [lng, lat]);
const toPolygon = (ring: LatLng[]) => ({
  type: 'Polygon' as const,
  coordinates: [toPositions([...ring, ...ring.slice(0, 1)])],
});
const fromPositions = (ring: Position[] = []) =>
  distinctCorners(ring.map(([lng = 0, lat = 0]) => ({ lat, lng })));

const cornersOf = (rings: LatLng[][]) => rings.reduce((sum, { length }) => sum + length, 0);

/** The finest simplification under which the rings together have no more than `most` corners. */
function thinned(rings: LatLng[][], most: number): LatLng[][] {
  if (cornersOf(rings) <= most) return rings;
  const at = (tolerance: number) =>
    rings.map((ring) =>
      fromPositions(simplify(toPolygon(ring), { tolerance, highQuality: true }).coordinates[0]),
    );
  let [fine, coarse] = [FINEST, COARSEST];
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const middle = Math.sqrt(fine * coarse);
    if (cornersOf(at(middle)) <= most) coarse = middle;
    else fine = middle;
  }
  return at(coarse);
}

/** A walked boundary overshoots its start and wanders at corners, which leaves small loops. */
function withoutLoops(ring: LatLng[]): LatLng[] {
  if (polygonProblem(ring) !== 'crossedPolygon') return ring;
  const seen = new Set<string>();
  const once = ring.filter(({ lat, lng }) => seen.size < seen.add(`${lat} ${lng}`).size);
  const pieces = unkinkPolygon(toPolygon(once))
    .features.map(({ geometry }) => fromPositions(geometry.coordinates[0]))
    .sort((a, b) => areaM2(b) - areaM2(a));
  const [largest = ring, ...loops] = pieces;
  const lost = loops.reduce((sum, loop) => sum + areaM2(loop), 0);
  return lost <= areaM2(largest) * LOOP_SHARE ? largest : ring;
}

export function closesUp(track: LatLng[]): boolean {
  const [start, end] = [track[0], track.at(-1)];
  return Boolean(start && end && distanceM(start, end) <= lengthM(track) * OPEN_SHARE);
}

/** A boundary and its holes as a plot may hold them, with the area they had if that has moved. */
export function outline(rings: LatLng[][]) {
  const [boundary = [], ...inner] = rings.map(distinctCorners);
  if (boundary.length < 3) throw new RowProblem({ code: 'tooFewVertices' });
  if (rings.flat().some(({ lat, lng }) => !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180))) {
    throw new RowProblem({ code: 'outOfRange', field: 'polygon' });
  }
  const cut = inner.filter((hole) => hole.length >= 3);
  const isSliver = (hole: LatLng[]) =>
    ['flatPolygon', 'tooFewVertices'].includes(polygonProblem(hole) ?? '');

  // Simplified apart, a hole near the boundary can end up across it; another budget may not.
  for (const most of [1, 0.95, 0.9, 0.8].map((share) => share * LIMITS.vertices)) {
    const [polygon = []] = thinned([boundary], most).map(withoutLoops);
    const holes = thinned(cut, most)
      .map(withoutLoops)
      .filter((hole) => !isSliver(hole));
    const problem = polygonProblem(polygon) ?? holesProblem({ polygon, holes });
    if (problem && most > 0.8 * LIMITS.vertices) continue;
    if (problem) throw new RowProblem({ code: problem });
    const isChanged = cornersOf([polygon, ...holes]) !== cornersOf([boundary, ...cut]);
    return {
      polygon,
      holes: holes.length > 0 ? holes : null,
      areaM2: areaM2(polygon, holes),
      ...(isChanged && { originalAreaM2: areaM2(boundary, cut) }),
    };
  }
  throw new RowProblem({ code: 'crossedPolygon' });
}

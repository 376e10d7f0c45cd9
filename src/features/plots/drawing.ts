import { distanceM, distanceToSideM, type LatLng } from '@/domain/geometry';

/**
 * The shape after a tap. One on a side goes between that side's ends, and one on a point, as when
 * closing a ring, changes nothing. Any other goes at the end.
 */
export function withTap(points: LatLng[], tap: LatLng, reachM: number, closed: boolean): LatLng[] {
  if (points.some((point) => distanceM(point, tap) < reachM)) return points;
  const before = points.findIndex((point, index) => {
    const previous = points[index - 1];
    return previous && distanceToSideM(tap, previous, point) < reachM;
  });
  // Until a plot has four corners, a tap beside a side is more likely the corner of a narrow strip.
  if (before < 0 || (closed && points.length < 4)) return [...points, tap];
  return [...points.slice(0, before), tap, ...points.slice(before)];
}

import type { LatLng } from './geometry';

interface Side {
  ring: number;
  from: LatLng;
  to: LatLng;
  west: number;
  east: number;
  south: number;
  north: number;
}

const sidesOf = (corners: readonly LatLng[], ring: number): Side[] =>
  corners.map((from, index) => {
    const to = corners[index + 1] ?? corners[0] ?? from;
    return {
      ring,
      from,
      to,
      west: Math.min(from.lng, to.lng),
      east: Math.max(from.lng, to.lng),
      south: Math.min(from.lat, to.lat),
      north: Math.max(from.lat, to.lat),
    };
  });

/** Positive to the left of a side, negative to its right. */
const offset = ({ from, to }: Side, { lat, lng }: LatLng) =>
  (to.lng - from.lng) * (lat - from.lat) - (to.lat - from.lat) * (lng - from.lng);

function meeting(a: Side, b: Side): LatLng | undefined {
  const start = offset(b, a.from);
  const end = offset(b, a.to);
  if (start * end > 0 || start === end || a.to === b.from || b.to === a.from) return undefined;
  const across = offset(a, b.from) * offset(a, b.to);
  // Official maps let a hole touch another ring, but no ring may touch itself.
  if (across > 0 || (a.ring !== b.ring && across * start * end === 0)) return undefined;
  const share = start / (start - end);
  return {
    lat: a.from.lat + share * (a.to.lat - a.from.lat),
    lng: a.from.lng + share * (a.to.lng - a.from.lng),
  };
}

/**
 * A point where the rings cross themselves or each other. The server asks this of every plot in a
 * push, so it sweeps from west to east and stops at the first.
 */
export function crossingOf(rings: readonly (readonly LatLng[])[]): LatLng | undefined {
  const sides = rings.flatMap(sidesOf).sort((a, b) => a.west - b.west);
  for (const [index, side] of sides.entries()) {
    for (let next = index + 1; next < sides.length; next++) {
      const other = sides[next];
      if (!other || other.west > side.east) break;
      if (other.south > side.north || other.north < side.south) continue;
      const point = meeting(side, other);
      if (point) return point;
    }
  }
  return undefined;
}

interface Point {
  lat: number;
  lng: number;
}

/** Longitudes and latitudes in turn, with the first corner again at the end. */
function packed(corners: readonly Point[]): Float64Array {
  const numbers = new Float64Array(2 * corners.length + 2);
  corners.forEach(({ lat, lng }, index) => {
    numbers[2 * index] = lng;
    numbers[2 * index + 1] = lat;
  });
  return numbers.copyWithin(-2, 0, 2);
}

/** Where one side of `ring` meets a side of `other` that is not its neighbour. */
function meeting(ring: Float64Array, side: number, other: Float64Array): Point | undefined {
  const [x, y] = [ring[side] ?? 0, ring[side + 1] ?? 0];
  const [east, north] = [(ring[side + 2] ?? 0) - x, (ring[side + 3] ?? 0) - y];
  const isOwn = ring === other;
  const end = other.length - (isOwn && side === 0 ? 2 : 0);
  let before = NaN;
  for (let at = isOwn ? side + 4 : 0; at < end; at += 2) {
    const toX = (other[at] ?? 0) - x;
    const toY = (other[at + 1] ?? 0) - y;
    // Positive to the left of the side, so a change of sign is a step across its line.
    const offset = east * toY - north * toX;
    if (before * offset <= 0 && before !== offset) {
      const fromX = (other[at - 2] ?? 0) - x;
      const fromY = (other[at - 1] ?? 0) - y;
      const share = (fromX * toY - fromY * toX) / (offset - before);
      // Official maps let a hole touch another ring, but no ring may touch itself.
      const touches = before * offset * share * (1 - share) === 0;
      if (share >= 0 && share <= 1 && (isOwn || !touches)) {
        return { lat: y + share * north, lng: x + share * east };
      }
    }
    before = offset;
  }
  return undefined;
}

/**
 * A point where the rings cross themselves or each other. The server asks this of every plot in a
 * push, so it works on plain numbers and stops at the first.
 */
export function crossingOf(rings: readonly (readonly Point[])[]): Point | undefined {
  const all = rings.map(packed);
  for (const [index, ring] of all.entries()) {
    for (const other of all.slice(index)) {
      for (let side = 0; side < ring.length - 2; side += 2) {
        const point = meeting(ring, side, other);
        if (point) return point;
      }
    }
  }
  return undefined;
}

import { project, unproject, type Frame } from './projection';
import { gramsAt, MARKS, rankOf, type Spot } from './spots';

/** The spots' numbers side by side, since reading them from the rows is most of a cell's cost. */
interface Packed {
  spots: readonly Spot[];
  lats: Float64Array;
  lngs: Float64Array;
  grams: Uint32Array;
  ranks: Uint8Array;
}

/**
 * A spatial index: a quadtree whose cells know their sums, and are divided only when a view looks
 * into them. A drawing then costs what is on the screen, however many finds lie behind it.
 */
export class Cell {
  /** The middle of its spots, on the Mercator square. */
  readonly x: number;
  readonly y: number;
  readonly grams: number;
  /** How many it has of each of the `MARKS`. */
  readonly counts: number[];
  /** The longer side of its bounds. */
  readonly extent: number;
  private readonly bounds: Record<'left' | 'top' | 'right' | 'bottom', number>;
  private quarters: Cell[] | undefined;

  /** `members` are places in `all`. */
  constructor(
    private readonly all: Packed,
    private readonly members: readonly number[],
  ) {
    const { south, north, west, east, middle, grams, counts } = summed(all, members);
    const { x: left, y: top } = project({ lat: north, lng: west });
    const { x: right, y: bottom } = project({ lat: south, lng: east });
    ({ x: this.x, y: this.y } = project(middle));
    this.grams = grams;
    this.counts = counts;
    this.extent = Math.max(right - left, bottom - top);
    this.bounds = { left, top, right, bottom };
  }

  get size(): number {
    return this.members.length;
  }

  spots(): Spot[] {
    return this.members.map((member) => this.all.spots[member] as Spot);
  }

  /** The largest cells in the frame that `isWhole` accepts, given their extent in pixels. */
  within(frame: Frame, isWhole: (pixels: number, count: number) => boolean): Cell[] {
    const reachX = frame.width / 2 / frame.scale;
    const reachY = frame.height / 2 / frame.scale;
    const found: Cell[] = [];
    const visit = (cell: Cell) => {
      const { left, top, right, bottom } = cell.bounds;
      if (cell.size === 0 || left > frame.x + reachX || right < frame.x - reachX) return;
      if (top > frame.y + reachY || bottom < frame.y - reachY) return;
      const pixels = cell.extent * frame.scale;
      if (pixels < 1 || isWhole(pixels, cell.size)) found.push(cell);
      else cell.divided().forEach(visit);
    };
    visit(this);
    return found;
  }

  private divided(): Cell[] {
    if (this.quarters) return this.quarters;
    const { left, top } = this.bounds;
    const { lat, lng } = unproject({ x: left + this.extent / 2, y: top + this.extent / 2 });
    const { lats, lngs } = this.all;
    const quarters: number[][] = [[], [], [], []];
    this.members.forEach((member) => {
      const quarter = ((lngs[member] ?? 0) > lng ? 1 : 0) + ((lats[member] ?? 0) < lat ? 2 : 0);
      quarters[quarter]?.push(member);
    });
    return (this.quarters = quarters.map((members) => new Cell(this.all, members)));
  }
}

function summed({ lats, lngs, grams: weights, ranks }: Packed, members: readonly number[]) {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  let [latSum, lngSum, grams] = [0, 0, 0];
  const counts = MARKS.map(() => 0);
  for (let at = 0; at < members.length; at++) {
    const member = members[at] ?? 0;
    const lat = lats[member] ?? 0;
    const lng = lngs[member] ?? 0;
    const rank = ranks[member] ?? 0;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    latSum += lat;
    lngSum += lng;
    grams += weights[member] ?? 0;
    counts[rank] = (counts[rank] ?? 0) + 1;
  }
  const middle = { lat: latSum / members.length, lng: lngSum / members.length };
  return { south, north, west, east, middle, grams, counts };
}

export function indexOf(spots: readonly Spot[]): Cell {
  const { length } = spots;
  const [lats, lngs] = [new Float64Array(length), new Float64Array(length)];
  const [grams, ranks] = [new Uint32Array(length), new Uint8Array(length)];
  const members = spots.map((spot, member) => {
    lats[member] = spot.lat;
    lngs[member] = spot.lng;
    grams[member] = gramsAt(spot);
    ranks[member] = rankOf(spot);
    return member;
  });
  return new Cell({ spots, lats, lngs, grams, ranks }, members);
}

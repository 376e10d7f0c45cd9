import type { LatLng } from '@/domain/geometry';
import { GRADES, type Dig, type Harvest } from '@/domain/rows';

import { project, type Frame, type Point } from './projection';

/** How finds are told apart on the map, best first. */
export const MARKS = [...GRADES, 'none', 'spoiled'] as const;
export type Mark = (typeof MARKS)[number];

/** A harvest, or a dig that brought up a rotten or unripe truffle, on the Mercator square. */
export interface Spot extends Point {
  grams: number;
  /** Its place among the `MARKS`. */
  rank: number;
  find: (Harvest | Dig) & LatLng;
}

export const markOf = ({ rank }: { rank: number }): Mark => MARKS[rank] ?? 'none';

export const bestFirst = (a: Spot, b: Spot) => b.grams - a.grams || a.rank - b.rank;

const spotsByDay = new WeakMap<object, Spot[]>();

/** Of one day's rows, and remembered, so that a save projects only its own day again. */
export function spotsOf(rows: readonly (Harvest | Dig)[]): Spot[] {
  let spots = spotsByDay.get(rows);
  if (spots) return spots;
  spotsByDay.set(rows, (spots = []));
  for (const row of rows) {
    const isWeighed = 'weightG' in row;
    if (row.lat === null || !(isWeighed || row.condition)) continue;
    const find = row as Spot['find'];
    const { x, y } = project(find);
    const rank = MARKS.indexOf(isWeighed ? (row.grade ?? 'none') : 'spoiled');
    spots.push({ x, y, grams: isWeighed ? row.weightG : 0, rank, find });
  }
  return spots;
}

/**
 * A spatial index: a quadtree whose cells know their sums, and are divided only when a view looks
 * into them. A drawing then costs what is on the screen, however many finds lie behind it.
 */
export class Cell {
  /** The middle of its spots. */
  readonly x: number;
  readonly y: number;
  readonly grams: number;
  /** How many it has of each of the `MARKS`. */
  readonly counts = MARKS.map(() => 0);
  /** The longer side of its bounds. */
  readonly extent: number;
  private readonly bounds: Record<'left' | 'top' | 'right' | 'bottom', number>;
  private quarters: Cell[] | undefined;

  constructor(readonly spots: readonly Spot[]) {
    let [left, top, right, bottom, x, y, grams] = [1, 1, 0, 0, 0, 0, 0];
    for (const spot of spots) {
      left = Math.min(left, spot.x);
      right = Math.max(right, spot.x);
      top = Math.min(top, spot.y);
      bottom = Math.max(bottom, spot.y);
      this.counts[spot.rank] = (this.counts[spot.rank] ?? 0) + 1;
      x += spot.x;
      y += spot.y;
      grams += spot.grams;
    }
    this.x = x / spots.length;
    this.y = y / spots.length;
    this.grams = grams;
    this.extent = Math.max(right - left, bottom - top);
    this.bounds = { left, top, right, bottom };
  }

  /** The largest cells in the frame that `isWhole` accepts, given their extent in pixels. */
  within(frame: Frame, isWhole: (pixels: number, count: number) => boolean): Cell[] {
    const reachX = frame.width / 2 / frame.scale;
    const reachY = frame.height / 2 / frame.scale;
    const found: Cell[] = [];
    const visit = (cell: Cell) => {
      const { left, top, right, bottom } = cell.bounds;
      if (cell.spots.length === 0 || left > frame.x + reachX || right < frame.x - reachX) return;
      if (top > frame.y + reachY || bottom < frame.y - reachY) return;
      const pixels = cell.extent * frame.scale;
      if (pixels < 1 || isWhole(pixels, cell.spots.length)) found.push(cell);
      else cell.divided().forEach(visit);
    };
    visit(this);
    return found;
  }

  private divided(): Cell[] {
    if (this.quarters) return this.quarters;
    const { left, top } = this.bounds;
    const [middleX, middleY] = [left + this.extent / 2, top + this.extent / 2];
    const quarters: Spot[][] = [[], [], [], []];
    for (const spot of this.spots) {
      quarters[Number(spot.x > middleX) + 2 * Number(spot.y > middleY)]?.push(spot);
    }
    return (this.quarters = quarters.map((spots) => new Cell(spots)));
  }
}

export function indexOf(days: readonly (readonly Spot[])[]): Cell {
  return new Cell(([] as Spot[]).concat(...days));
}

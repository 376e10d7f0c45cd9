import { perView } from './perView';
import { PIN_RADIUS } from './pinShapes';
import { onScreen, type Frame, type Point } from './projection';
import type { Cell } from './quadtree';
import { bestFirst, type Spot } from './spots';

/** Crowded ground is summed in patches this wide, so that it is not a carpet of small counts. */
const PATCH = 72;
const CROWD = 8;
const GAP = 2;

/** One pin, or a count of finds that would cover each other. In pixels of the frame. */
export interface Cluster extends Point {
  count: number;
  /** Of its best find. */
  rank: number;
  cells: Cell[];
}

export const radiusOf = ({ count }: { count: number }) =>
  count === 1 ? PIN_RADIUS + 1 : 9 + 2.5 * String(count).length;

const gapBetween = (cluster: Cluster, point: Point) =>
  Math.hypot(cluster.x - point.x, cluster.y - point.y) - radiusOf(cluster);

function gather(frame: Frame, index: Cell): Cluster[] {
  const cells = index
    .within(frame, (pixels, count) => pixels < (count > CROWD ? PATCH : PIN_RADIUS))
    .sort((a, b) => b.size - a.size);
  const clusters: Cluster[] = [];
  for (const cell of cells) {
    const { x, y } = onScreen(frame, cell);
    const own = {
      x,
      y,
      count: cell.size,
      rank: cell.counts.findIndex(Boolean),
      cells: [cell],
    };
    const reach = radiusOf(own) + GAP;
    const host = clusters.find(
      (other) =>
        Math.abs(other.x - x) < PATCH &&
        Math.abs(other.y - y) < PATCH &&
        gapBetween(other, own) < reach,
    );
    if (host) {
      host.count += own.count;
      host.rank = Math.min(host.rank, own.rank);
      host.cells.push(cell);
    } else clusters.push(own);
  }
  return clusters;
}

/** Every find in the frame is in exactly one. */
export const clustersIn = perView(gather);

/** How far beside a pin a thumb may land. */
const REACH = 16;

/** The finds under a touch, heaviest first: of the clusters that it hit, or else of those beside it. */
export function spotsUnder(clusters: readonly Cluster[], touch: Point, reach = REACH): Spot[] {
  const hit = clusters.filter((cluster) => gapBetween(cluster, touch) <= 0);
  return (hit.length > 0 ? hit : clusters.filter((cluster) => gapBetween(cluster, touch) < reach))
    .flatMap(({ cells }) => cells.flatMap((cell) => cell.spots()))
    .sort(bestFirst);
}

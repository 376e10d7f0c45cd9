import { lengthM, type LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import type { Dig } from '@/domain/rows';
import { groupBy, sumOf } from '@/domain/totals';
import { treeKey } from '@/domain/trees';

const WITHIN_M = 30;
const OFFERED = 4;
const METRES_PER_DEGREE = 110_000;

type Hole = Pick<Dig, 'lat' | 'lng' | 'accuracyM' | 'plotId' | 'tree'>;

/** A tree is taken to stand in the middle of its finds. The nearest comes first. */
export function nearbyTrees(
  days: readonly { rows: readonly Hole[] }[],
  plotId: string | null,
  here: LatLng,
): { tree: string; metres: number }[] {
  const latSpan = WITHIN_M / METRES_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((here.lat * Math.PI) / 180);
  const near: (LatLng & { tree: string })[] = [];
  for (const { rows } of days) {
    for (const { lat, lng, accuracyM, tree, plotId: itsPlot } of rows) {
      if (!tree || lat === null || lng === null || itsPlot !== plotId) continue;
      // The cheap test spares nearly every find of a large farm the exact one.
      if (Math.abs(lat - here.lat) > latSpan || Math.abs(lng - here.lng) > lngSpan) continue;
      if ((accuracyM ?? 0) > LIMITS.warnAccuracyM) continue;
      if (lengthM([here, { lat, lng }]) <= WITHIN_M) near.push({ lat, lng, tree });
    }
  }
  return [...groupBy(near, ({ tree }) => treeKey(tree) ?? tree)]
    .map(([tree, holes]) => {
      const mean = (axis: keyof LatLng) => sumOf(holes, (hole) => hole[axis]) / holes.length;
      return { tree, metres: lengthM([here, { lat: mean('lat'), lng: mean('lng') }]) };
    })
    .sort((a, b) => a.metres - b.metres)
    .slice(0, OFFERED);
}

import type { LatLng } from '@/domain/geometry';
import type { Dig, Harvest } from '@/domain/rows';
import { useDays, useRows } from '@/stores/rows';

import { isSpot } from './spots';

/**
 * The places that show where the farm is. One stray fix would shrink it to a dot, so finds count
 * only while it has no boundaries, and then those of the latest day.
 */
export function useFarmOutline(): readonly LatLng[] {
  const corners = useRows('plots').flatMap(({ polygon }) => polygon);
  const days = useDays('harvests');
  if (corners.length > 0) return corners;
  const latest: readonly (Harvest | Dig)[] = days.find(({ rows }) => rows.some(isSpot))?.rows ?? [];
  return latest.filter(isSpot);
}

import type { LatLng } from '@/domain/geometry';
import { useDays, useRows } from '@/stores/rows';

import { spotsOf } from './spots';

/**
 * The places that show where the farm is. One stray fix would shrink it to a dot, so finds count
 * only while it has no boundaries, and then those of the latest day.
 */
export function useFarmOutline(): readonly LatLng[] {
  const corners = useRows('plots').flatMap(({ polygon }) => polygon);
  const days = useDays('harvests');
  if (corners.length > 0) return corners;
  const latest = days.find(({ rows }) => spotsOf(rows).length > 0);
  return latest ? spotsOf(latest.rows).map(({ find }) => find) : corners;
}

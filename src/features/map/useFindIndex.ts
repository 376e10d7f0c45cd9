import { useMemo } from 'react';

import type { DayRange } from '@/domain/calendar';
import { useDays } from '@/stores/rows';

import { indexFinds, type FindFilter } from './filter';

export const ALL_DAYS: DayRange = { from: '0000-01-01', to: '9999-12-31' };

/** Built again only when the finds, the days or the filter change. */
export function useFindIndex({ from, to }: DayRange, filter?: FindFilter) {
  const harvests = useDays('harvests');
  const digs = useDays('digs');
  return useMemo(
    () => indexFinds([...harvests, ...digs], { from, to }, filter),
    [harvests, digs, from, to, filter],
  );
}

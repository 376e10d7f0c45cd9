import { useEffect } from 'react';

import { isDay, seasonOf } from '@/domain/calendar';
import type { Transaction } from '@/domain/rows';
import { useSeason } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

/** The season in view. It follows a transaction saved into another, which would seem lost. */
export function useSeasonOfAccounts(transactions: readonly Transaction[]) {
  const { queue } = useWorkspace().local;
  const { seasonStartMonth } = useFarm();
  const season = useSeason(transactions.map(({ date }) => ({ day: date })));
  const { choose } = season;

  useEffect(() => {
    const known = new Set(queue.list().map(({ key }) => key));
    return queue.subscribe((touched) => {
      for (const { key, table, payload } of touched) {
        if (table !== 'transactions' || known.has(key)) continue;
        known.add(key);
        const { date } = payload;
        if (typeof date === 'string' && isDay(date)) choose(seasonOf(date, seasonStartMonth));
      }
    });
  }, [queue, choose, seasonStartMonth]);

  return season;
}

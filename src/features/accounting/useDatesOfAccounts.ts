import equal from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';

import { showToast } from '@/components/Toast';
import { useT } from '@/core/i18n';
import {
  isDay,
  isWithin,
  seasonLabel,
  seasonOf,
  seasonRange,
  type Day,
  type DayRange,
} from '@/domain/calendar';
import type { Transaction } from '@/domain/rows';
import { useSeason } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useWorkspace } from '@/stores/workspace';

/** The dates in view: a season, a range, or all. They follow a transaction saved outside them. */
export function useDatesOfAccounts(transactions: readonly Transaction[]) {
  const t = useT();
  const { queue } = useWorkspace().local;
  const { seasonStartMonth } = useFarm();
  const season = useSeason(transactions.map(({ date }) => ({ day: date })));
  const [other, setOther] = useState<{ range: DayRange | null }>();
  const { range } = other ?? season;

  function choose(days: DayRange | null) {
    const start = days && seasonOf(days.from, seasonStartMonth);
    if (start === null || !equal(days, seasonRange(start, seasonStartMonth)))
      return setOther({ range: days });
    setOther(undefined);
    season.choose(start);
  }

  const follow = useEffectEvent((date: Day) => {
    if (!range || isWithin(date, range)) return;
    const savedIn = seasonOf(date, seasonStartMonth);
    choose(seasonRange(savedIn, seasonStartMonth));
    showToast(t('accounting.savedIn', { season: seasonLabel(savedIn, seasonStartMonth) }));
  });
  useEffect(() => {
    const known = new Set(queue.list().map(({ key }) => key));
    return queue.subscribe((touched) => {
      for (const { key, table, payload } of touched) {
        if (table !== 'transactions' || known.has(key)) continue;
        known.add(key);
        if (typeof payload.date === 'string' && isDay(payload.date)) follow(payload.date);
      }
    });
  }, [queue]);

  return { range, choose, season: other ? undefined : season };
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Day } from '@/domain/calendar';

import { NO_FILTERS, type Filters } from './filters';

/** What the user has chosen to look at. A link with `?plot=` starts afresh on that plot. */
export function useNotebookView() {
  const { plot } = useLocalSearchParams<{ plot?: string }>();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [calendarDay, showCalendar] = useState<Day | null>(null);
  const [linkedPlot, setLinkedPlot] = useState<string>();
  if (plot !== linkedPlot) {
    setLinkedPlot(plot);
    if (plot) {
      setFilters({ ...NO_FILTERS, plotId: plot });
      showCalendar(null);
    }
  }

  function changeFilters(change: Partial<Filters>) {
    setFilters((before) => ({ ...before, ...change }));
    // Forgetting the link lets the same one work a second time.
    if (plot) router.setParams({ plot: undefined });
  }

  return { filters, changeFilters, calendarDay, showCalendar };
}

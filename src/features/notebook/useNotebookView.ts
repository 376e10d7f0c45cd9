import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { dayOf, type Day } from '@/domain/calendar';
import { useFarm } from '@/stores/farm';
import { useDays, useRow } from '@/stores/rows';

import { mergeDays, type NotebookDay } from './days';
import { createFilter, isFiltered, NO_FILTERS, type Filters } from './filters';
import { listItems } from './listItems';
import { monthAround } from './monthGrid';
import type { Names } from './search';

/** The list is laid out this many days deep, and deeper as it is scrolled. */
const FIRST_DAYS = 40;

export interface JustSaved {
  ids: readonly string[];
  /** The filters hid the entries, and were cleared. */
  cleared: boolean;
}

interface View {
  filters: Filters;
  searching: boolean;
  /** Null for the list of all days. */
  calendarDay: Day | null;
  depth: number;
  justSaved: JustSaved | null;
}

const AT_TOP = { depth: FIRST_DAYS, justSaved: null };
const FRESH: View = { ...AT_TOP, filters: NO_FILTERS, searching: false, calendarDay: null };

/** The calendar chooses the dates itself. */
const filtersInForce = ({ filters, calendarDay }: View): Filters =>
  calendarDay ? { ...filters, range: null } : filters;

/** The least change to a view that puts entries of one day in its list. */
function showing(view: View, ids: string[], day: Day, days: NotebookDay[], names: Names): View {
  const index = days.findIndex((page) => page.day === day);
  const [page] = createFilter(filtersInForce(view), names)(days.slice(index, index + 1));
  const cleared = !page?.activities.some(({ id }) => ids.includes(id));
  return {
    ...(cleared ? FRESH : view),
    calendarDay: view.calendarDay && day,
    depth: index + FIRST_DAYS,
    justSaved: { ids, cleared },
  };
}

/** Calls `follow` while rendering, once for each new value of a link's parameter. */
function useLink(value: string | undefined, follow: (value: string) => void) {
  const [followed, setFollowed] = useState<string>();
  if (value === followed) return;
  setFollowed(value);
  if (value) follow(value);
}

const useEveryDay = () => mergeDays(useDays('harvests'), useDays('activities'));

function useFilter(view: View, names: Names) {
  const { typeId, plotId, authorId, range, query } = filtersInForce(view);
  // The search box takes each key at once, and the list follows.
  const settledQuery = useDeferredValue(query);
  return createFilter({ typeId, plotId, authorId, range, query: settledQuery }, names);
}

/**
 * What the user has chosen to look at, and the entries that answer it.
 * A link with `?plot=` starts afresh on that plot; `?saved=` names new entries, joined by `_`.
 */
export function useNotebookView(names: Names) {
  const { timeZone } = useFarm();
  const { plot, saved } = useLocalSearchParams<{ plot?: string; saved?: string }>();
  const [view, setView] = useState(FRESH);
  const [openDays, setOpenDays] = useState<readonly Day[]>([]);
  const everyDay = useEveryDay();
  const savedEntry = useRow('activities', saved?.split('_')[0]);

  useLink(plot, (plotId) => setView({ ...FRESH, filters: { ...NO_FILTERS, plotId } }));
  useLink(savedEntry && saved, (ids) => {
    if (savedEntry?.deletedAt !== null) return;
    const day = dayOf(savedEntry.occurredAt, timeZone);
    setView(showing(view, ids.split('_'), day, everyDay, names));
  });

  const { calendarDay, depth } = view;
  const filter = useFilter(view, names);
  const matching = filter(calendarDay ? monthAround(calendarDay, everyDay) : everyDay);
  const shown = calendarDay ? matching.filter(({ day }) => day === calendarDay) : matching;
  const items = listItems(shown.slice(0, depth), openDays);

  function change(changes: Partial<View>) {
    setView((before) => ({ ...before, ...AT_TOP, ...changes }));
    // Forgetting the link lets the same one work a second time.
    if (plot) router.setParams({ plot: undefined });
  }

  return {
    ...view,
    filtered: isFiltered(filtersInForce(view)),
    everyDay,
    /** Under the calendar, its whole month. */
    matching,
    shown,
    /** The calendar heads its day itself. */
    items: calendarDay ? items.slice(1) : items,
    change,
    deepen: () => {
      if (depth < shown.length) setView((before) => ({ ...before, depth: depth * 2 }));
    },
    toggleDay: (day: Day) =>
      setOpenDays((open) =>
        open.includes(day) ? open.filter((one) => one !== day) : [...open, day],
      ),
  };
}

import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type Dispatch, type SetStateAction } from 'react';

import type { NotebookDay } from '@/core/notebook/days';
import {
  createFilter,
  filtersFromParams,
  isFiltered,
  NO_FILTERS,
  type FilterParams,
  type Filters,
} from '@/core/notebook/filters';
import type { Grouping } from '@/core/notebook/groups';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { dayOf, isWithin, type Day } from '@/domain/calendar';
import { useFarm, useToday } from '@/stores/farm';
import { useRow } from '@/stores/rows';

import { sameMonth } from './monthGrid';
import { useEveryDay } from './useNotebook';

/** The list is laid out this many days deep, and deeper as it is scrolled. */
const FIRST_DAYS = 40;

export const MODES = ['list', 'calendar', 'summary'] as const;

export interface JustSaved {
  ids: readonly string[];
  /** The filters hid the entries, and were cleared. */
  cleared: boolean;
}

interface View {
  mode: (typeof MODES)[number];
  filters: Filters;
  searching: boolean;
  /** The day picked in the calendar, until the filters change. */
  picked: Day | null;
  /** The days whose finds are unfolded. */
  openDays: readonly Day[];
  grouping: Grouping;
  /** The filters of the Summary whose row opened this list. */
  summarised: Filters | null;
  depth: number;
  justSaved: JustSaved | null;
}

const AT_TOP = { depth: FIRST_DAYS, justSaved: null, summarised: null };
const FRESH: View = {
  ...AT_TOP,
  mode: 'list',
  filters: NO_FILTERS,
  searching: false,
  picked: null,
  openDays: [],
  grouping: 'plot',
};

/** The calendar opens where the filtered entries are, and on today if they are this month's. */
function openingDay({ filters }: View, matching: readonly NotebookDay[], today: Day): Day {
  const { range } = filters;
  if (!isFiltered(filters)) return today;
  if (range && !isWithin(today, range)) return matching[0]?.day ?? range.from;
  return matching.some(({ day }) => sameMonth(day, today)) ? today : (matching[0]?.day ?? today);
}

/** The least change to a view that puts entries of one day in its list. */
function showing(
  view: View,
  ids: string[],
  day: Day,
  days: NotebookDay[],
  words: Vocabulary,
): View {
  const index = days.findIndex((page) => page.day === day);
  const [page] = createFilter(view.filters, words)(days.slice(index, index + 1));
  const cleared = !page?.activities.some(({ id }) => ids.includes(id));
  return {
    ...(cleared ? FRESH : view),
    mode: view.mode === 'calendar' ? 'calendar' : 'list',
    picked: day,
    depth: index + FIRST_DAYS,
    justSaved: { ids, cleared },
  };
}

type Link = FilterParams & { view?: string };

function linkedView(link: Link): View {
  const filters = filtersFromParams(link);
  const { range, query } = filters;
  return {
    ...FRESH,
    filters,
    mode: MODES.find((mode) => mode === link.view) ?? 'list',
    searching: query !== '',
    openDays: range && range.from === range.to ? [range.from] : [],
  };
}

/** Calls `follow` while rendering, once for each new value of a link's parameter. */
function useLink(value: string | undefined, follow: (value: string) => void) {
  const [followed, setFollowed] = useState<string>();
  if (value === followed) return;
  setFollowed(value);
  if (value) follow(value);
}

/**
 * What the user has chosen to look at, and the entries that answer it. A link with filters or
 * `view` starts afresh on those; `saved` names new entries, joined by `_`.
 */
export function useNotebookView(vocabulary: Vocabulary) {
  const { timeZone } = useFarm();
  const today = useToday();
  const { saved, ...link } = useLocalSearchParams<Link & { saved?: string }>();
  const linked = Object.entries(link).filter(([, value]) => value !== undefined);
  const [view, setView] = useState(FRESH);
  const everyDay = useEveryDay();
  const savedEntry = useRow('activities', saved?.split('_')[0]);

  useLink(linked.join() || undefined, () => setView(linkedView(link)));
  useLink(savedEntry && saved, (ids) => {
    if (savedEntry?.deletedAt !== null) return;
    const day = dayOf(savedEntry.occurredAt, timeZone);
    setView(showing(view, ids.split('_'), day, everyDay, vocabulary));
  });

  const { filters, undated, matching } = useFiltered(view.filters, everyDay, vocabulary);
  const calendarDay =
    view.mode === 'calendar' ? (view.picked ?? openingDay(view, matching, today)) : null;
  const shown = calendarDay ? matching.filter(({ day }) => day === calendarDay) : matching;

  const { show, toggleDay } = useViewChanges(setView, linked.map(([key]) => key).join());

  return {
    ...view,
    /** The filters that the entries below answer. They follow the search box a moment later. */
    applied: filters,
    everyDay,
    undated,
    matching,
    calendarDay,
    shown,
    show,
    toggleDay,
    deepen: () => {
      if (view.depth < shown.length) setView((before) => ({ ...before, depth: view.depth * 2 }));
    },
  };
}

/** Apart from the view, so that they stay the same and a key in the search box redraws no row. */
function useViewChanges(setView: Dispatch<SetStateAction<View>>, linkedKeys: string) {
  function change(changesTo: (before: View) => Partial<View>) {
    setView((before) => ({ ...before, ...changesTo(before) }));
    // Forgetting the link lets the same one work a second time.
    if (!linkedKeys) return;
    router.setParams(Object.fromEntries(linkedKeys.split(',').map((key) => [key, undefined])));
  }
  return {
    /** Starts again from the top, with other entries or in another mode. */
    show: (changes: Partial<View>) => change(() => ({ ...AT_TOP, picked: null, ...changes })),
    toggleDay: (day: Day) =>
      change(({ openDays }) => ({
        openDays: openDays.includes(day)
          ? openDays.filter((one) => one !== day)
          : [...openDays, day],
      })),
  };
}

export type NotebookView = ReturnType<typeof useNotebookView>;

function useFiltered(chosen: Filters, everyDay: NotebookDay[], vocabulary: Vocabulary) {
  // The search box takes each key at once, and the entries follow.
  const query = useDeferredValue(chosen.query);
  const { typeId, plotId, authorId, dogId, species, grade, tree, range } = chosen;
  const withoutDates = {
    typeId,
    plotId,
    authorId,
    dogId,
    species,
    grade,
    tree,
    query,
    range: null,
  };
  const undated = createFilter(withoutDates, vocabulary)(everyDay);
  const matching = range ? undated.filter(({ day }) => isWithin(day, range)) : undated;
  return { filters: { ...withoutDates, range }, undated, matching };
}

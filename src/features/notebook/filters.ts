import { searchText } from '@/core/searchText';
import { isWithin, type DayRange } from '@/domain/calendar';
import type { Activity, Harvest } from '@/domain/rows';

import type { NotebookDay } from './days';

/** Stands among the activity types' ids in the type filter. */
export const HARVEST_TYPE = 'harvest';
/** Stands among the plots' ids for entries without one. */
export const NO_PLOT = 'none';

export interface Filters {
  typeId: string | null;
  plotId: string | null;
  authorId: string | null;
  range: DayRange | null;
  query: string;
}

export const NO_FILTERS: Filters = {
  typeId: null,
  plotId: null,
  authorId: null,
  range: null,
  query: '',
};

export const isFiltered = (filters: Filters): boolean => Object.values(filters).some(Boolean);

/** The names of types, plots and dogs by id, and of harvests under `HARVEST_TYPE`. */
export type Names = ReadonlyMap<string, string>;

function createSearch(query: string, names: Names) {
  const wanted = searchText(query.trim());
  // Entries repeat a few texts many times over, so each is compared once.
  const verdicts = new Map<string, boolean>();
  function says(text: unknown): boolean {
    if (typeof text !== 'string') return false;
    let verdict = verdicts.get(text);
    if (verdict === undefined) verdicts.set(text, (verdict = searchText(text).includes(wanted)));
    return verdict;
  }
  const named = new Set<string | null>();
  for (const [id, name] of names) if (says(name)) named.add(id);
  const common = (entry: Harvest | Activity) =>
    !wanted || named.has(entry.plotId) || says(entry.notes);
  return {
    find: (find: Harvest) =>
      common(find) ||
      named.has(HARVEST_TYPE) ||
      named.has(find.dogId) ||
      says(find.tree) ||
      says(find.species),
    activity: (activity: Activity) =>
      common(activity) || named.has(activity.typeId) || Object.values(activity.values).some(says),
  };
}

export function applyFilters(
  days: readonly NotebookDay[],
  { typeId, plotId, authorId, range, query }: Filters,
  names: Names,
): readonly NotebookDay[] {
  const within = range ? days.filter(({ day }) => isWithin(day, range)) : days;
  if (!typeId && !plotId && !authorId && !query) return within;

  const search = createSearch(query, names);
  const fits = (entry: Harvest | Activity, type: string) =>
    (!typeId || type === typeId) &&
    (!plotId || (entry.plotId ?? NO_PLOT) === plotId) &&
    (!authorId || entry.createdBy === authorId);
  return within
    .map(({ day, finds, activities }) => ({
      day,
      finds: finds.filter((find) => fits(find, HARVEST_TYPE) && search.find(find)),
      activities: activities.filter((one) => fits(one, one.typeId) && search.activity(one)),
    }))
    .filter(({ finds, activities }) => finds.length + activities.length > 0);
}

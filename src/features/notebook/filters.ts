import { isWithin, type DayRange } from '@/domain/calendar';
import type { Activity, Harvest } from '@/domain/rows';

import type { NotebookDay } from './days';
import { createSearch, HARVEST_TYPE, type Names } from './search';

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

export const isFiltered = ({ query, ...choices }: Filters): boolean =>
  query.trim() !== '' || Object.values(choices).some(Boolean);

/** A day's list is replaced only when it changes, so a save or a sync costs just that day. */
function onceForEachList<Row>(narrow: (rows: readonly Row[]) => readonly Row[]) {
  const results = new WeakMap<readonly Row[], readonly Row[]>();
  return (rows: readonly Row[]) => {
    if (rows.length === 0) return rows;
    let result = results.get(rows);
    if (!result) results.set(rows, (result = narrow(rows)));
    return result;
  };
}

/** Gives the days that hold a matching entry, each with only those entries. */
export function createFilter(filters: Filters, names: Names) {
  const { typeId, plotId, authorId, range, query } = filters;
  const search = createSearch(query, names);
  const fits = (entry: Harvest | Activity) =>
    (!plotId || (entry.plotId ?? NO_PLOT) === plotId) &&
    (!authorId || entry.createdBy === authorId);

  const narrowFinds = onceForEachList<Harvest>((finds) => {
    if (typeId && typeId !== HARVEST_TYPE) return [];
    return plotId || authorId ? search(finds).filter(fits) : search(finds);
  });
  const narrowActivities = onceForEachList<Activity>((activities) =>
    search(activities).filter((one) => (!typeId || one.typeId === typeId) && fits(one)),
  );

  return (days: readonly NotebookDay[]): readonly NotebookDay[] => {
    if (!isFiltered(filters)) return days;
    return (range ? days.filter(({ day }) => isWithin(day, range)) : days)
      .map(({ day, finds, activities }) => ({
        day,
        finds: narrowFinds(finds),
        activities: narrowActivities(activities),
      }))
      .filter(({ finds, activities }) => finds.length + activities.length > 0);
  };
}

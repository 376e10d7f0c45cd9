import { daysBetween, isDay, isWithin, type DayRange } from '@/domain/calendar';
import { onceForEach } from '@/domain/remembered';
import { treeKey } from '@/domain/trees';

import { countOf, datedOnly, type Entry, type NotebookDay } from './days';
import { FACET_NAMES, FACETS, NONE, type Facet } from './facets';
import { searchTests } from './search';
import { facetText, type Vocabulary } from './vocabulary';

export type Filters = { [Name in Facet]?: string | null | undefined } & {
  range: DayRange | null;
  query: string;
};

export const NO_FILTERS: Filters = { range: null, query: '' };

export const isFiltered = ({ query, ...choices }: Filters): boolean =>
  query.trim() !== '' || Object.values(choices).some(Boolean);

const MONTH_DAYS = 31;

function pagesWithin(days: readonly NotebookDay[], range: DayRange) {
  const pages = days.filter(({ day }) => isWithin(day, range));
  return daysBetween(range.from, range.to) < MONTH_DAYS ? datedOnly(pages) : pages;
}

/** Gives the days that hold a matching entry, each with only those entries. */
export function createFilter(filters: Filters, vocabulary: Vocabulary) {
  const { range, query } = filters;
  const tests = FACET_NAMES.filter((facet) => filters[facet]).map(
    (facet) => (entry: Entry) => FACETS[facet](entry) === filters[facet],
  );
  if (query.trim()) tests.push(...searchTests(query, vocabulary));
  const passing = onceForEach((rows: readonly Entry[]) =>
    tests.reduce((left, test) => left.filter(test), rows),
  );
  const narrow = <Row extends Entry>(rows: readonly Row[]) => passing(rows) as readonly Row[];

  return (days: readonly NotebookDay[]): readonly NotebookDay[] => {
    const dated = range ? pagesWithin(days, range) : days;
    if (tests.length === 0) return dated;
    return dated
      .map(({ day, finds, spoiled, activities }) => ({
        day,
        finds: narrow(finds),
        spoiled: narrow(spoiled),
        activities: narrow(activities),
      }))
      .filter((page) => countOf([page]) > 0);
  };
}

/** The filters other than the dates, in words, or '' for none. */
export function filterTexts(filters: Filters, vocabulary: Vocabulary): string {
  const named = FACET_NAMES.map(
    (facet) => filters[facet] && facetText(vocabulary, facet, filters[facet]),
  );
  const query = filters.query.trim();
  return [...named, query && `“${query}”`].filter(Boolean).join(' · ');
}

/** Filters as a link carries them, to the Log or to the export screen. */
export type FilterParams = Partial<
  Record<Exclude<Facet, 'plotId'> | 'plot' | 'from' | 'to' | 'query', string>
>;

export function filtersToParams({ range, plotId, ...rest }: Filters): FilterParams {
  const all = Object.entries({ ...rest, ...range, plot: plotId });
  return Object.fromEntries(all.filter(([, value]) => value));
}

export function filtersFromParams(params: FilterParams): Filters {
  const { typeId, plot, authorId, dogId, species, grade, tree, from, to, query = '' } = params;
  return {
    ...{ typeId, plotId: plot, authorId, dogId, species, grade, query: String(query) },
    tree: tree === NONE ? NONE : treeKey(tree?.toString()),
    range: isDay(from) && isDay(to) ? { from, to } : null,
  };
}

import { seasonRange, type DayRange, type Season } from '@/domain/calendar';
import { remembered } from '@/domain/remembered';
import { GRADES, type Dig, type Harvest, type Plot } from '@/domain/rows';
import { daysBySeason, daysByWeek, gramsOf, groupBy, rowsOf } from '@/domain/totals';

import { datedOnly, listsOf, type Entry, type NotebookDay } from './days';
import { FACETS, NONE } from './facets';
import type { Filters } from './filters';

export const GROUPINGS = [
  'plot',
  'tree',
  'dog',
  'member',
  'species',
  'grade',
  'week',
  'season',
] as const;

export type Grouping = (typeof GROUPINGS)[number];

const FACET_OF = {
  plot: 'plotId',
  tree: 'tree',
  dog: 'dogId',
  member: 'authorId',
  species: 'species',
  grade: 'grade',
} as const;

/** A row of the Summary. */
export interface Group {
  key: string;
  /** Added to the filters in force, these give the group's entries. */
  filters: Partial<Filters>;
  season?: Season;
  finds: Harvest[];
  spoiled: Dig[];
  /** Its activities, by day. */
  work: NotebookDay[];
}

const whole = (days: readonly NotebookDay[]) => ({
  finds: rowsOf(listsOf(days, 'finds')),
  spoiled: rowsOf(listsOf(days, 'spoiled')),
  work: days.filter(({ activities }) => activities.length > 0),
});

export const allOf = (days: readonly NotebookDay[]): Group => ({
  key: '',
  filters: {},
  ...whole(days),
});

const within = (range: DayRange, chosen: DayRange | null): DayRange => ({
  from: chosen && chosen.from > range.from ? chosen.from : range.from,
  to: chosen && chosen.to < range.to ? chosen.to : range.to,
});

function byFacet(
  days: readonly NotebookDay[],
  facet: (typeof FACET_OF)[keyof typeof FACET_OF],
  always: readonly string[],
) {
  const valueOf = FACETS[facet];
  const groups: Group[] = [];
  const groupsOn = remembered((plotId: string) =>
    remembered((value: string) => {
      const filters = { ...(plotId && { plotId }), [facet]: value };
      const group = { ...allOf([]), key: `${plotId} ${value}`, filters };
      groups.push(group);
      return group;
    }),
  );
  const anywhere = groupsOn('');
  for (const value of always) anywhere(value);
  function groupOf(entry: Entry): Group | undefined {
    const value = valueOf(entry);
    if (value === undefined) return undefined;
    // Labels repeat from plot to plot, so a tree is a plot and a label.
    return (facet === 'tree' && value !== NONE ? groupsOn(FACETS.plotId(entry)) : anywhere)(value);
  }
  const addFind = (find: Harvest) => groupOf(find)?.finds.push(find);
  for (const { day, finds, spoiled, activities } of days) {
    finds.forEach(addFind);
    for (const dig of spoiled) groupOf(dig)?.spoiled.push(dig);
    for (const [group, own] of groupBy(activities, groupOf)) {
      group?.work.push({ day, finds: [], spoiled: [], activities: own });
    }
  }
  return groups;
}

interface Scope {
  range: DayRange | null;
  seasonStartMonth: number;
  /** These have a row even without an entry. */
  plotIds?: readonly string[];
}

/** Times run newest first and grades from the best. Anything else runs from the heaviest. */
export function groupsOf(days: readonly NotebookDay[], grouping: Grouping, scope: Scope): Group[] {
  const { range, seasonStartMonth: startMonth } = scope;
  if (grouping === 'season') {
    return daysBySeason(days, startMonth).map(({ season, days: own }) => ({
      key: String(season),
      season,
      filters: { range: within(seasonRange(season, startMonth), range) },
      ...whole(own),
    }));
  }
  if (grouping === 'week') {
    return daysByWeek(datedOnly(days), startMonth).map(({ week, days: own }) => ({
      key: week.from,
      filters: { range: within(week, range) },
      ...whole(own),
    }));
  }
  const facet = FACET_OF[grouping];
  const grades: readonly unknown[] = GRADES;
  const rank = ({ filters, finds }: Group) => {
    if (filters[facet] === NONE) return Number.MAX_SAFE_INTEGER;
    return facet === 'grade' ? grades.indexOf(filters.grade) : -gramsOf(finds);
  };
  return byFacet(days, facet, (facet === 'plotId' && scope.plotIds) || [])
    .map((group) => ({ group, rank: rank(group) }))
    .sort((a, b) => a.rank - b.rank || (a.group.key < b.group.key ? -1 : 1))
    .map(({ group }) => group);
}

/**
 * The plots whose area and trees a harvest is measured against: the one that is filtered, or else
 * the farm's. None for a single tree, which has no hectares, or for a search, which may name any.
 */
export function landOf(filters: Partial<Filters>, plots: ReadonlyMap<string, Plot>): Plot[] {
  if (filters.tree || filters.query?.trim()) return [];
  return [...plots.values()].filter(({ id }) => !filters.plotId || id === filters.plotId);
}

import equal from 'fast-deep-equal';

import { unpackRows } from '@/domain/columns';
import type { Fields } from '@/domain/edits';
import { declarationOf, writableColumns } from '@/domain/rows';
import { groupBy } from '@/domain/totals';

import { latestCommit } from '../sync/commits';
import { SHORT_PAGE_VERSIONS } from '../sync/pull';
import { selectColumns } from '../sync/tables';
import type { Plan, Planned } from './plans/plan';
import type { Step } from './steps';

/** Bounds the work for a file whose rows all have one date and weight. */
const MOST_COMPARED = 50;

/**
 * The rows of a sheet that the farm has under another id, since a column has been filled in or
 * chosen since. They agree with that entry in every field that both have.
 */
export async function twinsIn({ entries, layout }: Plan, step: Step): Promise<Set<Planned>> {
  const twins = new Set<Planned>();
  const table = entries[0]?.table;
  if (!table || table === 'plots' || !layout || layout.columns.id) return twins;
  const head = await step(latestCommit);
  if (!head.rowCounts[table]) return twins;

  const keyOf = (row: Fields) =>
    JSON.stringify(declarationOf(table).knownBy.map((key) => row[key]));
  const planned = new Set(entries.map(({ values }) => keyOf(values)));
  const stored = new Map<string, Fields>();
  for (let from = 0; from < head.version; from += SHORT_PAGE_VERSIONS) {
    const page = await step((access) =>
      selectColumns(access, table, { from, to: from + SHORT_PAGE_VERSIONS }),
    );
    for (const row of unpackRows(table, page)) if (planned.has(keyOf(row))) stored.set(row.id, row);
  }

  // Notes get corrected, unless they are all that an activity says. A species may be the default.
  const untelling = [table !== 'activities' && 'notes', !layout.columns.species && 'species'];
  const telling = writableColumns(table).filter((key) => !untelling.includes(key));
  // A value given for all rows, such as the plot, is how one file is told from another.
  const mayLack = (key: string) => !(key in layout.fill);
  const agree = (a: Fields, b: Fields) =>
    telling.every(
      (key) => equal(a[key], b[key]) || (mayLack(key) && (a[key] === null || b[key] === null)),
    );
  const unknown = groupBy(
    entries.filter(({ id }) => !stored.delete(id)),
    ({ values }) => keyOf(values),
  );
  for (const row of stored.values()) {
    const candidates = row.deletedAt === null ? (unknown.get(keyOf(row)) ?? []) : [];
    const place = candidates.slice(0, MOST_COMPARED).findIndex(({ values }) => agree(values, row));
    if (place >= 0) twins.add(candidates.splice(place, 1)[0] as Planned);
  }
  return twins;
}

import { searchText } from '@/core/searchText';
import type { Activity, Harvest } from '@/domain/rows';

/** Stands among the activity types' ids, in the type filter and in `Names`. */
export const HARVEST_TYPE = 'harvest';

/** The names of types, plots and dogs by id, and of species by Latin name. */
export type Names = ReadonlyMap<string, string>;

type Entry = Harvest | Activity;

/** Whether `named` holds for an id that the entry refers to, or `says` for one of its texts. */
function mentions(
  entry: Entry,
  named: (id: string | null) => boolean,
  says: (text: unknown) => boolean,
): boolean {
  if (named(entry.plotId) || says(entry.notes)) return true;
  return 'typeId' in entry
    ? named(entry.typeId) || Object.values(entry.values).some(says)
    : named(HARVEST_TYPE) ||
        named(entry.dogId) ||
        named(entry.species) ||
        says(entry.tree) ||
        says(entry.species);
}

interface Digest {
  ids: (string | null)[];
  text: string;
}

const digests = new WeakMap<readonly Entry[], Digest>();

/** All that a day's entries mention. Kept with the day, it lets a search skip most days whole. */
function digestOf(entries: readonly Entry[]): Digest {
  let digest = digests.get(entries);
  if (!digest) {
    const ids = new Set<string | null>();
    const texts = new Set<string>();
    const noteId = (id: string | null) => !ids.add(id);
    const noteText = (text: unknown) => typeof text === 'string' && !texts.add(text);
    for (const entry of entries) mentions(entry, noteId, noteText);
    digest = { ids: [...ids], text: searchText([...texts].join('\n')) };
    digests.set(entries, digest);
  }
  return digest;
}

function searchFor(term: string, names: Names) {
  // Entries repeat a few texts many times over, so each is compared once.
  const verdicts = new Map<string, boolean>();
  function says(text: unknown): boolean {
    if (typeof text !== 'string') return false;
    let verdict = verdicts.get(text);
    if (verdict === undefined) verdicts.set(text, (verdict = searchText(text).includes(term)));
    return verdict;
  }
  const namedIds = new Set<string | null>();
  for (const [id, name] of names) if (says(name)) namedIds.add(id);
  const named = (id: string | null) => namedIds.has(id);
  return {
    inDay: ({ ids, text }: Digest) => ids.some(named) || text.includes(term),
    inEntry: (entry: Entry) => mentions(entry, named, says),
  };
}

/**
 * Narrows a day's entries to those that mention every word of the query, in any order.
 * A word of one or two letters stays with the one before it, so "plot a" does not find Plot B.
 */
export function createSearch(query: string, names: Names) {
  const terms = searchText(query.trim())
    .split(/ (?=\S{3})/)
    .filter(Boolean)
    .map((term) => searchFor(term, names));
  return <Row extends Entry>(entries: readonly Row[]): readonly Row[] => {
    if (terms.length === 0 || entries.length === 0) return entries;
    const digest = digestOf(entries);
    if (!terms.every(({ inDay }) => inDay(digest))) return [];
    return terms.reduce((left, { inEntry }) => left.filter(inEntry), entries);
  };
}

import { diggerOf } from '@/domain/digs';
import { treeKeyOf } from '@/domain/trees';

import type { Entry } from './days';

/** Stands among the activity types' ids, in the type filter and among the names. */
export const HARVEST_TYPE = 'harvest';

/** The value of a facet that an entry leaves empty. */
export const NONE = 'none';

/**
 * What entries are filtered and grouped by, so that a row of the Summary opens exactly the entries
 * that it counted. Undefined where the question does not apply, as an activity has no dog.
 */
export const FACETS = {
  typeId: (entry: Entry) => ('typeId' in entry ? entry.typeId : HARVEST_TYPE),
  plotId: (entry: Entry) => entry.plotId ?? NONE,
  authorId: (entry: Entry) => ('dugBy' in entry ? diggerOf(entry) : entry.createdBy),
  dogId: (entry: Entry) => ('typeId' in entry ? undefined : (entry.dogId ?? NONE)),
  species: (entry: Entry) => ('typeId' in entry ? undefined : entry.species),
  grade: (entry: Entry) => ('typeId' in entry ? undefined : (entry.grade ?? NONE)),
  tree: ({ tree }: Entry) => (tree && treeKeyOf(tree)) || NONE,
} satisfies Record<string, (entry: Entry) => string | undefined>;

export type Facet = keyof typeof FACETS;

export const FACET_NAMES = Object.keys(FACETS) as Facet[];

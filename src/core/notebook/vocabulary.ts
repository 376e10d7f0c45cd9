import type { Format } from '../format';
import type { Translate } from '../i18n';
import type { FieldSet } from '@/domain/fields';
import { CONDITIONS, GRADES, type Dog, type Plot } from '@/domain/rows';
import { SPECIES, SPECIES_KEYS } from '@/domain/species';

import { HARVEST_TYPE, NONE, type Facet } from './facets';

interface FarmWords {
  t: Translate;
  format: Format;
  timeZone: string;
  /** Deleted ones too, since old entries still name them. */
  types: ReadonlyMap<string, FieldSet & { id: string; name: string }>;
  plots: ReadonlyMap<string, Plot>;
  dogs: ReadonlyMap<string, Dog>;
  members: readonly { userId: string; displayName: string }[];
}

/** What it takes to search, sum up or export a farm's entries. */
export interface Vocabulary extends FarmWords {
  /** The word for each id, grade, condition and Latin name that an entry can hold. */
  names: ReadonlyMap<string, string>;
}

export function createVocabulary(words: FarmWords): Vocabulary {
  const { t, types, plots, dogs, members } = words;
  const named = [
    { id: HARVEST_TYPE, name: t('harvest.title') },
    ...SPECIES_KEYS.map((key) => ({ id: SPECIES[key], name: t(`harvest.commonNames.${key}`) })),
    ...([...GRADES, NONE] as const).map((id) => ({ id, name: t(`common.grades.${id}`) })),
    ...CONDITIONS.map((id) => ({ id, name: t(`fields.conditions.${id}`) })),
    ...members.map(({ userId, displayName }) => ({ id: userId, name: displayName })),
    ...types.values(),
    ...plots.values(),
    ...dogs.values(),
  ];
  return { ...words, names: new Map(named.map(({ id, name }) => [id, name])) };
}

const WITHOUT = {
  plotId: 'common.noPlot',
  dogId: 'summary.without.dog',
  tree: 'summary.without.tree',
  grade: 'common.grades.none',
} as const;

/** A plot may have been drawn again under a deleted one's name. */
export const plotName = (t: Translate, { name, deletedAt }: Plot): string =>
  deletedAt ? t('summary.deleted', { name }) : name;

/** One value of a facet, as a filter's chip or a row of the Summary names it. */
export function facetText({ t, names, plots }: Vocabulary, facet: Facet, value: string): string {
  if (value === NONE && facet in WITHOUT) return t(WITHOUT[facet as keyof typeof WITHOUT]);
  if (facet === 'tree') return value;
  const plot = plots.get(value);
  const name = plot ? plotName(t, plot) : names.get(value);
  if (name !== undefined) return name;
  if (facet === 'species' || facet === 'grade') return value;
  return t(facet === 'authorId' ? 'common.formerMember' : 'fields.unknownRow');
}

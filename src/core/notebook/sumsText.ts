import { harvestTotal } from '@/domain/totals';

import { countOf, listsOf, type NotebookDay } from './days';
import { activityFacts, GRAMS_SHOWN_BELOW } from './facts';
import type { Vocabulary } from './vocabulary';

/** A figure stays on one line with its unit. */
export const listed = (parts: readonly (string | false)[]): string =>
  parts.filter(Boolean).join(' · ').replace(/(\d) /g, '$1\u00a0');

/** The main sums of the activities among `days`, or all of them where there is only one type. */
export function activitySums(days: readonly NotebookDay[], vocabulary: Vocabulary): string[] {
  const types = activityFacts(listsOf(days, 'activities'), vocabulary);
  const oneType = types.length === 1 && days.every(({ finds }) => finds.length === 0);
  return types
    .flatMap((type) => (oneType ? type.facts() : type.mainFacts()))
    .map(({ chip }) => chip);
}

export function sumsText(days: readonly NotebookDay[], vocabulary: Vocabulary): string {
  const { t, format } = vocabulary;
  const { grams } = harvestTotal(listsOf(days, 'finds'));
  return listed([
    t('notebook.sums.entries', { count: countOf(days) }),
    grams > 0 && format.kilograms(grams, GRAMS_SHOWN_BELOW),
    ...activitySums(days, vocabulary),
  ]);
}

import { Group as Rows, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { listsOf, type NotebookDay } from '@/core/notebook/days';
import { activityFacts, GRAMS_SHOWN_BELOW, harvestFacts } from '@/core/notebook/facts';
import type { Filters } from '@/core/notebook/filters';
import { allOf, landOf } from '@/core/notebook/groups';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { harvestFigures, yieldOf } from '@/domain/totals';

interface Props {
  days: readonly NotebookDay[];
  filters: Filters;
  vocabulary: Vocabulary;
}

/** Every figure of the entries as a whole: the harvest's, then each activity type's. */
export function OverallFigures({ days, filters, vocabulary }: Props) {
  const { t, format } = vocabulary;
  const { finds, spoiled } = allOf(days);
  const figures = harvestFigures(finds, spoiled);
  const land = landOf(filters, vocabulary.plots);
  const { grams, uncountedGrams } = figures;
  return (
    <>
      {finds.length + spoiled.length > 0 && (
        <Rows caption={t('summary.all')}>
          <GroupRow
            label={t('summary.figures.weight')}
            value={format.kilograms(grams, GRAMS_SHOWN_BELOW)}
          />
          {harvestFacts(figures, yieldOf(finds, land), vocabulary).map(({ label, text }) => (
            <GroupRow key={label} label={label} value={text} />
          ))}
        </Rows>
      )}
      <Notice
        message={
          uncountedGrams > 0 && t('summary.uncounted', { weight: format.kilograms(uncountedGrams) })
        }
      />
      {activityFacts(listsOf(days, 'activities'), vocabulary).map(
        ({ id, name, entries, facts }) => (
          <Rows key={id} caption={name}>
            <GroupRow label={t('summary.entries')} value={format.number(entries)} />
            {facts().map(({ label, text }, index) => (
              <GroupRow key={index} label={label} value={text} />
            ))}
          </Rows>
        ),
      )}
    </>
  );
}

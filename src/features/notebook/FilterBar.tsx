import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { useT } from '@/core/i18n';
import type { NotebookDay } from '@/core/notebook/days';
import { HARVEST_TYPE, NONE, type Facet } from '@/core/notebook/facets';
import type { Filters } from '@/core/notebook/filters';
import { facetText, type Vocabulary } from '@/core/notebook/vocabulary';
import { byName } from '@/domain/geometry';
import { useActivityTypes } from '@/features/activities';
import { DatesFilter, FilterButton } from '@/parts/farm';

/** These are set from a row of the Summary or from a link, and show only while they are on. */
const NARROWER = ['tree', 'dogId', 'species', 'grade'] as const;

/** A deleted plot stays a choice for as long as it has entries. */
function plotChoices({ plots }: Vocabulary, everyDay: readonly NotebookDay[]): string[] {
  const isUsed = (id: string) =>
    everyDay.some(({ finds, spoiled, activities }) =>
      [finds, spoiled, activities].some((rows) => rows.some(({ plotId }) => plotId === id)),
    );
  const all = [...plots.values()].sort(byName);
  const live = all.filter(({ deletedAt }) => deletedAt === null);
  const deleted = all.filter(({ id, deletedAt }) => deletedAt !== null && isUsed(id));
  return [...[...live, ...deleted].map(({ id }) => id), NONE];
}

interface Props {
  filters: Filters;
  vocabulary: Vocabulary;
  everyDay: readonly NotebookDay[];
  onChange: (change: Partial<Filters>) => void;
  /** Given while a filter is on. */
  onClear: (() => void) | undefined;
}

export function FilterBar({ filters, vocabulary, everyDay, onChange, onClear }: Props) {
  const t = useT();
  const types = [...useActivityTypes().values()].filter(({ deleted }) => !deleted);
  const plotIds = plotChoices(vocabulary, everyDay);
  const choice = (facet: Facet, values: readonly string[]) => ({
    options: values.map((value) => ({ value, label: facetText(vocabulary, facet, value) })),
    value: filters[facet] ?? null,
    shown: filters[facet] ? facetText(vocabulary, facet, filters[facet]) : undefined,
    onChange: (value: string | null) => onChange({ [facet]: value }),
  });
  const authorIds = vocabulary.members.map(({ userId }) => userId);
  // Those that are on go first, or a narrow screen would hide them behind Clear.
  const buttons = [
    [
      filters.typeId,
      <FilterButton
        key="type"
        label={t('notebook.type')}
        anyLabel={t('notebook.allTypes')}
        {...choice('typeId', [HARVEST_TYPE, ...types.map(({ id }) => id)])}
      />,
    ],
    [
      filters.plotId,
      <FilterButton
        key="plot"
        label={t('common.plot')}
        anyLabel={t('common.allPlots')}
        {...choice('plotId', plotIds)}
      />,
    ],
    [
      filters.range,
      <DatesFilter key="dates" range={filters.range} onChange={(range) => onChange({ range })} />,
    ],
    [
      filters.authorId,
      <FilterButton
        key="author"
        label={t('common.author')}
        anyLabel={t('notebook.anyone')}
        {...choice('authorId', authorIds)}
      />,
    ],
  ] as const;
  return (
    <View className="flex-row">
      <View className="flex-1">
        <ChipRow>
          {NARROWER.map((facet) => {
            const name = filters[facet] && facetText(vocabulary, facet, filters[facet]);
            return name ? (
              <Chip
                key={facet}
                selected
                icon="x"
                label={name}
                accessibleName={t('notebook.removeFilter', { name })}
                onPress={() => onChange({ [facet]: null })}
              />
            ) : null;
          })}
          {[...buttons.filter(([isOn]) => isOn), ...buttons.filter(([isOn]) => !isOn)].map(
            ([, button]) => button,
          )}
        </ChipRow>
      </View>
      {onClear && (
        <View className="border-l border-line">
          <Button kind="quiet" label={t('notebook.clear')} onPress={onClear} />
        </View>
      )}
    </View>
  );
}

import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { FACET_NAMES, NONE } from '@/core/notebook/facets';
import { GRAMS_SHOWN_BELOW, harvestFacts } from '@/core/notebook/facts';
import type { Filters } from '@/core/notebook/filters';
import { landOf, type Group } from '@/core/notebook/groups';
import { activitySums, listed } from '@/core/notebook/sumsText';
import { facetText, type Vocabulary } from '@/core/notebook/vocabulary';
import { seasonLabel } from '@/domain/calendar';
import { harvestFigures, sumOf, yieldOf } from '@/domain/totals';
import { useFarm } from '@/stores/farm';

function titleOf({ season, filters }: Group, startMonth: number, vocabulary: Vocabulary): string {
  if (season !== undefined) return seasonLabel(season, startMonth);
  if (filters.range) return vocabulary.format.days(filters.range);
  const named = FACET_NAMES.filter((facet) => filters[facet]).reverse();
  return named.map((facet) => facetText(vocabulary, facet, filters[facet] ?? NONE)).join(' · ');
}

function Figures({ facts }: { facts: readonly { label: string; text: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {facts.map(({ label, text }) => (
        <View key={label} className="max-w-full">
          <Text variant="caption">{label}</Text>
          <Text variant="label">{text}</Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  group: Group;
  /** Those in force, if the harvest is to be measured against the land that they leave. */
  filters: Filters | null;
  /** The heaviest row's grams, which fill the bar. */
  most: number;
  vocabulary: Vocabulary;
  onOpen: (group: Group) => void;
}

export function SummaryRow({ group, filters, most, vocabulary, onOpen }: Props) {
  const { t, format } = vocabulary;
  const { seasonStartMonth } = useFarm();
  const figures = harvestFigures(group.finds, group.spoiled);
  const land = filters ? landOf({ ...filters, ...group.filters }, vocabulary.plots) : [];
  const facts = harvestFacts(figures, yieldOf(group.finds, land), vocabulary);
  const activities = sumOf(group.work, (page) => page.activities.length);
  return (
    <Tappable
      role="button"
      onPress={() => onOpen(group)}
      className="min-h-14 gap-2 px-4 py-3 active:bg-soft"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" className="max-w-full">
            {titleOf(group, seasonStartMonth, vocabulary)}
          </Text>
          {most > 0 && (
            <Text variant="strong">{format.kilograms(figures.grams, GRAMS_SHOWN_BELOW)}</Text>
          )}
        </View>
        <Icon name="chevron-right" size={18} colour="muted" />
      </View>
      {most > 0 && (
        <View className="h-1.5 overflow-hidden rounded-full bg-soft">
          <View
            className="h-full bg-brand"
            style={{ width: `${100 * Math.min(1, figures.grams / most)}%` }}
          />
        </View>
      )}
      {facts.length > 0 && <Figures facts={facts} />}
      {activities > 0 && (
        <Text variant="secondary">
          {listed([
            t('summary.activities', { count: activities }),
            ...activitySums(group.work, vocabulary),
          ])}
        </Text>
      )}
    </Tappable>
  );
}

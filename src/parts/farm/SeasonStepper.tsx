import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { seasonLabel, seasonOf, seasonRange, type Day, type Season } from '@/domain/calendar';
import { seasonsSpanning } from '@/domain/totals';
import { useFarm, useToday } from '@/stores/farm';

/**
 * A chosen season: `first` to begin with, or else this one. It steps through every season that
 * `entries` and this one span, the empty ones too.
 */
export function useSeason(entries: readonly { day: Day }[], first?: Season) {
  const { seasonStartMonth } = useFarm();
  const current = seasonOf(useToday(), seasonStartMonth);
  const [chosen, choose] = useState<Season>();
  const season = chosen ?? first ?? current;
  const withEntries = entries.map(({ day }) => seasonOf(day, seasonStartMonth));
  return {
    season,
    choose,
    /** Oldest first. */
    seasons: seasonsSpanning([current, season, ...withEntries]),
    label: seasonLabel(season, seasonStartMonth),
    range: seasonRange(season, seasonStartMonth),
  };
}

export function SeasonStepper({ season, seasons, label, choose }: ReturnType<typeof useSeason>) {
  const t = useT();
  const index = seasons.indexOf(season);
  const [earlier, later] = [seasons[index - 1], seasons[index + 1]];
  return (
    <View
      role="group"
      aria-label={t('common.season')}
      className="flex-row items-center justify-between"
    >
      <IconButton
        repeats
        icon="chevron-left"
        label={t('common.earlierSeason')}
        disabled={!earlier}
        onPress={() => choose(earlier)}
      />
      <Text variant="title" aria-live="polite">
        {label}
      </Text>
      <IconButton
        repeats
        icon="chevron-right"
        label={t('common.laterSeason')}
        disabled={!later}
        onPress={() => choose(later)}
      />
    </View>
  );
}

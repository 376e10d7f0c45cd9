import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { EntryRow } from '@/components/EntryRow';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { filtersFromParams, type FilterParams } from '@/core/notebook/filters';
import { useFarm } from '@/stores/farm';

import { OptionsSheet } from './OptionsSheet';
import { SUBJECTS, subjectsFor } from './subjects';
import { useSource } from './useSource';

/** A link may bring the Log's filters, and name the subject to open with `what`. */
export function ExportScreen() {
  const t = useT();
  const { role } = useFarm();
  const { what, ...filters } = useLocalSearchParams<FilterParams & { what?: string }>();
  const source = useSource();
  const anySpoiled = source.everyDay.some(({ spoiled }) => spoiled.length > 0);
  const subjects = subjectsFor(role).filter((subject) => subject !== 'spoiled' || anySpoiled);
  const [chosen, choose] = useState(what);
  const open = subjects.find((subject) => subject === chosen);
  return (
    <Screen title={t('exporting.title')}>
      <Page>
        <Text tone="muted">{t('exporting.intro')}</Text>
        <View className="gap-2">
          {subjects.map((subject) => (
            <EntryRow
              key={subject}
              icon={SUBJECTS[subject].icon}
              title={t(`exporting.subjects.${subject}.name`)}
              chips={SUBJECTS[subject].formats.map((format) => t(`exporting.formats.${format}`))}
              onPress={() => choose(subject)}
            >
              <Text variant="secondary">{t(`exporting.subjects.${subject}.detail`)}</Text>
            </EntryRow>
          ))}
        </View>
      </Page>
      {open && (
        <OptionsSheet
          subject={open}
          logFilters={filtersFromParams(filters)}
          source={source}
          onClose={() => choose(undefined)}
        />
      )}
    </Screen>
  );
}

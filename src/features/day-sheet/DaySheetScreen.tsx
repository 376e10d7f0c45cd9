import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group, GroupRow, Heading } from '@/components/Group';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { dayOf, isDay, type Day } from '@/domain/calendar';
import { apartFromSeasonTotals } from '@/domain/totals';
import { DigRow, useOpenBags } from '@/features/harvest';
import { IncompleteNotice, useDayLabel } from '@/parts/farm';
import { shareText } from '@/services/shareText';
import { useAuthorName, useFarm, useToday } from '@/stores/farm';
import { useDays, useRowsById } from '@/stores/rows';

import { daySheet, sheetAsText } from './daySheet';

function DayStepper({ day, among }: { day: Day; among: Day[] }) {
  const t = useT();
  const arrow = (icon: 'chevron-left' | 'chevron-right', label: string, to: Day | undefined) => (
    <IconButton
      repeats
      icon={icon}
      label={label}
      disabled={!to}
      onPress={() => router.setParams({ day: to })}
    />
  );
  return (
    <View className="flex-row items-center border-b border-line px-1">
      {arrow('chevron-left', t('daySheet.earlier'), among.filter((other) => other < day).at(-1))}
      <Text variant="strong" className="flex-1 text-center">
        {useDayLabel()(day)}
      </Text>
      {arrow(
        'chevron-right',
        t('daySheet.later'),
        among.find((other) => other > day),
      )}
    </View>
  );
}

export function DaySheetScreen() {
  const t = useT();
  const format = useFormat();
  const farm = useFarm();
  const today = useToday();
  const asked = useLocalSearchParams<{ day?: string }>().day;
  const day = isDay(asked) ? asked : today;
  const [harvestDays, digDays] = [
    apartFromSeasonTotals(useDays('harvests')).dated,
    useDays('digs'),
  ];
  const [dogs, plots] = [useRowsById('dogs'), useRowsById('plots')];
  const work = {
    harvests: harvestDays.find((group) => group.day === day)?.rows ?? [],
    digs: digDays.find((group) => group.day === day)?.rows ?? [],
    openBags: useOpenBags().filter(({ occurredAt }) => dayOf(occurredAt, farm.timeZone) === day),
  };
  const sheet = daySheet(work, {
    t,
    format,
    member: useAuthorName(),
    dog: (id) => dogs.get(id ?? '')?.name,
    plot: (id) => plots.get(id ?? '')?.name,
  });
  const spoiled = work.digs.filter(({ condition }) => condition !== null);
  const empty = sheet.sections.length + spoiled.length === 0;

  async function share() {
    const outcome = await shareText(
      sheetAsText(`${farm.name} · ${format.day(day, 'long')}`, sheet),
    );
    if (outcome !== 'offered') showToast(t(`daySheet.${outcome}`));
  }

  return (
    <Screen
      title={t('daySheet.title')}
      dock={!empty && <Button icon="share-2" label={t('daySheet.share')} onPress={share} />}
    >
      <DayStepper
        day={day}
        among={[today, ...[...harvestDays, ...digDays].map((group) => group.day)].sort()}
      />
      {empty ? (
        <EmptyState icon="truffle" message={t('daySheet.empty')} />
      ) : (
        <Page>
          <IncompleteNotice />
          <View>
            <Text variant="figure">{sheet.weight}</Text>
            <Text>{sheet.counts}</Text>
          </View>
          {sheet.sections.map(({ title, lines }) => (
            <Group key={title} caption={title}>
              {lines.map(({ name, text }, place) => (
                <GroupRow key={place} label={name} value={text} />
              ))}
            </Group>
          ))}
          {spoiled.length > 0 && (
            <View className="gap-2">
              <Heading>{t('daySheet.spoiled')}</Heading>
              {spoiled.map((dig) => (
                <DigRow key={dig.id} dig={dig} />
              ))}
            </View>
          )}
        </Page>
      )}
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Group';
import { LONG_LIST } from '@/components/longList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { findsText, harvestText } from '@/core/harvestText';
import { useT } from '@/core/i18n';
import { dayOf, seasonLabel, type Day } from '@/domain/calendar';
import { canCreate } from '@/domain/roles';
import type { Activity, Dig, Harvest } from '@/domain/rows';
import { daysBySeason, harvestFigures, rowsOf, totalOf } from '@/domain/totals';
import { treeKey } from '@/domain/trees';
import { ActivityRow } from '@/features/activities';
import { DigRow, FindRow, useOpenBags } from '@/features/harvest';
import { IncompleteNotice, useDayLabel } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useDays, useRow } from '@/stores/rows';

import { daysAtTree } from './treeHistory';

type Entry = Harvest | Dig | Activity;

const isHarvest = (entry: Entry): entry is Harvest => 'weightG' in entry;

function EntryAtTree({ entry }: { entry: Entry }) {
  const when = useDayLabel()(dayOf(entry.occurredAt, useFarm().timeZone), 'short');
  if (isHarvest(entry)) return <FindRow find={entry} when={when} />;
  return 'typeId' in entry ? (
    <ActivityRow activity={entry} when={when} />
  ) : (
    <DigRow dig={entry} when={when} />
  );
}

/** Everything that one tree gave and was given, season by season. */
export function TreeScreen() {
  const t = useT();
  const format = useFormat();
  const { seasonStartMonth, role } = useFarm();
  const params = useLocalSearchParams<{ plot?: string; tree?: string }>();
  const tree = { plotId: params.plot || null, tree: params.tree ?? null };
  const plot = useRow('plots', tree.plotId);
  const open = useOpenBags();
  const finds = daysAtTree(useDays('harvests'), tree);
  // A weighed bag is there as its find.
  const digs = daysAtTree(useDays('digs'), tree).map(({ day, rows }) => ({
    day,
    rows: rows.filter((dig) => dig.condition !== null || open.includes(dig)),
  }));
  const days: { day: Day; rows: Entry[] }[] = [
    ...finds,
    ...digs,
    ...daysAtTree(useDays('activities'), tree),
  ];
  const figures = harvestFigures(rowsOf(finds), rowsOf(digs));
  const items = daysBySeason(days, seasonStartMonth).flatMap(({ season, days: ofSeason }) => {
    const entries = rowsOf(ofSeason).sort((a, b) => b.occurredAt - a.occurredAt);
    return [{ season, total: totalOf(entries.filter(isHarvest)) }, ...entries];
  });
  const spoiled = (['rotten', 'unripe'] as const)
    .filter((condition) => figures[condition] > 0)
    .map((condition) => t(`daySheet.${condition}`, { count: figures[condition] }));

  return (
    <Screen
      title={t('trees.named', { tree: treeKey(tree.tree) ?? '' })}
      dock={
        canCreate(role, 'activities') && (
          <Button
            label={t('activities.add')}
            onPress={() => router.push({ pathname: '/activities/choose', params })}
          />
        )
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => ('season' in item ? String(item.season) : item.id)}
        getItemType={(item) => ('season' in item ? 'season' : 'entry')}
        {...LONG_LIST}
        ListHeaderComponent={
          <View className="gap-1 px-4 pt-4">
            <IncompleteNotice />
            <Text variant="secondary">{plot?.name ?? t('common.noPlot')}</Text>
            <Text variant="figure">{format.grams(figures.grams)}</Text>
            <Text>{[findsText(figures, t), ...spoiled].join(' · ')}</Text>
          </View>
        }
        ListEmptyComponent={<EmptyState icon="tree-deciduous" message={t('trees.empty')} />}
        renderItem={({ item }) => (
          <View className={`px-4 pb-2 ${'season' in item ? 'pt-3' : ''}`}>
            {'season' in item ? (
              <Heading aside={harvestText(item.total, t, format)}>
                {seasonLabel(item.season, seasonStartMonth)}
              </Heading>
            ) : (
              <EntryAtTree entry={item} />
            )}
          </View>
        )}
      />
    </Screen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { LIMITS } from '@/domain/limits';
import { canChange } from '@/domain/roles';
import { speciesKeyOf } from '@/domain/species';
import { Absent, useDeleteWithUndo } from '@/parts/farm';
import { SpotMap } from '@/parts/map';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useRow } from '@/stores/rows';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

import { positionOf } from './find';
import { listed, useFindWords } from './useFindWords';

const WORST_FIRST = ['attention', 'waiting'] as const;

function useSyncState(id: string) {
  const { queue } = useWorkspace().local;
  return useLive(queue, () => {
    const states = queue.forRow(id).map((change) => queue.statusOf(change));
    return WORST_FIRST.find((state) => states.includes(state)) ?? 'sent';
  });
}

export function FindDetailScreen() {
  const t = useT();
  const format = useFormat();
  const words = useFindWords();
  const farm = useFarm();
  const authorName = useAuthorName();
  const deleteFind = useDeleteWithUndo('harvests');
  const { id } = useLocalSearchParams<{ id: string }>();
  const find = useRow('harvests', id);
  const plot = useRow('plots', find?.plotId);
  const dog = useRow('dogs', find?.dogId);
  const syncState = useSyncState(id);
  if (!find || find.deletedAt !== null) return <Absent title={t('harvest.title')} />;

  const position = positionOf(find);
  const editable = canChange(farm, 'harvests', find);
  const remove = async () =>
    (await deleteFind(id, { title: t('harvest.deleteTitle') })) && goBack();
  return (
    <Screen
      title={t('harvest.title')}
      actions={editable && <IconButton icon="trash" label={t('common.delete')} onPress={remove} />}
      dock={
        editable && (
          <Button
            label={t('common.edit')}
            onPress={() => router.push({ pathname: '/finds/[id]/edit', params: { id } })}
          />
        )
      }
    >
      <Page>
        <View>
          <Text variant="figure">{format.grams(find.weightG)}</Text>
          <Text>
            {listed(t(`common.grades.${find.grade ?? 'none'}`), words.species(find.species))}
          </Text>
          <Text variant="secondary">
            {listed(words.when(find.occurredAt), speciesKeyOf(find.species) && find.species)}
          </Text>
        </View>
        {position && <SpotMap point={position} grade={find.grade} />}
        <Notice
          tone="warning"
          message={(find.accuracyM ?? 0) > LIMITS.warnAccuracyM && t('harvest.positionHints.weak')}
        />
        <Group>
          <GroupRow label={t('harvest.position')} value={words.position(position)} />
          <GroupRow label={t('common.plot')} value={plot?.name ?? t('common.noPlot')} />
          {dog && <GroupRow label={t('common.dog')} value={dog.name} />}
          {find.tree !== null && <GroupRow label={t('harvest.tree')} value={find.tree} />}
          {find.notes !== null && <GroupRow label={t('common.notes')} value={find.notes} />}
          <GroupRow label={t('common.author')} value={authorName(find.createdBy)} />
          <GroupRow
            label={t('sync.title')}
            value={t(`harvest.syncStates.${syncState}`)}
            onPress={syncState === 'sent' ? undefined : () => router.push('/sync')}
          />
        </Group>
      </Page>
    </Screen>
  );
}

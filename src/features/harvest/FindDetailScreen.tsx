import { router, useLocalSearchParams } from 'expo-router';

import { Button, IconButton } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { canChange } from '@/domain/roles';
import { Absent, useDeleteWithUndo } from '@/features/farm-parts';
import { SpotMap } from '@/features/map-view';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useIsUnsent, useRow } from '@/stores/rows';

import { positionOf } from './find';
import { useFindWords } from './useFindWords';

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
  const unsent = useIsUnsent(id);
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
        <Text variant="figure">{format.grams(find.weightG)}</Text>
        {position && <SpotMap point={position} grade={find.grade} />}
        <Group>
          <GroupRow label={t('common.date')} value={words.when(find.occurredAt)} />
          <GroupRow label={t('harvest.grade')} value={t(`common.grades.${find.grade}`)} />
          <GroupRow label={t('harvest.species')} value={words.species(find.species)} />
          <GroupRow label={t('harvest.position')} value={words.position(position)} />
          <GroupRow label={t('common.plot')} value={plot?.name ?? t('common.noPlot')} />
          {dog && <GroupRow label={t('common.dog')} value={dog.name} />}
          {find.tree !== null && <GroupRow label={t('harvest.tree')} value={find.tree} />}
          {find.notes !== null && <GroupRow label={t('common.notes')} value={find.notes} />}
          <GroupRow label={t('common.author')} value={authorName(find.createdBy)} />
          <GroupRow
            label={t('harvest.syncState')}
            value={t(unsent ? 'common.unsent' : 'harvest.sent')}
          />
        </Group>
      </Page>
    </Screen>
  );
}

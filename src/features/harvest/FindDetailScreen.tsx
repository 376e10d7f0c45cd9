import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { canChange } from '@/domain/roles';
import { speciesKeyOf } from '@/domain/species';
import { Absent, useDeleteWithUndo, useSoldWarning } from '@/parts/farm';
import { History } from '@/parts/history';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useRow } from '@/stores/rows';

import { Hole } from './Hole';
import { listed, useFindWords } from './useFindWords';

export function FindDetailScreen() {
  const t = useT();
  const format = useFormat();
  const words = useFindWords();
  const farm = useFarm();
  const authorName = useAuthorName();
  const deleteFind = useDeleteWithUndo('harvests');
  const { id } = useLocalSearchParams<{ id: string }>();
  const find = useRow('harvests', id);
  const sold = useSoldWarning(id);
  const bag = useRow('digs', find?.digId);
  if (!find || find.deletedAt !== null) return <Absent title={t('harvest.title')} />;

  const editable = canChange(farm, 'harvests', find);
  const question = {
    title: t(find.isTotal ? 'finds.deleteTotal' : 'harvest.deleteTitle'),
    message: [sold, bag?.deletedAt === null && t('bags.reopens')].filter(Boolean).join(' '),
  };
  const remove = async () => (await deleteFind(id, question)) && goBack();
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
          <Text variant="figure">{words.weight(find.weightG, find.isTotal)}</Text>
          <Text>
            {listed(t(`common.grades.${find.grade ?? 'none'}`), words.species(find.species))}
          </Text>
          <Text variant="secondary">
            {listed(words.when(find.occurredAt), speciesKeyOf(find.species) && find.species)}
          </Text>
        </View>
        <Notice message={find.isShared && t('bags.wasShared')} />
        <Notice
          message={
            find.isSeasonTotal && t('charts.undated', { weight: format.kilograms(find.weightG) })
          }
        />
        <Notice message={sold} />
        <Hole row={find}>
          {bag?.label ? <GroupRow label={t('bags.label')} value={bag.label} /> : null}
          {find.dugBy && <GroupRow label={t('bags.digger')} value={authorName(find.dugBy)} />}
          <GroupRow
            label={t(find.digId ? 'bags.weigher' : 'common.author')}
            value={authorName(find.createdBy)}
          />
        </Hole>
        <History table="harvests" id={id} />
      </Page>
    </Screen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { GroupRow } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import type { Editing } from '@/db/repository';
import { canChange, canCreate } from '@/domain/roles';
import { Absent, useDeleteWithUndo } from '@/parts/farm';
import { History } from '@/parts/history';
import { useAuthorName, useFarm } from '@/stores/farm';
import { useEditing, useRepository, useRow } from '@/stores/rows';

import { DetailsSheet } from './DetailsSheet';
import { factsOf } from './entries';
import { findOf, type Details } from './find';
import { Hole } from './Hole';
import { useOpenBags } from './useBags';
import { listed, useFindWords } from './useFindWords';

function Correction({ editing, onClose }: { editing: Editing<'digs'>; onClose: () => void }) {
  const { row } = editing;
  const find = findOf(row);
  function save(details: Partial<Details>) {
    const moment = { at: row.occurredAt, here: null };
    const facts = factsOf({ find: { ...find, ...details }, moment, plots: [], sameDay: [] });
    editing.save(facts).catch(toastFailure).finally(onClose);
  }
  return (
    <DetailsSheet
      details={find}
      automatic={{ time: row.occurredAt, plotId: row.plotId }}
      mayUseClock={false}
      onDone={save}
      onClose={onClose}
    />
  );
}

/** A bag, or a truffle that was rotten or unripe. */
export function DigScreen() {
  const t = useT();
  const words = useFindWords();
  const farm = useFarm();
  const authorName = useAuthorName();
  const digs = useRepository('digs');
  const deleteDig = useDeleteWithUndo('digs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [stored, refused] = [useRow('digs', id), useEditing('digs', id)?.row];
  const dig = stored ?? refused;
  const waits = useOpenBags().some((bag) => bag.id === id);
  const [editing, setEditing] = useState<Editing<'digs'>>();
  if (!dig || dig.deletedAt !== null) return <Absent title={t('harvest.title')} />;

  // Once it is weighed, it is the find that counts and that can be corrected.
  const isWeighed = stored?.condition === null && !waits;
  const editable = canChange(farm, 'digs', dig) && !isWeighed;
  const remove = async () => (await deleteDig(id, { title: t('finds.deleteDig') })) && goBack();
  return (
    <Screen
      title={t('harvest.title')}
      actions={editable && <IconButton icon="trash" label={t('common.delete')} onPress={remove} />}
      dock={
        <>
          {editable && (
            <Button
              kind={waits ? 'secondary' : 'primary'}
              label={t('common.edit')}
              onPress={() => setEditing(digs.edit(id))}
            />
          )}
          {waits && canCreate(farm.role, 'harvests') && (
            <Button
              label={t('bags.weigh')}
              onPress={() => router.push({ pathname: '/finds/scale', params: { bags: id } })}
            />
          )}
        </>
      }
    >
      <Page>
        <View>
          <Text variant="figure">{words.dig(dig)}</Text>
          <Text variant="secondary">
            {listed(words.when(dig.occurredAt), words.species(dig.species))}
          </Text>
        </View>
        <Notice
          message={dig.condition ? t('finds.countsApart') : isWeighed && t('bags.goneWeighed')}
        />
        <Hole row={dig}>
          <GroupRow label={t('bags.digger')} value={authorName(dig.createdBy)} />
        </Hole>
        <History table="digs" id={id} />
      </Page>
      {editing && <Correction editing={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

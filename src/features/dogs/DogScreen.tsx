import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { ask, confirm } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { Heading } from '@/components/Group';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { goBack } from '@/core/navigation';
import { manages } from '@/domain/roles';
import type { Dog } from '@/domain/rows';
import { Absent, useDayLabel, useDeleteWithUndo } from '@/parts/farm';
import { HistoryLink } from '@/parts/history';
import { useFarm, useToday } from '@/stores/farm';
import { useDays, useRepository, useRow, useRows } from '@/stores/rows';

import { CARE_ICONS, dueItems, oldestFirst } from './care';
import { DogFacts } from './DogFacts';
import { DogHarvest } from './DogHarvest';
import { Reminder } from './Reminder';

function DeleteDogButton({ dog }: { dog: Dog }) {
  const t = useT();
  const days = useDays('harvests');
  const repository = useRepository('dogs');
  const deleteWithUndo = useDeleteWithUndo('dogs');

  async function offerInactive() {
    const title = t('dogs.cannotDelete', { name: dog.name });
    if (!dog.active) {
      const answers = [{ label: t('common.close'), value: null }];
      return ask({ title, message: t('dogs.keptInactive'), answers });
    }
    const message = t('problems.dogHasHarvests');
    if (await confirm({ title, message, action: t('dogs.setInactive') })) {
      await repository.update(dog, { active: false }).catch(toastFailure);
    }
  }

  async function remove() {
    if (days.some(({ rows }) => rows.some(({ dogId }) => dogId === dog.id))) await offerInactive();
    else if (await deleteWithUndo(dog.id, { title: t('common.deleteNamed', { name: dog.name }) })) {
      goBack();
    }
  }

  return <IconButton icon="trash" label={t('common.delete')} onPress={remove} />;
}

export function DogScreen() {
  const t = useT();
  const dayLabel = useDayLabel();
  const { id } = useLocalSearchParams<{ id: string }>();
  const editable = manages(useFarm().role);
  const dog = useRow('dogs', id);
  const events = useRows('careEvents')
    .filter(({ dogId }) => dogId === id)
    .sort((a, b) => oldestFirst(b, a));
  const due = dueItems(events, useToday());
  if (!dog || dog.deletedAt !== null) return <Absent title={t('common.dog')} />;
  return (
    <Screen
      title={dog.name}
      actions={
        editable && (
          <>
            <IconButton
              icon="pencil"
              label={t('dogs.edit')}
              onPress={() => router.push(`/dogs/${id}/edit`)}
            />
            <DeleteDogButton dog={dog} />
          </>
        )
      }
      dock={
        editable && (
          <Button
            icon="plus"
            label={t('dogs.addCare')}
            onPress={() => router.push({ pathname: '/care/new', params: { dogId: id } })}
          />
        )
      }
    >
      <Page>
        <DogFacts dog={dog} />
        {due.length > 0 && (
          <View className="gap-2">
            <Heading>{t('dogs.reminders')}</Heading>
            {due.map((item) => (
              <Reminder key={item.id} due={item} title={t(`dogs.kinds.${item.kind}`)} />
            ))}
          </View>
        )}
        <DogHarvest dogId={id} />
        <View className="grow gap-2">
          <Heading>{t('dogs.care')}</Heading>
          {events.length === 0 && <EmptyState icon="heart-pulse" message={t('dogs.noCare')} />}
          {events.map((event) => (
            <EntryRow
              key={event.id}
              icon={CARE_ICONS[event.kind]}
              title={t(`dogs.kinds.${event.kind}`)}
              aside={dayLabel(event.date, 'short')}
              chips={[event.product]}
              onPress={editable ? () => router.push(`/care/${event.id}/edit`) : undefined}
            >
              {/* Whole, since a Worker has no form in which to read on. */}
              {event.notes ? <Text variant="secondary">{event.notes}</Text> : null}
            </EntryRow>
          ))}
        </View>
        <HistoryLink table="dogs" id={id} />
      </Page>
    </Screen>
  );
}

import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { Page } from '@/components/Page';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { manages } from '@/domain/roles';
import { TabScreen } from '@/parts/farm';
import { useSyncRefresh } from '@/parts/sync';
import { useFarm, useToday } from '@/stores/farm';
import { useFarmStatus, useRows } from '@/stores/rows';

import { dueItems } from './care';
import { DueText } from './DueText';
import { DogPortrait } from './Portrait';

export function DogsScreen() {
  const t = useT();
  const { role } = useFarm();
  const loading = useFarmStatus() === 'loading';
  const dogs = [...useRows('dogs')].sort(
    (a, b) => Number(b.active) - Number(a.active) || byName(a, b),
  );
  const due = dueItems(useRows('careEvents'), useToday());
  return (
    <TabScreen
      title={t('common.tabs.dogs')}
      dock={
        manages(role) && (
          <Button icon="plus" label={t('dogs.add')} onPress={() => router.push('/dogs/new')} />
        )
      }
    >
      <Page refreshControl={useSyncRefresh()}>
        {dogs.length === 0 &&
          (loading ? <Loading /> : <EmptyState icon="paw-print" message={t('dogs.empty')} />)}
        <View className="gap-2">
          {dogs.map((dog) => {
            const { id, name, breed, active } = dog;
            const next = active && due.find(({ dogId }) => dogId === id);
            return (
              <EntryRow
                key={id}
                icon={<DogPortrait dog={dog} size="row" />}
                title={name}
                chips={[breed, active ? null : t('dogs.inactive')]}
                onPress={() => router.push(`/dogs/${id}`)}
              >
                {next && <DueText day={next.nextDueDate} what={t(`dogs.kinds.${next.kind}`)} />}
              </EntryRow>
            );
          })}
        </View>
      </Page>
    </TabScreen>
  );
}

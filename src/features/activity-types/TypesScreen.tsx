import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { byName } from '@/domain/geometry';
import { manages } from '@/domain/roles';
import { Allowed } from '@/parts/farm';
import { useFarm } from '@/stores/farm';
import { useRows } from '@/stores/rows';

import { TypeRow } from './TypeRow';

export function TypesScreen() {
  const t = useT();
  const { role } = useFarm();
  const types = [...useRows('activityTypes')].sort(byName);
  const groups = [
    { caption: t('types.inUse'), rows: types.filter(({ archived }) => !archived) },
    { caption: t('types.archived'), rows: types.filter(({ archived }) => archived) },
  ].filter(({ rows }) => rows.length > 0);
  return (
    <Allowed when={manages(role)} title={t('types.title')}>
      <Screen
        title={t('types.title')}
        dock={
          <Button icon="plus" label={t('types.add')} onPress={() => router.push('/types/new')} />
        }
      >
        <Page>
          {types.length === 0 && <EmptyState icon="shapes" message={t('types.empty')} />}
          {groups.map(({ caption, rows }) => (
            <Group key={caption} caption={caption}>
              {rows.map((type) => (
                <TypeRow key={type.id} type={type} />
              ))}
            </Group>
          ))}
        </Page>
      </Screen>
    </Allowed>
  );
}

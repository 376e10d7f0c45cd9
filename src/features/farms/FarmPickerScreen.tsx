import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState, Loading } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { useT } from '@/core/i18n';
import { AccountGroup } from '@/features/account';
import { SyncIndicator } from '@/parts/sync';
import { farmsQuery } from '@/stores/queries';
import { useSettings } from '@/stores/settings';
import { useWorkspace } from '@/stores/workspace';

import { LostFarmNotice } from './LostFarmNotice';
import { useEnterFarm } from './useEnterFarm';

export function FarmPickerScreen() {
  const t = useT();
  const { api, userId } = useWorkspace();
  const { data: farms, isLoading, refetch } = useQuery(farmsQuery(api));
  const lastOpen = useSettings(({ farmOf }) => farmOf[userId]);
  const { select, openHome } = useEnterFarm();
  return (
    <Screen
      kind={router.canGoBack() ? 'pushed' : 'root'}
      title={t('farms.title')}
      actions={<SyncIndicator />}
      dock={
        <>
          <Button
            kind="secondary"
            label={t('farms.accept')}
            onPress={() => router.push('/join-farm')}
          />
          <Button label={t('farms.create')} onPress={() => router.push('/new-farm')} />
        </>
      }
    >
      <Page>
        {lastOpen && farms?.every(({ id }) => id !== lastOpen) && (
          <LostFarmNotice farmId={lastOpen} />
        )}
        {isLoading && <Loading />}
        {!farms && !isLoading && (
          <EmptyState icon="cloud-upload" message={t('problems.unreachable')}>
            <Button kind="outline" label={t('common.retry')} onPress={refetch} />
          </EmptyState>
        )}
        {farms?.length === 0 && <EmptyState icon="tree-deciduous" message={t('farms.empty')} />}
        {farms?.map((farm) => (
          <EntryRow
            key={farm.id}
            icon="tree-deciduous"
            title={farm.name}
            aside={t(`common.roles.${farm.role}`)}
            onPress={() => {
              select(farm);
              openHome();
            }}
          />
        ))}
        {/* Someone without a farm has no More tab. */}
        {!farms?.length && !isLoading && <AccountGroup hasFarm={false} />}
      </Page>
    </Screen>
  );
}

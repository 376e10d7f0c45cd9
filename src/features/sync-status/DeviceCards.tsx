import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { toastFailure } from '@/components/Toast';
import { useT } from '@/core/i18n';
import { IncompleteNotice } from '@/parts/farm';
import { useSyncStatus } from '@/parts/sync';
import { useWorkspace } from '@/stores/workspace';

import { Card } from './Card';
import { InFarm } from './InFarm';
import { UnsentPhotos } from './UnsentPhotos';

/** What keeps this device from "All sent", besides its queue. */
export function DeviceCards() {
  const t = useT();
  const { local, syncNow } = useWorkspace();
  const { queue, drafts } = local;
  const { damaged, unfinished, downloading, shortened } = useSyncStatus();

  const discardButton = (remove: () => Promise<unknown>) => {
    const question = { title: t('sync.discardRecords'), message: t('sync.discardMessage') };
    const discard = async () =>
      (await confirm({ ...question, action: t('common.discard'), destructive: true })) && remove();
    return (
      <Button
        kind="danger"
        label={t('common.discard')}
        onPress={() => discard().catch(toastFailure)}
      />
    );
  };
  const removeDamaged = () =>
    Promise.all([queue, drafts].map((records) => records.remove(Object.keys(records.damaged()))));
  const downloadAll = (farmId: string) =>
    local.cache(farmId).distrust().then(syncNow, toastFailure);

  return (
    <View className="gap-2 px-4 py-2">
      {damaged > 0 && (
        <Card title={t('sync.damaged', { count: damaged })} actions={discardButton(removeDamaged)}>
          <Notice tone="warning" message={t('sync.damagedHint')} />
        </Card>
      )}
      <UnsentPhotos />
      {unfinished.length > 0 && (
        <Card
          title={t('sync.unfinished', { count: unfinished.length })}
          actions={discardButton(() => drafts.remove(unfinished.map(({ key }) => key)))}
        >
          <Notice message={t('sync.unfinishedHint')} />
        </Card>
      )}
      {downloading.map(({ id, name }) => (
        <Card key={id} title={t('sync.downloading')} caption={name}>
          <Notice message={t('common.incomplete')} />
        </Card>
      ))}
      {shortened.map((farm) => (
        <Card
          key={farm.id}
          title={t('sync.shortened')}
          caption={farm.name}
          actions={
            <Button
              kind="outline"
              label={t('sync.downloadAll')}
              onPress={() => downloadAll(farm.id)}
            />
          }
        >
          <InFarm farmId={farm.id}>
            <IncompleteNotice />
          </InFarm>
        </Card>
      ))}
    </View>
  );
}

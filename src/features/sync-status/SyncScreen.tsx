import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { toastFailure } from '@/components/Toast';
import { useAction } from '@/components/useAction';
import { useT } from '@/core/i18n';
import { FLAG_AFTER_ATTEMPTS, type PendingChange } from '@/db/queue';
import { BrowserStorageNotice, saveUnsentFile, useUnsentPhotos } from '@/parts/sync';
import { usePresence } from '@/stores/presence';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

import { ChangeRow } from './ChangeRow';
import { UnsentPhotos } from './UnsentPhotos';

const isTroubled = ({ state, attempts }: PendingChange) =>
  state !== 'waiting' || attempts >= FLAG_AFTER_ATTEMPTS;

const section = (heading: string, changes: PendingChange[]) =>
  changes.length > 0 ? [heading, ...changes] : [];

export function SyncScreen() {
  const t = useT();
  const { local, syncNow } = useWorkspace();
  const changes = useLive(local.queue, local.queue.list);
  const photos = useUnsentPhotos();
  const allSent = changes.length + photos.waiting + photos.attention === 0;
  const online = usePresence((presence) => presence.online);
  const { run, busy } = useAction();
  const troubled = changes.filter(isTroubled);
  const failing = changes.some(({ state, attempts }) => state === 'waiting' && attempts > 0);
  const items = [
    ...section(t('sync.attentionHeading'), troubled),
    ...section(t('sync.waitingHeading'), changes.filter((change) => !isTroubled(change)).reverse()),
  ];

  return (
    <Screen
      title={t('sync.title')}
      dock={
        <>
          <Notice message={online ? failing && t('sync.failing') : t('sync.offline')} />
          {!allSent && (
            <Button
              kind="quiet"
              icon="download"
              label={t('sync.saveFile')}
              onPress={() => saveUnsentFile(local).catch(toastFailure)}
            />
          )}
          {online && (
            <Button label={t('sync.syncNow')} disabled={busy} onPress={() => run(syncNow)} />
          )}
        </>
      }
    >
      {allSent ? (
        <EmptyState icon="cloud-check" message={t('sync.nothingWaiting')} />
      ) : (
        <FlashList
          data={items}
          ListHeaderComponent={
            <View className="px-4 pt-2">
              <BrowserStorageNotice />
            </View>
          }
          ListFooterComponent={
            <View className="gap-2 px-4 py-2">
              <UnsentPhotos />
            </View>
          }
          keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <View className="px-4 pb-2 pt-4">
                <Heading>{item}</Heading>
              </View>
            ) : (
              <View className="px-4 pb-2">
                <ChangeRow change={item} troubled={isTroubled(item)} />
              </View>
            )
          }
        />
      )}
    </Screen>
  );
}

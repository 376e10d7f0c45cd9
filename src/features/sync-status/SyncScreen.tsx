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
import { BrowserStorageNotice, saveUnsentFile, useSyncStatus } from '@/parts/sync';
import { usePresence } from '@/stores/presence';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

import { ChangeCard } from './ChangeCard';
import { ConflictCard } from './ConflictCard';
import { DeviceCards } from './DeviceCards';
import { entriesOf, type QueuedEntry } from './entries';
import { InFarm } from './InFarm';

/** The server answers, but cannot take the entries until its operator acts. */
const HOLD_UPS = ['serverFull', 'farmFull', 'serverTooOld'] as const;

const section = (heading: string, entries: QueuedEntry[]) =>
  entries.length > 0 ? [heading, ...entries] : [];

function Item({ item }: { item: string | QueuedEntry }) {
  if (typeof item === 'string') {
    return (
      <View className="px-4 pb-2 pt-4">
        <Heading>{item}</Heading>
      </View>
    );
  }
  return (
    <View className="min-h-16 px-4 pb-2">
      <InFarm farmId={item.changes[0].farmId}>
        {item.state === 'conflict' ? <ConflictCard entry={item} /> : <ChangeCard entry={item} />}
      </InFarm>
    </View>
  );
}

export function SyncScreen() {
  const t = useT();
  const { local, syncNow } = useWorkspace();
  const { queue } = local;
  const changes = useLive(queue, queue.list);
  const { allSent, photos, damaged, unfinished } = useSyncStatus();
  const online = usePresence((presence) => presence.online);
  const { run, busy } = useAction();

  const entries = entriesOf(queue, changes);
  const troubled = entries.filter(({ state }) => state === 'troubled');
  const items = [
    ...section(
      t('sync.attentionHeading'),
      entries.filter(({ state }) => state !== 'waiting'),
    ),
    ...section(
      t('sync.waitingHeading'),
      entries.filter(({ state }) => state === 'waiting').reverse(),
    ),
  ];
  const waiting = changes.filter(({ state }) => state === 'waiting');
  const held = HOLD_UPS.find((code) => waiting.some(({ lastError }) => lastError?.code === code));
  const failing = !held && waiting.some(({ attempts }) => attempts > 0);
  const hasUnsent =
    entries.some(({ state }) => state !== 'conflict') || photos + damaged + unfinished.length > 0;
  const retryAll = () =>
    queue.retry(troubled.flatMap((entry) => entry.changes)).then(syncNow, toastFailure);

  return (
    <Screen
      title={t('sync.title')}
      dock={
        <>
          <Notice message={online ? failing && t('sync.failing') : t('sync.offline')} />
          <Notice tone="warning" message={held && t(`problems.${held}`)} />
          {hasUnsent && (
            <Button
              kind="quiet"
              icon="download"
              label={t('sync.saveFile')}
              onPress={() => saveUnsentFile(local).catch(toastFailure)}
            />
          )}
          {online && (
            <View className="flex-row gap-2">
              {troubled.length > 1 && (
                <Button
                  kind="secondary"
                  className="flex-1"
                  label={t('sync.retryAll')}
                  disabled={busy}
                  onPress={() => run(retryAll)}
                />
              )}
              <Button
                className="flex-1"
                label={t('sync.syncNow')}
                disabled={busy}
                onPress={() => run(syncNow)}
              />
            </View>
          )}
        </>
      }
    >
      {allSent && changes.length === 0 ? (
        <EmptyState icon="cloud-check" message={t('sync.nothingWaiting')} />
      ) : (
        <FlashList
          data={items}
          ListHeaderComponent={
            <View className="px-4 pt-2">
              <BrowserStorageNotice />
            </View>
          }
          ListFooterComponent={<DeviceCards />}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.key)}
          getItemType={(item) => (typeof item === 'string' ? 'heading' : item.state)}
          renderItem={({ item }) => <Item item={item} />}
        />
      )}
    </Screen>
  );
}

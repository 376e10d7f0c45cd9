import { router } from 'expo-router';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';

import { useSyncStatus } from './useSyncStatus';

function useStatus() {
  const t = useT();
  const { attention, waiting, unfinished, downloading, shortened } = useSyncStatus();
  const muted = (label: string, icon: IconName, count = 0) =>
    ({ label, icon, count, tone: 'muted' }) as const;
  if (attention > 0) {
    const label = t('sync.attention', { count: attention });
    return { label, count: attention, icon: 'triangle-alert', tone: 'warning' } as const;
  }
  if (waiting > 0) return muted(t('sync.waiting', { count: waiting }), 'cloud-upload', waiting);
  if (downloading.length > 0) return muted(t('sync.downloading'), 'download');
  if (unfinished.length > 0)
    return muted(t('sync.unfinished', { count: unfinished.length }), 'pencil');
  return shortened.length > 0
    ? muted(t('sync.shortened'), 'info')
    : muted(t('sync.allSent'), 'cloud-check');
}

/** `brief` shows the count without its words. */
export function SyncIndicator({ brief }: { brief?: boolean | undefined }) {
  const format = useFormat();
  const { label, count, icon, tone } = useStatus();
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => router.push('/sync')}
      className={`min-h-12 min-w-12 items-center justify-center rounded-control active:bg-soft ${brief ? '' : 'max-w-[40%] flex-row gap-1.5 px-2'}`}
    >
      <Icon name={icon} size={18} colour={tone} />
      {(!brief || count > 0) && (
        <Text variant="caption" tone={tone} className="shrink">
          {brief ? format.number(count) : label}
        </Text>
      )}
    </Tappable>
  );
}

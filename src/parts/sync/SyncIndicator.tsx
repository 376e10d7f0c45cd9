import { router } from 'expo-router';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

import { useUnsentPhotos } from './useUnsentPhotos';

function useStatus() {
  const t = useT();
  const { queue } = useWorkspace().local;
  const [changes, photos] = [useLive(queue, queue.summary), useUnsentPhotos()];
  const waiting = changes.waiting + photos.waiting;
  const attention = changes.attention + photos.attention;
  if (attention > 0) {
    const label = t('sync.attention', { count: attention });
    return { label, count: attention, icon: 'triangle-alert', tone: 'warning' } as const;
  }
  return waiting > 0
    ? ({
        label: t('sync.waiting', { count: waiting }),
        count: waiting,
        icon: 'cloud-upload',
        tone: 'muted',
      } as const)
    : ({ label: t('sync.allSent'), count: 0, icon: 'cloud-check', tone: 'muted' } as const);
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

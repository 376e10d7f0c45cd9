import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

function useStatus() {
  const t = useT();
  const { queue } = useWorkspace().notebook;
  const { waiting, attention } = useLive(queue, queue.summary);
  if (attention > 0) {
    const label = t('sync.attention', { count: attention });
    return { label, icon: 'triangle-alert', tone: 'warning' } as const;
  }
  return waiting > 0
    ? ({
        label: t('sync.waiting', { count: waiting }),
        icon: 'cloud-upload',
        tone: 'muted',
      } as const)
    : ({ label: t('sync.allSent'), icon: 'cloud-check', tone: 'muted' } as const);
}

export function SyncIndicator() {
  const { label, icon, tone } = useStatus();
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/sync')}
      className="min-h-12 max-w-[50%] shrink flex-row items-center gap-1.5 rounded-control px-3 active:bg-soft"
    >
      <Icon name={icon} size={18} colour={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

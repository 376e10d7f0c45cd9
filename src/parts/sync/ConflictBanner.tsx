import { router } from 'expo-router';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { useLive } from '@/stores/useLive';
import { useWorkspace } from '@/stores/workspace';

/** A line on the tabs and not a dialog, so that it can never break into a run of finds. */
export function ConflictBanner() {
  const t = useT();
  const { queue } = useWorkspace().local;
  const count = useLive(queue, () => queue.countTroubled(({ state }) => state === 'conflict'));
  if (count === 0) return null;
  return (
    <Tappable
      role="button"
      onPress={() => router.push('/sync')}
      className="min-h-12 flex-row items-center gap-2 border-b border-line bg-card px-4 py-1 active:bg-soft"
    >
      <Icon name="triangle-alert" size={18} colour="warning" />
      <Text variant="secondary" tone="warning" className="flex-1">
        {t('sync.conflict.banner', { count })}
      </Text>
      <Icon name="chevron-right" size={18} colour="muted" />
    </Tappable>
  );
}

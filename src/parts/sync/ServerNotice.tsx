import { useIsMutating } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { Notice, useAnnouncement } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import { usePresence } from '@/stores/presence';

/** Shown while a change waits for the server's answer. */
export function ServerProgress() {
  const t = useT();
  const { brand } = usePalette();
  const message = useIsMutating() > 0 && t('account.waitingForServer');
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="status" className="flex-row items-center gap-2">
      <ActivityIndicator aria-hidden color={brand} />
      <Text variant="secondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** For a screen whose changes go straight to the server. */
export function ServerNotice() {
  const t = useT();
  const online = usePresence((presence) => presence.online);
  return online ? <ServerProgress /> : <Notice tone="warning" message={t('common.needsNetwork')} />;
}

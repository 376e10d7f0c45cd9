import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Nothing is drawn without one. */
  message: string | null | undefined | false;
  tone?: 'muted' | 'warning' | 'danger';
}

/** Live regions do nothing on iOS; on the web it is this call that does nothing. */
export function useAnnouncement(message: string | null | undefined | false): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function Notice({ message, tone = 'muted' }: Props) {
  useAnnouncement(tone === 'danger' && message);
  if (!message) return null;
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={tone === 'muted' ? 'info' : 'triangle-alert'} size={18} colour={tone} />
      </View>
      <Text variant="secondary" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-4 px-8 py-6">
      <Icon name={icon} size={64} />
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

export function Loading() {
  const t = useT();
  const { brand } = usePalette();
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator aria-label={t('common.loading')} color={brand} />
    </View>
  );
}

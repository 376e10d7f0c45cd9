import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface Props {
  title: string;
  caption?: string | undefined;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Card({ title, caption, actions, children }: Props) {
  return (
    <View
      role="group"
      aria-label={title}
      className="gap-1 rounded-control border border-line bg-card p-3"
    >
      {caption ? <Text variant="secondary">{caption}</Text> : null}
      <Text variant="strong">{title}</Text>
      {children}
      {actions ? <View className="flex-row flex-wrap gap-2 pt-1">{actions}</View> : null}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';

const ROWS = ['123', '456', '789'];
const MAX_DIGITS = 5;
const KEY =
  'min-h-14 flex-1 items-center justify-center rounded-control border border-line bg-card active:bg-soft';

interface Props {
  onType: (next: (weight: string) => string) => void;
  /** Takes the place beside the zero. */
  corner: ReactNode;
}

export function Keypad({ onType, corner }: Props) {
  const t = useT();
  const key = (digit: string) => (
    <Pressable
      key={digit}
      role="button"
      className={KEY}
      onPress={() => onType((weight) => (weight + digit).slice(0, MAX_DIGITS))}
    >
      <Text variant="large">{digit}</Text>
    </Pressable>
  );
  return (
    <View className="max-h-[360px] grow gap-1">
      {ROWS.map((row) => (
        <View key={row} className="grow flex-row gap-1">
          {[...row].map(key)}
        </View>
      ))}
      <View className="grow flex-row gap-1">
        <View className="flex-1">{corner}</View>
        {key('0')}
        <Pressable
          role="button"
          aria-label={t('harvest.erase')}
          className={KEY}
          onPress={() => onType((weight) => weight.slice(0, -1))}
        >
          <Icon name="delete" colour="ink" />
        </Pressable>
      </View>
    </View>
  );
}

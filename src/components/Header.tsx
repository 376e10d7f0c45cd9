import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '@/core/i18n';

import { IconButton } from './Button';
import { GrowsLess, Text } from './Text';
import { useSideways } from './useSideways';

export interface HeaderProps {
  title: string;
  /** Without one, the header is a tab's. */
  exit?: { icon: 'back' | 'close'; onPress: () => void } | undefined;
  actions?: ReactNode;
}

export function Header({ title, exit, actions }: HeaderProps) {
  const t = useT();
  const width = useSideways() ? '' : 'max-w-page';
  return (
    <View className="border-b border-line">
      <View className={`min-h-[52px] w-full flex-row items-center gap-1 self-center px-1 ${width}`}>
        {exit && (
          <IconButton
            label={t(`common.${exit.icon}`)}
            icon={exit.icon === 'back' ? 'chevron-left' : 'x'}
            onPress={exit.onPress}
          />
        )}
        <GrowsLess>
          <Text
            role="heading"
            aria-level={1}
            variant={exit ? 'title' : 'tabTitle'}
            numberOfLines={2}
            className={`flex-1 py-1.5 ${exit ? '' : 'pl-3'}`}
          >
            {title}
          </Text>
          {actions}
        </GrowsLess>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useSideways } from '@/components/useSideways';

/** From this window height there is room to spread out. */
const TALL = 740;

export function useRoom(): 'tall' | 'short' | 'sideways' {
  const { height } = useWindowDimensions();
  if (useSideways()) return 'sideways';
  return height >= TALL ? 'tall' : 'short';
}

interface Props {
  /** What is being typed. It never scrolls out of sight, and neither do the keys. */
  display: ReactNode;
  keypad: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

/** A calculator's layout. Only `children` give way on a small screen or to large text. */
export function KeypadLayout({ display, keypad, buttons, children }: Props) {
  const room = useRoom();
  const gap = room === 'tall' ? 'gap-3' : 'gap-1';
  const sideways = room === 'sideways';
  const rest = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`grow ${sideways ? '' : 'justify-end'} ${gap}`}
    >
      {children}
    </ScrollView>
  );
  if (sideways)
    return (
      <View className="flex-1 flex-row gap-2 px-4 py-1.5">
        <View className="flex-[9] gap-1">
          {display}
          {rest}
        </View>
        <View className="flex-[6]">{keypad}</View>
        <View className="flex-[3] gap-1">{buttons}</View>
      </View>
    );
  return (
    <View className={`flex-1 px-4 pb-3 ${room === 'tall' ? 'pt-3' : 'pt-1.5'} ${gap}`}>
      {rest}
      {display}
      {keypad}
      <View className="mt-1 flex-row gap-2">{buttons}</View>
    </View>
  );
}

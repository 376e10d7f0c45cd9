import { useEffect, useRef, type ReactNode } from 'react';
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
  /** Each new one scrolls back to the top, where Undo is. */
  entryId?: string;
  children: ReactNode;
}

/** A calculator's layout. Only `children` give way on a small screen or to large text. */
export function KeypadLayout({ display, keypad, buttons, entryId, children }: Props) {
  const pane = useRef<ScrollView>(null);
  useEffect(() => void pane.current?.scrollTo({ y: 0, animated: false }), [entryId]);
  const room = useRoom();
  const gap = room === 'tall' ? 'gap-3' : 'gap-1';
  const sideways = room === 'sideways';
  const top = room === 'tall' ? 'pt-3' : 'pt-1.5';
  // One tree for both ways up, or turning the phone would close a sheet that `children` have open.
  return (
    <View className={`flex-1 px-4 ${top} ${sideways ? 'flex-row gap-2 pb-1.5' : `pb-3 ${gap}`}`}>
      <View className={`${sideways ? 'flex-[9] flex-col-reverse' : 'shrink grow'} ${gap}`}>
        <ScrollView
          ref={pane}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`grow ${sideways ? '' : 'justify-end'} ${gap}`}
        >
          {children}
        </ScrollView>
        {display}
      </View>
      {keypad ? (
        <View className={sideways ? 'flex-[6]' : 'max-h-[400px] grow-[100]'}>{keypad}</View>
      ) : null}
      <View className={sideways ? 'flex-[3] gap-1' : 'mt-1 flex-row gap-2'}>{buttons}</View>
    </View>
  );
}

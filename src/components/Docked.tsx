import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { GrowsLess } from './Text';
import { useSideways } from './useSideways';

interface Props {
  /** The main action. */
  dock: ReactNode;
  /** Fills a wide window instead of keeping a readable width. */
  wide?: boolean | undefined;
  children: ReactNode;
}

/** A screen's content with its main action under it, or beside it on a phone on its side. */
export function Docked({ dock, wide, children }: Props) {
  const sideways = useSideways();
  const width = wide || sideways ? '' : 'max-w-page';
  return (
    <View className={`flex-1 ${sideways ? 'flex-row' : 'flex-col'}`}>
      <View className={`flex-1 ${sideways ? 'self-stretch' : 'w-full self-center'} ${width}`}>
        {children}
      </View>
      {!dock ? null : sideways ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="w-[272px] shrink-0 grow-0 border-l border-line"
          contentContainerClassName="grow justify-end gap-2 p-3"
        >
          <GrowsLess>{dock}</GrowsLess>
        </ScrollView>
      ) : (
        <View className="w-full max-w-page gap-2 self-center px-4 pb-3 pt-2">
          <GrowsLess>{dock}</GrowsLess>
        </View>
      )}
    </View>
  );
}

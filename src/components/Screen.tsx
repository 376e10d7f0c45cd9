import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/core/navigation';

import { DialogHost } from './Dialog';
import { Docked } from './Docked';
import { Header } from './Header';
import { hideToast, ToastHost } from './Toast';
import { useArrival } from './useArrival';
import { useSideways } from './useSideways';

const FILL = { flex: 1 };

export interface ScreenProps {
  title: string;
  /** `tab` and `root` screens have no way back; a tab leaves one inset to the tab bar. */
  kind?: 'pushed' | 'modal' | 'tab' | 'root';
  actions?: ReactNode;
  /** The main action, docked under the content. */
  dock?: ReactNode;
  /** Fills a wide window instead of keeping a readable width. */
  wide?: boolean;
  children: ReactNode;
}

const EXITS = {
  pushed: { icon: 'back', onPress: goBack },
  modal: { icon: 'close', onPress: goBack },
  tab: undefined,
  root: undefined,
} as const;

export function Screen({ title, kind = 'pushed', actions, dock, wide, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const sideways = useSideways();
  const focused = useIsFocused();
  const screen = useArrival(title, focused);
  // The previous screen's toast would lie over a form, with an Undo that is not the form's.
  useEffect(() => {
    if (kind === 'modal') hideToast();
  }, [kind]);
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: kind === 'tab' && sideways ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'tab' && !sideways ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <View ref={screen} role="main" className="flex-1 bg-page" style={safeArea}>
        <Header title={title} exit={EXITS[kind]} actions={actions} />
        <Docked dock={dock} wide={wide}>
          {children}
          {focused && <ToastHost />}
        </Docked>
      </View>
      {focused && <DialogHost />}
    </KeyboardAvoidingView>
  );
}

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from './Header';
import { Themed } from './Themed';

const FILL = { flex: 1 };

interface Props {
  title: string;
  onClose: () => void;
  dock?: ReactNode;
  children: ReactNode;
}

/** A full-screen step within a screen, such as a list to choose from. Mount it to show it. */
export function Sheet({ title, onClose, dock, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Themed className="flex-1">
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
            <Header title={title} exit={{ icon: 'close', onPress: onClose }} />
            <View className="w-full max-w-page flex-1 self-center">
              <View className="flex-1">{children}</View>
              {dock ? <View className="gap-2 px-4 pb-3 pt-2">{dock}</View> : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Themed>
    </Modal>
  );
}

import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogHost } from './Dialog';
import { Docked } from './Docked';
import { Header } from './Header';
import { GrowthContext } from './Text';
import { Themed } from './Themed';
import { useBrowserBack } from './useBrowserBack';

const FILL = { flex: 1 };

/** Lets a sheet tell the one that opened it that it lies on top. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

interface Props {
  title: string;
  onClose: () => void;
  dock?: ReactNode;
  children: ReactNode;
}

/** A full-screen step within a screen, such as a list to choose from. Mount it to show it. */
export function Sheet({ title, onClose, dock, children }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [covered, setCovered] = useState(false);
  const coverOpener = use(CoverContext);
  useEffect(() => {
    coverOpener?.(true);
    return () => coverOpener?.(false);
  }, [coverOpener]);
  useBrowserBack(onClose);
  return (
    <Modal
      aria-label={title}
      // On a phone the upper sheet has a window of its own, which hides this one.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Themed className="flex-1">
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <View
            className="flex-1 bg-page"
            style={{
              paddingTop: top,
              paddingBottom: bottom,
              paddingLeft: left,
              paddingRight: right,
            }}
          >
            <Header title={title} exit={{ icon: 'close', onPress: onClose }} />
            <Docked dock={dock}>
              {/* A sheet may have been opened from a bar. */}
              <GrowthContext value={undefined}>
                <CoverContext value={setCovered}>{children}</CoverContext>
              </GrowthContext>
            </Docked>
          </View>
        </KeyboardAvoidingView>
      </Themed>
      <DialogHost inSheet />
    </Modal>
  );
}

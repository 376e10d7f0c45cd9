import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type RefreshControlProps } from 'react-native';

const FIELD_MARGIN = 48;

interface Props {
  children: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A screen's one scroll view, with the page gutter. */
export function Page({ children, refreshControl }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // The keyboard shrinks this view. Browsers bring the focused field back into sight themselves.
  function revealFocusedField() {
    if (Platform.OS === 'web' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - FIELD_MARGIN) }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      onLayout={revealFocusedField}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View ref={content} collapsable={false} className="grow gap-4 p-4">
        {children}
      </View>
    </ScrollView>
  );
}

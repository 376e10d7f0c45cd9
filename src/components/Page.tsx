import { createContext, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type RefreshControlProps } from 'react-native';

const FIELD_MARGIN = 48;

type Measurable = Pick<View, 'measureLayout'>;

/** Scrolls the page to one of its views. Of those that ask at once, the first is shown. */
export const RevealContext = createContext<((view: Measurable) => void) | null>(null);

interface Props {
  children: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A screen's one scroll view, with the page gutter. */
export function Page({ children, refreshControl }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealing = useRef(false);

  function scrollTo(view: Measurable | null | undefined) {
    if (!content.current) return;
    view?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - FIELD_MARGIN), animated: false }),
    );
  }

  function reveal(view: Measurable) {
    if (revealing.current) return;
    revealing.current = true;
    // A frame later, its error has been laid out.
    requestAnimationFrame(() => {
      revealing.current = false;
      scrollTo(view);
    });
  }

  // The keyboard shrinks this view. Browsers bring the focused field back into sight themselves.
  function revealFocusedField() {
    if (Platform.OS !== 'web') scrollTo(TextInput.State.currentlyFocusedInput());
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
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type RefObject } from 'react';

import { showToast } from '@/components/Toast';
import { useT } from '@/core/i18n';

import type { ListItem } from './listItems';
import type { JustSaved } from './useNotebookView';

/** Scrolls to entries just saved, once. The result is the list's `onLoad`. */
export function useRevealSaved(
  list: RefObject<FlashListRef<ListItem> | null>,
  items: readonly ListItem[],
  justSaved: JustSaved | null,
): () => void {
  const t = useT();
  const focused = useIsFocused();
  const [loaded, setLoaded] = useState(false);
  const revealed = useRef<JustSaved>(null);

  useEffect(() => {
    if (!justSaved || revealed.current === justSaved || !focused || !loaded) return;
    const found = items.findIndex(({ key }) => justSaved.ids.includes(key));
    if (found < 0) return;
    // The day's heading comes along if it is near.
    const index = items[found - 2]?.kind === 'heading' ? found - 2 : Math.max(0, found - 1);
    // A hidden list has no size, and needs a frame to measure itself again.
    const frame = requestAnimationFrame(() => {
      revealed.current = justSaved;
      if (items[0]?.kind === 'heading' && index === 0) list.current?.scrollToTop();
      // Only the very end has the padding that keeps the last row clear of the toast.
      else if (found === items.length - 1) list.current?.scrollToEnd({ animated: false });
      else void list.current?.scrollToIndex({ index });
      if (justSaved.cleared) showToast(t('notebook.savedAndCleared'));
    });
    return () => cancelAnimationFrame(frame);
  }, [focused, items, justSaved, list, loaded, t]);

  return () => setLoaded(true);
}

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

import { useFarm } from '@/stores/farm';
import { useDays } from '@/stores/rows';

import type { ListItem } from './listItems';

/**
 * Brings the user's next new activity into view, lifting the filters if they hide it.
 * Call the result just before opening the form.
 */
export function useRevealSaved(
  list: RefObject<FlashListRef<ListItem> | null>,
  items: readonly ListItem[],
  showEverything: () => void,
): () => void {
  const { userId } = useFarm();
  const days = useDays('activities');
  const known = useRef<Set<string>>(null);

  useEffect(() => {
    const before = known.current;
    if (!before) return;
    const saved = days
      .flatMap(({ rows }) => rows)
      .find(({ id, createdBy }) => createdBy === userId && !before.has(id));
    if (!saved) return;
    const index = items.findIndex(({ key }) => key === saved.id);
    if (index < 0) return showEverything();
    known.current = null;
    requestAnimationFrame(() => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
  }, [days, items, list, showEverything, userId]);

  return () => {
    known.current = new Set(days.flatMap(({ rows }) => rows.map(({ id }) => id)));
  };
}

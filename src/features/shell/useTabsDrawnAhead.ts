import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useFarmStatus } from '@/stores/rows';

/** Not the Map, which would fetch tiles that nobody asked for. */
const LISTS = ['log', 'harvest'];
const PAUSE_MS = 300;

/** A list's first drawing is its slowest, so it is done beforehand, though never under a form. */
export function useTabsDrawnAhead(): string[] {
  const [count, setCount] = useState(0);
  const loaded = useFarmStatus() !== 'loading';
  const free = useIsFocused() && loaded;
  useEffect(() => {
    if (!free || count === LISTS.length) return undefined;
    const timer = setTimeout(() => setCount(count + 1), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [free, count]);
  return LISTS.slice(0, count);
}

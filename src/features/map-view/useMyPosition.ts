import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { watchLocation } from '@/services/location';
import type { LocationEvent } from '@/services/locationTypes';

/** The GPS runs only once it is wanted, and while the screen is in view. */
export function useMyPosition(atOnce: boolean) {
  const focused = useIsFocused();
  const [attempt, setAttempt] = useState(atOnce ? 1 : 0);
  const [event, setEvent] = useState<LocationEvent>({ problem: 'searching' });
  useEffect(() => (attempt && focused ? watchLocation(setEvent) : undefined), [attempt, focused]);
  const fix = 'fix' in event ? event.fix : undefined;
  return {
    fix,
    problem: attempt > 0 && 'problem' in event ? event.problem : undefined,
    start() {
      if (!fix) setAttempt(attempt + 1);
    },
  };
}

export type MyPosition = ReturnType<typeof useMyPosition>;

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { watchLocation } from '@/services/location';
import type { Fix } from '@/services/locationTypes';

/** The GPS runs only once it is wanted, and while the screen is in view. */
export function useMyPosition(atOnce: boolean) {
  const focused = useIsFocused();
  const [attempt, setAttempt] = useState(atOnce ? 1 : 0);
  const [following, setFollowing] = useState(false);
  const [lastFix, setLastFix] = useState<Fix>();
  const [problem, setProblem] = useState<'searching' | 'denied' | undefined>('searching');

  useEffect(() => {
    if (!attempt || !focused) return undefined;
    const stop = watchLocation((event) => {
      if ('fix' in event) setLastFix(event.fix);
      setProblem('problem' in event ? event.problem : undefined);
    });
    return () => {
      stop();
      setProblem('searching');
    };
  }, [attempt, focused]);

  return {
    fix: problem ? undefined : lastFix,
    /** Outlasts a gap in the signal, so that a map which follows it stays where it is. */
    lastFix,
    problem: attempt > 0 ? problem : undefined,
    following,
    follow: () => {
      setFollowing(true);
      // Location may have been allowed since the last try.
      if (attempt === 0 || problem === 'denied') setAttempt(attempt + 1);
    },
    stopFollowing: () => setFollowing(false),
  };
}

export type MyPosition = ReturnType<typeof useMyPosition>;

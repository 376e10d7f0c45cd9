import { useState } from 'react';

import type { Position } from '@/services/locationTypes';
import { useGps } from '@/stores/useGps';

/** The GPS runs only once it is wanted. */
export function useMyPosition(atOnce: boolean) {
  const [wanted, setWanted] = useState(atOnce);
  const [following, setFollowing] = useState(false);
  const [lastFix, setLastFix] = useState<Position>();
  const gps = useGps(wanted, setLastFix);
  const problem: 'denied' | 'searching' = gps.denied ? 'denied' : 'searching';

  return {
    fix: gps.shown,
    here: gps.here,
    /** Outlasts a gap in the signal, so that a map which follows it stays where it is. */
    lastFix,
    problem: wanted && !gps.shown ? problem : undefined,
    following,
    follow: () => {
      setFollowing(true);
      setWanted(true);
      // Location may have been allowed since the last try.
      if (!wanted || gps.denied) gps.restart();
    },
    stopFollowing: () => setFollowing(false),
  };
}

export type MyPosition = ReturnType<typeof useMyPosition>;

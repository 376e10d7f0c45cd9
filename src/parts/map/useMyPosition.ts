import { useState } from 'react';

import { useT } from '@/core/i18n';
import type { Position } from '@/services/locationTypes';
import { useGps } from '@/stores/useGps';

/** The GPS runs only once it is wanted. */
export function useMyPosition(atOnce: boolean) {
  const t = useT();
  const [wanted, setWanted] = useState(atOnce);
  const [following, setFollowing] = useState(false);
  const [lastFix, setLastFix] = useState<Position>();
  const gps = useGps(wanted, setLastFix);
  const isBlocked = gps.problem !== null && gps.problem !== 'searching';

  function problemText() {
    if (!wanted || !gps.problem) return undefined;
    if (gps.problem === 'searching') return t('map.searching');
    const cause = t(`phone.location.${gps.problem}`);
    return gps.problem === 'failed' ? cause : `${cause}. ${t(`phone.remedy.${gps.problem}`)}`;
  }

  return {
    fix: gps.shown,
    here: gps.here,
    /** Outlasts a gap in the signal, so that a map which follows it stays where it is. */
    lastFix,
    /** Why there is no fix, in words. */
    problem: problemText(),
    isBlocked,
    following,
    follow: () => {
      setFollowing(true);
      setWanted(true);
      // Location may have been allowed since the last try.
      if (!wanted || isBlocked) gps.restart();
    },
    stopFollowing: () => setFollowing(false),
  };
}

export type MyPosition = ReturnType<typeof useMyPosition>;

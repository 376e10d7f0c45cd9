import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { now } from '@/core/clock';
import { askForLocationAgain, watchLocation } from '@/services/location';
import type { LocationEvent, Position } from '@/services/locationTypes';

import { usePresence } from './presence';

const SEARCHING: LocationEvent = { problem: 'searching' };

function freshPosition(event: LocationEvent): Position | null {
  if (!('fix' in event) || event.fix.goodUntil <= now()) return null;
  const { lat, lng, accuracyM } = event.fix;
  // A receiver without a position may report 0, 0, and iOS a negative accuracy.
  const isVoid = (lat === 0 && lng === 0) || (accuracyM ?? 0) < 0;
  return isVoid ? null : { lat, lng, accuracyM };
}

/** Runs the GPS while the screen is in front. No fix outlives the watch that brought it. */
export function useGps(wanted: boolean, onFix: (fix: Position) => void) {
  const inFront = usePresence((presence) => presence.inFront);
  const running = useIsFocused() && inFront && wanted;
  const [latest, setLatest] = useState<LocationEvent>(SEARCHING);
  const [round, setRound] = useState(0);
  const heard = useEffectEvent((event: LocationEvent) => {
    const position = freshPosition(event);
    setLatest(position || 'problem' in event ? event : SEARCHING);
    if (position) onFix(position);
  });

  useEffect(() => {
    if (!running) return undefined;
    const stop = watchLocation((event) => heard(event));
    return () => {
      stop();
      setLatest(SEARCHING);
    };
  }, [running, round]);

  useEffect(() => {
    if (!('fix' in latest) || latest.fix.goodUntil === Infinity) return undefined;
    const expiry = setTimeout(() => setLatest(SEARCHING), latest.fix.goodUntil - now());
    return () => clearTimeout(expiry);
  }, [latest]);

  return {
    shown: 'fix' in latest ? latest.fix : null,
    /** Why there is no position. */
    problem: 'problem' in latest ? latest.problem : null,
    here: () => freshPosition(latest),
    restart: () => {
      askForLocationAgain();
      setRound(round + 1);
    },
  };
}

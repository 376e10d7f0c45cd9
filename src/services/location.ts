import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { now } from '@/core/clock';

import type { WatchLocation } from './locationTypes';

const FIX_LIFE_MS = 10_000;

let asked = false;

/** Android's prompt sends the app to the back, so asking on each return would never end. */
async function isAllowed() {
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  if (asked) return false;
  asked = true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Lets the next watch show the permission prompt again, for when the user asks for a position. */
export function askForLocationAgain(): void {
  asked = false;
}

export const openLocationSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

export const watchLocation: WatchLocation = (listener) => {
  const startedAt = now();
  let stopped = false;
  let subscription: Location.LocationSubscription | undefined;
  const report: typeof listener = (event) => !stopped && listener(event);

  async function start() {
    if (!(await isAllowed())) return report({ problem: 'denied' });
    if (stopped) return;
    subscription = await Location.watchPositionAsync(
      // Without both intervals, a phone held still over the hole gets no updates.
      { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 },
      ({ coords, timestamp }) => {
        // A watch opens by replaying the last known position.
        if (timestamp < startedAt) return;
        const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
        // A fix may carry the satellites' time, which is ahead of a slow phone's.
        const goodUntil = Math.min(timestamp, now()) + FIX_LIFE_MS;
        report({ fix: { lat, lng, accuracyM, goodUntil } });
      },
    );
    if (stopped) subscription.remove();
  }

  // It fails when location is switched off for the whole phone.
  start().catch(() => report({ problem: 'denied' }));
  return () => {
    stopped = true;
    subscription?.remove();
  };
};

import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { now } from '@/core/clock';

import { createLivenessCheck } from './liveFixes';
import type { LocationProblem, WatchLocation } from './locationTypes';

const FIX_LIFE_MS = 10_000;
/** Android sends no event when location is switched off or on from its quick settings. */
const CHECK_EVERY_MS = 2000;

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Without both intervals, a phone held still over the hole gets no updates.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog sends the app to the back, which would restart the watch and the dialog.
  mayShowUserSettingsDialog: false,
};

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

/** Opens the settings that put the problem right. iOS lets an app open only its own page. */
export const openLocationSettings:
  ((problem?: LocationProblem | null) => Promise<void>) | undefined = (problem) =>
  problem === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

export const watchLocation: WatchLocation = (listener) => {
  const isLive = createLivenessCheck();
  let stopped = false;
  let wasOff = false;
  let subscription: Location.LocationSubscription | undefined;
  let nextCheck: ReturnType<typeof setTimeout> | undefined;
  const report: typeof listener = (event) => !stopped && listener(event);

  function unsubscribe() {
    subscription?.remove();
    subscription = undefined;
  }

  function onPosition({ coords, timestamp }: Location.LocationObject) {
    if (!isLive(timestamp, now())) return;
    const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
    report({ fix: { lat, lng, accuracyM, goodUntil: now() + FIX_LIFE_MS } });
  }

  /** An error ends the watch on iOS, so the next check opens another. */
  function onFailure() {
    unsubscribe();
    report({ problem: 'failed' });
  }

  async function check() {
    // Asked first, because iOS gives the permission as denied while location is off.
    if (!(await Location.hasServicesEnabledAsync())) {
      wasOff = true;
      unsubscribe();
      return report({ problem: 'off' });
    }
    if (wasOff) report({ problem: 'searching' });
    wasOff = false;
    if (subscription || stopped) return;
    if (!(await isAllowed())) return report({ problem: 'denied' });
    if (!stopped) subscription = await Location.watchPositionAsync(WATCH, onPosition, onFailure);
  }

  async function keepWatching() {
    await check().catch(onFailure);
    if (stopped) unsubscribe();
    else nextCheck = setTimeout(() => void keepWatching(), CHECK_EVERY_MS);
  }

  void keepWatching();
  return () => {
    stopped = true;
    clearTimeout(nextCheck);
    unsubscribe();
  };
};

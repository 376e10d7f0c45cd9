import { Platform } from 'react-native';

import { coverApp } from './appState';

const watches = new Set();

const AS_NEW = {
  granted: true,
  /** What the user answers to the permission prompt. Left out, the permission stays as it is. */
  answer: undefined,
  switchedOn: true,
  /** Android's "improved accuracy", without which a watch offers to switch it on. */
  networkProvider: true,
  /** How far the phone's clock runs ahead of the satellites'. */
  clockErrorMs: 0,
  prompts: 0,
};

export const gps = {
  ...AS_NEW,
  reset: () => Object.assign(gps, AS_NEW),
  isWatched: () => watches.size > 0,
  report({ lat, lng, accuracyM = 5, ageMs = 0 }) {
    const coords = { latitude: lat, longitude: lng, accuracy: accuracyM };
    const timestamp = Date.now() - gps.clockErrorMs - ageMs;
    for (const watch of watches) watch.onPosition({ coords, timestamp });
  },
  /** As `LocationsStreamer.swift`: the error goes to the third argument, and ends the watch. */
  fail() {
    const ended = [...watches];
    watches.clear();
    for (const watch of ended) watch.onError?.('Cannot obtain current location');
  },
};

const isGranted = () => gps.granted && (gps.switchedOn || Platform.OS === 'android');

export const expoLocation = {
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => gps.switchedOn,
  getForegroundPermissionsAsync: async () => ({ granted: isGranted() }),
  async requestForegroundPermissionsAsync() {
    gps.prompts += 1;
    await coverApp(() => (gps.granted = gps.answer ?? gps.granted));
    return { granted: isGranted() };
  },
  async watchPositionAsync({ mayShowUserSettingsDialog = true }, onPosition, onError) {
    const lacksProvider = !gps.switchedOn || !gps.networkProvider;
    if (Platform.OS === 'android' && lacksProvider && mayShowUserSettingsDialog) {
      gps.prompts += 1;
      await coverApp();
      throw new Error('Location request failed due to unsatisfied device settings');
    }
    const watch = { onPosition, onError };
    watches.add(watch);
    return { remove: () => watches.delete(watch) };
  },
};

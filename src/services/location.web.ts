import type { WatchLocation } from './locationTypes';

/** A browser decides for itself when to show its prompt. */
export function askForLocationAgain(): void {}

/** A page cannot open the browser's settings. */
export const openLocationSettings = undefined;

// Not expo-location: its web watch drops errors and can lose updates.
export const watchLocation: WatchLocation = (listener) => {
  const id = navigator.geolocation.watchPosition(
    ({ coords: { latitude: lat, longitude: lng, accuracy: accuracyM } }) =>
      // A browser reports only changes, so a fix holds until the next report.
      listener({ fix: { lat, lng, accuracyM, goodUntil: Infinity } }),
    (error) =>
      listener({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'searching' }),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
};

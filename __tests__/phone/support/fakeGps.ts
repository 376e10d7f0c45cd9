const watchers = new Set();

export const gps = {
  granted: true,
  isWatched: () => watchers.size > 0,
  report({ lat, lng, accuracyM = 5, ageMs = 0 }) {
    const coords = { latitude: lat, longitude: lng, accuracy: accuracyM };
    for (const watcher of watchers) watcher({ coords, timestamp: Date.now() - ageMs });
  },
};

export const expoLocation = {
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: async () => ({ granted: gps.granted }),
  requestForegroundPermissionsAsync: async () => ({ granted: gps.granted }),
  async watchPositionAsync(_options, watcher) {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  },
};

import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

import { watchNetwork } from '@/services/network';

// iOS is "inactive" under its own prompts, with the app still in view.
const isInFront = (state: AppStateStatus) => state !== 'background';

/** Whether the device has a network, and whether the app is in front. */
export const usePresence = create(() => ({
  online: true,
  inFront: isInFront(AppState.currentState),
}));

export function watchPresence(): () => void {
  const stopNetwork = watchNetwork((online) => {
    usePresence.setState({ online });
    onlineManager.setOnline(online);
  });
  function follow(state: AppStateStatus) {
    usePresence.setState({ inFront: isInFront(state) });
    focusManager.setFocused(isInFront(state));
  }
  // The app may have been started without a screen, to send entries.
  follow(AppState.currentState);
  const appState = AppState.addEventListener('change', follow);
  return () => {
    stopNetwork();
    appState.remove();
  };
}

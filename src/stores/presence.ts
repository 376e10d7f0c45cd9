import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { watchNetwork } from '@/services/network';

/** Whether the device has a network, and whether the app is in front. */
export const usePresence = create(() => ({ online: true, inFront: true }));

export function watchPresence(): () => void {
  const stopNetwork = watchNetwork((online) => {
    usePresence.setState({ online });
    onlineManager.setOnline(online);
  });
  const appState = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under its own prompts, with the app still in view.
    const inFront = state !== 'background';
    usePresence.setState({ inFront });
    focusManager.setFocused(inFront);
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
}

import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step that is not a screen of its own, from which Android's Back would leave the app. */
export function useAndroidBack(active: boolean, onBack: () => void): void {
  const heard = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      heard();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}

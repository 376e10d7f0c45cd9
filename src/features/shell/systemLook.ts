import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Scheme } from '@/core/theme';

/** Brings the theme to what the system draws: keyboard, pickers, bars and the window behind. */
export function applySystemLook(chosen: Scheme | 'system', pageColour: string): void {
  Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
  void setBackgroundColorAsync(pageColour);
}

import './fadingIn.css';

import type { ReactNode } from 'react';
import { View } from 'react-native';

/** In CSS, so that a start need not load Reanimated. */
export function FadingIn({ children }: { children: ReactNode }) {
  return <View className="fading-in">{children}</View>;
}

import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE = FadeIn.duration(200);

export function FadingIn({ children }: { children: ReactNode }) {
  return <Animated.View entering={FADE}>{children}</Animated.View>;
}

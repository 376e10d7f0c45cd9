import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLiveCamera } from './Marker';
import { pixelsApart, seenFrom, type Camera } from './projection';
import { OVERSCAN } from './useMapGestures';

/** Beyond these, a phone's single-precision transforms would begin to wobble. */
const FARTHEST_PX = 50_000;
const WIDEST_ZOOM = 6;

const DRAWING = {
  position: 'absolute',
  inset: -OVERSCAN,
  // The browser then moves a finished picture, and does not paint every pin on every frame.
  ...(Platform.OS === 'web' && { willChange: 'transform' }),
} as const;

/**
 * Shows a drawing made for `drawn` as the live camera sees it. Animated styles land a frame after
 * React's, so one transform between the two would jump at every new drawing. Two transforms that
 * meet at a fixed anchor never depend on each other.
 */
export function MovingLayer({ drawn, children }: { drawn: Camera; children: ReactNode }) {
  const live = useLiveCamera();
  const [anchor, setAnchor] = useState(drawn);
  const zoom = Math.abs(Math.log2(drawn.scale / anchor.scale));
  if (zoom > WIDEST_ZOOM || pixelsApart(drawn, anchor) > FARTHEST_PX) setAnchor(drawn);
  const moving = useAnimatedStyle(() => ({ transform: seenFrom(live.get(), anchor) }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, moving]}>
      <View style={[DRAWING, { transform: seenFrom(anchor, drawn) }]}>{children}</View>
    </Animated.View>
  );
}

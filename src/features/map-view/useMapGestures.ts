import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_SCALE, MIN_SCALE, type Camera, type Frame, type Point } from './projection';

/**
 * While fingers move, the finished drawing is only shifted and scaled, tiles and geometry as one.
 * It is drawn again when they lift.
 */
export function useMapGestures(
  { x, y, scale, width, height }: Frame,
  onMove: (camera: Camera) => void,
  onTap: (point: Point) => void,
) {
  const live = useSharedValue({ x, y, scale });
  useLayoutEffect(() => live.set({ x, y, scale }), [live, x, y, scale]);

  const settle = () => {
    'worklet';
    scheduleOnRN(onMove, live.get());
  };
  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(8)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const from = live.get();
      live.set({
        x: Math.min(1, Math.max(0, from.x - changeX / from.scale)),
        y: Math.min(1, Math.max(0, from.y - changeY / from.scale)),
        scale: from.scale,
      });
    })
    .onEnd(settle);
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const from = live.get();
      const next = Math.min(MAX_SCALE, Math.max(MIN_SCALE, from.scale * scaleChange));
      const drift = 1 / from.scale - 1 / next;
      live.set({
        x: from.x + (focalX - width / 2) * drift,
        y: from.y + (focalY - height / 2) * drift,
        scale: next,
      });
    })
    .onEnd(settle);
  const tap = Gesture.Tap()
    .maxDistance(8)
    .onEnd((touch, done) => {
      'worklet';
      if (done) scheduleOnRN(onTap, { x: touch.x, y: touch.y });
    });

  const style = useAnimatedStyle(() => {
    const seen = live.get();
    return {
      transform: [
        { translateX: (x - seen.x) * seen.scale },
        { translateY: (y - seen.y) * seen.scale },
        { scale: seen.scale / scale },
      ],
    };
  });
  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), style };
}

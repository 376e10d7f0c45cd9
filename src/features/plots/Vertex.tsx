import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/features/map-view';

const SIZE = 44;
const HANDLE = {
  position: 'absolute',
  left: -SIZE / 2,
  top: -SIZE / 2,
  width: SIZE,
  height: SIZE,
} as const;

interface Props extends Point {
  label: string;
  onDrop: (point: Point) => void;
}

export function Vertex({ x, y, label, onDrop }: Props) {
  const at = useSharedValue({ x, y });
  const grabbed = useSharedValue({ x: 0, y: 0 });
  useLayoutEffect(() => at.set({ x, y }), [at, x, y]);
  // It starts sooner than the map's own pan, and so wins over it.
  const drag = Gesture.Pan()
    .minDistance(3)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      grabbed.set({ x: absoluteX - x, y: absoluteY - y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      at.set({ x: absoluteX - grabbed.get().x, y: absoluteY - grabbed.get().y });
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onDrop, at.get());
    });
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: at.get().x }, { translateY: at.get().y }],
  }));
  return (
    <GestureDetector gesture={drag}>
      <Animated.View accessible role="img" aria-label={label} style={[HANDLE, style]}>
        <View className="flex-1 items-center justify-center">
          <View className="size-5 rounded-full border-2 border-card bg-brand" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

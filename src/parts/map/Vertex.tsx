import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LatLng } from '@/domain/geometry';

import { centredBox, standingAt, useLiveCamera } from './Marker';
import { project, unproject, type Point } from './projection';

const HANDLE = centredBox({ width: 48, height: 48 });

interface Props {
  place: LatLng;
  label: string;
  /** The point that the next one will follow. */
  last: boolean;
  selected: boolean;
  onSelect: () => void;
  onDrag: (place: LatLng) => void;
  onDrop: (place: LatLng) => void;
}

/** A point of a shape that a finger can move. */
export function Vertex({ place, label, last, selected, onSelect, onDrag, onDrop }: Props) {
  const live = useLiveCamera();
  const { x, y } = project(place);
  const spot = useSharedValue({ x, y });
  const finger = useSharedValue({ x: 0, y: 0 });
  const held = useSharedValue(false);
  useLayoutEffect(() => {
    if (!held.get()) spot.set({ x, y });
  }, [spot, held, x, y]);

  const dragTo = (point: Point) => onDrag(unproject(point));
  const dropAt = (point: Point) => onDrop(unproject(point));
  // It starts sooner than the map's own pan, and so wins over it.
  const drag = Gesture.Pan()
    .minDistance(3)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      finger.set({ x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const { scale } = live.get();
      held.set(true);
      spot.set({
        x: spot.get().x + (absoluteX - finger.get().x) / scale,
        y: spot.get().y + (absoluteY - finger.get().y) / scale,
      });
      finger.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(dragTo, spot.get());
    })
    .onEnd(() => {
      'worklet';
      held.set(false);
      scheduleOnRN(dropAt, spot.get());
    });
  const style = useAnimatedStyle(() => standingAt(spot.get(), live.get()));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="img"
        aria-label={label}
        onAccessibilityTap={onSelect}
        style={[HANDLE, style]}
      >
        <View
          className={`rounded-full border-2 ${selected ? 'size-8 border-card bg-danger' : last ? 'size-5 border-card bg-brand' : 'size-5 border-brand bg-card'}`}
        />
      </Animated.View>
    </GestureDetector>
  );
}

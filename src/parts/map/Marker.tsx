import { createContext, use, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LatLng } from '@/domain/geometry';

import { project, type Camera, type Point, type Size } from './projection';

export const LiveCamera = createContext<SharedValue<Camera> | null>(null);

export function useLiveCamera(): SharedValue<Camera> {
  const live = use(LiveCamera);
  if (!live) throw new Error('This belongs in the overlay of a MapCanvas');
  return live;
}

/** A box in the middle of the map, to be moved by `standingAt`. */
export const centredBox = ({ width, height }: Size) =>
  ({
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -width / 2,
    marginTop: -height / 2,
    width,
    height,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

export function standingAt(spot: Point, seen: Camera) {
  'worklet';
  return {
    transform: [
      { translateX: (spot.x - seen.x) * seen.scale },
      { translateY: (spot.y - seen.y) * seen.scale },
    ],
  };
}

interface Props {
  place: LatLng;
  size: Size;
  children: ReactNode;
}

/** A view that keeps to its place on the map, and to its size at any zoom. */
export function Marker({ place, size, children }: Props) {
  const live = useLiveCamera();
  const { x, y } = project(place);
  const style = useAnimatedStyle(() => standingAt({ x, y }, live.get()));
  return (
    <Animated.View pointerEvents="none" style={[centredBox(size), style]}>
      {children}
    </Animated.View>
  );
}

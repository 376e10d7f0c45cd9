import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, pixelsApart, zoomed, type Camera, type Frame, type Point } from './projection';

/** Drawn beyond each edge, so that a pan uncovers map and not blank ground. */
export const OVERSCAN = 160;
/** How far a finger may slip and still have tapped. */
const SLOP = 8;
/** Gloves press slowly. */
const LONGEST_TAP_MS = 1500;

/**
 * Fingers move only the `live` camera, on the UI thread. `onMove` asks for a new drawing when they
 * lift, or when a pan is about to run off the old one.
 */
export function useMapGestures(
  { x, y, scale, width, height }: Frame,
  byHand: boolean,
  onMove: (camera: Camera) => void,
  onTap: (point: Point, seen: Camera) => void,
) {
  const live = useSharedValue({ x, y, scale });
  const drawn = useSharedValue({ x, y, scale });
  const underWay = useSharedValue(0);
  const focus = useSharedValue({ x: 0, y: 0 });
  useLayoutEffect(() => {
    if (byHand || underWay.get() > 0) return;
    live.set({ x, y, scale });
  }, [live, underWay, byHand, x, y, scale]);

  const redraw = () => {
    'worklet';
    drawn.set(live.get());
    scheduleOnRN(onMove, live.get());
  };
  const start = () => {
    'worklet';
    underWay.set(underWay.get() + 1);
    drawn.set(live.get());
  };
  const end = () => {
    'worklet';
    underWay.set(Math.max(0, underWay.get() - 1));
    redraw();
  };

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .minDistance(SLOP)
    .onStart(start)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      const from = live.get();
      live.set({
        x: clamp(from.x - changeX / from.scale, 0, 1),
        y: clamp(from.y - changeY / from.scale, 0, 1),
        scale: from.scale,
      });
      if (numberOfPointers < 2 && pixelsApart(live.get(), drawn.get()) > OVERSCAN * 0.8) redraw();
    })
    .onEnd(end);
  const pinch = Gesture.Pinch()
    // The pinch's own focus is measured from the page's corner on the web, and the view's on phones.
    .onTouchesMove(({ allTouches: [a, b] }) => {
      'worklet';
      if (a && b) focus.set({ x: (a.x + b.x - width) / 2, y: (a.y + b.y - height) / 2 });
    })
    .onStart(start)
    .onChange(({ scaleChange }) => {
      'worklet';
      live.set(zoomed(live.get(), scaleChange, focus.get()));
    })
    .onEnd(end);
  const tap = Gesture.Tap()
    .maxDistance(SLOP)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd((touch, done) => {
      'worklet';
      if (done) scheduleOnRN(onTap, { x: touch.x, y: touch.y }, live.get());
    });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), live };
}

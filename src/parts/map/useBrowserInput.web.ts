import { useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

import { clamp, zoomed } from './projection';
import type { UseBrowserInput } from './useBrowserInput';

const PIXELS_TO_DOUBLE = 200;
const PIXELS_A_LINE = 33;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_GAIN = 3;
const SETTLE_MS = 120;

/** A browser follows a touch with a click, which would land on the screen that the tap opened. */
const withholdClick = (event: TouchEvent) => event.cancelable && event.preventDefault();

export const useBrowserInput: UseBrowserInput = (live, onMove) => {
  const view = useRef<View & HTMLElement>(null);
  const settle = useEffectEvent(() => onMove(live.get()));

  useEffect(() => {
    const element = view.current;
    if (!element) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const zoom = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      const gain = (event.deltaMode ? PIXELS_A_LINE : 1) * (event.ctrlKey ? PINCH_GAIN : 1);
      const factor = 2 ** clamp((-event.deltaY * gain) / PIXELS_TO_DOUBLE, -1, 1);
      const focus = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
      live.set(zoomed(live.get(), factor, focus));
      clearTimeout(timer);
      timer = setTimeout(() => settle(), SETTLE_MS);
    };
    element.addEventListener('wheel', zoom, { passive: false });
    element.addEventListener('touchend', withholdClick);
    return () => {
      clearTimeout(timer);
      element.removeEventListener('wheel', zoom);
      element.removeEventListener('touchend', withholdClick);
    };
  }, [live]);

  return view;
};

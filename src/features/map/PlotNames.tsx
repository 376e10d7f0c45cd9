import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Plot } from '@/domain/rows';
import { isInside, toScreen, type Frame } from '@/features/map-view';

const WIDTH = 140;
const ABOVE = 22;
/** Names of plots narrower than this would only cover each other. */
const MIN_PLOT_WIDTH = 32;

/** Above each plot, where a name hides none of its pins. */
export function PlotNames({ frame, plots }: { frame: Frame; plots: readonly Plot[] }) {
  return plots.map(({ id, name, polygon }) => {
    const corners = polygon.map((corner) => toScreen(frame, corner));
    const xs = corners.map(({ x }) => x);
    const [left, right] = [Math.min(...xs), Math.max(...xs)];
    const anchor = { x: (left + right) / 2, y: Math.min(...corners.map(({ y }) => y)) };
    if (right - left < MIN_PLOT_WIDTH || !isInside(frame, anchor)) return null;
    return (
      <View
        key={id}
        pointerEvents="none"
        className="absolute items-center"
        style={{ left: anchor.x - WIDTH / 2, top: anchor.y - ABOVE, width: WIDTH }}
      >
        <Text
          variant="caption"
          tone="ink"
          numberOfLines={1}
          className="rounded-chip bg-card px-1.5"
        >
          {name}
        </Text>
      </View>
    );
  });
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from './projection';

/** Fills its parent with the plain ground of a map, and draws once its size is known. */
export function Measured({ children }: { children: (size: Size) => ReactNode }) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map-ground"
      className="flex-1 overflow-hidden bg-soft"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen out of view measures nothing, and should keep its place on the map.
        if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}

import { useQuery } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/Text';
import { configQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

import type { Frame } from './projection';
import { TileLayer } from './TileLayer';
import { tilesFor } from './tiles';

export const useTileSource = () => useQuery(configQuery(useWorkspace().api)).data?.tiles;

/** Each render crosses the webview's bridge, so it takes numbers and renders only when they change. */
const Imagery = memo(function Imagery(frame: Frame) {
  const source = useTileSource();
  if (!source) return null;
  return (
    <>
      <TileLayer tiles={tilesFor(frame, source)} />
      {/* A veil in the theme's colour, since pins and lines get lost among sunlit trees. */}
      <View className="absolute inset-0 bg-page opacity-30" />
    </>
  );
});

/** Tiles, with SVG children over them. */
export function Drawing({ frame, children }: { frame: Frame; children: ReactNode }) {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Imagery {...frame} />
      <View className="absolute inset-0">
        <Svg width={frame.width} height={frame.height}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

export function Attribution() {
  const attribution = useTileSource()?.attribution;
  if (!attribution) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute bottom-0 right-0 max-w-[60%] rounded-tl-chip bg-card px-2"
    >
      <Text variant="caption">{attribution}</Text>
    </View>
  );
}

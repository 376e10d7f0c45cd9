import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/Text';
import { configQuery } from '@/stores/queries';
import { useWorkspace } from '@/stores/workspace';

import type { Frame } from './projection';
import TileLayer from './TileLayer';
import { tilesFor } from './tiles';

const WEBVIEW = { scrollEnabled: false, style: { flex: 1, backgroundColor: 'transparent' } };

export const useTileSource = () => useQuery(configQuery(useWorkspace().api)).data?.tiles;

/** Tiles, with SVG children over them. */
export function Drawing({ frame, children }: { frame: Frame; children: ReactNode }) {
  const source = useTileSource();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {source && <TileLayer tiles={tilesFor(frame, source)} dom={WEBVIEW} />}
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
    <View pointerEvents="none" className="absolute bottom-0 right-0 max-w-[60%] bg-card px-1">
      <Text variant="caption">{attribution}</Text>
    </View>
  );
}

import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/Text';
import { useT } from '@/core/i18n';
import { useTileSource } from '@/stores/imagery';

import type { Frame } from './projection';
import { TileLayer } from './TileLayer';
import { useTiles } from './useTiles';

/** Each render crosses the webview's bridge, so it takes numbers and renders only when they change. */
const Ground = memo(function Ground({ maxZoom, ...frame }: Frame & { maxZoom: number }) {
  const { tiles } = useTiles(frame, maxZoom);
  return (
    <>
      <TileLayer tiles={tiles} />
      {/* A veil in the theme's colour, since pins and lines get lost among sunlit trees. */}
      {tiles.length > 0 && <View className="absolute inset-0 bg-page opacity-30" />}
    </>
  );
});

/** Tiles, with SVG children over them. */
export function Drawing({ frame, children }: { frame: Frame; children: ReactNode }) {
  const source = useTileSource();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {source && <Ground {...frame} maxZoom={source.maxZoom} />}
      <View className="absolute inset-0">
        <Svg width={frame.width} height={frame.height}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const CAPTION = 'rounded-l-chip bg-card px-2';

function MissingNote({ frame, maxZoom }: { frame: Frame; maxZoom: number }) {
  const t = useT();
  if (!useTiles(frame, maxZoom).isMissing) return null;
  return (
    <Text variant="caption" tone="warning" className={`${CAPTION} py-1`}>
      {t('map.imageryMissing')}
    </Text>
  );
}

/** Whose the imagery is, and whether any is missing from the frame. */
export function ImageryNotes({ frame }: { frame: Frame }) {
  const source = useTileSource();
  if (!source) return null;
  return (
    <View pointerEvents="none" className="absolute bottom-0 right-0 max-w-[60%] items-end gap-1">
      <MissingNote frame={frame} maxZoom={source.maxZoom} />
      {source.attribution ? (
        <Text variant="caption" className={CAPTION}>
          {source.attribution}
        </Text>
      ) : null}
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { usePalette } from '@/core/theme';
import type { LatLng } from '@/domain/geometry';

import { Attribution, Drawing, useTileSource } from './Drawing';
import { Measured } from './Measured';
import {
  clamp,
  FIELD_SCALE,
  fitCamera,
  MAX_SCALE,
  MIN_SCALE,
  project,
  toPlace,
  toScreen,
  type Camera,
  type Frame,
  type Size,
} from './projection';
import { ScaleBar } from './ScaleBar';
import { circlePath } from './shapes';
import { useMapGestures } from './useMapGestures';
import type { MyPosition } from './useMyPosition';

/** Drawn beyond each edge, so that a pan uncovers map and not blank ground. */
const OVERSCAN = 160;
const LAYER = { position: 'absolute', inset: -OVERSCAN } as const;
/** For a farm with nothing on its map yet: the truffle country of southern Europe. */
const HOME = project({ lat: 43, lng: 4 });

interface Props {
  /** What the map shows until the user moves it. */
  fit: readonly LatLng[];
  position: MyPosition;
  onTap: (place: LatLng, frame: Frame) => void;
  /** SVG elements. */
  draw: (frame: Frame) => ReactNode;
  /** Views that move with the map. */
  overlay?: (frame: Frame) => ReactNode;
}

export function MapCanvas(props: Props) {
  return <Measured>{(size) => <Viewport {...props} size={size} />}</Measured>;
}

function Viewport({ fit, position, onTap, draw, overlay, size }: Props & { size: Size }) {
  const t = useT();
  const palette = usePalette();
  const hasTiles = Boolean(useTileSource());
  const [moved, setMoved] = useState<Camera>();
  const [asked, setAsked] = useState(false);
  const { fix, problem } = position;

  const fitted = fitCamera(fit, size);
  const following = asked || !(moved ?? fitted);
  const resting = moved ?? fitted ?? { ...HOME, scale: hasTiles ? MIN_SCALE * 2 : FIELD_SCALE };
  const camera =
    following && fix ? { ...project(fix), scale: Math.max(resting.scale, FIELD_SCALE) } : resting;
  const frame = { ...camera, width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN };

  function moveTo(next: Camera) {
    setMoved(next);
    setAsked(false);
  }
  const zoomBy = (factor: number) =>
    moveTo({ ...camera, scale: clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE) });
  const { gesture, style } = useMapGestures({ ...camera, ...size }, moveTo, (point) => {
    // A late fix must not pull the map from under a drawing.
    if (following) moveTo(camera);
    onTap(toPlace({ ...camera, ...size }, point), frame);
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View role="group" aria-label={t('map.canvas')} collapsable={false} className="flex-1">
          <Animated.View style={[LAYER, style]}>
            <Drawing frame={frame}>
              {draw(frame)}
              {fix && (
                <Path
                  d={circlePath(toScreen(frame, fix), 6)}
                  fill={palette.card}
                  stroke={palette.ink}
                  strokeWidth={4}
                />
              )}
            </Drawing>
            {overlay?.(frame)}
          </Animated.View>
        </View>
      </GestureDetector>
      {following && problem && (
        <View
          pointerEvents="none"
          className="absolute left-2 right-16 top-2 rounded-control bg-card p-2"
        >
          <Notice message={t(`map.${problem}`)} />
        </View>
      )}
      <View className="absolute right-2 top-2 rounded-control border border-line bg-card">
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => zoomBy(2)} />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => zoomBy(0.5)} />
        <IconButton
          icon="locate-fixed"
          label={t('map.myPosition')}
          onPress={() => {
            setAsked(true);
            position.start();
          }}
        />
      </View>
      <ScaleBar camera={camera} />
      <Attribution />
    </>
  );
}

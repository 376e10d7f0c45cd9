import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';

import { Attribution, Drawing } from './Drawing';
import { LiveCamera, Marker } from './Marker';
import { Measured } from './Measured';
import { MovingLayer } from './MovingLayer';
import { toPlace, zoomed, type Camera, type Frame, type Size } from './projection';
import { ScaleBar } from './ScaleBar';
import { useCamera, type InitialView } from './useCamera';
import { OVERSCAN, useMapGestures } from './useMapGestures';
import { useBrowserInput } from './useBrowserInput';

const CENTRE = { x: 0, y: 0 };
const ME = { width: 24, height: 24 };

interface Props extends InitialView {
  onTap: (place: LatLng, frame: Frame) => void;
  /** SVG elements. */
  draw: (frame: Frame) => ReactNode;
  /** Markers and vertices. */
  overlay?: (frame: Frame) => ReactNode;
  /** Shown over the map's top corner. */
  note?: ReactNode;
}

export function MapCanvas(props: Props) {
  return <Measured>{(size) => <Viewport {...props} size={size} />}</Measured>;
}

/** Apart from the viewport, so that a GPS fix or a new note draws no pin again. */
function Picture({ draw, x, y, scale, width, height }: Frame & Pick<Props, 'draw'>) {
  const frame = { x, y, scale, width, height };
  return <Drawing frame={frame}>{draw(frame)}</Drawing>;
}

function Viewport({ onTap, draw, overlay, note, size, ...outlook }: Props & { size: Size }) {
  const t = useT();
  const { position } = outlook;
  const { camera, following, byHand, moveTo, canRefit } = useCamera(outlook, size);
  const frame = { ...camera, width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN };
  const settle = (seen: Camera) => moveTo(seen, true);
  const { gesture, live } = useMapGestures(
    { ...camera, ...size },
    byHand,
    settle,
    (point, seen) => {
      // A late fix must not pull the map from under a drawing.
      if (following) moveTo(seen);
      onTap(toPlace({ ...seen, ...size }, point), frame);
    },
  );
  const inputTarget = useBrowserInput(live, settle);
  const zoomBy = (factor: number) => moveTo(zoomed(camera, factor, CENTRE));
  const problem = following && position.problem;

  return (
    <LiveCamera value={live}>
      <View ref={inputTarget} className="flex-1">
        <GestureDetector gesture={gesture}>
          <View role="group" aria-label={t('map.canvas')} collapsable={false} className="flex-1">
            <MovingLayer drawn={camera}>
              <Picture {...frame} draw={draw} />
            </MovingLayer>
            {position.fix && (
              <Marker place={position.fix} size={ME}>
                <View
                  accessible
                  role="img"
                  aria-label={t('map.youAreHere')}
                  className="size-6 items-center justify-center rounded-full border-2 border-second bg-card"
                >
                  <View className="size-3 rounded-full bg-second" />
                </View>
              </Marker>
            )}
            {overlay?.(frame)}
          </View>
        </GestureDetector>
      </View>
      {(note || problem) && (
        <View
          pointerEvents="none"
          className="absolute left-2 right-16 top-2 max-w-sm gap-1 rounded-control border border-line bg-card px-3 py-2"
        >
          {note}
          <Notice message={problem && t(`map.${problem}`)} />
        </View>
      )}
      <View className="absolute right-2 top-2 rounded-control border border-line bg-card">
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => zoomBy(2)} />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => zoomBy(0.5)} />
        <IconButton icon="locate-fixed" label={t('map.myPosition')} onPress={position.follow} />
        {canRefit && (
          <IconButton icon="house" label={t('map.refit')} onPress={() => moveTo(undefined)} />
        )}
      </View>
      <ScaleBar camera={camera} />
      <Attribution />
    </LiveCamera>
  );
}

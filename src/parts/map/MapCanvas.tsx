import { useEffect, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { GrowsLess } from '@/components/Text';
import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';

import { Drawing, ImageryNotes } from './Drawing';
import { LiveCamera, Marker } from './Marker';
import { Measured } from './Measured';
import { MovingLayer } from './MovingLayer';
import {
  FIELD_SCALE,
  metresPerPixel,
  project,
  toPlace,
  zoomed,
  type Camera,
  type Frame,
  type Point,
  type Size,
} from './projection';
import { ScaleBar } from './ScaleBar';
import { useBrowserInput } from './useBrowserInput';
import { useCamera, type InitialView } from './useCamera';
import { OVERSCAN, useMapGestures } from './useMapGestures';
import { Whereabouts } from './Whereabouts';

const CENTRE = { x: 0, y: 0 };
const ME = { width: 24, height: 24 };
/** From farther out, a thumb covers more than a whole plot. */
const COARSEST_PLACING_M = 10;
/** A bounce of the tap that opened the map must not leave a point on it. */
const OPENING_MS = 400;
/** Below this height, the buttons lie in a row. */
const LOW = 220;

export interface MapHandle {
  show: (places: readonly LatLng[]) => void;
}

interface Props extends InitialView {
  ref?: Ref<MapHandle>;
  /** A tap puts a point on the ground, so from too far out it zooms in instead. */
  placing?: boolean;
  onTap: (place: LatLng, frame: Frame) => void;
  /** SVG elements. */
  draw: (frame: Frame) => ReactNode;
  /** Markers and vertices. */
  overlay?: (frame: Frame) => ReactNode;
  /** Shown over the map's top corner. */
  note?: ReactNode;
}

export function MapCanvas(props: Props) {
  return (
    <GestureHandlerRootView>
      <Measured>{(size) => <Located {...props} size={size} />}</Measured>
    </GestureHandlerRootView>
  );
}

function Located({ ref, ...props }: Props & { size: Size }) {
  const { camera, ...view } = useCamera(props, props.size);
  useImperativeHandle(ref, () => ({ show: view.show }));
  if (!camera) return <Whereabouts position={props.position} onKnown={view.moveTo} />;
  return <Viewport {...props} {...view} camera={camera} />;
}

/** Apart from the viewport, so that a GPS fix or a new note draws no pin again. */
function Picture({ draw, x, y, scale, width, height }: Frame & Pick<Props, 'draw'>) {
  const frame = { x, y, scale, width, height };
  return <Drawing frame={frame}>{draw(frame)}</Drawing>;
}

function Viewport(props: Props & ReturnType<typeof useCamera> & { camera: Camera; size: Size }) {
  const { camera, size, position, following, placing = false, moveTo, note } = props;
  const t = useT();
  const [opening, setOpening] = useState(placing);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  const visible = { ...camera, ...size };
  const frame = { ...camera, width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN };
  function tap(point: Point, seen: Camera) {
    const place = toPlace({ ...seen, ...size }, point);
    if (placing && metresPerPixel(seen) > COARSEST_PLACING_M) {
      return moveTo({ ...project(place), scale: Math.min(seen.scale * 16, FIELD_SCALE) });
    }
    // A late fix must not pull the map from under a drawing.
    if (following && placing) moveTo(seen);
    props.onTap(place, frame);
  }
  const settle = (seen: Camera) => moveTo(seen, true);
  const { gesture, live } = useMapGestures(visible, props.byHand, settle, tap);
  const inputTarget = useBrowserInput(live, settle);
  const zoomBy = (factor: number) => moveTo(zoomed(camera, factor, CENTRE));
  const problem = following && position.problem;
  const isLow = size.height < LOW;

  return (
    <LiveCamera value={live}>
      <View ref={inputTarget} pointerEvents={opening ? 'none' : 'auto'} className="flex-1">
        <GestureDetector gesture={gesture}>
          <View role="group" aria-label={t('map.canvas')} collapsable={false} className="flex-1">
            <MovingLayer drawn={camera}>
              <Picture {...frame} draw={props.draw} />
            </MovingLayer>
            {props.overlay?.(frame)}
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
          </View>
        </GestureDetector>
      </View>
      {(note || problem) && (
        <View
          pointerEvents="none"
          className={`absolute left-2 top-2 max-w-sm gap-1 rounded-control border border-line bg-card px-3 py-2 ${isLow ? 'right-52' : 'right-16'}`}
        >
          <GrowsLess>
            {note}
            <Notice message={problem} />
          </GrowsLess>
        </View>
      )}
      <View
        className={`absolute right-2 top-2 rounded-control border border-line bg-card ${isLow ? 'flex-row-reverse' : ''}`}
      >
        <IconButton repeats icon="plus" label={t('map.zoomIn')} onPress={() => zoomBy(2)} />
        <IconButton repeats icon="minus" label={t('map.zoomOut')} onPress={() => zoomBy(0.5)} />
        <IconButton icon="locate-fixed" label={t('map.myPosition')} onPress={position.follow} />
        {props.canRefit && (
          <IconButton icon="house" label={t('map.refit')} onPress={() => moveTo(undefined)} />
        )}
      </View>
      <ScaleBar camera={camera} />
      <ImageryNotes frame={visible} />
    </LiveCamera>
  );
}

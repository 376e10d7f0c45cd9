import { router, useIsFocused } from 'expo-router';
import { useState, type RefObject } from 'react';
import { View } from 'react-native';

import type { Season } from '@/domain/calendar';
import { plotAt, type LatLng } from '@/domain/geometry';
import type { Plot } from '@/domain/rows';
import {
  bestFirst,
  clustersIn,
  covers,
  densityIn,
  Lands,
  Lines,
  MapCanvas,
  Pins,
  placeLabels,
  spotsUnder,
  toScreen,
  useFarmOutline,
  useMyPosition,
  type Camera,
  type Cell,
  type Frame,
  type MapHandle,
  type Spot,
} from '@/parts/map';
import { useFarmStatus, useRows } from '@/stores/rows';

import { Heat, HeatLegend } from './Heat';
import { LabelMarkers } from './LabelMarkers';
import { openSpot } from './SpotRow';
import { UnderTapSheet } from './UnderTapSheet';

export const LAYERS = ['plots', 'hoses', 'harvests', 'heat'] as const;
export type Layers = Record<(typeof LAYERS)[number], boolean>;

interface Props {
  map: RefObject<MapHandle | null>;
  finds: Cell;
  /** The one shown, which a plot's page opens on. */
  season: Season | 'all';
  layers: Layers;
  onMove: (camera: Camera | undefined) => void;
}

export function FarmMap({ map, finds, season, layers, onMove }: Props) {
  const allPlots = useRows('plots');
  const allHoses = useRows('hoses');
  const plots = layers.plots ? allPlots : [];
  const hoses = allHoses.filter(
    ({ plotId }) => layers.hoses && allPlots.some(({ id }) => id === plotId),
  );
  const farm = useFarmOutline();
  const position = useMyPosition(false);
  const isFocused = useIsFocused();
  const isLoading = useFarmStatus() === 'loading';
  const [under, setUnder] = useState<{ ids: Set<string>; plot: Plot | undefined }>();
  const clusters = (frame: Frame) => (layers.harvests ? clustersIn(frame, finds) : []);
  const labels = (frame: Frame) => placeLabels(frame, plots, hoses, clusters(frame));
  const density = (frame: Frame) => (layers.heat ? densityIn(frame, finds) : []);
  const openPlot = (id: string) => router.push({ pathname: '/plots/[id]', params: { id, season } });

  function open(place: LatLng, frame: Frame) {
    const touch = toScreen(frame, place);
    const label = labels(frame).find((one) => covers(one, touch));
    const spots = spotsUnder(clusters(frame), touch, label ? 0 : undefined);
    const plot = label
      ? allPlots.find(({ id }) => id === label.plotId)
      : plotAt(plots, { ...place, accuracyM: null });
    if (!spots[0]) return plot && openPlot(plot.id);
    if (spots.length === 1 && !label) return openSpot(spots[0]);
    setUnder({ ids: new Set(spots.map(({ id }) => id)), plot });
  }
  function zoomTo(spots: readonly Spot[]) {
    setUnder(undefined);
    map.current?.show(spots);
  }

  // By id, so that the list shows a find as it is after a visit to its page.
  const listed =
    under &&
    finds
      .spots()
      .filter(({ id }) => under.ids.has(id))
      .sort(bestFirst);
  if (isLoading && farm.length === 0) return <View className="flex-1 bg-soft" />;
  return (
    <>
      <MapCanvas
        ref={map}
        fit={farm}
        position={position}
        onMove={onMove}
        onTap={open}
        draw={(frame) => (
          <>
            <Heat bands={density(frame)} />
            <Lands frame={frame} kind="plot" lands={plots} />
            <Lines frame={frame} kind="hose" lines={hoses.map(({ path }) => path)} />
            <Pins clusters={clusters(frame)} />
          </>
        )}
        overlay={(frame) => (
          <>
            <LabelMarkers labels={labels(frame)} />
            <HeatLegend bands={density(frame)} />
          </>
        )}
      />
      {listed && isFocused && (
        <UnderTapSheet
          spots={listed}
          plot={under.plot}
          onOpenPlot={openPlot}
          onZoom={() => zoomTo(listed)}
          onClose={() => setUnder(undefined)}
        />
      )}
    </>
  );
}

import { router } from 'expo-router';

import { Notice } from '@/components/Notice';
import { useT } from '@/core/i18n';
import { plotAt, type LatLng } from '@/domain/geometry';
import type { Harvest } from '@/domain/rows';
import {
  Lines,
  MapCanvas,
  nearest,
  Pins,
  placePins,
  toScreen,
  useMyPosition,
  type Camera,
  type Frame,
} from '@/parts/map';
import { useFarmStatus, useRows } from '@/stores/rows';

import { Heat } from './Heat';
import { plotNamedAt, PlotNames } from './PlotNames';

const PIN_REACH = 24;

interface Props {
  /** Newest first. */
  finds: readonly (Harvest & LatLng)[];
  layers: Record<'plots' | 'hoses' | 'harvests' | 'heat', boolean>;
  onMove: (camera: Camera | undefined) => void;
}

export function FarmMap({ finds, layers, onMove }: Props) {
  const t = useT();
  const plots = useRows('plots');
  const hoses = useRows('hoses')
    .filter(({ plotId }) => plots.some(({ id }) => id === plotId))
    .map(({ path }) => path);
  const outlines = plots.map(({ polygon }) => polygon);
  const position = useMyPosition(false);
  const isBare = useFarmStatus() !== 'loading' && plots.length + finds.length === 0;

  function open(place: LatLng, frame: Frame) {
    const shownPlots = layers.plots ? plots : [];
    const { pins } = placePins(frame, layers.harvests ? finds : []);
    const named = plotNamedAt(frame, shownPlots, place);
    const pin = named ? undefined : nearest(pins, toScreen(frame, place), PIN_REACH);
    if (pin) return router.push({ pathname: '/finds/[id]', params: { id: pin.find.id } });
    const plot = named ?? plotAt(shownPlots, { ...place, accuracyM: null });
    if (plot) router.push({ pathname: '/plots/[id]', params: { id: plot.id } });
  }

  return (
    <MapCanvas
      // One stray fix would shrink the farm to a dot, so finds frame it only when it has no plots.
      fit={plots.length > 0 ? outlines.flat() : finds}
      position={position}
      onMove={onMove}
      onTap={open}
      note={isBare && <Notice message={t('map.empty')} />}
      draw={(frame) => (
        <>
          {layers.plots && <Lines frame={frame} kind="plot" lines={outlines} />}
          {layers.hoses && <Lines frame={frame} kind="hose" lines={hoses} />}
          {layers.harvests && <Pins frame={frame} finds={finds} />}
          {layers.heat && <Heat frame={frame} places={finds} />}
        </>
      )}
      overlay={(frame) => layers.plots && <PlotNames frame={frame} plots={plots} />}
    />
  );
}

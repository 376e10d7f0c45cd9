import { router } from 'expo-router';

import { plotAt, type LatLng } from '@/domain/geometry';
import { GRADES, type Harvest } from '@/domain/rows';
import { Lines, MapCanvas, nearest, Pins, useMyPosition, type Frame } from '@/features/map-view';
import { useRows } from '@/stores/rows';

import { Heat } from './Heat';
import { PlotNames } from './PlotNames';

const PIN_REACH = 22;

interface Props {
  finds: readonly (Harvest & LatLng)[];
  layers: Record<'plots' | 'hoses' | 'harvests' | 'heat', boolean>;
}

export function FarmMap({ finds, layers }: Props) {
  const plots = useRows('plots');
  const hoses = useRows('hoses').filter(({ plotId }) => plots.some(({ id }) => id === plotId));
  const outlines = plots.map(({ polygon }) => polygon);
  const position = useMyPosition(false);

  function open(place: LatLng, frame: Frame) {
    const find = layers.harvests && nearest(frame, finds, place, PIN_REACH);
    if (find) return router.push({ pathname: '/finds/[id]', params: { id: find.id } });
    const plot = layers.plots && plotAt(plots, { ...place, accuracyM: null });
    if (plot) router.push({ pathname: '/plots/[id]', params: { id: plot.id } });
  }

  return (
    <MapCanvas
      // One stray fix would shrink the farm to a dot, so finds frame it only when it has no plots.
      fit={plots.length > 0 ? outlines.flat() : finds}
      position={position}
      onTap={open}
      draw={(frame) => (
        <>
          {layers.plots && <Lines frame={frame} kind="plot" lines={outlines} />}
          {layers.heat && <Heat frame={frame} places={finds} />}
          {layers.hoses && (
            <Lines frame={frame} kind="hose" lines={hoses.map(({ path }) => path)} />
          )}
          {layers.harvests &&
            GRADES.map((grade) => (
              <Pins
                key={grade}
                frame={frame}
                colour={grade}
                places={finds.filter((find) => find.grade === grade)}
              />
            ))}
        </>
      )}
      overlay={(frame) => layers.plots && <PlotNames frame={frame} plots={plots} />}
    />
  );
}

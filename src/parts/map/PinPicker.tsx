import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import type { Position } from '@/services/locationTypes';
import { useRows } from '@/stores/rows';

import { MapCanvas } from './interactive';
import { Lands } from './Lines';
import { Pin } from './Pins';
import { useFarmOutline } from './useFarmOutline';
import { useMyPosition } from './useMyPosition';

interface Props {
  /** The find's position so far. One without an accuracy was placed by hand. */
  start: Position | null;
  onPick: (point: LatLng) => void;
  onClose: () => void;
}

/** A pin counts as exact, so a GPS fix never becomes one without a tap. */
export function PinPicker({ start, onPick, onClose }: Props) {
  const t = useT();
  const plots = useRows('plots');
  const farm = useFarmOutline();
  const [fit] = useState(start && (start.accuracyM ?? 0) <= LIMITS.plotAccuracyM ? [start] : farm);
  const [pin, setPin] = useState<LatLng | null>(start?.accuracyM === null ? start : null);
  const position = useMyPosition(fit.length === 0);
  return (
    <Sheet
      title={t('map.dropPin')}
      onClose={onClose}
      dock={
        <Button
          label={t('map.useSpot')}
          disabled={!pin}
          onPress={() => pin && onPick({ lat: pin.lat, lng: pin.lng })}
        />
      }
    >
      <MapCanvas
        placing
        fit={fit}
        position={position}
        onTap={(place) => setPin(place)}
        note={!pin && <Notice message={t('map.tapSpot')} />}
        draw={(frame) => (
          <>
            <Lands frame={frame} kind="plot" lands={plots} />
            {pin && <Pin frame={frame} place={pin} colour="danger" />}
          </>
        )}
      />
    </Sheet>
  );
}

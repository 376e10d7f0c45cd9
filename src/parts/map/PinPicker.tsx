import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import { useRows } from '@/stores/rows';

import { MapCanvas } from './MapCanvas';
import { Lines } from './Lines';
import { Pin } from './Pins';
import { useMyPosition } from './useMyPosition';

const FILL = { flex: 1 };

interface Props {
  start: LatLng | null;
  onPick: (point: LatLng) => void;
  onClose: () => void;
}

export function PinPicker({ start, onPick, onClose }: Props) {
  const t = useT();
  const outlines = useRows('plots').map(({ polygon }) => polygon);
  const [fit] = useState(() => (start ? [start] : outlines.flat()));
  const [pin, setPin] = useState(start);
  const position = useMyPosition(fit.length === 0);
  return (
    <Sheet
      title={t('map.dropPin')}
      onClose={onClose}
      dock={
        <>
          <Notice message={t('map.tapSpot')} />
          <Button
            label={t('map.useSpot')}
            disabled={!pin}
            onPress={() => pin && onPick({ lat: pin.lat, lng: pin.lng })}
          />
        </>
      }
    >
      <GestureHandlerRootView style={FILL}>
        <MapCanvas
          fit={fit}
          position={position}
          onTap={(place) => setPin(place)}
          draw={(frame) => (
            <>
              <Lines frame={frame} kind="plot" lines={outlines} />
              {pin && <Pin frame={frame} place={pin} colour="danger" />}
            </>
          )}
        />
      </GestureHandlerRootView>
    </Sheet>
  );
}

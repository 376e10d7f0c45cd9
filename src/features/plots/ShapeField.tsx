import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { now } from '@/core/clock';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import { Lines, MapCanvas, nearest, toPlace, toScreen, useMyPosition } from '@/features/map-view';

import { Vertex } from './Vertex';

/** A tap this close to a point means that point, as when closing a ring. */
const SAME_POINT_REACH = 14;
const WINDOW_SHARE = 0.42;

interface Props {
  kind: 'plot' | 'hose';
  /** Plots drawn for bearings. */
  outlines: readonly LatLng[][];
  /** The live area or length. */
  measure: string;
  value: LatLng[];
  error: string | undefined;
  onChange: (points: LatLng[]) => void;
}

/** A boundary or a line, drawn by tapping the map or by walking it. */
export function ShapeField({ kind, outlines, measure, value, error, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const height = Math.max(240, useWindowDimensions().height * WINDOW_SHARE);
  const position = useMyPosition(true);
  const { fix } = position;
  const [fit] = useState(() => (value.length > 0 ? value : outlines.flat()));
  const [history, setHistory] = useState<LatLng[][]>([]);

  function change(points: LatLng[]) {
    setHistory([...history, value]);
    onChange(points);
  }
  function undo() {
    setHistory(history.slice(0, -1));
    onChange(history.at(-1) ?? value.slice(0, -1));
  }
  function addHere() {
    position.start();
    if (position.problem === 'denied') return showToast(t('map.denied'));
    if (!fix || fix.goodUntil < now() || (fix.accuracyM ?? 0) > LIMITS.plotAccuracyM)
      return showToast(t('plots.noFix'));
    change([...value, { lat: fix.lat, lng: fix.lng }]);
  }

  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-card border border-line" style={{ height }}>
        <MapCanvas
          fit={fit}
          position={position}
          onTap={(place, frame) => {
            if (!nearest(frame, value, place, SAME_POINT_REACH)) change([...value, place]);
          }}
          draw={(frame) => (
            <>
              <Lines frame={frame} kind="plot" lines={outlines} />
              <Lines frame={frame} kind={kind} lines={[value]} />
            </>
          )}
          overlay={(frame) =>
            value.map((place, index) => (
              <Vertex
                key={index}
                {...toScreen(frame, place)}
                label={t('plots.point', { number: index + 1 })}
                onDrop={(point) =>
                  change(value.map((old, at) => (at === index ? toPlace(frame, point) : old)))
                }
              />
            ))
          }
        />
      </View>
      <Text variant={value.length > 0 ? 'strong' : 'secondary'} aria-live="polite">
        {value.length > 0
          ? `${t('plots.points', { count: value.length })} · ${measure}`
          : t('plots.drawHint')}
      </Text>
      <Notice tone="danger" message={error} />
      <View className="flex-row gap-2">
        <Button
          kind="outline"
          icon="undo-2"
          label={t('common.undo')}
          disabled={history.length === 0 && value.length === 0}
          onPress={undo}
        />
        <Button
          kind="outline"
          icon="map-pin"
          className="flex-1"
          label={t('plots.addHere')}
          onPress={addHere}
        />
      </View>
      {fix?.accuracyM ? (
        <Notice
          tone={fix.accuracyM > LIMITS.warnAccuracyM ? 'warning' : 'muted'}
          message={t('plots.accuracy', { accuracy: format.metres(fix.accuracyM) })}
        />
      ) : null}
    </View>
  );
}

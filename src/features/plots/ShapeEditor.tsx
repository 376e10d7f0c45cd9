import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useFormat } from '@/core/format';
import { useT } from '@/core/i18n';
import { withoutRepeats, type LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import {
  Lines,
  MapCanvas,
  metresPerPixel,
  useMyPosition,
  Vertex,
  type Camera,
  type Frame,
} from '@/parts/map';

import { withTap } from './drawing';

/** A tap this many pixels from a point or a side is on it. */
const REACH = 12;

export interface Shape {
  kind: 'plot' | 'hose';
  points: LatLng[];
  onChange: (points: LatLng[]) => void;
  /** The area or length. */
  measure: (points: readonly LatLng[]) => string;
  /** Why it cannot be saved as it is. */
  problem: string | undefined;
  /** What the map opens on while there are no points. */
  around: readonly LatLng[];
  start?: Camera | undefined;
  /** What lies around it, for bearings. */
  surroundings: (frame: Frame) => ReactNode;
}

interface Props extends Shape {
  title: string;
  changed: boolean;
  /** The points are as an earlier, unsaved drawing left them. */
  justResumed: boolean;
  onDiscard: () => unknown;
  onDone: () => void;
}

/** A boundary or a line on a map that fills the screen, drawn by tapping or by walking it. */
export function ShapeEditor(props: Props) {
  const { title, kind, points, problem, surroundings, onChange } = props;
  const t = useT();
  const format = useFormat();
  const position = useMyPosition(true);
  const [fit] = useState(kind === 'plot' && points.length > 0 ? points : props.around);
  const [history, setHistory] = useState<LatLng[][]>([]);
  const [dragged, setDragged] = useState<LatLng[]>();
  const [refused, setRefused] = useState(false);
  useLeaveGuard(props.changed, props.onDiscard);

  const shown = dragged ?? points;
  const hasEnough = points.length >= (kind === 'plot' ? 3 : 2);
  const accuracyM = position.fix?.accuracyM;
  const moved = (index: number, place: LatLng) =>
    points.map((old, at) => (at === index ? place : old));

  function change(next: LatLng[]) {
    setDragged(undefined);
    if (next === points) return;
    if (next.length > LIMITS.vertices) return showToast(t('problems.tooManyVertices'));
    setHistory([...history, points]);
    setRefused(false);
    onChange(next);
  }
  function undo() {
    setHistory(history.slice(0, -1));
    onChange(history.at(-1) ?? points.slice(0, -1));
  }
  function addHere() {
    const fix = position.here();
    position.follow();
    if (position.problem === 'denied') return;
    if (!fix || (fix.accuracyM ?? 0) > LIMITS.plotAccuracyM) return showToast(t('plots.noFix'));
    const next = withoutRepeats([...points, { lat: fix.lat, lng: fix.lng }]);
    if (next.length > points.length) change(next);
    else showToast(t('plots.notMoved'));
  }

  return (
    <Screen
      wide
      kind="modal"
      title={title}
      actions={
        <IconButton
          icon="undo-2"
          label={t('common.undo')}
          disabled={history.length === 0 && points.length === 0}
          onPress={undo}
        />
      }
      dock={
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="strong" aria-live="polite">
              {t('plots.points', { count: shown.length, measure: props.measure(shown) })}
            </Text>
            {accuracyM ? (
              <Text variant="secondary">
                {t('plots.accuracy', { accuracy: format.metres(accuracyM) })}
              </Text>
            ) : null}
          </View>
          <View className="flex-row gap-2">
            <Button
              kind="secondary"
              icon="map-pin"
              className="flex-[3]"
              label={t('plots.addHere')}
              onPress={addHere}
            />
            <Button
              className="flex-[2]"
              label={t('plots.next')}
              onPress={() => (problem ? setRefused(true) : props.onDone())}
            />
          </View>
        </>
      }
    >
      <MapCanvas
        fit={fit}
        start={points.length === 0 ? props.start : undefined}
        position={position}
        onTap={(place, frame) =>
          change(withTap(points, place, REACH * metresPerPixel(frame), kind === 'plot'))
        }
        note={
          problem && (refused || hasEnough) ? (
            <Notice tone="danger" message={problem} />
          ) : position.following && (accuracyM ?? 0) > LIMITS.warnAccuracyM ? (
            <Notice tone="warning" message={t('plots.weakGps')} />
          ) : points.length === 0 ? (
            <Notice message={t(`plots.drawHints.${kind}`)} />
          ) : (
            props.justResumed && <Notice message={t('plots.resumed')} />
          )
        }
        draw={(frame) => (
          <>
            {surroundings(frame)}
            <Lines frame={frame} kind={kind} lines={[shown]} />
          </>
        )}
        overlay={() =>
          points.map((place, index) => (
            <Vertex
              key={index}
              place={place}
              last={index === points.length - 1}
              label={t('plots.point', { number: index + 1 })}
              onDrag={(to) => setDragged(moved(index, to))}
              onDrop={(to) => change(moved(index, to))}
            />
          ))
        }
      />
    </Screen>
  );
}

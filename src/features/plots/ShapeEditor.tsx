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
import type { LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';
import {
  Halo,
  MapCanvas,
  metresPerPixel,
  useMyPosition,
  Vertex,
  type Camera,
  type Frame,
} from '@/parts/map';

import { usePointEditing } from './usePointEditing';
import type { Sketch } from './useSketch';

/** A tap this many pixels from a point or a side is on it. */
const REACH = 14;

export interface Shape {
  kind: 'plot' | 'hose';
  points: LatLng[];
  onChange: (points: LatLng[]) => void;
  /** The area or length. */
  measure: (points: readonly LatLng[]) => string;
  /** Why it cannot be saved as it is, and where, if the fault has a place. */
  problem: { text: string; at?: LatLng | undefined } | undefined;
  /** What the map opens on while there are no points. */
  around: readonly LatLng[];
  start?: Camera | undefined;
  /** The shape with these points, and what lies around it. */
  draw: (frame: Frame, points: readonly LatLng[]) => ReactNode;
}

interface Props extends Shape {
  title: string;
  sketch: Sketch;
  changed: boolean;
  /** The points are as an earlier, unsaved drawing left them. */
  justResumed: boolean;
  onDiscard: () => unknown;
  onDone: () => void;
}

/** A boundary or a line on a map that fills the screen, drawn by tapping or by walking it. */
export function ShapeEditor(props: Props) {
  const { title, kind, points, problem, sketch } = props;
  const t = useT();
  const format = useFormat();
  const position = useMyPosition(true);
  const editing = usePointEditing(kind, points, sketch);
  const [fit] = useState(kind === 'plot' && points.length > 0 ? points : props.around);
  const [dragged, setDragged] = useState<LatLng[]>();
  const [refused, setRefused] = useState<LatLng[]>();
  useLeaveGuard(props.changed, props.onDiscard);

  const shown = dragged ?? points;
  const showsProblem = refused === points || points.length >= (kind === 'plot' ? 3 : 2);
  const accuracyM = position.fix?.accuracyM;

  function addHere() {
    const fix = position.here();
    position.follow();
    if (position.isBlocked) return;
    if (!fix || (fix.accuracyM ?? 0) > LIMITS.plotAccuracyM) showToast(t('plots.noFix'));
    else editing.stand({ lat: fix.lat, lng: fix.lng });
  }

  function note() {
    if (problem && showsProblem) return <Notice tone="danger" message={problem.text} />;
    if (position.following && (accuracyM ?? 0) > LIMITS.warnAccuracyM)
      return <Notice tone="warning" message={t('plots.weakGps')} />;
    if (points.length === 0) return <Notice message={t(`plots.drawHints.${kind}`)} />;
    if (props.justResumed) return <Notice message={t('plots.resumed')} />;
    return !sketch.undo && editing.selected < 0 && <Notice message={t('plots.editHint')} />;
  }

  const summary = (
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
  );
  const buttons = (
    <View className="flex-row flex-wrap gap-2">
      {editing.selected < 0 ? (
        <Button
          kind="secondary"
          icon="map-pin"
          className="grow-[3] basis-44"
          label={t('plots.addHere')}
          onPress={addHere}
        />
      ) : (
        <Button
          kind="danger"
          icon="trash"
          className="grow-[3] basis-44"
          label={t('plots.removePoint', { number: editing.selected + 1 })}
          onPress={editing.remove}
        />
      )}
      <Button
        className="grow-[2] basis-24"
        label={t('plots.next')}
        onPress={() => (problem ? setRefused(points) : props.onDone())}
      />
    </View>
  );

  return (
    <Screen
      wide
      kind="modal"
      title={title}
      actions={(['undo', 'redo'] as const).map((action) => (
        <IconButton
          key={action}
          repeats
          icon={`${action}-2`}
          label={t(action === 'undo' ? 'common.undo' : 'plots.redo')}
          disabled={!sketch[action]}
          onPress={() => sketch[action]?.()}
        />
      ))}
      dock={
        <>
          {summary}
          {buttons}
        </>
      }
    >
      <MapCanvas
        placing
        fit={fit}
        start={points.length === 0 ? props.start : undefined}
        position={position}
        onTap={(place, frame) => editing.tap(place, REACH * metresPerPixel(frame))}
        note={note()}
        draw={(frame) => (
          <>
            {props.draw(frame, shown)}
            {problem?.at && !dragged && <Halo frame={frame} place={problem.at} colour="danger" />}
          </>
        )}
        overlay={() =>
          points.map((place, index) => (
            <Vertex
              key={index}
              place={place}
              last={index === points.length - 1 && !(kind === 'plot' && sketch.isWhole)}
              selected={index === editing.selected}
              label={t('plots.point', { number: index + 1 })}
              onSelect={() => editing.select(index)}
              onDrag={(to) => setDragged(editing.moved(index, to))}
              onDrop={(to) => {
                setDragged(undefined);
                editing.drop(index, to);
              }}
            />
          ))
        }
      />
    </Screen>
  );
}

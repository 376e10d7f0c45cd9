import { useState } from 'react';

import { showToast } from '@/components/Toast';
import { useT } from '@/core/i18n';
import type { LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';

import {
  closesRing,
  CLOSING_M,
  extendHose,
  extendRing,
  intoNearestSide,
  mendHose,
  nearestPoint,
  ON_A_HOSE_M,
  walkRing,
} from './drawing';
import type { Sketch } from './useSketch';

const SAME_STEP_M = 0.5;

/** What a tap, a drag and a point added on foot each do to a shape. */
export function usePointEditing(kind: 'plot' | 'hose', points: LatLng[], sketch: Sketch) {
  const t = useT();
  // By identity, so that a point which Undo takes away is no longer selected.
  const [chosen, choose] = useState<LatLng>();
  const [latest, setLatest] = useState<LatLng>();
  const selected = chosen ? points.indexOf(chosen) : -1;
  const moved = (index: number, place: LatLng) =>
    points.map((old, at) => (at === index ? place : old));

  function add(next: LatLng[], walked?: LatLng[]) {
    choose(undefined);
    setLatest(next.find((point) => !points.includes(point)));
    if (next.length > LIMITS.vertices) showToast(t('problems.tooManyVertices'));
    else sketch.change(next, walked);
  }
  function close() {
    sketch.close();
    showToast(t('plots.closed'));
  }

  return {
    selected,
    select: (index: number) => choose(index === selected ? undefined : points[index]),
    moved,
    drop(index: number, place: LatLng) {
      choose(place);
      sketch.change(moved(index, place));
    },
    remove: () => {
      choose(undefined);
      sketch.change(points.filter((_, index) => index !== selected));
    },
    /** `thumbM` is how much ground a finger covers. */
    tap(place: LatLng, thumbM: number) {
      const reachM = kind === 'hose' ? Math.min(thumbM, ON_A_HOSE_M) : thumbM;
      const hit = nearestPoint(points, place, reachM);
      if (hit !== undefined) choose(hit === selected ? undefined : points[hit]);
      else if (kind === 'hose')
        add(
          sketch.isWhole
            ? mendHose(points, place, reachM, latest)
            : extendHose(points, place, reachM),
        );
      else if (sketch.isWhole) add(intoNearestSide(points, place));
      else if (closesRing(points, place)) close();
      else add(extendRing(points, place, reachM));
    },
    stand(place: LatLng) {
      const { isWhole, walked } = sketch;
      if (kind === 'plot' && !isWhole && closesRing(walked, place, CLOSING_M)) return close();
      if (nearestPoint(points, place, SAME_STEP_M) !== undefined)
        return showToast(t('plots.notMoved'));
      if (kind === 'hose')
        return add(isWhole ? mendHose(points, place, ON_A_HOSE_M, latest) : [...points, place]);
      if (isWhole) return add(intoNearestSide(points, place));
      const next = walkRing(points, walked, place);
      add(next.points, next.walked);
    },
  };
}

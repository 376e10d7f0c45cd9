import { useState } from 'react';

import type { LatLng } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';

import { FIELD_SCALE, fitCamera, project, type Camera, type Size } from './projection';
import type { MyPosition } from './useMyPosition';

/** Keeps a fitted corner from under the zoom buttons. */
const BESIDE_BUTTONS = 72;

export interface InitialView {
  /** What the map shows until the user moves it. With nothing to fit, it follows the position. */
  fit: readonly LatLng[];
  /** Where to open instead. */
  start?: Camera | undefined;
  position: MyPosition;
  /** Told where the user has moved the map, and given nothing once it is fitted again. */
  onMove?: (camera: Camera | undefined) => void;
}

/** There is no camera while nothing tells where the farm is. */
export function useCamera({ fit, start, position, onMove }: InitialView, size: Size) {
  const [moved, setMoved] = useState(start);
  const [byHand, setByHand] = useState(false);
  const fitted = fitCamera(fit, size, BESIDE_BUTTONS);
  const resting = moved ?? fitted;
  const following = position.following || !resting;
  const { lastFix } = position;
  const isUsable = resting ?? (lastFix?.accuracyM ?? 0) <= LIMITS.plotAccuracyM;
  const followed = following && isUsable ? lastFix : undefined;

  function moveTo(camera: Camera | undefined, dragged = false) {
    setMoved(camera);
    setByHand(dragged);
    position.stopFollowing();
    onMove?.(camera);
  }

  return {
    camera: followed
      ? { ...project(followed), scale: Math.max(resting?.scale ?? 0, FIELD_SCALE) }
      : resting,
    following,
    /** The camera came from a gesture, which may have gone further since. */
    byHand: byHand && !followed,
    moveTo,
    show: (places: readonly LatLng[]) => moveTo(fitCamera(places, size, BESIDE_BUTTONS, true)),
    canRefit: Boolean(fitted && (moved ?? followed)),
  };
}

import { useState } from 'react';

import type { LatLng } from '@/domain/geometry';

import { useTileSource } from './Drawing';
import { FIELD_SCALE, fitCamera, MIN_SCALE, project, type Camera, type Size } from './projection';
import type { MyPosition } from './useMyPosition';

/** For a farm with nothing on its map yet: the truffle country of southern Europe. */
const HOME = project({ lat: 43, lng: 4 });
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

export function useCamera({ fit, start, position, onMove }: InitialView, size: Size) {
  const hasTiles = Boolean(useTileSource());
  const [moved, setMoved] = useState(start);
  const [byHand, setByHand] = useState(false);
  const fitted = fitCamera(fit, size, BESIDE_BUTTONS);
  const following = position.following || !(moved ?? fitted);
  const resting = moved ?? fitted ?? { ...HOME, scale: hasTiles ? MIN_SCALE * 2 : FIELD_SCALE };
  const followed = following ? position.lastFix : undefined;

  function moveTo(camera: Camera | undefined, dragged = false) {
    setMoved(camera);
    setByHand(dragged);
    position.stopFollowing();
    onMove?.(camera);
  }

  return {
    camera: followed
      ? { ...project(followed), scale: Math.max(resting.scale, FIELD_SCALE) }
      : resting,
    following,
    /** The camera came from a gesture, which may have gone further since. */
    byHand: byHand && !followed,
    moveTo,
    canRefit: Boolean(fitted && (moved ?? followed)),
  };
}

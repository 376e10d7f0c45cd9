import type { LatLng } from '@/domain/geometry';

export interface Position extends LatLng {
  accuracyM: number | null;
}

interface Fix extends Position {
  /** Until when the phone can be taken to be here. */
  goodUntil: number;
}

/** `denied` is this app's permission, `off` the whole phone's switch, `failed` the receiver. */
export type LocationProblem = 'searching' | 'denied' | 'off' | 'failed';

export type LocationEvent = { fix: Fix } | { problem: LocationProblem };

/** Asks for permission, then reports until the returned function is called. */
export type WatchLocation = (listener: (event: LocationEvent) => void) => () => void;

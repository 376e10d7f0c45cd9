import type { LatLng } from '@/domain/geometry';

export interface Position extends LatLng {
  accuracyM: number | null;
}

interface Fix extends Position {
  /** Until when the phone can be taken to be here. */
  goodUntil: number;
}

export type LocationEvent = { fix: Fix } | { problem: 'denied' | 'searching' };

/** Asks for permission, then reports until the returned function is called. */
export type WatchLocation = (listener: (event: LocationEvent) => void) => () => void;

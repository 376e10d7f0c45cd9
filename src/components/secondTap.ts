const BOUNCE_MS = 400;
const SAME_SPOT = 24;

export interface Tap {
  /** When the finger lifted, which on a busy screen is well before the tap is handled. */
  time: number;
  x: number;
  y: number;
  /** On a control that is meant to be tapped in quick succession. */
  repeats: boolean;
}

/** Gloves bounce, and the second tap lands on whatever the first has put under the finger. */
export function isBounce(first: Tap, second: Tap): boolean {
  if (first.repeats && second.repeats) return false;
  const elapsed = second.time - first.time;
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return elapsed >= 0 && elapsed < BOUNCE_MS && distance <= SAME_SPOT;
}

const TOLERANCE_MS = 2000;
/** Remembered positions arrive in one burst; live ones about a second apart. */
const BURST_MS = 500;

/** How far the phone's clock was last found to run ahead of the satellites'. */
let clockErrorMs = 0;

/**
 * Tells live fixes from the remembered ones with which a watch opens. A fix carries the
 * satellites' time, so one that looks old may only show that the phone's clock is wrong.
 * Two fixes that keep step with the phone's clock are live, whatever it reads.
 */
export function createLivenessCheck(): (stamp: number, arrival: number) => boolean {
  let previous: { stamp: number; arrival: number } | undefined;
  return (stamp, arrival) => {
    const before = previous;
    previous = { stamp, arrival };
    const lagsBy = (expected: number) => Math.abs(arrival - stamp - expected) <= TOLERANCE_MS;
    if (lagsBy(0) || lagsBy(clockErrorMs)) return true;
    if (!before || stamp <= before.stamp || arrival - before.arrival < BURST_MS) return false;
    if (!lagsBy(before.arrival - before.stamp)) return false;
    clockErrorMs = arrival - stamp;
    return true;
  };
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';

import { nextTurn } from '@/core/serial';

const useHolds = create(() => ({ running: 0, failures: 0 }));

/** Makes a save wait for work that is still to put something into the form, such as a photo. */
export async function holdSaves(work: Promise<void>): Promise<void> {
  useHolds.setState(({ running }) => ({ running: running + 1 }));
  const [outcome] = await Promise.allSettled([work]);
  // A turn later, when the form has been drawn with what the work gave it.
  await nextTurn();
  useHolds.setState(({ running, failures }) => ({
    running: running - 1,
    failures: failures + Number(outcome.status === 'rejected'),
  }));
  return work;
}

/**
 * Gives `save` as it should be called: at once, or else when the work is done and with the form as
 * it then is. If the work fails there is no save, so that the user sees why.
 */
export function useHeldSave<Args extends unknown[]>(save: (...args: Args) => unknown) {
  const { running, failures } = useHolds();
  const asked = useRef<{ args: Args; failures: number }>(undefined);
  const resume = useEffectEvent(() => {
    const held = asked.current;
    asked.current = undefined;
    if (held?.failures === failures) save(...held.args);
  });
  useEffect(() => {
    if (running === 0) resume();
  }, [running]);
  return (...args: Args): void => {
    if (running > 0) asked.current = { args, failures };
    else save(...args);
  };
}

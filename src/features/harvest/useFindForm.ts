import { useEffect, useState } from 'react';

import { now } from '@/core/clock';
import { useRows } from '@/stores/rows';
import { useGps } from '@/stores/useGps';

import { hold, isBlank, plotIdOf, release, withFix, withNewFix, type Find } from './find';
import { useFindCheck } from './useFindCheck';

/** Long enough to retype a weight. After that, an erased digit was a slip and marked no hole. */
const RETYPING_MS = 15_000;

/** One find being typed: new, weighed later or corrected. */
export function useFindForm(initial: () => Find) {
  const plots = useRows('plots');
  const check = useFindCheck();
  const [find, setFind] = useState(initial);
  const [touched, setTouched] = useState(false);
  const [error, setError] = useState<string>();
  const gps = useGps(find.source === 'gps', (fix) =>
    setFind((current) => withFix(current, fix, now())),
  );

  const erased = isBlank(find) && find.occurredAt !== null && !find.dated;
  useEffect(() => {
    if (!erased) return undefined;
    const timer = setTimeout(() => setFind(release), RETYPING_MS);
    return () => clearTimeout(timer);
  }, [erased]);

  function update(next: (current: Find) => Find) {
    setError(undefined);
    setTouched(true);
    setFind(next);
  }

  const position = find.source === 'gps' && find.occurredAt === null ? gps.shown : find.position;
  return {
    find,
    error,
    position,
    /** Whether the user has changed anything since this find was loaded. */
    touched,
    denied: gps.denied,
    plotId: plotIdOf({ ...find, position }, plots),
    update,
    change: (changes: Partial<Find>) => update((current) => ({ ...current, ...changes })),
    held: () => hold(find, gps.here(), now()),
    typeWeight: (next: (weight: string) => string) => {
      const [here, at] = [gps.here(), now()];
      update((current) => {
        const weight = next(current.weight);
        return { ...(weight === '' ? current : hold(current, here, at)), weight };
      });
    },
    capture: () => {
      update(withNewFix);
      gps.restart();
    },
    /** Moves on to another find. Digits typed while this one was being stored belong to that one. */
    load: (next: Find) => {
      const [here, at] = [gps.here(), now()];
      update(({ weight }) => {
        const ahead = weight.startsWith(find.weight) ? weight.slice(find.weight.length) : '';
        return ahead && next.weight === '' ? { ...hold(next, here, at), weight: ahead } : next;
      });
      setTouched(false);
    },
    /** The values to store, or undefined with the reason shown. `stored` ones are not questioned. */
    validated: async (stored?: Parameters<typeof check>[2]) => {
      const { values, problem } = await check(find, plotIdOf(find, plots), stored);
      setError(problem);
      return values;
    },
  };
}

export type FindForm = ReturnType<typeof useFindForm>;

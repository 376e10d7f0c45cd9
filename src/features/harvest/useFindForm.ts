import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { now } from '@/core/clock';
import { dayOf } from '@/domain/calendar';
import { newId } from '@/services/ids';
import type { Position } from '@/services/locationTypes';
import { useFarm } from '@/stores/farm';
import { usePresence } from '@/stores/presence';
import { useRows, useRowsById } from '@/stores/rows';
import { useGps } from '@/stores/useGps';

import type { Snapshot } from './entries';
import { hold, placeOf, plotOf, timeOf, type Find } from './find';
import { startRun, step, type RunEvent } from './run';
import type { Run, Usual, World } from './runState';

const TICK_MS = 5000;

type Start = { usual: () => Usual | undefined } | { find: Find };

const advance = ({ run }: { run: Run }, [event, world]: [RunEvent, World]) => ({
  run: step(run, event, world),
  at: world.at,
});

/** Feeds the clock, the GPS and the user's taps to the run. It starts afresh, or with a stored find. */
export function useFindForm(start: Start) {
  const { timeZone, view } = useFarm();
  const plots = useRows('plots');
  const dogs = useRowsById('dogs');
  const inFront = usePresence((presence) => presence.inFront);
  const [error, setError] = useState<string>();

  function worldWith(here: Position | null): World {
    const at = now();
    const retired = [...dogs.values()].filter(({ active, deletedAt }) => !active || deletedAt);
    const retiredDogs = retired.map(({ id }) => id);
    return { at, here, today: dayOf(at, timeZone), retiredDogs, freshId: newId() };
  }

  const [{ run, at }, dispatch] = useReducer(advance, start, () => {
    const world = worldWith(null);
    if ('usual' in start) return { run: startRun(start.usual(), world), at: world.at };
    return advance({ run: startRun(undefined, world) }, [{ type: 'open', ...start }, world]);
  });
  const { find } = run;
  // It stays on between the finds of a run, since a GPS that has just started is a poor one.
  const wanted = ('usual' in start && !run.paper) || find.awaits !== null;
  const gps = useGps(wanted, (fix) => dispatch([{ type: 'fix' }, worldWith(fix)]));
  const world = () => worldWith(gps.here());

  const notice = useEffectEvent((type: 'clock' | 'background') => dispatch([{ type }, world()]));
  useEffect(() => {
    notice(inFront ? 'clock' : 'background');
    const timer = setInterval(() => notice('clock'), TICK_MS);
    return () => clearInterval(timer);
  }, [inFront, dogs]);

  function send(event: RunEvent) {
    setError(undefined);
    dispatch([event, world()]);
    if (event.type === 'capture') gps.restart();
  }

  const shown = { at, here: gps.shown };
  return {
    run,
    find,
    /** The time of the last event, which is never more than a few seconds ago. */
    at,
    gps,
    position: placeOf(find, shown),
    plotId: plotOf(find, shown, plots),
    error,
    setError,
    send,
    /** The find as it would be stored at this instant, and what that takes. */
    snapshot(): Snapshot {
      const moment = world();
      const held = hold(step(run, { type: 'clock' }, moment).find, moment);
      const day = dayOf(timeOf(held, moment.at), timeZone);
      const days = view.table('harvests').days();
      const sameDay = days.find((group) => group.day === day)?.rows ?? [];
      return { find: held, moment, plots, sameDay };
    },
  };
}

export type FindForm = ReturnType<typeof useFindForm>;

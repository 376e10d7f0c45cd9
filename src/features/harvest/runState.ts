import type { Day } from '@/domain/calendar';
import type { Condition } from '@/domain/rows';
import { SPECIES } from '@/domain/species';

import {
  AUTOMATIC,
  isBackdated,
  release,
  stillAwaits,
  type Choices,
  type Details,
  type Find,
  type Moment,
} from './find';

// What a run of finds holds, and what becomes of that while the user does nothing.

/** Long enough to retype a weight. After that, an erased digit was a slip and marked no hole. */
const RETYPING_MS = 30_000;
/** After this long untouched, whoever comes back to the form expects an ordinary find. */
const ABANDONED_MS = 60 * 60_000;

/** What is true around the form when an event happens. */
export interface World extends Moment {
  today: Day;
  retiredDogs: readonly string[];
  /** For a next find, should the event start one. */
  freshId: string;
}

/** The day's last live find. Its tree is only ever offered. */
export interface Usual extends Choices {
  day: Day;
  tree: string | null;
}

export type StoredAs = 'find' | 'bag' | Condition;

export interface Stored {
  find: Find;
  as: StoredAs;
  at: number;
  /** Its position came after it was stored, so its row has to follow. */
  settled?: true;
}

/** What the run did by itself, and has to say. */
type Remark =
  { about: 'retiredDog'; dogId: string } | { about: 'paperEnded' | 'backToPresent' | 'otherTab' };

export interface Run {
  find: Find;
  usual: Usual;
  /** Copying from paper, and what its next find starts with. */
  paper: (Choices & Pick<Details, 'plot' | 'isTotal'> & { time: number }) | null;
  /** When the user last set or stored anything. */
  activeAt: number;
  /** The find was left for long. A weight makes it a real one; without, what was set for it lapses. */
  stale: boolean;
  last: Stored | null;
  remark: Remark | null;
}

/** The species is the farm's default from day to day. Nothing else outlasts the night. */
export const usualOn = (day: Day, earlier?: Usual): Usual =>
  earlier?.day === day
    ? earlier
    : {
        day,
        species: earlier?.species ?? SPECIES.melanosporum,
        grade: 'first',
        dogId: null,
        tree: null,
      };

const isSetByHand = ({ time, plot, source, isTotal }: Find) =>
  time !== null || plot !== null || source !== 'gps' || isTotal;

/** What the passing of time and other people's changes do, before and after every event. */
export function catchUp(before: Run, { at, today, retiredDogs }: World): Run {
  let run = before;
  const change = (changes: Partial<Run>) => (run = { ...run, ...changes });
  const unweighed = run.find.weight === '' && !run.find.returned;

  if (run.find.awaits && !stillAwaits(run.find, at))
    change({ find: { ...run.find, awaits: null } });
  if (unweighed && at - (run.find.heldAt ?? at) > RETYPING_MS) change({ find: release(run.find) });

  if (run.usual.day !== today) {
    const stale = run.stale || (!run.paper && run.find.time === null);
    change({ usual: usualOn(today, run.usual), last: null, stale });
  }
  const abandoned = at - run.activeAt > ABANDONED_MS;
  if (abandoned && !run.stale && isSetByHand(run.find)) change({ stale: true });
  if (run.stale && unweighed) {
    const { grade, species, dogId } = run.usual;
    if (isSetByHand(run.find)) change({ remark: { about: 'backToPresent' } });
    const find = { ...run.find, ...AUTOMATIC, grade, species, dogId, isTotal: false };
    change({ find, stale: false });
  }
  if (abandoned && run.paper) change({ paper: null, remark: { about: 'paperEnded' } });

  const retired = (dogId: string | null): dogId is string => retiredDogs.includes(dogId ?? '');
  if (retired(run.usual.dogId)) change({ usual: { ...run.usual, dogId: null } });
  const { dogId, returned } = run.find;
  // A dog that is retired now may well have made an earlier find.
  if (retired(dogId) && !returned && !run.paper && !isBackdated(run.find, at))
    change({ find: { ...run.find, dogId: null }, remark: { about: 'retiredDog', dogId } });
  return run;
}

import type { Day } from '@/domain/calendar';
import type { LatLng } from '@/domain/geometry';
import type { Condition } from '@/domain/rows';
import { SPECIES } from '@/domain/species';
import type { Position } from '@/services/locationTypes';

import {
  AUTOMATIC,
  blankFind,
  capturing,
  carriedOff,
  hold,
  isBackdated,
  isBlank,
  isGood,
  release,
  SAME_VISIT_MS,
  stillAwaits,
  timeOf,
  withFix,
  withoutPlace,
  withPin,
  type Choices,
  type Details,
  type Find,
  type Moment,
} from './find';

// The run of finds as a state machine. Nothing here reads a clock, a sensor or storage.

/** Long enough to retype a weight. After that, an erased digit was a slip and marked no hole. */
const RETYPING_MS = 30_000;
/** After this long untouched, whoever comes back to the form expects an ordinary find. */
const ABANDONED_MS = 60 * 60_000;
/** One more than a total has, so that a slip is refused instead of cut short. */
const MAX_DIGITS = 8;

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
export type Remark =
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

export type RunEvent =
  | { type: 'digit'; digit: string }
  | { type: 'typed'; weight: string }
  | { type: 'edit'; details: Partial<Details> }
  | { type: 'pin'; point: LatLng }
  | { type: 'startPaper'; time: number }
  | { type: 'stored'; find: Find; as: StoredAs }
  | { type: 'open'; find: Find }
  | { type: 'erase' | 'noLocation' | 'capture' | 'stopPaper' | 'undone' | 'discard' }
  | { type: 'fix' | 'clock' | 'background' | 'storedElsewhere' };

/** The species is the farm's default from day to day. Nothing else outlasts the night. */
const usualOn = (day: Day, earlier?: Usual): Usual =>
  earlier?.day === day
    ? earlier
    : {
        day,
        species: earlier?.species ?? SPECIES.melanosporum,
        grade: 'first',
        dogId: null,
        tree: null,
      };

function nextFind({ usual, paper }: Pick<Run, 'usual' | 'paper'>, id: string): Find {
  if (!paper) return blankFind(id, usual);
  return { ...blankFind(id, paper), ...paper, source: 'none' };
}

const isSetByHand = ({ time, plot, source, isTotal }: Find) =>
  time !== null || plot !== null || source !== 'gps' || isTotal;

/** What the passing of time and other people's changes do, before and after every event. */
function catchUp(before: Run, { at, today, retiredDogs }: World): Run {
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

function withWeight(run: Run, weight: string, world: World): Run {
  // Typing over the whole weight is erasing it first.
  const typedOver = weight !== '' && run.find.weight !== '' && weight[0] !== run.find.weight[0];
  const from = typedOver ? catchUp(withWeight(run, '', world), world) : run;
  return { ...from, find: { ...(weight === '' ? from.find : hold(from.find, world)), weight } };
}

/** Only a find of the present sets the day's choices, and only a copied one sets the paper's. */
function carryOver({ usual, paper }: Run, find: Find, as: StoredAs, at: number) {
  const { species, dogId, plot } = find;
  // A broken truffle is an accident, and says nothing of the next one's grade.
  const ordinary = (as === 'find' || as === 'bag') && find.grade !== 'broken';
  const choices = (before: Choices) => ({
    species,
    dogId,
    grade: ordinary ? find.grade : before.grade,
  });
  if (paper) {
    const { isTotal, time } = find;
    return { usual, paper: { ...choices(paper), plot, isTotal, time: time ?? paper.time } };
  }
  if (find.isTotal || Math.abs(timeOf(find, at) - at) > SAME_VISIT_MS) return { usual, paper };
  return { usual: { ...usual, ...choices(usual), tree: find.tree.trim() || usual.tree }, paper };
}

function afterStoring(run: Run, find: Find, as: StoredAs, world: World): Run {
  const last = { find, as, at: world.at };
  // One that a kill left behind is bagged while the form holds another.
  if (find.id !== run.find.id) return { ...run, last };
  const carried = carryOver(run, find, as, world.at);
  const next = { ...run, ...carried, find: nextFind(carried, world.freshId), stale: false };
  // Digits typed while this find was being written belong to the next.
  const { weight } = run.find;
  const ahead = weight.startsWith(find.weight) ? weight.slice(find.weight.length) : '';
  return withWeight({ ...next, last, remark: null }, ahead, world);
}

/** Saving never waits for the GPS, so the first good fix may come just after it. */
function settle(last: Stored | null, fix: Position, at: number): Stored | null {
  if (!last || last.find.awaits?.fix !== 'better' || !stillAwaits(last.find, at)) return last;
  if (isGood(last.find.position) || !isGood(fix)) return last;
  if (last.find.isTotal || isBackdated(last.find, at)) return last;
  return { ...last, find: { ...last.find, position: fix, awaits: null }, settled: true };
}

function react(run: Run, event: RunEvent, world: World): Run {
  const { find, last } = run;
  const { at, here, freshId } = world;
  const set = (changed: Find): Run => ({
    ...run,
    find: changed,
    activeAt: at,
    stale: run.stale && changed.id === find.id,
  });
  const bringBack = (earlier: Find) =>
    set({
      ...blankFind(earlier.id, earlier),
      ...earlier,
      awaits: null,
      returned: (earlier.time ?? earlier.heldAt) !== null,
    });

  switch (event.type) {
    case 'digit':
      return withWeight(run, (find.weight + event.digit).slice(0, MAX_DIGITS), world);
    case 'erase':
      return withWeight(run, find.weight.slice(0, -1), world);
    case 'typed':
      return withWeight(run, event.weight, world);
    case 'edit':
      return set({ ...find, ...event.details });
    case 'pin':
      return set(withPin(find, event.point));
    case 'noLocation':
      return set(withoutPlace(find));
    case 'capture':
      return set(capturing(find, at));
    case 'fix':
      return here ? { ...run, find: withFix(find, here, at), last: settle(last, here, at) } : run;
    case 'background':
      return {
        ...run,
        find: carriedOff(find),
        last: last && { ...last, find: carriedOff(last.find) },
      };
    case 'clock':
      return run;
    case 'startPaper': {
      const { species, isTotal } = find;
      const paper = {
        grade: 'first',
        dogId: null,
        plot: null,
        species,
        isTotal,
        time: event.time,
      } as const;
      return {
        ...set(withoutPlace({ ...find, ...paper })),
        paper,
        stale: false,
        last: null,
        remark: null,
      };
    }
    case 'stopPaper':
      return { ...set(isBlank(find) ? blankFind(freshId, run.usual) : find), paper: null };
    case 'stored':
      return afterStoring({ ...run, activeAt: at }, event.find, event.as, world);
    case 'storedElsewhere':
      return { ...set(nextFind(run, freshId)), remark: { about: 'otherTab' } };
    case 'undone':
      // The deleted row keeps its id.
      return last ? { ...bringBack({ ...last.find, id: freshId }), last: null } : run;
    case 'open':
      return { ...bringBack(event.find), remark: null };
    case 'discard':
      return set(nextFind(run, freshId));
  }
}

/** A run as the form opens. Only the day's choices come through a restart. */
export function startRun(remembered: Usual | undefined, world: World): Run {
  const start = { usual: usualOn(world.today, remembered), paper: null };
  const find = nextFind(start, world.freshId);
  return catchUp(
    { ...start, find, activeAt: world.at, stale: false, last: null, remark: null },
    world,
  );
}

export const step = (run: Run, event: RunEvent, world: World): Run =>
  catchUp(react(catchUp(run, world), event, world), world);

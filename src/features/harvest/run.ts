import type { LatLng } from '@/domain/geometry';
import type { Position } from '@/services/locationTypes';

import {
  blankFind,
  capturing,
  carriedOff,
  hold,
  isBackdated,
  isBlank,
  isGood,
  SAME_VISIT_MS,
  stillAwaits,
  timeOf,
  withFix,
  withoutPlace,
  withPin,
  type Choices,
  type Details,
  type Find,
} from './find';
import {
  catchUp,
  usualOn,
  type Run,
  type Stored,
  type StoredAs,
  type Usual,
  type World,
} from './runState';

// The run of finds as a state machine. Nothing here reads a clock, a sensor or storage.

/** One more than a total has, so that a slip is refused instead of cut short. */
const MAX_DIGITS = 8;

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

function nextFind({ usual, paper }: Pick<Run, 'usual' | 'paper'>, id: string): Find {
  if (!paper) return blankFind(id, usual);
  return { ...blankFind(id, paper), ...paper, source: 'none' };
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
      // One that had neither a time nor a place yet goes on like a new one.
      returned: earlier.heldAt !== null || (earlier.time !== null && earlier.source !== 'gps'),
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

import { instantAt, monthOf, type Day } from '@/domain/calendar';
import { SPECIES } from '@/domain/species';

import type { Land } from './land';
import { FARM, spreadOver, type Authored, type Plan } from './plan';

/** How heavy the black truffle's crop is in each month that has one. */
const CROP: Partial<Record<number, number>> = { 11: 1, 12: 3, 1: 5, 2: 4, 3: 1 };
const GRADE_ODDS = ['extra', 'first', 'first', 'first', 'second', 'second', 'broken'] as const;
const MORNING_MS = 5 * 3_600_000;

export function generateHarvests(plan: Plan, land: Land, dogIds: string[], count: number) {
  const { chance, words } = plan;
  const hunts = plan.days
    .filter(() => chance.happens(0.4))
    .flatMap((day) => Array<Day>(CROP[monthOf(day)] ?? 0).fill(day));
  const roundOf = new Map(hunts.map((day) => [day, [chance.oneOf(land), chance.oneOf(land)]]));

  return spreadOver(hunts, count, plan)
    .map((day): Authored<'harvests'> => {
      const field = chance.oneOf(roundOf.get(day) ?? land);
      const { tree, ...position } = field.spotUnderTree();
      return {
        id: chance.id(),
        by: chance.oneOf(['owner', 'manager', 'worker', 'worker']),
        occurredAt: instantAt(day, '08:30', FARM.timeZone) + chance.whole(0, MORNING_MS),
        weightG: Math.round(Math.exp(chance.between(1, 2.6) + chance.between(1, 2.6))),
        grade: chance.oneOf(GRADE_ODDS),
        species: chance.happens(0.03) ? SPECIES.brumale : SPECIES.melanosporum,
        ...(chance.happens(0.96) && { ...position, accuracyM: chance.whole(30, 140) / 10 }),
        plotId: field.plot.id,
        dogId: chance.oneOf(dogIds),
        tree: chance.happens(0.2) ? tree : null,
        notes: chance.happens(0.04) ? chance.oneOf(words.findNotes) : null,
      };
    })
    .sort((a, b) => a.occurredAt - b.occurredAt);
}

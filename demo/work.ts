import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { instantAt, monthOf } from '@/domain/calendar';

import type { Chance } from './chance';
import type { Land } from './land';
import { FARM, spreadOver, type Authored, type Plan } from './plan';
import type { Words } from './words';

type Values = Record<string, string | number>;
type Job = (typeof BUILT_IN_TYPES)[number]['key'] | 'soilTest';

const VALUES: Record<Job, (chance: Chance, words: Words) => Values> = {
  irrigation: ({ whole }) => ({ litres: whole(20, 90) * 500, minutes: whole(4, 16) * 15 }),
  rainfall: ({ whole }) => ({ mm: whole(2, 60) / 2 }),
  planting: ({ whole, oneOf }, words) => ({
    treeCount: whole(5, 40),
    species: oneOf(words.hostTrees),
  }),
  substrateNest: ({ whole }) => ({ count: whole(8, 40) * 5 }),
  pruning: ({ whole }) => ({ treeCount: whole(20, 120) }),
  treatment: () => ({
    product: 'Bacillus thuringiensis',
    dose: 0.75,
    unit: 'kg/ha',
    authorisationNumber: 'ES-00000',
    areaHa: 1.5,
  }),
  soilTest: ({ whole, oneOf }, words) => ({
    ph: whole(76, 84) / 10,
    soil: oneOf(words.dampness.slice(0, 2)),
  }),
};

const WINTER: Job[] = ['rainfall', 'rainfall', 'rainfall', 'planting', 'soilTest'];
const SPRING: Job[] = ['rainfall', 'pruning', 'pruning', 'substrateNest', 'treatment'];
const SUMMER: Job[] = ['irrigation', 'irrigation', 'irrigation', 'irrigation', 'rainfall'];

const jobsOf = (month: number) => (month < 3 || month > 9 ? WINTER : month < 6 ? SPRING : SUMMER);

export function generateWork(plan: Plan, land: Land, count: number) {
  const { chance, words } = plan;
  const soilTest: Authored<'activityTypes'> = {
    id: chance.id(),
    by: 'owner',
    name: words.soilTest,
    icon: 'flask-conical',
    fields: [
      { key: 'ph', label: 'pH', kind: 'number' },
      { key: 'soil', label: words.soil, kind: 'choice', options: words.dampness },
    ],
  };
  const activities = spreadOver(plan.days, count, plan).map((day): Authored<'activities'> => {
    const job = chance.oneOf(jobsOf(monthOf(day)));
    return {
      id: chance.id(),
      by: chance.oneOf(['owner', 'manager', 'worker']),
      typeId: BUILT_IN_TYPES.find(({ key }) => key === job)?.id ?? soilTest.id,
      plotId: job === 'rainfall' ? null : chance.oneOf(land).plot.id,
      occurredAt: instantAt(day, '07:00', FARM.timeZone) + chance.whole(0, 720) * 60_000,
      values: VALUES[job](chance, words),
      notes: chance.happens(0.12) ? chance.oneOf(words.workNotes) : null,
    };
  });
  return { activityTypes: [soilTest], activities };
}

import type { Language } from '@/domain/account';
import { addDays, daysBetween, seasonOf, seasonRange, type Day } from '@/domain/calendar';
import type { Table } from '@/domain/rows';

import { generateAccounts } from './accounts';
import { createChance } from './chance';
import { generateHarvests } from './harvests';
import { generateKennel } from './kennel';
import { generateLand } from './land';
import { FARM, type Authored, type Plan } from './plan';
import { WORDS } from './words';
import { generateWork } from './work';

export interface FarmSize {
  seed: string;
  today: Day;
  /** Whole seasons before the current one. */
  seasons: number;
  harvests: number;
  activities: number;
}

export type FarmRows = { [T in Table]: Authored<T>[] };

/** An invented plantation. The same size gives the same rows. */
export function generateFarm(size: FarmSize, language: Language = 'en'): FarmRows {
  const { today } = size;
  const firstSeason = seasonOf(today, FARM.seasonStartMonth) - size.seasons;
  const { from } = seasonRange(firstSeason, FARM.seasonStartMonth);
  const days = Array.from({ length: daysBetween(from, today) }, (_, index) => addDays(from, index));
  const plan: Plan = { chance: createChance(size.seed), words: WORDS[language], today, days };

  const land = generateLand(plan);
  const kennel = generateKennel(plan);
  const hunters = kennel.dogs.filter(({ active }) => active).map(({ id }) => id);
  const harvests = generateHarvests(plan, land, hunters, size.harvests);
  return {
    plots: land.map(({ plot }) => plot),
    hoses: land.flatMap(({ hoses }) => hoses),
    ...kennel,
    ...generateWork(plan, land, size.activities),
    digs: [],
    harvests,
    transactions: generateAccounts(plan, harvests),
  };
}

import type { Entry } from '@/db/repository';
import type { Day } from '@/domain/calendar';
import type { Role } from '@/domain/roles';
import type { Table } from '@/domain/rows';

import type { Chance } from './chance';
import { WORDS, type Words } from './words';

export const FARM = {
  name: WORDS.en.farm,
  seasonStartMonth: 11,
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
};

/** A row, and the member who logs it. */
export type Authored<T extends Table> = Entry<T> & { by: Role };

/** What each part of the generator works from. */
export interface Plan {
  chance: Chance;
  words: Words;
  /** Nothing is dated later than this day's start. */
  today: Day;
  /** Every day of the farm's history, oldest first. */
  days: Day[];
}

/** `count` of the days, oldest first, with repeats where there are too few. */
export const spreadOver = (days: Day[], count: number, { chance }: Plan): Day[] =>
  Array.from({ length: count }, () => chance.oneOf(days)).sort();

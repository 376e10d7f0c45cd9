import equal from 'fast-deep-equal';

import { Observable } from './observable';

/** How much of a farm its cache holds. */
export interface Holding {
  /** Whether a pull has reached the end of every table. */
  pulled: boolean;
  /** From 0 to 1 while a pull has more pages to come, else null. */
  progress: number | null;
  /** For want of space, large tables' rows from before this instant are left out. */
  keepsFrom: number | undefined;
}

/** By farm, as each cache was last read or written. */
export class Holdings extends Observable {
  private byFarm: Readonly<Record<string, Holding>> = {};

  readonly all = () => this.byFarm;

  set(farmId: string, holding: Holding): void {
    if (equal(this.byFarm[farmId], holding)) return;
    this.byFarm = { ...this.byFarm, [farmId]: holding };
    this.notify();
  }
}

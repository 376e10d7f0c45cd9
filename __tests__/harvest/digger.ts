import { dayOf } from '@/domain/calendar';
import { digOf, factsOf, placeFactsOf } from '@/features/harvest/entries';
import { hold } from '@/features/harvest/find';
import { odditiesOf } from '@/features/harvest/oddities';
import { startRun, step } from '@/features/harvest/run';

import { PLOT_A } from '../support/farm';

export const ZONE = 'Europe/Madrid';
export const [SECOND, MINUTE, HOUR] = [1000, 60_000, 3_600_000];
export const TEN = Date.parse('2026-12-09T10:00:00+01:00');

const PLOT_B = PLOT_A.map(({ lat, lng }) => ({ lat: lat + 0.002, lng }));
export const PLOTS = [
  { id: 'A', name: 'A', polygon: PLOT_A },
  { id: 'B', name: 'B', polygon: PLOT_B },
];
export const IN_A = { lat: 40.1404, lng: -0.8195, accuracyM: 5 };
export const IN_B = { ...IN_A, lat: 40.1424 };

/** Someone at the harvest form: the real state machine, with a clock and a GPS that the test moves. */
export class Digger {
  at = TEN;
  here = null;
  retiredDogs = [];
  /** What was stored and not undone. */
  rows = [];

  constructor({ plots = PLOTS, newId = () => crypto.randomUUID() } = {}) {
    Object.assign(this, { plots, newId });
    this.run = startRun(undefined, this.world());
  }

  world() {
    const { at, here, retiredDogs } = this;
    return { at, here, retiredDogs, today: dayOf(at, ZONE), freshId: this.newId() };
  }

  send(type, more = {}) {
    this.run = step(this.run, { type, ...more }, this.world());
    return this;
  }

  /** No tick comes meanwhile, as on a phone that sleeps. */
  wait(ms) {
    this.at += ms;
    return this;
  }

  walkTo(place) {
    this.here = place;
    const before = this.run.last;
    const { last } = this.send('fix').run;
    if (last?.settled && !before.settled)
      Object.assign(this.rows.at(-1), placeFactsOf({ ...this.snapshot(), find: last.find }));
    return this;
  }

  pocket() {
    this.here = null;
    return this.send('background');
  }

  type(grams) {
    for (const digit of String(grams)) this.send('digit', { digit });
    return this;
  }

  eraseAll() {
    while (this.run.find.weight) this.send('erase');
    return this;
  }

  set(details) {
    return this.send('edit', { details });
  }

  snapshot() {
    const moment = this.world();
    const find = hold(step(this.run, { type: 'clock' }, moment).find, moment);
    return { find, moment, plots: this.plots, sameDay: this.rows };
  }

  store(as, rowOf) {
    const snapshot = this.snapshot();
    this.rows.push(rowOf(snapshot));
    this.send('stored', { find: snapshot.find, as });
    return this.rows.at(-1);
  }

  save() {
    return this.store('find', (hole) => ({ ...factsOf(hole), weightG: Number(hole.find.weight) }));
  }

  bag(label) {
    return this.store('bag', (hole) => digOf({ ...hole, find: { ...hole.find, label } }, null));
  }

  undo() {
    this.rows.pop();
    return this.send('undone');
  }

  /** Only what the device stores comes through: the day's choices, and the draft if it is resumed. */
  restart({ resume = false } = {}) {
    const { usual, find } = JSON.parse(JSON.stringify(this.run));
    this.here = null;
    this.run = startRun(usual, this.world());
    return resume ? this.send('open', { find }) : this;
  }

  get oddities() {
    return odditiesOf(this.run.last, ZONE);
  }
}

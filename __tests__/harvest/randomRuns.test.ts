import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayOf } from '@/domain/calendar';
import { plotAt } from '@/domain/geometry';
import { isBlank } from '@/features/harvest/find';

import { Digger, HOUR, IN_A, IN_B, MINUTE, PLOTS, SECOND, ZONE } from './digger';

const often = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const ago = fc.constantFrom(5 * MINUTE, 3 * HOUR, 200 * 24 * HOUR);
const SELDOM = 'setPlot setText pin noLocation capture clock background stopPaper bag undo retire';
const anyEvent = fc.oneof(
  often(8, 'digit', { digit: fc.integer({ min: 1, max: 9 }) }),
  often(6, 'save'),
  often(6, 'fix', { inB: fc.boolean(), accuracyM: fc.constantFrom(4, 12, 40, 1500) }),
  often(5, 'wait', {
    ms: fc.constantFrom(SECOND, 6 * SECOND, 25 * SECOND, 20 * MINUTE, 12 * HOUR),
  }),
  often(2, 'erase'),
  often(1, 'setTime', { ago }),
  often(1, 'startPaper', { ago }),
  often(2, 'setDog', { dogId: fc.constantFrom('luna', 'rex') }),
  often(1, 'restart', { resume: fc.boolean() }),
  ...SELDOM.split(' ').map((kind) => often(1, kind)),
);

/** Plays events, and keeps its own record of what the user did, against which each row is judged. */
class Witness extends Digger {
  /** Every fix has a longitude of its own, which tells when it was the present one. */
  fixes = new Map();
  /** What the user did to the find that is in the form. */
  did = {};
  liveDogs = new Set();
  lastStoredAt = 0;
  /** When the user last did anything on purpose, while copying from paper. */
  onPaperSince = null;

  wait(ms) {
    const fix = this.fixes.get(this.here?.lng);
    if (ms > 10 * SECOND) this.here = null;
    else if (fix) fix.until = this.at + ms;
    return super.wait(ms);
  }

  mark(what, act) {
    this.did[what] = true;
    if (this.onPaperSince !== null) this.onPaperSince = this.at;
    act();
  }

  play({ kind, ...event }) {
    if (this.at - (this.onPaperSince ?? this.at) > HOUR) this.onPaperSince = null;
    const time = Math.floor((this.at - event.ago) / MINUTE) * MINUTE;
    const { weight } = this.run.find;
    const acts = {
      digit: () => weight.length < 3 && this.type(event.digit),
      wait: () => this.wait(event.ms),
      background: () => this.pocket(),
      retire: () => (this.retiredDogs = ['luna']),
      fix: () => {
        const lng = IN_A.lng + this.fixes.size / 1e7;
        this.fixes.set(lng, { from: this.at, until: this.at });
        this.walkTo({ ...(event.inB ? IN_B : IN_A), lng, accuracyM: event.accuracyM });
        const last = this.rows.at(-1);
        if (last?.lng !== lng || last.accuracyM === null || this.didLast.capture) return;
        const allowed = this.didLast.time || this.didLast.paper ? 31 * MINUTE : 20 * SECOND;
        expect(this.at - last.occurredAt, 'a late fix').toBeLessThanOrEqual(allowed);
      },
      setTime: () => this.mark('time', () => this.set({ time })),
      setDog: () => this.mark('dog', () => this.set({ dogId: event.dogId })),
      setPlot: () => this.mark('plot', () => this.set({ plot: { id: 'B' } })),
      setText: () => this.mark('text', () => this.set({ tree: '3-1', notes: 'Deep', count: '2' })),
      pin: () => this.mark('pin', () => this.send('pin', { point: IN_B })),
      noLocation: () => this.mark('noLocation', () => this.send('noLocation')),
      capture: () => this.mark('capture', () => this.send('capture')),
      startPaper: () => {
        this.onPaperSince = this.at;
        this.mark('paper', () => this.send('startPaper', { time }));
      },
      stopPaper: () => {
        if (!this.send('clock').run.paper) return;
        if (isBlank(this.run.find)) this.did = {};
        this.onPaperSince = null;
        this.send('stopPaper');
      },
      save: () => weight && this.judge(this.save()),
      bag: () => this.judge(this.bag('A1')),
      undo: () => {
        if (!this.send('clock').run.last || !isBlank(this.run.find)) return;
        this.did = this.didLast;
        this.mark('returned', () => this.undo());
      },
      restart: () => {
        const resume = event.resume && !isBlank(this.run.find);
        this.did = resume ? { ...this.did, returned: true } : {};
        this.onPaperSince = null;
        this.restart({ resume });
      },
    };
    (acts[kind] ?? (() => this.send(kind)))();
  }

  judge(row) {
    const { did, at, oddities } = this;
    const byTheClock = !did.time && !did.paper;
    const fix = row.accuracyM === null ? undefined : this.fixes.get(row.lng);

    if (fix && byTheClock && !(did.returned && did.capture)) {
      expect(fix.from - row.occurredAt, 'a fix from after').toBeLessThanOrEqual(20 * SECOND);
      expect(row.occurredAt, 'a fix from before').toBeLessThanOrEqual(fix.until);
    }
    if (fix && !did.capture) expect(Math.abs(row.occurredAt - fix.from)).toBeLessThan(32 * MINUTE);

    if (byTheClock && !did.returned) {
      expect(row.occurredAt, 'an earlier time').toBeGreaterThanOrEqual(this.lastStoredAt);
      expect(this.retiredDogs).not.toContain(row.dogId);
    }
    if (!did.pin) expect(row.lat === null || fix !== undefined, 'an earlier pin').toBe(true);
    if (!did.plot && !did.paper)
      expect(row.plotId).toBe((row.lat && plotAt(PLOTS, row)?.id) ?? null);
    if (!did.text) expect(row).toMatchObject({ tree: '', notes: '', count: null });
    if (row.dogId && byTheClock && !did.dog && !did.returned && !did.capture)
      expect([...this.liveDogs]).toContain(`${row.dogId} ${dayOf(row.occurredAt, ZONE)}`);

    expect(oddities.includes('otherDay')).toBe(dayOf(row.occurredAt, ZONE) !== dayOf(at, ZONE));
    expect(oddities.includes('noPosition')).toBe(row.lat === null);
    expect(oddities.includes('weakFix')).toBe(row.accuracyM > 25);

    const onPaper = this.onPaperSince !== null;
    expect(this.run.paper !== null, 'copying from paper').toBe(onPaper);
    if (onPaper) this.onPaperSince = at;
    else if (Math.abs(row.occurredAt - at) <= 31 * MINUTE)
      this.liveDogs.add(`${row.dogId} ${dayOf(at, ZONE)}`);
    this.didLast = did;
    this.did = onPaper ? { paper: true } : {};
    this.lastStoredAt = at;
  }
}

test('no sequence of events stores a find with a time, a place or a choice that is not its own', () => {
  const property = fc.property(fc.array(anyEvent, { maxLength: 80, size: 'max' }), (events) => {
    let ids = 0;
    const witness = new Witness({ newId: () => String(ids++) });
    for (const event of events) witness.play(event);
    expect(new Set(witness.rows.map(({ id }) => id)).size).toBe(witness.rows.length);
  });
  fc.assert(property, { seed: 1, numRuns: Number(process.env.RANDOM_RUNS ?? 1000) });
});

import { describe, expect, test } from 'vitest';

import { SPECIES } from '@/domain/species';

import { Digger, HOUR, IN_A, IN_B, MINUTE, SECOND, TEN } from './digger';

const FEBRUARY = Date.parse('2026-02-11T12:00:00+01:00');
const JULY = Date.parse('2026-07-15T12:00:00+02:00');
const NOWHERE = { lat: null, lng: null, plotId: null };
const inPlotA = () => new Digger().walkTo(IN_A);

describe('time and place', () => {
  test('a corrected time keeps its place, and reaches no other find', () => {
    const digger = inPlotA();
    const first = digger
      .type(85)
      .set({ time: TEN - 5 * MINUTE })
      .save();
    expect(first).toMatchObject({ occurredAt: TEN - 5 * MINUTE, ...IN_A, plotId: 'A' });
    const second = digger
      .wait(40 * MINUTE)
      .walkTo(IN_B)
      .type(40)
      .save();
    expect(second).toMatchObject({ occurredAt: TEN + 40 * MINUTE, ...IN_B, plotId: 'B' });
    const third = digger.wait(HOUR).walkTo(IN_A).type(12).save();
    expect(third).toMatchObject({ occurredAt: TEN + 100 * MINUTE, ...IN_A, plotId: 'A' });
  });

  test('a find of another time gets no position unless one is asked for', () => {
    const digger = inPlotA();
    expect(
      digger
        .type(8)
        .set({ time: TEN - 2 * HOUR })
        .save(),
    ).toMatchObject(NOWHERE);
    expect(digger.oddities).toEqual(['otherTime', 'noPosition']);
    digger.type(9).set({ time: FEBRUARY }).send('capture').walkTo(IN_B);
    expect(digger.save()).toMatchObject({ occurredAt: FEBRUARY, ...IN_B, plotId: 'B' });
    expect(digger.oddities).toEqual(['otherDay']);
  });

  test('a bag made while the GPS searches warns, and takes the good fix that comes just after', () => {
    const digger = new Digger();
    const bag = digger.bag('A1');
    expect(digger.wait(SECOND).walkTo({ ...IN_B, accuracyM: 900 }).oddities).toEqual([
      'noPosition',
    ]);
    expect(digger.wait(SECOND).walkTo(IN_A).oddities).toEqual([]);
    digger.wait(SECOND).walkTo({ ...IN_B, accuracyM: 1 });
    expect(bag).toMatchObject({ occurredAt: TEN, ...IN_A, plotId: 'A' });
  });

  test.each([
    ['comes late', (digger) => digger.wait(21 * SECOND)],
    ['comes after the pocket', (digger) => digger.pocket()],
  ])('but not one that %s', (_, meanwhile) => {
    const digger = new Digger();
    const bag = digger.bag('A1');
    expect(meanwhile(digger).walkTo(IN_A).oddities).toEqual(['noPosition']);
    expect(bag).toMatchObject(NOWHERE);
  });

  test('a fix that comes after the phone was pocketed is not the hole’s', () => {
    for (const walk of [5 * SECOND, 20 * MINUTE]) {
      const find = new Digger().type(85).pocket().wait(walk).walkTo(IN_B).save();
      expect(find).toMatchObject({ occurredAt: TEN, ...NOWHERE });
    }
  });

  test('nor is one that comes a minute late, unless it is asked for, which moves the time too', () => {
    const digger = new Digger().type(85).wait(MINUTE).walkTo(IN_B);
    expect(digger.snapshot().find.position).toBeNull();
    const find = digger.send('capture').wait(SECOND).walkTo(IN_A).save();
    expect(find).toMatchObject({ occurredAt: TEN + MINUTE + SECOND, ...IN_A });
  });

  test('a capture that never came is not answered at the next hole', () => {
    const digger = inPlotA().type(85).send('capture').pocket();
    expect(
      digger
        .wait(20 * MINUTE)
        .walkTo(IN_B)
        .save(),
    ).toMatchObject({ occurredAt: TEN, ...IN_A });
  });

  test.each([
    ['erased', (digger) => digger.eraseAll().type(85)],
    ['typed over', (digger) => digger.send('typed', { weight: '85' })],
  ])('a stray digit that is %s half an hour later marks no hole', (_, correct) => {
    const find = correct(
      inPlotA()
        .type(1)
        .wait(30 * MINUTE)
        .walkTo(IN_B),
    ).save();
    expect(find).toMatchObject({
      weightG: 85,
      occurredAt: TEN + 30 * MINUTE,
      ...IN_B,
      plotId: 'B',
    });
  });

  test('a weight that is retyped at once keeps its hole', () => {
    const digger = inPlotA()
      .type(58)
      .wait(10 * SECOND)
      .walkTo(IN_B);
    expect(digger.eraseAll().type(85).save()).toMatchObject({ occurredAt: TEN, ...IN_A });
  });

  test.each([
    [1500, 4, 6, 4],
    [12, 4, 2, 4],
    [12, 4, 15, 12],
    [12, 20, 1, 12],
    [1500, 4, 60, 1500],
  ])('±%i m, then ±%i m after %i s, stores ±%i m', (held, later, seconds, stored) => {
    const digger = new Digger().walkTo({ ...IN_A, accuracyM: held }).type(85);
    digger.wait(seconds * SECOND).walkTo({ ...IN_A, accuracyM: later });
    expect(digger.save()).toMatchObject({ accuracyM: stored, plotId: stored > 100 ? null : 'A' });
    expect(digger.oddities).toEqual(stored > 25 ? ['weakFix'] : []);
  });

  test('a plot picked by hand reaches neither the next find nor a new position', () => {
    const digger = inPlotA();
    expect(
      digger
        .type(5)
        .set({ plot: { id: 'B' } })
        .save(),
    ).toMatchObject({ plotId: 'B' });
    expect(digger.type(6).save()).toMatchObject({ plotId: 'A' });
    digger
      .type(7)
      .set({ plot: { id: 'A' } })
      .send('capture')
      .walkTo(IN_B);
    expect(digger.save()).toMatchObject({ ...IN_B, plotId: 'B' });
  });

  test('overlapping plots fill in by name', () => {
    const [{ polygon }] = new Digger().plots;
    const plots = ['B', 'A'].map((name) => ({ id: name, name, polygon }));
    expect(new Digger({ plots }).walkTo(IN_A).type(5).save().plotId).toBe('A');
  });

  test('"No location" and a pin are for one find', () => {
    const digger = inPlotA();
    expect(digger.send('noLocation').type(1).save()).toMatchObject(NOWHERE);
    const pinned = digger.send('pin', { point: IN_B }).type(2).save();
    expect(pinned).toMatchObject({ lat: IN_B.lat, accuracyM: null, plotId: 'B' });
    expect(digger.type(3).save()).toMatchObject(IN_A);
  });

  test('an undone find keeps its time, also without a location or a weight', () => {
    const digger = new Digger();
    digger.type(85).save();
    digger
      .wait(MINUTE)
      .undo()
      .eraseAll()
      .wait(2 * HOUR)
      .send('clock')
      .walkTo(IN_B);
    expect(digger.type(58).save()).toMatchObject({ weightG: 58, occurredAt: TEN, ...NOWHERE });
  });

  test('a find that is resumed after a kill takes no fix from where the phone is now', () => {
    const digger = new Digger().type(62).wait(SECOND).restart({ resume: true });
    expect(digger.walkTo(IN_B).save()).toMatchObject({ occurredAt: TEN, ...NOWHERE });
  });

  test('digits typed while a find is being written go to the next', () => {
    const digger = inPlotA().type(8);
    const { find } = digger.snapshot();
    expect(digger.type(6).send('stored', { find, as: 'find' }).run.find.weight).toBe('6');
  });
});

describe('what carries over', () => {
  const choices = { grade: 'extra', species: SPECIES.aestivum, dogId: 'luna' };

  test('grade, species and dog do, through a restart too, and nothing else', () => {
    const digger = inPlotA();
    digger
      .set({ ...choices, tree: '3-1', notes: 'Deep', count: '3', inNest: true })
      .type(50)
      .save();
    const next = { ...choices, tree: '', notes: '', count: null, inNest: null };
    expect(digger.type(9).save()).toMatchObject(next);
    digger.set({ grade: 'broken' }).type(2).save();
    expect(digger.restart().type(9).save()).toMatchObject(next);
  });

  test('only the species outlasts the night', () => {
    const digger = inPlotA();
    digger.set(choices).type(50).save();
    const next = digger
      .wait(24 * HOUR)
      .type(9)
      .save();
    expect(next).toMatchObject({ grade: 'first', species: SPECIES.aestivum, dogId: null });
  });

  test('a July find and a total leave today’s choices alone', () => {
    const digger = inPlotA();
    const today = { grade: 'second', species: SPECIES.melanosporum, dogId: 'rex' };
    digger.set(today).type(50).save();
    digger
      .set({ ...choices, time: JULY })
      .type(20)
      .save();
    const total = digger.set({ isTotal: true, grade: null, dogId: null }).type(3400).save();
    expect(total).toMatchObject({ isTotal: true, grade: null, ...NOWHERE });
    expect(digger.type(9).save()).toMatchObject({ ...today, isTotal: null, ...IN_A });
  });

  test('a date that was set and left overnight lapses, with a word', () => {
    const digger = inPlotA()
      .set({ ...choices, time: FEBRUARY })
      .wait(12 * HOUR);
    expect(digger.send('clock').run.remark).toEqual({ about: 'backToPresent' });
    expect(digger.type(9).save()).toMatchObject({ occurredAt: digger.at, dogId: null, ...IN_A });
  });

  test('a dog that is retired meanwhile is dropped, with a word', () => {
    const digger = inPlotA();
    digger.set({ dogId: 'luna' }).type(50).save();
    digger.retiredDogs = ['luna'];
    expect(digger.send('clock').run.remark).toEqual({ about: 'retiredDog', dogId: 'luna' });
    expect(digger.type(9).save().dogId).toBeNull();
    expect(digger.set({ dogId: 'luna', time: JULY }).type(9).save().dogId).toBe('luna');
  });
});

describe('copying from paper', () => {
  test('has its own carry-over, keeps the order typed, and takes no position', () => {
    const digger = inPlotA();
    digger.set({ dogId: 'rex' }).type(50).save();
    const july = { species: SPECIES.aestivum, dogId: 'luna' };
    digger.send('startPaper', { time: JULY }).set({ ...july, plot: { id: 'B' } });
    const copied = [30, 10, 20].map((grams) => digger.type(grams).save());
    copied.push(digger.send('stopPaper').send('startPaper', { time: JULY }).type(5).save());
    expect(copied.map(({ occurredAt }) => occurredAt - JULY)).toEqual([0, 1, 2, 3]);
    expect(copied[2]).toMatchObject({ ...july, plotId: 'B', lat: null });
    const real = digger.send('stopPaper').type(9).save();
    expect(real).toMatchObject({
      occurredAt: TEN,
      species: SPECIES.melanosporum,
      dogId: 'rex',
      ...IN_A,
    });
  });

  test.each([
    ['a night', (digger) => digger.wait(12 * HOUR)],
    [
      'a night with a digit left in the form',
      (digger) =>
        digger
          .type(4)
          .wait(12 * HOUR)
          .eraseAll(),
    ],
    [
      'a night, though the morning starts with a grade',
      (digger) => digger.wait(12 * HOUR).set({ grade: 'extra' }),
    ],
    [
      'a night with a digit left, and a grade first',
      (digger) =>
        digger
          .type(4)
          .wait(12 * HOUR)
          .set({ grade: 'extra' })
          .eraseAll(),
    ],
    ['a restart', (digger) => digger.restart().walkTo(IN_A)],
  ])('does not outlast %s', (_, interrupt) => {
    const digger = inPlotA().send('startPaper', { time: FEBRUARY });
    digger.set({ dogId: 'luna' }).type(30).save();
    const real = interrupt(digger).type(85).save();
    expect(real).toMatchObject({ occurredAt: digger.at, dogId: null, ...IN_A });
  });

  test('goes on past midnight while finds are being typed', () => {
    const digger = inPlotA()
      .wait(13 * HOUR + 50 * MINUTE)
      .send('startPaper', { time: FEBRUARY });
    expect(
      digger
        .wait(20 * MINUTE)
        .type(5)
        .save().occurredAt,
    ).toBe(FEBRUARY);
  });
});

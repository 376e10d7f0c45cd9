import { expect, test } from 'vitest';

import {
  atTime,
  blankFind,
  hold,
  nextFind,
  plotIdOf,
  reopened,
  withFix,
  withNewFix,
  withPin,
} from '@/features/harvest/find';

import { PLOT_A } from '../support/farm';

const HOLE = { lat: 40.1404, lng: -0.8195, accuracyM: 12 };
const BETTER = { ...HOLE, lat: 40.1405, accuracyM: 4 };
const blank = blankFind('a', { grade: 'first', species: 'Tuber aestivum', dogId: null });

test('the first digit holds the place; only a better fix, soon after, replaces it', () => {
  const held = hold(blank, HOLE, 1000);
  expect(hold(held, BETTER, 2000)).toMatchObject({ position: HOLE, occurredAt: 1000 });
  expect(withFix(held, { ...BETTER, accuracyM: 20 }, 2000).position).toEqual(HOLE);
  expect(withFix(held, BETTER, 2000).position).toEqual(BETTER);
  expect(withFix(held, BETTER, 60_000).position).toEqual(HOLE);
});

test('with no fix held, the first one before Save is taken, and not by the next find', () => {
  const find = withFix(hold(blank, null, 1000), HOLE, 60_000);
  expect(find.position).toEqual(HOLE);
  expect(nextFind(find, 'b', 'first')).toMatchObject({ position: null, occurredAt: null });
});

test('yesterday’s finds typed in at home get no position, for the whole run', () => {
  const backdated = atTime(hold(blank, HOLE, 100_000_000), 5000);
  expect(withFix(backdated, BETTER, 100_000_001).position).toBeNull();
  const next = hold(nextFind(backdated, 'b', 'first'), HOLE, 100_000_002);
  expect(next).toMatchObject({ position: null, occurredAt: 5000 });
});

test('overlapping plots fill in by name, and an approximate position fills in none', () => {
  const plots = ['B', 'A'].map((name) => ({ id: name, name, polygon: PLOT_A }));
  expect(plotIdOf({ position: HOLE }, plots)).toBe('A');
  expect(plotIdOf({ position: { ...HOLE, accuracyM: 2000 } }, plots)).toBeNull();
  expect(plotIdOf({ position: HOLE, plot: { id: 'B' } }, plots)).toBe('B');
});

test('a capture keeps the old position until a new one comes, however poor', () => {
  const asked = withNewFix(hold(blank, BETTER, 1000));
  expect(asked.position).toEqual(BETTER);
  expect(withFix(asked, HOLE, 60_000).position).toEqual(HOLE);
});

test('a find that comes back takes no fix, and still loses its own when backdated', () => {
  const resumed = reopened(hold(blank, HOLE, 1000), 'b');
  expect(withFix(resumed, BETTER, 2000).position).toEqual(HOLE);
  expect(atTime(resumed, 5).position).toBeNull();
});

test('a pin outlasts backdating, and moves the plot unless the user chose that', () => {
  const pinned = (chosen) => withPin({ ...blank, plot: { id: 'B', chosen } }, HOLE);
  expect(atTime(pinned(true), 5)).toMatchObject({
    position: { ...HOLE, accuracyM: null },
    plot: { id: 'B' },
  });
  expect(pinned(false).plot).toBeNull();
});

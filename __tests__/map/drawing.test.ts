import { expect, test } from 'vitest';

import { axisMarks } from '@/features/charts/series';
import { placePins } from '@/parts/map/pinShapes';
import { fitCamera } from '@/parts/map/projection';
import { withTap } from '@/features/plots/drawing';

import { PLOT_A } from '../support/farm';

const [a, b, c, d] = PLOT_A;

test('a tap adds a point at the end, into the side that it touches, or not at all', () => {
  const away = { lat: 40.1404, lng: -0.821 };
  const onSide = { lat: 40.14001, lng: -0.8194 };
  expect(withTap(PLOT_A, away, 5, true)).toEqual([a, b, c, d, away]);
  expect(withTap(PLOT_A, onSide, 5, true)).toEqual([a, onSide, b, c, d]);
  expect(withTap(PLOT_A, { ...a, lat: 40.14001 }, 5, true)).toBe(PLOT_A);
  expect(withTap([a, b], onSide, 5, false)).toEqual([a, onSide, b]);
  expect(withTap([a, b], onSide, 5, true)).toEqual([a, b, onSide]);
});

test('crowded pins give way to the newest, and part as the map zooms in', () => {
  const crowd = Array.from({ length: 300 }, (_, index) => ({ ...a, index }));
  const neighbour = { lat: a.lat + 0.00001, lng: a.lng + 0.00001, index: 'neighbour' };
  const size = { width: 600, height: 600 };
  const shownAt = (zoom) => {
    const frame = { ...fitCamera([a], size), ...size, scale: 256 * 2 ** zoom };
    return placePins(frame, [...crowd, neighbour]).pins.map(({ find }) => find.index);
  };
  expect(shownAt(12)).toEqual([0]);
  expect(shownAt(22)).toEqual([0, 'neighbour']);
});

test.each([
  [0, [0, 0.5, 1]],
  [0.085, [0, 0.05, 0.1]],
  [8, [0, 2, 4, 6, 8]],
  [131, [0, 50, 100, 150]],
])('an axis up to %d has round marks', (most, marks) => {
  expect(axisMarks(most)).toEqual(marks);
});

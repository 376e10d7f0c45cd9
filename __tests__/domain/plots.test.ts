import * as v from 'valibot';
import { expect, test } from 'vitest';

import { plotAt } from '@/domain/geometry';
import { SCHEMAS } from '@/domain/rows';

import { PLOT_A } from '../support/farm';

const [a, b, c, d] = PLOT_A;
const draw = (polygon) => v.safeParse(SCHEMAS.plots, { name: 'A', polygon });

test.each([
  ['A, B, A', [a, b, a], 'tooFewVertices'],
  ['three points in a line', [a, b, { ...b, lng: -0.8176 }], 'flatPolygon'],
  ['a bow-tie', [a, c, b, d], 'crossedPolygon'],
])('%s is refused with the reason', (_, polygon, message) => {
  expect(draw(polygon).issues).toMatchObject([{ message }]);
});

test('A, B, C, A has three vertices', () => {
  expect(draw([a, b, c, a]).output.polygon).toEqual([a, b, c]);
});

test('a position gives its plot only when it is inside and precise', () => {
  const plots = [{ name: 'A', polygon: PLOT_A }];
  const fix = { lat: 40.1404, lng: -0.8194, accuracyM: 12 };
  expect(plotAt(plots, fix)).toBe(plots[0]);
  expect(plotAt(plots, { ...fix, accuracyM: 2000 })).toBeUndefined();
  expect(plotAt(plots, { ...fix, lat: 40.2 })).toBeUndefined();
});

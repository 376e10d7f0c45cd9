import * as v from 'valibot';
import { expect, test } from 'vitest';

import { areaM2, leavesPlot, lengthM, plotAt } from '@/domain/geometry';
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

test('a plot has at most 200 vertices', () => {
  const ring = (count) =>
    Array.from({ length: count }, (_, index) => ({
      lat: a.lat + Math.sin((2 * Math.PI * index) / count) / 1000,
      lng: a.lng + Math.cos((2 * Math.PI * index) / count) / 1000,
    }));
  expect(draw(ring(200)).success).toBe(true);
  expect(draw(ring(201)).issues).toMatchObject([{ message: 'tooManyVertices' }]);
});

test('overlapping plots give the first by name', () => {
  const plots = ['Plot 10', 'plot 9', 'Zone'].map((name) => ({ name, polygon: PLOT_A }));
  expect(plotAt(plots, { lat: 40.1404, lng: -0.8194, accuracyM: 5 }).name).toBe('plot 9');
});

test('area and length are those of a sphere, whichever way round the corners go', () => {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const R = 6_371_008.8;
  const exact =
    R ** 2 * radians(b.lng - a.lng) * (Math.sin(radians(c.lat)) - Math.sin(radians(a.lat)));
  expect(areaM2([a, b, c, d])).toBeCloseTo(exact, 1);
  expect(areaM2([d, c, b, a])).toBeCloseTo(exact, 1);
  expect(lengthM([a, d, a])).toBeCloseTo(2 * R * radians(d.lat - a.lat), 3);
});

test.each([
  ['12 m past a side', { lat: 40.1404, lng: -0.82014 }, false],
  ['12 m past the side that the first corner starts', { lat: 40.13989, lng: -0.8194 }, false],
  ['18 m past a side', { lat: 40.1404, lng: -0.82021 }, true],
  ['in line with a side, 85 m beyond its end', { lat: 40.14, lng: -0.821 }, true],
])('a hose that ends %s', (_, end, leaves) => {
  expect(leavesPlot([{ lat: 40.1404, lng: -0.8194 }, end], PLOT_A)).toBe(leaves);
});

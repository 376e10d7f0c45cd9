import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { crossingOf } from '@/domain/crossing';
import { areaM2, holesProblem, lengthM, plotAt, strayPoint } from '@/domain/geometry';
import { SCHEMAS } from '@/domain/rows';

import { PLOT_A } from '../support/farm';
import { at, box } from '../support/ground';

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
  expect(Boolean(strayPoint([{ lat: 40.1404, lng: -0.8194 }, end], PLOT_A))).toBe(leaves);
});

test('a hose between the tips of an L is outside it, though both its ends are inside', () => {
  const ell = [at(0, 0), at(200, 0), at(200, 40), at(40, 40), at(40, 200), at(0, 200)];
  expect(strayPoint([at(190, 20), at(20, 190)], ell)).toBeDefined();
  expect(strayPoint([at(190, 20), at(20, 20), at(20, 190)], ell)).toBeUndefined();
});

test('a hole counts for the area and for finding the plot', () => {
  const plot = { name: 'A', polygon: box(0, 0, 100, 100), holes: [box(40, 40, 60, 60)] };
  expect(areaM2(plot.polygon, plot.holes)).toBeCloseTo(9600, -1);
  expect(plotAt([plot], { ...at(50, 50), accuracyM: 5 })).toBeUndefined();
  expect(plotAt([plot], { ...at(30, 50), accuracyM: 5 })).toBe(plot);
});

test.each([
  ['two holes apart', [box(10, 10, 20, 20), box(40, 40, 60, 60)], null],
  ['a hole that touches a corner', [[at(0, 0), at(20, 10), at(10, 20)]], null],
  ['a hole across the boundary', [box(90, 40, 110, 60)], 'strayHole'],
  ['a hole outside', [box(140, 40, 160, 60)], 'strayHole'],
  ['a hole in a hole', [box(10, 10, 90, 90), box(40, 40, 60, 60)], 'strayHole'],
  ['the same hole twice', [box(40, 40, 60, 60), box(40, 40, 60, 60)], 'strayHole'],
  ['a hole of two corners', [[at(10, 10), at(20, 20)]], 'tooFewVertices'],
])('%s', (_, holes, problem) => {
  expect(holesProblem({ polygon: box(0, 0, 100, 100), holes })).toBe(problem);
});

test('a crossing is found exactly when two sides that are not neighbours meet', () => {
  const cell = fc.record({ lat: fc.nat(12), lng: fc.nat(12) });
  const rings = fc.uniqueArray(cell, { minLength: 4, maxLength: 7, selector: JSON.stringify });
  const meet = (p, q, r, s) => {
    const whole = (s.lat - r.lat) * (q.lng - p.lng) - (s.lng - r.lng) * (q.lat - p.lat);
    const share = (from, to) =>
      ((to.lng - from.lng) * (p.lat - r.lat) - (to.lat - from.lat) * (p.lng - r.lng)) / whole;
    return [share(r, s), share(p, q)].every((part) => part >= 0 && part <= 1);
  };
  const property = fc.property(rings, (ring) => {
    const after = (index) => ring[(index + 1) % ring.length];
    const crosses = ring.some((p, i) =>
      ring.some((r, j) => j > i + 1 && after(j) !== p && meet(p, after(i), r, after(j))),
    );
    expect(Boolean(crossingOf([ring]))).toBe(crosses);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

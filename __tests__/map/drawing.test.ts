import fc from 'fast-check';
import { expect, test } from 'vitest';

import { axisMarks } from '@/features/charts/series';
import { covers, placeLabels } from '@/parts/map/labels';
import { clustersIn, spotsUnder } from '@/parts/map/clusters';
import { densityIn } from '@/parts/map/density';
import { nearestTo, wayTo } from '@/parts/map/nearby';
import { fitCamera, isInside, toScreen } from '@/parts/map/projection';
import { indexOf } from '@/parts/map/quadtree';
import { gramsAt, isSpot, markOf, MARKS } from '@/parts/map/spots';
import { keyOf, tilesIn, tilesToKeep } from '@/parts/map/tiles';

import { at, box } from '../support/ground';

const SIZE = { width: 600, height: 600 };
const frameAt = (place, zoom) => ({ ...fitCamera([place], SIZE), ...SIZE, scale: 256 * 2 ** zoom });
const find = (place, weightG = 40, grade = 'first') => ({ ...place, weightG, grade });

test.each([12, 17, 22])(
  'at zoom %d, a later Broken does not hide an Extra from its hole',
  (zoom) => {
    const frame = frameAt(at(0, 0), zoom);
    const clusters = clustersIn(
      frame,
      indexOf([find(at(0, 0), 12, 'broken'), find(at(0, 0), 480, 'extra')]),
    );
    expect(clusters.map((cluster) => [cluster.count, MARKS[cluster.rank]])).toEqual([[2, 'extra']]);
    expect(spotsUnder(clusters, { x: 300, y: 300 }).map(gramsAt)).toEqual([480, 12]);
  },
);

test('every find in view is counted once, and is listed by a tap on its pin or count', () => {
  const places = fc.array(fc.tuple(fc.nat(300), fc.nat(300)), { maxLength: 400, size: 'max' });
  const property = fc.property(places, fc.integer({ min: 10, max: 22 }), (metres, zoom) => {
    const finds = metres.map(([east, north]) => find(at(east, north)));
    const frame = frameAt(finds[0] ?? at(0, 0), zoom);
    const clusters = clustersIn(frame, indexOf(finds));
    const listed = new Set(clusters.flatMap((one) => spotsUnder(clusters, one)));
    expect(
      finds.filter((one) => isInside(frame, toScreen(frame, one)) && !listed.has(one)),
    ).toEqual([]);
    expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(listed.size);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('neighbours part as the map zooms in', () => {
  const index = indexOf([find(at(0, 0)), find(at(2, 0))]);
  expect(clustersIn(frameAt(at(0, 0), 17), index)).toHaveLength(1);
  expect(clustersIn(frameAt(at(0, 0), 21), index)).toHaveLength(2);
});

test('a rotten dig and a find without a grade have marks; a bag and a basket are not pinned', () => {
  const rows = [
    { ...at(0, 0), condition: 'rotten', grade: null },
    { ...at(0, 0), condition: null, grade: 'extra' },
    find(at(0, 0), 30, null),
    find({ lat: null, lng: null }, 9000),
  ];
  expect(rows.filter(isSpot).map(markOf)).toEqual(['spoiled', 'none']);
});

test('heat follows weight, not the number of finds', () => {
  const crumbs = Array.from({ length: 10 }, () => find(at(-100, 0), 5));
  const bands = densityIn(frameAt(at(0, 0), 17), indexOf([...crumbs, find(at(100, 0), 480)]));
  const xsOf = ({ outline }) => [...outline.matchAll(/[ML](\d+)/g)].map(([, x]) => Number(x));
  expect(Math.min(...xsOf(bands.at(-1)))).toBeGreaterThan(390);
  expect(Math.min(...xsOf(bands[0]))).toBeLessThan(200);
});

test.each([16, 19])('at zoom %d, the heat legend tells the true yield of even ground', (zoom) => {
  // 20 g on every 4 m² is 50 kg a hectare.
  const finds = Array.from({ length: 10_000 }, (_, index) =>
    find(at((index % 100) * 2, Math.floor(index / 100) * 2), 20),
  );
  const top = densityIn(frameAt(at(100, 100), zoom), indexOf(finds)).at(-1);
  expect(top.kgPerHectare).toBe(0.8 * 50);
});

test('the finds nearby come nearest first, each with its distance and direction', () => {
  const places = [at(0, -150), at(30, 30), at(-8, 0), at(0, 250)];
  const ways = nearestTo(at(0, 0), indexOf(places.map((place) => find(place))))
    .map((spot) => wayTo(at(0, 0), spot))
    .map(({ metres, wind }) => `${Math.round(metres)} ${wind}`);
  expect(ways).toEqual(['8 w', '42 ne', '150 s']);
});

test('a kept map fills a phone’s screen from any corner, and skips the land between parcels', () => {
  const parcels = [box(0, 0, 300, 200), box(9000, 4000, 9100, 4100)];
  const keys = new Set(tilesToKeep(parcels, 19));
  const lacking = (place, zoom) =>
    tilesIn(frameAt(place, zoom), 19).filter((tile) => !keys.has(keyOf(tile)));
  for (const zoom of [12, 16, 19, 22]) {
    expect(parcels.flat().flatMap((corner) => lacking(corner, zoom))).toEqual([]);
  }
  expect(lacking(at(4500, 2000), 19)).not.toEqual([]);
  expect(keys.size).toBeLessThan(700);
});

test('a plot the size of a province is kept less deeply, within the limit', () => {
  const { length } = tilesToKeep([box(0, 0, 90_000, 90_000)], 19);
  expect(length).toBeGreaterThan(1000);
  expect(length).toBeLessThanOrEqual(10_000);
});

test.each([
  [0, [0, 0.5, 1]],
  [0.085, [0, 0.05, 0.1]],
  [8, [0, 2, 4, 6, 8]],
  [131, [0, 50, 100, 150]],
])('an axis up to %d has round marks', (most, marks) => {
  expect(axisMarks(most)).toEqual(marks);
});

test('seven scattered parcels are all named on a small phone, close neighbours too', () => {
  const corners = [
    [0, 0],
    [360, 0],
    [9000, 8000],
    [4000, 3000],
    [500, 7000],
    [8000, 500],
    [5000, 8500],
  ];
  const plots = corners.map(([east, north], index) => ({
    id: `${index}`,
    name: `Parcel ${index}`,
    polygon: box(east, north, east + 150, north + 100),
  }));
  const size = { width: 360, height: 300 };
  const frame = {
    ...fitCamera(
      plots.flatMap(({ polygon }) => polygon),
      size,
    ),
    ...size,
  };
  expect(placeLabels(frame, plots, [], []).map(({ text }) => text)).toEqual(
    plots.map(({ name }) => name),
  );
});

test('a name hides no small neighbour, and stays whole at the map’s edge', () => {
  const plots = [
    { id: 'soto', name: 'El Soto', polygon: box(0, 0, 100, 100) },
    { id: 'small', name: 'Barranco de las Encinas', polygon: box(30, 130, 70, 170) },
    { id: 'far', name: 'La Loma', polygon: box(550, 0, 700, 130) },
  ];
  const size = { width: 360, height: 300 };
  const frame = { ...fitCamera(box(0, 0, 700, 170), size), ...size };
  const [soto, small] = placeLabels(frame, plots, [], []);
  expect(covers(soto, toScreen(frame, at(50, 150)))).toBe(false);
  expect(toScreen(frame, small.place).x).toBeGreaterThan(small.width / 2 - 1);
});

test('a find that could be anywhere is not among the nearest', () => {
  const [sure, vague] = [find(at(30, 0)), { ...find(at(5, 0)), accuracyM: 1800 }];
  expect(nearestTo(at(0, 0), indexOf([sure, vague]))).toEqual([sure]);
});

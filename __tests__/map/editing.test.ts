import { expect, test } from 'vitest';

import { areaM2, lengthM, polygonProblem } from '@/domain/geometry';
import { parsePlace } from '@/domain/typedPlace';
import {
  closesRing,
  CLOSING_M,
  extendHose,
  extendRing,
  intoNearestSide,
  mendHose,
  ON_A_HOSE_M,
  walkRing,
} from '@/features/plots/drawing';
import { hoseMovesFor, movesFor, replaces } from '@/features/plots/moves';

import { at, box } from '../support/ground';

const SQUARE = box(0, 0, 100, 100);
const [a, b, c, d] = SQUARE;

const tapOut = (taps) => taps.reduce((ring, tap) => extendRing(ring, tap, 10), []);
const walk = (stops) =>
  stops.reduce(({ points, walked }, stop) => walkRing(points, walked, stop), {
    points: [],
    walked: [],
  }).points;

test('a tap on a side of a triangle goes into that side', () => {
  expect(tapOut([a, b, c, at(50, 2)])).toEqual([a, at(50, 2), b, c]);
  expect(tapOut([a, b, c, at(98, 50)])).toEqual([a, b, at(98, 50), c]);
});

test('the corners of a narrow strip stay in the order tapped', () => {
  expect(tapOut(box(0, 0, 200, 6))).toEqual(box(0, 0, 200, 6));
});

test('a corner added to a finished boundary goes into the nearest side', () => {
  expect(intoNearestSide(SQUARE, at(130, 50))).toEqual([a, b, at(130, 50), c, d]);
  expect(intoNearestSide(SQUARE, at(50, 20))).toEqual([a, at(50, 20), b, c, d]);
});

test('a missed corner, walked to last, takes its place', () => {
  expect(walk([a, b, d, c])).toEqual(SQUARE);
});

test('a U is walked right from any corner, though it crosses itself on the way', () => {
  const corners = [0, 0, 100, 0, 100, 100, 70, 100, 70, 30, 30, 30, 30, 100, 0, 100];
  const ring = Array.from({ length: 8 }, (_, index) =>
    at(corners[2 * index], corners[2 * index + 1]),
  );
  for (const way of [ring, [...ring].reverse()]) {
    for (let start = 0; start < way.length; start++) {
      const points = walk([...way.slice(start), ...way.slice(0, start)]);
      expect(polygonProblem(points)).toBeNull();
      expect(areaM2(points)).toBeCloseTo(7200, -1);
    }
  }
});

test.each([
  ['1 m short of the first', at(0, 1), true],
  ['3 m past it', at(2, -2), true],
  ['7 m past it, across the first side', at(5, -5), true],
  ['7 m short of it', at(-1, 7), false],
  ['far across the first side', at(50, -30), false],
])('a last point %s', (_, point, closes) => {
  expect(closesRing(SQUARE, point, CLOSING_M)).toBe(closes);
});

test('a hose tapped along one row and back along the next keeps its order', () => {
  const taps = [at(0, 0), at(100, 0), at(200, 0), at(200, 6), at(150, 6), at(86, 6)];
  const path = taps.reduce((line, tap) => extendHose(line, tap, ON_A_HOSE_M), []);
  expect(lengthM(path)).toBeCloseTo(320, 0);
  expect(extendHose(path, at(50, 1), ON_A_HOSE_M)[1]).toEqual(at(50, 1));
});

test.each([
  ['before its start', at(-30, 0), 180],
  ['past its end', at(180, 0), 180],
  ['beside its middle', at(75, 1), 150],
  ['back along the next row', at(0, 6), 300],
])('a finished hose takes a point %s', (_, place, metres) => {
  expect(lengthM(mendHose([at(0, 0), at(150, 0)], place, ON_A_HOSE_M))).toBeCloseTo(metres, 0);
});

test('a hose that grows from its start goes on from there round a turn', () => {
  const walk = [at(15, 50), at(5, 50), at(5, 60), at(25, 60), at(45, 60)];
  const hose = walk.reduce(
    (path, place, step) => mendHose(path, place, ON_A_HOSE_M, walk[step - 1]),
    [at(30, 50), at(60, 50)],
  );
  expect(lengthM(hose)).toBeCloseTo(105, 0);
});

const plot = (id, west, east) => ({ id, name: id, polygon: box(west, 0, east, 100) });
const find = (plotId, east, accuracyM = 5) => ({ plotId, ...at(east, 50), accuracyM });
const summary = (moves) => moves.map(({ from, to, rows }) => [from, to.id, rows.length]);

test('a new plot is offered the finds that lie in it, by where they are filed', () => {
  const finds = [
    find('old', 20),
    find('old', 70),
    find('gone', 70),
    find(null, 80),
    find(null, 80, 900),
  ];
  expect(summary(movesFor(plot('new', 50, 100), undefined, [plot('old', 0, 50)], finds))).toEqual([
    ['old', 'new', 1],
    ['gone', 'new', 1],
    [null, 'new', 1],
  ]);
});

test('a plot drawn again takes all the finds of the old one, but those that lie in another', () => {
  const finds = [
    find('gone', 20, 900),
    find('gone', -3),
    { plotId: 'gone', lat: null },
    find('gone', 80),
  ];
  const moves = movesFor(plot('new', 0, 50), undefined, [plot('east', 50, 100)], finds, ['gone']);
  expect(moves).toMatchObject([{ rows: finds.slice(0, 3) }]);
});

test('a hose just over the cut goes to the half that it lies in', () => {
  const hoses = [{ plotId: 'old', path: [at(53, 10), at(53, 90)] }];
  const east = plot('east', 50, 100);
  expect(hoseMovesFor(east, [plot('old', 0, 50)], hoses)).toEqual([{ to: east, rows: hoses }]);
});

test('neither half of a split plot replaces it, and a hose by the border goes to its own half', () => {
  const [old, west, east] = [plot('old', 0, 100), plot('west', 0, 55), plot('east', 55, 100)];
  expect([west, east, plot('most', 5, 95)].map((one) => replaces(one, old))).toEqual([
    false,
    false,
    true,
  ]);
  const hoses = [{ plotId: 'old', path: [at(50, 10), at(50, 90)] }];
  expect(hoseMovesFor(west, [east], hoses)).toEqual([{ to: west, rows: hoses }]);
  expect(hoseMovesFor(east, [west], hoses)).toEqual([]);
});

test('a shrunk plot hands on the finds that it left, and leaves alone those filed by hand', () => {
  const finds = [find('old', 20), find('old', 70), find('old', 120), find('east', 30)];
  const moves = movesFor(plot('old', 0, 50), plot('old', 0, 100), [plot('east', 50, 150)], finds);
  expect(moves).toMatchObject([{ from: 'old', to: { id: 'east' }, rows: [finds[1]] }]);
});

test('a split moves the same hoses, whichever half is saved last', () => {
  const hose = (plotId, west, east) => ({ plotId, path: [at(west, 50), at(east, 50)] });
  const hoses = [hose('old', 5, 45), hose('old', 70, 95), hose('old', 5, 95), hose('bare', 5, 95)];
  const [old, east] = [plot('old', 0, 50), plot('east', 50, 100)];
  const bare = { id: 'bare', name: 'bare', polygon: [] };
  const moved = [{ to: east, rows: [hoses[1]] }];
  expect(hoseMovesFor(east, [old, bare], hoses)).toEqual(moved);
  expect(hoseMovesFor(old, [east, bare], hoses)).toEqual(moved);
  expect(hoseMovesFor(plot('over', 0, 100), [plot('old', 0, 100), bare], hoses)).toEqual([]);
});

test.each([
  '40.1404, -0.8194',
  ' (40.1404,-0.8194) ',
  '40,1404 −0,8194',
  '40,1404; -0,8194',
  '40,1404, -0,8194',
  '40.1404° N, 0.8194° W',
  'N 40.1404 O 0.8194',
  '0.8194w 40.1404n',
  `40°08'25.4"N 0°49'09.8"W`,
  '40º 8’ 25,4” N 0º 49’ 9,8” O',
  `N 40° 08.424' W 000° 49.164'`,
])('%s is one place', (typed) => {
  expect(parsePlace(typed)).toEqual({
    lat: expect.closeTo(40.1404, 4),
    lng: expect.closeTo(-0.8194, 4),
  });
});

test.each(['', 'Teruel', '40,14', '40.1404', '685000 4445000', '40N 3S', `40°75'N 0°49'W`])(
  '"%s" is no place',
  (typed) => expect(parsePlace(typed)).toBeUndefined(),
);

import { expect, test } from 'vitest';

import { isBounce } from '@/components/secondTap';

const first = { time: 1000, x: 100, y: 500, repeats: false };

test.each([
  ['100 ms later', {}, { time: 1100 }, true],
  ['350 ms later and a little aside', {}, { time: 1350, x: 112, y: 490 }, true],
  ['on a key that has just appeared', {}, { time: 1200, repeats: true }, true],
  ['half a second later', {}, { time: 1500 }, false],
  ['on the next control', {}, { time: 1100, y: 552 }, false],
  ['on the same key', { repeats: true }, { time: 1100, repeats: true }, false],
])('a second tap %s', (_, before, second, bounces) => {
  expect(isBounce({ ...first, ...before }, { ...first, ...second })).toBe(bounces);
});

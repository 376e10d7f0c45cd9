import { describe, expect, test } from 'vitest';

import { nextTree, treeKey } from '@/domain/trees';

describe('a tree label', () => {
  test.each(['R3-1', 'r3-01', 'R3 1', ' r 03 / 1 ', 'R3.1', 'R3–1', 'Ｒ３-１'])(
    '%s is tree R3-1',
    (label) => {
      expect(treeKey(label)).toBe('R3-1');
    },
  );

  test('keeps different trees apart', () => {
    const labels = ['3-1', '31', '3-10', '30-1', 'R3-1', 'A3-1', '3-1b', '0', '★', '☆'];
    expect(new Set(labels.map(treeKey)).size).toBe(labels.length);
  });

  test('has no key when it is empty', () => {
    expect([null, undefined, '', '  '].map(treeKey)).toEqual([null, null, null, null]);
  });

  test.each([
    ['12-34', 1, '12-35'],
    ['r3-09', 1, 'r3-10'],
    ['12-10', -1, '12-9'],
    ['4-7b', 1, '4-8b'],
    ['12-1', -1, null],
    ['old oak', 1, null],
  ] as const)('%s with a step of %i is %s', (label, step, next) => {
    expect(nextTree(label, step)).toBe(next);
  });
});

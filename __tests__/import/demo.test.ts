import { expect, test } from 'vitest';

import { generateFarm } from '../../demo/generate';

test('the demo is the same farm in another language', () => {
  const size = { seed: 'demo', today: '2026-01-15', seasons: 1, harvests: 200, activities: 100 };
  const [english, french] = [generateFarm(size), generateFarm(size, 'fr')];
  const weights = ({ harvests }) => harvests.map(({ weightG }) => weightG);
  expect(weights(french)).toEqual(weights(english));
  expect([english.plots[0].name, french.plots[0].name]).toEqual(['The Flats', 'La Plaine']);

  const words = ({ harvests, activities, transactions, careEvents, hoses }) =>
    [...harvests, ...activities, ...transactions, ...careEvents, ...hoses].flatMap(
      ({ notes, category, product, label }) => notes ?? category ?? product ?? label ?? [],
    );
  expect(words(french).filter((text) => words(english).includes(text))).toEqual([]);
});

import { expect, test } from 'vitest';

import { addMonths, weeksAround } from '@/features/notebook/monthGrid';

test('the calendar steps into a shorter month and starts its weeks on the given day', () => {
  expect(addMonths('2026-01-31', 1)).toBe('2026-02-28');
  expect(weeksAround('2026-02-10', 0)).toHaveLength(4);
  expect(weeksAround('2026-02-10', 1)[0][0]).toBe('2026-01-26');
});

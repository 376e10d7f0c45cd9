import { afterEach, expect, test, vi } from 'vitest';

import { addMonths, weeksAround } from '@/features/notebook/monthGrid';

afterEach(() => vi.unstubAllEnvs());

// Santiago has no midnight on 6 September 2026, a Sunday.
test.each(['UTC', 'America/Santiago', 'Pacific/Auckland'])('months on a phone in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
  expect(addMonths('2026-08-06', 1)).toBe('2026-09-06');
  const starts = (firstWeekday) =>
    weeksAround('2026-09-06', firstWeekday).map(([day]) => day.slice(5));
  expect(starts(0)).toEqual(['08-30', '09-06', '09-13', '09-20', '09-27']);
  expect(starts(1)).toEqual(['08-31', '09-07', '09-14', '09-21', '09-28']);
});

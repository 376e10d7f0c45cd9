import { afterEach, expect, test, vi } from 'vitest';

import {
  dayOf,
  instantAt,
  seasonLabel,
  seasonOf,
  seasonRange,
  timeOf,
  timeZoneNamed,
} from '@/domain/calendar';
import { fromWire, toWire } from '@/domain/wire';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/Santiago', 'Pacific/Auckland'])(
  'a Perth find at 07:00 on 1 June opens the season, on a phone in %s',
  (phoneZone) => {
    vi.stubEnv('TZ', phoneZone);
    const instant = instantAt('2026-06-01', '07:00', 'Australia/Perth');
    expect(instant).toBe(Date.parse('2026-05-31T23:00:00Z'));
    const day = dayOf(instant, 'Australia/Perth');
    expect([day, seasonLabel(seasonOf(day, 6), 6)]).toEqual(['2026-06-01', '2026/27']);
  },
);

test('a transaction dated 15 January is on 15 January in Santiago', () => {
  vi.stubEnv('TZ', 'America/Santiago');
  expect(new Date('2026-01-15').getDate()).toBe(14);
  const { date } = fromWire(toWire({ date: '2026-01-15' }));
  expect(date).toBe('2026-01-15');
  expect(dayOf(instantAt(date, '00:00', 'America/Santiago'), 'America/Santiago')).toBe(date);
});

test('times hold on both sides of a clock change', () => {
  expect(timeOf(Date.parse('2026-03-29T00:59:00Z'), 'Europe/Madrid')).toBe('01:59');
  expect(timeOf(Date.parse('2026-03-29T01:00:00Z'), 'Europe/Madrid')).toBe('03:00');
});

test.each([
  ['2026-09-06', '00:00', 'America/Santiago', '01:00'],
  ['2026-03-29', '02:30', 'Europe/Madrid', '03:30'],
  ['2026-10-04', '02:00', 'Australia/Sydney', '03:00'],
])('%s %s in %s, which the clocks skip, is %s on that day', (day, typed, zone, shown) => {
  const instant = instantAt(day, typed, zone);
  expect([dayOf(instant, zone), timeOf(instant, zone)]).toEqual([day, shown]);
});

test.each(['America/Santiago', 'Europe/Madrid', 'Pacific/Auckland', 'America/Los_Angeles'])(
  'every hour of a year in %s reads back',
  (zone) => {
    const wallClock = (instant) => [dayOf(instant, zone), timeOf(instant, zone)];
    const hours = Array.from({ length: 8760 }, (_, hour) => Date.UTC(2026, 0, 1, hour));
    const wrong = hours.filter(
      (hour) => wallClock(instantAt(...wallClock(hour), zone)).join() !== wallClock(hour).join(),
    );
    expect(wrong).toEqual([]);
  },
);

test('an abbreviation is not taken for a zone', () => {
  expect(['BST', 'ist', 'utc'].map(timeZoneNamed)).toEqual(['', '', 'UTC']);
});

test('a season ends on the day before the next begins', () => {
  expect(seasonRange(2027, 3)).toEqual({ from: '2027-03-01', to: '2028-02-29' });
  expect(seasonLabel(seasonOf('2026-12-31', 1), 1)).toBe('2026');
});

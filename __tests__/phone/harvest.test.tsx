import { act, screen, waitFor } from '@testing-library/react-native';

import { launchInFarm, press } from './support/app';
import { gps } from './support/fakeGps';

const HOLE = { lat: 40.1404, lng: -0.8195, accuracyM: 12 };

test('a stale fix is never attached, and a correction in the shed moves nothing', async () => {
  const { onServer } = await launchInFarm();
  await press('+ Harvest');
  await waitFor(() => expect(gps.isWatched()).toBe(true));
  act(() => gps.report({ ...HOLE, ageMs: 180_000 }));
  expect(screen.getByText('Searching for GPS…')).toBeOnTheScreen();
  await press('7');
  await press('Save and next');
  await screen.findByText('Saved 7 g, without a position');

  act(() => gps.report(HOLE));
  await press('8');
  await press('Save');
  await press('Harvest', 'tab');
  const before = await onServer('harvests');
  expect(before).toMatchObject([
    { weightG: 7, lat: null },
    { weightG: 8, ...HOLE },
  ]);

  await press(/^8 g/);
  await press('Edit');
  await press('5');
  expect(gps.isWatched()).toBe(false);
  await press('Save');
  await screen.findByText('85 g');
  const [, corrected] = await onServer('harvests');
  expect(corrected).toMatchObject({ weightG: 85, ...HOLE, occurredAt: before[1].occurredAt });
});

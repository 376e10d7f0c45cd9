import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { kill, launch, launchInFarm, press } from './support/app';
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

test('a failed write shows an error and keeps the form, which also survives a kill', async () => {
  const { onServer } = await launchInFarm();
  await press('+ Harvest');
  await waitFor(() => expect(gps.isWatched()).toBe(true));
  act(() => gps.report({ ...HOLE, accuracyM: 2000 }));
  expect(screen.getByText(/allow precise location/)).toBeOnTheScreen();
  await press('6');
  await press('2');
  await onServer('harvests');

  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('I/O error'));
  await press('Save');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('62');

  await kill();
  launch();
  await press('+ Harvest');
  await press('Resume');
  await screen.findByDisplayValue('62');
  await press('Save');
  await screen.findByText('Saved 62 g');
  expect(await onServer('harvests')).toMatchObject([
    { weightG: 62, lat: HOLE.lat, accuracyM: 2000 },
  ]);
});

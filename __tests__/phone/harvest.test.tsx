import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PLOT_A } from '../support/farm';
import { kill, launch, launchInFarm, pickOnClock, press, setAppState, type } from './support/app';
import { gps } from './support/fakeGps';

const HOLE = { lat: 40.1404, lng: -0.8195, accuracyM: 12 };
const SHED = { lat: 40.1674, lng: -0.8195, accuracyM: 4 };

const watched = () => waitFor(() => expect(gps.isWatched()).toBe(true));
const report = (fix) => act(() => gps.report(fix));

async function openForm() {
  const app = await launchInFarm({ rows: { plots: [{ name: 'Plot A', polygon: PLOT_A }] } });
  await press('+ Harvest');
  await watched();
  return app;
}

async function logFind(digit) {
  await press(digit);
  await press('Save and next');
  await screen.findByText(`Saved ${digit} g`);
}

async function relaunch() {
  await kill();
  launch();
}

test('a correction in the shed moves nothing', async () => {
  const { onServer } = await openForm();
  report(HOLE);
  await press('8');
  await press('Save');
  await press('Harvest', 'tab');
  const [{ occurredAt, plotId }] = await onServer('harvests');
  expect(plotId).not.toBeNull();

  await press(/^8 g/);
  await press('Edit');
  await press('5');
  expect(gps.isWatched()).toBe(false);
  report(SHED);
  await press('Save');
  await screen.findByText('85 g');
  expect(await onServer('harvests')).toMatchObject([{ weightG: 85, ...HOLE, plotId, occurredAt }]);
});

test('a silent GPS holds up no save, a stale fix is not attached, and a vague one gives no plot', async () => {
  const { onServer } = await openForm();
  await logFind('1');
  expect(screen.getByText('Without a position')).toBeOnTheScreen();
  // It comes in time for the find that was just saved.
  report(HOLE);
  await logFind('2');

  setAppState('background');
  expect(gps.isWatched()).toBe(false);
  setAppState('active');
  await watched();
  report({ ...HOLE, ageMs: 180_000 });
  expect(screen.getByText('Searching for GPS…')).toBeOnTheScreen();
  await logFind('3');

  report({ ...HOLE, accuracyM: 2000 });
  expect(screen.getByText('Allow precise location in settings')).toBeOnTheScreen();
  await logFind('4');

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_001);
  fireEvent.press(screen.getByRole('button', { name: '5' }));
  later.mockRestore();
  await press('Save and next');
  await screen.findByText('Saved 5 g');
  expect(await onServer('harvests')).toMatchObject([
    HOLE,
    HOLE,
    { lat: null },
    { lat: HOLE.lat, accuracyM: 2000, plotId: null },
    { lat: null },
  ]);
});

test('a find of yesterday gets no position, and the next is today’s again', async () => {
  const { onServer } = await openForm();
  report(SHED);
  await press(/^Details/);
  await press(/^Date/);
  await pickOnClock(new Date(Date.now() - 86_400_000));
  await press('Done');
  await screen.findByText('Left out: the find is of another time');
  await logFind('1');
  report(SHED);
  await logFind('2');
  const finds = await onServer('harvests');
  expect(finds).toMatchObject([{ lat: null }, SHED]);
  expect(Date.parse(finds[1].occurredAt) - Date.parse(finds[0].occurredAt)).toBeGreaterThan(
    80_000_000,
  );
});

test('a failed write shows an error and keeps the form, which also survives a kill', async () => {
  const { onServer } = await openForm();
  report(HOLE);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('I/O error'));
  await press('6');
  await screen.findByText('This device cannot keep a copy');
  await press('2');
  await press(/^Details/);
  await type('Notes', 'Deep');
  await press('Done');
  await onServer('harvests');

  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('I/O error'));
  await press('Save');
  expect(await screen.findByText(/^Not saved:/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('62');

  const killedAt = Date.now();
  await relaunch();
  await press('+ Harvest');
  await screen.findByRole('button', { name: 'Start new' });
  await press('Resume');
  await screen.findByDisplayValue('62');
  report(SHED);
  await press('Save');
  await screen.findByText(/^Saved 62 g/);
  const harvests = await onServer('harvests');
  expect(harvests).toMatchObject([{ weightG: 62, notes: 'Deep', ...HOLE }]);
  expect(Date.parse(harvests[0].occurredAt)).toBeLessThan(killedAt);
});

test('digits typed during a slow save go to the next find', async () => {
  await openForm();
  await press('8');
  const write = AsyncStorage.multiSet.getMockImplementation();
  let finishWriting;
  const disk = new Promise((resolve) => (finishWriting = resolve));
  AsyncStorage.multiSet.mockImplementation((entries) => disk.then(() => write(entries)));
  await press('Save and next');
  await press('6');
  await screen.findByDisplayValue('86');
  AsyncStorage.multiSet.mockImplementation(write);
  finishWriting();
  await screen.findByText('Saved 8 g');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('6');
});

test('a bag survives a kill, and is weighed with its place', async () => {
  const { onServer } = await openForm();
  report(HOLE);
  await press('Weigh later');
  await screen.findByText('Write this on the bag');

  await relaunch();
  await press(/^1 to weigh/);
  await press('Weigh in order');
  await press('9');
  await press('Save and next');
  await screen.findByText('Every bag is weighed.');
  expect(await onServer('harvests')).toMatchObject([{ weightG: 9, ...HOLE }]);
});

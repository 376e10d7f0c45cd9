import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking, Platform } from 'react-native';

import { askForLocationAgain } from '@/services/location';

import { aHarvest } from '../support/farm';
import { launchInFarm, press, setAppState, type } from './support/app';
import { clockPicker } from './support/fakeClockPicker';
import { gps } from './support/fakeGps';

// What a browser cannot show: the GPS, system prompts and pickers, the share sheet and Back.

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async () => {
    if (!jest.requireActual('./support/fakeModal').canPresent()) throw new Error('Dropped');
  }),
}));

const HOLE = { lat: 40.1404, lng: -0.8195, accuracyM: 12 };
const SHED = { lat: 40.1674, lng: -0.8195, accuracyM: 4 };
const onAndroid = Platform.OS === 'android';

const watched = () => waitFor(() => expect(gps.isWatched()).toBe(true));
const report = (fix) => act(() => gps.report(fix));
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function logFind(digit) {
  await press(digit);
  await press('Save and next');
  await screen.findByText(new RegExp(`^Saved ${digit} g`));
}

beforeEach(askForLocationAgain);

test.each([
  ['10 s fast', 10_000],
  ['5 min slow', -300_000],
])('with a clock %s, live fixes are taken and remembered ones are not', async (_, error) => {
  gps.clockErrorMs = error;
  const { onServer } = await launchInFarm();
  await press('+ Harvest');
  await watched();
  report({ ...SHED, ageMs: 180_000 });
  report({ ...SHED, ageMs: 179_000 });
  report({ lat: 0, lng: 0, accuracyM: 0, ageMs: -error });
  expect(screen.getByText(/^Searching for GPS/)).toBeOnTheScreen();
  await logFind('1');
  report(HOLE);
  await pause(600);
  report(HOLE);
  await logFind('2');

  // After unlocking, the phone first replays where it was when it went into the pocket.
  setAppState('background');
  setAppState('active');
  await watched();
  report({ ...SHED, ageMs: 60_000 });
  expect(screen.getByText(/^Searching for GPS/)).toBeOnTheScreen();
  report(HOLE);
  await logFind('3');
  const [first, ...later] = await onServer('harvests');
  // The live fix that follows its save is its own, if it comes in time.
  expect([null, HOLE.lat]).toContain(first.lat);
  expect(later).toMatchObject([HOLE, HOLE]);
});

test('refused, switched off and failing are told apart, and no prompt comes back', async () => {
  Object.assign(gps, { granted: false, networkProvider: false });
  await launchInFarm();
  await press('+ Harvest');
  await screen.findByText(/Location is not allowed/);
  await pause(200);
  expect(gps.prompts).toBe(1);

  gps.answer = true;
  await press('Capture location');
  await watched();
  gps.switchedOn = false;
  await press(/Location is switched off/);
  await screen.findByText(/^Location is off for the whole phone/);
  await press('Open settings');
  const opened = onAndroid ? Linking.sendIntent : Linking.openSettings;
  await waitFor(() => expect(opened).toHaveBeenCalled());

  gps.switchedOn = true;
  await watched();
  act(gps.fail);
  await screen.findByText(/The GPS is not answering/);
  await watched();
  report(HOLE);
  await screen.findByText(/12 m/);
  expect(gps.prompts).toBe(2);
});

test('the date picker holds still under GPS fixes, and a dialog’s action waits for it to go', async () => {
  await launchInFarm();
  await press('+ Harvest');
  await watched();
  await press(/^Position/);
  await press('Drop a pin');
  fireEvent.press(within(await screen.findByLabelText('Drop a pin')).getByLabelText('Close'));

  await press(/^Details/);
  await press(/^Date/);
  await waitFor(() => expect(clockPicker.props).not.toBeNull());
  const turnedTo = new Date(Date.now() - 2 * 86_400_000);
  clockPicker.turn(turnedTo);
  // iOS's picker is a view, which reports each turn at once.
  if (!onAndroid) act(clockPicker.confirm);
  report(HOLE);
  report(SHED);
  expect(clockPicker.turnedTo).toEqual(turnedTo);
});

test('an export reaches the share sheet from the Log’s menu', async () => {
  await launchInFarm({ rows: { harvests: [aHarvest({ notes: 'Under the old oak' })] } });
  await press('Log', 'tab');
  // Not `press`, which would wait for the menu's answer.
  fireEvent.press(await screen.findByRole('button', { name: 'Export and restore' }));
  await press('Export');
  await press(/^Finds and activities/);
  await press('CSV', 'radio');
  await press('Create the file');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await shareAsync.mock.results[0].value;
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toContain('Under the old oak');
});

test('Back closes a question first, and typed text is not left without one', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  // A modal's window takes Android's Back before the app's own handlers, newest first, hear of it.
  function back() {
    const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
    const handlers = listen.mock.calls.map(([, handler]) => handler).reverse();
    act(() => void (modal ? modal.props.onRequestClose() : handlers.some((handler) => handler())));
  }
  await launchInFarm();
  await press('+ Activity');
  await press('Rainfall');
  await type('Rain', '12');
  back();
  await screen.findByRole('button', { name: 'Discard' });
  back();
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Discard' }).length).toBe(0));
  expect(screen.getByLabelText('Rain')).toHaveDisplayValue('12');
  await pause(50);
  back();
  await press('Discard');
  await screen.findByRole('tab', { name: 'Home' });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import '@/stores/backgroundSync';

import { createApi } from '@/services/api';
import { presetServer } from '@/services/serverUrl';
import { useSession } from '@/stores/session';

import { kill, launch, launchInFarm, press, setAppState, signInAs, type } from './support/app';
import { disk } from './support/fakeDisk';
import { gps } from './support/fakeGps';
import { radio } from './support/fakeRadio';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

const HOLE = { lat: 40.1404, lng: -0.8195, accuracyM: 12 };

/** What the server holds, without making the phone sync. */
async function held({ farm, member }, table) {
  const api = createApi({ baseUrl: presetServer(), token: member.token });
  return (await api('GET', `/farms/${farm.id}/changes?table=${table}`)).changes[table];
}

async function logFind(digit) {
  await press('+ Harvest');
  await waitFor(() => expect(gps.isWatched()).toBe(true));
  act(() => gps.report(HOLE));
  await press(digit);
  await press('Save');
  await screen.findByRole('tab', { name: 'Home' });
}

test('a morning offline outlasts a restart and an erased database, and syncs without an event', async () => {
  launch();
  await signInAs(`${Math.random().toString(36).slice(2)}@example.com`);
  await press('Create farm');
  await type('Farm name', 'North Oaks');
  await press('Create farm');
  await screen.findByText('0.00 kg');
  const { api, token } = useSession.getState().workspace;
  const [farm] = (await api('GET', '/farms')).farms;

  act(() => radio.switch(false));
  await logFind('7');
  await logFind('8');
  await press('+ Activity');
  await press('Rainfall');
  await type('Rain', '12');
  await press('Save');
  await screen.findByRole('button', { name: '3 waiting' });

  await kill();
  disk.erase();
  launch();
  await screen.findByText(/^What you had not sent was put back/);
  await press('Close');
  await screen.findByRole('button', { name: '3 waiting' });

  radio.switch(true, { unnoticed: true });
  await screen.findByRole('button', { name: 'All sent' });
  const phone = { farm, member: { token } };
  expect(await held(phone, 'harvests')).toMatchObject([HOLE, HOLE]);
  expect(await held(phone, 'activities')).toMatchObject([{ values: { mm: 12 } }]);
});

test('entries leave as the phone is put away, and later with no screen at all', async () => {
  const phone = await launchInFarm({ role: 'worker' });
  // The line is down, though the phone believes that it has a network.
  radio.switch(false, { unnoticed: true });
  await logFind('1');
  await act(() => useSession.getState().workspace.syncNow());
  radio.switch(true, { unnoticed: true });
  setAppState('background');
  await waitFor(async () => expect(await held(phone, 'harvests')).toHaveLength(1));

  setAppState('active');
  act(() => radio.switch(false));
  await logFind('2');
  setAppState('background');
  await kill();
  radio.switch(true);
  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  await Promise.all([task(), task()]);
  expect(await held(phone, 'harvests')).toHaveLength(2);

  radio.sent = [];
  await task();
  expect(radio.sent).toEqual([]);
});

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { storage } from '@/db/storage';
import { createApi } from '@/services/api';
import { keychain } from '@/services/keychain';
import { presetServer } from '@/services/serverUrl';
import { useSession } from '@/stores/session';
import { selectFarm, useSettings } from '@/stores/settings';

import { announceAppState } from './appState';
import { clockPicker } from './fakeClockPicker';
import { disk } from './fakeDisk';
import { gps } from './fakeGps';
import { radio } from './fakeRadio';

configure({ asyncUtilTimeout: Number(process.env.JEST_WAIT_MS ?? 90_000) });

export const testServer = createApi({ baseUrl: presetServer() });

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** The real routes on whatever the fake phone holds. Not renderRouter, which fakes the timers. */
export const launch = (location = '/') =>
  render(<ExpoRoot context={getMockContext('./app')} location={location} />);

/** `background` when the phone goes into a pocket, `active` when it comes out. */
export const setAppState = (state) => act(() => announceAppState(state));

/** Answers the system's date or time picker, once a field has opened it. */
export async function pickOnClock(date) {
  await waitFor(() => expect(clockPicker.props).not.toBeNull());
  clockPicker.turn(date);
  act(clockPicker.confirm);
  if (Platform.OS === 'ios') fireEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]);
  clockPicker.props = null;
}

export async function signInAs(email) {
  await type('Email', email);
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', await testServer('GET', `/test/code/${email}`));
  await press('Sign in');
}

export async function kill() {
  const { workspace } = useSession.getState();
  screen.unmount();
  await workspace?.close();
  disk.restart();
  useSession.setState({ status: 'starting' }, true);
}

/** Launches into the Home of a new farm that holds `rows`, as in `{ plots: [{ name, polygon }] }`. */
export async function launchInFarm({ role = 'owner', rows = {}, settings = {} } = {}) {
  const { farm, member } = await testServer('POST', '/test/farm', { role, rows, settings });
  await keychain.write(JSON.stringify({ token: member.token, user: member.user }));
  selectFarm(member.user.id, undefined);
  launch();
  await press(new RegExp(farm.name));
  await screen.findByRole('tab', { name: 'Home' });
  const sync = () => act(() => useSession.getState().workspace.syncNow());
  await sync();
  const api = createApi({ baseUrl: presetServer(), token: member.token });
  return {
    farm,
    member,
    /** Syncs, then gives what the server holds. */
    async onServer(table) {
      await sync();
      const { changes } = await api('GET', `/farms/${farm.id}/changes?table=${table}`);
      return changes[table].sort((a, b) => a.ordinal - b.ordinal);
    },
  };
}

// Real storage and a real server answer in their own time, which act() cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await useSession.getState().workspace?.close();
  useSession.setState({ status: 'starting' }, true);
  gps.reset();
  disk.reset();
  radio.reset();
  useSettings.setState({ server: null, invite: null, awaitedCode: null });
  await keychain.clear();
  await storage.remove(await storage.keys(''));
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createApi } from '@/services/api';
import { keychain } from '@/services/keychain';
import { serverUrl } from '@/services/serverUrl';
import { useSession } from '@/stores/session';
import { selectFarm } from '@/stores/settings';

configure({ asyncUtilTimeout: 90_000 });

export const testServer = createApi({ baseUrl: serverUrl() });

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** The real routes on whatever the fake phone holds. Not renderRouter, which fakes the timers. */
export const launch = () => render(<ExpoRoot context={getMockContext('./app')} location="/" />);

/** `background` when the phone goes into a pocket, `active` when it comes out. */
export const setAppState = (state) =>
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });

export async function kill() {
  const { workspace } = useSession.getState();
  screen.unmount();
  await workspace?.close();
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
  const api = createApi({ baseUrl: serverUrl(), token: member.token });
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
  await keychain.clear();
  await AsyncStorage.clear();
});

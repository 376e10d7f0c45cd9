import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { phoneInviteLink } from '@/domain/addresses';
import { createApi } from '@/services/api';
import { presetServer } from '@/services/serverUrl';
import { signOut, useSession } from '@/stores/session';

import { kill, launch, launchInFarm, press, signInAs, testServer, type } from './support/app';
import { radio } from './support/fakeRadio';

/** The same database under another address, as a restored copy would be: its user ids agree. */
const OTHER = presetServer().replace('127.0.0.1', 'localhost');
const OTHER_HOST = new URL(OTHER).host;

const newEmail = () => `ana.soler.${Math.random().toString(36).slice(2)}@example.com`;
const pathOf = (link) => link.replace('truffle-notebook:/', '');

async function inviteCode() {
  const settings = { name: 'Far Oaks' };
  const { farm, member } = await testServer('POST', '/test/farm', {
    role: 'owner',
    rows: {},
    settings,
  });
  const api = createApi({ baseUrl: presetServer(), token: member.token });
  return (await api('POST', `/farms/${farm.id}/invites`, { role: 'worker' })).code;
}

async function accept(code) {
  await screen.findByDisplayValue(code);
  await type('Your name', 'Ana');
  await press('Accept invite');
  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.getByText('Far Oaks')).toBeOnTheScreen();
}

async function moveTo(address) {
  await press('Use another server');
  await type('Your farm’s server', address);
  await press('Continue');
}

test('each server’s token and unsent entries stay with that server', async () => {
  const email = newEmail();
  launch();
  await signInAs(email);
  await press('Create farm');
  await type('Farm name', 'North Oaks');
  await press('Create farm');
  await screen.findByText('0.00 kg');
  const first = useSession.getState().workspace;
  act(() => radio.switch(false));
  await press('+ Harvest');
  await press('9');
  await press('Save');
  await screen.findByRole('button', { name: '1 waiting' });
  await act(signOut);
  act(() => radio.switch(true));

  await moveTo('http://farm.example');
  await screen.findByText(/must start with https/);
  await type('Your farm’s server', ` ${OTHER}/log `);
  await press('Continue');
  await screen.findByText(`Server: ${OTHER_HOST}`);
  await signInAs(email);
  await screen.findByRole('button', { name: /North Oaks/ });
  await kill();
  launch();
  await press(/North Oaks/);
  await screen.findByRole('button', { name: 'All sent' });
  const second = useSession.getState().workspace;
  expect(second).toMatchObject({ server: OTHER, userId: first.userId });
  expect(second.local.queue.list()).toEqual([]);
  await act(signOut);

  await moveTo(presetServer());
  await screen.findByText(/^Server: 127/);
  await signInAs(email);
  await press(/North Oaks/);
  await screen.findByText(/9 g · 1 find/);
  for (const { server, token } of [first, second]) {
    const asked = radio.sent.filter((request) => request.token === `Bearer ${token}`);
    expect([...new Set(asked.map(({ url }) => new URL(url).origin))]).toEqual([server]);
  }
});

test('an invite link names the server, and outlasts the sign-in and a kill in between', async () => {
  const code = await inviteCode();
  launch(pathOf(phoneInviteLink(OTHER, code)));
  await screen.findByText(new RegExp(`^You are invited to a farm on ${OTHER_HOST}`));
  await kill();
  launch();
  await signInAs(newEmail());
  await accept(code);
  expect(useSession.getState().workspace.server).toBe(OTHER);
});

test('a link to another server asks before signing out, and a broken one says so', async () => {
  await launchInFarm();
  act(() => router.push(pathOf(phoneInviteLink('http://farm.example', 'ABCD2345'))));
  await screen.findByText(/^This invite link is incomplete/);
  await press('Close');

  const code = await inviteCode();
  act(() => router.push(pathOf(phoneInviteLink(OTHER, code))));
  await press('Sign out and continue');
  await screen.findByText(`Server: ${OTHER_HOST}`);
  await signInAs(newEmail());
  await accept(code);
});

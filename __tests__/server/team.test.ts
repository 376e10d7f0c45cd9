import { createHash, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createApi } from '@/services/api';

import { deviceNamed } from '../../server/auth/devices';
import { createFarm } from '../support/farm';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();
const invite = (farm, body, by = farm.owner) => by.api('POST', `${farm.path}/invites`, body);
const accept = (member, body) => member.api('POST', '/invites/accept', body);
const seat = (farm, member) => `${farm.path}/members/${member.user.id}`;
const teamOf = (farm, asked = farm.owner) => asked.api('GET', `${farm.path}/members`);
const openInvites = async (farm) => (await farm.owner.api('GET', `${farm.path}/invites`)).invites;
const expectEnding = (member, ending) =>
  expect(
    member.api('GET', '/farms').catch(({ code, details }) => [code, details.ending]),
  ).resolves.toEqual(['signedOut', ending]);

test('the invites of an Owner who steps down and leaves stay open, but not to them', async () => {
  const farm = await createFarm(server);
  const leaver = await farm.join('owner');
  const made = await invite(farm, { role: 'owner' }, leaver);
  await leaver.api('PATCH', seat(farm, leaver), { role: 'worker' });
  await leaver.api('DELETE', seat(farm, leaver));
  expect(await openInvites(farm)).toEqual([made]);
  await expectRefusal(accept(leaver, made), 404, 'inviteNotValid');
  expect(await accept(await server.signIn(), made)).toMatchObject({ role: 'owner' });
});

test('inviting, accepting and stepping down are safe to repeat', async () => {
  const farm = await createFarm(server);
  const wanted = { role: 'owner', requestId: randomUUID() };
  const made = await invite(farm, wanted);
  expect(await invite(farm, wanted)).toEqual(made);
  const heir = await server.signIn();
  const joined = await accept(heir, made);
  expect(joined).toMatchObject({ role: 'owner', alreadyMember: false });
  expect(await accept(heir, made)).toEqual(joined);
  const stepDown = (role) => heir.api('PATCH', seat(farm, heir), { role });
  expect(await stepDown('viewer')).toEqual(await stepDown('viewer'));
  await expectRefusal(stepDown('owner'), 403, 'forbidden');
  await farm.owner.api('DELETE', seat(farm, heir));
  await expectRefusal(accept(heir, made), 404, 'inviteNotValid');
});

test('a member who enters an invite is told so, and the code stays unused', async () => {
  const farm = await createFarm(server);
  const viewer = await farm.join('viewer');
  const made = await invite(farm, { role: 'worker' });
  expect(await accept(viewer, made)).toMatchObject({ role: 'viewer', alreadyMember: true });
  expect(await openInvites(farm)).toEqual([made]);
});

test('joining sets a name, and an address is shown only to its user and the Owners', async () => {
  const farm = await createFarm(server);
  const ana = await server.signIn('info@a.example');
  await accept(ana, { ...(await invite(farm, { role: 'manager' })), displayName: ' Ana ' });
  expect(await ana.api('GET', '/me')).toMatchObject({ displayName: 'Ana', email: ana.email });
  const addresses = async (asked) => (await teamOf(farm, asked)).members.map(({ email }) => email);
  expect(await addresses(farm.owner)).toEqual([farm.owner.email, ana.email]);
  expect(await addresses(ana)).toEqual([null, ana.email]);
});

test('a removed member keeps their name, until they delete their account', async () => {
  const farm = await createFarm(server);
  const [worker, viewer] = [
    await farm.join('worker', 'pau@example.com'),
    await farm.join('viewer'),
  ];
  await farm.owner.api('DELETE', seat(farm, worker));
  expect((await teamOf(farm, viewer)).former).toEqual([
    { userId: worker.user.id, displayName: 'Pau' },
  ]);
  await worker.api('DELETE', '/me');
  expect((await teamOf(farm, viewer)).former).toEqual([]);
});

test('a user lists their devices and signs one out, which nobody else can', async () => {
  const lost = await server.signIn();
  const home = await server.signIn(lost.email);
  const { sessions } = await home.api('GET', '/me/sessions');
  expect(sessions.map(({ isThisOne }) => isThisOne)).toEqual([true, false]);
  expect(Date.now() - Date.parse(sessions[0].usedAt)).toBeLessThan(3_600_000);
  const path = `/me/sessions/${sessions[1].id}`;
  await (await server.signIn()).api('DELETE', path);
  expect(await lost.api('GET', '/farms')).toEqual({ farms: [] });
  await home.api('DELETE', path);
  await home.api('DELETE', path);
  await expectEnding(lost, 'signedOutElsewhere');
  await expectRefusal(createApi(server)('GET', '/me/sessions'), 401, 'signedOut');
});

test('every device of a deleted account is told that it is gone', async () => {
  const first = await server.signIn();
  const second = await server.signIn(first.email);
  await first.api('DELETE', '/me');
  for (const device of [first, second]) await expectEnding(device, 'accountDeleted');
});

test('a token is revoked by its hash alone', async () => {
  const member = await server.signIn();
  const id = createHash('sha256').update(member.token).digest('base64url');
  await createApi(server)('POST', `/auth/sign-out?session=${id}`);
  await expectEnding(member, undefined);
});

test('from the fifth wrong code on, the answer is that a new one is needed', async () => {
  const [api, email] = [createApi(server), 'thumbs@example.com'];
  await api('POST', '/auth/code', { email });
  const spent = [];
  for (const code of [...'abcde', server.codeFor(email)]) {
    spent.push(
      await api('POST', '/auth/verify', { email, code }).catch(({ details }) => details.spent),
    );
  }
  expect(spent).toEqual([false, false, false, false, true, true]);
});

test.each([
  ['okhttp/4.12.0', 'Android'],
  ['TruffleNotebook/1 CFNetwork/3826.500.131 Darwin/24.5.0', 'iOS'],
  [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    'Firefox, Windows',
  ],
  [undefined, ''],
])('%s is listed as "%s"', (userAgent, name) => expect(deviceNamed(userAgent)).toBe(name));

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { fillEveryTable } from '../support/everyTable';
import { aHarvest, createFarm } from '../support/farm';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();
const invite = (farm, role, by = farm.owner) => by.api('POST', `${farm.path}/invites`, { role });
const accept = (member, code) => member.api('POST', '/invites/accept', { code });
const seat = (farm, member) => `${farm.path}/members/${member.user.id}`;

test('an invite gives its role to one person, however it is typed', async () => {
  const farm = await createFarm(server);
  const { code, expiresAt } = await invite(farm, 'worker');
  expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 0);
  expect(await accept(farm.owner, code)).toMatchObject({ role: 'owner' });
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  expect(await accept(await server.signIn(), typed)).toMatchObject({ id: farm.id, role: 'worker' });
  await expectRefusal(accept(await server.signIn(), code), 404, 'inviteNotValid');
});

test("a revoked, expired or former Owner's invite is not valid", async () => {
  const farm = await createFarm(server);
  const revoked = await invite(farm, 'viewer');
  await farm.owner.api('DELETE', `${farm.path}/invites/${revoked.code}`);
  await server.database.asMember(farm.owner.user.id, (tx) =>
    tx.execute(sql`insert into invites (code, farm_id, role, expires_at, created_by)
                   values ('EXPYRED2', ${farm.id}, 'viewer', now() - interval '1 s', me())`),
  );
  const former = await farm.join('owner');
  const leftBehind = await invite(farm, 'owner', former);
  await farm.owner.api('DELETE', seat(farm, former));
  for (const code of [revoked.code, 'EXPYRED2', leftBehind.code, '']) {
    await expectRefusal(accept(former, code), 404, 'inviteNotValid');
  }
});

test('of people who race for one invite, one gets in', async () => {
  const farm = await createFarm(server);
  const { code } = await invite(farm, 'manager');
  const racers = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
  const outcomes = await Promise.allSettled(racers.map((racer) => accept(racer, code)));
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
    Array(5).fill('inviteNotValid'),
  );
  expect((await farm.owner.api('GET', `${farm.path}/members`)).members).toHaveLength(2);
});

test('a Manager changes one setting and leaves the rest', async () => {
  const farm = await createFarm(server);
  const manager = await farm.join('manager');
  expect(await manager.api('PATCH', farm.path, { currency: 'aud' })).toMatchObject({
    currency: 'AUD',
    timeZone: farm.timeZone,
  });
});

test('a time zone is read as people type it', async () => {
  const { owner, path } = await createFarm(server);
  const set = (timeZone) => owner.api('PATCH', path, { timeZone });
  expect(await set(' america / new york ')).toMatchObject({ timeZone: 'America/New_York' });
  expect(await set('Asia/Kolkata')).toMatchObject({ timeZone: 'Asia/Kolkata' });
  for (const unknown of ['', 'Madrid', '+01:00'])
    await expectRefusal(set(unknown), 422, 'invalidTimeZone');
});

test('the last Owner can neither leave nor step down', async () => {
  const farm = await createFarm(server);
  const own = seat(farm, farm.owner);
  await expectRefusal(farm.owner.api('DELETE', own), 409, 'lastOwner');
  await expectRefusal(farm.owner.api('PATCH', own, { role: 'manager' }), 409, 'lastOwner');
});

test('of two Owners who step down at once, one stays', async () => {
  for (let round = 0; round < 5; round++) {
    const farm = await createFarm(server);
    const owners = [farm.owner, await farm.join('owner')];
    const outcomes = await Promise.allSettled(
      owners.map((owner) => owner.api('PATCH', seat(farm, owner), { role: 'viewer' })),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['lastOwner']);
    const { members } = await farm.owner.api('GET', `${farm.path}/members`);
    expect(members.map(({ role }) => role)).toEqual(['owner', 'viewer']);
  }
});

test('an account is deleted only once its farms have another Owner, and its finds stay', async () => {
  const farm = await createFarm(server);
  const heir = await farm.join('manager');
  await farm.add('harvests', [aHarvest()]);
  await expect(farm.owner.api('DELETE', '/me')).rejects.toMatchObject({
    status: 409,
    details: { farms: [{ id: farm.id, name: farm.name }] },
  });
  await farm.owner.api('PATCH', seat(farm, heir), { role: 'owner' });
  await farm.owner.api('DELETE', '/me');
  await expectRefusal(farm.owner.api('GET', '/farms'), 401, 'signedOut');
  expect((await heir.api('GET', `${farm.path}/changes`)).changes.harvests).toHaveLength(1);
  expect((await server.signIn(farm.owner.email)).user.id).not.toBe(farm.owner.user.id);
});

test('deleting a full farm tells its members, and leaves nothing under its id', async () => {
  const farm = await createFarm(server);
  await fillEveryTable(farm);
  const worker = await farm.join('worker');
  await farm.owner.api('DELETE', farm.path);
  await expectRefusal(worker.api('GET', `${farm.path}/changes`), 403, 'farmDeleted');
  expect(await worker.api('GET', '/farms')).toEqual({ farms: [] });
  const again = await createFarm(server, { id: farm.id });
  const left = await server.database.asMember(again.owner.user.id, (tx) =>
    tx.execute(sql`select id from harvests union all select id from plots`),
  );
  expect(left.rows).toEqual([]);
});

test('creating a farm is safe to repeat, but gives a stranger nothing', async () => {
  const { id, name, owner } = await createFarm(server);
  expect(await owner.api('POST', '/farms', { id, name })).toMatchObject({ id, role: 'owner' });
  await expectRefusal((await server.signIn()).api('POST', '/farms', { id, name }), 409, 'idTaken');
});

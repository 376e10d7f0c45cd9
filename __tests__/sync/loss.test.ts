import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { isPush, startStandIn } from '../support/standIn';

let server;
beforeAll(async () => {
  server = await startStandIn();
});
afterEach(() => server.behave());
afterAll(() => server.stop());

const ALL_SENT = { waiting: 0, attention: 0 };
const finds = (count) => Array.from({ length: count }, () => aHarvest());
const weights = (rows) => rows.map(({ weightG }) => weightG);

async function setUp() {
  const farm = await createFarm(server);
  return { farm, phone: await openPhone(server, farm, farm.owner) };
}

/** An Owner's and a Manager's phone that both hold one 40 g find. */
async function sharedFind(secondPhoneOptions = {}) {
  const { farm, phone } = await setUp();
  const other = await openPhone(server, farm, await farm.join('manager'), secondPhoneOptions);
  const [id] = await farm.add('harvests', [aHarvest({ weightG: 40 })]);
  await phone.sync();
  await other.sync();
  const correct = (on, values) => on.write('harvests').update(on.row('harvests', id), values);
  return { farm, phone, other, id, correct };
}

test('a harvest whose reply is lost three times is stored once, without a notice', async () => {
  const { farm, phone } = await setUp();
  await phone.write('harvests').create(aHarvest());
  server.misbehave({ dropReply: true, when: isPush, times: 3 });
  for (let attempt = 0; attempt < 3; attempt++) expect(await phone.sync()).toBe(false);
  await phone.sync();
  expect(weights(await farm.rows('harvests'))).toEqual([85]);
  expect(phone.queue.list()).toEqual([]);
});

test('a weight corrected before the retry is one row of 58 g on every phone', async () => {
  const { farm, phone } = await setUp();
  const other = await openPhone(server, farm, await farm.join('viewer'));
  const find = aHarvest();
  await phone.write('harvests').create(find);
  server.misbehave({ dropReply: true, times: 1 });
  await phone.sync();
  await phone.write('harvests').update(phone.row('harvests', find.id), { weightG: 58 });
  await phone.sync();
  await other.sync();
  expect(weights(phone.rows('harvests'))).toEqual([58]);
  expect(weights(other.rows('harvests'))).toEqual([58]);
  expect(phone.queue.list()).toEqual([]);
});

test('a retried edit does not undo what another member did since', async () => {
  const { farm, phone, other, correct } = await sharedFind();
  await correct(phone, { weightG: 45 });
  server.misbehave({ dropReply: true, times: 1 });
  await phone.sync();
  await other.sync();
  await correct(other, { weightG: 40 });
  await other.sync();
  await phone.sync();
  expect(weights(await farm.rows('harvests'))).toEqual([40]);
  expect(weights(phone.rows('harvests'))).toEqual([40]);
});

test('five failed attempts flag a change, which then arrives by itself', async () => {
  const { farm, phone } = await setUp();
  await phone.write('harvests').create(aHarvest());
  server.misbehave({ offline: true });
  for (let attempt = 0; attempt < 4; attempt++) await phone.sync();
  expect(phone.queue.summary()).toEqual({ waiting: 1, attention: 0 });
  await phone.sync();
  expect(phone.queue.summary()).toEqual({ waiting: 0, attention: 1 });
  server.behave();
  await phone.sync();
  expect(phone.queue.summary()).toEqual(ALL_SENT);
  expect(await farm.rows('harvests')).toHaveLength(1);
});

test('one refused change of 120 holds up no other, and stays readable', async () => {
  const { farm, phone } = await setUp();
  const entries = finds(120);
  entries[6] = aHarvest({ weightG: 77, dogId: crypto.randomUUID() });
  for (const entry of entries) await phone.write('harvests').create(entry);
  await phone.sync();
  expect(await farm.rows('harvests')).toHaveLength(119);
  expect((await phone.restart()).queue.list()).toMatchObject([
    { state: 'refused', payload: { weightG: 77 }, lastError: { code: 'missingReference' } },
  ]);
});

test('100 finds survive twenty starts without a network, unflagged', async () => {
  let { farm, phone } = await setUp();
  phone.online = false;
  for (const find of finds(60)) await phone.write('harvests').create(find);
  phone = await phone.restart();
  for (const find of finds(40)) await phone.write('harvests').create(find);
  for (let start = 0; start < 20; start++) {
    phone = await phone.restart();
    await phone.sync();
  }
  expect(phone.queue.summary()).toEqual({ waiting: 100, attention: 0 });
  phone.online = true;
  await phone.sync();
  expect(await farm.rows('harvests')).toHaveLength(100);
});

test('a save whose write fails is rejected and shows nothing', async () => {
  const { phone } = await setUp();
  phone.storage.beforeWrite = () => {
    throw new Error('I/O error');
  };
  await expect(phone.write('harvests').create(aHarvest())).rejects.toThrow('I/O error');
  expect(phone.rows('harvests')).toEqual([]);
  expect(phone.queue.summary()).toEqual(ALL_SENT);
});

test('40 finds outlast a 401 and are hidden from another account', async () => {
  const { farm, phone } = await setUp();
  await phone.write('harvests').create(...finds(40));
  await farm.owner.api('POST', '/auth/sign-out');
  for (let attempt = 0; attempt < 6; attempt++) await phone.sync();
  expect(phone.queue.summary()).toEqual({ waiting: 40, attention: 0 });

  const owner = Object.assign(farm.owner, await server.signIn(farm.owner.email));
  const colleague = await phone.restart(await farm.join('worker'));
  await colleague.sync();
  expect(colleague.queue.list()).toEqual([]);
  expect(colleague.rows('harvests')).toEqual([]);

  await (await phone.restart(owner)).sync();
  expect(await farm.rows('harvests')).toHaveLength(40);
});

test('a first pull cut short, then a new find, ends whole on both sides', async () => {
  const { farm, phone } = await setUp();
  await farm.add('harvests', finds(6000));
  server.misbehave({
    offline: true,
    when: ({ url }) => new URL(url).searchParams.get('since') !== '',
  });
  await phone.sync();
  expect(phone.rows('harvests').length).toBeGreaterThan(0);
  expect(phone.rows('harvests').length).toBeLessThan(6000);
  expect(phone.view.status()).toBe('incomplete');
  await phone.write('harvests').create(aHarvest());
  server.behave();
  await phone.sync();
  expect(phone.rows('harvests')).toHaveLength(6001);
  expect(phone.view.status()).toBe('complete');
  expect(await farm.rows('harvests')).toHaveLength(6001);
});

test('a correction from a phone that is an hour slow holds', async () => {
  const { phone, other, correct } = await sharedFind({ clockErrorMs: -3_600_000 });
  await correct(other, { weightG: 45 });
  await other.sync();
  await phone.sync();
  expect(weights([...phone.rows('harvests'), ...other.rows('harvests')])).toEqual([45, 45]);
  expect(other.queue.list()).toEqual([]);
});

test('corrections to different fields both hold', async () => {
  const { phone, other, id, correct } = await sharedFind();
  await correct(other, { weightG: 45 });
  await correct(phone, { grade: 'extra' });
  for (const next of [phone, other, phone]) await next.sync();
  for (const next of [phone, other]) {
    expect(next.row('harvests', id)).toMatchObject({ weightG: 45, grade: 'extra' });
    expect(next.queue.list()).toEqual([]);
  }
});

test('20,000 cached and 300 queued harvests are all there on a cold start offline', async () => {
  const { farm, phone } = await setUp();
  await farm.add('harvests', finds(20_000));
  await phone.sync();
  phone.online = false;
  await phone.write('harvests').create(...finds(300));
  const reopened = await phone.restart();
  expect(reopened.rows('harvests')).toHaveLength(20_300);
  expect(reopened.view.status()).toBe('complete');
});

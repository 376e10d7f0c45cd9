import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { photoIdIn, photoPath } from '@/domain/photos';
import { keepPhotos, loadPhoto } from '@/sync/photos';

import { media } from '../../server/database/farmSchema';
import { aHarvest, createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { addPhoto, bytesOf, givePhoto, jpeg } from '../support/photos';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();
afterEach(() => server.behave());

const DAY_MS = 86_400_000;
const isUpload = (request) => request.method === 'POST' && request.url.includes('/media');
const uploadsOf = (phone) => phone.local.photos.uploads().map(({ value }) => value);

/** What each photo on the server shows. */
const storedPhotos = async (farm) =>
  (await server.database.readAsMember(farm.owner.user.id, (tx) => tx.select().from(media)))
    .map(({ bytes }) => Buffer.from(bytes).toString('latin1').slice(3))
    .sort();

async function farmWith(role, options) {
  const farm = await createFarm(server);
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const member = role === 'owner' ? farm.owner : await farm.join(role);
  const phone = await openPhone(server, farm, member, options);
  await phone.sync();
  const setRole = (role) =>
    farm.owner.api('PATCH', `${farm.path}/members/${member.user.id}`, { role });
  return { farm, dogId, member, phone, setRole };
}

async function logFind(phone, farm, ...contents) {
  const photos = await Promise.all(contents.map((content) => addPhoto(phone, farm, content)));
  const find = aHarvest({ photos });
  await phone.write('harvests').create(find);
  return find;
}

test('the server takes JPEG, PNG and WebP by their content, up to the limit', async () => {
  const farm = await createFarm(server);
  const upload = (latin1) => farm.owner.api('POST', `${farm.path}/media`, bytesOf(latin1));
  const uploaded = [];
  for (const [type, content] of [
    ['image/jpeg', jpeg('').padEnd(LIMITS.photoBytes)],
    ['image/png', '\x89PNG\r\n\x1a\n'],
    ['image/webp', 'RIFF\n\0\0\0WEBPVP8 '],
  ]) {
    uploaded.push({ type, content, ...(await upload(content)) });
  }
  // None is on an entry yet, and none has displaced another.
  for (const { type, content, url } of uploaded) {
    const headers = { Authorization: `Bearer ${farm.owner.token}` };
    const response = await server.app.request(url, { headers });
    expect(response.headers.get('Content-Type')).toBe(type);
    expect(Buffer.from(await response.arrayBuffer()).toString('latin1')).toBe(content);
  }
  for (const content of ['', '<svg onload="alert(1)"/>', 'GIF89a', 'RIFF\0\0\0\0WAVE']) {
    await expectRefusal(upload(content), 422, 'notAnImage');
  }
  await expectRefusal(upload(jpeg('').padEnd(LIMITS.photoBytes + 1)), 413, 'tooLarge');
});

test('a Worker attaches up to four photos, to their own entries only', async () => {
  const { farm, member, phone } = await farmWith('worker');
  await logFind(phone, farm, 'a', 'b', 'c', 'd');
  await expect(logFind(phone, farm, '1', '2', '3', '4', '5')).rejects.toThrow();
  expect(await phone.sync()).toBe(true);
  expect(await storedPhotos(farm)).toEqual(['a', 'b', 'c', 'd']);

  const id = randomUUID();
  const upload = (who, content) =>
    who.api('POST', `${farm.path}/media?id=${id}`, bytesOf(jpeg(content)));
  await farm.add('harvests', [aHarvest({ photos: [photoPath(farm.id, id)] })]);
  await expectRefusal(upload(member, 'not theirs'), 403, 'forbidden');
  await upload(farm.owner, 'theirs');
  await expectRefusal(upload(farm.owner, 'another'), 409, 'photoIdTaken');
});

test('a photo outlasts a kill, a sign-out and lost replies, and is stored once', async () => {
  const { farm, dogId, phone } = await farmWith('owner');
  await givePhoto(phone, farm, dogId, 'puppy');
  await phone.local.clearCaches();
  expect(uploadsOf(await phone.restart(await farm.join('manager')))).toEqual([]);

  const reopened = await phone.restart();
  server.misbehave({ dropReply: true, when: isUpload, times: 2 });
  const runs = [await reopened.sync(), await reopened.sync(), await reopened.sync()];
  expect(runs).toEqual([false, false, true]);
  expect(reopened.local.drafts.list()).toEqual([]);
  expect(await storedPhotos(farm)).toEqual(['puppy']);
  expect([...phone.storage.values.values()].join()).not.toContain(btoa(jpeg('puppy')));
});

test('entries go before photos, also one that is saved while they upload', async () => {
  const { farm, phone } = await farmWith('worker');
  await logFind(phone, farm, 'a', 'b');
  const read = phone.files.read;
  phone.files.read = async (path) => {
    phone.files.read = read;
    await phone.write('harvests').create(aHarvest());
    return read(path);
  };
  await phone.sync();
  expect([(await farm.rows('harvests')).length, (await storedPhotos(farm)).length]).toEqual([1, 1]);
  await phone.sync();
  expect([(await farm.rows('harvests')).length, (await storedPhotos(farm)).length]).toEqual([2, 2]);
});

test('after a failed upload and a demotion, both photos are kept and one needs attention', async () => {
  const { farm, dogId, member, phone, setRole } = await farmWith('manager');
  await givePhoto(phone, farm, dogId, 'old');
  await phone.sync();
  const id = photoIdIn(await givePhoto(phone, farm, dogId, 'new'));
  server.misbehave({ status: 503, when: isUpload, times: 1 });
  expect(await phone.sync()).toBe(false);
  await setRole('worker');
  await phone.sync();
  expect(uploadsOf(phone)).toMatchObject([{ state: 'refused', problem: 'forbidden' }]);
  expect(await loadPhoto({ ...phone, api: member.api }, farm.id, id)).toEqual(bytesOf(jpeg('new')));
  expect(await storedPhotos(farm)).toEqual(['old']);

  await setRole('manager');
  await phone.local.photos.lineUp(farm.id, id);
  await phone.sync();
  expect(await storedPhotos(farm)).toEqual(['new', 'old']);
});

test('a photo does not wait behind a refused edit that only repeats it', async () => {
  const { farm, phone, setRole } = await farmWith('worker');
  const { id, photos } = await logFind(phone, farm, 'first');
  server.misbehave({ status: 503, when: isUpload, times: 1 });
  await phone.sync();
  await setRole('viewer');
  const both = [...photos, await addPhoto(phone, farm, 'second')];
  await phone.write('harvests').update(phone.row('harvests', id), { photos: both });
  await phone.sync();
  expect(phone.local.drafts.get(photoIdIn(photos[0])).value).toMatchObject({
    state: 'refused',
    problem: 'forbidden',
  });
});

test('a photo whose file has gone needs attention, and holds up no other', async () => {
  const { farm, phone } = await farmWith('worker');
  await logFind(phone, farm, 'gone');
  phone.files.all.clear();
  await logFind(phone, farm, 'here');
  await phone.sync();
  expect(uploadsOf(phone)).toMatchObject([{ state: 'refused', problem: 'lost' }]);
  expect(await storedPhotos(farm)).toEqual(['here']);
});

test('what was taken off, discarded or never saved is not sent, and goes after a day', async () => {
  let daysLater = 0;
  const now = () => Date.now() + daysLater * DAY_MS;
  const { farm, phone, setRole } = await farmWith('worker', { now });
  await setRole('viewer');
  const refused = await logFind(phone, farm, 'discarded');
  await phone.sync();
  await phone.queue.discard(refused.id);
  await setRole('worker');
  const { id, photos } = await logFind(phone, farm, 'kept', 'taken off');
  await phone.write('harvests').update(phone.row('harvests', id), { photos: photos.slice(0, 1) });
  await addPhoto(phone, farm, 'never saved');
  const value = { photos: [await addPhoto(phone, farm, 'in a form')] };
  await phone.local.drafts.put([{ key: randomUUID(), farmId: farm.id, kind: 'find', value }]);
  await phone.sync();
  expect(uploadsOf(phone).map(({ state }) => state)).toEqual(Array(4).fill('loose'));

  daysLater = 2;
  await phone.sync();
  expect(await storedPhotos(farm)).toEqual(['kept']);
  const onDevice = [...phone.files.all.values()].map(({ bytes }) => bytes);
  expect(onDevice).toEqual([bytesOf(jpeg('kept')), bytesOf(jpeg('in a form'))]);
});

test('the server drops a photo 30 days after it was last on an entry, deleted or not', async () => {
  const { farm, dogId, phone } = await farmWith('owner');
  const first = await givePhoto(phone, farm, dogId, 'puppy');
  const { id } = await logFind(phone, farm, 'deleted find');
  await phone.write('harvests').remove(id);
  await phone.sync();
  for (const content of ['young', 'grown']) {
    await givePhoto(phone, farm, dogId, content);
    await phone.sync();
  }
  await phone.write('dogs').update(phone.row('dogs', dogId), { photoUrl: first });
  await server.database.asMember(farm.owner.user.id, (tx) =>
    tx.update(media).set({ unusedSince: sql`unused_since - interval '31 days'` }),
  );
  await logFind(phone, farm, 'latest');
  await phone.sync();
  expect(await storedPhotos(farm)).toEqual(['deleted find', 'grown', 'latest', 'puppy']);
});

test('an unsent and a kept photo of 0.1.0 move into files', async () => {
  const { farm, dogId, member, phone } = await farmWith('owner');
  const [unsent, kept] = [randomUUID(), randomUUID()];
  const dataUri = (content) => `data:image/jpeg;base64,${btoa(jpeg(content))}`;
  const value = { dogId, dataUri: dataUri('unsent'), failed: true };
  await phone.local.drafts.put([{ key: unsent, farmId: farm.id, kind: 'photo', value }]);
  const copy = `${photoPath(farm.id, kept)} ${dataUri('kept')}`;
  await phone.local.storage.write([[`photos/${farm.id}/${randomUUID()}`, copy]]);
  const photoUrl = photoPath(farm.id, unsent);
  await phone.write('dogs').update(phone.row('dogs', dogId), { photoUrl });

  const upgraded = await phone.restart();
  expect([...phone.storage.values.values()].join()).not.toContain('base64');
  const line = { ...upgraded, api: member.api };
  expect(await loadPhoto(line, farm.id, kept)).toEqual(bytesOf(jpeg('kept')));
  await upgraded.sync();
  expect(await storedPhotos(farm)).toEqual(['unsent']);
});

test('photos fetched ahead need no network, and leave with the farm', async () => {
  const { farm, dogId, phone } = await farmWith('owner');
  const id = photoIdIn(await givePhoto(phone, farm, dogId, 'puppy'));
  await phone.sync();
  const viewer = await farm.join('viewer');
  const { local, sync } = await openPhone(server, farm, viewer);
  const line = { local, api: viewer.api };
  const { signal } = new AbortController();
  await expectRefusal(keepPhotos(line, farm.id, [randomUUID(), id], signal), 404, 'notFound');

  await farm.owner.api('DELETE', farm.path);
  expect(await loadPhoto(line, farm.id, id)).toEqual(bytesOf(jpeg('puppy')));
  await sync();
  await expectRefusal(loadPhoto(line, farm.id, id), 403, 'farmDeleted');
  await farm.owner.api('POST', '/farms', { id: farm.id, name: 'Same id' });
  expect(await storedPhotos(farm)).toEqual([]);
});

import { afterEach, expect, test } from 'vitest';

import { LIMITS } from '@/domain/limits';
import { loadPhoto } from '@/sync/photos';

import { media } from '../../server/database/farmSchema';
import { createFarm } from '../support/farm';
import { openPhone } from '../support/phone';
import { givePhoto, jpeg } from '../support/photos';
import { expectRefusal, serverForFile } from '../support/server';

const server = serverForFile();
afterEach(() => server.behave());

const bytesOf = (latin1) => Uint8Array.from(Buffer.from(latin1, 'latin1'));
const isUpload = (request) => request.method === 'POST' && request.url.includes('/media');

const storedPhotos = async (farm) =>
  (await server.database.readAsMember(farm.owner.user.id, (tx) => tx.select().from(media))).map(
    ({ bytes }) => Buffer.from(bytes).toString('latin1'),
  );

async function farmWithDog() {
  const farm = await createFarm(server);
  const [dogId] = await farm.add('dogs', [{ name: 'Luna' }]);
  const phone = await openPhone(server, farm, farm.owner);
  await phone.sync();
  return { farm, dogId, phone };
}

test('the server takes JPEG, PNG and WebP by their content, up to the limit', async () => {
  const farm = await createFarm(server);
  const upload = (latin1) => farm.owner.api('POST', `${farm.path}/media`, bytesOf(latin1));
  for (const [type, content] of [
    ['image/jpeg', jpeg('').padEnd(LIMITS.photoBytes)],
    ['image/png', '\x89PNG\r\n\x1a\n'],
    ['image/webp', 'RIFF\n\0\0\0WEBPVP8 '],
  ]) {
    const { url } = await upload(content);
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

test('a photo outlasts a kill, a sign-out and lost replies, and is stored once', async () => {
  const { farm, dogId, phone } = await farmWithDog();
  await givePhoto(phone, farm, dogId, 'puppy');
  await phone.local.clearCaches();
  expect((await phone.restart(await farm.join('manager'))).local.drafts.list()).toEqual([]);

  const reopened = await phone.restart();
  server.misbehave({ dropReply: true, when: isUpload, times: 2 });
  const runs = [await reopened.sync(), await reopened.sync(), await reopened.sync()];
  expect(runs).toEqual([false, false, true]);
  expect(reopened.local.drafts.list()).toEqual([]);
  expect(await storedPhotos(farm)).toEqual([jpeg('puppy')]);
});

test('a new photo displaces the old one, and a deleted dog keeps its own', async () => {
  const { farm, dogId, phone } = await farmWithDog();
  const [otherId] = await farm.add('dogs', [{ name: 'Trufa' }]);
  await givePhoto(phone, farm, dogId, 'puppy');
  await phone.sync();
  await givePhoto(phone, farm, otherId, 'other');
  await phone.write('dogs').remove(otherId);
  await phone.sync();
  await givePhoto(phone, farm, dogId, 'grown');
  await phone.sync();
  expect((await storedPhotos(farm)).sort()).toEqual([jpeg('grown'), jpeg('other')]);
  expect(await phone.local.storage.keys('photos/')).toHaveLength(2);
});

test('while a conflict offers the other photo, that photo is still there', async () => {
  const { farm, dogId, phone } = await farmWithDog();
  const second = await openPhone(server, farm, await farm.join('manager'));
  await second.sync();
  await givePhoto(phone, farm, dogId, 'first');
  await phone.sync();
  await givePhoto(second, farm, dogId, 'second');
  await second.sync();
  expect(await storedPhotos(farm)).toEqual([jpeg('first')]);
  await second.queue.discard(second.queue.list()[0]);
  await second.sync();
  expect(await storedPhotos(farm)).toEqual([jpeg('second')]);
});

test('a photo once seen needs no network, and leaves with the farm', async () => {
  const { farm, dogId, phone } = await farmWithDog();
  const photo = { farmId: farm.id, dogId, photoUrl: await givePhoto(phone, farm, dogId, 'puppy') };
  await phone.sync();
  const viewer = await farm.join('viewer');
  const { local, sync } = await openPhone(server, farm, viewer);
  const seen = await loadPhoto({ local, api: viewer.api }, photo);
  expect(seen).toBe(`data:image/jpeg;base64,${btoa(jpeg('puppy'))}`);

  await farm.owner.api('DELETE', farm.path);
  expect(await loadPhoto({ local, api: viewer.api }, photo)).toBe(seen);
  await sync();
  await expectRefusal(loadPhoto({ local, api: viewer.api }, photo), 403, 'farmDeleted');
  await farm.owner.api('POST', '/farms', { id: farm.id, name: 'Same id' });
  expect(await storedPhotos(farm)).toEqual([]);
});

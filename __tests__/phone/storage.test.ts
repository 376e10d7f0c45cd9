import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { RESET_KEY } from '@/db/storageReset';
import { keychain } from '@/services/keychain';

import { asyncStorage, disk } from './support/fakeDisk';
import { keychainItems, secureStore } from './support/fakeKeychain';

const spareFile = () =>
  new File(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'spare.jsonl');

/** The module as a new run of the app has it. */
function start() {
  disk.restart();
  let started;
  jest.isolateModules(() => {
    jest.doMock('expo-file-system', () => ({ File, Paths }));
    jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
    started = jest.requireActual('@/db/storage').storage;
  });
  return started;
}

beforeEach(() => {
  disk.reset();
  disk.erase();
  if (spareFile().exists) spareFile().delete();
});

test('what 0.1.0 left unsent outlives an erased database, with what changed since', async () => {
  await asyncStorage.multiSet([
    ['user/ana/queue/1', 'old'],
    ['user/ana/queue/2', 'sent'],
    ['user/ana/cache/farm/manifest', 'cached'],
  ]);
  const storage = start();
  expect(await storage.read([RESET_KEY])).toEqual([null]);
  await storage.remove(['user/ana/queue/2']);
  await storage.write([['user/ana/drafts/3', 'line\nbreak']]);

  disk.erase();
  const reopened = start();
  expect(await reopened.keys('user/')).toEqual(['user/ana/queue/1', 'user/ana/drafts/3']);
  expect(await reopened.read(['user/ana/drafts/3', RESET_KEY])).toEqual([
    'line\nbreak',
    'restored',
  ]);
});

test('a database erased while the app runs is filled again before the next read', async () => {
  const storage = start();
  const heard = jest.fn();
  storage.onOutsideChange(heard);
  await storage.write([['user/ana/queue/1', 'before']]);
  disk.erase();
  await storage.write([['user/ana/queue/2', 'after']]);
  expect(await storage.read(['user/ana/queue/1', 'user/ana/queue/2'])).toEqual(['before', 'after']);
  expect(heard).toHaveBeenCalledWith([RESET_KEY]);
});

test('a damaged spare copy gives back what it can, and is reported', async () => {
  await start().write([['user/ana/queue/1', 'whole']]);
  spareFile().write('\n[["user/ana/queue/2","cut sh', { append: true });
  disk.erase();
  expect(await start().read(['user/ana/queue/1', RESET_KEY])).toEqual(['whole', 'partlyLost']);
});

test('the spare copy stays small, and forgets what was removed', async () => {
  const storage = start();
  for (let round = 0; round < 300; round += 1) {
    await storage.write([['user/ana/drafts/1', `secret ${round}`.padEnd(5000)]]);
  }
  expect(spareFile().size).toBeLessThan(200_000);
  await storage.remove(['user/ana/drafts/1']);
  expect(spareFile().textSync()).not.toContain('secret');
});

test('a write that failed never passes for stored', async () => {
  const storage = start();
  const keys = ['user/ana/drafts/1', 'user/ana/queue/2'];
  await storage.write([[keys[0], 'kept']]);
  disk.isFull = true;
  await expect(storage.write(keys.map((key) => [key, 'failed']))).rejects.toThrow(/full|space/);
  await expect(storage.remove([keys[0]])).rejects.toThrow(/full|space/);
  expect(await storage.read(keys)).toEqual(['kept', null]);
  disk.isFull = false;
  await storage.write([['settings', '{}']]);
  expect(await start().read(keys)).toEqual(['kept', null]);
});

test('a value that Android could not read back is refused', async () => {
  const storage = start();
  await storage.write([['user/ana/queries', 'a'.repeat(1_900_000)]]);
  await expect(storage.write([['user/ana/queries', 'é'.repeat(1_100_000)]])).rejects.toThrow(
    'large',
  );
  expect((await start().read(['user/ana/queries']))[0]).toHaveLength(1_900_000);
});

test('the token of 0.1.0 still opens, and from then on stays on this phone', async () => {
  await secureStore.setItemAsync('session', 'token');
  expect([await keychain.read(), await keychain.read()]).toEqual(['token', 'token']);
  expect([...keychainItems.values()]).toEqual([
    { value: 'token', keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  ]);
  await keychain.clear();
  expect(keychainItems.size).toBe(0);
});

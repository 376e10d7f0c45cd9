import { afterEach, expect, test, vi } from 'vitest';

import { edit, setRole, twoPhones } from '../support/crew';
import { aHarvest } from '../support/farm';
import { serverForFile } from '../support/server';

const server = serverForFile();
afterEach(() => vi.useRealTimers());

const live = async (farm) => (await farm.rows('harvests')).filter(({ deletedAt }) => !deletedAt);

test('a refused find that was undone is dropped, and the other points at its refused dog', async () => {
  const { farm, manager, phones } = await twoPhones(server);
  const phone = phones[1];
  const dogId = crypto.randomUUID();
  const [slip, find] = [88, 86].map((weightG) => aHarvest({ weightG, dogId }));
  await phone.write('dogs').create({ id: dogId, name: 'Luna' });
  await phone.write('harvests').create(slip);
  await phone.write('harvests').undo(slip.id);
  await phone.write('harvests').create(find);
  await setRole(farm, manager, 'worker');
  await phone.sync();
  expect(phone.queue.list().map(({ payload }) => payload.id)).toEqual([dogId, find.id]);

  const editing = phone.write('harvests').edit(find.id);
  expect(editing.dangling).toEqual(['dogId']);
  await editing.save({ dogId: null });
  await phone.sync();
  expect(await farm.rows('harvests')).toMatchObject([{ weightG: 86, dogId: null }]);
});

test.each([
  ['deletion', (phone, id) => phone.write('harvests').remove(id), []],
  ['edit', (phone, id) => edit(phone, 'harvests', id, { weightG: 60 }), [{ weightG: 60 }]],
])('a refused edit, tried again, does not undo a later %s', async (_, later, expected) => {
  const { farm, ids, manager, phones } = await twoPhones(server, { harvests: aHarvest() });
  const phone = phones[1];
  await edit(phone, 'harvests', ids.harvests, { weightG: 50 });
  await setRole(farm, manager, 'viewer');
  await phone.sync();
  await setRole(farm, manager, 'manager');
  vi.setSystemTime(Date.now() + 60_000);
  await later(phone, ids.harvests);
  await phone.sync();
  await phone.queue.retry(phone.queue.troubledOf(ids.harvests));
  await phone.sync();
  expect(await live(farm)).toMatchObject(expected);
});

test("a removed member's entries stay readable, and go by themselves once they are back", async () => {
  const { farm, ids, manager, phones } = await twoPhones(server, { dogs: { name: 'Luna' } });
  const phone = phones[1];
  await phone
    .write('harvests')
    .create(...[10, 20].map((weightG) => aHarvest({ weightG, dogId: ids.dogs })));
  await farm.owner.api('DELETE', `${farm.path}/members/${manager.user.id}`);
  await phone.sync();
  expect(phone.rows('dogs')).toEqual([]);
  expect(phone.queue.list()[0]).toMatchObject({
    state: 'refused',
    named: { [ids.dogs]: { name: 'Luna' } },
  });

  const { code } = await farm.owner.api('POST', `${farm.path}/invites`, { role: 'worker' });
  await manager.api('POST', '/invites/accept', { code });
  await phone.sync();
  expect(phone.queue.list()).toEqual([]);
  expect(await live(farm)).toMatchObject([{ weightG: 10 }, { weightG: 20 }]);
});

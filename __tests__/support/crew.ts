import { expect, vi } from 'vitest';

import { createFarm } from './farm';
import { openPhone } from './phone';

export async function syncInTurn(...phones) {
  for (const phone of [...phones, ...phones]) expect(await phone.sync()).toBe(true);
}

/** The Owner's phone and a Manager's, both up to date with these rows. */
export async function twoPhones(server, rows = {}) {
  const farm = await createFarm(server);
  const ids = {};
  for (const [table, row] of Object.entries(rows)) [ids[table]] = await farm.add(table, [row]);
  const manager = await farm.join('manager');
  const phones = [
    await openPhone(server, farm, farm.owner),
    await openPhone(server, farm, manager),
  ];
  await syncInTurn(...phones);
  return { farm, ids, manager, phones };
}

/** Each edit is a minute after the last. The test must give the real clock back. */
export function edit(phone, table, id, values) {
  vi.setSystemTime(Date.now() + 60_000);
  return phone.write(table).update(phone.row(table, id), values);
}

export const setRole = (farm, member, role) =>
  farm.owner.api('PATCH', `${farm.path}/members/${member.user.id}`, { role });

export const historyOf = (farm, table, id, member = farm.owner) =>
  member.api('GET', `${farm.path}/history/${table}/${id}`);

import { expect } from 'vitest';

import { canRead } from '@/domain/roles';
import { fromWire } from '@/domain/wire';

import { TRACED } from './world';

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

function expectSameAsServer(phone, onServer) {
  expect(phone.serverFailed, 'the server answered 5xx').toBeUndefined();
  expect(phone.app.queue.summary().waiting, 'changes still waiting').toBe(0);
  expect(phone.app.view.status()).toBe('complete');
  for (const table of Object.keys(TRACED)) {
    const expected = canRead(phone.role, table) ? onServer[table] : {};
    expect(byId(phone.app.view.table(table).all()), 'the phone differs').toEqual(expected);
  }
}

/** The texts under "needs attention": refused on this phone, or losing a conflict on any. */
const textsShown = (world, phone) =>
  world.phones.flatMap((other) =>
    other.app.queue.list().flatMap(({ state, payload, lastError }) => {
      if (state === 'conflict') return Object.values(lastError.losing);
      return state === 'refused' && other === phone ? Object.values(payload) : [];
    }),
  );

function expectKept(world, { phone, table, id, column, text, isEntry }, onServer) {
  const row = onServer[table][id];
  const shown = textsShown(world, phone).includes(text);
  if (isEntry) expect(Boolean(row) || shown, `entry ${text} is lost`).toBe(true);
  const knowinglyReplaced = world.ledger.some(({ replaces }) => replaces === text);
  // Someone demoted since may not be shown what an account held.
  const withheld = table === 'transactions' && world.phones.some(({ role }) => role !== 'owner');
  const kept = row?.[column] === text || knowinglyReplaced || shown || withheld;
  expect(kept, `text ${text} is lost`).toBe(true);
}

function expectWeighedOnce({ harvests, digs }) {
  const weighings = new Map();
  for (const { digId, weighingId, dugBy, lat, deletedAt } of Object.values(harvests)) {
    if (!digId || deletedAt) continue;
    expect(weighings.get(digId) ?? weighingId, 'a bag counts twice').toBe(weighingId);
    expect({ dugBy, lat }).toEqual({ dugBy: digs[digId].createdBy, lat: digs[digId].lat });
    weighings.set(digId, weighingId);
  }
}

/** What must hold once a history has settled. */
export async function expectPromisesKept(world) {
  const { changes } = await world.farm.owner.api('GET', `${world.farm.path}/changes`);
  const onServer = {};
  for (const table of Object.keys(TRACED)) {
    onServer[table] = byId(changes[table].map(({ farmId, ...row }) => fromWire(row)));
  }

  for (const phone of world.phones) expectSameAsServer(phone, onServer);
  for (const record of world.ledger) {
    if (record.saved && record.text) expectKept(world, record, onServer);
  }
  expectWeighedOnce(onServer);
  const entered = new Set(world.ledger.map(({ id }) => id));
  for (const row of Object.values(onServer).flatMap(Object.values)) {
    expect(entered.has(row.id), 'a row that nobody entered').toBe(true);
    if (row.deletedAt) expect(world.deleted.has(row.id), 'a row that nobody deleted').toBe(true);
  }
}

import { expect } from 'vitest';

import { photoIdIn } from '@/domain/photos';
import { canRead } from '@/domain/roles';
import { fromWire } from '@/domain/wire';

import { historyOf } from '../support/crew';
import { bytesOf, jpeg } from '../support/photos';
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

async function expectKept(world, record, onServer) {
  const { phone, table, id, column, text } = record;
  const row = onServer[table][id];
  const queued = phone.app.queue.forRow(id);
  const isRefused = queued.some(
    ({ state, payload }) => state === 'refused' && payload[column] === text,
  );
  if (isRefused || row?.[column] === text) return;
  const knowinglyReplaced = world.ledger.some(({ replaces }) => replaces === text);
  if (!row) return expect(world.deleted.has(id), `entry ${text} is lost`).toBe(true);

  const { steps } = await historyOf(world.farm, table, id);
  const recorded = steps.flatMap(({ before, after }) => [before[column], after[column]]);
  expect(recorded, `text ${text} is neither current nor in the history`).toContain(text);
  const later = world.ledger.slice(world.ledger.indexOf(record) + 1);
  const rewritten = later.some(
    (one) => one.phone === phone && one.id === id && one.column === column,
  );
  const told = queued.some(
    ({ lastError }) => lastError?.oursLost && lastError.losing[column] === text,
  );
  // Someone demoted since may not be shown what an account held.
  const withheld = table === 'transactions' && phone.firstRole !== 'owner';
  expect(told || knowinglyReplaced || rewritten || withheld, `nobody was told of ${text}`).toBe(
    true,
  );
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

/** A photo that an entry names is on the server, or else whole and under "needs attention". */
async function expectPhotosKept({ farm, photos }, rows) {
  const named = rows.flatMap((row) => row.photos ?? row.photoUrl ?? []);
  for (const { phone, path, content } of photos.filter(({ path }) => named.includes(path))) {
    const { drafts, photos: onDevice } = phone.app.local;
    const id = photoIdIn(path);
    const state = drafts.get(id)?.value.state;
    expect([undefined, 'refused'], `photo ${content} was never sent`).toContain(state);
    const bytes = await (state ? onDevice.read(farm.id, id) : farm.owner.api('GET', path));
    expect(bytes, `photo ${content} is lost`).toEqual(bytesOf(jpeg(content)));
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
    if (record.saved && record.text) await expectKept(world, record, onServer);
  }
  expectWeighedOnce(onServer);
  expect(world.line.erased, 'sent to a server that would drop it').toEqual([]);
  await expectPhotosKept(world, Object.values(onServer).flatMap(Object.values));
  const entered = new Set(world.ledger.map(({ id }) => id));
  for (const row of Object.values(onServer).flatMap(Object.values)) {
    expect(entered.has(row.id), 'a row that nobody entered').toBe(true);
    if (row.deletedAt) expect(world.deleted.has(row.id), 'a row that nobody deleted').toBe(true);
  }
}

import { UPLOAD } from '@/db/photoStore';
import { BUILT_IN_TYPES } from '@/domain/builtInTypes';
import { openBags } from '@/domain/digs';
import { canChange, canCreate } from '@/domain/roles';
import { weighed } from '@/features/harvest/entries';

import { aHarvest, createFarm, PLOT_A } from '../support/farm';
import { asIfPulledByFirstRelease, firstReleaseServer } from '../support/firstRelease';
import { addPhoto } from '../support/photos';
import { FragilePhone } from './fragilePhone';
import { PHONES } from './history';

/** Each table's text columns. Every save and edit writes a text of its own, so it can be traced. */
export const TRACED = {
  harvests: ['notes', 'tree'],
  digs: ['notes'],
  activities: ['notes', 'tree'],
  dogs: ['breed', 'chipId'],
  plots: ['name'],
  transactions: ['category'],
};

const aBag = (values) => ({
  ...{ occurredAt: Date.now(), species: 'Tuber melanosporum', lat: 40.14, lng: -0.82 },
  ...values,
});

const NEW_ROW = {
  harvests: (named) => aHarvest({ plotId: named('plots'), dogId: named('dogs') }),
  digs: (named) => aBag({ plotId: named('plots'), dogId: named('dogs') }),
  activities: (named) => ({
    typeId: BUILT_IN_TYPES[1].id,
    occurredAt: Date.now(),
    values: { mm: 12 },
    plotId: named('plots'),
  }),
  dogs: () => ({ name: 'Luna' }),
  plots: () => ({ polygon: PLOT_A }),
  transactions: () => ({ date: '2026-01-15', kind: 'income', amountCents: 1999 }),
};

const nth = (items, pick) => items[pick % items.length];

/** A farm and its phones, with a ledger of everything that their users did and were told. */
export class World {
  /** `{ phone, table, id, column, text, replaces, isEntry, saved }` for each write tried. */
  ledger = [];
  deleted = new Set();
  /** `{ phone, path, content }` for each photo that a phone stored. */
  photos = [];

  static async create(server, tamper = (storage) => storage, steps = []) {
    // A history that upgrades the server starts on the first release's.
    const line = firstReleaseServer(server);
    if (!steps.some(({ kind }) => kind === 'upgradeServer')) line.upgrade();
    const farm = await createFarm(server);
    const world = Object.assign(new World(), { server, line, farm, phones: [] });
    const saveMeanwhile = (phone) => world.save(phone, { table: 'harvests', pick: 0 });
    const shared = await farm.add('harvests', [aHarvest(), aHarvest()]);
    world.ledger.push(...shared.map((id) => ({ table: 'harvests', id, isEntry: true })));
    const bags = await farm.add('digs', [aBag(), aBag()]);
    world.ledger.push(...bags.map((id) => ({ table: 'digs', id, isEntry: true })));
    for (const role of PHONES) {
      const member = await (role === 'owner' ? server.signIn(farm.owner.email) : farm.join(role));
      const phone = new FragilePhone({ server: line, farm, member, tamper, saveMeanwhile });
      await Object.assign(phone, { firstRole: role }).open();
      await phone.app.sync();
      world.phones.push(Object.assign(phone, { role }));
    }
    return world;
  }

  async play(step) {
    const phone = this.phones[step.phone];
    phone.life.writesLeft = step.killAt ?? Infinity;
    await this[step.kind](phone, step);
    if (phone.killed) await this.restart(phone, {});
    phone.life.writesLeft = Infinity;
  }

  /** The network, the storage and the sessions come back, and every phone syncs in peace. */
  async settle() {
    for (const phone of this.phones) {
      phone.capacity = Infinity;
      if (phone.signedOut) await this.restart(phone, {});
      // Its user asks again for what a full device had left out.
      const cache = phone.app.local.cache(this.farm.id);
      if ((await cache.index()).manifest?.keepsFrom) await cache.distrust();
      await phone.app.sync();
      await this.deliverLate(phone);
    }
    for (const phone of this.phones) await phone.app.sync();
  }

  /** Notes the attempt first, since a write that fails half-way may still take effect. */
  async attempt(record, write) {
    this.ledger.push(record);
    record.saved = await write().then(
      () => true,
      (error) => {
        if (!/Killed|Disk full/.test(error.message)) throw error;
        return false;
      },
    );
  }

  /** A phone that has not heard of a demotion still offers what its first role allowed. */
  rowToChange(phone, { table, pick }, isDeleted = false) {
    const member = { role: phone.firstRole, userId: phone.member.user.id };
    const rows = phone.app.view.table(table).all();
    const allowed = rows.filter((row) => canChange(member, table, row));
    const candidates = allowed.filter((row) => Boolean(row.deletedAt) === isDeleted);
    return nth(candidates, pick);
  }

  async save(phone, { table, pick }) {
    if (!canCreate(phone.firstRole, table)) return;
    const [id, column, text] = [crypto.randomUUID(), TRACED[table][0], `#${this.ledger.length}`];
    const named = (other) => nth([null, ...phone.app.rows(other)], pick)?.id ?? null;
    const entry = { ...NEW_ROW[table](named), id, [column]: text };
    const draft = { key: id, farmId: this.farm.id, kind: table, value: entry };
    await this.attempt({ phone, table, id, column, text, isEntry: true }, async () => {
      await phone.app.local.drafts.put([draft]);
      await phone.app.write(table).create(entry);
    });
  }

  /** Puts on the scale a bag that this phone believes to be open, perhaps in two grades. */
  async weigh(phone, { pick }) {
    const { view, write } = phone.app;
    const bag = nth(openBags(view.table('digs').days(), view.table('harvests').days()), pick);
    if (!bag) return;
    const portions = ['first', 'broken'].slice(pick % 2).map((grade) => ({ weightG: 40, grade }));
    const finds = weighed([bag], portions, () => crypto.randomUUID());
    const records = finds.map((find, part) => {
      find.notes = `#${this.ledger.length + part}`;
      return {
        phone,
        table: 'harvests',
        id: find.id,
        column: 'notes',
        text: find.notes,
        isEntry: true,
      };
    });
    const attempt = {};
    this.ledger.push(...records);
    await this.attempt(attempt, () => write('harvests').create(...finds));
    for (const record of records) record.saved = attempt.saved;
  }

  async edit(phone, step) {
    const row = this.rowToChange(phone, step);
    if (!row) return;
    const { table, pick } = step;
    const [column, text] = [nth(TRACED[table], pick >> 2), `#${this.ledger.length}`];
    await this.attempt({ phone, table, id: row.id, column, text, replaces: row[column] }, () =>
      phone.app.write(table).update(row, { [column]: text }),
    );
  }

  async photograph(phone, step) {
    const row = this.rowToChange(phone, step);
    if (!row) return;
    const content = `#${this.ledger.length}`;
    await this.attempt({}, async () => {
      const path = await addPhoto(phone.app, this.farm, content);
      this.photos.push({ phone, path, content });
      const photos = [...(row.photos ?? []), path].slice(-4);
      const values = step.table === 'dogs' ? { photoUrl: path } : { photos };
      await phone.app.write(step.table).update(row, values);
    });
  }

  async remove(phone, step) {
    const row = this.rowToChange(phone, step);
    if (!row) return;
    this.deleted.add(row.id);
    await this.attempt({}, () => phone.app.write(step.table).remove(row.id));
  }

  async restore(phone, step) {
    const row = this.rowToChange(phone, step, true);
    if (row) await this.attempt({}, () => phone.app.write(step.table).restore(row.id));
  }

  async sync(phone, { fates = [] }) {
    phone.fates = [...fates];
    await phone.app.sync();
    phone.fates = [];
  }

  /** The user signs in again if need be, and saves any half-filled form that is offered back. */
  async restart(phone, { clockErrorHours }) {
    if (clockErrorHours !== undefined) phone.clockErrorMs = clockErrorHours * 3_600_000;
    if (phone.signedOut) phone.member = await this.server.signIn(phone.member.email);
    phone.signedOut = false;
    await phone.open();
    const { local, queue, row, write } = phone.app;
    for (const { key, kind, value } of local.drafts.list()) {
      if (kind === UPLOAD.name) continue;
      if (queue.hasInsertOf(key) || row(kind, key)) continue;
      const first = this.ledger.find(({ id }) => id === key);
      await this.attempt({ ...first }, () => write(kind).create(value));
    }
  }

  upgradeServer() {
    this.line.upgrade();
  }

  async upgradeApp(phone) {
    asIfPulledByFirstRelease(phone.values);
    await this.restart(phone, {});
  }

  fillStorage(phone, { freeBytes }) {
    phone.leaveFree(freeBytes);
  }

  async expireToken(phone) {
    await phone.member.api('POST', '/auth/sign-out');
    phone.signedOut = true;
  }

  async changeRole(phone, { role }) {
    if (phone.role === 'owner') return;
    const { owner, path } = this.farm;
    await owner.api('PATCH', `${path}/members/${phone.member.user.id}`, { role });
    phone.role = role;
  }

  async deliverLate(phone) {
    for (const deliver of phone.late.splice(0)) await deliver();
  }
}

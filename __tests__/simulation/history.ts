import fc from 'fast-check';

/** The Owner has two phones. The others start in these roles. */
export const PHONES = ['owner', 'owner', 'manager', 'worker'];

const often = (weight, arbitrary) => ({ weight, arbitrary });
const rarely = (arbitrary) => fc.oneof(often(4, fc.constant(null)), often(1, arbitrary));
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), phone: fc.nat(PHONES.length - 1), ...fields });

const table = fc.oneof(
  often(5, fc.constant('harvests')),
  often(3, fc.constant('digs')),
  often(3, fc.constantFrom('activities', 'dogs', 'plots', 'transactions')),
);
const withPhotos = fc.constantFrom('harvests', 'activities', 'dogs');
/** `killAt` counts the storage writes that still succeed. */
const write = (kind) => step(kind, { table, pick: fc.nat(11), killAt: rarely(fc.nat(2)) });
const requestFate = fc.oneof(
  often(6, fc.constant('arrives')),
  often(5, fc.constantFrom('lost', 'replyLost', 'late', 'serverError', 'saveMeanwhile')),
);

const anyStep = fc.oneof(
  often(6, write('save')),
  often(6, write('edit')),
  often(4, write('weigh')),
  often(3, step('photograph', { table: withPhotos, pick: fc.nat(11), killAt: rarely(fc.nat(3)) })),
  often(2, write('remove')),
  often(1, write('restore')),
  often(6, step('sync', { fates: fc.array(requestFate, { maxLength: 3 }) })),
  often(3, step('sync', { killAt: fc.nat(6) })),
  often(1, step('restart', { clockErrorHours: fc.constantFrom(0, -1, 1, -24 * 400, 24 * 400) })),
  often(1, step('fillStorage', { freeBytes: fc.constantFrom(0, 300, 1500, Infinity) })),
  often(1, step('expireToken')),
  often(1, step('changeRole', { role: fc.constantFrom('manager', 'worker', 'viewer') })),
  often(1, step('deliverLate')),
  often(1, fc.oneof(step('upgradeServer'), step('upgradeApp'))),
);

export const history = fc.array(anyStep, { maxLength: 50, size: 'max' });

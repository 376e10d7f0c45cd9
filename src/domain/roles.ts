import type { Table } from './rows';

export const ROLES = ['owner', 'manager', 'worker', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

/** Plots, dogs, types, accounts and farm settings. */
export const manages = (role: Role): boolean => role === 'owner' || role === 'manager';

export const canRead = (role: Role, table: Table): boolean =>
  table !== 'transactions' || manages(role);

export const canCreate = (role: Role, table: Table): boolean =>
  manages(role) || (role === 'worker' && (table === 'harvests' || table === 'activities'));

export const canChange = (
  member: { role: Role; userId: string },
  table: Table,
  row: { createdBy: string },
): boolean =>
  manages(member.role) || (canCreate(member.role, table) && row.createdBy === member.userId);

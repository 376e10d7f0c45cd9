import { ROLES, type Role } from './declaration';
import { declarationOf, type Table } from './rows';

export { ROLES, type Role };

export const isAtLeast = (role: Role, least: Role): boolean =>
  ROLES.indexOf(role) <= ROLES.indexOf(least);

/** Plots, dogs, types, accounts and farm settings. */
export const manages = (role: Role): boolean => isAtLeast(role, 'manager');

export const canRead = (role: Role, table: Table): boolean =>
  isAtLeast(role, declarationOf(table).readers);

export const canCreate = (role: Role, table: Table): boolean =>
  isAtLeast(role, declarationOf(table).writers);

export const canChange = (
  member: { role: Role; userId: string },
  table: Table,
  row: { createdBy: string },
): boolean =>
  manages(member.role) || (canCreate(member.role, table) && row.createdBy === member.userId);

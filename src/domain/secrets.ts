import { manages, type Role } from './roles';
import { byTable, declarationOf, fieldsOf, TABLES, type Table } from './rows';

export const SECRETS = byTable((table) =>
  fieldsOf(table).flatMap(([column, { secret }]) => (secret ? [column] : [])),
);

export const TABLES_WITH_SECRETS = TABLES.filter((table) => SECRETS[table].length > 0);

interface Rights {
  role: Role;
  seesPositions?: boolean | undefined;
}

/** Owners and Managers always see where others dug. */
export const hidesPositions = ({ role, seesPositions }: Rights): boolean =>
  seesPositions === false && !manages(role);

/** Whether this row's secret fields read as null for the member. The database has the same rule. */
export function isHiddenFrom(
  member: Rights & { userId: string },
  table: Table,
  row: { createdBy: string },
): boolean {
  const { secretsOf = 'createdBy' } = declarationOf(table);
  const owner = (row as Record<string, unknown>)[secretsOf] ?? row.createdBy;
  return hidesPositions(member) && owner !== member.userId;
}

import { manages, type Role } from './roles';

interface Rights {
  role: Role;
  seesPositions?: boolean | undefined;
}

/** Owners and Managers always see where others dug. */
export const hidesPositions = ({ role, seesPositions }: Rights): boolean =>
  seesPositions === false && !manages(role);

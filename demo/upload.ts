import { randomUUID } from 'node:crypto';

import type { Farm, Invite } from '@/domain/farm';
import { LIMITS } from '@/domain/limits';
import { ROLES, type Role } from '@/domain/roles';
import { TABLES } from '@/domain/rows';
import { toWire, type PushReply } from '@/domain/wire';

import type { FarmRows } from './generate';
import { FARM } from './plan';
import type { ServerProcess } from './serverProcess';

export type Crew = Record<Role, Awaited<ReturnType<ServerProcess['signIn']>>>;

export const emailOf = (role: Role, domain = 'example.com'): string => `${role}@${domain}`;

/** Creates the farm with a member in each role, who then send their rows as a phone would. */
export async function uploadFarm(
  server: ServerProcess,
  rows: FarmRows,
  { domain, name = FARM.name }: { domain?: string; name?: string },
) {
  const owner = await server.signIn(emailOf('owner', domain));
  const farm = await owner.api<Farm>('POST', '/farms', { ...FARM, name, id: randomUUID() });
  const crew = { owner } as Crew;
  for (const role of ROLES.slice(1)) {
    crew[role] = await server.signIn(emailOf(role, domain));
    const { code } = await owner.api<Invite>('POST', `/farms/${farm.id}/invites`, { role });
    await crew[role].api('POST', '/invites/accept', { code });
  }

  // In slices, so that the server numbers the rows roughly by date, as it does in real use.
  for (const table of TABLES) {
    for (let start = 0; start < rows[table].length; start += LIMITS.batch) {
      const slice = rows[table].slice(start, start + LIMITS.batch);
      for (const role of new Set(slice.map(({ by }) => by))) {
        const changes = slice.flatMap(({ by, ...row }) =>
          by === role ? { id: randomUUID(), table, op: 'insert', payload: toWire(row) } : [],
        );
        const { api } = crew[role];
        const { results } = await api<PushReply>('POST', `/farms/${farm.id}/changes`, { changes });
        const refused = results.find(({ status }) => status !== 200);
        if (refused) throw new Error(`A row of ${table} was refused: ${refused.message}`);
      }
    }
  }
  return { farm, crew };
}

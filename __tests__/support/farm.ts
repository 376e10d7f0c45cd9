import { randomUUID } from 'node:crypto';

/** About a hectare of level ground. */
export const PLOT_A = [
  { lat: 40.14, lng: -0.82 },
  { lat: 40.14, lng: -0.8188 },
  { lat: 40.1409, lng: -0.8188 },
  { lat: 40.1409, lng: -0.82 },
];

export const aHarvest = (values = {}) => ({
  id: randomUUID(),
  occurredAt: Date.now(),
  weightG: 85,
  grade: 'first',
  species: 'Tuber melanosporum',
  ...values,
});

/** A new farm with its Owner, and ways to fill and inspect it through the API. */
export async function createFarm(server, settings = {}) {
  const owner = await server.signIn();
  const farm = await owner.api('POST', '/farms', {
    id: randomUUID(),
    name: 'North Oaks',
    timeZone: 'Europe/Madrid',
    ...settings,
  });
  const path = `/farms/${farm.id}`;
  const iso = (value) => (typeof value === 'number' ? new Date(value).toISOString() : value);

  return {
    ...farm,
    owner,
    path,
    async join(role, email = undefined) {
      const member = await server.signIn(email);
      const { code } = await owner.api('POST', `${path}/invites`, { role });
      await member.api('POST', '/invites/accept', { code });
      return member;
    },
    /** Inserts rows and returns their ids. */
    async add(table, rows, member = owner) {
      const changes = rows.map((row) => ({
        id: randomUUID(),
        table,
        op: 'insert',
        payload: { id: randomUUID(), ...row, occurredAt: iso(row.occurredAt) },
      }));
      for (let start = 0; start < changes.length; start += 500) {
        const batch = { changes: changes.slice(start, start + 500) };
        const { results } = await member.api('POST', `${path}/changes`, batch);
        const refused = results.find(({ status }) => status !== 200);
        if (refused) throw new Error(refused.message);
      }
      return changes.map(({ payload }) => payload.id);
    },
    /** What the server holds, oldest first, deleted rows included. */
    async rows(table) {
      const rows = [];
      for (let page = { more: true, cursor: '' }; page.more;) {
        page = await owner.api('GET', `${path}/changes?table=${table}&since=${page.cursor}`);
        rows.push(...page.changes[table]);
      }
      return rows.sort((a, b) => a.ordinal - b.ordinal);
    },
  };
}

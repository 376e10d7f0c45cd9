import { within, type Storage } from './device';

/**
 * Where a user's data from this server lies. Two servers may give out the same user id, as a copy
 * of a database does, so the first keeps the plain place and any other gets one of its own.
 */
export async function storageFor(storage: Storage, server: string, userId: string) {
  const apart = within(storage, `server/${encodeURIComponent(server)}/`);
  const key = `user/${userId}/server`;
  const [[first], [keptApart]] = await Promise.all([storage.read([key]), apart.read([key])]);
  const place = keptApart || (first && first !== server) ? apart : storage;
  const claimed = place === apart ? keptApart : first;
  // A full device still opens, and the place is claimed at a later start.
  if (!claimed) await place.write([[key, server]]).catch(() => undefined);
  return place;
}

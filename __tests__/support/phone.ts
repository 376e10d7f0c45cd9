import { randomUUID } from 'node:crypto';

import { LocalData } from '@/db/localData';
import { createRepository } from '@/db/repository';
import { createApi } from '@/services/api';
import { createSyncer } from '@/sync/syncer';

import { memoryFiles } from './memoryFiles';
import { memoryStorage } from './memoryStorage';

/** The app's real data and sync code, on a fake storage, clock and network switch. */
export async function openPhone(server, farm, member, options = {}) {
  const { storage = memoryStorage(), clockErrorMs = 0, timeoutMs = 60_000 } = options;
  const { now = () => Date.now() + clockErrorMs, files = memoryFiles() } = options;
  const device = { storage, files, now, newId: randomUUID };
  const local = await LocalData.open(device, member.user.id);
  const view = local.openFarm(farm.id, farm.timeZone);
  await view.refresh();
  const { baseUrl, fetch } = server;

  const phone = {
    storage,
    files,
    local,
    view,
    queue: local.queue,
    online: options.online ?? true,
    write: (table) => createRepository(local, view, table),
    rows: (table) => view.table(table).live(),
    row: (table, id) => view.table(table).get(id),
    sync: createSyncer({
      local,
      api: createApi({ baseUrl, fetch, timeoutMs, token: member.token }),
      isOnline: () => phone.online,
      farmIds: () => [farm.id],
    }),
    /** Kills the app and opens it again, perhaps as someone else. */
    restart: (as = member) =>
      openPhone(server, farm, as, { ...options, storage, files, online: phone.online }),
  };
  return phone;
}

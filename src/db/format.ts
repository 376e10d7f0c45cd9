import type { Storage } from './device';

const FORMAT_VERSION = 1;
const KEY = 'format';

export class NewerFormatError extends Error {}

/** Migrations from earlier formats belong here. Data from a later one is left untouched. */
export async function ensureFormat(storage: Storage): Promise<void> {
  const [stored] = await storage.read([KEY]);
  if (!stored) await storage.write([[KEY, String(FORMAT_VERSION)]]);
  else if (Number(stored) > FORMAT_VERSION) throw new NewerFormatError();
}

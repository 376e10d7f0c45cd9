import type { Storage } from './device';

const FORMAT_VERSION = 2;
const KEY = 'format';

export class NewerFormatError extends Error {}

/**
 * Format 1 is a subset of format 2, whose number only keeps earlier apps from what they cannot
 * read. Data from a later format is left untouched.
 */
export async function ensureFormat(storage: Storage): Promise<void> {
  const [stored] = await storage.read([KEY]);
  if (Number(stored) > FORMAT_VERSION) throw new NewerFormatError();
  if (Number(stored) === FORMAT_VERSION) return;
  // A full device still opens, and gets the number at a later start.
  await storage.write([[KEY, String(FORMAT_VERSION)]]).catch(() => undefined);
}

import { openInMemory } from '../../server/database/embedded';
import { openPostgres } from '../../server/database/postgres';
import { createScratchDatabase, POSTGRES_URL } from './scratchDatabase';

export async function openTestDatabase() {
  if (!POSTGRES_URL) return openInMemory();
  const scratch = await createScratchDatabase();
  const database = await openPostgres(scratch.url);
  return { ...database, close: () => database.close().then(scratch.drop) };
}

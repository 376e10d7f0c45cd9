import { existsSync } from 'node:fs';

import { pino } from 'pino';

import { createApp } from './app';
import { createMailer } from './auth/mailer';
import { openEmbedded } from './database/embedded';
import { openPostgres } from './database/postgres';
import { listen } from './listen';
import { WEB_DIR } from './paths';
import { StartupError, type Settings } from './settings';

function openDatabase({ DATABASE_URL, DATA_DIR }: Settings) {
  const opening = DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(DATA_DIR);
  return opening.catch((error: NodeJS.ErrnoException) => {
    if (error instanceof StartupError) throw error;
    const reason = (error.cause instanceof Error ? error.cause : error).message || error.code;
    throw new StartupError(`Cannot open ${DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR'}: ${reason}.`);
  });
}

export async function startServer(settings: Settings) {
  const database = await openDatabase(settings);
  const services = { database, settings, mailer: createMailer(settings), log: pino() };
  const app = createApp(services, existsSync(WEB_DIR) ? WEB_DIR : undefined);
  const http = await listen(app.fetch, settings).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  return {
    url: http.url,
    async stop() {
      await http.close();
      await database.close();
    },
  };
}

import { existsSync } from 'node:fs';

import { pino } from 'pino';

import { createApp } from './app';
import { createMailer } from './auth/mailer';
import { keepBackups } from './backup/keeper';
import { upgraded } from './database/database';
import { connectEmbedded } from './database/embedded';
import type { Answer } from './database/folderLock';
import { connectPostgres } from './database/postgres';
import { settleImports } from './import/undo';
import { listen } from './listen';
import { WEB_DIR } from './paths';
import { purge } from './routes/farms';
import { StartupError, type Settings } from './settings';

/** Turns any failure into one line for the operator. */
export const explainFailure =
  (what: string) =>
  (error: Error): never => {
    if (error instanceof StartupError) throw error;
    const cause: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
    throw new StartupError(
      `${what}: ${cause.message || cause.code || 'check who owns its files'}.`,
    );
  };

/** Longer than a push waits behind the largest import. */
const QUERY_PATIENCE_MS = 180_000;

/** Pushes are most of the writes, and take nobody's access away. */
const mayRemoveAccess = ({ method, url }: Request) => method !== 'GET' && !url.includes('/changes');

export async function startServer(settings: Settings) {
  const { DATABASE_URL, DATA_DIR } = settings;
  const log = pino();
  const cannotOpen = explainFailure(`Cannot open ${DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR'}`);
  let backUpNow: Answer = () => Promise.reject(new Error('The server is still starting.'));

  const engine = DATABASE_URL
    ? connectPostgres(DATABASE_URL, QUERY_PATIENCE_MS)
    : await connectEmbedded(DATA_DIR, (file) => backUpNow(file)).catch(cannotOpen);
  try {
    const database = await upgraded(engine).catch(cannotOpen);
    const backups = await keepBackups(engine, settings, log).catch(
      explainFailure('Cannot repeat the removals in BACKUP_DIR'),
    );
    backUpNow = backups.backUpNow;
    await settleImports(database, log);
    const services = { database, settings, mailer: createMailer(settings), log };
    void purge(services);
    const app = createApp(services, existsSync(WEB_DIR) ? WEB_DIR : undefined);
    const http = await listen(async (request, bindings) => {
      const response = await app.fetch(request, bindings);
      if (response.ok && mayRemoveAccess(request)) await backups.logRemovals();
      return response;
    }, settings);
    return {
      url: http.url,
      async stop() {
        backups.stop();
        await http.close();
        await engine.close();
      },
    };
  } catch (error) {
    await engine.close();
    throw error;
  }
}

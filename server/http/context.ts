import type { Logger } from 'pino';

import type { Mailer } from '../auth/mailer';
import type { Database } from '../database/database';
import type { Settings } from '../settings';

export interface Services {
  database: Database;
  mailer: Mailer;
  settings: Settings;
  log: Logger;
}

export interface SignedIn {
  Variables: { userId: string };
}

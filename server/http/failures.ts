import type { Context } from 'hono';
import type { Logger } from 'pino';

import { Unavailable } from '../database/engine';
import { Refusal } from './refusal';

const STATUS = { databaseDown: 503, serverFull: 507 } as const;
const OUTAGES = {
  databaseDown: 'The database cannot be reached',
  serverFull: 'The disk is nearly full: writes are refused until there is room',
};

/** Every phone keeps trying through an outage, and the log may be on the disk that is full. */
const OUTAGE_LOGGED_EVERY_MS = 60_000;

export function answerFailures(log: Logger): (error: Error, c: Context) => Response {
  let quietUntil = 0;
  return (error, c) => {
    if (error instanceof Refusal) return c.json(error.body, error.status);
    // A failed query's own message quotes its parameters, positions among them.
    const { name, message } = error.cause instanceof Error ? error.cause : error;
    if (!(error instanceof Unavailable)) {
      // An upload that a weak signal cut off is no fault of the server's.
      const wasCut = message === 'aborted' && c.req.raw.signal.aborted;
      if (!wasCut) log.error({ method: c.req.method, name, message }, 'A request failed');
      return c.json(new Refusal(500, 'serverError').body, 500);
    }
    if (Date.now() >= quietUntil) {
      quietUntil = Date.now() + OUTAGE_LOGGED_EVERY_MS;
      log.error({ message }, OUTAGES[error.reason]);
    }
    const refusal = new Refusal(STATUS[error.reason], error.reason);
    return c.json(refusal.body, refusal.status);
  };
}

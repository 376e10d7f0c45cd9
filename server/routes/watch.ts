import { setTimeout as sleep } from 'node:timers/promises';

import { Hono } from 'hono';
import { stream } from 'hono/streaming';

import type { Marks } from '@/domain/wire';

import type { Database } from '../database/database';
import type { Services, SignedIn } from '../http/context';
import type { Bindings } from '../listen';

/** Asking sees the writes of every server, and works behind a pooler where LISTEN does not. */
const ASK_EVERY_MS = 400;
/** Well within the app's patience with a silent line, and that of most proxies. */
const HEARTBEAT_MS = 20_000;
const HOLD_MS = 10 * 60_000;

/** One query serves everyone who is waiting, and none is made while nobody is. */
function sharedReader(database: Database) {
  let round: { userIds: Set<string>; marks: Promise<Map<string, Marks>> } | null = null;
  return async (userId: string) => {
    if (!round) {
      const userIds = new Set<string>();
      const marks = sleep(ASK_EVERY_MS).then(() => {
        round = null;
        return database.marksOf([...userIds]);
      });
      round = { userIds, marks };
    }
    round.userIds.add(userId);
    return (await round.marks).get(userId);
  };
}

/** Answers when the caller's marks are no longer the ones sent, and sends spaces until then. */
export function watchRoutes({ database }: Services) {
  const nextMarks = sharedReader(database);
  return new Hono<SignedIn & { Bindings: Partial<Bindings> }>().get('/farms/watch', (c) => {
    const { entries = '', team = '' } = c.req.query();
    const stopping = (c.env as Partial<Bindings> | undefined)?.stopping;
    c.header('Content-Type', 'application/json');
    // Compression, or nginx's buffer, would hold the spaces back.
    c.header('Cache-Control', 'no-store, no-transform');
    c.header('X-Accel-Buffering', 'no');
    return stream(c, async (reply) => {
      const until = Date.now() + HOLD_MS;
      let beatAt = Date.now() + HEARTBEAT_MS;
      let marks: Marks | undefined = { entries, team };
      while (marks?.entries === entries && marks.team === team && Date.now() < until) {
        if (reply.aborted || stopping?.aborted) break;
        if (Date.now() >= beatAt) {
          beatAt += HEARTBEAT_MS;
          await reply.write(' ');
        }
        marks = await nextMarks(c.get('userId')).catch(() => undefined);
      }
      await reply.write(JSON.stringify(marks ?? null));
    });
  });
}

import { Hono } from 'hono';
import * as v from 'valibot';

import { unpackRows, withBlanks, type Columns } from '@/domain/columns';
import { declarationOf, TABLES, type Table } from '@/domain/rows';
import { uuid } from '@/domain/values';
import { MAX_RECEIPTS, toWire } from '@/domain/wire';

import { callerOf, readFarm } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { idParam, readBody, validated } from '../http/input';
import { historyOf } from '../sync/history';
import { pull, SHORT_PAGE_VERSIONS } from '../sync/pull';
import { push } from '../sync/push';
import { pushBody } from '../sync/pushBody';

const pullQuery = v.object({
  since: v.optional(v.string(), ''),
  receipt: v.pipe(
    v.optional(v.string(), ''),
    v.transform((receipts) => receipts.split(',')),
    v.maxLength(MAX_RECEIPTS, 'tooMany'),
  ),
  table: v.optional(
    v.pipe(
      v.string(),
      v.transform((tables) => tables.split(',')),
      v.array(v.picklist(TABLES)),
    ),
  ),
  maxBytes: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))),
  device: v.optional(uuid),
  format: v.optional(v.picklist(['rows', 'columns']), 'rows'),
  blanks: v.optional(v.literal('omit')),
});

export function changeRoutes(services: Services) {
  const { database } = services;
  const pageVersions = database.hasOneConnection ? SHORT_PAGE_VERSIONS : undefined;
  return new Hono<SignedIn>()
    .get('/farms/:farmId/changes', async (c) => {
      const { format, blanks, ...query } = validated(pullQuery, c.req.query());
      const page = await readFarm(database, c, 'viewer', (access) =>
        pull(access, query, pageVersions),
      );
      const farmId = c.req.param('farmId');
      function asAsked(table: Table, columns: Columns) {
        if (format === 'columns') return blanks ? columns : withBlanks(table, columns);
        return unpackRows(table, columns).map((row) => ({ ...toWire(row), farmId }));
      }
      const changes = Object.entries(page.changes).map(
        ([table, columns]) => [table, asAsked(table as Table, columns)] as const,
      );
      return c.json({ ...page, changes: Object.fromEntries(changes) });
    })
    .get('/farms/:farmId/history/:table/:rowId', async (c) => {
      const table = validated(v.picklist(TABLES), c.req.param('table'));
      const { readers } = declarationOf(table);
      const id = idParam(c, 'rowId');
      return c.json(await readFarm(database, c, readers, (access) => historyOf(access, table, id)));
    })
    .post('/farms/:farmId/changes', async (c) => {
      // Taken before the wait for the farm's lock, which is no part of the device's clock error.
      const receivedAt = Date.now();
      const body = await readBody(c, pushBody);
      const reply = await push(services, callerOf(c), body, receivedAt);
      if (c.req.query('results') !== 'exceptions') return c.json(reply);
      return c.json({ ...reply, results: reply.results.filter(({ code }) => code) });
    });
}

import { ReadableStream as NodeStream } from 'node:stream/web';

import { and, desc, eq, gt } from 'drizzle-orm';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { streamSSE } from 'hono/streaming';
import * as v from 'valibot';

import { DATE_ORDERS, DESTINATIONS, importLimits } from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import { storableText } from '@/domain/values';

import { exportFarm } from '../archive/exportFarm';
import { imports } from '../database/importSchema';
import { callerOf, readFarm, whileRightsHold } from '../http/access';
import type { Services, SignedIn } from '../http/context';
import { answerFailures } from '../http/failures';
import { idParam, validated } from '../http/input';
import { Refusal } from '../http/refusal';
import { applyPlan, previewPlan } from '../import/applyPlan';
import { farmFacts } from '../import/farmFacts';
import { planInWorker } from '../import/inWorker';
import { pastLimit } from '../import/outcomes';
import type { Upload } from '../import/planFile';
import { readingSteps, type OnProgress } from '../import/steps';
import { undoImport } from '../import/undo';
import { takeTurnsByKey } from '../turns';

export const IMPORTS_PATH = '/farms/:farmId/imports';

const LISTED = 50;
/** Each file in hand holds memory and, while it is read, a core. */
const FILES_PER_USER = 4;

const fieldsTo = <Schema extends v.GenericSchema>(value: Schema) =>
  v.optional(v.pipe(v.string(), v.parseJson(), v.record(v.string(), value)));

const importQuery = v.object({
  into: v.picklist(DESTINATIONS),
  name: v.pipe(
    v.optional(v.string(), ''),
    v.transform((name) => storableText(name.slice(-LIMITS.shortText))),
  ),
  preview: v.optional(v.picklist(['0', '1', 'false', 'true'])),
  type: v.optional(v.string()),
  sheet: v.optional(v.string()),
  columns: fieldsTo(v.nullable(v.string())),
  fill: fieldsTo(v.union([v.string(), v.number(), v.boolean()])),
  dates: v.optional(v.picklist(DATE_ORDERS)),
  decimal: v.optional(v.picklist(['.', ','])),
  unit: v.optional(v.picklist(['g', 'kg'])),
  crs: v.optional(v.pipe(v.string(), v.regex(/^(EPSG:)?\d{4,5}$/i))),
  parcels: v.optional(v.pipe(v.string(), v.regex(/^[\d,-]*$/))),
});

async function readUpload(c: Context<SignedIn, string>, maxSize: number): Promise<Uint8Array> {
  let bytes = new Uint8Array();
  const onError = () => Promise.reject(pastLimit(maxSize, 'bytes'));
  await bodyLimit({ maxSize, onError })(c, async () => {
    bytes = new Uint8Array(await c.req.arrayBuffer());
  });
  return bytes;
}

export function importRoutes({ database, settings, log }: Services) {
  // A farm's imports take turns, so that two of one file cannot each add half of it.
  const inTurn = takeTurnsByKey(1);
  const inHand = new Map<string, number>();
  const answerFailure = answerFailures(log);
  const memberOf = (c: Context<SignedIn>) => ({ database, settings, ...callerOf(c) });

  function holdFile(userId: string): () => void {
    const held = inHand.get(userId) ?? 0;
    if (held >= FILES_PER_USER) throw new Refusal(429, 'importRunning');
    inHand.set(userId, held + 1);
    return () => {
      const left = (inHand.get(userId) ?? 1) - 1;
      if (left > 0) inHand.set(userId, left);
      else inHand.delete(userId);
    };
  }

  /** Answers with the work's report, after events of its progress if the caller takes those. */
  async function reported(c: Context<SignedIn>, work: (onProgress: OnProgress) => Promise<object>) {
    if (!c.req.header('Accept')?.includes('text/event-stream')) return c.json(await work(() => {}));
    return streamSSE(c, async (stream) => {
      const send = (data: object) => stream.writeSSE({ data: JSON.stringify(data) });
      await work((progress) => void send({ progress })).then(
        (report) => send({ report }),
        async (error: Error) => send((await answerFailure(error, c).json()) as object),
      );
    });
  }

  const run = (c: Context<SignedIn>, upload: Upload, isPreview: boolean, onProgress: OnProgress) =>
    inTurn(callerOf(c).farmId, async () => {
      const member = memberOf(c);
      const plan = await planInWorker(
        upload,
        await readingSteps(member)(farmFacts),
        c.req.raw.signal,
      );
      if (isPreview) return previewPlan(member, plan);
      return whileRightsHold(member.farmId, () => applyPlan(member, upload, plan, onProgress));
    });

  return new Hono<SignedIn>()
    .post(IMPORTS_PATH, async (c) => {
      await readFarm(database, c, 'manager', async () => {});
      const { into, name, preview, ...choices } = validated(importQuery, c.req.query());
      const isPreview = preview === '1' || preview === 'true';
      const release = holdFile(c.get('userId'));
      const bytes = await readUpload(c, importLimits(into).bytes).catch((error: unknown) => {
        release();
        throw error;
      });
      return reported(c, (onProgress) =>
        run(c, { into, name, bytes, choices }, isPreview, onProgress).finally(release),
      );
    })
    .get(IMPORTS_PATH, async (c) => {
      const { id, name, into, added, createdAt, undoneAt, settled } = imports;
      const past = await readFarm(database, c, 'manager', ({ tx, farmId }) =>
        tx
          .select({ id, name, into, added, createdAt, undoneAt, settled })
          .from(imports)
          .where(and(eq(imports.farmId, farmId), gt(added, 0)))
          .orderBy(desc(createdAt))
          .limit(LISTED),
      );
      return c.json({ imports: past });
    })
    .delete(`${IMPORTS_PATH}/:importId`, async (c) => {
      const [member, id] = [memberOf(c), idParam(c, 'importId')];
      await readFarm(database, c, 'manager', async () => {});
      return reported(c, (onProgress) =>
        inTurn(member.farmId, () =>
          whileRightsHold(member.farmId, () => undoImport(member, id, onProgress)),
        ),
      );
    })
    .get('/farms/:farmId/export', async (c) => {
      await readFarm(database, c, 'owner', async () => {});
      const member = memberOf(c);
      const release = holdFile(member.userId);
      const zip = await inTurn(member.farmId, () =>
        exportFarm(readingSteps(member), c.req.raw.signal),
      ).finally(release);
      return c.body(NodeStream.from(zip) as ReadableStream, 200, {
        'Content-Type': 'application/zip',
        'Content-Disposition': 'attachment; filename="farm.zip"',
      });
    });
}

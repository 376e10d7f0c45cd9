import * as v from 'valibot';

import { TABLES } from '@/domain/rows';
import { CURSOR, OPS } from '@/domain/wire';

// The shapes of what the device stores. Each is checked as it is read, and other keys pass.

/** Undefined for a record that is missing or damaged. */
export function readStored<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null | undefined,
): v.InferOutput<Schema> | undefined {
  const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return success ? output : undefined;
}

export const storedDeviceId = v.pipe(v.string(), v.uuid());

export const storedChange = v.looseObject({
  key: v.pipe(v.string(), v.regex(/^\d{15}-/)),
  id: v.pipe(v.string(), v.uuid()),
  farmId: v.pipe(v.string(), v.uuid()),
  table: v.picklist(TABLES),
  op: v.picklist(OPS),
  payload: v.looseObject({ id: v.string() }),
  base: v.optional(v.looseObject({})),
  updatedAt: v.pipe(v.number(), v.finite()),
  state: v.picklist(['waiting', 'refused', 'conflict']),
  attempts: v.number(),
  lastError: v.nullable(v.looseObject({ code: v.string() })),
});

export const storedDraft = v.looseObject({
  key: v.string(),
  farmId: v.string(),
  kind: v.string(),
  value: v.looseObject({}),
});

export const storedManifest = v.looseObject({
  cursor: v.pipe(v.string(), v.regex(CURSOR)),
  /** Whether the last pull reached the end. */
  complete: v.boolean(),
  /** Each chunk's name, with a mark that changes whenever it is rewritten. */
  chunks: v.record(v.string(), v.string()),
  /** The tables that later releases added have not been pulled from their start. */
  release: v.optional(v.number(), 1),
  serverRelease: v.optional(v.number(), 1),
  /** For want of space, large tables' rows from before this instant are left out. */
  keepsFrom: v.optional(v.number()),
});

export const storedChunk = v.record(
  v.string(),
  v.union([
    v.custom(Array.isArray),
    v.looseObject({ values: v.custom(Array.isArray), at: v.custom(Array.isArray) }),
  ]),
);

/** What it takes to word a farm's entries once the farm is gone. */
export const storedFarm = v.object({
  key: v.string(),
  name: v.string(),
  timeZone: v.string(),
  currency: v.string(),
});

export const storedIds = v.array(v.string());

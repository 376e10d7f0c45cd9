import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { Context } from 'hono';
import * as v from 'valibot';

import { LIMITS } from '@/domain/limits';
import { problemOf } from '@/domain/problems';
import { uuid } from '@/domain/values';

import { Refusal } from './refusal';

export function validated<Schema extends v.GenericSchema>(schema: Schema, input: unknown) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new Refusal(422, problemOf(result.issues[0]));
  return result.output;
}

/** Asked before parsing, which would spend most of a second on megabytes of brackets. */
function isTooDeep(json: string): boolean {
  let depth = 0;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const mark = json[at];
    if (mark === '"') inText = !inText;
    else if (inText) at += Number(mark === '\\');
    else if (mark === ']' || mark === '}') depth--;
    else if ((mark === '[' || mark === '{') && ++depth > LIMITS.nesting) return true;
  }
  return false;
}

function parsed(json: string): unknown {
  if (isTooDeep(json)) throw new Refusal(400, 'tooDeep');
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal(400, 'notJson');
  }
}

async function bodyText(c: Context): Promise<string> {
  if (c.req.header('content-encoding') !== 'gzip') return c.req.text();
  const unpacking = promisify(gunzip)(await c.req.arrayBuffer(), {
    maxOutputLength: LIMITS.bodyBytes,
  });
  return unpacking.then(String, (error) => {
    throw error instanceof RangeError ? new Refusal(413, 'tooLarge') : new Refusal(400, 'notJson');
  });
}

export async function readBody<Schema extends v.GenericSchema>(c: Context, schema: Schema) {
  return validated(schema, parsed(await bodyText(c)));
}

export function idParam(c: Context, name: string): string {
  const result = v.safeParse(uuid, c.req.param(name));
  if (!result.success) throw new Refusal(404, 'notFound');
  return result.output;
}

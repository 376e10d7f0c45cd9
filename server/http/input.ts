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

function isTooDeep(value: unknown, allowed: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return allowed === 0 || Object.values(value).some((inner) => isTooDeep(inner, allowed - 1));
}

export async function readBody<Schema extends v.GenericSchema>(c: Context, schema: Schema) {
  const body = await c.req.json<unknown>().catch((error: unknown) => {
    throw error instanceof SyntaxError ? new Refusal(400, 'notJson') : error;
  });
  if (isTooDeep(body, LIMITS.nesting)) throw new Refusal(400, 'tooDeep');
  return validated(schema, body);
}

export function idParam(c: Context, name: string): string {
  const result = v.safeParse(uuid, c.req.param(name));
  if (!result.success) throw new Refusal(404, 'notFound');
  return result.output;
}

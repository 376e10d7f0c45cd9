import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { CODE_MINUTES } from '@/domain/account';

import { signInCodes } from '../database/accountSchema';
import type { Queries } from '../database/database';
import { digest, randomCode } from './secrets';

const MAX_TRIES = 5;

/** Replaces any earlier code for the address. */
export async function issueCode(tx: Queries, email: string): Promise<string> {
  const code = randomCode('0123456789', 6);
  const fresh = {
    codeHash: digest(`${email} ${code}`),
    tries: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_MINUTES})`,
  };
  await tx.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
  await tx
    .insert(signInCodes)
    .values({ emailHash: digest(email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
  return code;
}

/** Reports a wrong code rather than throwing, so that the try it used is committed. */
export async function redeemCode(tx: Queries, email: string, code: string): Promise<boolean> {
  const forEmail = eq(signInCodes.emailHash, digest(email));
  const [issued] = await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forEmail, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, sql`now()`)))
    .returning();
  if (issued?.codeHash !== digest(`${email} ${code}`)) return false;
  await tx.delete(signInCodes).where(forEmail);
  return true;
}

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { CODE_MINUTES } from '@/domain/account';

import { signInCodes } from '../database/accountSchema';
import type { Queries } from '../database/database';
import { digest, randomCode } from './secrets';

export const MAX_TRIES = 5;
export const SHORT_CODE = 6;
/** Too long to guess, so it needs no limit on tries that a stranger could use up. */
export const LONG_CODE = 12;

/** Replaces any earlier code for the address. */
export async function issueCode(tx: Queries, email: string, digits: number): Promise<string> {
  const code = randomCode('0123456789', digits);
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
export async function redeemCode(tx: Queries, email: string, code: string) {
  const forEmail = eq(signInCodes.emailHash, digest(email));
  const [issued] = await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forEmail, gt(signInCodes.expiresAt, sql`now()`)))
    .returning();
  if (!issued) return 'wrong';
  const triesLeft = code.length === LONG_CODE ? Infinity : MAX_TRIES - issued.tries;
  if (triesLeft < 0 || issued.codeHash !== digest(`${email} ${code}`)) {
    return triesLeft > 0 ? 'wrong' : 'spent';
  }
  await tx.delete(signInCodes).where(forEmail);
  return 'right';
}

import { isIPv6 } from 'node:net';

import type { HttpBindings } from '@hono/node-server';
import { lt, sql } from 'drizzle-orm';
import type { Context } from 'hono';

import { digest } from '../auth/secrets';
import { rateLimits } from '../database/accountSchema';
import type { Services } from './context';
import { Refusal } from './refusal';

/** Tries allowed in an hour. An address gets enough for a crew of twenty with cold thumbs. */
const ALLOWED = {
  sendCode: { subject: 10, address: 200 },
  tryCode: { subject: 20, address: 400 },
  tryInvite: { subject: 20, address: 200 },
};

function clientAddress(c: Context, { settings }: Services): string {
  // A public server sits behind the proxy that gives it https; earlier entries can be forged.
  const hops = settings.PROXY_HOPS ?? (settings.PUBLIC_URL ? 1 : 0);
  const forwarded = hops > 0 ? c.req.header('x-forwarded-for')?.split(',').at(-hops) : undefined;
  const socket = (c.env as HttpBindings | undefined)?.incoming.socket;
  return forwarded?.trim() ?? socket?.remoteAddress ?? '';
}

/** One IPv6 subscriber has a whole /64 to pick addresses from. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':'));
  const groups = [
    ...head,
    ...Array<string>(Math.max(0, 8 - head.length - tail.length)).fill(''),
    ...tail,
  ];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group || '0', 16))
    .join(':');
}

/** Counts one try, by the caller's address and by `subject`, in the database that servers share. */
export async function spendTry(
  services: Services,
  c: Context,
  action: keyof typeof ALLOWED,
  subject: string,
): Promise<void> {
  const counters = [
    [`address ${networkOf(clientAddress(c, services))}`, ALLOWED[action].address],
    [`subject ${subject}`, ALLOWED[action].subject],
  ] as const;
  await services.database.asGate((tx) =>
    tx.delete(rateLimits).where(lt(rateLimits.expiresAt, sql`now()`)),
  );
  for (const [key, allowed] of counters) {
    const [counter] = await services.database.asGate((tx) =>
      tx
        .insert(rateLimits)
        .values({
          keyHash: digest(`${action} ${key}`),
          count: 1,
          expiresAt: sql`now() + interval '1 hour'`,
        })
        .onConflictDoUpdate({
          target: rateLimits.keyHash,
          set: { count: sql`${rateLimits.count} + 1` },
        })
        .returning(),
    );
    if (!counter || counter.count > allowed) throw new Refusal(429, 'tooManyRequests');
  }
}

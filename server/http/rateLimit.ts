import { isIPv6 } from 'node:net';

import type { HttpBindings } from '@hono/node-server';
import { lt, sql } from 'drizzle-orm';
import type { Context } from 'hono';
import { RateLimiterDrizzle } from 'rate-limiter-flexible';

import { digest } from '../auth/secrets';
import { rateLimits } from '../database/accountSchema';
import type { Queries } from '../database/database';
import type { Services } from './context';
import { Refusal } from './refusal';

const HOUR_S = 3600;

/** Tries allowed in an hour. A network gets enough for a crew of twenty with cold thumbs. */
const ALLOWED = {
  sendCode: { subject: 10, network: 200 },
  tryCode: { subject: 20, network: 400 },
  tryInvite: { subject: 20, network: 200 },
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

export const callerNetwork = (services: Services, c: Context): string =>
  networkOf(clientAddress(c, services));

/** A count that starts again after a while, in the database that all servers share. */
export function counter({ database }: Services, name: string, seconds = HOUR_S) {
  const key = digest(name);
  const limiter = (tx: Queries) =>
    new RateLimiterDrizzle({
      storeClient: tx,
      schema: rateLimits,
      points: 1,
      duration: seconds,
      keyPrefix: '',
      clearExpiredByTimeout: false,
    });
  return {
    add: async () => (await database.asGate((tx) => limiter(tx).penalty(key))).consumedPoints,
    read: async () => (await database.asGate((tx) => limiter(tx).get(key)))?.consumedPoints ?? 0,
    reset: () => database.asGate((tx) => limiter(tx).delete(key)),
  };
}

export const hasTriesLeft = async (
  services: Services,
  action: keyof typeof ALLOWED,
  subject: string,
) => (await counter(services, `${action} subject ${subject}`).read()) < ALLOWED[action].subject;

/** Counts one try by the caller's network and, if it has one, by its `subject`. */
export async function spendTry(
  services: Services,
  c: Context,
  action: keyof typeof ALLOWED,
  subject?: string,
): Promise<void> {
  await services.database.asGate((tx) =>
    tx.delete(rateLimits).where(lt(rateLimits.expire, sql`now()`)),
  );
  const spend = async (by: 'network' | 'subject', name: string) => {
    const tries = await counter(services, `${action} ${by} ${name}`).add();
    if (tries > ALLOWED[action][by]) throw new Refusal(429, 'tooManyRequests');
  };
  await spend('network', callerNetwork(services, c));
  if (subject !== undefined) await spend('subject', subject);
}

import { WEB_RETURN } from '@/domain/account';

import type { Arrival, Attempt } from './providerPageTypes';

const KEY = 'signInAttempt';

export const returnAddress = (): string => window.location.origin + WEB_RETURN;

/** Leaves in the same tab. Popups get blocked, and providers' pages cut them off from the opener. */
export function visitProvider(url: string, attempt: Attempt): Promise<Arrival | null> {
  sessionStorage.setItem(KEY, JSON.stringify(attempt));
  window.location.assign(url);
  return Promise.resolve(null);
}

/** The answer that this page was opened with, once, if this tab asked for one. */
export function takeArrival(): Arrival | null {
  const { href, search } = window.location;
  const stored = new URLSearchParams(search).has('state') && sessionStorage.getItem(KEY);
  if (!stored) return null;
  sessionStorage.removeItem(KEY);
  return { attempt: JSON.parse(stored) as Attempt, url: href };
}

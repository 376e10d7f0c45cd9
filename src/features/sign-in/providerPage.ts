import { makeRedirectUri } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { PHONE_RETURN } from '@/domain/account';

import type { Arrival, Attempt } from './providerPageTypes';

export const returnAddress = (): string => makeRedirectUri({ native: PHONE_RETURN });

/** Shows the page in the system's browser sheet. Gives nothing when the user closes that. */
export async function visitProvider(url: string, attempt: Attempt): Promise<Arrival | null> {
  const result = await openAuthSessionAsync(url, returnAddress());
  return result.type === 'success' ? { attempt, url: result.url } : null;
}

/** A phone's app stays open behind the sheet, so it never starts with an answer in hand. */
export const takeArrival = (): Arrival | null => null;

import * as v from 'valibot';

import { LIMITS } from './limits';
import { text } from './values';

export const LANGUAGES = ['en', 'es', 'fr', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const emailAddress = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, 'invalidEmail'),
  v.rfcEmail('invalidEmail'),
  v.regex(/@.+\..+/, 'invalidEmail'),
);

/** `ana.marin@…` starts out as "Ana Marin". */
export const nameFromEmail = (email: string): string =>
  email
    .replace(/(?<=.)[+@].*/, '')
    .replace(/(?<=\w)[._-]+(?=\w)/g, ' ')
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/** How long an emailed code lasts. */
export const CODE_MINUTES = 10;

export const codeRequest = v.object({
  email: emailAddress,
  language: v.fallback(v.picklist(LANGUAGES), 'en'),
});

export const codeAnswer = v.object({
  email: emailAddress,
  code: v.pipe(
    v.string(),
    v.transform((typed) => typed.replace(/[\s-]/g, '')),
    v.maxLength(20, 'wrongCode'),
  ),
});

/** Where the server sends a phone once the provider has answered. */
export const PHONE_RETURN = 'truffle-notebook://sign-in';
/** The same for the web app, on the server's own address. */
export const WEB_RETURN = '/sign-in';

const opaque = (max: number) => v.pipe(v.string(), v.nonEmpty('required'), v.maxLength(max));

export const socialRequest = v.object({
  provider: opaque(100),
  redirectUri: opaque(500),
  state: v.pipe(v.string(), v.regex(/^[\w-]{10,128}$/)),
  codeChallenge: v.pipe(v.string(), v.regex(/^[\w-]{43}$/)),
});

export const socialAnswer = v.object({
  provider: opaque(100),
  code: opaque(8000),
  codeVerifier: v.pipe(v.string(), v.regex(/^[\w.~-]{43,128}$/)),
  /** Passed on from providers that name themselves in their answer (RFC 9207). */
  iss: v.optional(opaque(500)),
});

export const profile = v.object({ displayName: text(LIMITS.name) });

export const sessionName = v.pipe(v.string(), v.regex(/^[\w-]{43}$/));

/** Why a token stopped working, where the server knows. */
export const SESSION_ENDINGS = ['accountDeleted', 'signedOutElsewhere'] as const;
export type SessionEnding = (typeof SESSION_ENDINGS)[number];

export interface User {
  id: string;
  displayName: string;
  createdAt: string;
}

/** From `GET /me`. A provider need not give an address. */
export interface Account extends User {
  email: string | null;
}

export interface SignedInDevice {
  id: string;
  device: string | null;
  /** To within a day. */
  usedAt: string;
  isThisOne: boolean;
}

export interface Session {
  token: string;
  user: User;
}

/** What the operator has set up, from `GET /config`. */
export interface ServerConfig {
  tiles: {
    url: string;
    attribution: string;
    maxZoom: number;
    /** Names the service that stored tiles came from. Null if they may not be stored. */
    storeAs: string | null;
  } | null;
  providers: { id: string; name: string }[];
  /** Otherwise sign-in codes are printed on the server's console. */
  sendsMail: boolean;
}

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

export const profile = v.object({ displayName: text(LIMITS.name) });

export interface User {
  id: string;
  displayName: string;
  createdAt: string;
}

export interface Session {
  token: string;
  user: User;
}

/** What the operator has set up, from `GET /config`. */
export interface ServerConfig {
  tiles: { url: string; attribution: string; maxZoom: number } | null;
  providers: { id: string; name: string; clientId: string; authorizationEndpoint: string }[];
}

import * as v from 'valibot';

import { timeZoneNamed } from './calendar';
import { LIMITS } from './limits';
import { ROLES, type Role } from './roles';
import { text, uuid, wholeIn } from './values';

export const DEFAULT_SEASON_START_MONTH = 11;
export const DEFAULT_CURRENCY = 'EUR';

export const farmSettings = v.object({
  name: text(LIMITS.farmName),
  seasonStartMonth: wholeIn(1, 12),
  currency: v.pipe(v.string(), v.trim(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/, 'invalidCurrency')),
  timeZone: v.pipe(
    v.string(),
    v.maxLength(LIMITS.name, 'invalidTimeZone'),
    v.transform(timeZoneNamed),
    // Offsets such as +01:00 pass in Node but not on every phone.
    v.regex(/^[A-Za-z][\w/+-]*$/, 'invalidTimeZone'),
  ),
});

export const newFarm = v.object({
  id: uuid,
  name: farmSettings.entries.name,
  seasonStartMonth: v.nullish(farmSettings.entries.seasonStartMonth, DEFAULT_SEASON_START_MONTH),
  currency: v.nullish(farmSettings.entries.currency, DEFAULT_CURRENCY),
  timeZone: v.nullish(farmSettings.entries.timeZone, 'UTC'),
});

export type FarmSettings = v.InferOutput<typeof farmSettings>;

/** A farm as one of its members sees it. */
export interface Farm extends FarmSettings {
  id: string;
  createdBy: string;
  createdAt: string;
  role: Role;
}

export interface Member {
  userId: string;
  displayName: string;
  role: Role;
  joinedAt: string;
}

export interface Invite {
  code: string;
  role: Role;
  expiresAt: string;
}

export const roleChoice = v.object({ role: v.picklist(ROLES) });

/** No 0, O, 1, I or L, which are mistaken for each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 8;

export const tidyInviteCode = (typed: string): string =>
  typed.toUpperCase().replace(/[^A-Z\d]/g, '');

import * as v from 'valibot';

import { profile } from './account';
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
  /** Absent in a list that 0.1.0 stored, as in members and invites. */
  seesPositions?: boolean;
}

/** `POST /invites/accept` leaves the code unused for someone who is in the farm already. */
export type JoinedFarm = Farm & { alreadyMember: boolean };

/** Someone whose name stands on entries: a member, or a former one who still has an account. */
export interface Author {
  userId: string;
  displayName: string;
}

export interface Member extends Author {
  role: Role;
  seesPositions?: boolean;
  /** Told only to Owners, and to the member. */
  email?: string | null;
  joinedAt: string;
}

export interface Invite {
  code: string;
  role: Role;
  seesPositions?: boolean;
  expiresAt: string;
}

const role = v.picklist(ROLES);

export const newInvite = v.object({
  role,
  seesPositions: v.nullish(v.boolean(), true),
  requestId: v.optional(uuid),
});

export const memberRights = v.pipe(
  v.partial(v.object({ role, seesPositions: v.boolean() })),
  v.check((rights) => Object.keys(rights).length > 0, 'required'),
);

export const inviteAnswer = v.object({
  code: v.string(),
  displayName: v.optional(profile.entries.displayName),
});

/** No 0, O, 1, I or L, which are mistaken for each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 8;

export const tidyInviteCode = (typed: string): string =>
  typed.toUpperCase().replace(/[^A-Z\d]/g, '');

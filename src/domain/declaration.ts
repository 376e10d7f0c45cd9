import type { GenericSchema } from 'valibot';

import type { ProblemCode } from './problems';

export const ROLES = ['owner', 'manager', 'worker', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

/** Counts the releases that added a table or a field. 0.1.0 is 1. */
export const RELEASE = 2;

/** Decides how a value is written for people, and an instant also how it travels. */
export type FieldKind =
  | 'text'
  | 'species'
  | 'number'
  | 'year'
  | 'grams'
  | 'money'
  | 'day'
  | 'instant'
  | 'flag'
  | 'choice'
  | 'reference'
  | 'position'
  | 'shape'
  | 'photo'
  | 'values'
  | 'fieldList'
  | 'hidden';

export interface FieldDeclaration {
  kind: FieldKind;
  /** Validates both the form and the push. A field added after its table must accept null. */
  schema: GenericSchema;
  unit?: string;
  /** Of a choice: the message key under which its values are worded. */
  words?: string;
  /** The table whose row, or rows, it names. */
  refersTo?: string;
  /** Another field, with which it is edited, won and lost as one. */
  mergesWith?: string;
  /** Each key of the object, or each `key` of the list, merges by itself while that field holds. */
  mergesByKey?: true;
  /** Tells where truffles are, so a member without `seesPositions` reads it only in their own rows. */
  secret?: true;
  since?: number;
}

/** What must hold between the fields of a row. It is reported on the first that it names. */
export interface RowRule {
  fields: readonly [string, ...string[]];
  code: ProblemCode;
  holds(row: Record<string, unknown>): boolean;
}

export interface TableDeclaration {
  fields: Record<string, FieldDeclaration>;
  rules?: readonly RowRule[];
  /** Columns that the server works out, besides those that every row has. */
  serverSets?: readonly string[];
  /** The field that says whose secrets a row holds, where that need not be its author. */
  secretsOf?: string;
  /** The fields that tell one entry from another. */
  knownBy: readonly string[];
  /** The least role that may. Below Manager, a writer changes only their own rows. */
  readers: Role;
  writers: Role;
  /** It grows without bound, so it is read by `occurredAt`, and a full device drops old rows. */
  large?: true;
  /** So that a chunk of the longest rows stays under Android's 2 MB. Stored caches depend on it. */
  rowsPerChunk: number;
  since: number;
}

import { isDay } from './calendar';
import type { Columns } from './columns';
import type { Fields } from './edits';
import type { ProblemCode } from './problems';
import type { Role } from './roles';
import { fieldsOf, TABLES, type Table } from './rows';

export const OPS = ['insert', 'update', 'delete'] as const;

export interface Change {
  id: string;
  table: Table;
  op: (typeof OPS)[number];
  payload: Fields & { id: string };
  /** The earlier values of the changed fields; for a delete, the `updatedAt` last seen. */
  base?: Fields;
  updatedAt: number;
  /** It was refused once, so the same device may have made later changes meanwhile. */
  late?: true;
}

/** About the length of a value's JSON, many times sooner than writing that would tell. */
export function bytesOf(value: unknown): number {
  if (typeof value === 'string') return value.length + 3;
  if (typeof value !== 'object' || value === null) return 10;
  let bytes = 2;
  if (Array.isArray(value)) for (const item of value) bytes += bytesOf(item);
  else for (const key in value) bytes += key.length + bytesOf((value as Fields)[key]);
  return bytes;
}

export interface ChangeResult {
  id: string;
  status: 200 | 403 | 409 | 422;
  code?: ProblemCode;
  message?: string;
  /** After a conflict, the values that did not hold: ours with 409, the other side's with 200. */
  losing?: Fields;
  /** With 409, the other side's values that this change replaced all the same. */
  displaced?: Fields;
  /** The member on the other side. */
  by?: string;
}

/** An edit that the server had taken, and that a later one replaced unseen. */
export interface Overruling {
  id: string;
  table: Table;
  rowId: string;
  by: string;
  losing: Fields;
}

export interface HistoryStep {
  /** Shared by the parts of one change. */
  version: number;
  part: string;
  at: string;
  by: string;
  before: Fields;
  after: Fields;
  /** False when it lost to a later edit. */
  applied: boolean;
}

export interface EntryHistory {
  created: { at: string; by: string };
  /** Newest first. */
  steps: HistoryStep[];
  more: boolean;
}

export interface PushReply {
  results: ChangeResult[];
  /** Names the commit that holds these changes, so that a pull can tell if it was rolled back. */
  receipt: string;
}

/** A device holds one receipt for each push that it had open at once. */
export const MAX_RECEIPTS = 10;

/** `<commit version>.<commit token>.<version read up to>.<what the role may read>` */
export const CURSOR = /^(\d{1,9})\.([\da-f]{1,32})\.(\d{1,9})\.([a-z]+)$/;

/** How far a cursor has read, and how far the farm's history went when it was given. */
export function spanOf(cursor: string): { position: number; head: number } {
  const [, head = 0, , position = 0] = CURSOR.exec(cursor) ?? [];
  return { position: Number(position), head: Number(head) };
}

/** Opaque. Each changes when the user's farms do: their entries, or their members and settings. */
export interface Marks {
  entries: string;
  team: string;
}

export interface PullPage {
  cursor: string;
  more: boolean;
  /** Where the pages after the next one start, so that they can be asked for at once. */
  later: string[];
  reset?: 'role' | 'restore';
  role: Role;
  seesPositions?: boolean;
  now: string;
  /** The server's `RELEASE`. The first release does not send it. */
  release?: number;
  changes: Partial<Record<Table, Columns>>;
  overruled?: Overruling[];
}

/** Milliseconds in the app and the server, ISO 8601 on the wire. */
const INSTANT_COLUMNS = new Set([
  ...['updatedAt', 'editedAt', 'deletedAt'],
  ...TABLES.flatMap(fieldsOf).flatMap(([name, { kind }]) => (kind === 'instant' ? name : [])),
]);

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** NaN, which no schema accepts, for anything but an ISO instant with its offset. */
export const readInstant = (value: unknown): number =>
  typeof value === 'string' && ISO_INSTANT.test(value) && isDay(value.slice(0, 10))
    ? Date.parse(value)
    : NaN;

function mapInstants<Source extends object>(source: Source, convert: (value: never) => unknown) {
  const mapped = { ...source } as Fields;
  for (const column of INSTANT_COLUMNS) {
    if (mapped[column] != null) mapped[column] = convert(mapped[column] as never);
  }
  return mapped;
}

export const toWire = (fields: object): Fields =>
  mapInstants(fields, (instant: number) => new Date(instant).toISOString());

export const fromWire = (fields: object): Fields => mapInstants(fields, readInstant);

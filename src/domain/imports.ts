import type { Fields } from './edits';
import type { LatLng } from './geometry';
import type { ProblemCode } from './problems';
import type { Table } from './rows';

// What the import call and its screens say to each other.

export const DESTINATIONS = ['plots', 'harvests', 'activities', 'transactions', 'farm'] as const;
export type Destination = (typeof DESTINATIONS)[number];

const MB = 1024 * 1024;

export interface ImportLimits {
  bytes: number;
  unpackedBytes: number;
  rows: number;
}

/** A whole farm brings its photos, and every one of its parcels is drawn in the preview. */
export function importLimits(into: Destination): ImportLimits {
  if (into === 'farm') return { bytes: 500 * MB, unpackedBytes: 1000 * MB, rows: 500_000 };
  return { bytes: 25 * MB, unpackedBytes: 200 * MB, rows: into === 'plots' ? 20_000 : 200_000 };
}

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** As `sheet`: every sheet of a workbook that holds the same kind of rows. */
export const ALL_SHEETS = '*';
/** As a value of `fill`: that of the row above. */
export const AS_ABOVE = 'idem';
/** As the kind of all transactions: negative amounts are expenses, as in a bank statement. */
export const BY_SIGN = 'signed';

/** All that the user decides about a file. Each is a parameter of the call. */
export interface ImportChoices {
  type?: string | undefined;
  sheet?: string | undefined;
  /** Field → heading, or null to leave the field out. */
  columns?: Record<string, string | null> | undefined;
  fill?: Record<string, string | number | boolean> | undefined;
  dates?: DateOrder | undefined;
  decimal?: '.' | ',' | undefined;
  unit?: 'g' | 'kg' | undefined;
  crs?: string | undefined;
  /** The ticked parcels, as `1-4,9`. */
  parcels?: string | undefined;
}

export interface Answer {
  value: string;
  /** What the question's example becomes with this answer; for a coordinate system, its name. */
  reading?: string;
  landsAt?: LatLng;
}

/** What a 422 cannot decide, and the choice that settles it. */
export interface Question {
  choice: Exclude<keyof ImportChoices, 'sheet' | 'parcels'>;
  field?: string;
  example?: string;
  answers: Answer[];
}

/** How a file was understood. */
export interface Layout {
  sheets: string[];
  sheet: string;
  /** Those that hold the same kind of rows, and are left out. */
  unreadSheets: string[];
  headings: string[];
  /** Every field that could be read, with its heading. */
  columns: Record<string, string | null>;
  /** What was taken for rows that lack a value, asked for or not. */
  fill: NonNullable<ImportChoices['fill']>;
  typeId?: string | undefined;
  unit?: ImportChoices['unit'];
}

export interface Skipped {
  /** As the spreadsheet numbers it; in a map file, the shape's place. */
  row: number;
  code: ProblemCode;
  message: string;
  field?: string;
  value?: string;
  table?: Table;
  sheet?: string;
}

export interface Parcel {
  row: number;
  name: string;
  reference: string | null;
  polygon: LatLng[];
  holes: LatLng[][] | null;
  areaM2: number;
  /** Its area in the file, where it had to be simplified. */
  originalAreaM2?: number;
  /** It becomes the boundary of a plot of its name that has none. */
  outlinesPlot: boolean;
}

export interface ImportReport {
  /** Null in a preview. */
  id: string | null;
  added: number;
  skipped: Skipped[];
  addedTo: Partial<Record<Table, number>>;
  /** By field: `weightG`, `count`, `mm`, `litres`, `areaM2`, and `income` and `expense` in cents. */
  sums: Record<string, number>;
  /** When the newest harvest or activity took place. */
  latest?: string | undefined;
  /** The first rows, as they are stored. */
  first: { row: number; sheet?: string; table: Table; values: Fields }[];
  creates: { table: Table; id: string; name: string }[];
  /** How many rows were rounded, have no grade, or lie in the future. */
  notes: Partial<Record<RowNote, number>>;
  layout?: Layout | undefined;
  parcels?: Parcel[] | undefined;
  photos?: number | undefined;
  /** An empty farm takes the season, currency and time zone of the one that it is filled from. */
  takesSettings?: true | undefined;
}

export type RowNote =
  | 'rounded'
  | 'ungraded'
  | 'otherGrade'
  | 'future'
  | 'total'
  | 'bySeason'
  | 'byMonth'
  | 'refund'
  | 'outlined';

export interface PastImport {
  id: string;
  name: string;
  into: Destination;
  added: number;
  createdAt: string;
  undoneAt: string | null;
  /** False while it is being written or undone, and if that was cut short. */
  settled: boolean;
}

export interface UndoReport {
  removed: number;
  /** What the import brought, but other entries have named since. */
  kept: number;
}

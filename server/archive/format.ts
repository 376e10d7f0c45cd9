import type { Columns } from '@/domain/columns';
import type { FarmSettings } from '@/domain/farm';
import type { Table } from '@/domain/rows';

/** Every row exactly as stored. An import reads this file and the photos; the rest is for people. */
export const DATA_FILE = 'farm.json';
export const WORKBOOK_FILE = 'farm.xlsx';
export const PHOTO_FOLDER = 'photos/';

export interface FarmContents {
  farm: FarmSettings & { id: string };
  /** Members' names, by user id. */
  authors: Record<string, string>;
  /** The pages of a pull as JSON, in which a later copy of a row replaces an earlier one. */
  pages: string[];
}

export type Page = Partial<Record<Table, Columns>>;

export interface Archive {
  files: Record<string, Uint8Array>;
  /** The photos that its rows name. */
  photoIds: string[];
}

export interface FileEntry {
  name: string;
  size: number;
  writtenAt: number;
}

/** Bytes by relative path, apart from the key-value store. A file is written whole or not at all. */
export interface Files {
  read(path: string): Promise<Uint8Array | undefined>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** The files directly in a folder. */
  list(folder: string): Promise<FileEntry[]>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  freeBytes(): Promise<number>;
}

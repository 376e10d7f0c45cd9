import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** A null value is a removal. */
export type Edit = [key: string, value: string | null];

/** A copy this small is quicker to write again than to reason about. */
const SMALL = 128 * 1024;

// iOS would put Documents in the owner's cloud backup; on Android nothing is backed up.
const file = () => new File(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'spare.jsonl');

function applyTo(values: Map<string, string>, edits: Edit[]) {
  for (const [key, value] of edits) {
    if (value === null) values.delete(key);
    else values.set(key, value);
  }
}

/** What the last run left, or null if it left nothing. */
export function readSpareCopy(): { values: Map<string, string>; whole: boolean } | null {
  if (!file().exists) return null;
  const values = new Map<string, string>();
  let whole = true;
  for (const line of file().textSync().split('\n')) {
    try {
      applyTo(values, JSON.parse(line) as Edit[]);
    } catch {
      whole = false;
    }
  }
  return { values, whole };
}

/** A second copy of some values, in a file that grows by a line for each write. */
export class SpareCopy {
  private fileLength = Infinity;
  private lengthWhenWritten = 0;

  constructor(private readonly values: Map<string, string>) {
    this.save(() => this.rewrite());
  }

  get(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  record(edits: Edit[]): void {
    if (edits.length === 0) return;
    applyTo(this.values, edits);
    const removes = edits.some(([, value]) => value === null);
    const overgrown = this.fileLength > 2 * this.lengthWhenWritten + SMALL;
    // What was removed, as with a deleted account, should not linger in earlier lines.
    const worthTidying = removes && this.liveLength() < SMALL;
    this.save(() => (overgrown || worthTidying ? this.rewrite() : this.append(edits)));
  }

  /** The first copy is stored, so a failure here only makes the next write a whole one. */
  private save(write: () => void) {
    try {
      write();
    } catch {
      this.fileLength = Infinity;
    }
  }

  private liveLength() {
    let length = 0;
    for (const value of this.values.values()) length += value.length;
    return length;
  }

  private append(edits: Edit[]) {
    const line = `\n${JSON.stringify(edits)}`;
    file().write(line, { append: true });
    this.fileLength += line.length;
  }

  private rewrite() {
    const text = JSON.stringify([...this.values]);
    file().create({ overwrite: true });
    file().write(text);
    this.fileLength = this.lengthWhenWritten = text.length;
  }
}

/** Where a file goes while it is being made. */
export interface Output {
  write: (bytes: Uint8Array) => void;
  /** Tells how far it is, from 0 to 1, and lets the screen draw. Rejects once cancelled. */
  advance: (share: number) => Promise<void>;
}

export const writeText = (output: Output, text: string) =>
  output.write(new TextEncoder().encode(text));

/** Hands over `items` a few at a time, so that neither memory nor the screen waits on the rest. */
export async function inBatches<Item>(
  { items, count, size = 500 }: { items: Iterable<Item>; count: number; size?: number },
  output: Output,
  take: (batch: Item[], before: number) => void,
): Promise<void> {
  let batch: Item[] = [];
  let done = 0;
  for (const item of items) {
    if (batch.push(item) < size) continue;
    take(batch, done);
    done += size;
    batch = [];
    await output.advance(done / count);
  }
  if (batch.length > 0) take(batch, done);
}

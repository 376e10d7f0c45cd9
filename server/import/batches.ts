import { LIMITS } from '@/domain/limits';

/** Each is as much work as one push. */
export const inBatches = <Item>(items: readonly Item[], size: number = LIMITS.batch): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

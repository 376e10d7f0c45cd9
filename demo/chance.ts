import { createHash } from 'node:crypto';

export type Chance = ReturnType<typeof createChance>;

/** The same seed gives the same draws on every machine. */
export function createChance(seed: string) {
  let draws = 0;
  const bytes = () => createHash('md5').update(`${seed}/${draws++}`).digest();
  const fraction = () => bytes().readUInt32BE() / 2 ** 32;
  const between = (min: number, max: number) => min + fraction() * (max - min);
  return {
    between,
    whole: (min: number, max: number) => Math.floor(between(min, max + 1)),
    happens: (probability: number) => fraction() < probability,
    oneOf: <Item>(items: readonly Item[]) => items[Math.floor(fraction() * items.length)] as Item,
    id: () =>
      bytes()
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}

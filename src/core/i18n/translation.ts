import type { en } from './locales/en';

/** Spanish, French and Italian have one more plural form than English: "1 000 000 de truffes". */
type ManyForm<Key> = Key extends `${infer Stem}_other` ? `${Stem}_many` : never;

type Reworded<Messages> = {
  [Key in keyof Messages as Key | ManyForm<Key>]: Messages[Key] extends string
    ? string
    : Reworded<Messages[Key]>;
};

/** The English keys, no more and no fewer, in another language's words. */
export type Translation = Reworded<typeof en>;

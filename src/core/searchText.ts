/** What Unicode does not split into a letter and its accent, and the apostrophe that iOS types. */
const PLAIN: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  '’': "'",
};

/** Text as it is compared in a search: without case, accents or doubled spaces. */
export const searchText = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036fœæßøđł’]/g, (mark) => PLAIN[mark] ?? '');

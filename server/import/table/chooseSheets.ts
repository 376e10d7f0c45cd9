import { ALL_SHEETS, type ImportChoices } from '@/domain/imports';

import type { Sheet } from '../files/sheets';
import { refuseFile } from '../outcomes';
import { nameKey, textOf } from './cells';
import { namedHeadings, type SheetChoice } from './grid';
import { headingIndex, rankOf, type Target } from './headings';

/**
 * The sheet that the user chose, or else the one whose headings name most of the targets. Others
 * are of its kind if they share most of its headings.
 */
export function chooseSheets(
  sheets: Sheet[],
  into: string,
  targets: readonly Target[],
  choices: ImportChoices,
): SheetChoice {
  const [named, names] = [namedHeadings(choices), sheets.map(({ name }) => name)];
  const judged = sheets.map((sheet) => {
    const top = sheet.headings ? -1 : headingIndex(sheet.rows, named);
    const cells = sheet.headings ?? sheet.rows[top] ?? [];
    const texts = cells.map(textOf).filter(Boolean);
    const found = targets.filter((target) =>
      texts.some((text) => rankOf(target, text) !== undefined),
    );
    const keys = texts.map(nameKey);
    const isMeant = sheet.name === into || named.some((heading) => keys.includes(nameKey(heading)));
    const fit = sheet.rows.length > top + 1 ? found.length + (isMeant ? 100 : 0) : -1;
    return { sheet, fit, found, keys };
  });
  const wanted = choices.sheet === ALL_SHEETS ? undefined : choices.sheet;
  const [chosen] =
    wanted === undefined
      ? [...judged].sort((a, b) => b.fit - a.fit)
      : judged.filter(({ sheet }) => nameKey(sheet.name) === nameKey(wanted));
  if (!chosen && wanted !== undefined) {
    throw refuseFile(
      { code: 'unknownColumn', field: 'sheet' },
      `The sheets are: ${names.join('; ')}.`,
    );
  }
  if (!chosen) return { names, read: [], unread: [] };

  const isAlike = ({ fit, found, keys }: typeof chosen) =>
    fit >= 0 &&
    chosen.found.every((target) => !target.loose || found.includes(target)) &&
    chosen.keys.filter((key) => keys.includes(key)).length * 2 >= chosen.keys.length;
  const alike = judged.filter((one) => one === chosen || isAlike(one)).map(({ sheet }) => sheet);
  const read = choices.sheet === ALL_SHEETS ? alike : [chosen.sheet];
  return {
    names,
    read,
    unread: alike.filter((sheet) => !read.includes(sheet)).map(({ name }) => name),
  };
}

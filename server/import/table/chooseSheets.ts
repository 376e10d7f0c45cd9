import { ALL_SHEETS, type ImportChoices } from '@/domain/imports';

import type { Sheet } from '../files/sheets';
import { refuseFile } from '../outcomes';
import { nameKey, textOf, wordsOf } from './cells';
import { namedHeadings, type SheetChoice } from './grid';
import { headingIndex, rankOf, type Target } from './headings';
import { SUMMARY_SHEET } from './words';

/**
 * The sheet that the user chose, or else the one whose headings name most of the targets. Others
 * are of its kind if they have its essential columns.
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
    const read = texts.filter((text) => found.some((target) => rankOf(target, text) !== undefined));
    return { sheet, fit, found, read: read.map(nameKey) };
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

  const isAlike = ({ sheet, fit, found }: typeof chosen) =>
    fit >= 0 &&
    !SUMMARY_SHEET.test(wordsOf(sheet.name)) &&
    chosen.found.every((target) => !target.loose || found.includes(target)) &&
    found.length > 0;
  // Columns are joined by their headings, so `Peso (kg)` and `Peso (g)` cannot be read together.
  const joins = ({ read }: typeof chosen) =>
    read.every((key) => chosen.read.includes(key)) ||
    chosen.read.every((key) => read.includes(key));
  const alike = judged.filter((one) => one === chosen || isAlike(one));
  const read = (choices.sheet === ALL_SHEETS ? alike.filter(joins) : [chosen]).map(
    ({ sheet }) => sheet,
  );
  return {
    names,
    read,
    unread: alike.flatMap(({ sheet }) => (read.includes(sheet) ? [] : sheet.name)),
  };
}

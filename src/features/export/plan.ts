import type { Wording } from '@/core/describe';
import { findsText } from '@/core/harvestText';
import { listsOf, type NotebookDay } from '@/core/notebook/days';
import { createFilter, filterTexts, NO_FILTERS, type Filters } from '@/core/notebook/filters';
import type { Vocabulary } from '@/core/notebook/vocabulary';
import { isWithin, seasonLabel, seasonRange, type Day, type Season } from '@/domain/calendar';
import type { Farm } from '@/domain/farm';
import type { Transaction } from '@/domain/rows';
import { daysWithin, harvestTotal } from '@/domain/totals';

import { accountsSheet } from './accountsSheet';
import { entriesSheet, spoiledSheet } from './entriesSheet';
import { writeGeoJson } from './geoJson';
import type { Output } from './output';
import type { FontFiles } from './pdfPages';
import { printedTable, type Printout } from './printout';
import { registerSheet } from './registerSheet';
import { seasonReport } from './seasonReport';
import type { Sheet } from './sheet';
import { fileNameOf, SUBJECTS, type FileFormat, type Subject } from './subjects';

export interface Choices {
  subject: Subject;
  format: FileFormat;
  filters: Filters;
  /** For the season report, which has no other dates. */
  season: Season;
}

export interface Source {
  farm: Pick<Farm, 'name' | 'seasonStartMonth'>;
  today: Day;
  vocabulary: Vocabulary;
  wording: Wording;
  everyDay: readonly NotebookDay[];
  transactions: readonly Transaction[];
  /** False while the device holds only part of the farm. */
  isComplete: boolean;
  loadFonts: () => Promise<FontFiles>;
}

/** What a file will hold, to be shown before it is made. */
export interface Plan {
  name: string;
  /** Its rows, against the format's limit. With none, there is no file to make. */
  count: number;
  holds: string;
  incomplete?: ReturnType<typeof registerSheet>['incomplete'];
  write: (output: Output) => Promise<void>;
}

type Content = Pick<Printout, 'title' | 'notes' | 'blocks' | 'landscape'>;

// The libraries behind each format are fetched when it is first used, to keep the app's start small.

async function print(content: Content, dates: string, source: Source, output: Output) {
  const { t, format } = source.vocabulary;
  const [{ writePdf }, fonts] = await Promise.all([import('./pdf'), source.loadFonts()]);
  const printout = {
    ...content,
    subtitle: `${source.farm.name} · ${dates}`,
    notes: [...content.notes, ...(source.isComplete ? [] : [t('common.incomplete')])],
    footer: `${t('common.appName')} · ${t('exporting.issued', { day: format.day(source.today) })}`,
  };
  await writePdf(printout, fonts, output);
}

async function writeSheet(
  sheet: Sheet,
  { format: kind, filters }: Choices,
  source: Source,
  output: Output,
) {
  const { t, format } = source.vocabulary;
  if (kind === 'xlsx') return (await import('./xlsx')).writeXlsx(sheet, output);
  if (kind === 'csv') return (await import('./csv')).writeCsv(sheet, format.decimalMark, output);
  const narrowed = filterTexts(filters, source.vocabulary);
  const notes = [
    ...(narrowed ? [t('exporting.filtered', { filters: narrowed })] : []),
    ...(sheet.notes ?? []),
  ];
  const dates = filters.range ? format.days(filters.range) : t('notebook.dates.all');
  await print(
    { title: sheet.title, notes, landscape: true, blocks: [printedTable(sheet, format)] },
    dates,
    source,
    output,
  );
}

function planReport({ season }: Choices, source: Source): Omit<Plan, 'name'> {
  const { everyDay, farm, vocabulary } = source;
  const range = seasonRange(season, farm.seasonStartMonth);
  const total = harvestTotal(listsOf(daysWithin(everyDay, range), 'finds'));
  return {
    count: Number(total.grams > 0),
    holds: findsText(total, vocabulary.t),
    write(output) {
      const report = seasonReport(everyDay, season, farm.seasonStartMonth, vocabulary);
      return print({ ...report, landscape: false }, vocabulary.format.days(range), source, output);
    },
  };
}

function planContent(choices: Choices, source: Source): Omit<Plan, 'name'> {
  const { subject, format, filters } = choices;
  const { vocabulary, transactions, wording } = source;
  const { t, names } = vocabulary;
  if (subject === 'report') return planReport(choices, source);
  const days = createFilter(filters, vocabulary)(source.everyDay);
  const ofSheet = (sheet: Sheet) => ({
    count: sheet.count,
    holds: t('notebook.sums.entries', { count: sheet.count }),
    write: (output: Output) => writeSheet(sheet, choices, source, output),
  });
  switch (subject) {
    case 'entries':
      return ofSheet(entriesSheet(days, vocabulary, format === 'pdf'));
    case 'spoiled':
      return ofSheet(spoiledSheet(days, vocabulary));
    case 'register': {
      const sheet = registerSheet(days, vocabulary);
      return { ...ofSheet(sheet), incomplete: sheet.incomplete };
    }
    case 'accounts': {
      const dated = transactions.filter(
        ({ date }) => !filters.range || isWithin(date, filters.range),
      );
      return ofSheet(accountsSheet(dated, wording));
    }
    case 'positions': {
      const located = days.flatMap(({ finds }) => finds.filter(({ lat }) => lat !== null));
      const count = located.length;
      return {
        count,
        holds: t('common.finds', { count }),
        write: (output) => writeGeoJson(located, names, output),
      };
    }
  }
}

export function planExport(choices: Choices, source: Source): Plan {
  const { subject, format, season } = choices;
  const { farm, today, vocabulary } = source;
  const { range } = choices.filters;
  // A register or a set of accounts that left rows out unseen would be a false one.
  const filters = SUBJECTS[subject].filtered ? choices.filters : { ...NO_FILTERS, range };
  const span = range ? [range.from, range.to] : [today];
  const dates = subject === 'report' ? [seasonLabel(season, farm.seasonStartMonth)] : span;
  return {
    ...planContent({ ...choices, filters }, source),
    name: fileNameOf(
      [vocabulary.t(`exporting.subjects.${subject}.file`), farm.name, ...dates],
      format,
    ),
  };
}

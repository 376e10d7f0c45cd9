import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { NO_FILTERS } from '@/core/notebook/filters';
import { planExport } from '@/features/export/plan';

import { notebookOf } from './notebook';

const inter = (weight) =>
  readFile(
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
    ),
  );

export function planFor(farm, choices, language = 'en') {
  const { days, vocabulary } = notebookOf(farm, language);
  const { t, format, timeZone } = vocabulary;
  const rowOf = (table, id) =>
    farm[table === 'harvests' ? 'finds' : table]?.find((row) => row.id === id);
  return planExport(
    { subject: 'entries', filters: NO_FILTERS, season: 2025, ...choices },
    {
      farm: { name: 'Peña / Chênes', seasonStartMonth: 11 },
      today: '2026-02-10',
      vocabulary,
      wording: { t, format, farm: { timeZone, currency: 'EUR' }, rowOf },
      everyDay: days,
      transactions: farm.transactions ?? [],
      isComplete: true,
      loadFonts: async () => ({
        regular: await inter('400Regular'),
        strong: await inter('600SemiBold'),
      }),
    },
  );
}

/** The file that the export screen would make of a farm, and the progress that it would show. */
export async function exported(farm, choices, language = 'en') {
  const plan = planFor(farm, choices, language);
  const [parts, progress] = [[], []];
  await plan.write({
    write: (bytes) => parts.push(bytes),
    advance: async (share) => void progress.push(share),
  });
  return { ...plan, progress, bytes: Buffer.concat(parts) };
}

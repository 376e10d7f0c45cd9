import type { Format } from '@/core/format';
import { findsText } from '@/core/harvestText';
import type { Translate } from '@/core/i18n';
import { diggerOf } from '@/domain/digs';
import { CONDITIONS, type Dig, type Harvest } from '@/domain/rows';
import { groupBy, harvestFigures, totalsBy, type HarvestTotal } from '@/domain/totals';

interface DaysWork {
  harvests: readonly Harvest[];
  digs: readonly Dig[];
  openBags: readonly Dig[];
}

interface Words {
  t: Translate;
  format: Format;
  member: (id: string) => string;
  dog: (id: string | null) => string | undefined;
  plot: (id: string | null) => string | undefined;
}

interface DaySheet {
  weight: string;
  counts: string;
  sections: { title: string; lines: { name: string; text: string }[] }[];
}

/** One day in words, for the screen and for a message alike. It names no position and no tree. */
export function daySheet({ harvests, digs, openBags }: DaysWork, words: Words): DaySheet {
  const { t, format } = words;
  const figures = harvestFigures(harvests, digs);
  const textOf = (total: HarvestTotal) => `${format.grams(total.grams)} · ${findsText(total, t)}`;
  const by = <Key>(keyOf: (find: Harvest) => Key, nameOf: (key: Key) => string) =>
    totalsBy(harvests, keyOf).map((total) => ({ name: nameOf(total.key), text: textOf(total) }));
  const spoiled = CONDITIONS.filter((condition) => figures[condition] > 0).map((condition) =>
    t(`daySheet.${condition}`, { count: figures[condition] }),
  );
  const waiting = [...groupBy(openBags, ({ createdBy }) => createdBy)].map(([digger, bags]) => ({
    name: words.member(digger),
    text: bags.map(({ label }) => label ?? '?').join(', '),
  }));
  const sections = [
    { title: t('daySheet.byDigger'), lines: by(diggerOf, words.member) },
    {
      title: t('daySheet.byDog'),
      lines: by(
        ({ dogId }) => dogId,
        (id) => words.dog(id) ?? t('harvest.noDog'),
      ),
    },
    {
      title: t('daySheet.byPlot'),
      lines: by(
        ({ plotId }) => plotId,
        (id) => words.plot(id) ?? t('common.noPlot'),
      ),
    },
    {
      title: t('daySheet.byGrade'),
      lines: by(
        ({ grade }) => grade,
        (grade) => t(`common.grades.${grade ?? 'none'}`),
      ),
    },
    { title: t('daySheet.stillToWeigh', { count: openBags.length }), lines: waiting },
  ];
  return {
    weight: format.grams(figures.grams),
    counts: [findsText(figures, t), ...spoiled].join(' · '),
    sections: sections.filter(({ lines }) => lines.length > 0),
  };
}

export const sheetAsText = (heading: string, { weight, counts, sections }: DaySheet): string =>
  [
    `${heading}\n${weight} · ${counts}`,
    ...sections.map(({ title, lines }) =>
      [title, ...lines.map(({ name, text }) => `• ${name}: ${text}`)].join('\n'),
    ),
  ].join('\n\n');
